import type {ArenaLayout} from '../arena/arenaLayout';
import type {Figure} from '../figures/types';
import {compareTemplate} from './compareTemplate';
import {getCornerCost} from './costs';
import {getCircleCost, getDeviationCost, getHalfCircleCost} from './curveCosts';
import {isBetweenPauses, listInnerPauses, type Span} from './span';
import type {Template} from './types';

/** Per metre and squared metre of offset. It is small, since people draw beside the exact line. */
const OFFSET_WEIGHT = 0.001;

/** Scales the errors of a serpentine, in which one uneven loop shifts all the later ones. */
const SERPENTINE_ERROR_WEIGHT = 0.3;

/** Separates a hesitation inside a figure from a pause between two parts that resemble it. */
const HESITATION_COST = 0.15;

/** With these two, a rough figure is preferred to an arc, which is fitted to the line and so has less error. */
const ARC_COST = 2.2;
const ARC_ERROR_WEIGHT = 1.5;

function getFigureCost(
  span: Span,
  figure: Figure | undefined,
  error: number,
  layout: ArenaLayout,
): number {
  switch (figure?.kind) {
    case undefined:
      return error * ARC_ERROR_WEIGHT + ARC_COST;
    case 'line':
      return error + getCornerCost(span);
    case 'deviation':
      return getDeviationCost(span, figure, error);
    case 'halfCircle':
      return getHalfCircleCost(span, error);
    case 'circle':
      return getCircleCost(span, figure, error, layout);
    // Tight turns are part of a serpentine and of the track.
    case 'serpentine':
      return error * SERPENTINE_ERROR_WEIGHT;
    case 'track':
      return error;
  }
}

/**
 * Returns the shape error that a line or track has only because it stops before or after its
 * marker. The cost of its anchor already covers that distance.
 */
function getLengthError(span: Span, {figure, lengthM}: Template): number {
  const isRoute = figure?.kind === 'line' || figure?.kind === 'track';
  return isRoute && isBetweenPauses(span)
    ? (lengthM - span.lengthM) ** 2 / Math.max(lengthM, span.lengthM)
    : 0;
}

/** Returns the cost of reading `span` as `template`, or Infinity. */
export function getTemplateCost(
  span: Span,
  template: Template,
  layout: ArenaLayout,
): number {
  const errors = compareTemplate(
    span.line,
    span.start.index,
    span.end.index,
    template,
  );
  if (!errors) {
    return Infinity;
  }
  const error =
    errors.shapeError +
    OFFSET_WEIGHT * errors.positionError -
    getLengthError(span, template);
  return (
    getFigureCost(span, template.figure, error, layout) +
    HESITATION_COST * listInnerPauses(span).length
  );
}
