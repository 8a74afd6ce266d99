import type {z} from 'zod';

import type {figureSchema} from './figureSchema';

export const TURN_DIRECTIONS = ['left', 'right'] as const;
export type TurnDirection = (typeof TURN_DIRECTIONS)[number];

/** The letter toward which a circle on the centre line lies. */
export const CIRCLE_SIDES = ['E', 'B', 'A', 'C'] as const;
export type CircleSide = (typeof CIRCLE_SIDES)[number];

export const CIRCLE_DIAMETERS_M = [10, 15, 20, 25, 30, 35, 40];
export const SERPENTINE_LOOP_COUNTS = [3, 4, 5];
export const DEVIATION_DEPTHS_M = [5, 10, 15, 20];

/** A serpentine between the quarter lines. */
export const NARROW_SERPENTINE_WIDTH_M = 20;
export const FULL_SERPENTINE_WIDTH_M = 40;
export const SERPENTINE_WIDTHS_M = [
  NARROW_SERPENTINE_WIDTH_M,
  FULL_SERPENTINE_WIDTH_M,
];

export type Figure = z.infer<typeof figureSchema>;
export type FigureOfKind<Kind extends Figure['kind']> = Extract<
  Figure,
  {kind: Kind}
>;
