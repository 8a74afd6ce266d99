import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import {Text} from 'components/layout/Text';
import {colors, type ColorName} from 'theme';

/** In the units of a view box that is 100 wide. */
const RING = {r: 46, fill: 'none', strokeWidth: 6};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

const LINE_HEIGHT_RATIO = 1.4;

interface Props {
  text: string;
  /** From 0 to 1. */
  fraction: number;
  color: ColorName;
  diameter: number;
  fontSize: number;
}

/** A large number in a ring that fills clockwise from the top. */
export function ProgressRing({
  text,
  fraction,
  color,
  diameter,
  fontSize,
}: Props): ReactElement {
  return (
    <View style={[styles.ring, {width: diameter, height: diameter}]}>
      <Svg
        width={diameter}
        height={diameter}
        viewBox="-50 -50 100 100"
        style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={colors.raised} />
        {fraction > 0 && (
          <Circle
            {...RING}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform="rotate(-90)"
          />
        )}
      </Svg>
      <Text
        variant="symbol"
        color={color}
        style={{fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO}}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center'},
});
