import {z} from 'zod';

import {
  ARENA_LAYOUTS,
  ARENA_SIZES,
  getMarker,
  hasMarker,
  type ArenaLayout,
} from '../arena/arenaLayout';
import {GAITS} from '../dressageTest/types';
import {buildFigure} from '../figures/buildFigure';
import {figureSchema} from '../figures/figureSchema';
import type {Figure} from '../figures/types';
import {roundPoint, type Point} from '../geometry/point.worklet';
import {
  MAX_MARKERS_PER_STEP,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_POINTS_PER_PATH,
  MAX_STEP_TEXT_LENGTH,
  MAX_STEPS_PER_TEST,
} from '../limits';
import {DASHES, PATH_SOURCES} from '../path/types';

export const SNAPSHOT_SCHEMA_VERSION = 1;

const MAX_ID_LENGTH = 64;
const MAX_TIMESTAMP_LENGTH = 40;

/** Counts UTF-16 code units, as the `maxLength` of a text input does. */
function buildTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine(
      text => text.length <= maxLength,
      `expected at most ${maxLength} characters`,
    );
}

function buildRequiredTextSchema(maxLength: number): z.ZodString {
  return buildTextSchema(maxLength).regex(/\S/, 'expected a non-blank string');
}

const idSchema = buildRequiredTextSchema(MAX_ID_LENGTH);
const notesSchema = buildTextSchema(MAX_NOTES_LENGTH).optional();
const timestampSchema = z.iso
  .datetime({offset: true})
  .max(MAX_TIMESTAMP_LENGTH);

export const lineStyleSchema = z.object({
  color: z.string().regex(/^#[0-9a-f]{6}$/i, 'expected #RRGGBB'),
  dash: z.enum(DASHES),
});

/** Validates in a plain loop, which is several times faster than a zod object per point. */
const pointsSchema = z.unknown().transform((input, context): Point[] => {
  if (
    !Array.isArray(input) ||
    input.length === 0 ||
    input.length > MAX_POINTS_PER_PATH
  ) {
    context.addIssue(`expected an array of 1 to ${MAX_POINTS_PER_PATH} points`);
    return z.NEVER;
  }
  const points: Point[] = [];
  for (const point of input) {
    if (!Number.isFinite(point?.x) || !Number.isFinite(point?.y)) {
      context.addIssue(`expected finite x and y at index ${points.length}`);
      return z.NEVER;
    }
    points.push({x: point.x, y: point.y});
  }
  return points;
});

/** Parsing strips the private fields of a test, such as its stage and `lastStudiedAt`. */
export const sharedTestSchema = z.object({
  id: idSchema,
  name: buildRequiredTextSchema(MAX_NAME_LENGTH),
  arenaSize: z.enum(ARENA_SIZES),
  notes: notesSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const stepRecordSchema = z.object({
  id: idSchema,
  testId: idSchema,
  order: z.int().min(1),
  text: buildRequiredTextSchema(MAX_STEP_TEXT_LENGTH),
  gait: z.enum(GAITS),
  markers: z.array(z.string().length(1)).min(1).max(MAX_MARKERS_PER_STEP),
  pathId: idSchema.optional(),
  ...lineStyleSchema.shape,
  notes: notesSchema,
});

export const pathRecordSchema = z.object({
  id: idSchema,
  points: pointsSchema,
  source: z.enum(PATH_SOURCES),
  ...lineStyleSchema.shape,
  figure: figureSchema.optional(),
});

const snapshotShapeSchema = z.object({
  schemaVersion: z.literal(SNAPSHOT_SCHEMA_VERSION),
  test: sharedTestSchema,
  steps: z.array(stepRecordSchema).max(MAX_STEPS_PER_TEST),
  paths: z.array(pathRecordSchema).max(MAX_STEPS_PER_TEST),
});

export type StepRecord = z.infer<typeof stepRecordSchema>;
export type PathRecord = z.infer<typeof pathRecordSchema>;
export type Snapshot = z.infer<typeof snapshotShapeSchema>;

function hasUniqueIds(records: {id: string}[]): boolean {
  return new Set(records.map(record => record.id)).size === records.length;
}

function isInsideArena({x, y}: Point, layout: ArenaLayout): boolean {
  return x >= 0 && x <= layout.widthM && y >= 0 && y <= layout.lengthM;
}

/** Rounding removes the floating-point error where a figure touches the boundary. */
function isFigureInsideArena(
  figure: Figure,
  markers: string[],
  layout: ArenaLayout,
): boolean {
  if (figure.kind === 'line' || figure.kind === 'track') {
    return true;
  }
  const positions = markers.map(letter => getMarker(letter, layout));
  return buildFigure(positions, layout, figure).every(point =>
    isInsideArena(roundPoint(point), layout),
  );
}

/** Returns a description of the first rule between fields that the snapshot violates. */
function findInconsistency({test, steps, paths}: Snapshot): string | undefined {
  if (!hasUniqueIds(steps)) {
    return 'step ids are not unique';
  }
  if (!hasUniqueIds(paths)) {
    return 'path ids are not unique';
  }
  const layout = ARENA_LAYOUTS[test.arenaSize];
  const pathsById = new Map(paths.map(path => [path.id, path]));
  for (const [index, step] of steps.entries()) {
    if (step.order !== index + 1) {
      return `steps.${index}.order is ${step.order}, expected ${index + 1}`;
    }
    if (step.testId !== test.id) {
      return `steps.${index}.testId differs from test.id`;
    }
    if (step.pathId !== undefined && !pathsById.has(step.pathId)) {
      return `steps.${index}.pathId matches no path`;
    }
    if (!step.markers.every(letter => hasMarker(letter, layout))) {
      return `steps.${index}.markers has a letter that is not in the ${layout.size} arena`;
    }
    const figure = step.pathId && pathsById.get(step.pathId)?.figure;
    if (figure && !isFigureInsideArena(figure, step.markers, layout)) {
      return `the ${figure.kind} at steps.${index}.markers leaves the ${layout.size} arena`;
    }
  }
  for (const [index, path] of paths.entries()) {
    if (!path.points.every(point => isInsideArena(point, layout))) {
      return `paths.${index}.points has a point outside the ${layout.size} arena`;
    }
  }
  return undefined;
}

/** A shared test. The app and the backend both validate with this schema. */
export const snapshotSchema = snapshotShapeSchema.superRefine(
  (snapshot, context) => {
    const inconsistency = findInconsistency(snapshot);
    if (inconsistency) {
      context.addIssue(inconsistency);
    }
  },
  // By default zod also refines after a failed length check, such as empty markers.
  {when: ({issues}) => issues.length === 0},
);
