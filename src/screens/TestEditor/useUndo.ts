import {useEffect, useState} from 'react';

import {
  canAddSteps,
  getStepIndex,
  restoreStep,
  revertSteps,
} from 'domain/dressageTest/editSteps';
import type {DressageTest, Step} from 'domain/dressageTest/types';
import {translate} from 'i18n';
import {useAppDispatch} from 'store/hooks';
import {editTest} from 'store/testThunks';

const UNDO_TIMEOUT_MS = 5000;

interface Removal {
  testBefore: DressageTest;
  stepId: string;
}

/** A move, a join or a split. */
interface Replacement {
  message: string;
  testBefore: DressageTest;
  stepsAfter: Step[];
}

/** `removals` are in the order that they were made. */
type UndoableEdit = {removals: Removal[]} | Replacement;

interface Undo {
  /** Undefined while there is nothing to undo. */
  message: string | undefined;
  recordRemoval(removal: Removal): void;
  recordReplacement(replacement: Replacement): void;
  undoEdit(): void;
}

function canRevert(test: DressageTest, edit: UndoableEdit): boolean {
  return 'removals' in edit
    ? canAddSteps(test, edit.removals.length)
    : test.steps === edit.stepsAfter;
}

function revertEdit(test: DressageTest, edit: UndoableEdit): DressageTest {
  return 'removals' in edit
    ? edit.removals.reduceRight(
        (current, {testBefore, stepId}) =>
          restoreStep(current, testBefore, stepId),
        test,
      )
    : revertSteps(test, edit.testBefore);
}

function formatEdit(edit: UndoableEdit): string {
  if (!('removals' in edit)) {
    return edit.message;
  }
  const [{testBefore, stepId}] = edit.removals;
  return translate('editor.list.deleted', {
    count: edit.removals.length,
    number: getStepIndex(testBefore, stepId) + 1,
  });
}

/** Keeps the last move, join or split, or the last run of deletes, until the timeout. */
export function useUndo(test: DressageTest): Undo {
  const dispatch = useAppDispatch();
  const [lastEdit, setLastEdit] = useState<UndoableEdit>();
  const edit = lastEdit && canRevert(test, lastEdit) ? lastEdit : undefined;

  useEffect(() => {
    if (lastEdit) {
      const timer = setTimeout(() => setLastEdit(undefined), UNDO_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [lastEdit]);

  return {
    message: edit && formatEdit(edit),
    recordRemoval: removal =>
      setLastEdit(current => ({
        removals:
          current && 'removals' in current
            ? [...current.removals, removal]
            : [removal],
      })),
    recordReplacement: setLastEdit,
    undoEdit: () => {
      setLastEdit(undefined);
      if (edit) {
        dispatch(editTest(test.id, current => revertEdit(current, edit)));
      }
    },
  };
}
