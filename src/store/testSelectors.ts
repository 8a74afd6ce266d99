import {createSelector} from '@reduxjs/toolkit';

import type {TestSummary} from 'domain/dressageTest/testSummary';
import type {DressageTest} from 'domain/dressageTest/types';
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
