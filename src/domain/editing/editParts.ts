import {getEndLetter} from '../steps/markers';
import {isTravel} from '../steps/parts';
import type {PartRange, StepPart} from '../steps/types';
import {moveStops} from './stops';

/** Sets the gait or the line style of each travelling part in `range`, which defaults to all `parts`. */
export function setTravelFields(
  parts: StepPart[],
  fields: Pick<StepPart, 'chosenGait' | 'lineStyle'>,
  range: PartRange = {startIndex: 0, endIndex: parts.length},
): StepPart[] {
  return parts.map((part, index) =>
    isTravel(part) && index >= range.startIndex && index < range.endIndex
      ? {...part, ...fields}
      : part,
  );
}

/** Replaces the parts in `range` with the user's `correctedPart`. The stops at their end move to its end. */
export function replaceParts(
  parts: StepPart[],
  {startIndex, endIndex}: PartRange,
  correctedPart: StepPart,
): StepPart[] {
  return moveStops(
    parts.toSpliced(startIndex, endIndex - startIndex, {
      ...correctedPart,
      isCorrected: true,
    }),
    startIndex,
    getEndLetter(parts[endIndex - 1]),
  );
}
