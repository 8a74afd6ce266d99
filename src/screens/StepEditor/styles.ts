import {StyleSheet} from 'react-native';

import {colors, radius, sizes, spacing} from 'theme';

export const styles = StyleSheet.create({
  arenaRow: {flexDirection: 'row', gap: spacing.sm},
  // A fixed size keeps the letters still when the controls beside them grow.
  arena: sizes.markerArena,
  shortArena: sizes.shortMarkerArena,
  endRing: {
    pointerEvents: 'none',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.pageText,
    backgroundColor: colors.highlight,
  },
  pathControls: {flex: 1, gap: spacing.xs},
  pathButton: {marginTop: spacing.xs, paddingHorizontal: spacing.sm},
  penChip: {marginLeft: 'auto'},
  footerButton: {flexGrow: 1, flexShrink: 1},
  saveButton: {flexGrow: 1, flexBasis: 2 * sizes.control},
});
