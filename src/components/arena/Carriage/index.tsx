import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import {useViewport} from 'components/arena/Arena/viewportContext';
import {toScreenAngle, toScreenPosition} from 'domain/arena/viewport.worklet';
import {getPoseAtTime} from 'domain/playback/timeline.worklet';
import type {Timeline} from 'domain/playback/types';

import {
  CarriageImage,
  HITCH_OFFSET_UNITS,
  HorseImage,
  IMAGE_UNITS,
  NOSE_OFFSET_UNITS,
} from './images';
import {fitsBehindStart, getPointsPerUnit} from './placement';

/** The time in which a horse that starts behind the line reaches its position on the timeline. */
const SETBACK_DURATION_S = 2;

interface Props {
  timeline: Timeline;
  timeS: SharedValue<number>;
  /** Starts with the horse's nose at the first point, so that it does not cover a short line. */
  startsBehindLine?: boolean;
}

/** The horse and carriage from above. It moves on the UI thread as two views, so no SVG is redrawn. */
export const Carriage = memo(
  ({timeline, timeS, startsBehindLine}: Props): ReactElement => {
    const viewport = useViewport();
    const pointsPerUnit = getPointsPerUnit(viewport);
    const size = Math.round(IMAGE_UNITS * pointsPerUnit);
    const hitchOffset = HITCH_OFFSET_UNITS * pointsPerUnit;
    const startSetback =
      startsBehindLine && fitsBehindStart(timeline, viewport)
        ? NOSE_OFFSET_UNITS * pointsPerUnit
        : 0;
    const pose = useDerivedValue(() => getPoseAtTime(timeline, timeS.get()));

    const horseStyle = useAnimatedStyle(() => {
      const {x, y} = toScreenPosition(pose.get(), viewport);
      const angle = toScreenAngle(pose.get().horseHeading, viewport);
      const setback =
        startSetback * Math.max(0, 1 - timeS.get() / SETBACK_DURATION_S);
      return {
        transform: [
          {translateX: x - size / 2},
          {translateY: y - size / 2},
          {rotate: `${angle.toFixed(3)}rad`},
          {translateY: setback},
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
  },
);

const styles = StyleSheet.create({
  image: {position: 'absolute', top: 0, left: 0, pointerEvents: 'none'},
});
