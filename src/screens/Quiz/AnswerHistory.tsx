import {memo, type ReactElement} from 'react';
import {FlatList} from 'react-native';

import {Text} from 'components/layout/Text';
import type {ResolvedStep} from 'domain/steps/resolveSteps';
import type {QuizAnswer} from 'domain/study/types';
import {translate} from 'i18n';
import {layoutStyles} from 'theme';

import {AnswerSummary} from './AnswerSummary';
import {styles} from './styles';

interface Props {
  answers: QuizAnswer[];
  steps: ResolvedStep[];
}

/** The tablet's side pane: the answers so far, with the latest at the top. */
export const AnswerHistory = memo(({answers, steps}: Props): ReactElement => (
  <>
    <Text role="heading" variant="heading" style={styles.listHeading}>
      {translate('study.quiz.answers')}
    </Text>
    <FlatList
      data={[...answers].reverse()}
      windowSize={3}
      keyboardShouldPersistTaps="always"
      keyExtractor={answer => answer.stepId}
      contentContainerStyle={layoutStyles.column}
      renderItem={({item}) => <AnswerSummary answer={item} steps={steps} />}
      ListEmptyComponent={
        <Text color="secondaryText" style={styles.listMessage}>
          {translate('study.quiz.noAnswers')}
        </Text>
      }
    />
  </>
));
