import type {ArenaLayout, Marker} from '../arena/arenaLayout';
import type {Point} from '../geometry/point.worklet';
import {dividePolyline, getPolylineLength} from '../geometry/polyline';
import {listCurveVariants, listUnclosedCircleVariants} from './curveVariants';
import {listLineVariants, listTrackVariants} from './routeVariants';
import type {FigureVariant} from './types';

/** Short enough to follow a 15 m circle, and long enough to ignore a wobble. */
const TEMPLATE_SPACING_M = 6;
const MIN_TEMPLATE_SEGMENT_COUNT = 3;

/** People draw the track about this far inside the boundary, so templates shrink to match. */
const TRACK_INSET_M = 1;

/** A variant prepared for comparison: its `points` are inset and evenly spaced. */
export interface Template extends FigureVariant {
  lengthM: number;
}

const templateCache = new Map<string, Template[]>();

function insetPoint({x, y}: Point, {widthM, lengthM}: ArenaLayout): Point {
  return {
    x: x + TRACK_INSET_M * (1 - (2 * x) / widthM),
    y: y + TRACK_INSET_M * (1 - (2 * y) / lengthM),
  };
}

function buildTemplate(variant: FigureVariant, layout: ArenaLayout): Template {
  const lengthM = getPolylineLength(variant.points);
  const segmentCount = Math.max(
    MIN_TEMPLATE_SEGMENT_COUNT,
    Math.round(lengthM / TEMPLATE_SPACING_M),
  );
  const points = dividePolyline(variant.points, segmentCount).map(point =>
    insetPoint(point, layout),
  );
  return {...variant, points, lengthM};
}

function getCachedTemplates(
  letters: string,
  layout: ArenaLayout,
  listVariants: () => FigureVariant[],
): Template[] {
  const key = layout.size + letters;
  let templates = templateCache.get(key);
  if (!templates) {
    templates = listVariants().map(variant => buildTemplate(variant, layout));
    templateCache.set(key, templates);
  }
  return templates;
}

/** Returns the templates of every recognised figure from `start` to `end`. */
export function getTemplates(
  start: Marker,
  end: Marker,
  layout: ArenaLayout,
): Template[] {
  return getCachedTemplates(start.letter + end.letter, layout, () =>
    start === end
      ? listCurveVariants([start], layout)
      : [
          ...listLineVariants(start, end, layout),
          ...listTrackVariants(start, end, layout),
          ...listCurveVariants([start, end], layout),
        ],
  );
}

/** Returns the templates of the circles at `marker` that end before or after their start. */
export function getUnclosedCircleTemplates(
  marker: Marker,
  layout: ArenaLayout,
): Template[] {
  return getCachedTemplates(marker.letter, layout, () =>
    listUnclosedCircleVariants(marker, layout),
  );
}
