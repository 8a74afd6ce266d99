import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {EMPTY_DRAWING} from 'domain/drawing/drawing';
import type {TestSummary} from 'domain/dressageTest/testSummary';
import type {
  SummaryList,
  TestBody,
  TestChange,
} from 'repositories/testRepository';

interface TestsState {
  listStatus: 'loading' | 'ready' | 'failed';
  summaries: Record<string, TestSummary>;
  summaryProblems: SummaryList['problems'];
  /** Only the tests that have been opened since the app started. */
  bodies: Record<string, TestBody>;
}

const initialState: TestsState = {
  listStatus: 'loading',
  summaries: {},
  summaryProblems: [],
  bodies: {},
};

const EMPTY_BODY: TestBody = {steps: [], drawing: EMPTY_DRAWING};

export const testsSlice = createSlice({
  name: 'tests',
  initialState,
  reducers: {
    summariesLoaded(state, {payload}: PayloadAction<SummaryList>) {
      state.listStatus = 'ready';
      state.summaryProblems = payload.problems;
      for (const summary of payload.summaries) {
        state.summaries[summary.id] ??= summary;
      }
    },
    summariesFailed(state) {
      state.listStatus = 'failed';
    },
    bodyLoaded(
      state,
      {payload}: PayloadAction<{testId: string; body: TestBody}>,
    ) {
      if (payload.testId in state.summaries) {
        state.bodies[payload.testId] ??= payload.body;
      }
    },
    testChanged(state, {payload}: PayloadAction<TestChange>) {
      const {summary, steps, drawing} = payload;
      const body = state.bodies[summary.id] ?? EMPTY_BODY;
      state.summaries[summary.id] = summary;
      state.bodies[summary.id] = {
        steps: steps ?? body.steps,
        drawing: drawing ?? body.drawing,
        drawingProblem: drawing ? undefined : body.drawingProblem,
      };
    },
    testDeleted(state, {payload: testId}: PayloadAction<string>) {
      delete state.summaries[testId];
      delete state.bodies[testId];
      state.summaryProblems = state.summaryProblems.filter(
        entry => entry.testId !== testId,
      );
    },
  },
});

export const {
  summariesLoaded,
  summariesFailed,
  bodyLoaded,
  testChanged,
  testDeleted,
} = testsSlice.actions;
