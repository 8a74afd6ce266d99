import type {ReactElement} from 'react';
import {Text as NativeText, StyleSheet, type TextProps} from 'react-native';

import {colors, textVariants, type ColorName} from 'theme';

interface Props extends TextProps {
  variant?: keyof typeof textVariants;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: Props): ReactElement {
  return (
    <NativeText
      allowFontScaling={variant !== 'symbol'}
      {...textProps}
      style={[
        styles[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...textVariants,
  centered: {textAlign: 'center'},
});
