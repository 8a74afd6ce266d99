import {useState} from 'react';
import {Keyboard} from 'react-native';
import {v4 as generateId} from 'uuid';

import {parseMarkers} from 'domain/arena/parseMarkers';
import type {DressageTest} from 'domain/dressageTest/types';
import type {ResolvedStep} from 'domain/steps/resolveSteps';
import {getScorePct} from 'domain/study/getScorePct';
import {
  findAnswerProblem,
  markAnswer,
  toQuizAnswer,
  type AnswerProblem,
  type MarkedAnswer,
} from 'domain/study/markAnswer';
import type {QuizAttempt, QuizMode} from 'domain/study/types';
import {useLeaveGuard, type LeaveGuard} from 'hooks/useLeaveGuard';
import type {ScreenProps} from 'navigation/types';
import {
  useAppDispatch,
  useAppSelector,
  useResolvedSteps,
  useTest,
} from 'store/hooks';
import {settingsChanged} from 'store/settingsSlice';
import {saveQuizAttempt} from 'store/testThunks';

interface UnscoredAttempt extends Omit<QuizAttempt, 'scorePct'> {
  answers: MarkedAnswer[];
}

interface AnswerInput {
  /** As typed, or the tapped letters. */
  text: string;
  problem?: AnswerProblem;
}

const EMPTY_INPUT: AnswerInput = {text: ''};

export interface QuizViewModel {
  test: DressageTest;
  steps: ResolvedStep[];
  mode: QuizMode;
  /** Undefined until the quiz starts. */
  attempt?: UnscoredAttempt;
  /** Equals the step count once the score is shown. */
  stepIndex: number;
  input: AnswerInput;
  /** The markers in `input`. */
  given: string[];
  /** Starts at 1, so that the carriage drives each step as it is revealed. */
  driveCount: number;
  leaveGuard: LeaveGuard;
  selectMode(mode: QuizMode): void;
  startQuiz(): void;
  changeText(text: string): void;
  addLetter(letter: string): void;
  removeLetter(): void;
  skipStep(): void;
  /** Closes the keyboard, which enlarges the arena, and drives a revealed step again. */
  driveStep(): void;
  /** Checks the answer, or shows the next step when the answer has been checked. */
  advanceQuiz(): void;
  reviewSteps(stepIds: string[]): void;
  closeQuiz(): void;
}

export function useQuizViewModel({
  navigation,
  route,
}: ScreenProps<'Quiz'>): QuizViewModel {
  const {testId} = route.params;
  const dispatch = useAppDispatch();
  const test = useTest(testId);
  const steps = useResolvedSteps(testId);
  const mode = useAppSelector(state => state.settings.quizMode);
  const [attempt, setAttempt] = useState<UnscoredAttempt>();
  const [stepIndex, setStepIndex] = useState(0);
  const [input, setInput] = useState(EMPTY_INPUT);
  const [driveCount, setDriveCount] = useState(1);

  const given = parseMarkers(input.text);
  const answerCount = attempt?.answers.length ?? 0;
  const isRevealed = stepIndex < answerCount;
  const hasProgress = answerCount > 0 || given.length > 0;
  const leaveGuard = useLeaveGuard(hasProgress && answerCount < steps.length);

  function showStep(index: number): void {
    setStepIndex(index);
    setInput(EMPTY_INPUT);
  }

  function startQuiz(): void {
    const startedAt = new Date().toISOString();
    setAttempt({id: generateId(), testId, startedAt, mode, answers: []});
    showStep(0);
  }

  function changeInput(changedInput: AnswerInput): void {
    if (!isRevealed) {
      setInput(changedInput);
    }
  }

  /** The last answer stores the attempt, so that leaving before the score loses nothing. */
  function recordAnswer(markers: string[]): void {
    if (!attempt) {
      return;
    }
    const answers = [
      ...attempt.answers,
      markAnswer(markers, steps, stepIndex, test.arenaSize),
    ];
    setAttempt({...attempt, answers});
    if (answers.length === steps.length) {
      dispatch(
        saveQuizAttempt({
          ...attempt,
          answers: answers.map(toQuizAnswer),
          scorePct: getScorePct(answers),
        }),
      );
    }
  }

  function checkAnswer(): void {
    const problem = findAnswerProblem(given, test.arenaSize);
    if (problem) {
      setInput({...input, problem});
    } else {
      recordAnswer(given);
    }
  }

  function advanceQuiz(): void {
    if (isRevealed) {
      showStep(stepIndex + 1);
    } else {
      checkAnswer();
    }
  }

  function skipStep(): void {
    setInput(EMPTY_INPUT);
    recordAnswer([]);
  }

  function driveStep(): void {
    Keyboard.dismiss();
    setDriveCount(driveCount + 1);
  }

  return {
    test,
    steps,
    mode,
    attempt,
    stepIndex,
    input,
    given,
    driveCount,
    leaveGuard,
    selectMode: quizMode => dispatch(settingsChanged({quizMode})),
    startQuiz,
    changeText: text => changeInput({text}),
    addLetter: letter =>
      changeInput(
        given.length < steps[stepIndex].markers.length
          ? {text: input.text + letter}
          : {...input, problem: {kind: 'tooLong'}},
      ),
    removeLetter: () => changeInput({text: input.text.slice(0, -1)}),
    skipStep,
    driveStep,
    advanceQuiz,
    reviewSteps: stepIds => navigation.navigate('Review', {testId, stepIds}),
    closeQuiz: navigation.goBack,
  };
}
