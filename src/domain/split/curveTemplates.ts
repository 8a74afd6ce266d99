import type {ArenaLayout} from '../arena/arenaLayout';
import {buildFigure} from '../figures/buildFigure';
import {listFigures} from '../figures/listFigures';
import type {Figure} from '../figures/types';
import {getDistance, roundPoint, type Point} from '../geometry/point.worklet';
import {buildTemplate} from './buildTemplate';
import type {Span} from './span';
import type {Anchor, PartCategory, Template} from './types';

/** Separates a rough half circle, by its length per metre of chord, from a longer detour. */
const MAX_LENGTH_PER_CHORD = 2.2;

/** Returns whether the markers and the length of a span allow one of `listCurveTemplates`. */
export function canBeCurve(
  {start: {marker: start}, end: {marker: end}, lengthM}: Span,
  layout: ArenaLayout,
): boolean {
  return (
    (start.x === end.x || start.y === end.y) &&
    (lengthM <= MAX_LENGTH_PER_CHORD * getDistance(start, end) ||
      Math.abs(end.y - start.y) === layout.lengthM)
  );
}

function getCategory(
  figure: Figure,
  path: Point[],
  layout: ArenaLayout,
): PartCategory {
  if (figure.kind !== 'halfCircle') {
    return 'curve';
  }
  const apex = roundPoint(path[Math.floor(path.length / 2)]);
  const touchesShortSide = apex.y === 0 || apex.y === layout.lengthM;
  return touchesShortSide
    ? 'cornerHalfCircle'
    : `${figure.direction}HalfCircle`;
}

/** Returns every half circle, serpentine and deviation between the markers of two anchors. */
export function listCurveTemplates(
  {marker: start}: Anchor,
  {marker: end}: Anchor,
  layout: ArenaLayout,
): Template[] {
  return listFigures([start.letter, end.letter], layout.size).map(figure => {
    const path = buildFigure([start, end], layout, figure);
    return buildTemplate(
      figure,
      getCategory(figure, path, layout),
      path,
      layout,
    );
  });
}
