import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import Scissors from 'lucide-react-native/icons/scissors';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/controls/Button';
import {
  Dialog,
  type DialogAction,
  type DialogContent,
} from 'components/layout/Dialog';
import {buildSplitDialog} from 'components/steps/SplitDialog/buildSplitDialog';
import {listSplitPoints} from 'domain/editing/splitStep';
import {translate} from 'i18n';
import {formatMarkers} from 'i18n/format';
import {layoutStyles} from 'theme';

import {styles} from './styles';
import type {TestEditorViewModel} from './useTestEditorViewModel';

/** A step's menu, and the choice of letter that follows Split. */
export function StepMenu({
  viewModel,
}: {
  viewModel: TestEditorViewModel;
}): ReactElement {
  const {steps, arenaSize} = viewModel.test;
  const {onMove, onDelete} = viewModel.rowHandlers;
  const [splitDialog, setSplitDialog] = useState<DialogContent>();

  function handleClose(): void {
    setSplitDialog(undefined);
    viewModel.closeMenu();
  }

  function openSplitDialog(index: number): void {
    setSplitDialog(
      buildSplitDialog(listSplitPoints(steps[index], arenaSize), splitPoint => {
        handleClose();
        viewModel.splitAtPoint(index, splitPoint);
      }),
    );
  }

  function renderHalfWidthAction(action: DialogAction): ReactElement {
    return (
      <Button
        {...action}
        onPress={() => {
          handleClose();
          action.onPress();
        }}
        style={styles.halfWidthButton}
      />
    );
  }

  function buildMenu(index: number): DialogContent {
    const {id, markers} = viewModel.resolvedSteps[index];
    return {
      title: translate('steps.number', {number: index + 1}),
      message: formatMarkers(markers),
      body: (
        <>
          <View style={layoutStyles.buttonRow}>
            {renderHalfWidthAction({
              label: translate('editor.list.moveUp'),
              icon: ArrowUp,
              isDisabled: index === 0,
              onPress: () => onMove(id, index - 1),
            })}
            {renderHalfWidthAction({
              label: translate('editor.list.moveDown'),
              icon: ArrowDown,
              isDisabled: index === steps.length - 1,
              onPress: () => onMove(id, index + 1),
            })}
          </View>
          <View style={layoutStyles.buttonRow}>
            {renderHalfWidthAction({
              label: translate('editor.list.redraw'),
              icon: Pencil,
              onPress: () => viewModel.startDrawing({stepId: id, isNew: false}),
            })}
            {renderHalfWidthAction({
              label: translate('steps.split'),
              icon: Scissors,
              onPress: () => openSplitDialog(index),
            })}
          </View>
        </>
      ),
      actions: [
        {
          label: translate('editor.list.insertAfter'),
          icon: Plus,
          onPress: () => viewModel.addStep(index + 1),
        },
        {
          label: translate('editor.list.drawAfter'),
          icon: PencilLine,
          onPress: () => viewModel.startDrawing({stepId: id, isNew: true}),
        },
        {
          label: translate('steps.join'),
          icon: Merge,
          isDisabled: index === 0,
          onPress: () => viewModel.joinWithPrevious(index),
        },
        {
          label: translate('common.delete'),
          icon: Trash,
          variant: 'destructive',
          onPress: () => onDelete(id),
        },
      ],
    };
  }

  const stepIndex = steps.findIndex(({id}) => id === viewModel.menuStepId);
  const menu = stepIndex >= 0 ? buildMenu(stepIndex) : undefined;
  return <Dialog content={splitDialog ?? menu} onClose={handleClose} />;
}
