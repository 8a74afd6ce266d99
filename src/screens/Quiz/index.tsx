import type {ReactElement} from 'react';

import {NoStepsScreen} from 'components/steps/NoStepsScreen';
import {translate} from 'i18n';
import type {ScreenProps} from 'navigation/types';

import {QuestionView} from './QuestionView';
import {ScoreView} from './ScoreView';
import {StartView} from './StartView';
import {useQuizViewModel} from './useQuizViewModel';

export function QuizScreen(props: ScreenProps<'Quiz'>): ReactElement {
  const quiz = useQuizViewModel(props);
  const {test, attempt, stepIndex} = quiz;

  if (test.steps.length === 0) {
    return (
      <NoStepsScreen
        testId={test.id}
        title={translate('study.quiz.title')}
        message={translate('study.quiz.noSteps')}
      />
    );
  }
  if (!attempt) {
    return <StartView quiz={quiz} />;
  }
  return stepIndex < test.steps.length ? (
    <QuestionView quiz={quiz} answers={attempt.answers} />
  ) : (
    <ScoreView quiz={quiz} answers={attempt.answers} />
  );
}
