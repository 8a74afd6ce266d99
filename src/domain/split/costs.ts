import {getVertexAngle} from '../geometry/curves';
import type {Boundary} from './boundary';
import {isCornerMarker} from './routeMarkers';
import {countSharpCorners, type SampledLine} from './sampleLine';
import type {Span} from './span';
import type {PartCategory} from './types';

// The unit of cost is one metre drawn with a heading error of one radian.

/** Separates a real change of figure from a cut that only fits noise better. */
const CUT_COST = 0.8;

/** Separates a roughly drawn figure from a line that is no figure. */
const FREEFORM_COST_PER_M = 0.12;

/** Separates a short, rough figure from a short line that is no figure. */
export const FREEFORM_PART_COST = 1.5;

/** Keeps a smooth curve from being cut where a section of it resembles a figure. */
const SMOOTH_FREEFORM_CUT_COST = 6;

/** Keeps a bowed line from being cut where it is tangent to the track or the centre line. */
const MISSING_CORNER_COST = 2;

/** A line that meets the track or the centre line at less than this angle, 25°, shows no corner. */
const MIN_VISIBLE_TURN_ANGLE = (25 * Math.PI) / 180;

/** Keeps the end of a curved figure from being read as a line. */
const SMOOTH_LINE_CUT_COST = 1;

/** Keeps a bowed line from being cut into two lines at a slight corner. */
const WEAK_CORNER_COST = 2;

/** Two lines whose directions differ by more than this angle meet at a corner, however round. */
const MIN_LINE_TURN_ANGLE = Math.PI / 4;

/** Separates two lines with a round turn between them from one smooth curve. */
const ROUND_TURN_COST = 0.2;

/** Separates a half circle onto the centre line from a turn at A or C with a hesitation after it. */
const PAUSED_TURN_COST = 2.5;

/** Makes a part end at a sharp corner. */
const SKIPPED_CORNER_COST = 3.2;

/** A corner within this many samples of a figure's end is the turn into or out of the figure. */
const END_TURN_SAMPLE_COUNT = 6;

/** Returns the cost of continuing a figure through the sharp corners of a span. */
export function getCornerCost({line, start, end}: Span): number {
  const cornerCount = countSharpCorners(
    line,
    start.index + END_TURN_SAMPLE_COUNT,
    end.index - END_TURN_SAMPLE_COUNT,
  );
  return cornerCount * SKIPPED_CORNER_COST;
}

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

/** A candidate for the part before or after a cut. */
export interface PartOutline {
  start: Boundary;
  end: Boundary;
  category: PartCategory;
}

/** `getSmoothCutCost` where one of the parts is a line, and the other has `otherCategory`. */
function getSmoothLineCutCost(
  before: PartOutline,
  after: PartOutline,
  otherCategory: PartCategory,
): number {
  const turnAngle = Math.abs(
    getVertexAngle(
      before.start.position,
      before.end.position,
      after.end.position,
    ),
  );
  if (otherCategory === 'track' || otherCategory === 'centerLine') {
    return turnAngle > MIN_VISIBLE_TURN_ANGLE
      ? MISSING_CORNER_COST
      : SMOOTH_LINE_CUT_COST;
  }
  if (otherCategory !== 'line') {
    return SMOOTH_LINE_CUT_COST;
  }
  if (turnAngle > MIN_LINE_TURN_ANGLE) {
    return ROUND_TURN_COST;
  }
  return before.end.corner ? WEAK_CORNER_COST : Infinity;
}

/** Returns the additional cost of a cut between two parts if the line were perfectly smooth there. */
function getSmoothCutCost(before: PartOutline, after: PartOutline): number {
  const {marker, corner} = before.end;
  const categories = [before.category, after.category];
  if (categories.includes('freeform')) {
    return SMOOTH_FREEFORM_CUT_COST;
  }
  if (categories.includes('track') && isCornerMarker(marker)) {
    return 0;
  }
  if (categories.includes('line')) {
    return getSmoothLineCutCost(
      before,
      after,
      before.category === 'line' ? after.category : before.category,
    );
  }
  if (before.category !== after.category || after.category === 'curve') {
    return 0;
  }
  return corner ? WEAK_CORNER_COST : Infinity;
}

/** Without a turn back to the track, a half circle through a corner is that corner and a turn at A or C. */
function isTurnAtShortSide(before: PartOutline, after: PartOutline): boolean {
  const categories = [before.category, after.category];
  return (
    categories.includes('cornerHalfCircle') &&
    !isCornerMarker(before.end.marker) &&
    (categories.includes('centerLine') || categories.includes('curve'))
  );
}

/** Returns whether a rule forbids a cut between two parts where the finger did not pause. */
function isCutForbidden(before: PartOutline, after: PartOutline): boolean {
  const {corner, isBetweenLetters} = before.end;
  const categories = [before.category, after.category];
  // An arc beside a line is a bowed line or a rough half circle, cut in two.
  if (
    categories.includes('arc') &&
    (categories.includes('line') || categories.includes('centerLine'))
  ) {
    return true;
  }
  // Only a circle starts or ends between letters on a smooth line.
  return isBetweenLetters && !corner && !categories.includes('curve');
}

/** Returns the cost of the cut between two parts, or Infinity when no rule ends a part there. */
export function getCutCost(before: PartOutline, after: PartOutline): number {
  const {isPause, corner, cost} = before.end;
  if (isPause) {
    return cost + (isTurnAtShortSide(before, after) ? PAUSED_TURN_COST : 0);
  }
  if (isTurnAtShortSide(before, after) || isCutForbidden(before, after)) {
    return Infinity;
  }
  const smoothness = 1 - (corner?.strength ?? 0);
  return CUT_COST + cost + smoothness * getSmoothCutCost(before, after);
}
