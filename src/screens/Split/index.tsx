import Scissors from 'lucide-react-native/icons/scissors';
import Undo from 'lucide-react-native/icons/undo-2';
import {useState, type ReactElement} from 'react';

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
import {useSplitViewModel} from './useSplitViewModel';

export function SplitScreen(props: ScreenProps<'Split'>): ReactElement {
  const {isTablet} = useScreenClass();
  const viewModel = useSplitViewModel(props);
  const {steps, hasProposals} = viewModel;
  const [correction, setCorrection] = useState<
    'correctMarkers' | 'changeFigure'
  >();
  const closeCorrection = (): void => setCorrection(undefined);
  useBackOverride(correction !== undefined, closeCorrection);

  if (correction) {
    const CorrectionView =
      correction === 'correctMarkers' ? MarkersView : FigureView;
    return (
      <Screen isNarrow>
        <Header title={translate(`split.${correction}`)} />
        <CorrectionView viewModel={viewModel} onClose={closeCorrection} />
      </Screen>
    );
  }

  const stepList = (
    <StepList
      steps={steps}
      firstNumber={viewModel.firstNumber}
      selectedIndex={viewModel.selectedIndex}
      onSelect={viewModel.selectStep}
    />
  );
  return (
    <Screen avoidsKeyboard>
      <Header
        title={translate('split.title', {count: steps.length})}
        action={
          <IconButton
            label={translate('common.undo')}
            isRepeatable
            icon={Undo}
            isDisabled={!viewModel.canUndo}
            onPress={viewModel.undo}
          />
        }
      />
      {steps.length > 0 ? (
        <TwoPane side={isTablet && stepList}>
          <StepView
            viewModel={viewModel}
            onCorrectMarkers={() => setCorrection('correctMarkers')}
            onChangeFigure={() => setCorrection('changeFigure')}
          />
        </TwoPane>
      ) : (
        <EmptyState
          icon={Scissors}
          title={translate('split.emptyTitle')}
          message={translate(
            hasProposals ? 'split.allRemovedMessage' : 'split.tooShortMessage',
          )}>
          <Button
            variant="primary"
            label={translate('split.backToDrawing')}
            onPress={props.navigation.goBack}
          />
          {hasProposals && (
            <Button
              label={translate('split.restart')}
              onPress={viewModel.restart}
            />
          )}
        </EmptyState>
      )}
    </Screen>
  );
}
