import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';

import {Touchable} from 'components/controls/Touchable';
import {colors, radius, sizes} from 'theme';

interface Props {
  label: string;
  icon: LucideIcon;
  onPress(): void;
  variant?: 'plain' | 'outlined' | 'primary';
  isDisabled?: boolean;
  /** See `Touchable`. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  label,
  icon: Icon,
  onPress,
  variant = 'plain',
  isDisabled,
  isRepeatable,
  style,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}>
      <Icon size={sizes.icon} color={colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
  plain: {width: sizes.touchTarget, height: sizes.touchTarget},
  outlined: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  primary: {
    width: sizes.mainButton,
    height: sizes.mainButton,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
});
