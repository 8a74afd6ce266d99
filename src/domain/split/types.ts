import type {Marker} from '../arena/arenaLayout';
import type {Figure} from '../figures/types';
import type {Point} from '../geometry/point.worklet';
import type {LineStyle} from '../path/types';

/** The line drawn between two pauses or lifts. Its points may lie outside the arena. */
export interface Segment {
  points: Point[];
  startsStroke: boolean;
}

export interface SegmentStart {
  pointIndex: number;
  startsStroke: boolean;
}

export interface PartLabel {
  markers: string[];
  /** Absent when the part fits no figure. */
  figure?: Figure;
  /** Where the part starts, if that is between letters. A circle also ends there. */
  startPoint?: Point;
  /** Where a line, the track or an arc ends, if that is between letters. The next part starts there. */
  endPoint?: Point;
}

export interface DrawnLine {
  /** Clamped, simplified and rounded. A part that continues another starts at its last point. */
  drawnPoints: Point[];
  /** The pauses and lifts. The first has `pointIndex` 0 unless the line begins at a corner. */
  segmentStarts: SegmentStart[];
}

export interface DrawnPart extends PartLabel, DrawnLine {}

export interface StepProposal extends PartLabel, LineStyle {
  /** The drawn line, simplified and rounded as a stored path is. */
  points: Point[];
}

/** Where one part ends and the next one starts. */
export interface Junction {
  letter: string;
  /** The marker or a point between letters. Absent beside a part that has no figure. */
  position?: Point;
}

/** One interpretation of the position at which a part starts or ends. */
export interface Anchor {
  marker: Marker;
  /** `marker` itself, a point in the corner of the arena that it names, or one between letters. */
  position: Point;
  isBetweenLetters: boolean;
  /** The cost of choosing this interpretation, in the unit of costs.ts. */
  cost: number;
}

/**
 * A change of category ends a part. A `curve` is a circle, a serpentine or a deviation. A
 * `cornerHalfCircle` passes through a corner of the arena. An `arc` is any other section of a circle.
 */
export type PartCategory =
  | 'track'
  | 'centerLine'
  | 'line'
  | 'curve'
  | 'leftHalfCircle'
  | 'rightHalfCircle'
  | 'cornerHalfCircle'
  | 'arc'
  | 'freeform';

/** One way in which people draw a figure, prepared for comparison with a drawn line. */
export interface Template {
  /** Absent for an arc. */
  figure?: Figure;
  category: PartCategory;
  /** Evenly spaced, and inset from the boundary. */
  points: Point[];
  lengthM: number;
}
