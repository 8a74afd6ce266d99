import type {Figure} from '../figures/types';
import type {Point} from '../geometry/point.worklet';
import type {LineStyle} from '../path/types';

export interface StepLabel {
  markers: string[];
  /** Absent when the step fits no figure. */
  figure?: Figure;
}

export interface StepProposal extends StepLabel, LineStyle {
  /** The drawn line, simplified and rounded as a stored path is. */
  points: Point[];
}

/** A change of category ends a step. A `curve` is a circle, a serpentine or a deviation. */
export type StepCategory =
  | 'track'
  | 'centerLine'
  | 'line'
  | 'curve'
  | 'leftHalfCircle'
  | 'rightHalfCircle'
  | 'freeform';

/** One way in which people draw a figure. */
export interface FigureVariant extends Required<StepLabel> {
  category: StepCategory;
  points: Point[];
}
