import type {ArenaSize} from '../arena/arenaLayout';
import {isCurvedFigure} from '../figures/figureParameters';
import {listFigures} from '../figures/listFigures';
import {getJointAngle} from '../geometry/joints';
import {getPolylineLength} from '../geometry/polyline';
import {simplifyPath} from '../path/simplifyPath';
import {appendSegment} from '../split/appendSegment';
import {MAX_FIGURE_LENGTH_M} from '../split/findCheapestChain';
import type {PartLabel} from '../split/types';
import {
  getEndLetter,
  haveSameEnds,
  joinMarkers,
  listEndLetters,
  omitMinorLetters,
} from './markers';
import {findPartFigure, getFigureLine, getPartLine} from './partLine';
import {listLeadingSegmentStarts} from './parts';
import type {StepPart} from './types';

/** Two lines are one up to rounding error. The track may turn in a corner, but not back. */
const MAX_JOINT_ANGLES = {line: Math.PI / 90, track: (Math.PI * 3) / 4};

/** Returns whether `second` continues along the line or the track of `first`. */
export function continuesRoute(
  first: StepPart,
  second: StepPart,
  arenaSize: ArenaSize,
): boolean {
  const figure = findPartFigure(first, arenaSize);
  if (
    !figure ||
    isCurvedFigure(figure) ||
    figure.kind !== findPartFigure(second, arenaSize)?.kind ||
    getEndLetter(first) !== second.markers[0]
  ) {
    return false;
  }
  const angle = getJointAngle(
    getFigureLine(first, arenaSize),
    getFigureLine(second, arenaSize),
  );
  return Math.abs(angle) < MAX_JOINT_ANGLES[figure.kind];
}

function mergeParts(
  parts: StepPart[],
  {markers, figure}: PartLabel,
  arenaSize: ArenaSize,
): StepPart {
  const [first] = parts;
  const isDrawn = parts.some(part => part.drawnPoints && !part.isTidy);
  return {
    ...first,
    markers,
    typedMarkers: parts.some(part => part.typedMarkers)
      ? joinMarkers(parts.map(part => part.typedMarkers ?? part.markers))
      : undefined,
    figure,
    drawnPoints: isDrawn
      ? simplifyPath(parts.flatMap(part => getPartLine(part, arenaSize)))
      : undefined,
    isTidy: undefined,
    endPoint: parts[parts.length - 1].endPoint,
    segmentStarts: listLeadingSegmentStarts(first),
  };
}

/** Merges `parts`, each of which continues the route of the one before it. */
export function mergeRoute(parts: StepPart[], arenaSize: ArenaSize): StepPart {
  const {figure} = parts.find(part => part.figure) ?? {};
  const letters = joinMarkers(parts.map(part => part.markers));
  // A pause at a minor letter leaves no marker, but tapped letters all stay.
  const markers = figure ? omitMinorLetters(letters) : letters;
  return mergeParts(parts, {markers, figure}, arenaSize);
}

/** Returns whether `part` can be a piece of a circle, half circle, serpentine or deviation. */
export function isCurvePiece({figure, drawnPoints}: StepPart): boolean {
  return figure ? figure.kind === 'halfCircle' : drawnPoints !== undefined;
}

/** Returns the one curved figure that `pieces` form, or undefined. */
export function mergeCurve(
  pieces: StepPart[],
  arenaSize: ArenaSize,
): StepPart | undefined {
  const endLetters = listEndLetters(pieces.flatMap(piece => piece.markers));
  if (listFigures(endLetters, arenaSize).length === 0) {
    return undefined;
  }
  const points = pieces.flatMap(piece => getPartLine(piece, arenaSize));
  if (getPolylineLength(points) > MAX_FIGURE_LENGTH_M) {
    return undefined;
  }
  const parts = appendSegment([], {points, startsStroke: true}, arenaSize);
  const isOneCurve =
    parts.length === 1 &&
    isCurvedFigure(parts[0].figure) &&
    haveSameEnds(parts[0].markers, endLetters);
  return isOneCurve ? mergeParts(pieces, parts[0], arenaSize) : undefined;
}
