import {
  getMarker,
  hasMarker,
  type ArenaLayout,
  type Marker,
} from '../arena/arenaLayout';
import {getDistance, type Point} from '../geometry/point.worklet';
import {projectOntoLine} from '../geometry/projectOntoLine';
import type {SampledLine} from './sampleLine';

/** The diagonals through X, and the rows of letters. */
const CROSSINGS = [
  'KXM',
  'FXH',
  'VXR',
  'PXS',
  'KDF',
  'VLP',
  'EXB',
  'SIR',
  'HGM',
];

/** Separates a line that follows a crossing from one that only intersects it. */
const MAX_CROSSING_OFFSET_M = 3;

/** The direction of a line at a stop is measured over at most this many samples. */
const DIRECTION_SAMPLE_COUNT = 20;

interface CrossingPosition {
  position: Point;
  markers: Marker[];
}

/** Returns a sample that gives the direction of `line` at the stop `index`, with no turn or pause between them. */
function getDirectionSample(
  {samples, corners, pauseIndices}: SampledLine,
  index: number,
): Point {
  const limitIndices = corners
    .filter(corner => corner.isSharp)
    .map(corner => corner.index)
    .concat(pauseIndices, samples.length - 1);
  return samples[
    index === 0
      ? Math.min(DIRECTION_SAMPLE_COUNT, ...limitIndices)
      : Math.max(
          0,
          index - DIRECTION_SAMPLE_COUNT,
          ...limitIndices.filter(limitIndex => limitIndex < index),
        )
  ];
}

/** Projects the stop at the sample `index` onto each line across the arena that `line` follows there. */
export function listCrossingPositions(
  line: SampledLine,
  index: number,
  layout: ArenaLayout,
): CrossingPosition[] {
  const stop = line.samples[index];
  const samples = [stop, getDirectionSample(line, index)];
  return CROSSINGS.filter(([letter]) => hasMarker(letter, layout)).flatMap(
    letters => {
      const markers = [...letters].map(letter => getMarker(letter, layout));
      const [start, , end] = markers;
      const followsCrossing = samples.every(
        sample =>
          getDistance(sample, projectOntoLine(sample, start, end)) <=
          MAX_CROSSING_OFFSET_M,
      );
      return followsCrossing
        ? [{position: projectOntoLine(stop, start, end), markers}]
        : [];
    },
  );
}
