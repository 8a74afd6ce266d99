import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MapPin from 'lucide-react-native/icons/map-pin';
import Palette from 'lucide-react-native/icons/palette';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';

import {IconButton} from 'components/controls/IconButton';
import {Dialog, type DialogContent} from 'components/layout/Dialog';
import {GaitSummary} from 'components/steps/GaitSummary';
import {PenPicker} from 'components/steps/PenPicker';
import {isCurvedFigure} from 'domain/figures/figureParameters';
import {isTravel} from 'domain/steps/parts';
import {translate} from 'i18n';
import {formatMarkers} from 'i18n/format';

import type {MainViewProps} from './types';

/** The button and menu for the corrections that have no control of their own. */
export function CorrectionsMenu({
  viewModel,
  onOpen,
}: MainViewProps): ReactElement {
  const [dialogName, setDialogName] = useState<'menu' | 'pen'>();
  const {steps, stepIndex, section, firstNumber} = viewModel;
  const step = steps[stepIndex];
  const travelSections = (section ? [section] : step.sections).filter(
    ({part}) => isTravel(part),
  );

  function openFigureView(): void {
    const {startIndex} =
      travelSections.find(({part}) => isCurvedFigure(part.figure)) ??
      travelSections[0];
    viewModel.selectStep(stepIndex, startIndex);
    onOpen('changeFigure');
  }

  const buildMenu = (): DialogContent => ({
    title: `${translate('steps.number', {number: firstNumber + stepIndex})} · ${formatMarkers(step.markers)}`,
    body: <GaitSummary step={step} />,
    actions: [
      {
        label: translate('split.correctMarkers'),
        icon: MapPin,
        onPress() {
          viewModel.selectStep(stepIndex);
          onOpen('correctMarkers');
        },
      },
      {
        label: translate('split.changeFigure'),
        icon: CircleDashed,
        isDisabled: travelSections.length === 0,
        onPress: openFigureView,
      },
      {
        label: translate('sketchboard.pen'),
        icon: Palette,
        isDisabled: travelSections.length === 0,
        onPress: () => setDialogName('pen'),
      },
      {
        label: translate('split.redraw'),
        icon: Pencil,
        onPress: () => onOpen('redraw'),
      },
      {
        label: translate('split.drawAfter'),
        icon: Plus,
        onPress: () => onOpen('drawAfter'),
      },
      {
        label: translate('split.remove'),
        icon: Trash,
        variant: 'destructive',
        onPress: viewModel.removeStep,
      },
    ],
  });

  const buildPenDialog = (): DialogContent => ({
    title: translate('sketchboard.pen'),
    body: (
      <PenPicker
        value={step.parts[travelSections[0].startIndex]}
        onChange={viewModel.setLineStyle}
      />
    ),
    actions: [
      {
        label: translate('split.gaitPen'),
        isDisabled: travelSections.every(({part}) => !part.lineStyle),
        onPress: () => viewModel.setLineStyle(undefined),
      },
    ],
    closeLabel: translate('common.done'),
  });

  return (
    <>
      <IconButton
        variant="outlined"
        label={translate('split.more')}
        icon={Ellipsis}
        onPress={() => setDialogName('menu')}
      />
      <Dialog
        content={
          dialogName && (dialogName === 'menu' ? buildMenu() : buildPenDialog())
        }
        onClose={() => setDialogName(undefined)}
      />
    </>
  );
}
