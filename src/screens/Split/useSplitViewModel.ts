import {useMemo} from 'react';

import {useToast} from 'components/layout/Toast';
import type {Gait, StepContent} from 'domain/dressageTest/types';
import type {Figure} from 'domain/figures/types';
import {MAX_STEPS_PER_TEST} from 'domain/limits';
import {
  addDraftStepAfter,
  joinDraftStepWithPrevious,
  removeDraftStep,
  setDraftFigure,
  setDraftMarkers,
  splitDraftStep,
  updateDraftStep,
} from 'domain/splitDraft/corrections';
import {resolveDraftSteps} from 'domain/splitDraft/resolveDraftSteps';
import {findFirstStepProblem} from 'domain/steps/findStepProblems';
import type {StepContext} from 'domain/steps/types';
import {translate} from 'i18n';
import {formatStepProblem} from 'i18n/format';
import type {ScreenProps} from 'navigation/types';
import {useAppDispatch, useAppSelector} from 'store/hooks';
import {settingsChanged} from 'store/settingsSlice';
import {saveDrawingAsSteps} from 'store/testThunks';

import {useSplitDraft} from './useSplitDraft';

/** Each correction acts on the selected step. */
export interface SplitViewModel {
  /** The steps as Save would add them. */
  steps: StepContent[];
  selectedIndex: number;
  /** The number of the first new step, which follows the test's saved steps. */
  firstNumber: number;
  /** The context of the selected step. */
  stepContext: StepContext;
  /** Undefined while the selected step has its suggested text. */
  typedText: string | undefined;
  snapsToFigures: boolean;
  hasProposals: boolean;
  canUndo: boolean;
  selectStep(index: number): void;
  toggleSnapping(): void;
  setText(text: string): void;
  setGait(gait: Gait): void;
  setMarkers(markers: string[]): void;
  setFigure(figure: Figure | undefined): void;
  joinWithPrevious(): void;
  splitAtPass(passIndex: number): void;
  addStepAfter(gait: 'halt' | 'reinBack'): void;
  removeStep(): void;
  undo(): void;
  restart(): void;
  saveSteps(): void;
}

export function useSplitViewModel({
  navigation,
  route,
}: ScreenProps<'Split'>): SplitViewModel {
  const {testId} = route.params;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const snapsToFigures = useAppSelector(state => state.settings.snapsToFigures);
  const {draftSteps, selectedIndex, context, applyChange, ...draftControls} =
    useSplitDraft(testId);
  const steps = useMemo(
    () => resolveDraftSteps(draftSteps, context, snapsToFigures),
    [draftSteps, context, snapsToFigures],
  );
  const savedCount = context.previousSteps.length;
  const stepContext = {
    ...context,
    previousSteps: [...context.previousSteps, ...steps.slice(0, selectedIndex)],
  };

  function joinWithPrevious(): void {
    const joinedSteps = joinDraftStepWithPrevious(
      draftSteps,
      selectedIndex,
      context,
    );
    const problem = findFirstStepProblem(
      resolveDraftSteps(joinedSteps, context)[selectedIndex - 1],
    );
    if (problem) {
      showToast(formatStepProblem(problem));
    } else {
      applyChange({draftSteps: joinedSteps, selectedIndex: selectedIndex - 1});
    }
  }

  function saveSteps(): void {
    const excessCount = savedCount + steps.length - MAX_STEPS_PER_TEST;
    const invalidIndex = steps.findIndex(step => findFirstStepProblem(step));
    if (excessCount > 0) {
      showToast(
        translate('split.tooManySteps', {
          limit: MAX_STEPS_PER_TEST,
          excessCount,
        }),
      );
    } else if (invalidIndex >= 0) {
      draftControls.selectStep(invalidIndex);
    } else {
      dispatch(saveDrawingAsSteps(testId, steps));
      showToast(translate('split.saved', {count: steps.length}), {
        confirmsSave: true,
      });
      navigation.popTo('TestSketchboard', {testId, savedStepIndex: savedCount});
    }
  }

  return {
    ...draftControls,
    steps,
    selectedIndex,
    firstNumber: savedCount + 1,
    stepContext,
    typedText: draftSteps.at(selectedIndex)?.typedText,
    snapsToFigures,
    toggleSnapping: () =>
      dispatch(settingsChanged({snapsToFigures: !snapsToFigures})),
    setText: typedText =>
      applyChange({
        draftSteps: updateDraftStep(draftSteps, selectedIndex, {typedText}),
        isTyping: true,
      }),
    setGait: chosenGait =>
      applyChange({
        draftSteps: updateDraftStep(draftSteps, selectedIndex, {chosenGait}),
      }),
    setMarkers: markers =>
      applyChange({
        draftSteps: setDraftMarkers(
          draftSteps,
          selectedIndex,
          markers,
          stepContext,
        ),
      }),
    setFigure: figure =>
      applyChange({
        draftSteps: setDraftFigure(draftSteps, selectedIndex, figure),
      }),
    joinWithPrevious,
    splitAtPass: passIndex =>
      applyChange({
        draftSteps: splitDraftStep(
          draftSteps,
          selectedIndex,
          passIndex,
          context,
          snapsToFigures,
        ),
      }),
    addStepAfter: gait =>
      applyChange({
        draftSteps: addDraftStepAfter(draftSteps, selectedIndex, gait),
        selectedIndex: selectedIndex + 1,
      }),
    removeStep: () =>
      applyChange({
        draftSteps: removeDraftStep(draftSteps, selectedIndex),
        selectedIndex: Math.max(0, Math.min(selectedIndex, steps.length - 2)),
      }),
    saveSteps,
  };
}
