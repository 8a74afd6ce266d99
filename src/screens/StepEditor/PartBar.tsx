import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Chip} from 'components/controls/Chip';
import {IconButton} from 'components/controls/IconButton';
import {ErrorText} from 'components/layout/ErrorText';
import {PartChips} from 'components/steps/PartChips';
import {translate} from 'i18n';
import {layoutStyles} from 'theme';

import type {StepForm} from './useStepForm';

/** Selects, adds and removes the step's parts. */
export function PartBar({form}: {form: StepForm}): ReactElement {
  const {groups, selectedIndex, selectPart, addPart, removePart} =
    form.partEditor;
  return (
    <>
      <View style={layoutStyles.row}>
        <View style={layoutStyles.fill}>
          <PartChips
            parts={groups.map(([part]) => part)}
            stopsByPart={groups.map(group => group.slice(1))}
            selectedIndex={selectedIndex}
            onSelect={selectPart}>
            <Chip
              label={translate('editor.step.addPart')}
              icon={Plus}
              isDisabled={!form.resolvedStep}
              onPress={addPart}
            />
          </PartChips>
        </View>
        {groups.length > 1 && (
          <IconButton
            label={translate('editor.step.removePart', {
              number: selectedIndex + 1,
            })}
            icon={Trash}
            onPress={removePart}
          />
        )}
      </View>
      <ErrorText message={form.getError('parts')} />
    </>
  );
}
