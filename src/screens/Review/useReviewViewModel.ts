import {useEffect, useMemo, useReducer, useState} from 'react';

import type {DressageTest, Step} from 'domain/dressageTest/types';
import {getResumeIndex} from 'domain/study/getResumeIndex';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useDoubleTapGuard} from 'hooks/useDoubleTapGuard';
import {translate} from 'i18n';
import {formatStepWithNotes} from 'i18n/formatStudy';
import type {ScreenProps} from 'navigation/types';
import type {Settings} from 'repositories/settingsRepository';
import {useAppDispatch, useAppSelector, useTest} from 'store/hooks';
import {settingsChanged} from 'store/settingsSlice';
import {saveStepReview} from 'store/testThunks';

export type Cues = Pick<Settings, 'showsDrawingCue' | 'showsTextCue'>;

interface ReviewViewModel {
  test: DressageTest;
  /** The steps under review: all of the test's, or those in `stepIds`. */
  steps: Step[];
  /** The number that each of `steps` has in the test. */
  stepNumbers: number[];
  /** An index into `steps`. */
  currentIndex: number;
  cues: Cues;
  /** Starts at 1, so that the carriage drives each step as it appears. */
  driveCount: number;
  driveStep(): void;
  selectStep(index: number): void;
  toggleCue(name: keyof Cues): void;
  openQuiz(): void;
}

export function useReviewViewModel({
  navigation,
  route,
}: ScreenProps<'Review'>): ReviewViewModel {
  const {testId, stepIds} = route.params;
  const dispatch = useAppDispatch();
  const test = useTest(testId);
  const cues: Cues = useAppSelector(state => state.settings);
  const {startBlocking, runGuarded} = useDoubleTapGuard();
  const steps = useMemo(
    () => test.steps.filter(({id}) => !stepIds || stepIds.includes(id)),
    [test.steps, stepIds],
  );
  const stepNumbers = useMemo(
    () => steps.map(step => test.steps.indexOf(step) + 1),
    [steps, test.steps],
  );
  const [currentIndex, setCurrentIndex] = useState(() =>
    stepIds ? 0 : getResumeIndex(test),
  );
  const [driveCount, driveStep] = useReducer((count: number) => count + 1, 1);
  const currentStep = steps.at(currentIndex);
  const number = stepNumbers[currentIndex];

  useEffect(() => {
    if (currentStep) {
      dispatch(saveStepReview(testId, currentStep.id));
    }
  }, [dispatch, testId, currentStep]);

  useAnnouncement(
    currentStep &&
      (cues.showsTextCue
        ? formatStepWithNotes(currentStep, number)
        : translate('steps.number', {number})),
  );

  return {
    test,
    steps,
    stepNumbers,
    currentIndex,
    cues,
    driveCount,
    driveStep,
    selectStep: index => {
      // On the last step the quiz button replaces Next.
      startBlocking();
      setCurrentIndex(index);
    },
    toggleCue: name => dispatch(settingsChanged({[name]: !cues[name]})),
    // `popTo` replaces this screen when no quiz is below it.
    openQuiz: () => runGuarded(() => navigation.popTo('Quiz', {testId})),
  };
}
