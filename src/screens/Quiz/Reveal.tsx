import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from 'components/layout/Text';
import {StepDescription} from 'components/steps/StepDescription';
import {StudyCard} from 'components/steps/StudyCard';
import type {MarkedAnswer} from 'domain/study/markAnswer';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {translate} from 'i18n';
import {layoutStyles, sizes, useScreenClass} from 'theme';

import {formatAnswerLabel, formatGiven, formatResult} from './formatAnswer';
import {getResultColor, ResultIcon} from './ResultIcon';
import {styles} from './styles';

/** The card with the result of an answer and the whole step. */
export function Reveal({answer}: {answer: MarkedAnswer}): ReactElement {
  const {isShort} = useScreenClass();
  const color = getResultColor(answer);
  const label = formatAnswerLabel(answer);
  useAnnouncement(label);

  return (
    <StudyCard
      borderColor={color}
      dialogTitle={translate('steps.number', {number: answer.stepNumber})}>
      <View accessible aria-label={label} style={!isShort && styles.reveal}>
        <View style={[layoutStyles.wrappingRow, styles.revealHeading]}>
          <ResultIcon answer={answer} size={sizes.icon} />
          <Text variant="heading" color={color}>
            {formatResult(answer)}
          </Text>
          {!answer.correct && answer.given.length > 0 && (
            <Text variant="label" color="secondaryText" style={styles.given}>
              {answer.differsOnlyInLetters
                ? translate('study.quiz.onlyLettersDiffer')
                : formatGiven(answer)}
            </Text>
          )}
        </View>
        <StepDescription step={answer.step} />
        {answer.differsOnlyInLetters && (
          <Text variant="caption" color="secondaryText">
            {formatGiven(answer)}. {translate('study.quiz.lettersHint')}.
          </Text>
        )}
      </View>
    </StudyCard>
  );
}
