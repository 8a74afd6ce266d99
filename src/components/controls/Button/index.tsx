import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {Touchable} from 'components/controls/Touchable';
import {Text} from 'components/layout/Text';
import {
  accentShadow,
  colors,
  radius,
  sizes,
  spacing,
  type ColorName,
} from 'theme';

import {GradientFill} from './GradientFill';

export type ButtonVariant =
  'gradient' | 'primary' | 'secondary' | 'destructive';

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  gradient: 'highlight',
  primary: 'text',
  secondary: 'text',
  destructive: 'error',
};

interface Props {
  label: string;
  onPress(): void;
  /** A screen has at most one `gradient` button. */
  variant?: ButtonVariant;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isDisabled?: boolean;
  /** See `Touchable`. */
  isRepeatable?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon: Icon,
  trailingIcon: TrailingIcon,
  isDisabled,
  isRepeatable,
  isLoading,
  style,
}: Props): ReactElement {
  const colorName = CONTENT_COLORS[variant];
  const iconProps = {size: sizes.smallIcon, color: colors[colorName]};
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}>
      {variant === 'gradient' && <GradientFill />}
      <View style={styles.content}>
        {isLoading && <ActivityIndicator color={colors[colorName]} />}
        {Icon && !isLoading && <Icon {...iconProps} />}
        <Text
          variant={variant === 'gradient' ? 'heading' : 'strong'}
          color={colorName}
          isCentered
          style={styles.label}>
          {label}
        </Text>
        {TrailingIcon && <TrailingIcon {...iconProps} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  gradient: {
    minHeight: sizes.mainButton,
    borderRadius: radius.card,
    borderColor: colors.gradientBorder,
    backgroundColor: colors.gradientEdge,
    boxShadow: accentShadow,
  },
  primary: {backgroundColor: colors.accent, borderColor: colors.accent},
  secondary: {backgroundColor: colors.card, borderColor: colors.controlBorder},
  destructive: {backgroundColor: colors.card, borderColor: colors.accentBorder},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: {flexShrink: 1},
});
