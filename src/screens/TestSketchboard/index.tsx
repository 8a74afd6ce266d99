import Scissors from 'lucide-react-native/icons/scissors';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';

import {Sketchboard} from 'components/arena/Sketchboard';
import {Button} from 'components/controls/Button';
import {EmptyState} from 'components/layout/EmptyState';
import {Header} from 'components/layout/Header';
import {Screen} from 'components/layout/Screen';
import {translate} from 'i18n';
import type {ScreenProps} from 'navigation/types';

import {useTestSketchboardViewModel} from './useTestSketchboardViewModel';

export function TestSketchboardScreen(
  props: ScreenProps<'TestSketchboard'>,
): ReactElement {
  const {
    test,
    boardOptions,
    drawingProblem,
    saveReadableDrawing,
    splitIntoSteps,
  } = useTestSketchboardViewModel(props);

  if (drawingProblem) {
    const hasStrokes = boardOptions.drawing.steps.length > 0;
    const scope = hasStrokes ? 'correctionsProblem' : 'drawingProblem';
    return (
      <Screen>
        <Header title={test.name} />
        <EmptyState
          icon={TriangleAlert}
          title={translate(`storage.${scope}.title`)}
          message={translate(`storage.${scope}.${drawingProblem}`)}>
          <Button
            label={translate(`storage.${scope}.replace`)}
            onPress={saveReadableDrawing}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Sketchboard
      // After Split into steps the board starts again, on the first new step. After its Undo, in Draw.
      key={`${boardOptions.initialStepIndex}/${test.steps.length}`}
      {...boardOptions}
      title={test.name}
      drawAction={
        <Button
          variant="gradient"
          label={translate('sketchboard.splitIntoSteps')}
          icon={Scissors}
          onPress={splitIntoSteps}
        />
      }
    />
  );
}
