import type {Point} from '../geometry/point.worklet';
import type {LineStyle} from '../path/types';

export interface Sample extends Point {
  timeMs: number;
}

/** The samples from one touch-down to the next lift. */
export interface Stroke extends LineStyle {
  points: Sample[];
  /** The zoom at which it was drawn, which scales the distances of a pause. 1 when absent. */
  zoomScale?: number;
}
