import type {ReactElement} from 'react';
import {FlatList} from 'react-native';

import {Text} from 'components/layout/Text';
import type {MarkedAnswer} from 'domain/study/markAnswer';
import {translate} from 'i18n';
import {layoutStyles} from 'theme';

import {AnswerSummary} from './AnswerSummary';
import {styles} from './styles';

/** The tablet's side pane: the answers so far, with the latest at the top. */
export function AnswerHistory({
  answers,
}: {
  answers: MarkedAnswer[];
}): ReactElement {
  return (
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
        renderItem={({item}) => <AnswerSummary answer={item} />}
        ListEmptyComponent={
          <Text color="secondaryText" style={styles.listMessage}>
            {translate('study.quiz.noAnswers')}
          </Text>
        }
      />
    </>
  );
}
