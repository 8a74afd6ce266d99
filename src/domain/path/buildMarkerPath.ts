import {ARENA_LAYOUTS, getMarker, type ArenaSize} from '../arena/arenaLayout';
import {clampToArena} from '../arena/arenaPosition.worklet';
import {buildFigure} from '../figures/buildFigure';
import type {Figure} from '../figures/types';
import {roundPoint, type Point} from '../geometry/point.worklet';
import {removeRepeatedPoints} from '../geometry/removeRepeatedPoints';

/**
 * Returns the path of `figure` at `markers`, or without one the polyline through them with rounded
 * corners. A path that does not travel is one point.
 */
export function buildMarkerPath(
  markers: string[],
  arenaSize: ArenaSize,
  figure?: Figure,
): Point[] {
  if (markers.length === 0) {
    return [];
  }
  const layout = ARENA_LAYOUTS[arenaSize];
  const positions = markers.map(letter => getMarker(letter, layout));
  return removeRepeatedPoints(
    buildFigure(positions, layout, figure).map(point =>
      roundPoint(clampToArena(point, layout)),
    ),
  );
}
