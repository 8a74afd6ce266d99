import {ARENA_LAYOUTS, getMarker, type ArenaSize} from '../arena/arenaLayout';
import {isCurvedFigure} from '../figures/figureParameters';
import {listFigures} from '../figures/listFigures';
import type {Figure} from '../figures/types';
import {getDistance} from '../geometry/point.worklet';
import {slicePolyline} from '../geometry/polyline';
import {clampPath} from '../path/clampPath';
import {findMarkerPasses} from '../path/findMarkerPasses';
import {distributeMarkers, joinMarkers} from '../steps/markers';
import {
  findPartFigure,
  getPartLine,
  listPassedLetters,
} from '../steps/partLine';
import type {StepPart} from '../steps/types';

/** Separates a generated line through a letter, up to sampling error, from one that passes beside it. */
const ON_LINE_TOLERANCE_M = 0.2;

/** A piece of a line or the track is one too, and half of a circle can be a half circle. */
function findPieceFigure(
  figure: Figure | undefined,
  markers: string[],
  arenaSize: ArenaSize,
): Figure | undefined {
  if (figure?.kind === 'circle') {
    return listFigures(markers, arenaSize).find(
      half =>
        half.kind === 'halfCircle' &&
        half.direction === figure.direction &&
        half.diameterM === figure.diameterM,
    );
  }
  return isCurvedFigure(figure) ? undefined : figure;
}

/** Returns the two pieces of `part` around its pass at `passIndex`, each with its piece of the line. */
function cutLine(
  part: StepPart,
  passIndex: number,
  arenaSize: ArenaSize,
): StepPart[] {
  const {kind, chosenGait, lineStyle, endPoint, segmentStarts} = part;
  const line = getPartLine(part, arenaSize);
  const {letter, distanceM} = findMarkerPasses(line, arenaSize)[passIndex];
  const firstLine = clampPath(slicePolyline(line, 0, distanceM), arenaSize);
  const secondLine = clampPath(
    slicePolyline(line, distanceM, Infinity),
    arenaSize,
  );
  const letters = listPassedLetters(part, arenaSize);
  const routes = [
    letters.slice(0, passIndex + 2),
    letters.slice(passIndex + 2),
  ];
  const markers = distributeMarkers(part.markers, routes);
  const typedMarkers =
    part.typedMarkers && distributeMarkers(part.typedMarkers, routes);
  const isTidy = part.drawnPoints ? part.isTidy : true;
  return [
    {
      ...part,
      markers: joinMarkers([markers[0], [letter]]),
      typedMarkers: typedMarkers?.[0],
      drawnPoints: firstLine,
      isTidy,
      endPoint: undefined,
      segmentStarts: segmentStarts?.filter(
        start => start.pointIndex < firstLine.length - 1,
      ),
    },
    {
      kind,
      chosenGait,
      lineStyle,
      markers: joinMarkers([[letter], markers[1], letters.slice(-1)]),
      typedMarkers: typedMarkers?.[1],
      drawnPoints: secondLine,
      isTidy,
      endPoint,
      segmentStarts: segmentStarts
        ?.filter(start => start.pointIndex >= firstLine.length - 1)
        .map(start => ({
          ...start,
          pointIndex: start.pointIndex - (line.length - secondLine.length),
        })),
    },
  ];
}

/** Cuts `part` in two at the pass with `passIndex` in `findMarkerPasses`. The line stays the same. */
export function cutPart(
  part: StepPart,
  passIndex: number,
  arenaSize: ArenaSize,
): StepPart[] {
  const pieces = cutLine(part, passIndex, arenaSize);
  const [letter] = pieces[1].markers;
  const cutDistanceM = getDistance(
    getPartLine(pieces[1], arenaSize)[0],
    getMarker(letter, ARENA_LAYOUTS[arenaSize]),
  );
  const isCutAtLetter =
    part.markers.includes(letter) || cutDistanceM < ON_LINE_TOLERANCE_M;
  return pieces.map(piece => {
    const generatedPiece = {
      ...piece,
      figure: findPieceFigure(part.figure, piece.markers, arenaSize),
      drawnPoints: undefined,
      isTidy: undefined,
    };
    const isFigureLost = part.figure && !generatedPiece.figure;
    if (part.drawnPoints || isFigureLost) {
      return {...piece, figure: generatedPiece.figure};
    }
    return isCutAtLetter
      ? generatedPiece
      : {...piece, figure: findPartFigure(generatedPiece, arenaSize)};
  });
}
