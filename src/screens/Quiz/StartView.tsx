import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import {Button} from 'components/controls/Button';
import {Header} from 'components/layout/Header';
import {Screen} from 'components/layout/Screen';
import {Text} from 'components/layout/Text';
import {TwoPane} from 'components/layout/TwoPane';
import {translate} from 'i18n';
import {useScreenClass} from 'theme';

import {ModePicker} from './ModePicker';
import {Overview} from './Overview';
import {styles} from './styles';
import type {QuizViewModel} from './useQuizViewModel';

export function StartView({quiz}: {quiz: QuizViewModel}): ReactElement {
  const {isTablet} = useScreenClass();
  const {name, arenaSize, steps, lastScorePct} = quiz.test;

  const overview = (
    <Overview arenaSize={arenaSize}>
      <View style={styles.introduction}>
        <Text variant="title" isCentered>
          {name}
        </Text>
        <Text variant="label" color="highlight" isCentered>
          {translate('steps.count', {count: steps.length})}
          {lastScorePct !== undefined &&
            ` · ${translate('tests.detail.lastScore', {scorePct: lastScorePct})}`}
        </Text>
        <Text color="secondaryText" isCentered>
          {translate('study.quiz.rules')}
        </Text>
      </View>
    </Overview>
  );
  const controls = (
    <>
      <ScrollView>
        {!isTablet && overview}
        <ModePicker value={quiz.mode} onChange={quiz.selectMode} />
      </ScrollView>
      <Button
        variant="gradient"
        label={translate('study.quiz.start')}
        onPress={quiz.startQuiz}
      />
    </>
  );

  return (
    <Screen>
      <Header title={translate('study.quiz.title')} />
      {isTablet ? <TwoPane side={controls}>{overview}</TwoPane> : controls}
    </Screen>
  );
}
