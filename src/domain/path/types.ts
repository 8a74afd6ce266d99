import type {Figure} from '../figures/types';
import type {Point} from '../geometry/point.worklet';

export const DASHES = ['solid', 'dashed', 'dotted'] as const;
export type Dash = (typeof DASHES)[number];

export const PATH_SOURCES = ['markers', 'drawn'] as const;

export interface LineStyle {
  /** `#RRGGBB` */
  color: string;
  dash: Dash;
}

export interface Path {
  points: Point[];
  source: (typeof PATH_SOURCES)[number];
  /** The figure that generated `points`, or that a drawn path was recognised as. */
  figure?: Figure;
}

/** Anything drawn on the arena: a step's path or a part of a stroke. */
export interface Line extends LineStyle {
  points: Point[];
}
