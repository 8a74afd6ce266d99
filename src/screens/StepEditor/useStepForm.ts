import isEqual from 'fast-deep-equal';
import {useCallback, useMemo, useState} from 'react';

import {createStep} from 'domain/dressageTest/editSteps';
import {getStepContext} from 'domain/dressageTest/getStepContext';
import type {DressageTest, Step} from 'domain/dressageTest/types';
import {
  findStepProblems,
  trimStep,
  type StepProblems,
} from 'domain/steps/findStepProblems';
import {
  createStepDraft,
  resolveStepDraft,
  toStepDraft,
  type StepDraft,
} from 'domain/steps/stepDraft';
import type {StepContext} from 'domain/steps/types';
import {formatStepProblem} from 'i18n/format';
import {suggestStepText} from 'i18n/suggestStepText';
import type {RootStackParamList} from 'navigation/types';
import {defaultLineStyle} from 'theme';

export type FieldName = keyof StepProblems;

type StepTarget = Omit<RootStackParamList['StepEditor'], 'testId'>;

export interface StepForm {
  draft: StepDraft;
  /** The step as Save would store it. */
  step: Step;
  stepIndex: number;
  previousSteps: Step[];
  context: StepContext;
  hasChanges: boolean;
  /** True for a step that `startNextStep` began. */
  followsSave: boolean;
  getError(fieldName: FieldName): string | undefined;
  changeDraft(changes: Partial<StepDraft>): void;
  /** Returns the first invalid field, and shows the errors of empty fields from now on. */
  validate(): FieldName | undefined;
  /** Empties the form for a new step after the one that has just been saved. */
  startNextStep(): void;
}

interface FormState extends Pick<
  StepForm,
  'draft' | 'stepIndex' | 'previousSteps' | 'context' | 'followsSave'
> {
  initialStep: Step;
  isValidated: boolean;
}

function createFormState(
  test: DressageTest,
  {stepId, insertIndex = test.steps.length}: StepTarget,
): FormState {
  const savedStep = test.steps.find(({id}) => id === stepId);
  const stepIndex = savedStep ? test.steps.indexOf(savedStep) : insertIndex;
  const context = getStepContext(test, stepIndex);
  const previousSteps = test.steps.slice(0, stepIndex);
  const draft = savedStep
    ? toStepDraft(savedStep, context, suggestStepText)
    : createStepDraft(previousSteps, defaultLineStyle);
  const content = resolveStepDraft(draft, context, suggestStepText);
  return {
    draft,
    stepIndex,
    previousSteps,
    context,
    initialStep: savedStep
      ? {...content, id: savedStep.id}
      : createStep(content),
    isValidated: false,
    followsSave: false,
  };
}

export function useStepForm(
  getTest: () => DressageTest,
  initialTarget: StepTarget,
): StepForm {
  const [{initialStep, isValidated, ...state}, setState] = useState(() =>
    createFormState(getTest(), initialTarget),
  );
  const {draft, context} = state;
  const step = useMemo(
    () => ({
      ...resolveStepDraft(draft, context, suggestStepText),
      id: initialStep.id,
    }),
    [draft, context, initialStep.id],
  );
  const problems = findStepProblems(step);
  const changeDraft = useCallback(
    (changes: Partial<StepDraft>) =>
      setState(current => ({
        ...current,
        draft: {...current.draft, ...changes},
      })),
    [],
  );

  function getError(fieldName: FieldName): string | undefined {
    const problem = problems[fieldName];
    // A suggested text is empty only for lack of markers, which have their own error.
    const isHidden =
      (problem === 'noMarkers' && !isValidated) ||
      (problem === 'noText' && (!isValidated || draft.typedText === undefined));
    return problem && !isHidden ? formatStepProblem(problem) : undefined;
  }

  return {
    ...state,
    step,
    hasChanges: !isEqual(trimStep(step), trimStep(initialStep)),
    getError,
    changeDraft,
    validate: () => {
      const invalidField = (Object.keys(problems) as FieldName[]).at(0);
      if (invalidField) {
        setState(current => ({...current, isValidated: true}));
      }
      return invalidField;
    },
    startNextStep: () =>
      setState({
        ...createFormState(getTest(), {insertIndex: state.stepIndex + 1}),
        followsSave: true,
      }),
  };
}
