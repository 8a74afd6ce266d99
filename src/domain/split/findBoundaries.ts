import type {ArenaLayout, Marker} from '../arena/arenaLayout';
import {findNearestMarker} from '../arena/arenaPosition.worklet';
import type {Point} from '../geometry/point.worklet';
import {findMarkerApproaches} from '../path/findMarkerApproaches';
import {findCorners} from './findCorners';

/** Within this length of an end, a corner at that end's marker is the hook of a landing finger. */
const MAX_HOOK_LENGTH_M = 12;

/** A line drawn without a pause, resampled evenly. */
export interface SampledLine {
  samples: Point[];
  spacingM: number;
}

/** A sample at which a step may start or end. */
export interface Boundary {
  index: number;
  marker: Marker;
  /** From 0, a smooth line, to 1, a certain corner. */
  cornerStrength: number;
}

/** Returns the two ends of a line, its corners and its closest approaches to markers, in order. */
export function findBoundaries(
  {samples, spacingM}: SampledLine,
  layout: ArenaLayout,
): Boundary[] {
  const endIndex = samples.length - 1;
  const buildBoundary = (index: number, cornerStrength: number): Boundary => ({
    index,
    marker: findNearestMarker(samples[index], layout),
    cornerStrength,
  });
  const ends = [buildBoundary(0, 0), buildBoundary(endIndex, 0)];
  const isHook = (corner: Boundary): boolean =>
    ends.some(
      end =>
        end.marker === corner.marker &&
        Math.abs(end.index - corner.index) * spacingM < MAX_HOOK_LENGTH_M,
    );
  const corners = findCorners(samples)
    .map(({index, strength}) => buildBoundary(index, strength))
    .filter(corner => !isHook(corner));
  const approaches = findMarkerApproaches(samples, spacingM, layout)
    .filter(({closestIndex}) => closestIndex > 0 && closestIndex < endIndex)
    .map(({closestIndex, marker}) => ({
      index: closestIndex,
      marker,
      cornerStrength: 0,
    }));
  return [...ends, ...corners, ...approaches].sort(
    (first, second) => first.index - second.index,
  );
}
