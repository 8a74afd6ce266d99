import {z} from 'zod';

import type {ArenaSize} from 'domain/arena/arenaLayout';
import type {TestSummary} from 'domain/dressageTest/testSummary';
import {STAGES} from 'domain/dressageTest/types';
import {lineStyleSchema} from 'domain/snapshot/fieldSchemas';
import {findBrokenReference} from 'domain/snapshot/findBrokenReference';
import {fromStepRecords} from 'domain/snapshot/fromStepRecords';
import {
  format1RecordsSchema,
  sharedTestSchema,
  stepRecordsSchema,
} from 'domain/snapshot/recordSchemas';
import type {Step} from 'domain/steps/types';

export const summarySchema: z.ZodType<TestSummary> = z.object({
  ...sharedTestSchema.shape,
  stage: z.enum(STAGES),
  lastStudiedAt: z.string().optional(),
  importedFromCode: z.string().optional(),
  reviewedStepIds: z.array(z.string()),
  resumeStepId: z.string().optional(),
  lastScorePct: z.number().optional(),
  stepCount: z.int(),
  drawnStepCount: z.int().default(0),
  // The next save builds it again, so an invalid thumbnail does not make the test unreadable.
  thumbnail: z
    .array(lineStyleSchema.extend({pathData: z.string().regex(/^M[ML\d. ]+$/)}))
    .catch([]),
  lastUsedAt: z.string(),
});

const storedStepsSchema = z.discriminatedUnion('schemaVersion', [
  stepRecordsSchema,
  format1RecordsSchema,
]);

export function buildStepsSchema(arenaSize: ArenaSize): z.ZodType<Step[]> {
  return storedStepsSchema
    .refine(records => !findBrokenReference(records, arenaSize))
    .transform(records => fromStepRecords(records, arenaSize));
}
