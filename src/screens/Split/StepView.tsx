import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState, type ReactElement} from 'react';
import {Keyboard, View} from 'react-native';

import {ArenaTapArea} from 'components/arena/Arena/ArenaTapArea';
import {Button} from 'components/controls/Button';
import {IconButton} from 'components/controls/IconButton';
import {Panel} from 'components/layout/Panel';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useLayoutSize} from 'hooks/useLayoutSize';
import {translate} from 'i18n';
import {formatMarkers} from 'i18n/format';
import {layoutStyles, useScreenClass} from 'theme';

import {CorrectionsMenu} from './CorrectionsMenu';
import {GroupingBar} from './GroupingBar';
import {PartsRow} from './PartsRow';
import {SelectionRail} from './SelectionRail';
import {SplitArena} from './SplitArena';
import {StepNumbers} from './StepNumbers';
import {StepText} from './StepText';
import {styles} from './styles';
import type {MainViewProps} from './types';

/** Separates the height of a phone above its keyboard from the whole height of a short phone. */
const MIN_FULL_HEIGHT = 490;

/** Pages through the steps. Above a keyboard, only the selected step's line, its text and the buttons remain. */
export function StepView(props: MainViewProps): ReactElement {
  const {viewModel} = props;
  const {steps, previewSteps, stepIndex, firstNumber, selectStep} = viewModel;
  const {isShort} = useScreenClass();
  const [size, handleLayout] = useLayoutSize();
  const [isTyping, setIsTyping] = useState(false);
  const hasFullHeight =
    !isTyping || size === undefined || size.height >= MIN_FULL_HEIGHT;
  useAnnouncement(
    `${translate('steps.number', {number: firstNumber + stepIndex})}, ${formatMarkers(steps[stepIndex].markers)}`,
  );

  return (
    <View
      testID="step-view"
      onLayout={handleLayout}
      style={layoutStyles.fillColumn}>
      {hasFullHeight && <GroupingBar viewModel={viewModel} />}
      <View style={layoutStyles.fillRow}>
        <SplitArena viewModel={viewModel}>
          {hasFullHeight ? (
            <StepNumbers
              steps={previewSteps}
              firstNumber={firstNumber}
              selectedIndex={stepIndex}
              onSelect={selectStep}
            />
          ) : (
            <ArenaTapArea onTap={() => Keyboard.dismiss()} />
          )}
        </SplitArena>
        {hasFullHeight && <SelectionRail viewModel={viewModel} />}
      </View>
      <Panel style={(isShort || !hasFullHeight) && styles.compactPanel}>
        {hasFullHeight && <PartsRow {...props} />}
        <StepText
          viewModel={viewModel}
          showsNumber={!hasFullHeight}
          onFocusChange={setIsTyping}
        />
        <View style={layoutStyles.row}>
          <IconButton
            variant="outlined"
            label={translate('steps.previous')}
            isRepeatable
            icon={ChevronLeft}
            isDisabled={stepIndex === 0}
            onPress={() => selectStep(stepIndex - 1)}
          />
          <IconButton
            variant="outlined"
            label={translate('steps.next')}
            isRepeatable
            icon={ChevronRight}
            isDisabled={stepIndex === steps.length - 1}
            onPress={() => selectStep(stepIndex + 1)}
          />
          <CorrectionsMenu {...props} />
          <Button
            variant="primary"
            label={translate('split.save', {count: steps.length})}
            onPress={viewModel.saveSteps}
            style={layoutStyles.fill}
          />
        </View>
      </Panel>
    </View>
  );
}
