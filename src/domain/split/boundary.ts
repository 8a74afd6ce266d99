import type {Corner} from './findCorners';
import type {Anchor} from './types';

/** A sample at which a part may start or end, with one interpretation of its position. */
export interface Boundary extends Anchor {
  index: number;
  /** True at a pause or lift, and at both ends of the line. */
  isPause: boolean;
  corner?: Corner;
}

export function buildBoundary(
  {marker, position, isBetweenLetters, cost}: Anchor,
  index: number,
  isPause: boolean,
  corner?: Corner,
): Boundary {
  return {marker, position, isBetweenLetters, cost, index, isPause, corner};
}
