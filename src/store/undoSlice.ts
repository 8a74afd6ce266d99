import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Drawing} from 'domain/drawing/drawing';
import {isStudied, type Removal} from 'domain/dressageTest/editSteps';
import type {DressageTest} from 'domain/dressageTest/types';
import type {TestBody} from 'repositories/testRepository';

import {testDeleted} from './testsSlice';

/** Any edit to the steps but a delete. */
export interface Replacement {
  message: string;
  /** Undo is offered for such an edit only if it reset the test's stage. */
  isRoutine?: boolean;
  testBefore: DressageTest;
  /** Set when the edit emptied the drawing. */
  drawingBefore?: Drawing;
  bodyAfter: TestBody;
}

/** The recent edits to one test, oldest first. Each list has its own Undo and timeout. */
interface UndoState {
  removals: Removal[];
  replacements: Replacement[];
}

export type UndoKind = keyof UndoState;

const initialState: UndoState = {removals: [], replacements: []};

function appendEdit<Edit extends {testBefore: {id: string}}>(
  edits: Edit[],
  edit: Edit,
): Edit[] {
  const {id} = edit.testBefore;
  return [...edits.filter(({testBefore}) => testBefore.id === id), edit];
}

export const undoSlice = createSlice({
  name: 'undo',
  initialState,
  reducers: {
    stepRemoved(state, {payload}: PayloadAction<Removal>) {
      state.removals = appendEdit(state.removals, payload);
    },
    stepsReplaced(state, {payload}: PayloadAction<Replacement>) {
      if (!payload.isRoutine || isStudied(payload.testBefore)) {
        state.replacements = appendEdit(state.replacements, payload);
      }
    },
    replacementUndone(state) {
      state.replacements.pop();
    },
    editsCleared(state, {payload: kind}: PayloadAction<UndoKind>) {
      state[kind] = [];
    },
  },
  extraReducers: builder => builder.addCase(testDeleted, () => initialState),
});

export const {stepRemoved, stepsReplaced, replacementUndone, editsCleared} =
  undoSlice.actions;
