import {z} from 'zod';

import type {ArenaSize} from 'domain/arena/arenaLayout';
import {figureSchema} from 'domain/figures/figureSchema';
import {MAX_POINTS_PER_PATH} from 'domain/limits';
import {
  buildLettersSchema,
  buildPointsSchema,
  lineStyleSchema,
} from 'domain/snapshot/fieldSchemas';
import {hasArenaLetters} from 'domain/snapshot/findBrokenReference';
import {GAITS} from 'domain/steps/types';
import type {Sample} from 'domain/stroke/types';

/** Validates in a plain loop, which is several times faster than a zod object per sample. */
const samplesSchema = z.custom<Sample[]>(
  samples =>
    Array.isArray(samples) &&
    samples.length > 0 &&
    samples.every(
      sample =>
        Number.isFinite(sample?.x) &&
        Number.isFinite(sample.y) &&
        Number.isFinite(sample.timeMs),
    ),
);

const strokeSchema = lineStyleSchema.extend({
  points: samplesSchema,
  zoomScale: z.number().positive().default(1),
});

export const strokesSchema = z.object({
  schemaVersion: z.literal(1),
  strokes: z.array(strokeSchema),
});

const routeSchema = z.object({
  markers: buildLettersSchema(1, Infinity),
  /** Absent for an added halt or rein back. */
  path: z
    .object({
      points: buildPointsSchema(MAX_POINTS_PER_PATH),
      figure: figureSchema.optional(),
    })
    .optional(),
  chosenGait: z.enum(GAITS).optional(),
});

const splitStepSchema = routeSchema.extend({
  ...lineStyleSchema.shape,
  typedText: z.string().optional(),
  /** The steps that were joined into this one. */
  parts: z.array(routeSchema).min(2).optional(),
  firstProposalIndex: z.int().min(0),
  lastProposalIndex: z.int().min(0),
});

/** Split into steps as the user last changed it. The strokes may have changed since. */
const splitSchema = z.object({
  /** A checksum of each step that format 1 proposed, also of those that the user removed. */
  proposalKeys: z.array(z.string()),
  steps: z.array(splitStepSchema),
});

export type Format1Stroke = z.infer<typeof strokeSchema>;
export type SplitRoute = z.infer<typeof routeSchema>;
export type SplitStep = z.infer<typeof splitStepSchema>;
export type SplitRecord = z.infer<typeof splitSchema>;

export function buildSplitSchema(arenaSize: ArenaSize): z.ZodType<SplitRecord> {
  return splitSchema.refine(({steps}) =>
    steps
      .flatMap(step => [step, ...(step.parts ?? [])])
      .every(route => hasArenaLetters(route, arenaSize)),
  );
}
