import isEqual from 'fast-deep-equal';

import {appendSegment} from '../split/appendSegment';
import {isWithinRadius, joinLines} from '../split/drawnLine';
import type {DrawnPart, Segment} from '../split/types';
import {findPartFigure, getPartLine} from '../steps/partLine';
import {hasTypedText, isTravel, listParts} from '../steps/parts';
import type {StepContext, StepPart} from '../steps/types';
import type {Drawing} from './drawing';
import {countUnchangedParts, isDrawnPart} from './drawnParts';
import {findPendingGait} from './pen';

/** Separates a short extension of a corrected part from a new part. */
const EXTENSION_RADIUS_M = 3;

/** Returns the last parts, which the next segment may merge with or change without losing what the user set. */
function listOpenParts(drawing: Drawing): (StepPart & DrawnPart)[] {
  const openParts: (StepPart & DrawnPart)[] = [];
  if (findPendingGait(drawing)) {
    return openParts;
  }
  for (const step of drawing.steps.toReversed()) {
    for (const part of step.parts.toReversed()) {
      if (!isDrawnPart(part) || !isEqual(part.lineStyle, drawing.lineStyle)) {
        return openParts;
      }
      if (part.isCorrected) {
        return openParts.length > 0 ? openParts : [part];
      }
      openParts.unshift(part);
      const startsNamedStep = part === step.parts[0] && hasTypedText(step);
      if (
        part.chosenGait ||
        part.typedMarkers ||
        part.chosenBoundary ||
        startsNamedStep
      ) {
        return openParts;
      }
    }
  }
  return openParts;
}

/** Returns the parts of a `segment` that starts a new part where the carriage is. */
function recognizeNewParts(
  {steps}: Drawing,
  segment: Segment,
  {arenaSize, previousSteps}: StepContext,
): DrawnPart[] {
  const previousParts = listParts([...previousSteps, ...steps])
    .filter(isTravel)
    .slice(-1)
    .map(part => ({
      ...part,
      figure: findPartFigure(part, arenaSize),
      drawnPoints: getPartLine(part, arenaSize),
      segmentStarts: [],
    }));
  return appendSegment(previousParts, segment, arenaSize, true).slice(
    previousParts.length,
  );
}

/** Returns the last parts of the drawing that `segment` changes, and the parts that replace them. */
export function recognizeSegment(
  drawing: Drawing,
  segment: Segment,
  context: StepContext,
): {oldParts: StepPart[]; newParts: DrawnPart[]} {
  const openParts = listOpenParts(drawing);
  const correctedPart = openParts.find(part => part.isCorrected);
  if (
    openParts.length === 0 ||
    (correctedPart && !isWithinRadius(segment.points, EXTENSION_RADIUS_M))
  ) {
    return {
      oldParts: [],
      newParts: recognizeNewParts(drawing, segment, context),
    };
  }
  const parts = appendSegment(openParts, segment, context.arenaSize);
  const unchangedCount = countUnchangedParts(openParts, parts);
  const newParts = parts.slice(unchangedCount);
  if (correctedPart && unchangedCount === 0) {
    return {
      oldParts: openParts,
      newParts: [{...correctedPart, ...joinLines(newParts)}],
    };
  }
  return {oldParts: openParts.slice(unchangedCount), newParts};
}
