import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/controls/Button';
import {Text} from 'components/layout/Text';
import {MarkerField} from 'components/steps/MarkerField';
import {translate} from 'i18n';

import {FieldLabel} from './FieldLabel';
import {LineStyleFields} from './LineStyleFields';
import {styles} from './styles';
import type {StepEditorViewModel} from './useStepEditorViewModel';

interface Props {
  viewModel: StepEditorViewModel;
  onRedraw(): void;
}

/** The step's markers, the source of its path, and its colour and dash. */
export function PathControls({
  viewModel: {form, pathChanges},
  onRedraw,
}: Props): ReactElement {
  const {draft, stepIndex, previousSteps, changeDraft} = form;
  const endLetter = previousSteps.at(-1)?.markers.at(-1);
  return (
    <View style={styles.pathControls}>
      <FieldLabel text={translate('steps.markers')} />
      <MarkerField
        markers={draft.markers}
        error={form.getError('markers')}
        onChange={pathChanges.setMarkers}
      />
      {endLetter && (
        <Text variant="caption" color="highlight">
          {translate('editor.step.previousEnd', {
            number: stepIndex,
            letter: endLetter,
          })}
        </Text>
      )}
      <Button
        label={translate('editor.redraw.title')}
        icon={Pencil}
        onPress={onRedraw}
        style={styles.pathButton}
      />
      {draft.drawnPath && (
        <Button
          label={translate('editor.step.useMarkerPath')}
          onPress={pathChanges.restoreGeneratedPath}
          style={styles.pathButton}
        />
      )}
      <LineStyleFields
        color={draft.color}
        dash={draft.dash}
        onChange={changeDraft}
      />
    </View>
  );
}
