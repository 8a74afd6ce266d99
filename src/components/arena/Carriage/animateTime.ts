import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN, scheduleOnUI} from 'react-native-worklets';

/** Runs `timeS` from its current value to `endS` at `speed` times real time. */
export function animateTime(
  timeS: SharedValue<number>,
  endS: number,
  speed: number,
  onEnd?: () => void,
): void {
  scheduleOnUI(() => {
    'worklet';
    // A timing animation inherits the start time of a running one with the same target, and would jump.
    cancelAnimation(timeS);
    const config = {
      duration: ((endS - timeS.get()) / speed) * 1000,
      easing: Easing.linear,
      // The movement is the content, so Reduce Motion must not skip it.
      reduceMotion: ReduceMotion.Never,
    };
    timeS.set(
      withTiming(endS, config, isFinished => {
        if (isFinished && onEnd) {
          scheduleOnRN(onEnd);
        }
      }),
    );
  });
}
