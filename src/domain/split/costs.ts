import type {Figure} from '../figures/types';
import {getDistance} from '../geometry/point.worklet';
import {compareTemplate} from './compareTemplate';
import type {Boundary} from './findBoundaries';
import {isCornerMarker} from './routeVariants';
import {countSharpCorners, type SampledLine} from './sampleLine';
import type {Template} from './templates';
import type {StepCategory} from './types';

// The unit of cost is one metre drawn with a heading error of one radian.

/** Separates a real change of figure from a cut that only fits a wobble better. */
const STEP_COST = 0.8;

/** Per metre and squared metre of offset. It is small, since people draw beside the exact line. */
const OFFSET_WEIGHT = 0.001;

/** Per squared metre from a boundary to its marker; separates neighbours such as A and D. */
const MARKER_DISTANCE_WEIGHT = 0.025;

/** Separates a roughly drawn figure from a line that is no figure. */
const FREEFORM_COST_PER_M = 0.12;

/** Separates a short, rough figure from a short line that is no figure. */
export const FREEFORM_STEP_COST = 1.5;

/** Keeps a smooth curve from being cut where a part of it resembles a figure. */
const SMOOTH_FREEFORM_CUT_COST = 6;

/** Keeps a bowed line from being cut where it only grazes the track or the centre line. */
const SMOOTH_LINE_CUT_COST = 1;

/** Keeps a bowed line from being cut into two lines at a slight corner. */
const WEAK_CORNER_COST = 2;

/** Makes a step end at a sharp corner. */
const SKIPPED_CORNER_COST = 3.2;

/** A corner within this many samples of a figure's end is the turn into or out of the figure. */
const END_TURN_SAMPLE_COUNT = 6;

/** Keeps a rounded corner or a loop of a serpentine from being read as a half circle. */
const HALF_CIRCLE_COST = 1.2;

/** Separates a circle that overshoots from a circle followed by a step to the next marker. */
const UNCLOSED_CIRCLE_COST = 2;

/** Discounts the errors of a circle, so that an oval is still one. */
const CIRCLE_ERROR_WEIGHT = 0.6;

/** Discounts the errors of a serpentine, in which one uneven loop shifts all the later ones. */
const SERPENTINE_ERROR_WEIGHT = 0.3;

function getFigureCost(
  kind: Figure['kind'],
  error: number,
  cornerCost: number,
  isClosed: boolean,
): number {
  switch (kind) {
    case 'line':
    case 'deviation':
      return error + cornerCost;
    case 'halfCircle':
      return error + cornerCost + HALF_CIRCLE_COST;
    case 'circle':
      return (
        error * CIRCLE_ERROR_WEIGHT +
        cornerCost +
        (isClosed ? 0 : UNCLOSED_CIRCLE_COST)
      );
    // Tight turns are part of a serpentine and of the track.
    case 'serpentine':
      return error * SERPENTINE_ERROR_WEIGHT;
    case 'track':
      return error;
  }
}

/** Returns the cost of reading `line` from `start` to `end` as `template`, or Infinity. */
export function getTemplateCost(
  line: SampledLine,
  start: Boundary,
  end: Boundary,
  template: Template,
): number {
  const errors = compareTemplate(line, start.index, end.index, template);
  if (!errors) {
    return Infinity;
  }
  const cornerCount = countSharpCorners(
    line,
    start.index + END_TURN_SAMPLE_COUNT,
    end.index - END_TURN_SAMPLE_COUNT,
  );
  return getFigureCost(
    template.figure.kind,
    errors.shapeError + OFFSET_WEIGHT * errors.positionError,
    cornerCount * SKIPPED_CORNER_COST,
    start.marker === end.marker,
  );
}

/** Returns the cost of leaving `line` from `start` to `end` without a figure. */
export function getFreeformCost(
  line: SampledLine,
  start: Boundary,
  end: Boundary,
): number {
  return (end.index - start.index) * line.spacingM * FREEFORM_COST_PER_M;
}

/** Returns the cost of continuing a step without a figure through `boundary`. */
export function getSkipCost({corner}: Boundary): number {
  return corner?.isSharp ? SKIPPED_CORNER_COST : 0;
}

/** Returns the surcharge for a cut at `boundary` if the line were perfectly smooth there. */
function getSmoothCutCost(
  {marker, corner}: Boundary,
  before: StepCategory,
  after: StepCategory,
): number {
  if (before === 'freeform' || after === 'freeform') {
    return SMOOTH_FREEFORM_CUT_COST;
  }
  if ((before === 'track' || after === 'track') && isCornerMarker(marker)) {
    return 0;
  }
  if (before !== after || after === 'curve') {
    return before === 'line' || after === 'line' ? SMOOTH_LINE_CUT_COST : 0;
  }
  return corner ? WEAK_CORNER_COST : Infinity;
}

/** Returns the cost of a cut at `boundary`, or Infinity when no rule ends a step there. */
export function getCutCost(
  line: SampledLine,
  boundary: Boundary,
  before: StepCategory,
  after: StepCategory,
): number {
  const smoothness = 1 - (boundary.corner?.strength ?? 0);
  const distanceM = getDistance(line.samples[boundary.index], boundary.marker);
  const distanceCost = MARKER_DISTANCE_WEIGHT * distanceM * distanceM;
  return (
    STEP_COST +
    smoothness * (distanceCost + getSmoothCutCost(boundary, before, after))
  );
}
