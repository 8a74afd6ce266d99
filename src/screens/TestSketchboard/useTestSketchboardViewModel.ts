import type {SketchboardOptions} from 'components/arena/Sketchboard/useSketchboard';
import {useToast} from 'components/layout/Toast';
import type {DressageTest} from 'domain/dressageTest/types';
import {translate} from 'i18n';
import type {ScreenProps} from 'navigation/types';
import type {RecordProblem} from 'repositories/recordFormat';
import {useAppDispatch, useAppSelector, useFocusedSelector} from 'store/hooks';
import {selectDrawing, selectTest, selectTestBody} from 'store/testSelectors';
import {saveDrawing} from 'store/testThunks';

interface TestSketchboardViewModel {
  test: DressageTest;
  boardOptions: SketchboardOptions;
  drawingProblem: RecordProblem | undefined;
  /** Replaces the stored drawing with what could be read of it. */
  saveReadableDrawing(): void;
  splitIntoSteps(): void;
}

export function useTestSketchboardViewModel({
  navigation,
  route,
}: ScreenProps<'TestSketchboard'>): TestSketchboardViewModel {
  const {testId, savedStepIndex} = route.params;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const test = useFocusedSelector(state => selectTest(state, testId));
  const drawing = useFocusedSelector(state => selectDrawing(state, testId));
  const drawingProblem = useAppSelector(
    state => selectTestBody(state, testId).drawingProblem,
  );
  const initialSpeed = useAppSelector(state => state.settings.playbackSpeed);

  return {
    test,
    boardOptions: {
      arenaSize: test.arenaSize,
      savedSteps: test.steps,
      drawing,
      initialStepIndex: savedStepIndex,
      initialSpeed,
      onDrawingChange: newDrawing => dispatch(saveDrawing(testId, newDrawing)),
    },
    drawingProblem,
    saveReadableDrawing: () => dispatch(saveDrawing(testId, drawing)),
    splitIntoSteps: () =>
      drawing.steps.length > 0
        ? navigation.navigate('Split', {testId})
        : showToast(translate('sketchboard.drawFirst')),
  };
}
