import type {Point} from '../geometry/point.worklet';

export const DASHES = ['solid', 'dashed', 'dotted'] as const;
export type Dash = (typeof DASHES)[number];

export const PATH_SOURCES = ['markers', 'drawn'] as const;

export interface LineStyle {
  /** `#RRGGBB` */
  color: string;
  dash: Dash;
}

/** Anything drawn on the arena: a part of a step or of a stroke. */
export interface Line extends LineStyle {
  points: Point[];
}
