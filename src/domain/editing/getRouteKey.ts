import type {ArenaSize} from '../arena/arenaLayout';
import {getFigureParameters, isCurvedFigure} from '../figures/figureParameters';
import {joinMarkers, omitMinorLetters} from '../steps/markers';
import {listPassedLetters} from '../steps/partLine';
import {isTravel} from '../steps/parts';
import type {StepPart} from '../steps/types';

/** Returns a string that is equal for the same letters and figures, however they are divided into the non-empty `parts`. */
export function getRouteKey(parts: StepPart[], arenaSize: ArenaSize): string {
  const travelParts = parts.filter(isTravel);
  if (travelParts.length === 0) {
    return JSON.stringify([parts[0].kind, parts[0].markers]);
  }
  const letters = joinMarkers(
    travelParts.map(part =>
      // Recognition lists the letters that a drawn part passes, but tapped markers such as H F omit them.
      part.drawnPoints || isCurvedFigure(part.figure)
        ? part.markers
        : omitMinorLetters(listPassedLetters(part, arenaSize)),
    ),
  );
  const curves = travelParts
    .map(part => part.figure)
    .filter(isCurvedFigure)
    .map(getFigureParameters);
  return JSON.stringify([omitMinorLetters(letters), curves]);
}
