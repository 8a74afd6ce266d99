import {useEffect, useReducer, useState} from 'react';

import type {ArenaSize} from 'domain/arena/arenaLayout';
import type {ResolvedStep} from 'domain/steps/resolveSteps';
import {getResumeIndex} from 'domain/study/getResumeIndex';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {translate} from 'i18n';
import {formatStepWithNotes} from 'i18n/formatStep';
import type {ScreenProps} from 'navigation/types';
import {
  useAppDispatch,
  useAppSelector,
  useAppStore,
  useResolvedSteps,
} from 'store/hooks';
import {settingsChanged} from 'store/settingsSlice';
import {selectTest} from 'store/testSelectors';
import {saveStepReview} from 'store/testThunks';

import type {CueName, Cues} from './cues';

interface ReviewViewModel {
  arenaSize: ArenaSize;
  allSteps: ResolvedStep[];
  /** The steps under review: `allSteps`, or those in `stepIds`. */
  steps: ResolvedStep[];
  /** The number that each of `steps` has in the test. */
  stepNumbers: number[];
  /** An index into `steps`. */
  currentIndex: number;
  /** The state of the switches. */
  cues: Cues;
  /** `cues` with those that are revealed for the current step. */
  visibleCues: Cues;
  /** Starts at 1, so that the carriage drives each step as it appears. */
  driveCount: number;
  driveStep(): void;
  selectStep(index: number): void;
  toggleCue(name: CueName): void;
  revealCue(name: CueName): void;
  openQuiz(): void;
}

export function useReviewViewModel({
  navigation,
  route,
}: ScreenProps<'Review'>): ReviewViewModel {
  const {testId, stepIds} = route.params;
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const allSteps = useResolvedSteps(testId);
  // `useTest` would render the screen a second time for each step that is recorded as viewed.
  const arenaSize = useAppSelector(
    state => selectTest(state, testId).arenaSize,
  );
  const cues: Cues = useAppSelector(state => state.settings);
  const [revealedCues, setRevealedCues] = useState<Partial<Cues>>({});
  const [currentIndex, setCurrentIndex] = useState(() =>
    stepIds ? 0 : getResumeIndex(selectTest(store.getState(), testId)),
  );
  const [driveCount, driveStep] = useReducer((count: number) => count + 1, 1);

  const steps = stepIds
    ? allSteps.filter(({id}) => stepIds.includes(id))
    : allSteps;
  const stepNumbers = steps.map(step => allSteps.indexOf(step) + 1);
  const currentStep: ResolvedStep | undefined = steps[currentIndex];
  const number = stepNumbers[currentIndex];
  const visibleCues = {...cues, ...revealedCues};
  const scope = stepIds ? 'missedSteps' : 'wholeTest';

  useEffect(() => {
    if (currentStep) {
      dispatch(saveStepReview(testId, currentStep.id, scope));
    }
  }, [dispatch, testId, currentStep, scope]);

  useAnnouncement(
    currentStep &&
      (visibleCues.showsTextCue
        ? formatStepWithNotes(currentStep, number)
        : translate('steps.number', {number})),
  );

  function selectStep(index: number): void {
    setCurrentIndex(index);
    setRevealedCues({});
  }

  function toggleCue(name: CueName): void {
    dispatch(settingsChanged({[name]: !cues[name]}));
    setRevealedCues({});
  }

  return {
    arenaSize,
    allSteps,
    steps,
    stepNumbers,
    currentIndex,
    cues,
    visibleCues,
    driveCount,
    driveStep,
    selectStep,
    toggleCue,
    revealCue: name => setRevealedCues({...revealedCues, [name]: true}),
    // `popTo` replaces this screen when no quiz is below it.
    openQuiz: () => navigation.popTo('Quiz', {testId}),
  };
}
