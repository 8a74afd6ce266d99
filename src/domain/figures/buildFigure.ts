import {CENTER_LINE_X, type ArenaLayout} from '../arena/arenaLayout';
import {buildArc, getArcBetween, roundCorners} from '../geometry/curves';
import {
  getDistance,
  getHeading,
  interpolatePoint,
  movePoint,
  type Point,
} from '../geometry/point.worklet';
import {getCircleArc, QUARTER_TURN, TURN_SIGNS} from './circle';
import {listRouteVertices} from './track';
import {FULL_SERPENTINE_WIDTH_M, type Figure, type FigureOfKind} from './types';

/** Segments of 5° stay within 0.02 m of a 40 m circle. */
const HALF_TURN_SEGMENT_COUNT = 36;
const DEVIATION_SEGMENT_COUNT = 48;

function buildArcBetween(start: Point, end: Point, turnAngle: number): Point[] {
  return buildArc(
    getArcBetween(start, end, turnAngle),
    HALF_TURN_SEGMENT_COUNT,
  );
}

/**
 * Each loop is a half circle that reaches the serpentine's width, and straight lines join the
 * loops. Where a half circle would exceed that width, the loop is a shallower arc.
 */
function buildSerpentine(
  start: Point,
  end: Point,
  {
    direction,
    loopCount,
    widthM = FULL_SERPENTINE_WIDTH_M,
  }: FigureOfKind<'serpentine'>,
): Point[] {
  const halfChordM = getDistance(start, end) / loopCount / 2;
  const arcDepthM = Math.min(halfChordM, widthM / 2);
  const loopAngle = Math.min(Math.PI, 4 * Math.atan2(widthM / 2, halfChordM));
  const loops = Array.from({length: loopCount}, (_, loopIndex) => {
    const turnSign = TURN_SIGNS[direction] * (loopIndex % 2 === 0 ? 1 : -1);
    const outwardHeading = getHeading(start, end) - turnSign * QUARTER_TURN;
    const [loopStart, loopEnd] = [loopIndex, loopIndex + 1].map(index =>
      movePoint(
        interpolatePoint(start, end, index / loopCount),
        outwardHeading,
        widthM / 2 - arcDepthM,
      ),
    );
    return buildArcBetween(loopStart, loopEnd, turnSign * loopAngle);
  });
  return [start, ...loops.flat(), end];
}

/** A raised cosine, which leaves and rejoins the track at a tangent. */
function buildDeviation(start: Point, end: Point, depthM: number): Point[] {
  const inwardHeading = start.x < CENTER_LINE_X ? QUARTER_TURN : -QUARTER_TURN;
  return Array.from({length: DEVIATION_SEGMENT_COUNT + 1}, (_, index) => {
    const fraction = index / DEVIATION_SEGMENT_COUNT;
    return movePoint(
      interpolatePoint(start, end, fraction),
      inwardHeading,
      depthM * Math.sin(Math.PI * fraction) ** 2,
    );
  });
}

/** Returns the exact line of `figure` at the non-empty `markers`. It may leave the arena. */
export function buildFigure(
  markers: Point[],
  layout: ArenaLayout,
  figure?: Figure,
): Point[] {
  const start = markers[0];
  const end = markers[markers.length - 1];
  switch (figure?.kind) {
    case 'circle':
      return buildArc(
        getCircleArc(start, layout, figure),
        2 * HALF_TURN_SEGMENT_COUNT,
      );
    case 'halfCircle':
      return buildArcBetween(
        start,
        end,
        TURN_SIGNS[figure.direction] * Math.PI,
      );
    case 'serpentine':
      return buildSerpentine(start, end, figure);
    case 'deviation':
      return buildDeviation(start, end, figure.depthM);
    case 'track':
      return roundCorners(listRouteVertices(markers, layout, Infinity));
    case 'line':
    case undefined:
      return roundCorners(listRouteVertices(markers, layout));
  }
}
