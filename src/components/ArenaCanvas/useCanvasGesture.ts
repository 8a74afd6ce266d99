import {useMemo} from 'react';
import {
  usePanGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';

import type {StrokeRecorder} from './createStrokeRecorder';
import type {PinchTracker} from './useZoom';

const MAX_TAP_DISTANCE = 12;

interface Options {
  strokeRecorder: StrokeRecorder;
  pinchTracker: PinchTracker;
  canDraw: boolean;
  onTap?(): void;
}

/** One finger draws and two fingers zoom. It reads raw touches, since a pan's own events start late. */
export function useCanvasGesture({
  strokeRecorder,
  pinchTracker,
  canDraw,
  onTap,
}: Options): ComposedGesture {
  const panConfig = useMemo(
    (): PanGestureConfig => ({
      testID: 'canvas-touches',
      minDistance: 0,
      onTouchesDown: ({allTouches}) => {
        'worklet';
        if (allTouches.length === 1 && canDraw) {
          strokeRecorder.start(allTouches[0]);
        } else if (allTouches.length === 2 && strokeRecorder.yieldToPinch()) {
          pinchTracker.start(allTouches[0], allTouches[1]);
        }
      },
      onTouchesMove: ({allTouches}) => {
        'worklet';
        strokeRecorder.move(allTouches);
        pinchTracker.move(allTouches);
      },
      onTouchesUp: ({changedTouches}) => {
        'worklet';
        strokeRecorder.lift(changedTouches);
        pinchTracker.end();
      },
      // Also runs when the system cancels the touches, which keeps the stroke.
      onFinalize: () => {
        'worklet';
        strokeRecorder.end();
        pinchTracker.end();
      },
    }),
    [strokeRecorder, pinchTracker, canDraw],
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
