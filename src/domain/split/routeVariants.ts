import {
  CENTER_LINE_X,
  getMarker,
  type ArenaLayout,
  type Marker,
} from '../arena/arenaLayout';
import {classifyRoute} from '../figures/classifyRoute';
import {
  isOnTrack,
  listRouteVertices,
  listTrackPointsBetween,
} from '../figures/track';
import {roundCorners} from '../geometry/curves';
import {clampNumber, getDistance, type Point} from '../geometry/point.worklet';
import type {FigureVariant} from './types';

/** A test sheet names these letters when the track passes them. */
const TRACK_VIA_LETTERS = ['A', 'C', 'E', 'B'];

const CORNER_LETTERS = ['K', 'F', 'H', 'M'];

/** Moving a corner this far along the short side approximates a turn of 15 m radius. */
const WIDE_CORNER_OFFSET_M = 7;

/** Returns whether `marker` stands for a corner of the arena, where a step along the track ends. */
export function isCornerMarker(marker: Marker): boolean {
  return CORNER_LETTERS.includes(marker.letter);
}

function isStrictlyBetween(start: Point, point: Point, end: Point): boolean {
  const isCollinear =
    (point.x - start.x) * (end.y - start.y) ===
    (point.y - start.y) * (end.x - start.x);
  return (
    isCollinear &&
    Math.max(getDistance(start, point), getDistance(point, end)) <
      getDistance(start, end)
  );
}

/** Returns the straight line from `start` to `end`, unless their route follows the track. */
export function listLineVariants(
  start: Marker,
  end: Marker,
  layout: ArenaLayout,
): FigureVariant[] {
  const figure = classifyRoute([start.letter, end.letter], layout.size);
  if (figure?.kind !== 'line') {
    return [];
  }
  const viaLetters = isStrictlyBetween(start, getMarker('X', layout), end)
    ? ['X']
    : [];
  const isCenterLine = start.x === CENTER_LINE_X && end.x === CENTER_LINE_X;
  return [
    {
      markers: [start.letter, ...viaLetters, end.letter],
      figure,
      category: isCenterLine ? 'centerLine' : 'line',
      points: [start, end],
    },
  ];
}

function widenArenaCorners(vertices: Point[], layout: ArenaLayout): Point[] {
  const maxX = layout.widthM - WIDE_CORNER_OFFSET_M;
  return vertices.map(({x, y}) => {
    const isOnShortSide = y === 0 || y === layout.lengthM;
    return {
      x: isOnShortSide ? clampNumber(x, WIDE_CORNER_OFFSET_M, maxX) : x,
      y,
    };
  });
}

/** On a short side, a finger may turn wide, or start or stop in the corner instead of at its letter. */
function listTrackRoutes(markers: Marker[], layout: ArenaLayout): Point[][] {
  const start = markers[0];
  const end = markers[markers.length - 1];
  const vertices = listRouteVertices(markers, layout);
  const routes = [vertices];
  if (start.x === end.x) {
    return routes;
  }
  if (isCornerMarker(start)) {
    routes.push(vertices.slice(1));
  }
  if (isCornerMarker(end)) {
    routes.push(...routes.map(route => route.slice(0, -1)));
  }
  return [...routes, widenArenaCorners(vertices, layout)];
}

/** Returns the ways to follow the track from `start` to `end` without passing a corner marker. */
export function listTrackVariants(
  start: Marker,
  end: Marker,
  layout: ArenaLayout,
): FigureVariant[] {
  if (!isOnTrack(start, layout) || !isOnTrack(end, layout)) {
    return [];
  }
  const trackMarkers = layout.markers.filter(marker =>
    isOnTrack(marker, layout),
  );
  const passedMarkers = listTrackPointsBetween(
    start,
    end,
    trackMarkers,
    layout,
  );
  if (passedMarkers.some(isCornerMarker)) {
    return [];
  }
  const markers = [
    start,
    ...passedMarkers.filter(({letter}) => TRACK_VIA_LETTERS.includes(letter)),
    end,
  ];
  return listTrackRoutes(markers, layout).map(route => ({
    markers: markers.map(marker => marker.letter),
    figure: {kind: 'track'},
    category: 'track',
    points: roundCorners(route),
  }));
}
