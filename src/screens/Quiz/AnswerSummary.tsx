import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import {Touchable} from 'components/controls/Touchable';
import {Text} from 'components/layout/Text';
import {StepSummary} from 'components/steps/StepSummary';
import type {ResolvedStep} from 'domain/steps/resolveSteps';
import type {QuizAnswer} from 'domain/study/types';
import {cardStyles, layoutStyles, sizes} from 'theme';

import {formatAnswerLabel, formatGiven, formatResult} from './formatAnswer';
import {getResultColor, ResultIcon} from './ResultIcon';
import {styles} from './styles';

interface Props {
  answer: QuizAnswer;
  /** Every step of the test. */
  steps: ResolvedStep[];
  onPress?(): void;
}

/** A list row with a step and how it was answered. */
export const AnswerSummary = memo(
  ({answer, steps, onPress}: Props): ReactElement => {
    const stepIndex = steps.findIndex(step => step.id === answer.stepId);
    const rowProps = {
      accessible: true,
      'aria-label': formatAnswerLabel(answer, steps[stepIndex], stepIndex + 1),
      style: cardStyles.card,
    };
    const content = (
      <>
        <View style={layoutStyles.row}>
          <StepSummary step={steps[stepIndex]} number={stepIndex + 1} />
        </View>
        <View style={[layoutStyles.row, styles.summaryResult]}>
          <ResultIcon answer={answer} size={sizes.smallIcon} />
          <Text
            variant="label"
            color={getResultColor(answer)}
            style={layoutStyles.fill}>
            {answer.correct ? formatResult(answer) : formatGiven(answer)}
          </Text>
        </View>
      </>
    );

    return onPress ? (
      <Touchable {...rowProps} onPress={onPress}>
        {content}
      </Touchable>
    ) : (
      <View {...rowProps}>{content}</View>
    );
  },
);
