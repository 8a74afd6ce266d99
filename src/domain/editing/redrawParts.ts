import type {ArenaSize} from '../arena/arenaLayout';
import {getDistance, type Point} from '../geometry/point.worklet';
import {getPolylineLength, resamplePolyline} from '../geometry/polyline';
import {simplifyPath} from '../path/simplifyPath';
import {divideTappedRoute, getPartLine} from '../steps/partLine';
import {isTravel} from '../steps/parts';
import type {StepPart} from '../steps/types';
import {getRouteKey} from './getRouteKey';
import {markAsOneStep} from './joinSteps';

const SAMPLE_SPACING_M = 0.25;

/** Per metre along the line. It tells two passes of one point apart, as at the two ends of a circle. */
const DRIFT_WEIGHT = 0.1;

/** Returns the index of the sample at `point`, preferring those near `expectedIndex`. */
function findSampleIndex(
  samples: Point[],
  point: Point,
  expectedIndex: number,
): number {
  const costs = samples.map(
    (sample, index) =>
      getDistance(sample, point) +
      DRIFT_WEIGHT * SAMPLE_SPACING_M * Math.abs(index - expectedIndex),
  );
  return costs.reduce(
    (bestIndex, cost, index) => (cost < costs[bestIndex] ? index : bestIndex),
    0,
  );
}

/** Gives each travelling part of `oldParts` its piece of the line of `drawnParts`, which have the same route. */
function replaceLines(
  oldParts: StepPart[],
  drawnParts: StepPart[],
  arenaSize: ArenaSize,
): StepPart[] {
  const parts = oldParts.flatMap(part => divideTappedRoute(part, arenaSize));
  const firstIndex = parts.findIndex(isTravel);
  const lastIndex = parts.findLastIndex(isTravel);
  let samples = resamplePolyline(
    drawnParts.flatMap(part => getPartLine(part, arenaSize)),
    SAMPLE_SPACING_M,
  );
  return parts.map((part, index) => {
    if (!isTravel(part)) {
      return part;
    }
    const oldLine = getPartLine(part, arenaSize);
    const endIndex =
      index === lastIndex
        ? samples.length - 1
        : findSampleIndex(
            samples,
            oldLine[oldLine.length - 1],
            getPolylineLength(oldLine) / SAMPLE_SPACING_M,
          );
    const drawnPoints = simplifyPath(samples.slice(0, endIndex + 1));
    samples = samples.slice(endIndex);
    return {
      ...part,
      drawnPoints,
      isTidy: undefined,
      startPoint: (index === firstIndex ? drawnParts[0] : part).startPoint,
      endPoint: (index === lastIndex ? drawnParts.at(-1) : part)?.endPoint,
      segmentStarts: part.segmentStarts?.filter(
        start => start.pointIndex === 0,
      ),
    };
  });
}

/**
 * Returns the parts of a step whose line the user has drawn again as the non-empty `drawnParts`. The
 * same route keeps its letters, gaits and stops, unless the user chose others while drawing. Another
 * route keeps the first gait, its pen and the stops at the end.
 */
export function redrawParts(
  oldParts: StepPart[],
  drawnParts: StepPart[],
  arenaSize: ArenaSize,
): StepPart[] {
  const {chosenGait, lineStyle} = oldParts.find(isTravel) ?? {};
  const hasNewStops = !drawnParts.every(isTravel);
  const hasNewPens = drawnParts.some(part => part.chosenGait || part.lineStyle);
  const isSameRoute =
    getRouteKey(oldParts, arenaSize) === getRouteKey(drawnParts, arenaSize);
  if (isSameRoute && !hasNewStops && !hasNewPens) {
    return replaceLines(oldParts, drawnParts, arenaSize);
  }
  const endMarkers = drawnParts[drawnParts.length - 1].markers.slice(-1);
  const endStops = hasNewStops
    ? []
    : oldParts.slice(oldParts.findLastIndex(isTravel) + 1);
  return [
    ...markAsOneStep(drawnParts).map((part, index) => ({
      ...part,
      chosenGait: part.chosenGait ?? (index === 0 ? chosenGait : undefined),
      lineStyle: hasNewPens ? part.lineStyle : lineStyle,
    })),
    ...endStops.map(({kind}) => ({kind, markers: endMarkers})),
  ];
}
