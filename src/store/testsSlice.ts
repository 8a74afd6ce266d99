import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {TestSummary} from 'domain/dressageTest/testSummary';
import {EMPTY_DRAFT} from 'domain/splitDraft/reconcileDraft';
import type {RecordProblem} from 'repositories/recordFormat';
import type {
  SummaryList,
  TestBody,
  TestChange,
} from 'repositories/testRepository';

interface TestsState {
  listStatus: 'loading' | 'ready' | 'failed';
  summaries: Record<string, TestSummary>;
  summaryProblems: RecordProblem[];
  /** Only the tests that have been opened since the app started. */
  bodies: Record<string, TestBody>;
}

const initialState: TestsState = {
  listStatus: 'loading',
  summaries: {},
  summaryProblems: [],
  bodies: {},
};

const EMPTY_BODY: TestBody = {steps: [], strokes: [], splitDraft: EMPTY_DRAFT};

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
      const {summary, steps, strokes, splitDraft} = payload;
      const body = state.bodies[summary.id] ?? EMPTY_BODY;
      state.summaries[summary.id] = summary;
      state.bodies[summary.id] = {
        steps: steps ?? body.steps,
        strokes: strokes ?? body.strokes,
        splitDraft: splitDraft ?? body.splitDraft,
        drawingProblem: strokes && splitDraft ? undefined : body.drawingProblem,
      };
    },
    testDeleted(state, {payload: testId}: PayloadAction<string>) {
      delete state.summaries[testId];
      delete state.bodies[testId];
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
