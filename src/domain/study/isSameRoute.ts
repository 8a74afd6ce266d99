import isEqual from 'fast-deep-equal';

import type {ArenaSize} from '../arena/arenaLayout';
import {classifyRoute} from '../figures/classifyRoute';
import {isCurvedFigure} from '../figures/figureParameters';
import {haveSameEnds, joinMarkers} from '../steps/markers';
import {listPassedLetters} from '../steps/partLine';
import type {ResolvedStep} from '../steps/resolveSteps';
import type {StepPart} from '../steps/types';

/** The corner letter that a test sheet may omit between two others, as in B A for B F A. */
const CORNER_LETTERS: Record<string, string | undefined> = {
  AB: 'F',
  AP: 'F',
  AE: 'K',
  AV: 'K',
  CB: 'M',
  CR: 'M',
  CE: 'H',
  CS: 'H',
};

function insertCornerLetters(markers: string[]): string[] {
  return markers.flatMap((letter, index) => {
    const next = markers[index + 1] ?? '';
    const corner =
      CORNER_LETTERS[letter + next] ?? CORNER_LETTERS[next + letter];
    return corner ? [letter, corner] : [letter];
  });
}

/** Returns every letter on the plain path through `markers`. Each leg is built alone, so that rounding cuts off no marker. */
function expandMarkers(markers: string[], arenaSize: ArenaSize): string[] {
  const legs = markers
    .slice(1)
    .map((letter, index) => [markers[index], letter]);
  return joinMarkers(
    legs.map(leg =>
      listPassedLetters({kind: 'travel', markers: leg}, arenaSize),
    ),
  );
}

function describesPlainPath(
  letters: string[],
  {markers}: StepPart,
  arenaSize: ArenaSize,
): boolean {
  const passedLetters = expandMarkers(markers, arenaSize);
  return [letters, insertCornerLetters(letters)].some(spelling =>
    isEqual(expandMarkers(spelling, arenaSize), passedLetters),
  );
}

function isSubsequence(letters: string[], sequence: string[]): boolean {
  const matchCount = sequence.reduce(
    (count, letter) => (letter === letters[count] ? count + 1 : count),
    0,
  );
  return matchCount === letters.length;
}

/** B X E is a straight line and never a half circle, but a sheet writes a deviation as H E K. */
function describesCurve(
  letters: string[],
  part: StepPart,
  arenaSize: ArenaSize,
): boolean {
  if (letters.length > 2 && classifyRoute(letters, arenaSize)) {
    return (
      part.figure?.kind === 'deviation' &&
      describesPlainPath(letters, part, arenaSize)
    );
  }
  const exactPart = {...part, drawnPoints: undefined};
  return isSubsequence(letters, listPassedLetters(exactPart, arenaSize));
}

function describesPart(
  letters: string[],
  part: StepPart,
  arenaSize: ArenaSize,
): boolean {
  if (!haveSameEnds(letters, part.markers)) {
    return false;
  }
  return isCurvedFigure(part.figure)
    ? describesCurve(letters, part, arenaSize)
    : describesPlainPath(letters, part, arenaSize);
}

/** Returns the curved figures of `parts`, with one plain path for everything between two of them. */
function mergePlainParts(parts: StepPart[]): StepPart[] {
  const mergedParts: StepPart[] = [];
  for (const part of parts) {
    const previous = mergedParts.at(-1);
    if (
      previous &&
      !isCurvedFigure(previous.figure) &&
      !isCurvedFigure(part.figure)
    ) {
      const markers = joinMarkers([previous.markers, part.markers]);
      mergedParts.splice(-1, 1, {kind: 'travel', markers});
    } else {
      mergedParts.push(part);
    }
  }
  return mergedParts;
}

/**
 * Returns whether `given` describes the path of `step`. It must name both ends of the step and of
 * each curved figure, and may add or omit letters that the path only passes.
 */
export function isSameRoute(
  given: string[],
  step: Pick<ResolvedStep, 'sections'>,
  arenaSize: ArenaSize,
): boolean {
  const letters = given.filter((letter, index) => letter !== given[index - 1]);
  // The indices of `letters` at which the parts so far can end.
  let endIndices = [0];
  for (const part of mergePlainParts(
    step.sections.map(section => section.part),
  )) {
    const startIndices = endIndices;
    endIndices = [...letters.keys()].filter(endIndex =>
      startIndices.some(startIndex =>
        describesPart(letters.slice(startIndex, endIndex + 1), part, arenaSize),
      ),
    );
  }
  return endIndices.includes(letters.length - 1);
}
