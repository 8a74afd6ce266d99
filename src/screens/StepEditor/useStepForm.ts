import {useState} from 'react';

import {
  findAnchorIndex,
  getStepIndex,
  isSameStep,
} from 'domain/dressageTest/editSteps';
import type {DressageTest} from 'domain/dressageTest/types';
import {finishSteps} from 'domain/editing/finishSteps';
import {groupParts, ungroupParts} from 'domain/editing/partGroups';
import {
  findStepProblems,
  type StepProblems,
} from 'domain/steps/findStepProblems';
import {createStep} from 'domain/steps/parts';
import {resolveSteps, type ResolvedStep} from 'domain/steps/resolveSteps';
import type {Step, StepContext} from 'domain/steps/types';
import {formatStepProblem} from 'i18n/format';
import type {RootStackParamList} from 'navigation/types';

import {
  buildPartEditor,
  type PartEditor,
  type PartEditorState,
} from './buildPartEditor';

export type FieldName = keyof StepProblems;

type StepTarget = Omit<RootStackParamList['StepEditor'], 'testId'>;
type StepTexts = Pick<Step, 'typedText' | 'notes'>;

export interface StepForm {
  step: Step;
  /** Without the typed text. Undefined while a part has no marker. */
  resolvedStep: ResolvedStep | undefined;
  context: StepContext;
  partEditor: PartEditor;
  hasChanges: boolean;
  /** True for a step that `startNextStep` began. */
  followsSave: boolean;
  setTexts(texts: StepTexts): void;
  getError(fieldName: FieldName): string | undefined;
  /** Returns the first invalid field, and from now on also shows the error for missing markers. */
  validateFields(): FieldName | undefined;
  /** Empties the form for a new step after the one that has just been saved. */
  startNextStep(savedTest: DressageTest): void;
}

interface FormState extends StepTexts {
  initialStep: Step;
  /** Locates a new step in the test, which an Undo can change while the form is open. */
  followingStepId: string | undefined;
  partState: PartEditorState;
  isValidated: boolean;
  followsSave: boolean;
}

function createFormState(
  test: DressageTest,
  {stepId, insertIndex = test.steps.length}: StepTarget,
): FormState {
  const {steps, arenaSize} = test;
  const stepIndex = stepId ? getStepIndex(test, stepId) : insertIndex;
  const step = stepId ? steps[stepIndex] : createStep({parts: []});
  const context = {arenaSize, previousSteps: steps.slice(0, stepIndex)};
  const groups = groupParts(step.parts, context);
  return {
    initialStep: {...step, parts: ungroupParts(groups)},
    followingStepId: steps.at(stepId ? stepIndex + 1 : stepIndex)?.id,
    partState: {groups, selectedIndex: 0},
    typedText: step.typedText,
    notes: step.notes,
    isValidated: false,
    followsSave: false,
  };
}

export function useStepForm(
  test: DressageTest,
  initialTarget: StepTarget,
): StepForm {
  const [state, setState] = useState(() =>
    createFormState(test, initialTarget),
  );
  const {initialStep, followingStepId, typedText, notes, isValidated} = state;
  const {steps, arenaSize} = test;
  const previousSteps = steps.slice(
    0,
    findAnchorIndex(steps, [initialStep.id, followingStepId]),
  );
  const context = {arenaSize, previousSteps};
  const updateState = (changes: Partial<FormState>): void =>
    setState(current => ({...current, ...changes}));

  const partEditor = buildPartEditor(state.partState, context, partState =>
    updateState({partState}),
  );
  const {id} = initialStep;
  const parts = ungroupParts(partEditor.groups);
  const resolvedStep = parts.every(part => part.markers.length > 0)
    ? resolveSteps([{id, parts}], arenaSize, previousSteps)[0]
    : undefined;
  const step = {id, parts, typedText, notes};
  const [finishedStep, unchangedStep] = finishSteps([step, initialStep]);
  const problems = findStepProblems(step);

  return {
    step,
    resolvedStep,
    context,
    partEditor,
    hasChanges: !isSameStep(finishedStep, unchangedStep),
    followsSave: state.followsSave,
    setTexts: updateState,
    getError: fieldName => {
      const problem = problems[fieldName];
      return problem && (isValidated || problem !== 'noMarkers')
        ? formatStepProblem(problem)
        : undefined;
    },
    validateFields: () => {
      const invalidField = (Object.keys(problems) as FieldName[]).at(0);
      if (invalidField) {
        updateState({isValidated: true});
      }
      return invalidField;
    },
    startNextStep: savedTest =>
      setState({
        ...createFormState(savedTest, {insertIndex: previousSteps.length + 1}),
        followsSave: true,
      }),
  };
}
