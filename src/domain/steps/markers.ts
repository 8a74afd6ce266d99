import isEqual from 'fast-deep-equal';

import type {StepPart} from './types';

/** A test sheet names these letters only where something happens at them. */
const MINOR_LETTERS = [...'VSRPDLIG'];

/** Keeps both ends of `letters`. */
export function omitMinorLetters(letters: string[]): string[] {
  return joinMarkers([
    letters.slice(0, 1),
    letters.slice(1, -1).filter(letter => !MINOR_LETTERS.includes(letter)),
    letters.slice(-1),
  ]);
}

export function getEndLetter({markers}: {markers: string[]}): string {
  return markers[markers.length - 1];
}

/** Concatenates `markerLists`, with the letter that two of them share listed once. */
export function joinMarkers(markerLists: string[][]): string[] {
  return markerLists.reduce(
    (joined, markers) =>
      joined.concat(markers.slice(markers[0] === joined.at(-1) ? 1 : 0)),
    [],
  );
}

/** Returns the first and the last of `markers`, or one letter when they are the same. */
export function listEndLetters(markers: string[]): string[] {
  return joinMarkers([markers.slice(0, 1), markers.slice(-1)]);
}

export function haveSameEnds(first: string[], second: string[]): boolean {
  return isEqual(listEndLetters(first), listEndLetters(second));
}

export function respellPart(part: StepPart, markers: string[]): StepPart {
  const typedMarkers = isEqual(markers, part.markers) ? undefined : markers;
  return {...part, typedMarkers};
}

/** Returns the markers that the user sees for consecutive `parts`. */
export function listShownMarkers(parts: StepPart[]): string[] {
  const markers = parts.flatMap(part => part.markers);
  return joinMarkers([
    markers.slice(0, 1),
    ...parts.map(part => part.typedMarkers ?? part.markers),
    markers.slice(-1),
  ]);
}

/** Counts the markers of consecutive `parts`, or the user's letters for them if those are more. */
export function countMarkers(parts: StepPart[]): number {
  return Math.max(
    joinMarkers(parts.map(part => part.markers)).length,
    listShownMarkers(parts).length,
  );
}

/**
 * Divides `markers` among consecutive routes, each given as every letter that it passes. A marker
 * that none passes stays with the marker before it.
 */
export function distributeMarkers(
  markers: string[],
  routes: string[][],
): string[][] {
  const passes = routes.flatMap((letters, routeIndex) =>
    letters.map(letter => ({letter, routeIndex})),
  );
  const passedLetters = passes.map(pass => pass.letter);
  const markersByRoute = routes.map((): string[] => []);
  let passIndex = 0;
  for (const letter of markers) {
    passIndex = Math.max(passIndex, passedLetters.indexOf(letter, passIndex));
    markersByRoute[passes[passIndex].routeIndex].push(letter);
  }
  return markersByRoute;
}
