import {useMemo, type ReactElement} from 'react';

import {LineLayer} from 'components/arena/Arena/LineLayer';
import {listFadingLines, listStrokeParts} from 'domain/drawing/strokes';
import type {Stroke} from 'domain/drawing/types';
import type {Point} from 'domain/geometry/point.worklet';
import type {LineStyle} from 'domain/path/types';

import {LetterDot} from './LetterDot';
import type {ActiveStroke} from './useActiveStroke';

/** Older pauses lose their dots as their lines fade. */
const MAX_PAUSE_DOT_COUNT = 4;

export interface Drawing {
  strokes: Stroke[];
  lineStyle: LineStyle;
  /** Marked as the end of the path while there are no strokes. */
  startPoint?: Point;
  /** Shown on the empty board. */
  hint?: string;
  onStroke(stroke: Stroke): void;
}

interface Props {
  drawing: Drawing;
  /** The stroke under the finger. */
  openStroke: ActiveStroke | undefined;
}

export function DrawingLayers({
  drawing: {strokes, lineStyle, startPoint},
  openStroke,
}: Props): ReactElement {
  const allStrokes = useMemo(
    () =>
      openStroke
        ? [
            ...strokes,
            {
              ...lineStyle,
              points: openStroke.samples,
              zoomScale: openStroke.zoomScale,
            },
          ]
        : strokes,
    [strokes, openStroke, lineStyle],
  );
  const parts = allStrokes.flatMap(stroke => listStrokeParts(stroke));
  const partEnds = parts.map(({points}) => points[points.length - 1]);
  const pathEnd = partEnds.at(-1) ?? startPoint;
  const isPaused = openStroke?.status === 'paused';
  const pausePoints = isPaused ? partEnds : partEnds.slice(0, -1);

  return (
    <>
      <LineLayer
        lines={allStrokes.flatMap(stroke => listFadingLines(stroke))}
        variant="drawing"
      />
      {pausePoints
        .map((point, index) => (
          <LetterDot key={index} point={point} kind="pause" />
        ))
        .slice(-MAX_PAUSE_DOT_COUNT)}
      {pathEnd && isPaused && <LetterDot point={pathEnd} kind="callout" />}
      {pathEnd && !openStroke && <LetterDot point={pathEnd} kind="end" />}
    </>
  );
}
