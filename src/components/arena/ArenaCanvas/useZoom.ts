import {useMemo, useState} from 'react';
import type {TouchData} from 'react-native-gesture-handler';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {
  getAnchoredZoom,
  NO_ZOOM,
  toArenaPoint,
  zoomViewport,
  type Viewport,
  type Zoom,
} from 'domain/arena/viewport.worklet';
import {
  getDistance,
  interpolatePoint,
  type Point,
} from 'domain/geometry/point.worklet';

interface Pinch {
  touchIds: number[];
  /** The arena point that stays between the two fingers. */
  anchor: Point;
  scalePerSpan: number;
}

/** Worklets. */
export interface PinchTracker {
  startPinch(first: TouchData, second: TouchData): void;
  updatePinch(touches: TouchData[]): void;
  endPinch(): void;
}

interface ZoomState {
  /** Follows the fingers. */
  liveZoom: SharedValue<Zoom>;
  /** What the layers are rendered at. It catches up when the pinch ends. */
  renderedZoom: Zoom;
  pinchTracker: PinchTracker;
  resetZoom(): void;
}

export function useZoom(fittedViewport: Viewport): ZoomState {
  const [renderedZoom, setRenderedZoom] = useState(NO_ZOOM);
  const liveZoom = useSharedValue(NO_ZOOM);
  const livePinch = useSharedValue<Pinch | undefined>(undefined);

  const pinchTracker = useMemo(
    (): PinchTracker => ({
      startPinch: (first, second) => {
        'worklet';
        livePinch.set({
          touchIds: [first.id, second.id],
          anchor: toArenaPoint(
            interpolatePoint(first, second, 0.5),
            zoomViewport(fittedViewport, liveZoom.get()),
          ),
          scalePerSpan:
            liveZoom.get().scale / Math.max(getDistance(first, second), 1),
        });
      },
      updatePinch: touches => {
        'worklet';
        const pinch = livePinch.get();
        const [first, second] = touches.filter(touch =>
          pinch?.touchIds.includes(touch.id),
        );
        if (pinch && second) {
          const scale = pinch.scalePerSpan * getDistance(first, second);
          liveZoom.set(
            getAnchoredZoom(
              fittedViewport,
              scale,
              pinch.anchor,
              interpolatePoint(first, second, 0.5),
            ),
          );
        }
      },
      endPinch: () => {
        'worklet';
        if (livePinch.get()) {
          livePinch.set(undefined);
          scheduleOnRN(setRenderedZoom, liveZoom.get());
        }
      },
    }),
    [fittedViewport, livePinch, liveZoom],
  );

  function resetZoom(): void {
    liveZoom.set(NO_ZOOM);
    setRenderedZoom(NO_ZOOM);
  }

  return {liveZoom, renderedZoom, pinchTracker, resetZoom};
}
