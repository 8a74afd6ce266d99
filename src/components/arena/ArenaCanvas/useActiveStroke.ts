import {useRef, useState} from 'react';
import useLatestCallback from 'use-latest-callback';

import type {Sample} from 'domain/drawing/types';
import {useServices} from 'hooks/useServices';

export type StrokeStatus = 'moving' | 'paused' | 'ended' | 'discarded';

/** The JavaScript thread's copy of the latest stroke. */
export interface ActiveStroke {
  startMs: number;
  samples: Sample[];
  zoomScale: number;
  status: StrokeStatus;
}

/** Collects the batches of samples that the UI thread sends, and passes each whole stroke to `onEnd`. */
export function useActiveStroke(
  onEnd: (stroke: ActiveStroke) => void,
): [ActiveStroke | undefined, (batch: ActiveStroke) => void] {
  const {haptics} = useServices();
  const [activeStroke, setActiveStroke] = useState<ActiveStroke>();
  // Several batches can arrive between two renders.
  const latestStroke = useRef<ActiveStroke>(undefined);

  const receiveBatch = useLatestCallback((batch: ActiveStroke) => {
    const earlierSamples =
      latestStroke.current?.startMs === batch.startMs
        ? latestStroke.current.samples
        : [];
    const stroke = {...batch, samples: earlierSamples.concat(batch.samples)};
    latestStroke.current = stroke;
    setActiveStroke(stroke);
    if (stroke.status === 'paused') {
      haptics.playTick();
    } else if (stroke.status === 'ended') {
      onEnd(stroke);
    }
  });

  return [activeStroke, receiveBatch];
}
