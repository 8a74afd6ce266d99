import type {ArenaSize} from '../arena/arenaLayout';
import {classifyRoute} from '../figures/classifyRoute';
import {isCurvedFigure} from '../figures/figureParameters';
import {
  distributeMarkers,
  getEndLetter,
  listEndLetters,
  respellPart,
} from '../steps/markers';
import {listPassedLetters} from '../steps/partLine';
import type {StepContent, StepPart} from '../steps/types';
import {isAtOnePoint, movePartEnd, type PartEnd} from './movePartEnd';

function getLetter(parts: StepPart[], end: PartEnd): string {
  return end === 'start'
    ? parts[0].markers[0]
    : getEndLetter(parts[parts.length - 1]);
}

/**
 * Moves one end of consecutive `parts` to `letter`. The stops and circles at that end move with it,
 * and a line or stretch of track that lies wholly beyond `letter` is dropped.
 */
function moveEnd(
  parts: StepPart[],
  end: PartEnd,
  letter: string,
  arenaSize: ArenaSize,
): StepPart[] {
  if (parts.length === 0 || getLetter(parts, end) === letter) {
    return parts;
  }
  const index = end === 'start' ? 0 : parts.length - 1;
  const part = parts[index];
  const innerParts = parts.toSpliced(index, 1);
  const isBeyondLetter =
    !isAtOnePoint(part) &&
    !isCurvedFigure(part.figure) &&
    !listPassedLetters(part, arenaSize).slice(1, -1).includes(letter) &&
    innerParts.some(
      innerPart =>
        !isCurvedFigure(innerPart.figure) &&
        listPassedLetters(innerPart, arenaSize).includes(letter),
    );
  if (isBeyondLetter) {
    return moveEnd(innerParts, end, letter, arenaSize);
  }
  const movedPart = movePartEnd(part, end, letter, arenaSize);
  const otherParts = isAtOnePoint(part)
    ? moveEnd(innerParts, end, letter, arenaSize)
    : innerParts;
  return end === 'start'
    ? [movedPart, ...otherParts]
    : [...otherParts, movedPart];
}

/** Returns `parts` from the first to the last of `markers`. A circle or stop alone gains a line to the last. */
function moveEnds(
  parts: StepPart[],
  markers: string[],
  arenaSize: ArenaSize,
): StepPart[] {
  const endLetters = listEndLetters(markers);
  const movedParts = moveEnd(parts, 'start', markers[0], arenaSize);
  if (endLetters.length > 1 && movedParts.every(isAtOnePoint)) {
    const figure = classifyRoute(endLetters, arenaSize);
    return [...movedParts, {kind: 'travel', markers: endLetters, figure}];
  }
  return moveEnd(movedParts, 'end', getEndLetter({markers}), arenaSize);
}

/**
 * Gives drawn `parts` the non-empty `markers`. Other letters between the same two ends only respell
 * them, and a changed end moves.
 */
export function correctMarkers(
  parts: StepPart[],
  markers: string[],
  arenaSize: ArenaSize,
): StepPart[] {
  const movedParts = moveEnds(parts, markers, arenaSize);
  const markersByPart = distributeMarkers(
    markers,
    movedParts.map(part => listPassedLetters(part, arenaSize)),
  );
  return movedParts.map((part, index) =>
    respellPart(part, markersByPart[index]),
  );
}

/** Corrects the markers of the step at `stepIndex`. A neighbour that shared a changed end follows. */
export function correctStepMarkers<T extends StepContent>(
  steps: T[],
  stepIndex: number,
  markers: string[],
  arenaSize: ArenaSize,
): T[] {
  const oldParts = steps[stepIndex].parts;
  const parts = correctMarkers(oldParts, markers, arenaSize);

  function followEnd(step: T, end: PartEnd, sharedEnd: PartEnd): T {
    const letter = getLetter(parts, sharedEnd);
    const isShared =
      getLetter(step.parts, end) === getLetter(oldParts, sharedEnd);
    // A neighbour that the extended line covers wholly would become a line there and back.
    const isCovered =
      letter === getLetter(step.parts, sharedEnd) &&
      !oldParts.some(part =>
        listPassedLetters(part, arenaSize).includes(letter),
      );
    return isShared && !isCovered
      ? {...step, parts: moveEnd(step.parts, end, letter, arenaSize)}
      : step;
  }

  return steps.map((step, index) => {
    if (index === stepIndex - 1) {
      return followEnd(step, 'end', 'start');
    }
    if (index === stepIndex + 1) {
      return followEnd(step, 'start', 'end');
    }
    return index === stepIndex ? {...step, parts} : step;
  });
}
