import {getDistance} from '../geometry/point.worklet';
import type {Boundary, SampledLine} from './findBoundaries';
import {CORNER_LETTERS, type StepCategory, type Template} from './templates';

// The unit of cost is one metre drawn with a heading error of one radian.

/** Separates a real change of figure from a cut that only fits a wobble better. */
const STEP_COST = 0.8;

/** Per metre and squared metre of offset. It is small, since people draw beside the exact line. */
const OFFSET_WEIGHT = 0.001;

/** Per squared metre from a boundary to its marker; separates neighbours such as A and D. */
const MARKER_DISTANCE_WEIGHT = 0.01;

/** Separates a roughly drawn figure from a line that is no figure. */
const FREEFORM_COST_PER_M = 0.12;

/** Keeps the rough end of a figure from becoming a step of its own. */
export const FREEFORM_STEP_COST = 1.5;

/** Makes a step without a figure end at a corner. */
const SKIPPED_CORNER_COST = 5;

/** Keeps a bowed line or a smooth curve from being cut at a slight corner. */
const WEAK_CORNER_COST = 2;

/** Keeps a rough circle from being read as two half circles. */
const HALF_CIRCLE_COST = 0.4;

/** Keeps a bowed line from being cut where it only grazes the track or the centre line. */
const SMOOTH_CHANGE_COST = 0.3;

/** A line is not compared with a template that is longer or shorter by more than this factor. */
const MAX_LENGTH_RATIO = 1.4;

/** Allows for ends that miss their markers, which changes a short step's length the most. */
const LENGTH_TOLERANCE_M = 6;

/**
 * Compares `line` from `start` to `end` with `template`, at equal fractions of their lengths. The
 * change of the offset between them measures the shape, and the offset itself the position.
 */
export function getTemplateCost(
  {samples, spacingM}: SampledLine,
  start: Boundary,
  end: Boundary,
  template: Template,
): number {
  const lengthM = (end.index - start.index) * spacingM;
  if (
    Math.max(lengthM, template.lengthM) >
    Math.min(lengthM, template.lengthM) * MAX_LENGTH_RATIO + LENGTH_TOLERANCE_M
  ) {
    return Infinity;
  }
  const segmentCount = template.points.length - 1;
  let squaredOffsetSum = 0;
  let squaredChangeSum = 0;
  let previousX = 0;
  let previousY = 0;
  // This loop dominates the running time, so it interpolates without allocating points.
  for (let index = 0; index <= segmentCount; index++) {
    const position =
      start.index + ((end.index - start.index) * index) / segmentCount;
    const before = samples[Math.floor(position)];
    const after = samples[Math.ceil(position)];
    const fraction = position % 1;
    const offsetX =
      before.x + (after.x - before.x) * fraction - template.points[index].x;
    const offsetY =
      before.y + (after.y - before.y) * fraction - template.points[index].y;
    squaredOffsetSum += offsetX * offsetX + offsetY * offsetY;
    if (index > 0) {
      const changeX = offsetX - previousX;
      const changeY = offsetY - previousY;
      squaredChangeSum += changeX * changeX + changeY * changeY;
    }
    previousX = offsetX;
    previousY = offsetY;
  }
  const shapeCost = (squaredChangeSum * segmentCount) / lengthM;
  const positionCost =
    (OFFSET_WEIGHT * squaredOffsetSum * lengthM) / template.points.length;
  return (
    shapeCost +
    positionCost +
    (template.figure?.kind === 'halfCircle' ? HALF_CIRCLE_COST : 0)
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
export function getSkipCost(boundary: Boundary): number {
  return SKIPPED_CORNER_COST * boundary.cornerStrength;
}

/** Returns the cost of a cut at `boundary`, or Infinity when no rule ends a step there. */
export function getCutCost(
  line: SampledLine,
  boundary: Boundary,
  categoryBefore: StepCategory,
  categoryAfter: StepCategory,
): number {
  const {index, marker, cornerStrength} = boundary;
  const smoothness = 1 - cornerStrength;
  const cost =
    STEP_COST +
    smoothness *
      MARKER_DISTANCE_WEIGHT *
      getDistance(line.samples[index], marker) ** 2;
  const isFigureChange =
    categoryBefore !== categoryAfter || categoryAfter === 'curve';
  const isArenaCorner =
    (categoryBefore === 'track' || categoryAfter === 'track') &&
    CORNER_LETTERS.includes(marker.letter);
  if (isArenaCorner) {
    return cost;
  }
  if (isFigureChange) {
    const hasOpenStep = categoryBefore === 'open' || categoryAfter === 'open';
    return hasOpenStep ? cost + smoothness * SMOOTH_CHANGE_COST : cost;
  }
  return cornerStrength > 0 ? cost + smoothness * WEAK_CORNER_COST : Infinity;
}
