import type {TouchData} from 'react-native-gesture-handler';
import type {SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {clampToArena} from 'domain/arena/arenaPosition.worklet';
import {
  toArenaPoint,
  zoomViewport,
  type Viewport,
  type Zoom,
} from 'domain/arena/viewport.worklet';
import {
  appendSample,
  canBecomePinch,
  detectPause,
  startLiveStroke,
  takeUnsentSamples,
  type LiveStroke,
} from 'domain/drawing/liveStroke.worklet';
import {roundPoint, type Point} from 'domain/geometry/point.worklet';

import type {ActiveStroke, StrokeStatus} from './useActiveStroke';

/** Samples move from the live path to a static layer in batches of this size. */
const BATCH_SAMPLE_COUNT = 50;

interface Options {
  liveStroke: SharedValue<LiveStroke | undefined>;
  liveZoom: SharedValue<Zoom>;
  fittedViewport: Viewport;
  /** Runs on the JavaScript thread. */
  onBatch(batch: ActiveStroke): void;
}

/** Worklets. */
export interface StrokeRecorder {
  startStroke(touch: TouchData): void;
  extendStroke(touches: TouchData[]): void;
  /** Ends the stroke if its finger is among `touches`. */
  liftTouches(touches: TouchData[]): void;
  endStroke(): void;
  /** Discards a stroke that was the start of a pinch. Returns false when a stroke is under way. */
  yieldToPinch(): boolean;
  checkForPause(): void;
}

export function createStrokeRecorder({
  liveStroke,
  liveZoom,
  fittedViewport,
  onBatch,
}: Options): StrokeRecorder {
  function getOpenStroke(): LiveStroke | undefined {
    'worklet';
    const stroke = liveStroke.get();
    return stroke?.isEnded ? undefined : stroke;
  }

  function getTouchPoint(touch: TouchData): Point {
    'worklet';
    const point = toArenaPoint(
      touch,
      zoomViewport(fittedViewport, liveZoom.get()),
    );
    return roundPoint(clampToArena(point, fittedViewport.layout));
  }

  function sendBatch(stroke: LiveStroke, status: StrokeStatus): void {
    'worklet';
    scheduleOnRN(onBatch, {
      startMs: stroke.startMs,
      samples: takeUnsentSamples(stroke),
      zoomScale: stroke.zoomScale,
      status,
    });
  }

  function startStroke(touch: TouchData): void {
    'worklet';
    const stroke = startLiveStroke(
      touch.id,
      getTouchPoint(touch),
      Date.now(),
      liveZoom.get().scale,
    );
    liveStroke.set(stroke);
    sendBatch(stroke, 'moving');
  }

  function extendStroke(touches: TouchData[]): void {
    'worklet';
    const stroke = getOpenStroke();
    const touch = touches.find(({id}) => id === stroke?.touchId);
    if (!stroke || !touch) {
      return;
    }
    appendSample(stroke, getTouchPoint(touch), Date.now());
    // Notifies the live path of the mutation.
    liveStroke.modify();
    if (stroke.samples.length - stroke.sentCount >= BATCH_SAMPLE_COUNT) {
      sendBatch(stroke, 'moving');
    }
  }

  function endStroke(): void {
    'worklet';
    const stroke = getOpenStroke();
    if (stroke) {
      stroke.isEnded = true;
      sendBatch(stroke, 'ended');
    }
  }

  function liftTouches(touches: TouchData[]): void {
    'worklet';
    if (touches.some(({id}) => id === getOpenStroke()?.touchId)) {
      extendStroke(touches);
      endStroke();
    }
  }

  function yieldToPinch(): boolean {
    'worklet';
    const stroke = getOpenStroke();
    if (stroke && canBecomePinch(stroke, Date.now())) {
      liveStroke.set(undefined);
      sendBatch(stroke, 'discarded');
    }
    return getOpenStroke() === undefined;
  }

  function checkForPause(): void {
    'worklet';
    const stroke = getOpenStroke();
    if (stroke && detectPause(stroke, Date.now())) {
      sendBatch(stroke, 'paused');
    }
  }

  return {
    startStroke,
    extendStroke,
    liftTouches,
    endStroke,
    yieldToPinch,
    checkForPause,
  };
}
