import {StyleSheet} from 'react-native';

import {colors} from './colors';
import {radius, spacing} from './tokens';

/** For anything that looks like a text field. */
export const fieldStyles = StyleSheet.create({
  field: {gap: spacing.xs},
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  focused: {borderColor: colors.highlight},
  invalid: {borderColor: colors.error},
});
