import type {ArenaSize} from '../arena/arenaLayout';
import {getDistance, type Point} from '../geometry/point.worklet';
import {getPolylineLength, resamplePolyline} from '../geometry/polyline';
import {simplifyPath} from '../path/simplifyPath';
import {divideTappedRoute, getPartLine} from '../steps/partLine';
import {isTravel, listLeadingSegmentStarts} from '../steps/parts';
import type {StepPart} from '../steps/types';
import {getRouteKey} from './getRouteKey';
import {markAsOneStep} from './joinSteps';

const SAMPLE_SPACING_M = 0.25;

/** Per metre along the line. It distinguishes two passes of one point, as at the two ends of a circle. */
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
      segmentStarts: listLeadingSegmentStarts(part),
    };
  });
}

/** Gives `newParts` the first gait and pen of `oldParts`, and each change of them that follows the same route. */
function copyPens(
  oldParts: StepPart[],
  newParts: StepPart[],
  arenaSize: ArenaSize,
): StepPart[] {
  const getKeyBefore = (parts: StepPart[], index: number): string =>
    index === 0 ? '' : getRouteKey(parts.slice(0, index), arenaSize);
  const travelParts = oldParts.filter(isTravel);
  const oldPartsByKey = new Map(
    travelParts.map((part, index) => [getKeyBefore(travelParts, index), part]),
  );
  let lineStyle: StepPart['lineStyle'];
  return newParts.map((part, index) => {
    const oldPart = oldPartsByKey.get(getKeyBefore(newParts, index));
    lineStyle = oldPart ? oldPart.lineStyle : lineStyle;
    return isTravel(part)
      ? {...part, chosenGait: oldPart?.chosenGait, lineStyle}
      : part;
  });
}

/** Divides `parts` after the last one that travels. */
function divideAtEndStops(parts: StepPart[]): [StepPart[], StepPart[]] {
  const index = parts.findLastIndex(isTravel) + 1;
  return [parts.slice(0, index), parts.slice(index)];
}

/**
 * Returns the parts of a step whose line the user has drawn again as `drawnParts`, the first of which
 * travels. The same route keeps its letters, gaits and stops, unless the user chose others while
 * drawing. Another route keeps its gaits and pens as far as it is the same, and the stops at the end.
 */
export function redrawParts(
  oldParts: StepPart[],
  drawnParts: StepPart[],
  arenaSize: ArenaSize,
): StepPart[] {
  const [oldRoute, oldEndStops] = divideAtEndStops(oldParts);
  const [newRoute, newEndStops] = divideAtEndStops(drawnParts);
  const hasNewPens = newRoute.some(part => part.chosenGait || part.lineStyle);
  const isSameRoute =
    getRouteKey(oldParts, arenaSize) === getRouteKey(newRoute, arenaSize);
  const endMarkers = newRoute[newRoute.length - 1].markers.slice(-1);
  const keptEndStops = isSameRoute
    ? oldEndStops
    : oldEndStops.map(({kind}) => ({kind, markers: endMarkers}));
  const endStops = newEndStops.length > 0 ? newEndStops : keptEndStops;
  if (isSameRoute && newRoute.every(isTravel) && !hasNewPens) {
    return [...replaceLines(oldRoute, newRoute, arenaSize), ...endStops];
  }
  const route = hasNewPens ? newRoute : copyPens(oldRoute, newRoute, arenaSize);
  return [...markAsOneStep(route), ...endStops];
}
