import type {ArenaLayout} from '../arena/arenaLayout';
import type {Figure} from '../figures/types';
import type {Point} from '../geometry/point.worklet';
import {dividePolyline, getPolylineLength} from '../geometry/polyline';
import type {PartCategory, Template} from './types';

/** Short enough to follow a 10 m circle, and long enough to ignore noise. */
const TEMPLATE_SPACING_M = 6;
const MIN_TEMPLATE_SEGMENT_COUNT = 3;

/** People draw the track about this far inside the boundary, so templates shrink to match. */
const TRACK_INSET_M = 1;

export function countTemplateSegments(lengthM: number): number {
  return Math.max(
    MIN_TEMPLATE_SEGMENT_COUNT,
    Math.round(lengthM / TEMPLATE_SPACING_M),
  );
}

export function insetPoints(
  points: Point[],
  {widthM, lengthM}: ArenaLayout,
): Point[] {
  return points.map(({x, y}) => ({
    x: x + TRACK_INSET_M * (1 - (2 * x) / widthM),
    y: y + TRACK_INSET_M * (1 - (2 * y) / lengthM),
  }));
}

/** Returns the template of `figure`, whose exact line is `path`. */
export function buildTemplate(
  figure: Figure,
  category: PartCategory,
  path: Point[],
  layout: ArenaLayout,
): Template {
  const lengthM = getPolylineLength(path);
  const points = dividePolyline(path, countTemplateSegments(lengthM));
  return {figure, category, points: insetPoints(points, layout), lengthM};
}
