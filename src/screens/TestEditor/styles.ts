import {StyleSheet} from 'react-native';

import {colors, radius, sizes, spacing} from 'theme';

export const ROW_GAP = spacing.sm;
export const ROW_ANIMATION_MS = 150;

export const styles = StyleSheet.create({
  lineSample: {position: 'absolute', opacity: 0},
  row: {flex: 1, flexDirection: 'row', padding: 0},
  summary: {flex: 1, flexDirection: 'row', paddingLeft: spacing.md},
  rowControl: {
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The menu's icon is narrow, so the step's text may run under the edge of its touch target.
  menuButton: {marginLeft: -spacing.lg, paddingLeft: spacing.lg},
  deleteAction: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: spacing.xl,
    // Keeps the colour from showing along the rounded edge of the row above it.
    margin: 1,
    borderRadius: radius.card,
    backgroundColor: colors.accent,
  },
});
