import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from 'components/layout/Text';
import type {ResolvedStep} from 'domain/steps/resolveSteps';
import type {QuizAnswer} from 'domain/study/types';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {formatMarkers} from 'i18n/format';
import {formatGaitSummary, formatStepText} from 'i18n/formatStep';
import {layoutStyles} from 'theme';

import {formatAnswerLabel, formatGiven, formatResult} from './formatAnswer';
import {ResultIcon} from './ResultIcon';
import {styles} from './styles';

const ICON_SIZE = 32;

interface Props {
  answer: QuizAnswer;
  step: ResolvedStep;
  number: number;
}

export function Reveal({answer, step, number}: Props): ReactElement {
  const label = formatAnswerLabel(answer, step, number);
  useAnnouncement(label);

  return (
    <View accessible aria-label={label} style={styles.reveal}>
      <ResultIcon answer={answer} size={ICON_SIZE} />
      <View style={layoutStyles.fill}>
        <View style={[layoutStyles.wrappingRow, styles.revealHeading]}>
          <Text variant="heading">{formatResult(answer)}</Text>
          <Text variant="title" color="highlight" style={styles.revealMarkers}>
            {formatMarkers(step.markers)}
          </Text>
        </View>
        {!answer.correct && answer.given.length > 0 && (
          <Text variant="label" color="error">
            {formatGiven(answer)}
          </Text>
        )}
        <Text variant="caption" color="secondaryText">
          {formatGaitSummary(step)} · {formatStepText(step)}
        </Text>
      </View>
    </View>
  );
}
