import {createSelector} from '@reduxjs/toolkit';

import {splitDrawing} from 'domain/split/splitDrawing';
import type {StepProposal} from 'domain/split/types';

import {selectTest, selectTestBody} from './testSelectors';
import type {RootState} from './types';

/** The steps that a test's drawing splits into. */
export const selectStepProposals = createSelector(
  [
    (state: RootState, testId: string) => selectTestBody(state, testId).strokes,
    (state: RootState, testId: string) => selectTest(state, testId).arenaSize,
  ],
  (strokes, arenaSize): StepProposal[] => splitDrawing(strokes, arenaSize),
);
