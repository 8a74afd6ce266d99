import isEqual from 'fast-deep-equal';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {MarkerPicker} from 'components/arena/MarkerPicker';
import {Button} from 'components/controls/Button';
import {MarkerField} from 'components/steps/MarkerField';
import {findFirstStepProblem} from 'domain/steps/findStepProblems';
import {translate} from 'i18n';
import {formatStepProblem} from 'i18n/format';
import {layoutStyles} from 'theme';

import {CorrectionLayout} from './CorrectionLayout';
import {SplitArena} from './SplitArena';
import type {SubviewProps} from './types';

/** Respells the selected step, or moves its ends. */
export function MarkersView({viewModel, onClose}: SubviewProps): ReactElement {
  const step = viewModel.steps[viewModel.stepIndex];
  const [markers, setMarkers] = useState(step.markers);
  const problem = findFirstStepProblem({parts: [{kind: 'travel', markers}]});

  function handleDone(): void {
    if (isEqual(markers, step.markers) || viewModel.setMarkers(markers)) {
      onClose();
    }
  }

  const arena = (
    <SplitArena viewModel={viewModel} hidesLetters>
      <MarkerPicker
        selectedLetters={markers}
        onPick={letter => setMarkers([...markers, letter])}
      />
    </SplitArena>
  );
  return (
    <CorrectionLayout arena={arena}>
      <MarkerField
        markers={markers}
        error={
          problem === 'tooManyMarkers' ? formatStepProblem(problem) : undefined
        }
        onChange={setMarkers}
      />
      <View style={layoutStyles.buttonRow}>
        <Button
          label={translate('common.cancel')}
          onPress={onClose}
          style={layoutStyles.fill}
        />
        <Button
          variant="primary"
          label={translate('common.done')}
          isDisabled={problem !== undefined}
          onPress={handleDone}
          style={layoutStyles.fill}
        />
      </View>
    </CorrectionLayout>
  );
}
