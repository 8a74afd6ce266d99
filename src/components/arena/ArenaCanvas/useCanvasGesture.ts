import {useMemo} from 'react';
import {
  usePanGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';

import {MAX_TAP_DISTANCE} from 'components/arena/Arena/ArenaTapArea';

import type {StrokeRecorder} from './createStrokeRecorder';
import type {PinchTracker} from './useZoom';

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
          strokeRecorder.startStroke(allTouches[0]);
        } else if (allTouches.length === 2 && strokeRecorder.yieldToPinch()) {
          pinchTracker.startPinch(allTouches[0], allTouches[1]);
        }
      },
      onTouchesMove: ({allTouches}) => {
        'worklet';
        strokeRecorder.extendStroke(allTouches);
        pinchTracker.updatePinch(allTouches);
      },
      onTouchesUp: ({changedTouches}) => {
        'worklet';
        strokeRecorder.liftTouches(changedTouches);
        pinchTracker.endPinch();
      },
      // Also runs when the system cancels the touches, which keeps the stroke.
      onFinalize: () => {
        'worklet';
        strokeRecorder.endStroke();
        pinchTracker.endPinch();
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
