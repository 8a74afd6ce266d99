import type {ArenaLayout, Marker} from '../arena/arenaLayout';
import {buildFigure} from '../figures/buildFigure';
import {listFigures} from '../figures/listFigures';
import type {Figure} from '../figures/types';
import {roundPoint, type Point} from '../geometry/point.worklet';
import {buildTemplate} from './buildTemplate';
import type {PartCategory, Template} from './types';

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

/** Returns every half circle, serpentine and deviation from `start` to `end`. */
export function listCurveTemplates(
  start: Marker,
  end: Marker,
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
