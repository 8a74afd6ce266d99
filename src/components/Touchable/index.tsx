import {NavigationContext} from '@react-navigation/native';
import {useContext, type ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {opacities} from 'theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/**
 * The base of every control. It ignores a press once its screen has lost focus,
 * so the second tap of a double tap cannot save or navigate again.
 */
export function Touchable({
  style,
  onPress,
  ...pressableProps
}: Props): ReactElement {
  const navigation = useContext(NavigationContext);

  function handlePress(): void {
    if (!navigation || navigation.isFocused()) {
      onPress();
    }
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: opacities.pressed},
  disabled: {opacity: opacities.disabled},
});
