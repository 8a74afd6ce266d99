import type {ArenaSize} from 'domain/arena/arenaLayout';
import type {Stroke} from 'domain/drawing/types';
import {changeArenaSize} from 'domain/dressageTest/changeArenaSize';
import {createTest, type TestContent} from 'domain/dressageTest/createTest';
import {createStep, insertSteps} from 'domain/dressageTest/editSteps';
import {
  recordQuizScore,
  recordStepReview,
} from 'domain/dressageTest/recordStudy';
import {getUniqueName, normalizeDetails} from 'domain/dressageTest/testDetails';
import {buildSummary} from 'domain/dressageTest/testSummary';
import type {
  DressageTest,
  StepContent,
  TestDetails,
} from 'domain/dressageTest/types';
import {mapDrawingToArena} from 'domain/splitDraft/mapDrawingToArena';
import type {SuggestText} from 'domain/steps/types';
import {EMPTY_DRAFT} from 'domain/splitDraft/reconcileDraft';
import type {QuizAttempt} from 'domain/study/types';
import type {TestBody, TestChange} from 'repositories/testRepository';

import {openTest} from './loadThunks';
import {selectSummaries, selectTest, selectTestBody} from './testSelectors';
import {testChanged} from './testsSlice';
import type {AppThunk} from './types';

type DrawingChange = Pick<TestChange, 'strokes' | 'splitDraft'>;

function getTimestamp(): string {
  return new Date().toISOString();
}

/** Stores `test` and `otherRecords` as one change. */
function saveTest(
  test: DressageTest,
  otherRecords?: Omit<TestChange, 'summary' | 'steps'>,
): AppThunk {
  return (dispatch, getState) => {
    const haveStepsChanged =
      test.steps !== getState().tests.bodies[test.id]?.steps;
    dispatch(
      testChanged({
        ...otherRecords,
        summary: buildSummary(test, getTimestamp()),
        steps: haveStepsChanged ? test.steps : undefined,
      }),
    );
  };
}

/** Applies `edit`, a change to the details or the steps, to an open test. */
export function editTest(
  testId: string,
  edit: (test: DressageTest) => DressageTest,
  drawingChange?: DrawingChange,
): AppThunk {
  return (dispatch, getState) => {
    const test = selectTest(getState(), testId);
    const editedTest = edit(test);
    if (editedTest !== test) {
      // An undo brings back its own `updatedAt`.
      const updatedAt =
        editedTest.updatedAt === test.updatedAt
          ? getTimestamp()
          : editedTest.updatedAt;
      dispatch(saveTest({...editedTest, updatedAt}, drawingChange));
    }
  };
}

export function addTest(
  details: TestDetails,
  strokes?: Stroke[],
): AppThunk<DressageTest> {
  return dispatch => {
    const test = createTest(
      {...normalizeDetails(details), steps: []},
      getTimestamp(),
    );
    dispatch(saveTest(test, {strokes}));
    return test;
  };
}

/** Adds a duplicate or an import, under a name that no other test has. */
export function addTestCopy(
  content: TestContent,
  drawing?: DrawingChange,
): AppThunk<DressageTest> {
  return (dispatch, getState) => {
    const takenNames = selectSummaries(getState()).map(summary => summary.name);
    const test = createTest(
      {...content, name: getUniqueName(content.name, takenNames)},
      getTimestamp(),
    );
    dispatch(saveTest(test, drawing));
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
    const {strokes, splitDraft} = selectTestBody(getState(), testId);
    return dispatch(
      addTestCopy(
        {...selectTest(getState(), testId), importedFromCode: undefined},
        {strokes, splitDraft},
      ),
    );
  };
}

/** An unreadable record is empty in `body`, and is left untouched. */
function mapReadableDrawing(
  body: TestBody,
  fromSize: ArenaSize,
  toSize: ArenaSize,
): DrawingChange {
  const drawing = mapDrawingToArena(body, fromSize, toSize);
  if (!body.drawingProblem) {
    return drawing;
  }
  return drawing.strokes.length > 0 ? {strokes: drawing.strokes} : {};
}

/** Every marker of the test must exist in `details.arenaSize`: see `findBlockingSteps`. */
export function saveDetails(
  testId: string,
  details: TestDetails,
  suggestText: SuggestText,
): AppThunk {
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
    const body = selectTestBody(getState(), testId);
    const drawingChange =
      arenaSize === test.arenaSize
        ? undefined
        : mapReadableDrawing(body, test.arenaSize, arenaSize);
    dispatch(
      editTest(
        testId,
        () => ({...changeArenaSize(test, arenaSize, suggestText), name, notes}),
        drawingChange,
      ),
    );
  };
}

export function saveDrawing(
  testId: string,
  drawingChange: DrawingChange,
): AppThunk {
  return (dispatch, getState) =>
    dispatch(saveTest(selectTest(getState(), testId), drawingChange));
}

/** Appends `steps` and empties the drawing that they came from. */
export function saveDrawingAsSteps(
  testId: string,
  steps: StepContent[],
): AppThunk {
  return editTest(
    testId,
    test => insertSteps(test, test.steps.length, steps.map(createStep)),
    {strokes: [], splitDraft: EMPTY_DRAFT},
  );
}

export function saveStepReview(testId: string, stepId: string): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      saveTest(
        recordStepReview(
          selectTest(getState(), testId),
          stepId,
          getTimestamp(),
        ),
      ),
    );
}

export function saveQuizAttempt(attempt: QuizAttempt): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      saveTest(
        recordQuizScore(
          selectTest(getState(), attempt.testId),
          attempt.scorePct,
          getTimestamp(),
        ),
        {attempt},
      ),
    );
}
