import {useEffect, useMemo, useReducer, useState} from 'react';
import useLatestCallback from 'use-latest-callback';

import type {ArenaSize} from 'domain/arena/arenaLayout';
import type {ResolvedStep} from 'domain/steps/resolveSteps';
import {getResumeIndex} from 'domain/study/getResumeIndex';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {translate} from 'i18n';
import {formatStepWithNotes} from 'i18n/formatStep';
import type {ScreenProps} from 'navigation/types';
import type {Settings} from 'repositories/settingsRepository';
import {
  useAppDispatch,
  useAppSelector,
  useAppStore,
  useResolvedSteps,
} from 'store/hooks';
import {settingsChanged} from 'store/settingsSlice';
import {selectTest} from 'store/testSelectors';
import {saveStepReview} from 'store/testThunks';

/** Saving a viewed step renders the screens below this one, so it waits until the step has been painted. */
export const SAVE_DELAY_MS = 100;

export type Cues = Pick<Settings, 'showsDrawingCue' | 'showsTextCue'>;

interface ReviewViewModel {
  arenaSize: ArenaSize;
  allSteps: ResolvedStep[];
  /** The steps under review: `allSteps`, or those in `stepIds`. */
  steps: ResolvedStep[];
  /** The number that each of `steps` has in the test. */
  stepNumbers: number[];
  /** An index into `steps`. */
  currentIndex: number;
  cues: Cues;
  /** Starts at 1, so that the carriage drives each step as it appears. */
  driveCount: number;
  driveStep(): void;
  selectStep(index: number): void;
  moveStep(offset: number): void;
  toggleCue(name: keyof Cues): void;
  openQuiz(): void;
}

export function useReviewViewModel({
  navigation,
  route,
}: ScreenProps<'Review'>): ReviewViewModel {
  const {testId, stepIds} = route.params;
  const dispatch = useAppDispatch();
  const store = useAppStore();
  // `useTest` would render the screen a second time for each step that is recorded as viewed.
  const allSteps = useResolvedSteps(testId);
  const arenaSize = useAppSelector(
    state => selectTest(state, testId).arenaSize,
  );
  const cues: Cues = useAppSelector(state => state.settings);
  const steps = useMemo(
    () => allSteps.filter(({id}) => !stepIds || stepIds.includes(id)),
    [allSteps, stepIds],
  );
  const stepNumbers = useMemo(
    () => steps.map(step => allSteps.indexOf(step) + 1),
    [steps, allSteps],
  );
  const [currentIndex, selectStep] = useState(() =>
    stepIds ? 0 : getResumeIndex(selectTest(store.getState(), testId)),
  );
  const [driveCount, driveStep] = useReducer((count: number) => count + 1, 1);
  const currentStep = steps.at(currentIndex);
  const number = stepNumbers[currentIndex];

  useEffect(() => {
    if (currentStep) {
      // The timer is never cleared: a step counts as viewed however briefly it was shown.
      setTimeout(
        () => dispatch(saveStepReview(testId, currentStep.id)),
        SAVE_DELAY_MS,
      );
    }
  }, [dispatch, testId, currentStep]);

  useAnnouncement(
    currentStep &&
      (cues.showsTextCue
        ? formatStepWithNotes(currentStep, number)
        : translate('steps.number', {number})),
  );

  const moveStep = useLatestCallback((offset: number) =>
    selectStep(currentIndex + offset),
  );
  const toggleCue = useLatestCallback((name: keyof Cues) =>
    dispatch(settingsChanged({[name]: !cues[name]})),
  );
  // `popTo` replaces this screen when no quiz is below it.
  const openQuiz = useLatestCallback(() => navigation.popTo('Quiz', {testId}));

  return {
    arenaSize,
    allSteps,
    steps,
    stepNumbers,
    currentIndex,
    cues,
    driveCount,
    driveStep,
    selectStep,
    moveStep,
    toggleCue,
    openQuiz,
  };
}
