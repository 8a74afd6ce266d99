import {useLayoutEffect, useMemo, useState} from 'react';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import type {StepLines} from 'components/arena/Arena/LineLayer';
import {
  getAnchoredZoom,
  getFocusedZoom,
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
  /** The arena point that stays between the two fingers. */
  anchor: Point;
  scalePerSpan: number;
}

/** Worklets. */
export interface PinchTracker {
  /** Starts or continues a pinch between two screen positions. */
  followTouches(first: Point, second: Point): void;
  endPinch(): void;
}

interface ZoomState {
  /** Follows the fingers. */
  liveZoom: SharedValue<Zoom>;
  /** What the layers are rendered at. It catches up when the pinch ends. */
  renderedZoom: Zoom;
  isZoomed: boolean;
  pinchTracker: PinchTracker;
  resetZoom(): void;
}

/** While zoomed, the view moves to each new `focusedStep`, and zooms out only as far as it needs. */
export function useZoom(
  fittedViewport: Viewport,
  focusedStep: StepLines | undefined,
): ZoomState {
  const [choice, setChoice] = useState({zoom: NO_ZOOM, focusedStep});
  const chooseZoom = useLatestCallback((zoom: Zoom) =>
    setChoice({zoom, focusedStep}),
  );
  const isZoomed = choice.zoom.scale > 1;
  const renderedZoom = useMemo(
    () =>
      isZoomed && focusedStep && focusedStep !== choice.focusedStep
        ? getFocusedZoom(
            fittedViewport,
            choice.zoom.scale,
            focusedStep.parts.flatMap(part => part.points),
          )
        : choice.zoom,
    [isZoomed, choice, focusedStep, fittedViewport],
  );
  const liveZoom = useSharedValue(NO_ZOOM);
  const livePinch = useSharedValue<Pinch | undefined>(undefined);

  const pinchTracker = useMemo(
    (): PinchTracker => ({
      followTouches: (first, second) => {
        'worklet';
        const pinch = livePinch.get();
        const midpoint = interpolatePoint(first, second, 0.5);
        const span = Math.max(getDistance(first, second), 1);
        if (pinch) {
          liveZoom.set(
            getAnchoredZoom(
              fittedViewport,
              pinch.scalePerSpan * span,
              pinch.anchor,
              midpoint,
            ),
          );
        } else {
          livePinch.set({
            anchor: toArenaPoint(
              midpoint,
              zoomViewport(fittedViewport, liveZoom.get()),
            ),
            scalePerSpan: liveZoom.get().scale / span,
          });
        }
      },
      endPinch: () => {
        'worklet';
        if (livePinch.get()) {
          livePinch.set(undefined);
          scheduleOnRN(chooseZoom, liveZoom.get());
        }
      },
    }),
    [fittedViewport, livePinch, liveZoom, chooseZoom],
  );

  useLayoutEffect(() => liveZoom.set(renderedZoom), [liveZoom, renderedZoom]);

  return {
    liveZoom,
    renderedZoom,
    isZoomed,
    pinchTracker,
    resetZoom: () => chooseZoom(NO_ZOOM),
  };
}
