import type {DrawnPart} from '../split/types';
import {haveSameEnds} from '../steps/markers';
import {isTravel} from '../steps/parts';
import type {StepPart} from '../steps/types';

export function isDrawnPart(part: StepPart): part is StepPart & DrawnPart {
  return isTravel(part) && Boolean(part.drawnPoints && part.segmentStarts);
}

/** Returns `part` with the line and the label that recognition now gives it. */
export function applyRecognition(
  part: StepPart,
  {
    markers,
    figure,
    startPoint,
    endPoint,
    drawnPoints,
    segmentStarts,
  }: DrawnPart,
): StepPart {
  return {
    ...part,
    markers,
    typedMarkers: haveSameEnds(markers, part.markers)
      ? part.typedMarkers
      : undefined,
    figure,
    startPoint,
    endPoint,
    drawnPoints,
    segmentStarts,
  };
}

/** Returns how many leading parts recognition left as they were. */
export function countUnchangedParts(
  oldParts: DrawnPart[],
  newParts: DrawnPart[],
): number {
  const changedIndex = oldParts.findIndex(
    (part, index) => part !== newParts[index],
  );
  return changedIndex < 0 ? oldParts.length : changedIndex;
}
