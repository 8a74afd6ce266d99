import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';

import {MAX_STEPS_PER_TEST} from 'domain/limits';
import {splitDrawing, splitSegment} from 'domain/split/splitDrawing';
import type {StepProposal} from 'domain/split/types';

import {selectTest, selectTestBody} from './testSelectors';
import type {RootState} from './types';

/** After a new stroke, only its own segments are recognised. */
const splitCachedSegment = lruMemoize(splitSegment, {
  maxSize: MAX_STEPS_PER_TEST,
  equalityCheck: isEqual,
});

/** The steps that a test's drawing splits into. */
export const selectStepProposals = createSelector(
  [
    (state: RootState, testId: string) => selectTestBody(state, testId).strokes,
    (state: RootState, testId: string) => selectTest(state, testId).arenaSize,
  ],
  (strokes, arenaSize): StepProposal[] =>
    splitDrawing(strokes, arenaSize, splitCachedSegment),
);
