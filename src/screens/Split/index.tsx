import Scissors from 'lucide-react-native/icons/scissors';
import Undo from 'lucide-react-native/icons/undo-2';
import {useState, type ReactElement} from 'react';

import {DrawStepView} from 'components/arena/DrawStepView';
import {Button} from 'components/controls/Button';
import {IconButton} from 'components/controls/IconButton';
import {EmptyState} from 'components/layout/EmptyState';
import {Header} from 'components/layout/Header';
import {Screen} from 'components/layout/Screen';
import {TwoPane} from 'components/layout/TwoPane';
import {StepList} from 'components/steps/StepList';
import {useBackOverride} from 'hooks/useBackOverride';
import {translate} from 'i18n';
import type {ScreenProps} from 'navigation/types';
import {useScreenClass} from 'theme';

import {FigureView} from './FigureView';
import {MarkersView} from './MarkersView';
import {StepView} from './StepView';
import type {SubviewName} from './types';
import {useSplitViewModel} from './useSplitViewModel';

export function SplitScreen(props: ScreenProps<'Split'>): ReactElement {
  const {isTablet} = useScreenClass();
  const viewModel = useSplitViewModel(props);
  const {steps, stepIndex, firstNumber} = viewModel;
  const [subviewName, setSubviewName] = useState<SubviewName>();
  const closeSubview = (): void => setSubviewName(undefined);
  // `DrawStepView` handles Back itself, to confirm before it discards strokes.
  const isDrawing = subviewName === 'redraw' || subviewName === 'drawAfter';
  useBackOverride(subviewName !== undefined && !isDrawing, closeSubview);

  if (isDrawing) {
    const {stepContext, drawing, redrawStep, insertStep} = viewModel;
    const isRedraw = subviewName === 'redraw';
    const applyParts = isRedraw ? redrawStep : insertStep;
    const previousSteps = isRedraw
      ? stepContext.previousSteps
      : [...stepContext.previousSteps, drawing.steps[stepIndex]];
    return (
      <DrawStepView
        title={translate(`split.${subviewName}`)}
        context={{...stepContext, previousSteps}}
        oldStep={isRedraw ? steps[stepIndex] : undefined}
        onDone={parts => applyParts(parts) && closeSubview()}
        onClose={closeSubview}
      />
    );
  }

  const stepList = (
    <StepList
      steps={steps}
      firstNumber={firstNumber}
      selectedIndex={stepIndex}
      onSelect={index => {
        viewModel.selectStep(index);
        closeSubview();
      }}
    />
  );
  const undoButton = (
    <IconButton
      label={translate('common.undo')}
      isRepeatable
      icon={Undo}
      isDisabled={!viewModel.canUndo}
      onPress={viewModel.undoChange}
    />
  );

  if (subviewName) {
    const subviewProps = {viewModel, onClose: closeSubview};
    return (
      <Screen isNarrow={subviewName === 'allSteps'}>
        <Header
          title={translate(`split.${subviewName}`)}
          action={subviewName === 'changeFigure' && undoButton}
        />
        {subviewName === 'allSteps' && stepList}
        {subviewName === 'correctMarkers' && <MarkersView {...subviewProps} />}
        {subviewName === 'changeFigure' && <FigureView {...subviewProps} />}
      </Screen>
    );
  }

  return (
    <Screen avoidsKeyboard>
      <Header
        title={translate('split.title', {count: steps.length})}
        action={undoButton}
      />
      {steps.length > 0 ? (
        <TwoPane side={isTablet && stepList}>
          <StepView viewModel={viewModel} onOpen={setSubviewName} />
        </TwoPane>
      ) : (
        <EmptyState
          icon={Scissors}
          title={translate('split.emptyTitle')}
          message={translate('split.emptyMessage')}>
          <Button
            variant="primary"
            label={translate('split.backToDrawing')}
            onPress={props.navigation.goBack}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
