import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Merge from 'lucide-react-native/icons/merge';
import Plus from 'lucide-react-native/icons/plus';
import Scissors from 'lucide-react-native/icons/scissors';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';

import {Dialog, type DialogContent} from 'components/layout/Dialog';
import {buildSplitLetterDialog} from 'components/layout/Dialog/buildSplitLetterDialog';
import {listSplitLetters} from 'domain/steps/splitStep';
import {translate} from 'i18n';
import {formatMarkers} from 'i18n/format';

import type {TestEditorViewModel} from './useTestEditorViewModel';

interface Props {
  viewModel: TestEditorViewModel;
  /** The menu is open while this is set. */
  stepId: string | undefined;
  onClose(): void;
}

/** A step's menu, and the choice of letter that follows Split. */
export function StepMenu({viewModel, stepId, onClose}: Props): ReactElement {
  const {steps, arenaSize} = viewModel.test;
  const [splitDialog, setSplitDialog] = useState<DialogContent>();

  function handleClose(): void {
    setSplitDialog(undefined);
    onClose();
  }

  function buildSplitDialog(index: number): DialogContent {
    return buildSplitLetterDialog(
      listSplitLetters(steps[index], arenaSize),
      passIndex => {
        handleClose();
        viewModel.splitAtPass(index, passIndex);
      },
    );
  }

  function buildMenu(index: number): DialogContent {
    const {id, markers} = steps[index];
    return {
      title: translate('steps.number', {number: index + 1}),
      message: formatMarkers(markers),
      actions: [
        {
          label: translate('editor.list.insertAfter'),
          icon: Plus,
          onPress: () => viewModel.addStep(index + 1),
        },
        {
          label: translate('steps.join'),
          icon: Merge,
          isDisabled: index === 0,
          onPress: () => viewModel.joinWithPrevious(index),
        },
        {
          label: translate('steps.split'),
          icon: Scissors,
          onPress: () => setSplitDialog(buildSplitDialog(index)),
        },
        {
          label: translate('editor.list.moveUp'),
          icon: ArrowUp,
          isDisabled: index === 0,
          onPress: () => viewModel.reorderStep(id, index - 1),
        },
        {
          label: translate('editor.list.moveDown'),
          icon: ArrowDown,
          isDisabled: index === steps.length - 1,
          onPress: () => viewModel.reorderStep(id, index + 1),
        },
        {
          label: translate('common.delete'),
          icon: Trash,
          variant: 'destructive',
          onPress: () => viewModel.deleteStep(id),
        },
      ],
    };
  }

  const stepIndex = steps.findIndex(({id}) => id === stepId);
  const menu = stepIndex >= 0 ? buildMenu(stepIndex) : undefined;
  return <Dialog content={splitDialog ?? menu} onClose={handleClose} />;
}
