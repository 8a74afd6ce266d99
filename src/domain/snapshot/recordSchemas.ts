import {z} from 'zod';

import {ARENA_SIZES} from '../arena/arenaLayout';
import {figureSchema} from '../figures/figureSchema';
import {
  MAX_MARKERS_PER_STEP,
  MAX_NAME_LENGTH,
  MAX_PARTS_PER_STEP,
  MAX_POINTS_PER_PATH,
  MAX_STEP_TEXT_LENGTH,
  MAX_STEPS_PER_TEST,
} from '../limits';
import {PATH_SOURCES} from '../path/types';
import {GAITS, STOP_KINDS, TRAVEL_GAITS} from '../steps/types';
import {
  buildArraySchema,
  buildLettersSchema,
  buildPointsSchema,
  buildRequiredTextSchema,
  idSchema,
  lineStyleSchema,
  notesSchema,
  pointSchema,
  timestampSchema,
} from './fieldSchemas';

/** Parsing strips the private fields of a test, such as its stage and `lastStudiedAt`. */
export const sharedTestSchema = z.object({
  id: idSchema,
  name: buildRequiredTextSchema(MAX_NAME_LENGTH),
  arenaSize: z.enum(ARENA_SIZES),
  notes: notesSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

/** The fields of a saved `StepPart`, apart from its drawn points. */
export const partFieldsSchema = z.object({
  kind: z.enum(['travel', ...STOP_KINDS]),
  markers: buildLettersSchema(1, MAX_MARKERS_PER_STEP),
  typedMarkers: buildLettersSchema(0, MAX_MARKERS_PER_STEP).optional(),
  chosenGait: z.enum(TRAVEL_GAITS).optional(),
  figure: figureSchema.optional(),
  isTidy: z.boolean().optional(),
  startPoint: pointSchema.optional(),
  endPoint: pointSchema.optional(),
  lineStyle: lineStyleSchema.optional(),
});

const partRecordSchema = partFieldsSchema.extend({
  /** The part's drawn points in its step's path. `endIndex` is exclusive. */
  drawnRange: z.object({startIndex: z.int(), endIndex: z.int()}).optional(),
});

const format1StepSchema = z.object({
  id: idSchema,
  testId: idSchema,
  order: z.int().min(1),
  text: buildRequiredTextSchema(MAX_STEP_TEXT_LENGTH),
  gait: z.enum(GAITS),
  markers: buildLettersSchema(1, MAX_MARKERS_PER_STEP),
  pathId: idSchema.optional(),
  ...lineStyleSchema.shape,
  notes: notesSchema,
});

const stepRecordSchema = format1StepSchema.extend({
  isTextSuggested: z.boolean(),
  parts: buildArraySchema(partRecordSchema, 1, MAX_PARTS_PER_STEP),
});

const pathRecordSchema = z.object({
  id: idSchema,
  points: buildPointsSchema(MAX_POINTS_PER_PATH),
  source: z.enum(PATH_SOURCES),
  ...lineStyleSchema.shape,
});

const format1PathSchema = pathRecordSchema.extend({
  figure: figureSchema.optional(),
});

/** Steps and paths as storage and snapshots hold them. */
export const stepRecordsSchema = z.object({
  schemaVersion: z.literal(2),
  steps: buildArraySchema(stepRecordSchema, 0, MAX_STEPS_PER_TEST),
  paths: buildArraySchema(pathRecordSchema, 0, MAX_STEPS_PER_TEST),
});

export const format1RecordsSchema = z.object({
  schemaVersion: z.literal(1),
  steps: buildArraySchema(format1StepSchema, 0, MAX_STEPS_PER_TEST),
  paths: buildArraySchema(format1PathSchema, 0, MAX_STEPS_PER_TEST),
});

export type PartRecord = z.infer<typeof partRecordSchema>;
export type StepRecord = z.infer<typeof stepRecordSchema>;
export type PathRecord = z.infer<typeof pathRecordSchema>;
export type StepRecords = z.infer<typeof stepRecordsSchema>;

export type Format1Step = z.infer<typeof format1StepSchema>;
export type Format1Path = z.infer<typeof format1PathSchema>;
export type Format1Records = z.infer<typeof format1RecordsSchema>;
