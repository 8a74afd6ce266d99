import type {Step, StepPart} from '../steps/types';

interface DividedSteps {
  /** The steps before the division. The last may be cut short. */
  leadingSteps: Step[];
  /** The rest of the last of `leadingSteps`. */
  trailingParts: StepPart[];
  trailingSteps: Step[];
}

/** Divides `steps` after their first `partCount` parts. */
export function divideSteps(steps: Step[], partCount: number): DividedSteps {
  let stepIndex = 0;
  let partIndex = partCount;
  while (
    stepIndex < steps.length &&
    partIndex >= steps[stepIndex].parts.length
  ) {
    partIndex -= steps[stepIndex].parts.length;
    stepIndex++;
  }
  const leadingSteps = steps.slice(0, stepIndex);
  if (partIndex === 0) {
    return {
      leadingSteps,
      trailingParts: [],
      trailingSteps: steps.slice(stepIndex),
    };
  }
  const step = steps[stepIndex];
  return {
    leadingSteps: [
      ...leadingSteps,
      {...step, parts: step.parts.slice(0, partIndex)},
    ],
    trailingParts: step.parts.slice(partIndex),
    trailingSteps: steps.slice(stepIndex + 1),
  };
}

/** Replaces the last `removeCount` parts of the last of `steps` with `newParts`. An emptied step is removed. */
export function replaceLastParts(
  steps: Step[],
  removeCount: number,
  newParts: StepPart[],
): Step[] {
  if (removeCount === 0 && newParts.length === 0) {
    return steps;
  }
  const step = steps[steps.length - 1];
  const parts = step.parts.toSpliced(
    step.parts.length - removeCount,
    removeCount,
    ...newParts,
  );
  return parts.length > 0
    ? steps.with(-1, {...step, parts})
    : steps.slice(0, -1);
}
