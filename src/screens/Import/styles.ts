import {StyleSheet} from 'react-native';

import {colors, radius, spacing} from 'theme';

export const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.panel,
    backgroundColor: colors.panel,
  },
  targetArea: {alignItems: 'center', justifyContent: 'center'},
  target: {
    width: 240,
    height: 240,
    borderRadius: radius.panel,
    borderWidth: 3,
    borderColor: colors.highlight,
  },
  scanMessage: {minHeight: 68, justifyContent: 'center', padding: spacing.md},
  earlierImport: {borderColor: colors.highlight},
  textPanel: {gap: spacing.md, padding: spacing.lg},
});
