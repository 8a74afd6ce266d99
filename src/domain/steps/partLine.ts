import {weakMapMemoize} from 'reselect';

import type {ArenaSize} from '../arena/arenaLayout';
import {classifyRoute} from '../figures/classifyRoute';
import type {Figure} from '../figures/types';
import type {Point} from '../geometry/point.worklet';
import {buildMarkerPath} from '../path/buildMarkerPath';
import {findMarkerPasses} from '../path/findMarkerPasses';
import {getEndLetter} from './markers';
import {isTravel} from './parts';
import type {StepPart} from './types';

/** Returns whether the line of `part` is the plain path through markers that the user tapped. */
export function followsMarkers({figure, drawnPoints}: StepPart): boolean {
  return !figure && !drawnPoints;
}

/** Returns the figure of `part`, which for tapped markers is the line or track that they form. */
export function findPartFigure(
  part: StepPart,
  arenaSize: ArenaSize,
): Figure | undefined {
  return followsMarkers(part)
    ? classifyRoute(part.markers, arenaSize)
    : part.figure;
}

/** Returns the exact line that the markers and the figure of `part` generate. */
export const getFigureLine = weakMapMemoize(
  (part: StepPart, arenaSize: ArenaSize): Point[] =>
    buildMarkerPath(part.markers, arenaSize, part.figure, part),
);

/** Returns the line of `part` on its own. A part that does not travel gives one point. */
export function getPartLine(part: StepPart, arenaSize: ArenaSize): Point[] {
  return part.drawnPoints ?? getFigureLine(part, arenaSize);
}

/** Returns every letter on the line of `part`, both ends included. */
export const listPassedLetters = weakMapMemoize(
  (part: StepPart, arenaSize: ArenaSize): string[] => [
    part.markers[0],
    ...findMarkerPasses(getPartLine(part, arenaSize), arenaSize).map(
      pass => pass.letter,
    ),
    getEndLetter(part),
  ],
);

/** Divides a route of tapped markers, such as X C M, into a part for each line and stretch of track. */
export function divideTappedRoute(
  part: StepPart,
  arenaSize: ArenaSize,
): StepPart[] {
  if (!isTravel(part) || !followsMarkers(part)) {
    return [part];
  }
  const routes = [part.markers.slice(0, 2)];
  for (const letter of part.markers.slice(2)) {
    const route = routes[routes.length - 1];
    if (classifyRoute([...route, letter], arenaSize)) {
      route.push(letter);
    } else {
      routes.push([route[route.length - 1], letter]);
    }
  }
  return routes.map(markers => ({
    ...part,
    markers,
    figure: classifyRoute(markers, arenaSize),
  }));
}
