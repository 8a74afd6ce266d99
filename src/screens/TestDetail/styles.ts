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
  stagePanel: {padding: spacing.lg, paddingBottom: spacing.md},
  stageRow: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
