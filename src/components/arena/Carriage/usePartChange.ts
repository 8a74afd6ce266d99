import {useAnimatedReaction, type SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import {findIntervalIndex} from 'domain/geometry/polyline.worklet';
import type {Timeline} from 'domain/playback/types';

/** Calls `onChange` whenever `timeS` enters another part of `timeline`. */
export function usePartChange(
  timeline: Timeline | undefined,
  timeS: SharedValue<number>,
  onChange: (partIndex: number) => void,
): void {
  const partStartsS = timeline?.partStartsS;
  const handleChange = useLatestCallback(onChange);
  useAnimatedReaction(
    () => partStartsS && findIntervalIndex(partStartsS, timeS.get()),
    (index, previousIndex) => {
      if (index !== undefined && index !== previousIndex) {
        scheduleOnRN(handleChange, index);
      }
    },
  );
}
