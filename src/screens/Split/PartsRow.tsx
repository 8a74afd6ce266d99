import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Merge from 'lucide-react-native/icons/merge';
import Scissors from 'lucide-react-native/icons/scissors';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {Touchable} from 'components/controls/Touchable';
import {Dialog} from 'components/layout/Dialog';
import {RailAction} from 'components/steps/GaitRail/RailButton';
import {PartChips} from 'components/steps/PartChips';
import {buildSplitDialog} from 'components/steps/SplitDialog/buildSplitDialog';
import {StepBadge} from 'components/steps/StepBadge';
import {listSplitPoints, type SplitPoint} from 'domain/editing/splitStep';
import {translate} from 'i18n';
import {colors, layoutStyles, spacing} from 'theme';

import {styles} from './styles';
import type {MainViewProps} from './types';

/** The selected step's number, which opens the list of all steps, its sections, Join and Split. */
export function PartsRow({viewModel, onOpen}: MainViewProps): ReactElement {
  const {drawing, steps, stepIndex, section, stepContext} = viewModel;
  const [splitPoints, setSplitPoints] = useState<SplitPoint[]>();
  const {id, color, sections} = steps[stepIndex];
  const number = viewModel.firstNumber + stepIndex;

  function toggleSection(index: number): void {
    viewModel.selectStep(
      stepIndex,
      sections[index] === section ? undefined : sections[index].startIndex,
    );
  }

  function handleSplit(splitPoint: SplitPoint): void {
    setSplitPoints(undefined);
    viewModel.splitAt(splitPoint);
  }

  return (
    <View style={styles.partsRow}>
      <Touchable
        aria-label={translate('split.allSteps')}
        onPress={() => onOpen('allSteps')}
        style={styles.numberButton}>
        <StepBadge number={number} color={color} />
        <ChevronDown size={spacing.md} color={colors.text} />
      </Touchable>
      <View style={layoutStyles.fill}>
        <PartChips
          key={id}
          parts={sections.map(({part}) => part)}
          selectedIndex={section && sections.indexOf(section)}
          onSelect={toggleSection}
        />
      </View>
      <RailAction
        aria-label={translate('steps.join')}
        label={
          stepIndex === 0
            ? translate('split.join')
            : translate('split.joinNumber', {number: number - 1})
        }
        icon={Merge}
        disabled={stepIndex === 0}
        onPress={viewModel.joinPrevious}
      />
      <RailAction
        label={translate('steps.split')}
        icon={Scissors}
        onPress={() =>
          setSplitPoints(
            listSplitPoints(drawing.steps[stepIndex], stepContext.arenaSize),
          )
        }
      />
      <Dialog
        content={splitPoints && buildSplitDialog(splitPoints, handleSplit)}
        onClose={() => setSplitPoints(undefined)}
      />
    </View>
  );
}
