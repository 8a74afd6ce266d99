import type {LucideIcon} from 'lucide-react-native';
import type {ComponentProps, ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Touchable} from 'components/controls/Touchable';
import {Text} from 'components/layout/Text';
import {colors, radius, sizes} from 'theme';

/** The largest font scale at which a label and its symbol fit one touch target. */
const MAX_FONT_SCALE = 1.3;

interface Props extends ComponentProps<typeof Touchable> {
  label: string;
  /** The symbol under the label. */
  children: ReactNode;
}

export function RailButton({
  label,
  children,
  style,
  ...touchableProps
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, style]}>
      <Text
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
      {children}
    </Touchable>
  );
}

/** A command: its icon above its label. */
export function RailAction({
  icon: Icon,
  ...buttonProps
}: Omit<Props, 'children' | 'style'> & {icon: LucideIcon}): ReactElement {
  return (
    <RailButton {...buttonProps} style={styles.action}>
      <Icon size={sizes.smallIcon} color={colors.text} />
    </RailButton>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  action: {flexDirection: 'column-reverse'},
});
