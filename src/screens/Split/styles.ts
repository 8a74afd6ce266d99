import {StyleSheet} from 'react-native';

import {colors, radius, sizes, spacing} from 'theme';

export const styles = StyleSheet.create({
  tidy: {position: 'absolute', top: 0, right: 0},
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
  endDot: {
    pointerEvents: 'none',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.pageText,
    backgroundColor: colors.arenaBorder,
  },
  markersButton: {
    flex: 1,
    minWidth: 68,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
