import {z} from 'zod';

import {ARENA_LAYOUTS} from '../arena/arenaLayout';
import {
  CIRCLE_DIAMETERS_M,
  CIRCLE_SIDES,
  DEVIATION_DEPTHS_M,
  SERPENTINE_LOOP_COUNTS,
  SERPENTINE_WIDTHS_M,
  TURN_DIRECTIONS,
} from './types';

const directionSchema = z.enum(TURN_DIRECTIONS);

export const figureSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('line')}),
  z.object({kind: z.literal('track')}),
  z.object({
    kind: z.literal('circle'),
    direction: directionSchema,
    diameterM: z.literal(CIRCLE_DIAMETERS_M),
    side: z.enum(CIRCLE_SIDES).optional(),
  }),
  z.object({
    kind: z.literal('halfCircle'),
    direction: directionSchema,
    diameterM: z.number().positive().max(ARENA_LAYOUTS.large.lengthM),
  }),
  z.object({
    kind: z.literal('serpentine'),
    direction: directionSchema,
    loopCount: z.literal(SERPENTINE_LOOP_COUNTS),
    /** `FULL_SERPENTINE_WIDTH_M` when absent. */
    widthM: z.literal(SERPENTINE_WIDTHS_M).optional(),
  }),
  z.object({
    kind: z.literal('deviation'),
    depthM: z.literal(DEVIATION_DEPTHS_M),
  }),
]);
