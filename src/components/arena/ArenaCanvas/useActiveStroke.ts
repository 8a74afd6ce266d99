import {useRef, useState} from 'react';
import useLatestCallback from 'use-latest-callback';

import type {ArenaSize} from 'domain/arena/arenaLayout';
import {clampPath} from 'domain/path/clampPath';
import type {Segment} from 'domain/split/types';
import {extendTrail, type StrokeTrail} from 'domain/stroke/strokeTrail';
import type {Sample} from 'domain/stroke/types';
import {useServices} from 'hooks/useServices';

export type StrokeStatus =
  'started' | 'moving' | 'paused' | 'ended' | 'discarded';

/** The samples that the UI thread has recorded since its last batch. */
export interface SampleBatch {
  /** Identifies the stroke. */
  startMs: number;
  samples: Sample[];
  status: StrokeStatus;
}

/** What the JavaScript thread knows of the latest stroke. */
export interface ActiveStroke extends Omit<SampleBatch, 'samples'> {
  sampleCount: number;
  trail: StrokeTrail;
}

export interface StrokeHandlers {
  /** Receives the line up to each pause and lift. Returns false when `segment` is too short to be a line. */
  onSegment(segment: Segment): boolean;
  /** The finger has lifted without drawing a line. */
  onEmptyStroke(): void;
}

const FIRST_SEGMENT: Segment = {points: [], startsStroke: true};

export function isFingerDown(stroke: ActiveStroke | undefined): boolean {
  return (
    stroke !== undefined && !['ended', 'discarded'].includes(stroke.status)
  );
}

function applyBatch(
  stroke: ActiveStroke | undefined,
  {startMs, samples, status}: SampleBatch,
  arenaSize: ArenaSize,
): ActiveStroke {
  const previous = status === 'started' ? undefined : stroke;
  return {
    startMs,
    status,
    sampleCount: (previous?.sampleCount ?? 0) + samples.length,
    trail: extendTrail(
      previous?.trail ?? [],
      clampPath(samples, arenaSize),
      previous?.status === 'paused',
    ),
  };
}

/** Collects the batches that the UI thread sends, and cuts them into segments. */
export function useActiveStroke(
  arenaSize: ArenaSize,
  handlers: StrokeHandlers | undefined,
): [ActiveStroke | undefined, (batch: SampleBatch) => void] {
  const {haptics} = useServices();
  const [activeStroke, setActiveStroke] = useState<ActiveStroke>();
  const openSegment = useRef(FIRST_SEGMENT);

  const receiveBatch = useLatestCallback((batch: SampleBatch) => {
    const {samples, status} = batch;
    setActiveStroke(stroke => applyBatch(stroke, batch, arenaSize));

    const {points, startsStroke} =
      status === 'started' ? FIRST_SEGMENT : openSegment.current;
    const segment = {points: [...points, ...samples], startsStroke};
    const isDrawn =
      (status === 'paused' || status === 'ended') &&
      handlers?.onSegment(segment);
    // A segment that is too short becomes the start of the next one, so a slow line loses nothing.
    openSegment.current = isDrawn
      ? {points: segment.points.slice(-1), startsStroke: false}
      : segment;

    if (isDrawn && status === 'paused') {
      haptics.playTick();
    } else if (!isDrawn && status === 'ended' && startsStroke) {
      handlers?.onEmptyStroke();
    }
  });

  return [activeStroke, receiveBatch];
}
