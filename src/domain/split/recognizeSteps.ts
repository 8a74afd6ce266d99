import type {ArenaLayout} from '../arena/arenaLayout';
import type {Point} from '../geometry/point.worklet';
import {cleanPoints} from './cleanPoints';
import {recognizeParts} from './recognizeParts';
import {simplifyPart} from './simplifyPart';
import type {DrawnPart} from './types';

/** Splits the non-empty `points`, drawn without a pause, at corners and changes of figure. */
export function recognizeSteps(
  points: Point[],
  layout: ArenaLayout,
): DrawnPart[] {
  return recognizeParts(
    {drawnPoints: cleanPoints(points, layout), segmentStarts: []},
    layout,
  ).map(simplifyPart);
}
