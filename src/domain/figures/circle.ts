import type {ArenaLayout} from '../arena/arenaLayout';
import type {Arc} from '../geometry/curves';
import type {Point} from '../geometry/point.worklet';
import type {CircleSide, FigureOfKind, TurnDirection} from './types';

export const QUARTER_TURN = Math.PI / 2;
export const TURN_SIGNS: Record<TurnDirection, number> = {left: -1, right: 1};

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

/** Returns the side that faces into the arena from a point on the track, and otherwise undefined. */
function getInwardSide(
  {x, y}: Point,
  {widthM, lengthM}: ArenaLayout,
): CircleSide | undefined {
  if (y === 0 || y === lengthM) {
    return y === 0 ? 'C' : 'A';
  }
  if (x === 0 || x === widthM) {
    return x === 0 ? 'B' : 'E';
  }
  return undefined;
}

/** Returns one turn of a circle from `start`. On the track it lies inward, whatever its `side`. */
export function getCircleArc(
  start: Point,
  layout: ArenaLayout,
  {direction, diameterM, side}: FigureOfKind<'circle'>,
): Arc {
  const turnSign = TURN_SIGNS[direction];
  const centerSide =
    getInwardSide(start, layout) ?? side ?? DEFAULT_CIRCLE_SIDES[direction];
  return {
    start,
    heading: SIDE_HEADINGS[centerSide] - turnSign * QUARTER_TURN,
    radiusM: diameterM / 2,
    turnAngle: turnSign * 2 * Math.PI,
  };
}
