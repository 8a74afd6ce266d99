import {StyleSheet} from 'react-native';

import {colors, radius, sizes, spacing} from 'theme';

export const styles = StyleSheet.create({
  // A fixed height keeps the letters still when the controls beside them grow.
  arena: {width: '49%', height: 368},
  shortArena: {width: '49%', height: 328},
  endRing: {
    pointerEvents: 'none',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.pageText,
    backgroundColor: colors.highlight,
  },
  arenaRow: {flexDirection: 'row', gap: spacing.sm},
  pathControls: {gap: spacing.xs},
  pathButton: {marginTop: spacing.xs, paddingHorizontal: spacing.sm},
  swatches: {flexDirection: 'row', flexWrap: 'wrap'},
  phoneSwatches: {width: 3 * sizes.touchTarget},
  // The hint takes the height of the figure chips, so the fields below stay still between taps.
  figure: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  footerButton: {flexGrow: 1, flexShrink: 1},
  saveButton: {flexGrow: 1, flexBasis: 96},
  redrawPanel: {width: '100%', maxWidth: sizes.column, alignSelf: 'center'},
});
