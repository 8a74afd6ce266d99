import type {ArenaSize} from '../arena/arenaLayout';
import {getFigureParameters, isCurvedFigure} from '../figures/figureParameters';
import {haveSameEnds, listEndLetters} from '../steps/markers';
import {followsMarkers} from '../steps/partLine';
import type {StepPart} from '../steps/types';
import {chooseFigure} from './chooseFigure';
import {correctMarkers} from './correctMarkers';
import {isAtOnePoint} from './movePartEnd';
import {setPartFigure} from './partFigures';

function keepsLine(part: StepPart, markers: string[]): boolean {
  const canMoveEnds =
    part.drawnPoints !== undefined &&
    !isAtOnePoint(part) &&
    listEndLetters(markers).length > 1;
  return (
    canMoveEnds ||
    (!followsMarkers(part) && haveSameEnds(markers, part.markers))
  );
}

/**
 * Returns `part` with the `markers` tapped so far. A drawn line or a figure is corrected as in
 * `correctMarkers`; any other path follows the markers. Pass the part as it was before the first
 * tap, so that a wrong tap loses nothing.
 */
export function setPartMarkers(
  part: StepPart,
  markers: string[],
  arenaSize: ArenaSize,
): StepPart {
  if (keepsLine(part, markers)) {
    return correctMarkers([part], markers, arenaSize)[0];
  }
  const {kind, chosenGait, lineStyle} = part;
  const tappedPart = {kind, markers, chosenGait, lineStyle};
  const figure = isCurvedFigure(part.figure)
    ? chooseFigure(getFigureParameters(part.figure), tappedPart, arenaSize)
    : undefined;
  return figure ? setPartFigure(tappedPart, figure, arenaSize) : tappedPart;
}
