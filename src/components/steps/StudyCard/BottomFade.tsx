import {useId, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {colors, spacing} from 'theme';

/** Fades the bottom edge of a panel whose content continues below it. */
export function BottomFade(): ReactElement {
  const gradientId = useId();
  return (
    <View style={styles.fade}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.panel} stopOpacity={0} />
            <Stop offset="0.8" stopColor={colors.panel} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: spacing.md,
    pointerEvents: 'none',
  },
});
