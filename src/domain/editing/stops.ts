import {getEndLetter} from '../steps/markers';
import {isTravel} from '../steps/parts';
import type {StepPart, StopKind} from '../steps/types';

/** Returns the index after the halts and rein backs that follow the part at `partIndex`. */
function findStopsEndIndex(parts: StepPart[], partIndex: number): number {
  const travelIndex = parts.findIndex(
    (part, index) => index > partIndex && isTravel(part),
  );
  return travelIndex < 0 ? parts.length : travelIndex;
}

/** Returns the index of the stop that the switch for `kind` controls, or -1. */
function findStopIndex(
  parts: StepPart[],
  kind: StopKind,
  partIndex = parts.findLastIndex(isTravel),
): number {
  return parts
    .slice(0, findStopsEndIndex(parts, partIndex))
    .findIndex((part, index) => index >= partIndex && part.kind === kind);
}

export function createStop(kind: StopKind, previous: StepPart): StepPart {
  return {kind, markers: previous.markers.slice(-1)};
}

/** Returns whether the switch for `kind` is on for the part at `partIndex`, or else for the end of `parts`. */
export function hasStop(
  parts: StepPart[],
  kind: StopKind,
  partIndex?: number,
): boolean {
  return findStopIndex(parts, kind, partIndex) >= 0;
}

/**
 * Adds a stop after the part at `partIndex`, or else at the end of the non-empty `parts`, or removes
 * the one that is there. A rein back goes after a halt. The result is empty if the stop was the only part.
 */
export function toggleStop(
  parts: StepPart[],
  kind: StopKind,
  partIndex?: number,
): StepPart[] {
  const stopIndex = findStopIndex(parts, kind, partIndex);
  if (stopIndex >= 0) {
    return parts.toSpliced(stopIndex, 1);
  }
  const previousIndex = partIndex ?? parts.length - 1;
  const index =
    kind === 'halt'
      ? previousIndex + 1
      : findStopsEndIndex(parts, previousIndex);
  return parts.toSpliced(index, 0, createStop(kind, parts[index - 1]));
}

/** Moves the stops that follow the part at `partIndex` from `oldLetter` to the end of that part. */
export function moveStops(
  parts: StepPart[],
  partIndex: number,
  oldLetter: string | undefined,
): StepPart[] {
  const endIndex = findStopsEndIndex(parts, partIndex);
  const markers = parts[partIndex].markers.slice(-1);
  return parts.map((part, index) =>
    index > partIndex && index < endIndex && getEndLetter(part) === oldLetter
      ? {...part, markers}
      : part,
  );
}
