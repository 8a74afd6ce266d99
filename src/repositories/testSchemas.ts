import {z} from 'zod';

import {
  ARENA_LAYOUTS,
  hasMarker,
  type ArenaSize,
} from 'domain/arena/arenaLayout';
import type {Sample, Stroke} from 'domain/drawing/types';
import type {TestSummary} from 'domain/dressageTest/testSummary';
import {GAITS, STAGES} from 'domain/dressageTest/types';
import {
  lineStyleSchema,
  pathRecordSchema,
  sharedTestSchema,
  stepRecordSchema,
} from 'domain/snapshot/snapshotSchema';
import type {StepRecords} from 'domain/snapshot/stepRecords';
import type {SplitDraft} from 'domain/splitDraft/types';

export const summarySchema: z.ZodType<TestSummary> = z.object({
  ...sharedTestSchema.shape,
  stage: z.enum(STAGES),
  lastStudiedAt: z.string().optional(),
  importedFromCode: z.string().optional(),
  reviewedStepIds: z.array(z.string()),
  lastScorePct: z.number().optional(),
  stepCount: z.int(),
  thumbnail: z.array(
    lineStyleSchema.extend({pathData: z.string().regex(/^M[ML\d. ]+$/)}),
  ),
  lastUsedAt: z.string(),
});

const stepRecordsSchema = z.object({
  steps: z.array(stepRecordSchema),
  paths: z.array(pathRecordSchema),
});

export function buildStepsSchema(arenaSize: ArenaSize): z.ZodType<StepRecords> {
  return stepRecordsSchema.refine(({steps, paths}) => {
    const pathIds = new Set(paths.map(path => path.id));
    return steps.every(
      ({markers, pathId}) =>
        markers.every(letter => hasMarker(letter, ARENA_LAYOUTS[arenaSize])) &&
        (pathId === undefined || pathIds.has(pathId)),
    );
  });
}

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

export const drawingSchema: z.ZodType<{strokes: Stroke[]}> = z.object({
  strokes: z.array(
    lineStyleSchema.extend({
      points: samplesSchema,
      zoomScale: z.number().positive().optional(),
    }),
  ),
});

const draftRouteSchema = z.object({
  markers: stepRecordSchema.shape.markers,
  path: pathRecordSchema
    .pick({points: true, source: true, figure: true})
    .optional(),
  chosenGait: z.enum(GAITS).optional(),
});

export const splitDraftSchema: z.ZodType<SplitDraft> = z.object({
  proposalKeys: z.array(z.string()),
  steps: z.array(
    lineStyleSchema.extend({
      ...draftRouteSchema.shape,
      typedText: z.string().optional(),
      parts: z.array(draftRouteSchema).min(2).optional(),
      firstProposalIndex: z.int(),
      lastProposalIndex: z.int(),
    }),
  ),
});
