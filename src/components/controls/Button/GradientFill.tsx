import {useId, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {colors, layoutStyles, radius} from 'theme';

export function GradientFill(): ReactElement {
  const gradientId = useId();
  return (
    <View style={[layoutStyles.overlay, styles.clip]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0.4" x2="1" y2="0.6">
            <Stop offset="0" stopColor={colors.gradientEdge} />
            <Stop offset="0.5" stopColor={colors.gradientCenter} />
            <Stop offset="1" stopColor={colors.gradientEdge} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: {borderRadius: radius.card - 1, overflow: 'hidden'},
});
