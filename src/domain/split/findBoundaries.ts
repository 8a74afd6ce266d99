import type {ArenaLayout, Marker} from '../arena/arenaLayout';
import {findNearestMarker} from '../arena/arenaPosition.worklet';
import {findMarkerApproaches} from '../path/findMarkerApproaches';
import type {Corner} from './findCorners';
import type {SampledLine} from './sampleLine';

/** Within this length of an end, a turn at that end's marker is the hook of a landing finger. */
const MAX_HOOK_LENGTH_M = 7;

/** A sample at which a step may start or end. */
export interface Boundary {
  index: number;
  marker: Marker;
  corner?: Corner;
}

/** Returns the two ends of a line, its corners and its closest approaches to markers, in order. */
export function findBoundaries(
  {samples, spacingM, corners}: SampledLine,
  layout: ArenaLayout,
): Boundary[] {
  const buildBoundary = (index: number, corner?: Corner): Boundary => ({
    index,
    marker: findNearestMarker(samples[index], layout),
    corner,
  });
  const first = buildBoundary(0);
  const last = buildBoundary(samples.length - 1);
  const belongsToEnd = ({index, marker}: Boundary, end: Boundary): boolean =>
    index === end.index ||
    (marker === end.marker &&
      Math.abs(index - end.index) * spacingM < MAX_HOOK_LENGTH_M);
  const approaches = findMarkerApproaches(samples, spacingM, layout).map(
    ({closestIndex, marker}) => ({index: closestIndex, marker}),
  );
  const innerBoundaries = corners
    .map(corner => buildBoundary(corner.index, corner))
    .concat(approaches)
    .filter(
      boundary =>
        !belongsToEnd(boundary, first) && !belongsToEnd(boundary, last),
    )
    .sort((left, right) => left.index - right.index);
  return [first, ...innerBoundaries, last];
}
