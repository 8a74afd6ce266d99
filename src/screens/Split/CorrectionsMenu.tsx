import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Hand from 'lucide-react-native/icons/hand';
import MapPin from 'lucide-react-native/icons/map-pin';
import MoveDown from 'lucide-react-native/icons/move-down';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';

import {IconButton} from 'components/controls/IconButton';
import {
  Dialog,
  type DialogAction,
  type DialogContent,
} from 'components/layout/Dialog';
import {allowsCurvedFigure} from 'domain/steps/chooseFigure';
import {translate} from 'i18n';
import {formatMarkers} from 'i18n/format';

import type {SplitViewModel} from './useSplitViewModel';

interface Props {
  viewModel: SplitViewModel;
  onCorrectMarkers(): void;
  onChangeFigure(): void;
}

/** The button and menu for the corrections that have no chip of their own. */
export function CorrectionsMenu({
  viewModel,
  onCorrectMarkers,
  onChangeFigure,
}: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const {steps, selectedIndex, firstNumber, stepContext} = viewModel;

  function buildMenu(): DialogContent {
    const step = steps[selectedIndex];
    const allowsFigure =
      step.path !== undefined &&
      allowsCurvedFigure(step, stepContext.arenaSize);
    const figureAction: DialogAction = {
      label: translate('split.changeFigure'),
      icon: CircleDashed,
      onPress: onChangeFigure,
    };
    return {
      title: translate('steps.number', {number: firstNumber + selectedIndex}),
      message: formatMarkers(step.markers),
      actions: [
        {
          label: translate('split.correctMarkers'),
          icon: MapPin,
          onPress: onCorrectMarkers,
        },
        ...(allowsFigure ? [figureAction] : []),
        {
          label: translate('split.addHalt'),
          icon: Hand,
          onPress: () => viewModel.addStepAfter('halt'),
        },
        {
          label: translate('split.addReinBack'),
          icon: MoveDown,
          onPress: () => viewModel.addStepAfter('reinBack'),
        },
        {
          label: translate('split.remove'),
          icon: Trash,
          variant: 'destructive',
          onPress: viewModel.removeStep,
        },
      ],
    };
  }

  return (
    <>
      <IconButton
        variant="outlined"
        label={translate('split.more')}
        icon={Ellipsis}
        onPress={() => setIsOpen(true)}
      />
      <Dialog
        content={isOpen ? buildMenu() : undefined}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
