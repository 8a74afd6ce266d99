import isEqual from 'fast-deep-equal';
import {weakMapMemoize} from 'reselect';

import type {ArenaSize} from '../arena/arenaLayout';
import {listShownMarkers} from './markers';
import {
  continuesRoute,
  isCurvePiece,
  mergeCurve,
  mergeRoute,
} from './mergeParts';
import {isTravel} from './parts';
import type {PartRange, StepPart, TravelGait} from './types';

/** One for each loop of the longest serpentine. */
const MAX_CURVE_PIECE_COUNT = 5;

/** Adjacent parts that the user sees as one, such as two stretches of track or two halves of a circle. */
export interface Section extends PartRange {
  /** The parts of the range, merged. */
  part: StepPart;
  /** In the user's letters. */
  markers: string[];
}

function takeWhile(
  parts: StepPart[],
  matches: (part: StepPart, index: number) => boolean,
): StepPart[] {
  const endIndex = parts.findIndex((part, index) => !matches(part, index));
  return endIndex < 0 ? parts : parts.slice(0, endIndex);
}

/** Merges the first of `parts`, whose gait is `gait`, with those after it that form one figure with it. */
function mergeLeadingParts(
  parts: StepPart[],
  gait: TravelGait,
  arenaSize: ArenaSize,
): {part: StepPart; partCount: number} {
  const candidates = takeWhile(
    parts,
    part =>
      isTravel(part) &&
      (part.chosenGait ?? gait) === gait &&
      isEqual(part.lineStyle, parts[0].lineStyle),
  );
  const route = takeWhile(
    candidates,
    (part, index) =>
      index === 0 || continuesRoute(parts[index - 1], part, arenaSize),
  );
  if (route.length > 1) {
    return {part: mergeRoute(route, arenaSize), partCount: route.length};
  }
  const pieces = takeWhile(
    candidates.slice(0, MAX_CURVE_PIECE_COUNT),
    isCurvePiece,
  );
  for (let partCount = pieces.length; partCount > 1; partCount--) {
    const part = mergeCurve(pieces.slice(0, partCount), arenaSize);
    if (part) {
      return {part, partCount};
    }
  }
  return {part: parts[0], partCount: 1};
}

/** Groups the `parts` of one step. `carriedGait` is the gait before the step. */
export const listSections = weakMapMemoize(
  (
    parts: StepPart[],
    carriedGait: TravelGait,
    arenaSize: ArenaSize,
  ): Section[] => {
    const sections: Section[] = [];
    let gait = carriedGait;
    let startIndex = 0;
    while (startIndex < parts.length) {
      gait = parts[startIndex].chosenGait ?? gait;
      const {part, partCount} = mergeLeadingParts(
        parts.slice(startIndex),
        gait,
        arenaSize,
      );
      const endIndex = startIndex + partCount;
      sections.push({
        startIndex,
        endIndex,
        part,
        markers: listShownMarkers([part]),
      });
      startIndex = endIndex;
    }
    return sections;
  },
);
