import Merge from 'lucide-react-native/icons/merge';
import Scissors from 'lucide-react-native/icons/scissors';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {Chip} from 'components/controls/Chip';
import {Touchable} from 'components/controls/Touchable';
import {Dialog} from 'components/layout/Dialog';
import {buildSplitLetterDialog} from 'components/layout/Dialog/buildSplitLetterDialog';
import {Text} from 'components/layout/Text';
import {StepBadge} from 'components/steps/StepBadge';
import {listSplitLetters} from 'domain/steps/splitStep';
import {translate} from 'i18n';
import {formatMarkers} from 'i18n/format';
import {layoutStyles, useScreenClass} from 'theme';

import {styles} from './styles';
import type {SplitViewModel} from './useSplitViewModel';

/** The selected step's number and markers, Join previous and Split. */
export function CorrectionsRow({
  viewModel,
  onCorrectMarkers,
}: {
  viewModel: SplitViewModel;
  onCorrectMarkers(): void;
}): ReactElement {
  // Without icons the row stays on one line, which leaves a short screen more arena.
  const {isShort} = useScreenClass();
  const [isSplitting, setIsSplitting] = useState(false);
  const {steps, selectedIndex, firstNumber, stepContext} = viewModel;
  const step = steps[selectedIndex];
  const markersText = formatMarkers(step.markers);

  function handleSplit(passIndex: number): void {
    setIsSplitting(false);
    viewModel.splitAtPass(passIndex);
  }

  return (
    <View style={layoutStyles.wrappingRow}>
      <Touchable
        aria-label={`${translate('steps.markers')}: ${markersText}`}
        accessibilityHint={translate('split.correctMarkers')}
        onPress={onCorrectMarkers}
        style={styles.markersButton}>
        <StepBadge number={firstNumber + selectedIndex} color={step.color} />
        <Text
          variant="markers"
          color="highlight"
          numberOfLines={2}
          style={layoutStyles.fill}>
          {markersText}
        </Text>
      </Touchable>
      <View style={layoutStyles.row}>
        <Chip
          label={translate('steps.join')}
          icon={isShort ? undefined : Merge}
          isDisabled={selectedIndex === 0}
          onPress={viewModel.joinWithPrevious}
        />
        <Chip
          label={translate('steps.split')}
          icon={isShort ? undefined : Scissors}
          onPress={() => setIsSplitting(true)}
        />
      </View>
      <Dialog
        content={
          isSplitting
            ? buildSplitLetterDialog(
                listSplitLetters(step, stepContext.arenaSize),
                handleSplit,
              )
            : undefined
        }
        onClose={() => setIsSplitting(false)}
      />
    </View>
  );
}
