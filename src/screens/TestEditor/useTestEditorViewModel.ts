import {useEffect, useState} from 'react';

import {useToast} from 'components/layout/Toast';
import type {DressageTest} from 'domain/dressageTest/types';
import {joinSteps} from 'domain/editing/joinSteps';
import {redrawParts} from 'domain/editing/redrawParts';
import {splitStep, type SplitPoint} from 'domain/editing/splitStep';
import {
  findNewStepProblem,
  type StepProblem,
} from 'domain/steps/findStepProblems';
import {createStep} from 'domain/steps/parts';
import type {ResolvedStep} from 'domain/steps/resolveSteps';
import type {Step, StepPart} from 'domain/steps/types';
import {translate} from 'i18n';
import {formatStepProblem} from 'i18n/format';
import type {ScreenProps} from 'navigation/types';
import {useAppDispatch, useResolvedSteps, useTest} from 'store/hooks';
import {deleteStep, reorderStep, replaceSteps} from 'store/stepThunks';

import type {RowHandlers} from './StepCard';

interface DrawRequest {
  stepId: string;
  /** Draws a new step after `stepId` instead of redrawing it. */
  isNew: boolean;
}

interface DrawTarget extends DrawRequest {
  /** The index that the drawn step will have. */
  stepIndex: number;
}

export interface TestEditorViewModel {
  test: DressageTest;
  resolvedSteps: ResolvedStep[];
  /** The step that was touched last, which a tablet's arena highlights. */
  selectedStepId: string | undefined;
  menuStepId: string | undefined;
  drawTarget: DrawTarget | undefined;
  rowHandlers: RowHandlers;
  closeMenu(): void;
  openWrittenView(): void;
  addStep(insertIndex: number): void;
  joinWithPrevious(stepIndex: number): void;
  splitAtPoint(stepIndex: number, splitPoint: SplitPoint): void;
  startDrawing(request: DrawRequest): void;
  finishDrawing(target: DrawTarget, drawnParts: StepPart[]): void;
  closeDrawing(): void;
}

export function useTestEditorViewModel({
  navigation,
  route,
}: ScreenProps<'TestEditor'>): TestEditorViewModel {
  const {testId} = route.params;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const test = useTest(testId);
  const resolvedSteps = useResolvedSteps(testId);
  const {steps, arenaSize} = test;
  const [selectedStepId, selectStep] = useState<string>();
  const [menuStepId, setMenuStepId] = useState<string>();
  const [drawRequest, setDrawRequest] = useState<DrawRequest>();
  const requestIndex = steps.findIndex(({id}) => id === drawRequest?.stepId);
  const drawTarget =
    drawRequest && requestIndex >= 0
      ? {...drawRequest, stepIndex: requestIndex + (drawRequest.isNew ? 1 : 0)}
      : undefined;

  const isDrawing = drawTarget !== undefined;
  // On iOS a stroke near the screen's edge would otherwise swipe back.
  useEffect(
    () => navigation.setOptions({gestureEnabled: !isDrawing}),
    [navigation, isDrawing],
  );

  const rowHandlers: RowHandlers = {
    onSelect: selectStep,
    onEdit: stepId => {
      selectStep(stepId);
      navigation.navigate('StepEditor', {testId, stepId});
    },
    onOpenMenu: stepId => {
      selectStep(stepId);
      setMenuStepId(stepId);
    },
    onMove: (stepId, toIndex) => dispatch(reorderStep(testId, stepId, toIndex)),
    onDelete: stepId => dispatch(deleteStep(testId, stepId)),
  };

  /** Returns true without a `problem`, and otherwise names its limit. */
  function checkLimit(problem: StepProblem | undefined): boolean {
    if (problem) {
      showToast(formatStepProblem(problem));
    }
    return !problem;
  }

  /** Returns whether the splice was within the limits. */
  function applySplice(
    startIndex: number,
    removeCount: number,
    newSteps: Step[],
    message: string,
  ): boolean {
    selectStep(newSteps[0].id);
    return checkLimit(
      dispatch(
        replaceSteps(testId, {startIndex, removeCount, newSteps}, {message}),
      ),
    );
  }

  function finishDrawing(
    {stepIndex, isNew}: DrawTarget,
    drawnParts: StepPart[],
  ): void {
    const oldStep = steps[stepIndex];
    const step = isNew
      ? createStep({parts: drawnParts})
      : {...oldStep, parts: redrawParts(oldStep.parts, drawnParts, arenaSize)};
    const message = translate(`editor.undo.${isNew ? 'added' : 'redrawn'}`, {
      count: 1,
      number: stepIndex + 1,
    });
    if (applySplice(stepIndex, isNew ? 0 : 1, [step], message)) {
      setDrawRequest(undefined);
    }
  }

  return {
    test,
    resolvedSteps,
    selectedStepId,
    menuStepId,
    drawTarget,
    rowHandlers,
    closeMenu: () => setMenuStepId(undefined),
    openWrittenView: () => navigation.navigate('WrittenView', {testId}),
    addStep: insertIndex => {
      if (checkLimit(findNewStepProblem(steps))) {
        navigation.navigate('StepEditor', {testId, insertIndex});
      }
    },
    joinWithPrevious: index =>
      applySplice(
        index - 1,
        2,
        [joinSteps(steps[index - 1], steps[index])],
        translate('editor.undo.joined', {first: index, second: index + 1}),
      ),
    splitAtPoint: (index, splitPoint) =>
      applySplice(
        index,
        1,
        splitStep(steps[index], splitPoint, arenaSize),
        translate('editor.undo.split', {number: index + 1}),
      ),
    startDrawing: request => {
      if (!request.isNew || checkLimit(findNewStepProblem(steps))) {
        setDrawRequest(request);
      }
    },
    finishDrawing,
    closeDrawing: () => setDrawRequest(undefined),
  };
}
