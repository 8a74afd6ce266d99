import {useEffect, useEffectEvent, useLayoutEffect, useState} from 'react';
import {AppState} from 'react-native';
import {
  cancelAnimation,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

import {animateTime} from 'components/arena/Carriage/animateTime';
import {usePartChange} from 'components/arena/Carriage/usePartChange';
import type {PlaybackSpeed, TestTimeline} from 'domain/playback/types';
import {useServices} from 'hooks/useServices';

export interface Playback {
  timeline: TestTimeline | undefined;
  /** Advances on the UI thread. */
  timeS: SharedValue<number>;
  isPlaying: boolean;
  speed: PlaybackSpeed;
  togglePlaying(): void;
  setSpeed(speed: PlaybackSpeed): void;
  /** Playback holds while the user scrubs. */
  setIsScrubbing(isScrubbing: boolean): void;
  seekToTime(timeS: number): void;
  seekToPart(partIndex: number): void;
}

/** Plays `timeline` from the part at `partIndex`. The caller re-renders once per part, not per frame. */
export function usePlayback(
  timeline: TestTimeline | undefined,
  initialSpeed: PlaybackSpeed,
  partIndex: number,
  onPartChange: (partIndex: number) => void,
): Playback {
  const {wakeLock} = useServices();
  const timeS = useSharedValue(0);
  const [speed, setSpeed] = useState(initialSpeed);
  const [isPlaying, setIsPlaying] = useState(false);
  const [isScrubbing, setIsScrubbing] = useState(false);
  const durationS = timeline?.durationS ?? 0;
  const isAdvancing = isPlaying && !isScrubbing;

  const getPartStartS = useEffectEvent(
    () => timeline?.pathStartsS[partIndex] ?? 0,
  );
  useLayoutEffect(() => {
    setIsPlaying(false);
    if (timeline) {
      timeS.set(getPartStartS());
    }
  }, [timeline, timeS]);

  usePartChange(timeline, timeS, onPartChange);

  useEffect(() => {
    if (isAdvancing) {
      animateTime(timeS, durationS, speed, () => setIsPlaying(false));
      return () => cancelAnimation(timeS);
    }
  }, [isAdvancing, timeS, durationS, speed]);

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
    isPlaying,
    speed,
    togglePlaying,
    setSpeed,
    setIsScrubbing,
    seekToTime,
    seekToPart: index => seekToTime(timeline?.pathStartsS[index] ?? 0),
  };
}
