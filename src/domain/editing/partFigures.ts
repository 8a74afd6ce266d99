import {weakMapMemoize} from 'reselect';

import {ARENA_LAYOUTS, getMarker, type ArenaSize} from '../arena/arenaLayout';
import {classifyRoute} from '../figures/classifyRoute';
import {isCurvedFigure} from '../figures/figureParameters';
import {listFigures} from '../figures/listFigures';
import {isOnTrack} from '../figures/track';
import type {Figure} from '../figures/types';
import {fitsArena} from '../steps/fitsArena';
import {
  haveSameEnds,
  listEndLetters,
  listShownMarkers,
  omitMinorLetters,
  respellPart,
} from '../steps/markers';
import {listPassedLetters} from '../steps/partLine';
import {isTravel} from '../steps/parts';
import type {StepPart} from '../steps/types';

export function isTrackLetter(letter: string, arenaSize: ArenaSize): boolean {
  const layout = ARENA_LAYOUTS[arenaSize];
  return isOnTrack(getMarker(letter, layout), layout);
}

/** Returns the markers that a test sheet gives `figure` when it joins the ends of `markers`. */
export function listFigureMarkers(
  markers: string[],
  figure: Figure,
  arenaSize: ArenaSize,
): string[] {
  const listRouteMarkers = (viaLetters: string[]): string[] =>
    omitMinorLetters(
      listPassedLetters(
        {kind: 'travel', markers: viaLetters, figure},
        arenaSize,
      ),
    );
  switch (figure.kind) {
    case 'circle':
      return markers.slice(0, 1);
    case 'halfCircle':
    case 'serpentine':
    case 'deviation':
      return listEndLetters(markers);
    case 'line':
      return listRouteMarkers(listEndLetters(markers));
    case 'track':
      return listRouteMarkers(
        markers.filter(letter => isTrackLetter(letter, arenaSize)),
      );
  }
}

/** A drawn line stays as it is. Tapped letters, such as B X B for a circle, stay as the user's spelling. */
export function setPartFigure(
  part: StepPart,
  figure: Figure | undefined,
  arenaSize: ArenaSize,
): StepPart {
  const shownMarkers = listShownMarkers([part]);
  const markers = figure
    ? listFigureMarkers(shownMarkers, figure, arenaSize)
    : shownMarkers;
  const keepsSpelling =
    (part.typedMarkers || !part.drawnPoints) &&
    haveSameEnds(markers, shownMarkers);
  const isBetweenMarkers = isCurvedFigure(figure) && figure.kind !== 'circle';
  // A circle is offered if it fits at the letter, which it may not do at a start beside it.
  const keepsStart =
    !isBetweenMarkers && fitsArena({...part, markers, figure}, arenaSize);
  return respellPart(
    {
      ...part,
      markers,
      figure,
      startPoint: keepsStart ? part.startPoint : undefined,
      endPoint: isCurvedFigure(figure) ? undefined : part.endPoint,
    },
    keepsSpelling ? shownMarkers : markers,
  );
}

function listRouteFigures(
  endLetters: string[],
  arenaSize: ArenaSize,
): Figure[] {
  const figures: Figure[] = [];
  if (classifyRoute(endLetters, arenaSize)?.kind === 'line') {
    figures.push({kind: 'line'});
  }
  if (endLetters.every(letter => isTrackLetter(letter, arenaSize))) {
    figures.push({kind: 'track'});
  }
  return figures;
}

/**
 * Returns the figures that `part` can be. Tapped markers offer the curves between their ends. A
 * drawn line, which may have been misread, also offers a line, the track and a circle at its start.
 */
export const listPartFigures = weakMapMemoize(
  (part: StepPart, arenaSize: ArenaSize): Figure[] => {
    if (!isTravel(part)) {
      return [];
    }
    const endLetters = listEndLetters(part.markers);
    const figures = listFigures(endLetters, arenaSize);
    if (part.drawnPoints && endLetters.length > 1) {
      figures.unshift(...listRouteFigures(endLetters, arenaSize));
      figures.push(...listFigures(endLetters.slice(0, 1), arenaSize));
    }
    return figures;
  },
);
