import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {
  cancelAnimation,
  useAnimatedReaction,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {animateTime} from 'components/arena/Carriage/animateTime';
import {findIntervalIndex} from 'domain/geometry/polyline.worklet';
import type {PlaybackSpeed, Timeline} from 'domain/playback/types';
import {useServices} from 'hooks/useServices';

const NO_LEG_STARTS: number[] = [];

export interface Playback {
  timeline: Timeline | undefined;
  /** Advances on the UI thread. */
  timeS: SharedValue<number>;
  legIndex: number;
  isPlaying: boolean;
  speed: PlaybackSpeed;
  togglePlaying(): void;
  setSpeed(speed: PlaybackSpeed): void;
  /** Playback holds while the user scrubs. */
  setIsScrubbing(isScrubbing: boolean): void;
  seekToTime(timeS: number): void;
  seekToLeg(legIndex: number): void;
}

/** Plays `timeline` from its start. The caller re-renders once per leg, not per frame. */
export function usePlayback(
  timeline: Timeline | undefined,
  initialSpeed: PlaybackSpeed,
): Playback {
  const {wakeLock} = useServices();
  const timeS = useSharedValue(0);
  const [legIndex, setLegIndex] = useState(0);
  const [speed, setSpeed] = useState(initialSpeed);
  const [isPlaying, setIsPlaying] = useState(false);
  const [isScrubbing, setIsScrubbing] = useState(false);
  const durationS = timeline?.durationS ?? 0;
  const legStartsS = timeline?.legStartsS ?? NO_LEG_STARTS;
  const isAdvancing = isPlaying && !isScrubbing;

  useAnimatedReaction(
    () => findIntervalIndex(legStartsS, timeS.get()),
    (index, previousIndex) => {
      if (index !== previousIndex) {
        scheduleOnRN(setLegIndex, index);
      }
    },
  );

  useEffect(() => {
    if (isAdvancing) {
      animateTime(timeS, durationS, speed, () => setIsPlaying(false));
      return () => cancelAnimation(timeS);
    }
  }, [isAdvancing, timeS, durationS, speed]);

  useEffect(() => {
    setIsPlaying(false);
    timeS.set(0);
  }, [timeline, timeS]);

  useEffect(() => {
    if (isPlaying) {
      const subscription = AppState.addEventListener('change', state =>
        setIsPlaying(state === 'active'),
      );
      wakeLock.acquire();
      return () => {
        subscription.remove();
        wakeLock.release();
      };
    }
  }, [isPlaying, wakeLock]);

  function togglePlaying(): void {
    if (!isPlaying && timeS.get() >= durationS) {
      timeS.set(0);
    }
    setIsPlaying(!isPlaying);
  }

  function seekToTime(targetS: number): void {
    // Setting the value cancels its animation.
    timeS.set(targetS);
    if (isAdvancing) {
      animateTime(timeS, durationS, speed, () => setIsPlaying(false));
    }
  }

  return {
    timeline,
    timeS,
    legIndex,
    isPlaying,
    speed,
    togglePlaying,
    setSpeed,
    setIsScrubbing,
    seekToTime,
    seekToLeg: index => seekToTime(timeline?.pathStartsS[index] ?? 0),
  };
}
