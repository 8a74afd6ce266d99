import {v4 as generateId} from 'uuid';

import type {Step, StepContent, StepPart, TravelGait} from './types';

export const DEFAULT_GAIT: TravelGait = 'workingTrot';

export function createStep(content: StepContent): Step {
  return {...content, id: generateId()};
}

export function listParts<Part>(steps: {parts: Part[]}[]): Part[] {
  return steps.flatMap(step => step.parts);
}

export function isTravel({kind}: Pick<StepPart, 'kind'>): boolean {
  return kind === 'travel';
}

export function hasTypedText({typedText}: StepContent): boolean {
  return Boolean(typedText?.trim());
}

export function countDrawnPoints(parts: StepPart[]): number {
  return parts.reduce(
    (pointCount, part) => pointCount + (part.drawnPoints?.length ?? 0),
    0,
  );
}

/** Returns the pause or lift at which `part` begins, the only one whose index holds for another line. */
export function listLeadingSegmentStarts(
  part: StepPart,
): StepPart['segmentStarts'] {
  return part.segmentStarts?.filter(start => start.pointIndex === 0);
}

/** Returns the gait that carries on after `parts`. */
export function getCarriedGait(parts: StepPart[]): TravelGait {
  return parts.findLast(part => part.chosenGait)?.chosenGait ?? DEFAULT_GAIT;
}
