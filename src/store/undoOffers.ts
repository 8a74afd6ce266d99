import {
  canRestoreSteps,
  getStepIndex,
  restoreSteps,
  revertSteps,
} from 'domain/dressageTest/editSteps';
import type {DressageTest} from 'domain/dressageTest/types';
import {translate} from 'i18n';

import {selectTest, selectTestBody} from './testSelectors';
import {editTest} from './testThunks';
import type {AppThunk, RootState} from './types';
import {editsCleared, replacementUndone, type UndoKind} from './undoSlice';

interface UndoOffer {
  message: string;
  testBefore: DressageTest;
  undoEdit: AppThunk;
}

const undoRemovals: AppThunk = (dispatch, getState) => {
  const {removals} = getState().undo;
  if (removals.length > 0) {
    dispatch(editsCleared('removals'));
    dispatch(
      editTest(removals[0].testBefore.id, test => restoreSteps(test, removals)),
    );
  }
};

const undoReplacement: AppThunk = (dispatch, getState) => {
  const {testBefore, drawingBefore} = getState().undo.replacements.at(-1) ?? {};
  if (testBefore) {
    dispatch(replacementUndone());
    dispatch(
      editTest(
        testBefore.id,
        test => revertSteps(test, testBefore),
        drawingBefore,
      ),
    );
  }
};

/** One Undo restores every recently deleted step, and keeps the edits made since. */
function selectRemovalOffer(state: RootState): UndoOffer | undefined {
  const {removals} = state.undo;
  if (removals.length === 0) {
    return undefined;
  }
  const [{testBefore, stepId}] = removals;
  if (!canRestoreSteps(selectTest(state, testBefore.id), removals)) {
    return undefined;
  }
  return {
    message: translate('editor.undo.deleted', {
      count: removals.length,
      number: getStepIndex(testBefore, stepId) + 1,
    }),
    testBefore,
    undoEdit: undoRemovals,
  };
}

/** The last replacement can be undone while the steps and the drawing are as it left them. */
function selectReplacementOffer(state: RootState): UndoOffer | undefined {
  const replacement = state.undo.replacements.at(-1);
  if (!replacement) {
    return undefined;
  }
  const {message, testBefore, bodyAfter} = replacement;
  const {steps, drawing} = selectTestBody(state, testBefore.id);
  if (steps !== bodyAfter.steps || drawing !== bodyAfter.drawing) {
    return undefined;
  }
  return {
    message,
    testBefore,
    undoEdit: undoReplacement,
  };
}

export function selectUndoOffer(
  state: RootState,
  kind: UndoKind,
): UndoOffer | undefined {
  return kind === 'removals'
    ? selectRemovalOffer(state)
    : selectReplacementOffer(state);
}
