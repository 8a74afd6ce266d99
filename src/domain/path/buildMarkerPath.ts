import {
  ARENA_LAYOUTS,
  getMarker,
  type ArenaLayout,
  type ArenaSize,
} from '../arena/arenaLayout';
import {buildFigure} from '../figures/buildFigure';
import {listRouteVertices, projectOntoTrack} from '../figures/track';
import type {Figure} from '../figures/types';
import {roundCorners} from '../geometry/curves';
import type {Point} from '../geometry/point.worklet';
import {removeRepeatedPoints} from '../geometry/removeRepeatedPoints';
import {clampPath} from './clampPath';

/** The true positions of ends that lie between letters. Each replaces the marker at its end. */
interface PathEnds {
  startPoint?: Point;
  endPoint?: Point;
}

/** An end may lie beside the track, where the part before it ended. */
function buildTrack(positions: Point[], layout: ArenaLayout): Point[] {
  const trackPositions = positions.map(position =>
    projectOntoTrack(position, layout),
  );
  return roundCorners(
    removeRepeatedPoints([
      positions[0],
      ...listRouteVertices(trackPositions, layout, Infinity).slice(1, -1),
      positions[positions.length - 1],
    ]),
  );
}

function buildBetweenEnds(
  markers: Point[],
  layout: ArenaLayout,
  figure: Figure | undefined,
  {startPoint = markers[0], endPoint = markers[markers.length - 1]}: PathEnds,
): Point[] {
  if (figure?.kind === 'line') {
    return [startPoint, endPoint];
  }
  const positions = [startPoint, ...markers.slice(1, -1), endPoint];
  return figure?.kind === 'track'
    ? buildTrack(positions, layout)
    : buildFigure(positions, layout, figure);
}

/**
 * Returns the path of `figure` at `markers`, or without one the polyline through them with rounded
 * corners. A path that does not travel is one point.
 */
export function buildMarkerPath(
  markers: string[],
  arenaSize: ArenaSize,
  figure?: Figure,
  ends: PathEnds = {},
): Point[] {
  if (markers.length === 0) {
    return [];
  }
  const layout = ARENA_LAYOUTS[arenaSize];
  const positions = markers.map(letter => getMarker(letter, layout));
  const points =
    ends.startPoint || ends.endPoint
      ? buildBetweenEnds(positions, layout, figure, ends)
      : buildFigure(positions, layout, figure);
  return clampPath(points, arenaSize);
}
