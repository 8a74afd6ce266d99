import {getCarriedGait, isTravel, listParts} from '../steps/parts';
import type {StepContent, StepPart} from '../steps/types';

/**
 * Returns `steps` as a test holds them after `previousSteps`: with trimmed texts, without what only a
 * drawing needs, and with each gait fixed, so that moving a step changes none.
 */
export function finishSteps<T extends StepContent>(
  steps: T[],
  previousSteps: StepContent[] = [],
): T[] {
  let gait = getCarriedGait(listParts(previousSteps));

  function finishPart(part: StepPart): StepPart {
    gait = part.chosenGait ?? gait;
    return {
      ...part,
      chosenGait: isTravel(part) ? gait : undefined,
      segmentStarts: undefined,
      chosenBoundary: undefined,
      isCorrected: undefined,
      ownsTypedText: undefined,
    };
  }

  return steps.map(step => ({
    ...step,
    parts: step.parts.map(finishPart),
    typedText: step.typedText?.trim() || undefined,
    notes: step.notes?.trim() || undefined,
  }));
}
