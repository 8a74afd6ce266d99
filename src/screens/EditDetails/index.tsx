import type {ReactElement} from 'react';

import {Button} from 'components/controls/Button';
import {TestDetailsFields} from 'components/controls/TestDetailsFields';
import {DiscardChangesDialog} from 'components/layout/DiscardChangesDialog';
import {FormScreen} from 'components/layout/FormScreen';
import {translate} from 'i18n';
import type {ScreenProps} from 'navigation/types';

import {BlockingStepList} from './BlockingStepList';
import {useEditDetailsViewModel} from './useEditDetailsViewModel';

export function EditDetailsScreen(
  props: ScreenProps<'EditDetails'>,
): ReactElement {
  const {form, leaveGuard, blockingSteps, canShrink, openStep, saveAndClose} =
    useEditDetailsViewModel(props);
  const isBlocked = blockingSteps.length > 0;
  const footer = (
    <Button
      variant="primary"
      label={translate(canShrink ? 'tests.arenaChange.shrink' : 'common.save')}
      isDisabled={isBlocked && !canShrink}
      onPress={saveAndClose}
    />
  );
  return (
    <>
      <FormScreen title={translate('tests.form.editTitle')} footer={footer}>
        <TestDetailsFields
          form={form}
          arenaNotice={
            isBlocked && (
              <BlockingStepList
                arenaSize={form.details.arenaSize}
                blockingSteps={blockingSteps}
                onOpen={openStep}
              />
            )
          }
        />
      </FormScreen>
      <DiscardChangesDialog leaveGuard={leaveGuard} />
    </>
  );
}
