import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Arena} from 'components/arena/Arena';
import {Button} from 'components/controls/Button';
import {TestDetailsFields} from 'components/controls/TestDetailsFields';
import {DiscardChangesDialog} from 'components/layout/DiscardChangesDialog';
import {FormScreen} from 'components/layout/FormScreen';
import {translate} from 'i18n';
import {layoutStyles} from 'theme';

import {useNewTestViewModel} from './useNewTestViewModel';

export function NewTestScreen(): ReactElement {
  const {form, leaveGuard, createAndOpen} = useNewTestViewModel();
  const footer = (
    <View style={layoutStyles.buttonRow}>
      <Button
        label={translate('tests.form.stepByStep')}
        icon={ListOrdered}
        onPress={() => createAndOpen('TestEditor')}
        style={layoutStyles.fill}
      />
      <Button
        variant="primary"
        label={translate('tests.form.drawPath')}
        icon={Pencil}
        onPress={() => createAndOpen('TestSketchboard')}
        style={layoutStyles.fill}
      />
    </View>
  );
  return (
    <>
      <FormScreen title={translate('tests.form.newTitle')} footer={footer}>
        <TestDetailsFields form={form} focusesName />
        <Arena
          arenaSize={form.details.arenaSize}
          style={layoutStyles.landscapeArena}
        />
      </FormScreen>
      <DiscardChangesDialog leaveGuard={leaveGuard} />
    </>
  );
}
