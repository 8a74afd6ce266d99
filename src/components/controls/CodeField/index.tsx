import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {TextField} from 'components/controls/TextField';
import {colors, spacing, textVariants} from 'theme';

/** A field for a sign-in code or a share code. It has no `maxLength`, which would truncate a paste. */
export function CodeField(
  props: ComponentProps<typeof TextField>,
): ReactElement {
  return (
    <TextField
      autoCorrect={false}
      spellCheck={false}
      {...props}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 64,
    color: colors.highlight,
    fontFamily: textVariants.display.fontFamily,
    fontSize: textVariants.display.fontSize,
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
});
