import type {ArenaLayout, Marker} from '../arena/arenaLayout';
import {getDistance, type Point} from '../geometry/point.worklet';

/** Separates a rough attempt at a marker from a line midway between two rows, at 10 m. */
export const APPROACH_RADIUS_M = 8;

/** One run of consecutive points within `APPROACH_RADIUS_M` of a marker. */
interface MarkerApproach {
  marker: Marker;
  firstIndex: number;
  lastIndex: number;
  closestIndex: number;
  closestDistanceM: number;
}

function findApproachesToMarker(
  points: Point[],
  spacingM: number,
  marker: Marker,
): MarkerApproach[] {
  const approaches: MarkerApproach[] = [];
  let approach: MarkerApproach | undefined;
  for (let index = 0; index < points.length; index++) {
    const distanceM = getDistance(points[index], marker);
    if (distanceM > APPROACH_RADIUS_M) {
      approach = undefined;
      // The skipped points cannot be within the radius.
      index += Math.floor((distanceM - APPROACH_RADIUS_M) / spacingM);
    } else if (approach) {
      approach.lastIndex = index;
      if (distanceM < approach.closestDistanceM) {
        approach.closestIndex = index;
        approach.closestDistanceM = distanceM;
      }
    } else {
      approach = {
        marker,
        firstIndex: index,
        lastIndex: index,
        closestIndex: index,
        closestDistanceM: distanceM,
      };
      approaches.push(approach);
    }
  }
  return approaches;
}

/** Returns the approaches of `points`, which are at most `spacingM` apart, ordered by `closestIndex`. */
export function findMarkerApproaches(
  points: Point[],
  spacingM: number,
  layout: ArenaLayout,
): MarkerApproach[] {
  return layout.markers
    .flatMap(marker => findApproachesToMarker(points, spacingM, marker))
    .sort((first, second) => first.closestIndex - second.closestIndex);
}
