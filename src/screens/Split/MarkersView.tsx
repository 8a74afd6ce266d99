import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {MarkerPicker} from 'components/arena/MarkerPicker';
import {Button} from 'components/controls/Button';
import {Panel} from 'components/layout/Panel';
import {MarkerField} from 'components/steps/MarkerField';
import {findStepProblems} from 'domain/steps/findStepProblems';
import {translate} from 'i18n';
import {formatStepProblem} from 'i18n/format';
import {layoutStyles} from 'theme';

import {SplitArena} from './SplitArena';
import type {SplitViewModel} from './useSplitViewModel';

/** Corrects the selected step's markers. Its line stays as drawn. */
export function MarkersView({
  viewModel,
  onClose,
}: {
  viewModel: SplitViewModel;
  onClose(): void;
}): ReactElement {
  const step = viewModel.steps[viewModel.selectedIndex];
  const [markers, setMarkers] = useState(step.markers);
  const problem = findStepProblems({...step, markers}).markers;

  function handleDone(): void {
    if (markers !== step.markers) {
      viewModel.setMarkers(markers);
    }
    onClose();
  }

  return (
    <>
      <SplitArena viewModel={viewModel} hidesLetters>
        <MarkerPicker
          selectedLetters={markers}
          onPick={letter => setMarkers([...markers, letter])}
        />
      </SplitArena>
      <Panel>
        <MarkerField
          markers={markers}
          error={
            problem === 'tooManyMarkers'
              ? formatStepProblem(problem)
              : undefined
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
      </Panel>
    </>
  );
}
