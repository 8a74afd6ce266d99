import {ARENA_LAYOUTS, type ArenaSize} from '../arena/arenaLayout';
import {findNearestMarker} from '../arena/arenaPosition.worklet';
import type {Point} from '../geometry/point.worklet';
import {getPolylineLength, resamplePolyline} from '../geometry/polyline';
import {findMarkerApproaches} from './findMarkerApproaches';

const SAMPLE_SPACING_M = 0.25;

/** Half the distance from A to D, so that a path passes only one of them at a time. */
const PASS_RADIUS_M = 5;

interface MarkerPass {
  letter: string;
  /** The distance along the path of its closest approach to the marker. */
  distanceM: number;
}

/** Returns the markers that `points` pass, in order, without those at which they start and end. */
export function findMarkerPasses(
  points: Point[],
  arenaSize: ArenaSize,
): MarkerPass[] {
  const lengthM = getPolylineLength(points);
  if (lengthM === 0) {
    return [];
  }
  const layout = ARENA_LAYOUTS[arenaSize];
  const samples = resamplePolyline(points, SAMPLE_SPACING_M);
  const endIndex = samples.length - 1;
  const startMarker = findNearestMarker(samples[0], layout);
  const endMarker = findNearestMarker(samples[endIndex], layout);
  return findMarkerApproaches(samples, SAMPLE_SPACING_M, layout)
    .filter(({marker, firstIndex, lastIndex, closestDistanceM}) => {
      const isStart = firstIndex === 0 && marker === startMarker;
      const isEnd = lastIndex === endIndex && marker === endMarker;
      return closestDistanceM < PASS_RADIUS_M && !isStart && !isEnd;
    })
    .map(({marker, closestIndex}) => ({
      letter: marker.letter,
      distanceM: (lengthM * closestIndex) / endIndex,
    }));
}
