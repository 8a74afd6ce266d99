import type {SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {
  toArenaPoint,
  zoomViewport,
  type Viewport,
  type Zoom,
} from 'domain/arena/viewport.worklet';
import {roundPoint, type Point} from 'domain/geometry/point.worklet';
import type {Contact} from 'domain/stroke/contacts.worklet';
import {
  appendSample,
  detectPause,
  startLiveStroke,
  takeUnsentSamples,
  type LiveStroke,
} from 'domain/stroke/liveStroke.worklet';

import type {SampleBatch, StrokeStatus} from './useActiveStroke';

/** Samples move from the live path to the trail in batches of this size. */
const BATCH_SAMPLE_COUNT = 50;

interface Options {
  liveStroke: SharedValue<LiveStroke | undefined>;
  liveZoom: SharedValue<Zoom>;
  fittedViewport: Viewport;
  /** Runs on the JavaScript thread. */
  onBatch(batch: SampleBatch): void;
}

/** Worklets. */
export interface StrokeRecorder {
  /** Starts or extends the stroke of `contact`, and discards the stroke of any other. */
  followContact(contact: Contact): void;
  endStroke(): void;
  discardStroke(): void;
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

  // Not clamped to the arena: a finger that passes outside a corner would seem to rest in it.
  function getSamplePoint(position: Point): Point {
    'worklet';
    return roundPoint(
      toArenaPoint(position, zoomViewport(fittedViewport, liveZoom.get())),
    );
  }

  function sendBatch(stroke: LiveStroke, status: StrokeStatus): void {
    'worklet';
    scheduleOnRN(onBatch, {
      startMs: stroke.startMs,
      samples: takeUnsentSamples(stroke),
      status,
    });
  }

  function checkForPause(): void {
    'worklet';
    const stroke = getOpenStroke();
    if (stroke && detectPause(stroke, Date.now())) {
      sendBatch(stroke, 'paused');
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

  function discardStroke(): void {
    'worklet';
    const stroke = getOpenStroke();
    if (stroke) {
      liveStroke.set(undefined);
      sendBatch(stroke, 'discarded');
    }
  }

  function startStroke({id, startPosition}: Contact): LiveStroke {
    'worklet';
    discardStroke();
    const stroke = startLiveStroke(
      id,
      getSamplePoint(startPosition),
      Date.now(),
      liveZoom.get().scale,
    );
    liveStroke.set(stroke);
    sendBatch(stroke, 'started');
    return stroke;
  }

  function followContact(contact: Contact): void {
    'worklet';
    const openStroke = getOpenStroke();
    const stroke =
      openStroke?.touchId === contact.id ? openStroke : startStroke(contact);
    checkForPause();
    appendSample(stroke, getSamplePoint(contact), Date.now());
    if (contact.lineMs === undefined) {
      // A stroke at rest reports no pause, which would store the shift of a palm as a line.
      stroke.restIndex = 0;
    }
    // Notifies the live path of the mutation.
    liveStroke.modify();
    if (stroke.samples.length - stroke.sentCount >= BATCH_SAMPLE_COUNT) {
      sendBatch(stroke, 'moving');
    }
  }

  return {followContact, endStroke, discardStroke, checkForPause};
}
