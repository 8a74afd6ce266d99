import type {SketchboardOptions} from 'components/Sketchboard/useSketchboard';
import {useToast} from 'components/Toast';
import type {DressageTest} from 'domain/dressageTest/types';
import {EMPTY_DRAFT} from 'domain/splitDraft/reconcileDraft';
import {translate} from 'i18n';
import type {ScreenProps} from 'navigation/types';
import type {RecordProblem} from 'repositories/recordFormat';
import {useAppDispatch, useAppSelector, useTest} from 'store/hooks';
import {selectTestBody} from 'store/testSelectors';
import {saveDrawing} from 'store/testThunks';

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
  const showToast = useToast();
  const test = useTest(testId);
  const {strokes, drawingProblem} = useAppSelector(state =>
    selectTestBody(state, testId),
  );
  const initialSpeed = useAppSelector(state => state.settings.playbackSpeed);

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
