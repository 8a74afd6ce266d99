import type {Drawing} from 'domain/drawing/drawing';
import {MAX_STEP_TEXT_LENGTH} from 'domain/limits';
import type {SegmentStart} from 'domain/split/types';
import type {Step} from 'domain/steps/types';

/** The characters past their limit that the texts of one record may have in all. It keeps the record under 2 MB. */
const MAX_EXCESS_TEXT_LENGTH = 50000;

function limitExcessText<T extends {typedText?: string}>(steps: T[]): T[] {
  const isTooLong = ({typedText = ''}: T): boolean =>
    typedText.length > MAX_STEP_TEXT_LENGTH;
  const maxLength =
    MAX_STEP_TEXT_LENGTH +
    MAX_EXCESS_TEXT_LENGTH / steps.filter(isTooLong).length;
  return steps.map(step =>
    isTooLong(step)
      ? {...step, typedText: step.typedText?.slice(0, maxLength)}
      : step,
  );
}

/** Any point can start a segment, and an object for each would exceed 2 MB. */
function toIndexLists(segmentStarts: SegmentStart[]): object {
  const listIndices = (startsStroke: boolean): number[] =>
    segmentStarts
      .filter(start => start.startsStroke === startsStroke)
      .map(start => start.pointIndex);
  return {strokeIndices: listIndices(true), pauseIndices: listIndices(false)};
}

function toDrawnStepRecords(steps: Step[]): object[] {
  return limitExcessText(steps).map(step => ({
    ...step,
    parts: step.parts.map(part => ({
      ...part,
      segmentStarts: part.segmentStarts && toIndexLists(part.segmentStarts),
    })),
  }));
}

/** The undone steps have a record of their own, since the two together could exceed 2 MB. */
export function toDrawingRecords({
  steps,
  clearedSteps,
  undoneSteps,
  ...choices
}: Drawing): {drawing: object; undone: object} {
  return {
    drawing: {
      ...choices,
      steps: toDrawnStepRecords(steps),
      clearedSteps: clearedSteps && toDrawnStepRecords(clearedSteps),
    },
    undone: {undoneSteps: limitExcessText(undoneSteps)},
  };
}
