import {StyleSheet} from 'react-native';

import {colors, radius, spacing} from 'theme';

export const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacing.sm},
  contentsPanel: {gap: spacing.md, padding: spacing.lg},
  changedNotice: {borderColor: colors.highlight},
  codePanel: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  qrCode: {alignSelf: 'center', overflow: 'hidden', borderRadius: radius.card},
  code: {fontSize: 40, lineHeight: 54, letterSpacing: spacing.xs},
});
