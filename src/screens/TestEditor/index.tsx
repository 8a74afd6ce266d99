import FileText from 'lucide-react-native/icons/file-text';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {DrawStepView} from 'components/arena/DrawStepView';
import {Button} from 'components/controls/Button';
import {IconButton} from 'components/controls/IconButton';
import {EmptyState} from 'components/layout/EmptyState';
import {Header} from 'components/layout/Header';
import {Screen} from 'components/layout/Screen';
import {TwoPane} from 'components/layout/TwoPane';
import {translate} from 'i18n';
import type {ScreenProps} from 'navigation/types';
import {layoutStyles, useScreenClass} from 'theme';

import {SortableSteps} from './SortableSteps';
import {StepMenu} from './StepMenu';
import {styles} from './styles';
import {TestArena} from './TestArena';
import {useTestEditorViewModel} from './useTestEditorViewModel';

export function TestEditorScreen(
  props: ScreenProps<'TestEditor'>,
): ReactElement {
  const {isTablet} = useScreenClass();
  const viewModel = useTestEditorViewModel(props);
  const {test, resolvedSteps, selectedStepId, drawTarget} = viewModel;
  const {steps, arenaSize} = test;
  const hasSteps = steps.length > 0;

  const listPane = (
    <>
      <View style={layoutStyles.fill}>
        {hasSteps ? (
          <SortableSteps
            steps={resolvedSteps}
            selectedStepId={isTablet ? selectedStepId : undefined}
            handlers={viewModel.rowHandlers}
          />
        ) : (
          <EmptyState
            icon={ListOrdered}
            title={translate('editor.list.emptyTitle')}
            message={translate('editor.list.emptyMessage')}
          />
        )}
      </View>
      <Button
        variant="primary"
        label={translate('editor.list.addStep')}
        icon={Plus}
        onPress={() => viewModel.addStep(steps.length)}
      />
    </>
  );

  return (
    <>
      <View aria-hidden={drawTarget !== undefined} style={layoutStyles.fill}>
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
              <TestArena
                arenaSize={arenaSize}
                steps={resolvedSteps}
                selectedStepId={selectedStepId}
              />
            </TwoPane>
          ) : (
            listPane
          )}
          <StepMenu viewModel={viewModel} />
        </Screen>
      </View>
      {/* An overlay, so that the list keeps its scroll position. */}
      {drawTarget && (
        <View style={[StyleSheet.absoluteFill, styles.drawing]}>
          <DrawStepView
            title={translate(
              drawTarget.isNew
                ? 'editor.list.drawTitle'
                : 'editor.list.redrawTitle',
              {number: drawTarget.stepIndex + 1},
            )}
            context={{
              arenaSize,
              previousSteps: steps.slice(0, drawTarget.stepIndex),
            }}
            oldStep={
              drawTarget.isNew ? undefined : resolvedSteps[drawTarget.stepIndex]
            }
            onDone={parts => viewModel.finishDrawing(drawTarget, parts)}
            onClose={viewModel.closeDrawing}
          />
        </View>
      )}
    </>
  );
}
