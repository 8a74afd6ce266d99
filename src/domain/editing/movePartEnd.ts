import {ARENA_LAYOUTS, getMarker, type ArenaSize} from '../arena/arenaLayout';
import {classifyRoute} from '../figures/classifyRoute';
import {getFigureParameters, isCurvedFigure} from '../figures/figureParameters';
import type {Figure} from '../figures/types';
import {moveLineEnds} from '../geometry/joints';
import {clampPath} from '../path/clampPath';
import {joinMarkers, listEndLetters} from '../steps/markers';
import {getFigureLine, listPassedLetters} from '../steps/partLine';
import {listLeadingSegmentStarts} from '../steps/parts';
import type {StepPart} from '../steps/types';
import {chooseFigure} from './chooseFigure';
import {cutPart} from './cutPart';
import {isTrackLetter, listFigureMarkers} from './partFigures';

export type PartEnd = 'start' | 'end';

/** Returns whether `part` is a circle or a stop, whose two ends move together. */
export function isAtOnePoint({
  markers,
  figure,
  drawnPoints,
}: StepPart): boolean {
  return figure
    ? figure.kind === 'circle'
    : markers.length === 1 && !drawnPoints;
}

/** Returns the figure at `markers` that is most like `figure`. */
function adaptFigure(
  figure: Figure | undefined,
  markers: string[],
  arenaSize: ArenaSize,
): Figure | undefined {
  if (isCurvedFigure(figure)) {
    const part: StepPart = {kind: 'travel', markers};
    return chooseFigure(getFigureParameters(figure), part, arenaSize);
  }
  const staysOnTrack =
    figure?.kind === 'track' &&
    markers.every(letter => isTrackLetter(letter, arenaSize));
  return staysOnTrack
    ? figure
    : figure && classifyRoute(listEndLetters(markers), arenaSize);
}

function listMovedMarkers(
  part: StepPart,
  end: PartEnd,
  letter: string,
): string[] {
  if (isAtOnePoint(part)) {
    return [letter];
  }
  // The track continues past its old end, which determines its direction round the arena.
  const dropCount =
    part.figure?.kind === 'track' || part.markers.length === 1 ? 0 : 1;
  return joinMarkers(
    end === 'start'
      ? [[letter], part.markers.slice(dropCount)]
      : [part.markers.slice(0, part.markers.length - dropCount), [letter]],
  );
}

/** Builds the figure of `part` again with one end at `letter`. A line that then fits no figure is stretched. */
function rebuildPart(
  part: StepPart,
  end: PartEnd,
  letter: string,
  arenaSize: ArenaSize,
): StepPart {
  const letters = listMovedMarkers(part, end, letter);
  const figure = adaptFigure(part.figure, letters, arenaSize);
  const movesStart = end === 'start' || isAtOnePoint(part);
  const movesEnd = end === 'end' || isAtOnePoint(part);
  const movedPart: StepPart = {
    ...part,
    markers: figure ? listFigureMarkers(letters, figure, arenaSize) : letters,
    typedMarkers: undefined,
    figure,
    startPoint: movesStart ? undefined : part.startPoint,
    endPoint: movesEnd ? undefined : part.endPoint,
  };
  const oldLine = part.drawnPoints;
  if (!oldLine) {
    return movedPart;
  }
  const marker = getMarker(letter, ARENA_LAYOUTS[arenaSize]);
  const line = moveLineEnds(
    figure ? getFigureLine(movedPart, arenaSize) : oldLine,
    movesStart ? marker : oldLine[0],
    movesEnd ? marker : oldLine[oldLine.length - 1],
  );
  return {...movedPart, drawnPoints: clampPath(line, arenaSize)};
}

/** Moves one end of `part` to `letter`. A line or track that passes the letter is cut short there. */
export function movePartEnd(
  part: StepPart,
  end: PartEnd,
  letter: string,
  arenaSize: ArenaSize,
): StepPart {
  const passedLetters = listPassedLetters(part, arenaSize).slice(1, -1);
  const passIndex =
    end === 'start'
      ? passedLetters.indexOf(letter)
      : passedLetters.lastIndexOf(letter);
  const movedPart =
    passIndex < 0 || isCurvedFigure(part.figure)
      ? rebuildPart(part, end, letter, arenaSize)
      : cutPart(part, passIndex, arenaSize)[end === 'start' ? 1 : 0];
  return {
    ...movedPart,
    chosenBoundary: part.chosenBoundary,
    segmentStarts: listLeadingSegmentStarts(part),
    isCorrected: true,
  };
}
