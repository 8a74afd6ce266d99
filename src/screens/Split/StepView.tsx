import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import {useState, type ComponentProps, type ReactElement} from 'react';
import {Keyboard, View} from 'react-native';

import {ArenaTapArea} from 'components/arena/Arena/ArenaTapArea';
import {Button} from 'components/controls/Button';
import {Chip} from 'components/controls/Chip';
import {IconButton} from 'components/controls/IconButton';
import {TextField} from 'components/controls/TextField';
import {Panel} from 'components/layout/Panel';
import {GaitPicker} from 'components/steps/GaitPicker';
import {MAX_STEP_TEXT_LENGTH} from 'domain/limits';
import {findStepProblems} from 'domain/steps/findStepProblems';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useLayoutSize} from 'hooks/useLayoutSize';
import {translate} from 'i18n';
import {formatMarkers, formatStepProblem} from 'i18n/format';
import {layoutStyles} from 'theme';

import {CorrectionsMenu} from './CorrectionsMenu';
import {CorrectionsRow} from './CorrectionsRow';
import {SplitArena} from './SplitArena';
import {StepNumbers} from './StepNumbers';
import {styles} from './styles';

/** Separates what the keyboard leaves of a phone from the whole of a short one. */
const MIN_FULL_HEIGHT = 440;

/** Pages through the steps. With the keyboard open, only the highlighted step, its text and paging remain. */
export function StepView(
  props: ComponentProps<typeof CorrectionsMenu>,
): ReactElement {
  const {viewModel} = props;
  const {steps, selectedIndex, firstNumber, snapsToFigures, selectStep} =
    viewModel;
  const [size, handleLayout] = useLayoutSize();
  const [isTyping, setIsTyping] = useState(false);
  const hasFullHeight =
    !isTyping || size === undefined || size.height >= MIN_FULL_HEIGHT;
  const step = steps[selectedIndex];
  const isLastStep = selectedIndex === steps.length - 1;
  const textProblem = findStepProblems(step).text;
  useAnnouncement(
    `${translate('steps.number', {number: firstNumber + selectedIndex})}, ${formatMarkers(step.markers)}`,
  );

  return (
    <View onLayout={handleLayout} style={layoutStyles.fillColumn}>
      <SplitArena viewModel={viewModel}>
        {hasFullHeight ? (
          <StepNumbers
            steps={steps}
            firstNumber={firstNumber}
            selectedIndex={selectedIndex}
            onSelect={selectStep}
          />
        ) : (
          <ArenaTapArea onTap={() => Keyboard.dismiss()} />
        )}
      </SplitArena>
      {hasFullHeight && (
        <Chip
          role="switch"
          label={translate('split.tidy')}
          icon={snapsToFigures ? Check : WandSparkles}
          isChecked={snapsToFigures}
          onPress={viewModel.toggleSnapping}
          style={styles.tidy}
        />
      )}
      <Panel>
        {hasFullHeight && (
          <CorrectionsRow
            viewModel={viewModel}
            onCorrectMarkers={props.onCorrectMarkers}
          />
        )}
        <TextField
          label={translate('steps.text')}
          isLabelInline
          value={viewModel.typedText ?? step.text}
          placeholder={step.text}
          error={textProblem && formatStepProblem(textProblem)}
          lengthLimit={MAX_STEP_TEXT_LENGTH}
          returnKeyType="done"
          onFocus={() => setIsTyping(true)}
          onBlur={() => setIsTyping(false)}
          onChangeText={viewModel.setText}
        />
        {hasFullHeight && (
          <GaitPicker value={step.gait} onChange={viewModel.setGait} />
        )}
        <View style={layoutStyles.row}>
          <IconButton
            variant="outlined"
            label={translate('steps.previous')}
            isRepeatable
            icon={ChevronLeft}
            isDisabled={selectedIndex === 0}
            onPress={() => selectStep(selectedIndex - 1)}
          />
          <IconButton
            variant="outlined"
            label={translate('steps.next')}
            isRepeatable
            icon={ChevronRight}
            isDisabled={isLastStep}
            onPress={() => selectStep(selectedIndex + 1)}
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
