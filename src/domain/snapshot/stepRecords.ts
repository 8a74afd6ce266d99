import type {DressageTest, Step} from '../dressageTest/types';
import type {PathRecord, StepRecord} from './snapshotSchema';

/** Steps and paths as storage and shared snapshots hold them. */
export interface StepRecords {
  steps: StepRecord[];
  paths: PathRecord[];
}

/** A path has its step's id, colour and dash. */
export function toStepRecords({
  id: testId,
  steps,
}: Pick<DressageTest, 'id' | 'steps'>): StepRecords {
  return {
    steps: steps.map(
      ({id, text, gait, markers, color, dash, notes, path}, index) => ({
        id,
        testId,
        order: index + 1,
        text,
        gait,
        markers,
        pathId: path && id,
        color,
        dash,
        notes,
      }),
    ),
    paths: steps.flatMap(({id, color, dash, path}) =>
      path ? [{id, ...path, color, dash}] : [],
    ),
  };
}

export function fromStepRecords({steps, paths}: StepRecords): Step[] {
  const pathsById = new Map(
    paths.map(({id, points, source, figure}) => [id, {points, source, figure}]),
  );
  return steps.map(({id, text, gait, markers, color, dash, notes, pathId}) => ({
    id,
    text,
    gait,
    markers,
    color,
    dash,
    notes,
    path: pathId === undefined ? undefined : pathsById.get(pathId),
  }));
}
