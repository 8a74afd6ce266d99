import {NavigationContext} from '@react-navigation/native';
import {memo, useContext, useId, type ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import useLatestCallback from 'use-latest-callback';

import {opacities} from 'theme';

import {acceptTap} from './acceptTap';

interface StyledProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

interface Props extends StyledProps {
  onPress(): void;
}

const StyledPressable = memo(
  ({style, ...pressableProps}: StyledProps): ReactElement => (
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
 * The base of every control. It ignores a press once its screen has lost focus, and one that was
 * meant for the control that it replaced, so a double tap cannot save or navigate twice.
 */
export function Touchable({onPress, ...pressableProps}: Props): ReactElement {
  const navigation = useContext(NavigationContext);
  // A button whose label changes counts as another control.
  const controlId = useId() + pressableProps['aria-label'];
  const handlePress = useLatestCallback((event: GestureResponderEvent) => {
    if (
      (!navigation || navigation.isFocused()) &&
      acceptTap(event, controlId)
    ) {
      onPress();
    }
  });
  return <StyledPressable {...pressableProps} onPress={handlePress} />;
}

const styles = StyleSheet.create({
  pressed: {opacity: opacities.pressed},
  disabled: {opacity: opacities.disabled},
});
