import {CENTER_LINE_X, type ArenaLayout} from '../arena/arenaLayout';
import {isOnTrack, listRouteVertices} from '../figures/track';
import {roundCorners} from '../geometry/curves';
import {
  clampNumber,
  interpolatePoint,
  type Point,
} from '../geometry/point.worklet';
import {buildTemplate} from './buildTemplate';
import {isCornerMarker, listPassedTrackMarkers} from './routeMarkers';
import type {Anchor, Template} from './types';

/** Moving a corner this far along the short side approximates a turn of 15 m radius. */
const WIDE_CORNER_OFFSET_M = 7;

/** Returns the position at which Tidy starts or ends a part. */
function getIdealPosition({marker, position, isBetweenLetters}: Anchor): Point {
  return isBetweenLetters ? position : marker;
}

/** Returns the straight line from `start` to `end`, unless their route follows the track. */
export function listLineTemplates(
  start: Anchor,
  end: Anchor,
  layout: ArenaLayout,
): Template[] {
  const ends = [start, end].map(getIdealPosition);
  if (
    listRouteVertices(ends, layout).length !== 2 ||
    isOnTrack(interpolatePoint(ends[0], ends[1], 0.5), layout)
  ) {
    return [];
  }
  const category = ends.every(({x}) => x === CENTER_LINE_X)
    ? 'centerLine'
    : 'line';
  return [
    buildTemplate(
      {kind: 'line'},
      category,
      [start.position, end.position],
      layout,
    ),
  ];
}

function widenArenaCorners(vertices: Point[], layout: ArenaLayout): Point[] {
  const maxX = layout.widthM - WIDE_CORNER_OFFSET_M;
  const corners = vertices
    .slice(1, -1)
    .map(({x, y}) => ({x: clampNumber(x, WIDE_CORNER_OFFSET_M, maxX), y}));
  return [vertices[0], ...corners, vertices[vertices.length - 1]];
}

/** Round a corner, a finger may turn wide, or start or stop in the corner instead of at its letter. */
function listTrackRoutes(
  start: Anchor,
  end: Anchor,
  layout: ArenaLayout,
): Point[][] {
  const vertices = listRouteVertices(
    [start.position, end.position],
    layout,
    Infinity,
  );
  const routes = [vertices];
  if (vertices.length <= 2) {
    return routes;
  }
  if (isCornerMarker(start.marker) && start.position === start.marker) {
    routes.push(vertices.slice(1));
  }
  if (isCornerMarker(end.marker) && end.position === end.marker) {
    routes.push(...routes.map(route => route.slice(0, -1)));
  }
  return [...routes, widenArenaCorners(vertices, layout)];
}

/** Returns the ways to follow the track from `start` to `end` without passing a corner marker. */
export function listTrackTemplates(
  start: Anchor,
  end: Anchor,
  layout: ArenaLayout,
): Template[] {
  if (
    !isOnTrack(start.position, layout) ||
    !isOnTrack(end.position, layout) ||
    listPassedTrackMarkers(start, end, layout).some(isCornerMarker)
  ) {
    return [];
  }
  return listTrackRoutes(start, end, layout)
    .filter(route => route.length > 1)
    .map(route =>
      buildTemplate({kind: 'track'}, 'track', roundCorners(route), layout),
    );
}
