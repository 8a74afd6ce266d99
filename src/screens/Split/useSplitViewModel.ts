import {useState} from 'react';

import {useToast} from 'components/layout/Toast';
import {snapToFigures} from 'domain/editing/snapToFigures';
import {MAX_STEPS_PER_TEST} from 'domain/limits';
import {
  findFirstStepProblem,
  findTestProblem,
  type StepProblem,
} from 'domain/steps/findStepProblems';
import type {Section} from 'domain/steps/listSections';
import {resolveSteps, type ResolvedStep} from 'domain/steps/resolveSteps';
import type {StepContext} from 'domain/steps/types';
import {translate} from 'i18n';
import {formatStepProblem} from 'i18n/format';
import {suggestStepText} from 'i18n/suggestStepText';
import type {ScreenProps} from 'navigation/types';
import {useAppDispatch, useAppSelector, useAppStore} from 'store/hooks';
import {settingsChanged} from 'store/settingsSlice';
import {selectTest} from 'store/testSelectors';
import {saveDrawingAsSteps} from 'store/testThunks';

import {useCorrections, type Corrections} from './useCorrections';
import {
  useDrawingHistory,
  type DrawingHistory,
  type Revision,
} from './useDrawingHistory';

export interface SplitViewModel
  extends
    Revision,
    Corrections,
    Omit<DrawingHistory, 'revision' | 'applyChange'> {
  /** The steps of `drawing`, as drawn. */
  steps: ResolvedStep[];
  /** The steps as Save would add them. With Tidy they have one part for each section of `steps`. */
  previewSteps: ResolvedStep[];
  /** Undefined while the whole step is selected. */
  section: Section | undefined;
  /** The context of the selected step. */
  stepContext: StepContext;
  /** The number of the first new step, which follows the test's saved steps. */
  firstNumber: number;
  snapsToFigures: boolean;
  toggleSnapping(): void;
  setText(text: string): void;
  saveSteps(): void;
}

function formatSaveProblem(problem: StepProblem, stepCount: number): string {
  return problem === 'tooManySteps'
    ? translate('split.tooManySteps', {
        limit: MAX_STEPS_PER_TEST,
        excessCount: stepCount - MAX_STEPS_PER_TEST,
      })
    : formatStepProblem(problem);
}

export function useSplitViewModel({
  navigation,
  route,
}: ScreenProps<'Split'>): SplitViewModel {
  const {testId} = route.params;
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const snapsToFigures = useAppSelector(state => state.settings.snapsToFigures);
  // Read once, because Save changes the test while the screen is still closing.
  const [{arenaSize, steps: previousSteps}] = useState(() =>
    selectTest(store.getState(), testId),
  );
  const {revision, applyChange, ...history} = useDrawingHistory(testId);
  const {drawing, stepIndex, partIndex} = revision;
  const steps = resolveSteps(drawing.steps, arenaSize, previousSteps);
  const newSteps = snapsToFigures
    ? snapToFigures(drawing.steps, {arenaSize, previousSteps})
    : drawing.steps;
  const section =
    partIndex === undefined
      ? undefined
      : steps[stepIndex].sections.find(({endIndex}) => partIndex < endIndex);
  const corrections = useCorrections(
    revision,
    section,
    {arenaSize, previousSteps},
    applyChange,
  );

  function setText(text: string): void {
    const suggestion = suggestStepText(steps[stepIndex].listMovements());
    const typedText = ['', suggestion].includes(text.trim()) ? undefined : text;
    const step = {...drawing.steps[stepIndex], typedText};
    applyChange({
      drawing: {...drawing, steps: drawing.steps.with(stepIndex, step)},
      inputText: text,
    });
  }

  function saveSteps(): void {
    const testSteps = [...previousSteps, ...newSteps];
    const problem = findTestProblem(testSteps);
    if (problem) {
      const invalidIndex = newSteps.findIndex(findFirstStepProblem);
      history.selectStep(invalidIndex < 0 ? stepIndex : invalidIndex);
      showToast(formatSaveProblem(problem, testSteps.length));
      return;
    }
    dispatch(saveDrawingAsSteps(testId, newSteps));
    showToast(translate('split.saved', {count: newSteps.length}), {
      confirmsSave: true,
    });
    navigation.popTo('TestSketchboard', {
      testId,
      savedStepIndex: previousSteps.length,
    });
  }

  return {
    ...history,
    ...revision,
    ...corrections,
    steps,
    previewSteps: snapsToFigures
      ? resolveSteps(newSteps, arenaSize, previousSteps)
      : steps,
    section,
    stepContext: {
      arenaSize,
      previousSteps: [...previousSteps, ...drawing.steps.slice(0, stepIndex)],
    },
    firstNumber: previousSteps.length + 1,
    snapsToFigures,
    toggleSnapping: () =>
      dispatch(settingsChanged({snapsToFigures: !snapsToFigures})),
    setText,
    saveSteps,
  };
}
