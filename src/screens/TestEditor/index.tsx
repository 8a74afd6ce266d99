import FileText from 'lucide-react-native/icons/file-text';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import {useDeferredValue, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import useLatestCallback from 'use-latest-callback';

import {Button} from 'components/controls/Button';
import {IconButton} from 'components/controls/IconButton';
import {EmptyState} from 'components/layout/EmptyState';
import {Header} from 'components/layout/Header';
import {Screen} from 'components/layout/Screen';
import {Snackbar} from 'components/layout/Snackbar';
import {TwoPane} from 'components/layout/TwoPane';
import type {Step} from 'domain/dressageTest/types';
import {translate} from 'i18n';
import type {ScreenProps} from 'navigation/types';
import {layoutStyles, useScreenClass} from 'theme';

import {SortableSteps} from './SortableSteps';
import {StepMenu} from './StepMenu';
import {TestArena} from './TestArena';
import {useTestEditorViewModel} from './useTestEditorViewModel';

const NO_STEPS: Step[] = [];

export function TestEditorScreen(
  props: ScreenProps<'TestEditor'>,
): ReactElement {
  const {isTablet} = useScreenClass();
  const viewModel = useTestEditorViewModel(props);
  const {test, selectedStepId, undoMessage, selectStep} = viewModel;
  const [menuStepId, setMenuStepId] = useState<string>();
  const hasSteps = test.steps.length > 0;
  // The list is the slowest part to render, so it follows the rest of the screen.
  const listedSteps = useDeferredValue(test.steps, NO_STEPS);

  const handleEdit = useLatestCallback(viewModel.editStep);
  const handleMove = useLatestCallback(viewModel.reorderStep);
  const handleDelete = useLatestCallback(viewModel.deleteStep);
  const handleOpenMenu = useLatestCallback((stepId: string) => {
    selectStep(stepId);
    setMenuStepId(stepId);
  });

  const listPane = (
    <>
      <View style={layoutStyles.fill}>
        {hasSteps && listedSteps.length > 0 && (
          <SortableSteps
            steps={listedSteps}
            selectedStepId={isTablet ? selectedStepId : undefined}
            onSelect={selectStep}
            onEdit={handleEdit}
            onOpenMenu={handleOpenMenu}
            onMove={handleMove}
            onDelete={handleDelete}
          />
        )}
        {!hasSteps && (
          <EmptyState
            icon={ListOrdered}
            title={translate('editor.list.emptyTitle')}
            message={translate('editor.list.emptyMessage')}
          />
        )}
      </View>
      {undoMessage !== undefined && (
        <Snackbar
          message={undoMessage}
          actionLabel={translate('common.undo')}
          onAction={viewModel.undoEdit}
        />
      )}
      <Button
        variant="primary"
        label={translate('editor.list.addStep')}
        icon={Plus}
        onPress={() => viewModel.addStep(test.steps.length)}
      />
    </>
  );

  return (
    <Screen>
      <Header
        title={translate('editor.list.title')}
        action={
          <IconButton
            label={translate('tests.detail.writtenView')}
            icon={FileText}
            isDisabled={!hasSteps}
            onPress={viewModel.openWrittenView}
          />
        }
      />
      {isTablet ? (
        <TwoPane side={listPane}>
          <TestArena test={test} selectedStepId={selectedStepId} />
        </TwoPane>
      ) : (
        listPane
      )}
      <StepMenu
        viewModel={viewModel}
        stepId={menuStepId}
        onClose={() => setMenuStepId(undefined)}
      />
    </Screen>
  );
}
