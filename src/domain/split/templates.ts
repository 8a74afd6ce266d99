import {
  CENTER_LINE_X,
  getMarker,
  type ArenaLayout,
  type Marker,
} from '../arena/arenaLayout';
import {buildFigure} from '../figures/buildFigure';
import {classifyRoute} from '../figures/classifyRoute';
import {listFigures} from '../figures/listFigures';
import {
  isOnTrack,
  listRouteVertices,
  listTrackPointsBetween,
} from '../figures/track';
import type {Figure} from '../figures/types';
import {roundCorners} from '../geometry/curves';
import {clampNumber, getDistance, type Point} from '../geometry/point.worklet';
import {
  dividePolyline,
  getPolylineLength,
  slicePolyline,
} from '../geometry/polyline';

const RECOGNIZED_DIAMETERS_M = [15, 20, 30, 40];
const RECOGNIZED_DEPTH_M = 10;

/** A test sheet names these letters when a line or the track passes them. */
const VIA_LETTERS = ['A', 'C', 'E', 'B', 'X'];

/** A step along the track ends at these letters, which stand for the arena's corners. */
export const CORNER_LETTERS = ['K', 'F', 'H', 'M'];

/** The turns that a circle makes when the finger stops short of its start or overshoots it. */
const UNCLOSED_TURN_COUNTS = [0.8, 0.9, 1.1, 1.2, 1.3];

/** Short enough to follow a 15 m circle, and long enough to ignore a wobble. */
const TEMPLATE_SPACING_M = 6;
const MIN_TEMPLATE_SEGMENT_COUNT = 3;

/** People draw the track about this far inside the boundary, so templates shrink to match. */
const TRACK_INSET_M = 1;

/** Moving a corner this far along the short side approximates a turn of 15 m radius. */
const WIDE_CORNER_OFFSET_M = 7;

/** `open` is any other line and a step without a figure. A change of category ends a step. */
export type StepCategory = 'track' | 'centerLine' | 'curve' | 'open';

export interface StepLabel {
  markers: string[];
  figure?: Figure;
}

/** One way to draw a figure, as evenly spaced points. */
export interface Template extends StepLabel {
  category: StepCategory;
  points: Point[];
  lengthM: number;
}

function insetPoint({x, y}: Point, {widthM, lengthM}: ArenaLayout): Point {
  return {
    x: x + TRACK_INSET_M * (1 - (2 * x) / widthM),
    y: y + TRACK_INSET_M * (1 - (2 * y) / lengthM),
  };
}

function buildTemplate(
  markers: Marker[],
  figure: Figure,
  category: StepCategory,
  line: Point[],
): Template {
  const lengthM = getPolylineLength(line);
  const segmentCount = Math.max(
    MIN_TEMPLATE_SEGMENT_COUNT,
    Math.round(lengthM / TEMPLATE_SPACING_M),
  );
  return {
    markers: markers.map(marker => marker.letter),
    figure,
    category,
    points: dividePolyline(line, segmentCount),
    lengthM,
  };
}

function isRecognized(figure: Figure, letters: string[]): boolean {
  switch (figure.kind) {
    case 'circle':
      return RECOGNIZED_DIAMETERS_M.includes(figure.diameterM);
    case 'halfCircle':
      // At a corner letter, the same line is the corner of the arena and a turn at A or C.
      return (
        RECOGNIZED_DIAMETERS_M.includes(figure.diameterM) &&
        !letters.some(letter => CORNER_LETTERS.includes(letter))
      );
    case 'deviation':
      return figure.depthM === RECOGNIZED_DEPTH_M;
    default:
      return true;
  }
}

function listRecognizedFigures(
  markers: Marker[],
  layout: ArenaLayout,
): Figure[] {
  const letters = markers.map(marker => marker.letter);
  return listFigures(letters, layout.size).filter(figure =>
    isRecognized(figure, letters),
  );
}

