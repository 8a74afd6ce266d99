import type {Boundary} from './findBoundaries';
import {isCornerMarker} from './routeMarkers';
import type {SampledLine} from './sampleLine';
import type {PartCategory} from './types';

// The unit of cost is one metre drawn with a heading error of one radian.

/** Separates a real change of figure from a cut that only fits a wobble better. */
const CUT_COST = 0.8;

/** Separates a roughly drawn figure from a line that is no figure. */
const FREEFORM_COST_PER_M = 0.12;

/** Separates a short, rough figure from a short line that is no figure. */
export const FREEFORM_PART_COST = 1.5;

/** Keeps a smooth curve from being cut where a section of it resembles a figure. */
const SMOOTH_FREEFORM_CUT_COST = 6;

/** Keeps a bowed line from being cut where it is tangent to the track or the centre line. */
const SMOOTH_LINE_CUT_COST = 1;

/** Keeps a bowed line from being cut into two lines at a slight corner. */
const WEAK_CORNER_COST = 2;

/** Makes a part end at a sharp corner. */
export const SKIPPED_CORNER_COST = 3.2;

/** Returns the cost of leaving `line` from `start` to `end` without a figure. */
export function getFreeformCost(
  line: SampledLine,
  start: Boundary,
  end: Boundary,
): number {
  return (end.index - start.index) * line.spacingM * FREEFORM_COST_PER_M;
}

/** Returns the cost of continuing a part without a figure through a boundary. */
export function getSkipCost({
  isPause,
  corner,
  marker,
  position,
}: Boundary): number {
  if (isPause) {
    return Infinity;
  }
  // Of the boundaries at one corner, exactly one is positioned at its marker.
  return corner?.isSharp && position === marker ? SKIPPED_CORNER_COST : 0;
}

/** Returns the additional cost of a cut at a boundary if the line were perfectly smooth there. */
function getSmoothCutCost(
  {marker, corner}: Boundary,
  before: PartCategory,
  after: PartCategory,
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

/** Beside the centre line, a half circle through a corner is that corner and a turn at A or C. */
function isTurnAtShortSide(before: PartCategory, after: PartCategory): boolean {
  return (
    (before === 'cornerHalfCircle' && after === 'centerLine') ||
    (before === 'centerLine' && after === 'cornerHalfCircle')
  );
}

/** Returns the cost of a cut at `boundary`, or Infinity when no rule ends a part there. */
export function getCutCost(
  boundary: Boundary,
  before: PartCategory,
  after: PartCategory,
): number {
  if (boundary.isPause) {
    return boundary.cost;
  }
  if (isTurnAtShortSide(before, after)) {
    return Infinity;
  }
  const smoothness = 1 - (boundary.corner?.strength ?? 0);
  return (
    CUT_COST +
    boundary.cost +
    smoothness * getSmoothCutCost(boundary, before, after)
  );
}
