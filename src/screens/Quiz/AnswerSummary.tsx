import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Touchable} from 'components/controls/Touchable';
import {Text} from 'components/layout/Text';
import {ThreeLineSummary} from 'components/steps/StepSummary/ThreeLineSummary';
import type {MarkedAnswer} from 'domain/study/markAnswer';
import {translate} from 'i18n';
import {cardStyles, layoutStyles, sizes} from 'theme';

import {formatAnswerLabel, formatGiven, formatResult} from './formatAnswer';
import {getResultColor, ResultIcon} from './ResultIcon';
import {styles} from './styles';

interface Props {
  answer: MarkedAnswer;
  onPress?(): void;
}

/** A list row with a step and how it was answered. */
export function AnswerSummary({answer, onPress}: Props): ReactElement {
  const rowProps = {
    accessible: true,
    'aria-label': formatAnswerLabel(answer),
    style: cardStyles.card,
  };
  const content = (
    <>
      <View style={layoutStyles.row}>
        <ThreeLineSummary step={answer.step} number={answer.stepNumber} />
      </View>
      <View style={[layoutStyles.row, styles.summaryResult]}>
        <ResultIcon answer={answer} size={sizes.smallIcon} />
        <View style={layoutStyles.fill}>
          <Text variant="label" color={getResultColor(answer)}>
            {answer.correct ? formatResult(answer) : formatGiven(answer)}
          </Text>
          {answer.differsOnlyInLetters && (
            <Text variant="caption" color="secondaryText">
              {translate('study.quiz.onlyLettersDiffer')}
            </Text>
          )}
        </View>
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
}
