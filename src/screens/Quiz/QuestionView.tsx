import CirclePlay from 'lucide-react-native/icons/circle-play';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/controls/Button';
import {IconButton} from 'components/controls/IconButton';
import {DiscardChangesDialog} from 'components/layout/DiscardChangesDialog';
import {Header} from 'components/layout/Header';
import {Screen} from 'components/layout/Screen';
import {TwoPane} from 'components/layout/TwoPane';
import {StepProgress} from 'components/steps/StepProgress';
import {StudyCard} from 'components/steps/StudyCard';
import type {MarkedAnswer} from 'domain/study/markAnswer';
import {translate} from 'i18n';
import {layoutStyles, useScreenClass, type ColorName} from 'theme';

import {AnswerField} from './AnswerField';
import {AnswerHistory} from './AnswerHistory';
import {Question} from './Question';
import {QuestionArena} from './QuestionArena';
import {getResultColor} from './ResultIcon';
import {Reveal} from './Reveal';
import {styles} from './styles';
import type {QuizViewModel} from './useQuizViewModel';

interface Props {
  quiz: QuizViewModel;
  answers: MarkedAnswer[];
}

export function QuestionView({quiz, answers}: Props): ReactElement {
  const {isTablet} = useScreenClass();
  const {steps, stepIndex} = quiz;
  const number = stepIndex + 1;
  const answer = answers.at(stepIndex);
  const isTyping = quiz.mode === 'type';
  const nextLabel = translate(
    number === steps.length ? 'study.quiz.seeScore' : 'steps.next',
  );

  function getStepColor(index: number): ColorName {
    if (index < answers.length) {
      return getResultColor(answers[index]);
    }
    return index === stepIndex ? 'highlight' : 'raised';
  }

  return (
    <Screen avoidsKeyboard={isTyping}>
      <TwoPane side={isTablet && <AnswerHistory answers={answers} />}>
        <Header
          title={translate('steps.position', {number, total: steps.length})}
          action={
            answer && (
              <IconButton
                label={translate('steps.drive')}
                icon={CirclePlay}
                onPress={quiz.driveStep}
              />
            )
          }
        />
        <StepProgress
          stepColors={steps.map((_step, index) => getStepColor(index))}
          currentIndex={stepIndex}
        />
        <QuestionArena quiz={quiz} isRevealed={answer !== undefined} />
        {answer ? (
          <Reveal answer={answer} />
        ) : (
          <StudyCard>
            <Question quiz={quiz} />
          </StudyCard>
        )}
        <View style={layoutStyles.buttonRow}>
          {isTyping && <AnswerField quiz={quiz} />}
          <Button
            variant="primary"
            label={answer ? nextLabel : translate('study.quiz.check')}
            onPress={quiz.advanceQuiz}
            style={isTyping ? styles.inlineButton : layoutStyles.fill}
          />
        </View>
      </TwoPane>
      <DiscardChangesDialog
        textKey="study.quiz.leave"
        leaveGuard={quiz.leaveGuard}
      />
    </Screen>
  );
}
