import {StyleSheet} from 'react-native';

import {colors, radius, sizes, spacing} from 'theme';

export const styles = StyleSheet.create({
  numberPin: {pointerEvents: 'box-none'},
  number: {
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.arenaBorder,
  },
  selectedNumber: {
    padding: 2,
    borderWidth: 2,
    borderColor: colors.pageText,
    backgroundColor: colors.arenaBorder,
  },
  compactPanel: {
    gap: spacing.xs,
    padding: 0,
    borderWidth: 0,
    backgroundColor: colors.transparent,
  },
  partsRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  numberButton: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  // A fixed height keeps the arena's size from step to step.
  stepText: {height: sizes.stepText, gap: spacing.xs},
});
