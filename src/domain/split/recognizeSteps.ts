import type {ArenaLayout} from '../arena/arenaLayout';
import {getDistance, type Point} from '../geometry/point.worklet';
import {getCumulativeDistances, slicePolyline} from '../geometry/polyline';
import {findCheapestChain} from './findCheapestChain';
import {sampleLine} from './sampleLine';
import type {StepLabel} from './types';

/** Movement below this distance is the jitter of a resting finger, which would add false length. */
const JITTER_DISTANCE_M = 0.6;

interface RecognizedStep extends StepLabel {
  points: Point[];
}

/** Keeps both ends, so that consecutive steps meet. */
function removeJitter(points: Point[]): Point[] {
  const end = points[points.length - 1];
  const keptPoints = [points[0]];
  for (const point of points) {
    if (
      getDistance(keptPoints[keptPoints.length - 1], point) >= JITTER_DISTANCE_M
    ) {
      keptPoints.push(point);
    }
  }
  if (keptPoints.length > 1) {
    // The last kept point is within the jitter distance of `end`, which replaces it.
    keptPoints.pop();
  }
  return [...keptPoints, end];
}

/** Splits the non-empty `points`, drawn without a pause, at corners and changes of figure. */
export function recognizeSteps(
  points: Point[],
  layout: ArenaLayout,
): RecognizedStep[] {
  const path = removeJitter(points);
  const distancesM = getCumulativeDistances(path);
  const line = sampleLine(path);
  return findCheapestChain(line, layout).map(({start, end, label}) => ({
    // Labels are copied because their templates are cached.
    markers: [
      ...(label?.markers ?? new Set([start.marker.letter, end.marker.letter])),
    ],
    ...(label?.figure && {figure: {...label.figure}}),
    points: slicePolyline(
      path,
      start.index * line.spacingM,
      end.index * line.spacingM,
      distancesM,
    ),
  }));
}
