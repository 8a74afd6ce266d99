import {StyleSheet} from 'react-native';

import {sizes, spacing} from 'theme';

export const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row', gap: spacing.md},
  panel: {gap: spacing.md, padding: spacing.lg},
  accountAction: {flexGrow: 1},
  listHeading: {paddingHorizontal: spacing.lg, paddingTop: spacing.md},
  listStatus: {minHeight: 120, justifyContent: 'center'},
  shareCard: {paddingHorizontal: spacing.lg, paddingBottom: spacing.xs},
  shareActions: {justifyContent: 'space-between'},
  stopButton: {minHeight: sizes.touchTarget},
  version: {padding: spacing.md},
});
