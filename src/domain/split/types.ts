import type {Figure} from '../figures/types';
import type {Point} from '../geometry/point.worklet';
import type {LineStyle} from '../path/types';

export interface StepProposal extends LineStyle {
  markers: string[];
  /** The drawn line, simplified and rounded as a stored path is. */
  points: Point[];
  figure?: Figure;
}
