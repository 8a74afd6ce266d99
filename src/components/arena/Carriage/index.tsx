import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import {useViewport} from 'components/arena/Arena/viewportContext';
import {toScreenAngle, toScreenPosition} from 'domain/arena/viewport.worklet';
import {clampNumber} from 'domain/geometry/point.worklet';
import {getPoseAtTime} from 'domain/playback/timeline.worklet';
import type {Timeline} from 'domain/playback/types';

import {
  CarriageImage,
  HITCH_OFFSET_UNITS,
  HorseImage,
  IMAGE_UNITS,
} from './images';

/** Larger than life, so that it is recognisable on a phone. */
const METERS_PER_UNIT = 0.19;
const MIN_POINTS_PER_UNIT = 0.75;
const MAX_POINTS_PER_UNIT = 1.8;

interface Props {
  timeline: Timeline;
  timeS: SharedValue<number>;
}

/** The horse and carriage from above. It moves on the UI thread as two views, so no SVG is redrawn. */
export const Carriage = memo(({timeline, timeS}: Props): ReactElement => {
  const viewport = useViewport();
  const pointsPerUnit = clampNumber(
    viewport.pointsPerMeter * METERS_PER_UNIT,
    MIN_POINTS_PER_UNIT,
    MAX_POINTS_PER_UNIT,
  );
  const size = Math.round(IMAGE_UNITS * pointsPerUnit);
  const hitchOffset = HITCH_OFFSET_UNITS * pointsPerUnit;
  const pose = useDerivedValue(() => getPoseAtTime(timeline, timeS.get()));

  const horseStyle = useAnimatedStyle(() => {
    const {x, y} = toScreenPosition(pose.get(), viewport);
    const angle = toScreenAngle(pose.get().horseHeading, viewport);
    return {
      transform: [
        {translateX: x - size / 2},
        {translateY: y - size / 2},
        {rotate: `${angle.toFixed(3)}rad`},
      ],
    };
  });
  const carriageStyle = useAnimatedStyle(() => {
    const angle = pose.get().carriageHeading - pose.get().horseHeading;
    return {
      transform: [
        {translateY: hitchOffset},
        {rotate: `${angle.toFixed(3)}rad`},
      ],
    };
  });

  return (
    <Animated.View testID="carriage" style={[styles.image, horseStyle]}>
      <HorseImage size={size} />
      <Animated.View style={[styles.image, carriageStyle]}>
        <CarriageImage size={size} />
      </Animated.View>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  image: {position: 'absolute', top: 0, left: 0, pointerEvents: 'none'},
});
