import {StyleSheet} from 'react-native';

import {colors} from './colors';
import {radius, spacing} from './tokens';

/** For list rows and tiles, whether they are a `View` or a `Touchable`. */
export const cardStyles = StyleSheet.create({
  card: {
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.accentSurface},
});
