import {StyleSheet} from 'react-native';

import {sizes, spacing} from 'theme';

export const styles = StyleSheet.create({
  stageIndicator: {alignItems: 'center'},
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  tileLabel: {minWidth: sizes.tileLabelMinWidth},
  section: {padding: spacing.lg, paddingBottom: spacing.md},
  drawingPanel: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
  linkRow: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
