import {CENTER_LINE_X, type ArenaLayout} from '../arena/arenaLayout';
import {findNearestMarker} from '../arena/arenaPosition.worklet';
import type {FigureOfKind} from '../figures/types';
import {getDistance} from '../geometry/point.worklet';
import {LETTER_RADIUS_M} from './anchors';
import {isClosed} from './circleTemplates';
import {getCornerCost} from './costs';
import {isBetweenPauses, listInnerPauses, type Span} from './span';

/** Keeps a rounded corner or a loop of a serpentine from being read as a half circle. */
const HALF_CIRCLE_COST = 1.2;

/** Lower, since a pause at each end is evidence of a whole figure. */
const PAUSED_HALF_CIRCLE_COST = 0.5;

/** Scales the cost of a half circle with a hesitation, since a slip distorts much of its length. */
const INTERRUPTED_HALF_CIRCLE_WEIGHT = 0.4;

/** A pause within this fraction of a circle's diameter from the opposite marker is halfway round. */
const HALFWAY_RADIUS_PER_DIAMETER = 0.2;

/** Scales the cost of a circle's corners, which clamping creates where it leaves the arena. */
const CIRCLE_CORNER_WEIGHT = 0.4;

/** Separates a circle that overshoots from a circle followed by a part to the next marker. */
const UNCLOSED_CIRCLE_COST = 2;

/** Higher, since a line that continues from the open end is evidence of another figure. */
const CONTINUED_UNCLOSED_CIRCLE_COST = 4;

/** Scales the errors of a circle, so that an oval is still one. */
const CIRCLE_ERROR_WEIGHT = 0.6;

const COMMON_DIAMETERS_M = [15, 20, 30, 40];
const COMMON_DEPTH_M = 10;

/** With these two, a less common size is chosen only when it fits clearly better than a common one. */
const UNCOMMON_SIZE_COST = 0.15;
const UNCOMMON_SIZE_ERROR_WEIGHT = 1.6;

/** With these two, a line that reaches the centre line is two diagonals unless it is cleanly curved. */
const FULL_DEPTH_COST = 0.3;
const FULL_DEPTH_ERROR_WEIGHT = 2;

/** A short, deep deviation turns within this radius, so it has a corner even when exact. */
const MAX_CORNER_RADIUS_M = 5;

function weightBySize(error: number, isCommonSize: boolean): number {
  return isCommonSize
    ? error
    : error * UNCOMMON_SIZE_ERROR_WEIGHT + UNCOMMON_SIZE_COST;
}

/** Returns whether a pause at the marker opposite the start leaves two half circles. */
function isPausedHalfway(
  span: Span,
  {diameterM}: FigureOfKind<'circle'>,
  layout: ArenaLayout,
): boolean {
  const radiusM = Math.min(
    LETTER_RADIUS_M,
    HALFWAY_RADIUS_PER_DIAMETER * diameterM,
  );
  return listInnerPauses(span).some(index => {
    const sample = span.line.samples[index];
    const marker = findNearestMarker(sample, layout);
    return (
      getDistance(span.start.position, marker) === diameterM &&
      getDistance(sample, marker) <= radiusM
    );
  });
}

function getUnclosedCost({line, end}: Span): number {
  return end.index === line.samples.length - 1
    ? UNCLOSED_CIRCLE_COST
    : CONTINUED_UNCLOSED_CIRCLE_COST;
}

export function getCircleCost(
  span: Span,
  circle: FigureOfKind<'circle'>,
  error: number,
  layout: ArenaLayout,
): number {
  if (isPausedHalfway(span, circle, layout)) {
    return Infinity;
  }
  return (
    weightBySize(
      error * CIRCLE_ERROR_WEIGHT,
      COMMON_DIAMETERS_M.includes(circle.diameterM),
    ) +
    (isClosed(span) ? 0 : getUnclosedCost(span)) +
    CIRCLE_CORNER_WEIGHT * getCornerCost(span)
  );
}

export function getDeviationCost(
  span: Span,
  {depthM}: FigureOfKind<'deviation'>,
  error: number,
): number {
  const apexRadiusM =
    (getDistance(span.start.marker, span.end.marker) / Math.PI) ** 2 /
    (2 * depthM);
  const cornerCost =
    apexRadiusM > MAX_CORNER_RADIUS_M ? getCornerCost(span) : 0;
  return depthM === CENTER_LINE_X
    ? cornerCost + error * FULL_DEPTH_ERROR_WEIGHT + FULL_DEPTH_COST
    : cornerCost + weightBySize(error, depthM === COMMON_DEPTH_M);
}

export function getHalfCircleCost(span: Span, error: number): number {
  const cost =
    error +
    (isBetweenPauses(span) ? PAUSED_HALF_CIRCLE_COST : HALF_CIRCLE_COST);
  const weight =
    listInnerPauses(span).length > 0 ? INTERRUPTED_HALF_CIRCLE_WEIGHT : 1;
  return cost * weight + getCornerCost(span);
}
