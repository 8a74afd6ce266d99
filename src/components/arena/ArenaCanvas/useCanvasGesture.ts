import {useMemo} from 'react';
import {
  usePanGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';

import {MAX_TAP_DISTANCE} from 'components/arena/Arena/ArenaTapArea';
import type {Contact} from 'domain/stroke/contacts.worklet';

import {createTouchHandlers, type TouchOptions} from './createTouchHandlers';

/** One finger draws and two fingers zoom. It reads raw touches, since a pan's own events start late. */
export function useCanvasGesture(
  {
    fittedViewport,
    liveZoom,
    pinchTracker,
    strokeRecorder,
    canDraw,
  }: TouchOptions,
  onTap?: () => void,
): ComposedGesture {
  const contacts = useSharedValue<Contact[]>([]);
  const areTouchesCancelled = useSharedValue(false);
  const panConfig = useMemo(
    () => ({
      testID: 'canvas-touches',
      minDistance: 0,
      ...createTouchHandlers(
        {fittedViewport, liveZoom, pinchTracker, strokeRecorder, canDraw},
        contacts,
        areTouchesCancelled,
      ),
    }),
    [
      fittedViewport,
      liveZoom,
      pinchTracker,
      strokeRecorder,
      canDraw,
      contacts,
      areTouchesCancelled,
    ],
  );

  const handleTap = useLatestCallback(() => onTap?.());
  const tapConfig = useMemo(
    () => ({
      maxDistance: MAX_TAP_DISTANCE,
      runOnJS: true,
      onActivate: handleTap,
    }),
    [handleTap],
  );

  return useSimultaneousGestures(
    usePanGesture(panConfig),
    useTapGesture(tapConfig),
  );
}