function buildCurveTemplates(
  markers: Marker[],
  layout: ArenaLayout,
): Template[] {
  return listRecognizedFigures(markers, layout).map(figure =>
    buildTemplate(
      markers,
      figure,
      'curve',
      buildFigure(markers, layout, figure),
    ),
  );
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

function buildLineTemplates(
  start: Marker,
  end: Marker,
  layout: ArenaLayout,
): Template[] {
  const figure = classifyRoute([start.letter, end.letter], layout.size);
  if (figure?.kind !== 'line') {
    return [];
  }
  const viaMarkers = VIA_LETTERS.map(letter =>
    getMarker(letter, layout),
  ).filter(marker => isStrictlyBetween(start, marker, end));
  const category =
    start.x === CENTER_LINE_X && end.x === CENTER_LINE_X
      ? 'centerLine'
      : 'open';
  return [
    buildTemplate([start, ...viaMarkers, end], figure, category, [start, end]),
  ];
}

function buildTrackTemplates(
  start: Marker,
  end: Marker,
  layout: ArenaLayout,
): Template[] {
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
  if (passedMarkers.some(({letter}) => CORNER_LETTERS.includes(letter))) {
    return [];
  }
  const markers = [
    start,
    ...passedMarkers.filter(({letter}) => VIA_LETTERS.includes(letter)),
    end,
  ];
  const routes = [listRouteVertices(markers, layout)];
  // On a short side, the finger may start or stop in the arena's corner instead of at its letter.
  const isShortSide = start.x !== end.x;
  if (isShortSide && CORNER_LETTERS.includes(start.letter)) {
    routes.push(routes[0].slice(1));
  }
  if (isShortSide && CORNER_LETTERS.includes(end.letter)) {
    routes.push(...routes.map(route => route.slice(0, -1)));
  }
  if (isShortSide) {
    routes.push(
      routes[0].map(v =>
        'letter' in v
          ? v
          : {
              x: clampNumber(
                v.x,
                WIDE_CORNER_OFFSET_M,
                layout.widthM - WIDE_CORNER_OFFSET_M,
              ),
              y: v.y,
            },
      ),
    );
  }
  return routes.map(route =>
    buildTemplate(markers, {kind: 'track'}, 'track', roundCorners(route)),
  );
}

function buildTemplates(
  start: Marker,
  end: Marker,
  layout: ArenaLayout,
): Template[] {
  if (start === end) {
    return buildCurveTemplates([start], layout);
  }
  return [
    ...buildLineTemplates(start, end, layout),
    ...buildTrackTemplates(start, end, layout),
    ...buildCurveTemplates([start, end], layout),
  ];
}

function buildUnclosedCircleTemplates(
  marker: Marker,
  layout: ArenaLayout,
): Template[] {
  return listRecognizedFigures([marker], layout).flatMap(figure => {
    const circle = buildFigure([marker], layout, figure);
    const circumferenceM = getPolylineLength(circle);
    return UNCLOSED_TURN_COUNTS.map(turnCount =>
      buildTemplate(
        [marker],
        figure,
        'curve',
        slicePolyline([...circle, ...circle], 0, turnCount * circumferenceM),
      ),
    );
  });
}

const templateCache = new Map<string, Template[]>();

function getCachedTemplates(
  layout: ArenaLayout,
  key: string,
  build: () => Template[],
): Template[] {
  const templates =
    templateCache.get(key) ??
    build().map(t => ({
      ...t,
      points: t.points.map(p => insetPoint(p, layout)),
    }));
  templateCache.set(key, templates);
  return templates;
}

/** Returns the templates of every recognised figure from `start` to `end`. */
export function getTemplates(
  start: Marker,
  end: Marker,
  layout: ArenaLayout,
): Template[] {
  return getCachedTemplates(
    layout,
    layout.size + start.letter + end.letter,
    () => buildTemplates(start, end, layout),
  );
}

/** Returns the templates of the circles at `marker` that end before or after their start. */
export function getUnclosedCircleTemplates(
  marker: Marker,
  layout: ArenaLayout,
): Template[] {
  return getCachedTemplates(layout, layout.size + marker.letter, () =>
    buildUnclosedCircleTemplates(marker, layout),
  );
}
