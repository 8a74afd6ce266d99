import type {ArenaSize} from '../arena/arenaLayout';
import {getFigureParameters, isCurvedFigure} from '../figures/figureParameters';
import {listFigures} from '../figures/listFigures';
import {getPolylineLength} from '../geometry/polyline';
import {buildMarkerPath} from '../path/buildMarkerPath';
import {listEndLetters} from './markers';
import type {StepPart} from './types';

/** Separates the chords of a whole circle from one that the boundary cuts short. */
const MIN_CIRCUMFERENCE_FRACTION = 0.998;

/** Returns whether the figure of `part`, if it is curved, fits the arena at its size. */
export function fitsArena(part: StepPart, arenaSize: ArenaSize): boolean {
  const {figure, markers} = part;
  if (!isCurvedFigure(figure)) {
    return true;
  }
  if (figure.kind === 'circle') {
    return (
      getPolylineLength(buildMarkerPath(markers, arenaSize, figure, part)) >
      MIN_CIRCUMFERENCE_FRACTION * Math.PI * figure.diameterM
    );
  }
  const parametersJson = JSON.stringify(getFigureParameters(figure));
  return listFigures(listEndLetters(markers), arenaSize).some(
    other => JSON.stringify(getFigureParameters(other)) === parametersJson,
  );
}
