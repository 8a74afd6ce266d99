import {z} from 'zod';

import {ARENA_LAYOUTS, getMarker, type ArenaSize} from '../arena/arenaLayout';
import {buildFigure} from '../figures/buildFigure';
import {isCurvedFigure} from '../figures/figureParameters';
import {roundPoint, type Point} from '../geometry/point.worklet';
import {MAX_MARKERS_PER_STEP, MAX_PARTS_PER_TEST} from '../limits';
import {countMarkers} from '../steps/markers';
import {fitsArena} from '../steps/fitsArena';
import {findBrokenReference} from './findBrokenReference';
import {
  format1RecordsSchema,
  sharedTestSchema,
  stepRecordsSchema,
  type Format1Records,
  type StepRecord,
} from './recordSchemas';

export const SNAPSHOT_SCHEMA_VERSION =
  stepRecordsSchema.shape.schemaVersion.value;

const snapshotShapeSchema = z.discriminatedUnion('schemaVersion', [
  stepRecordsSchema.extend({test: sharedTestSchema}),
  format1RecordsSchema.extend({test: sharedTestSchema}),
]);

/** A shared test in any format that has been released. */
export type Snapshot = z.infer<typeof snapshotShapeSchema>;

export type CurrentSnapshot = Extract<
  Snapshot,
  {schemaVersion: typeof SNAPSHOT_SCHEMA_VERSION}
>;

function hasUniqueIds(records: {id: string}[]): boolean {
  return new Set(records.map(record => record.id)).size === records.length;
}

function areInsideArena(points: Point[], arenaSize: ArenaSize): boolean {
  const {widthM, lengthM} = ARENA_LAYOUTS[arenaSize];
  return points.every(
    ({x, y}) => x >= 0 && x <= widthM && y >= 0 && y <= lengthM,
  );
}

function findInvalidRecord({test, steps, paths}: Snapshot): string | undefined {
  if (!hasUniqueIds(steps)) {
    return 'step ids are not unique';
  }
  if (!hasUniqueIds(paths)) {
    return 'path ids are not unique';
  }
  for (const [index, step] of steps.entries()) {
    if (step.order !== index + 1) {
      return `steps.${index}.order is ${step.order}, expected ${index + 1}`;
    }
    if (step.testId !== test.id) {
      return `steps.${index}.testId differs from test.id`;
    }
  }
  for (const [index, path] of paths.entries()) {
    if (!areInsideArena(path.points, test.arenaSize)) {
      return `paths.${index}.points has a point outside the ${test.arenaSize} arena`;
    }
  }
  return undefined;
}

function findInvalidPart(
  steps: StepRecord[],
  arenaSize: ArenaSize,
): string | undefined {
  if (steps.flatMap(step => step.parts).length > MAX_PARTS_PER_TEST) {
    return `steps have over ${MAX_PARTS_PER_TEST} parts`;
  }
  for (const [index, {parts}] of steps.entries()) {
    if (countMarkers(parts) > MAX_MARKERS_PER_STEP) {
      return `steps.${index}.parts have over ${MAX_MARKERS_PER_STEP} markers`;
    }
    const ends = parts
      .flatMap(part => [part.startPoint, part.endPoint])
      .filter(point => point !== undefined);
    if (!areInsideArena(ends, arenaSize)) {
      return `steps.${index}.parts has an end outside the ${arenaSize} arena`;
    }
    if (!parts.every(part => fitsArena(part, arenaSize))) {
      return `steps.${index}.parts has a figure that does not fit its markers in the ${arenaSize} arena`;
    }
  }
  return undefined;
}

function findInvalidFormat1Figure(
  {steps, paths}: Format1Records,
  arenaSize: ArenaSize,
): string | undefined {
  const layout = ARENA_LAYOUTS[arenaSize];
  for (const [index, {markers, pathId}] of steps.entries()) {
    const figure = paths.find(({id}) => id === pathId)?.figure;
    const positions = markers.map(letter => getMarker(letter, layout));
    const line = isCurvedFigure(figure)
      ? buildFigure(positions, layout, figure)
      : [];
    // Rounding removes the floating-point error where a figure touches the boundary.
    if (!areInsideArena(line.map(roundPoint), arenaSize)) {
      return `the figure at steps.${index}.markers leaves the ${arenaSize} arena`;
    }
  }
  return undefined;
}

/** Describes the first rule between fields that `snapshot` violates. */
function findInconsistency(snapshot: Snapshot): string | undefined {
  const {arenaSize} = snapshot.test;
  return (
    findInvalidRecord(snapshot) ??
    findBrokenReference(snapshot, arenaSize) ??
    (snapshot.schemaVersion === 1
      ? findInvalidFormat1Figure(snapshot, arenaSize)
      : findInvalidPart(snapshot.steps, arenaSize))
  );
}

/** The app and the backend both validate with this schema. It rounds every point to 0.01 m. */
export const snapshotSchema = snapshotShapeSchema.superRefine(
  (snapshot, context) => {
    const inconsistency = findInconsistency(snapshot);
    if (inconsistency) {
      context.addIssue(inconsistency);
    }
  },
  // By default zod also refines after a failed check, such as a point that is null.
  {when: ({issues}) => issues.length === 0},
);
