import {CENTER_LINE_X, type ArenaLayout} from '../arena/arenaLayout';
import {buildArc, roundCorners} from '../geometry/curves';
import {
  getDistance,
  getHeading,
  interpolatePoint,
  movePoint,
  type Point,
} from '../geometry/point.worklet';
import {listRouteVertices} from './track';
import type {CircleSide, Figure, TurnDirection} from './types';

/** Segments of 5° stay within 0.02 m of a 40 m circle. */
const HALF_TURN_SEGMENT_COUNT = 36;
const DEVIATION_SEGMENT_COUNT = 48;
const QUARTER_TURN = Math.PI / 2;
const TURN_SIGNS: Record<TurnDirection, number> = {left: -1, right: 1};

/** The side on which a circle lies when it is entered while driving from A toward C. */
const DEFAULT_CIRCLE_SIDES: Record<TurnDirection, CircleSide> = {
  left: 'E',
  right: 'B',
};

const SIDE_HEADINGS: Record<CircleSide, number> = {
  C: 0,
  B: QUARTER_TURN,
  A: Math.PI,
  E: -QUARTER_TURN,
};

type FigureOfKind<Kind extends Figure['kind']> = Extract<Figure, {kind: Kind}>;

/** Returns the heading into the arena from a marker on the track, and toward `side` from any other. */
function getInwardHeading(
  marker: Point,
  layout: ArenaLayout,
  side?: CircleSide,
): number {
  if (marker.y === 0) {
    return SIDE_HEADINGS.C;
  }
  if (marker.y === layout.lengthM) {
    return SIDE_HEADINGS.A;
  }
  if (marker.x === CENTER_LINE_X && side) {
    return SIDE_HEADINGS[side];
  }
  return marker.x === 0 ? SIDE_HEADINGS.B : SIDE_HEADINGS.E;
}

function buildCircle(
  start: Point,
  layout: ArenaLayout,
  {direction, diameterM, side}: FigureOfKind<'circle'>,
): Point[] {
  const turnSign = TURN_SIGNS[direction];
  const centerHeading = getInwardHeading(
    start,
    layout,
    side ?? DEFAULT_CIRCLE_SIDES[direction],
  );
  const arc = {
    start,
    heading: centerHeading - turnSign * QUARTER_TURN,
    radiusM: diameterM / 2,
    turnAngle: turnSign * 2 * Math.PI,
  };
  return buildArc(arc, 2 * HALF_TURN_SEGMENT_COUNT);
}

function buildHalfCircle(start: Point, end: Point, turnSign: number): Point[] {
  const arc = {
    start,
    heading: getHeading(start, end) - turnSign * QUARTER_TURN,
    radiusM: getDistance(start, end) / 2,
    turnAngle: turnSign * Math.PI,
  };
  return buildArc(arc, HALF_TURN_SEGMENT_COUNT);
}

/** Each loop is a half circle that touches a long side; straight lines join the loops. */
function buildSerpentine(
  start: Point,
  end: Point,
  {direction, loopCount}: FigureOfKind<'serpentine'>,
): Point[] {
  const radiusM = getDistance(start, end) / loopCount / 2;
  const loops = Array.from({length: loopCount}, (_, loopIndex) => {
    const turnSign = TURN_SIGNS[direction] * (loopIndex % 2 === 0 ? 1 : -1);
    const outwardHeading = getHeading(start, end) - turnSign * QUARTER_TURN;
    const [loopStart, loopEnd] = [loopIndex, loopIndex + 1].map(index =>
      movePoint(
        interpolatePoint(start, end, index / loopCount),
        outwardHeading,
        CENTER_LINE_X - radiusM,
      ),
    );
    return buildHalfCircle(loopStart, loopEnd, turnSign);
  });
  return [start, ...loops.flat(), end];
}

/** A raised cosine, which leaves and rejoins the track at a tangent. */
function buildDeviation(
  start: Point,
  end: Point,
  layout: ArenaLayout,
  depthM: number,
): Point[] {
  const inwardHeading = getInwardHeading(start, layout);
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
      return buildCircle(start, layout, figure);
    case 'halfCircle':
      return buildHalfCircle(start, end, TURN_SIGNS[figure.direction]);
    case 'serpentine':
      return buildSerpentine(start, end, figure);
    case 'deviation':
      return buildDeviation(start, end, layout, figure.depthM);
    case 'track':
      return roundCorners(listRouteVertices(markers, layout, Infinity));
    case 'line':
    case undefined:
      return roundCorners(listRouteVertices(markers, layout));
  }
}
