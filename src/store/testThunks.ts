import {EMPTY_DRAWING, type Drawing} from 'domain/drawing/drawing';
import {mapDrawingToArena} from 'domain/drawing/mapDrawingToArena';
import {changeArenaSize} from 'domain/dressageTest/changeArenaSize';
import {createTest, type TestContent} from 'domain/dressageTest/createTest';
import {insertSteps} from 'domain/dressageTest/editSteps';
import {getUniqueName, normalizeDetails} from 'domain/dressageTest/testDetails';
import {buildSummary} from 'domain/dressageTest/testSummary';
import type {DressageTest, TestDetails} from 'domain/dressageTest/types';
import type {Step} from 'domain/steps/types';
import {recordQuizScore, recordStepReview} from 'domain/study/recordStudy';
import type {QuizAttempt, ReviewScope} from 'domain/study/types';
import {translate} from 'i18n';
import type {TestBody, TestChange} from 'repositories/testRepository';

import {openTest} from './loadThunks';
import {selectSummaries, selectTest, selectTestBody} from './testSelectors';
import {testChanged} from './testsSlice';
import type {AppThunk} from './types';
import {stepsReplaced, type Replacement} from './undoSlice';

function getTimestamp(): string {
  return new Date().toISOString();
}

/** Stores `test` and `otherRecords` as one change. */
function saveTest(
  test: DressageTest,
  otherRecords?: Omit<TestChange, 'summary' | 'steps'>,
): AppThunk {
  return (dispatch, getState) => {
    const body: TestBody | undefined = getState().tests.bodies[test.id];
    const drawing = otherRecords?.drawing ?? body?.drawing ?? EMPTY_DRAWING;
    dispatch(
      testChanged({
        ...otherRecords,
        summary: buildSummary(test, drawing.steps, getTimestamp()),
        steps: test.steps === body?.steps ? undefined : test.steps,
      }),
    );
  };
}

/** Applies `edit`, a change to the details or the steps, to an open test. */
export function editTest(
  testId: string,
  edit: (test: DressageTest) => DressageTest,
  drawing?: Drawing,
): AppThunk {
  return (dispatch, getState) => {
    const test = selectTest(getState(), testId);
    const editedTest = edit(test);
    if (editedTest !== test) {
      // An undo restores its own `updatedAt`.
      const updatedAt =
        editedTest.updatedAt === test.updatedAt
          ? getTimestamp()
          : editedTest.updatedAt;
      dispatch(saveTest({...editedTest, updatedAt}, {drawing}));
    }
  };
}

export type EditNotice = Pick<Replacement, 'message' | 'isRoutine'>;

/** Applies `edit`, a change to the steps, and offers to undo it. */
export function editTestWithUndo(
  testId: string,
  edit: (test: DressageTest) => DressageTest,
  notice: EditNotice,
  drawing?: Drawing,
): AppThunk {
  return (dispatch, getState) => {
    const testBefore = selectTest(getState(), testId);
    const drawingBefore = drawing && selectTestBody(getState(), testId).drawing;
    dispatch(editTest(testId, edit, drawing));
    const bodyAfter = selectTestBody(getState(), testId);
    if (bodyAfter.steps !== testBefore.steps) {
      dispatch(
        stepsReplaced({...notice, testBefore, drawingBefore, bodyAfter}),
      );
    }
  };
}

export function addTest(
  details: TestDetails,
  drawing?: Drawing,
): AppThunk<DressageTest> {
  return dispatch => {
    const test = createTest(
      {...normalizeDetails(details), steps: []},
      getTimestamp(),
    );
    dispatch(saveTest(test, {drawing}));
    return test;
  };
}

/** Adds a duplicate or an import, under a name that no other test has. */
export function addTestCopy(
  content: TestContent,
  drawing?: Drawing,
): AppThunk<DressageTest> {
  return (dispatch, getState) => {
    const takenNames = selectSummaries(getState()).map(summary => summary.name);
    const test = createTest(
      {...content, name: getUniqueName(content.name, takenNames)},
      getTimestamp(),
    );
    dispatch(saveTest(test, {drawing}));
    return test;
  };
}

/** Resolves to the copy, or to undefined when the test cannot be opened. */
export function duplicateTest(
  testId: string,
): AppThunk<Promise<DressageTest | undefined>> {
  return async (dispatch, getState) => {
    const problem = await dispatch(openTest(testId));
    if (problem) {
      return undefined;
    }
    const {drawing} = selectTestBody(getState(), testId);
    return dispatch(
      addTestCopy(
        {...selectTest(getState(), testId), importedFromCode: undefined},
        drawing,
      ),
    );
  };
}

/** No step may need editing for `details.arenaSize`: see `findBlockingSteps`. */
export function saveDetails(testId: string, details: TestDetails): AppThunk {
  return (dispatch, getState) => {
    const test = selectTest(getState(), testId);
    const {name, notes, arenaSize} = normalizeDetails(details);
    if (
      name === test.name &&
      notes === test.notes &&
      arenaSize === test.arenaSize
    ) {
      return;
    }
    const {drawing, drawingProblem} = selectTestBody(getState(), testId);
    const movesStrokes =
      arenaSize !== test.arenaSize && drawing.steps.length > 0;
    dispatch(
      editTest(
        testId,
        () => ({...changeArenaSize(test, arenaSize), name, notes}),
        // An unreadable record is left untouched, unless the readable strokes must move.
        drawingProblem && !movesStrokes
          ? undefined
          : mapDrawingToArena(drawing, test.arenaSize, arenaSize),
      ),
    );
  };
}

export function saveDrawing(testId: string, drawing: Drawing): AppThunk {
  return (dispatch, getState) =>
    dispatch(saveTest(selectTest(getState(), testId), {drawing}));
}

/** Appends `steps` and empties the drawing that they came from. */
export function saveDrawingAsSteps(testId: string, steps: Step[]): AppThunk {
  return (dispatch, getState) => {
    const startIndex = selectTest(getState(), testId).steps.length;
    const message = translate('editor.undo.added', {
      count: steps.length,
      number: startIndex + 1,
    });
    dispatch(
      editTestWithUndo(
        testId,
        test => insertSteps(test, startIndex, steps),
        {message, isRoutine: true},
        EMPTY_DRAWING,
      ),
    );
  };
}

/** Stores a change to the study progress, which leaves the steps and the thumbnail as they are. */
function saveProgress(
  {steps: _steps, ...metadata}: DressageTest,
  attempt?: QuizAttempt,
): AppThunk {
  return (dispatch, getState) => {
    const summary = {
      ...getState().tests.summaries[metadata.id],
      ...metadata,
      lastUsedAt: getTimestamp(),
    };
    dispatch(testChanged({summary, attempt}));
  };
}

export function saveStepReview(
  testId: string,
  stepId: string,
  scope: ReviewScope,
): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      saveProgress(
        recordStepReview(
          selectTest(getState(), testId),
          stepId,
          scope,
          getTimestamp(),
        ),
      ),
    );
}

export function saveQuizAttempt(attempt: QuizAttempt): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      saveProgress(
        recordQuizScore(
          selectTest(getState(), attempt.testId),
          attempt.scorePct,
          getTimestamp(),
        ),
        attempt,
      ),
    );
}
