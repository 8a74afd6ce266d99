import Scissors from 'lucide-react-native/icons/scissors';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Sketchboard} from 'components/arena/Sketchboard';
import {ArenaSizePicker} from 'components/controls/ArenaSizePicker';
import {Button} from 'components/controls/Button';
import {TestNameField} from 'components/controls/TestDetailsFields';
import {Dialog, type DialogContent} from 'components/layout/Dialog';
import {translate} from 'i18n';
import {layoutStyles} from 'theme';

import {useFreeSketchboardViewModel} from './useFreeSketchboardViewModel';

export function FreeSketchboardScreen(): ReactElement {
  const viewModel = useFreeSketchboardViewModel();
  const {form, leaveGuard, startNaming, saveAsTest} = viewModel;
  const {arenaSize} = form.details;
  const saveLabel = translate('sketchboard.free.saveAsTest');

  const nameDialog: DialogContent = {
    title: saveLabel,
    body: (
      <>
        <TestNameField form={form} autoFocus onSubmitEditing={saveAsTest} />
        <Button
          variant="primary"
          label={translate('sketchboard.splitIntoSteps')}
          icon={Scissors}
          onPress={saveAsTest}
        />
      </>
    ),
  };
  const leaveDialog: DialogContent = {
    title: translate('sketchboard.free.leaveTitle'),
    message: translate('sketchboard.free.leaveMessage'),
    actions: [
      {label: saveLabel, variant: 'primary', onPress: startNaming},
      {
        label: translate('common.discard'),
        variant: 'destructive',
        onPress: leaveGuard.confirmLeave,
      },
    ],
    closeLabel: translate('sketchboard.free.keepDrawing'),
  };
  const isDialogOpen = viewModel.isNaming || leaveGuard.isConfirmationOpen;
  const dialog = viewModel.isNaming ? nameDialog : leaveDialog;

  return (
    <>
      <Sketchboard
        {...viewModel.boardOptions}
        title={translate('sketchboard.free.title')}
        drawAction={
          <View style={layoutStyles.row}>
            <ArenaSizePicker
              value={arenaSize}
              onChange={viewModel.changeArenaSize}
              isCompact
            />
            <Button
              variant="gradient"
              label={saveLabel}
              onPress={startNaming}
              style={layoutStyles.fill}
            />
          </View>
        }
      />
      <Dialog
        content={isDialogOpen ? dialog : undefined}
        onClose={viewModel.closeDialog}
      />
    </>
  );
}
