import type {ReactElement} from 'react';
import {FlatList, View} from 'react-native';

import {Button} from 'components/controls/Button';
import {Header} from 'components/layout/Header';
import {Screen} from 'components/layout/Screen';
import {Text} from 'components/layout/Text';
import {TwoPane} from 'components/layout/TwoPane';
import type {MarkedAnswer} from 'domain/study/markAnswer';
import {translate} from 'i18n';
import {layoutStyles, useScreenClass} from 'theme';

import {AnswerSummary} from './AnswerSummary';
import {ScoreOverview} from './ScoreOverview';
import {styles} from './styles';
import type {QuizViewModel} from './useQuizViewModel';

const INITIAL_ROW_COUNTS = {phone: 4, tablet: 8};

interface Props {
  quiz: QuizViewModel;
  answers: MarkedAnswer[];
}

/** Lists the missed steps, or every step when none was missed. */
export function ScoreView({quiz, answers}: Props): ReactElement {
  const {isTablet} = useScreenClass();
  const missedAnswers = answers.filter(answer => !answer.correct);
  const count = missedAnswers.length;
  const isPerfect = count === 0;
  const closeAction = {
    label: translate('common.done'),
    onPress: quiz.closeQuiz,
  };
  const reviewAction = {
    label: translate('study.score.reviewMissed', {count}),
    onPress: () => quiz.reviewSteps(missedAnswers.map(({stepId}) => stepId)),
  };

  const overview = <ScoreOverview test={quiz.test} answers={answers} />;
  const listHeader = (
    <>
      {!isTablet && overview}
      <Text role="heading" variant="heading" style={styles.listHeading}>
        {isPerfect
          ? translate('study.quiz.answers')
          : translate('study.score.missed', {count})}
      </Text>
    </>
  );
  const results = (
    <>
      <FlatList
        data={isPerfect ? answers : missedAnswers}
        initialNumToRender={INITIAL_ROW_COUNTS[isTablet ? 'tablet' : 'phone']}
        keyExtractor={answer => answer.stepId}
        contentContainerStyle={layoutStyles.column}
        ListHeaderComponent={listHeader}
        renderItem={({item}) => (
          <AnswerSummary
            answer={item}
            onPress={
              item.correct ? undefined : () => quiz.reviewSteps([item.stepId])
            }
          />
        )}
      />
      <View style={layoutStyles.buttonRow}>
        <Button
          label={translate('study.score.retry')}
          onPress={quiz.startQuiz}
          style={layoutStyles.fill}
        />
        {!isPerfect && <Button {...closeAction} style={layoutStyles.fill} />}
      </View>
      <Button
        variant="gradient"
        {...(isPerfect ? closeAction : reviewAction)}
      />
    </>
  );

  return (
    <Screen>
      <Header title={translate('study.score.title')} />
      {isTablet ? <TwoPane side={results}>{overview}</TwoPane> : results}
    </Screen>
  );
}
