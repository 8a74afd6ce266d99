import {NavigationContext} from '@react-navigation/native';
import {memo, useContext, type ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import useLatestCallback from 'use-latest-callback';

import {opacities} from 'theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

const StyledPressable = memo(
  ({style, ...pressableProps}: Props): ReactElement => (
    <Pressable
      role="button"
      {...pressableProps}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  ),
);

/**
 * The base of every control. It ignores a press once its screen has lost focus,
 * so the second tap of a double tap cannot save or navigate again.
 */
export function Touchable({onPress, ...pressableProps}: Props): ReactElement {
  const navigation = useContext(NavigationContext);
  const handlePress = useLatestCallback(() => {
    if (!navigation || navigation.isFocused()) {
      onPress();
    }
  });
  return <StyledPressable {...pressableProps} onPress={handlePress} />;
}

const styles = StyleSheet.create({
  pressed: {opacity: opacities.pressed},
  disabled: {opacity: opacities.disabled},
});
