import {createSelector} from '@reduxjs/toolkit';

import type {Drawing} from 'domain/drawing/drawing';
import {canUndo} from 'domain/drawing/history';
import type {TestSummary} from 'domain/dressageTest/testSummary';
import type {DressageTest} from 'domain/dressageTest/types';
import {resolveSteps, type ResolvedStep} from 'domain/steps/resolveSteps';
import type {TestBody} from 'repositories/testRepository';

import type {RootState} from './types';

/** Most recently used first. */
export const selectSummaries = createSelector(
  [(state: RootState) => state.tests.summaries],
  (summaries): TestSummary[] =>
    Object.values(summaries).sort(
      (first, second) =>
        Date.parse(second.lastUsedAt) - Date.parse(first.lastUsedAt),
    ),
);

export function selectIsTestOpen(state: RootState, testId: string): boolean {
  return testId in state.tests.bodies;
}

export function selectTestBody(state: RootState, testId: string): TestBody {
  if (!selectIsTestOpen(state, testId)) {
    throw new Error(`testId ${testId} has not been opened`);
  }
  return state.tests.bodies[testId];
}

export const selectTest = createSelector(
  [
    (state: RootState, testId: string) => state.tests.summaries[testId],
    (state: RootState, testId: string) => selectTestBody(state, testId).steps,
  ],
  (summary, steps): DressageTest => ({...summary, steps}),
);

export const selectResolvedSteps = createSelector(
  [
    (state: RootState, testId: string) => selectTestBody(state, testId).steps,
    (state: RootState, testId: string) => selectTest(state, testId).arenaSize,
  ],
  (steps, arenaSize): ResolvedStep[] => resolveSteps(steps, arenaSize),
);

/** A new drawing starts with the grouping that the user chose last. */
export const selectDrawing = createSelector(
  [
    (state: RootState, testId: string) => selectTestBody(state, testId).drawing,
    (state: RootState) => state.settings.grouping,
  ],
  (drawing, grouping): Drawing =>
    canUndo(drawing) ? drawing : {...drawing, grouping},
);
