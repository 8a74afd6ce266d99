import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {
  StyleSheet,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {Touchable} from 'components/controls/Touchable';
import {Text} from 'components/layout/Text';
import {colors, radius, sizes, spacing} from 'theme';

interface Props {
  label: string;
  onPress(): void;
  role?: 'button' | 'radio' | 'switch';
  icon?: LucideIcon;
  /** A picture before the label, for which there is no `icon`. */
  symbol?: ReactNode;
  /** The state of a `radio` or `switch`. */
  isChecked?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onLayout?(event: LayoutChangeEvent): void;
}

export function Chip({
  label,
  role = 'button',
  icon: Icon,
  symbol,
  isChecked,
  isDisabled,
  style,
  ...handlers
}: Props): ReactElement {
  return (
    <Touchable
      {...handlers}
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      style={[styles.chip, isChecked && styles.checked, style]}>
      {Icon && <Icon size={sizes.smallIcon} color={colors.text} />}
      {symbol}
      <Text variant="label">{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.md,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  checked: {borderColor: colors.accent, backgroundColor: colors.accentSurface},
});
