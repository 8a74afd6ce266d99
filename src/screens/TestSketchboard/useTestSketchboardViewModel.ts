import {useEffect} from 'react';

import type {SketchboardOptions} from 'components/arena/Sketchboard/useSketchboard';
import {useToast} from 'components/layout/Toast';
import type {DressageTest} from 'domain/dressageTest/types';
import {EMPTY_DRAFT} from 'domain/splitDraft/reconcileDraft';
import {translate} from 'i18n';
import type {ScreenProps} from 'navigation/types';
import type {RecordProblem} from 'repositories/recordFormat';
import {
  useAppDispatch,
  useAppSelector,
  useAppStore,
  useTest,
} from 'store/hooks';
import {selectStepProposals} from 'store/selectStepProposals';
import {selectTestBody} from 'store/testSelectors';
import {saveDrawing} from 'store/testThunks';

/** Lets a new stroke render before it is split. */
const SPLIT_DELAY_MS = 100;

interface TestSketchboardViewModel {
  test: DressageTest;
  boardOptions: SketchboardOptions;
  drawingProblem: RecordProblem | undefined;
  discardUnreadableDrawing(): void;
  splitIntoSteps(): void;
}

export function useTestSketchboardViewModel({
  navigation,
  route,
}: ScreenProps<'TestSketchboard'>): TestSketchboardViewModel {
  const {testId, savedStepIndex} = route.params;
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const showToast = useToast();
  const test = useTest(testId);
  const {strokes, drawingProblem} = useAppSelector(state =>
    selectTestBody(state, testId),
  );
  const initialSpeed = useAppSelector(state => state.settings.playbackSpeed);

  // Fills the selector's cache while the user draws, so that Split into steps opens at once.
  useEffect(() => {
    const timer = setTimeout(
      () => selectStepProposals(store.getState(), testId),
      SPLIT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [store, testId, strokes]);

  return {
    test,
    boardOptions: {
      steps: test.steps,
      strokes,
      initialMode: savedStepIndex === undefined ? 'draw' : 'step',
      initialStepIndex: savedStepIndex,
      initialSpeed,
      onStrokesChange: newStrokes =>
        dispatch(saveDrawing(testId, {strokes: newStrokes})),
    },
    drawingProblem,
    discardUnreadableDrawing: () =>
      dispatch(saveDrawing(testId, {strokes, splitDraft: EMPTY_DRAFT})),
    splitIntoSteps: () =>
      strokes.length > 0
        ? navigation.navigate('Split', {testId})
        : showToast(translate('sketchboard.drawFirst')),
  };
}
