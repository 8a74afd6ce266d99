import {movePoint, type Point} from '../geometry/point.worklet';

const REIN_BACK_DISTANCE_M = 3;

/** Returns where a rein back from `start` ends, for a horse that faces `heading`. */
export function getReinBackEnd(start: Point, heading: number): Point {
  return movePoint(start, heading, -REIN_BACK_DISTANCE_M);
}
