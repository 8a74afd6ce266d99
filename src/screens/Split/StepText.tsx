import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {TextField} from 'components/controls/TextField';
import {Text} from 'components/layout/Text';
import {MAX_STEP_TEXT_LENGTH} from 'domain/limits';
import {findStepProblems} from 'domain/steps/findStepProblems';
import {translate} from 'i18n';
import {formatMarkers, formatStepProblem} from 'i18n/format';
import {formatGaitSummary, formatStepText} from 'i18n/formatStep';

import {styles} from './styles';
import type {SplitViewModel} from './useSplitViewModel';

interface Props {
  viewModel: SplitViewModel;
  showsNumber: boolean;
  onFocusChange(isFocused: boolean): void;
}

/** The selected step's markers, gait summary and text field. */
export function StepText({
  viewModel,
  showsNumber,
  onFocusChange,
}: Props): ReactElement {
  const {drawing, steps, stepIndex, firstNumber, inputText} = viewModel;
  const step = steps[stepIndex];
  const problem = findStepProblems(drawing.steps[stepIndex]).text;
  const text = formatStepText(step);
  const isSuggested = (inputText ?? step.typedText) === undefined;
  const [touchedStepId, setTouchedStepId] = useState<string>();
  // Next keeps the field focused, so `selectTextOnFocus` does not reach the next step's suggestion.
  const isReachedByPaging =
    touchedStepId !== undefined && touchedStepId !== step.id;

  function handleFocus(): void {
    setTouchedStepId(step.id);
    onFocusChange(true);
  }

  function handleBlur(): void {
    setTouchedStepId(undefined);
    onFocusChange(false);
    viewModel.endTyping();
  }

  return (
    <View style={styles.stepText}>
      {!problem && (
        <Text
          testID="step-summary"
          variant="caption"
          color="secondaryText"
          numberOfLines={2}>
          {showsNumber && (
            <Text variant="label">
              {translate('steps.number', {number: firstNumber + stepIndex})}
              {'  '}
            </Text>
          )}
          <Text variant="label" color="highlight">
            {formatMarkers(step.markers)}
          </Text>
          {'  '}
          {formatGaitSummary(step)}
        </Text>
      )}
      <TextField
        label={translate('steps.text')}
        isLabelInline
        multiline
        fillsHeight
        value={inputText ?? text}
        placeholder={text}
        selectTextOnFocus={isSuggested}
        selection={
          isSuggested && isReachedByPaging
            ? {start: 0, end: text.length}
            : undefined
        }
        error={problem && formatStepProblem(problem)}
        lengthLimit={MAX_STEP_TEXT_LENGTH}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        blurOnSubmit
        onFocus={handleFocus}
        onTouchStart={() => setTouchedStepId(step.id)}
        onBlur={handleBlur}
        onChangeText={viewModel.setText}
      />
    </View>
  );
}
