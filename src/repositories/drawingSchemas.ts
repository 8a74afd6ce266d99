import {z} from 'zod';

import type {ArenaSize} from 'domain/arena/arenaLayout';
import {GROUPINGS, type Drawing, type UndoneStep} from 'domain/drawing/drawing';
import {
  buildLettersSchema,
  buildPointsSchema,
  idSchema,
  lineStyleSchema,
} from 'domain/snapshot/fieldSchemas';
import {hasArenaLetters} from 'domain/snapshot/findBrokenReference';
import {partFieldsSchema} from 'domain/snapshot/recordSchemas';
import {listParts} from 'domain/steps/parts';
import {TRAVEL_GAITS} from 'domain/steps/types';

const indicesSchema = z.array(z.int().min(0));

const segmentStartsSchema = z
  .object({strokeIndices: indicesSchema, pauseIndices: indicesSchema})
  .transform(({strokeIndices, pauseIndices}) =>
    [
      ...strokeIndices.map(pointIndex => ({pointIndex, startsStroke: true})),
      ...pauseIndices.map(pointIndex => ({pointIndex, startsStroke: false})),
    ].sort((first, second) => first.pointIndex - second.pointIndex),
  );

/** No limit applies: a drawing may exceed one while the user types, or because it comes from format 1. */
const drawnStepSchema = z.object({
  id: idSchema,
  parts: z
    .array(
      partFieldsSchema.extend({
        markers: buildLettersSchema(1, Infinity),
        typedMarkers: buildLettersSchema(0, Infinity).optional(),
        drawnPoints: buildPointsSchema(Infinity).optional(),
        segmentStarts: segmentStartsSchema.optional(),
        chosenBoundary: z.enum(['join', 'split']).optional(),
        isCorrected: z.boolean().optional(),
        ownsTypedText: z.boolean().optional(),
      }),
    )
    .min(1),
  typedText: z.string().optional(),
});

const drawingSchema = z.object({
  steps: z.array(drawnStepSchema),
  grouping: z.enum(GROUPINGS),
  gaitChoice: z
    .object({gait: z.enum(TRAVEL_GAITS), travelIndex: z.int()})
    .optional(),
  lineStyle: lineStyleSchema.optional(),
  clearedSteps: z.array(drawnStepSchema).optional(),
});

const undoneStepSchema = z.object({
  stepId: idSchema,
  routeKey: z.string(),
  typedText: z.string().optional(),
  typedMarkers: buildLettersSchema(1, Infinity).optional(),
  gaits: z.array(z.object({routeKey: z.string(), gait: z.enum(TRAVEL_GAITS)})),
});

export function buildDrawingSchema(
  arenaSize: ArenaSize,
): z.ZodType<Omit<Drawing, 'undoneSteps'>> {
  return drawingSchema.refine(({steps, clearedSteps = []}) =>
    listParts([...steps, ...clearedSteps]).every(part =>
      hasArenaLetters(part, arenaSize),
    ),
  );
}

export function buildUndoneSchema(
  arenaSize: ArenaSize,
): z.ZodType<{undoneSteps: UndoneStep[]}> {
  return z.object({
    undoneSteps: z.array(
      undoneStepSchema.refine(step => hasArenaLetters(step, arenaSize)),
    ),
  });
}
