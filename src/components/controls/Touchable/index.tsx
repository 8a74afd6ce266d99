import {NavigationContext} from '@react-navigation/native';
import {useContext, useId, type ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {opacities} from 'theme';

import {acceptTap} from './acceptTap';

interface Props extends Omit<PressableProps, 'style'> {
  onPress(): void;
  /**
   * Counts both taps of a double tap, as Next, Undo or Play and Pause must.
   * Defaults to true for a control with `aria-checked` or `aria-expanded`.
   */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control. A double tap calls `onPress` once. */
export function Touchable({
  onPress,
  isRepeatable,
  style,
  ...pressableProps
}: Props): ReactElement {
  const navigation = useContext(NavigationContext);
  const id = useId();
  const isToggle =
    pressableProps['aria-checked'] !== undefined ||
    pressableProps['aria-expanded'] !== undefined;

  function handlePress(event: GestureResponderEvent): void {
    // A screen stays touchable until the next one has rendered and covers it.
    if (navigation && !navigation.isFocused()) {
      return;
    }
    if (acceptTap(event, {id, isRepeatable: isRepeatable ?? isToggle})) {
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
