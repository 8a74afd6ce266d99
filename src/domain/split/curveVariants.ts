import type {ArenaLayout, Marker} from '../arena/arenaLayout';
import {buildFigure} from '../figures/buildFigure';
import {listFigures} from '../figures/listFigures';
import type {Figure} from '../figures/types';
import {dividePolyline} from '../geometry/polyline';
import {isCornerMarker} from './routeVariants';
import type {FigureVariant} from './types';

const RECOGNIZED_DIAMETERS_M = [15, 20, 30, 40];
const RECOGNIZED_DEPTH_M = 10;

/** The turns that a circle makes when the finger stops short of its start or overshoots it. */
const UNCLOSED_TURN_COUNTS = [0.8, 0.9, 1.1, 1.2, 1.3];
const TURN_SEGMENT_COUNT = 30;

function isRecognized(figure: Figure, markers: Marker[]): boolean {
  switch (figure.kind) {
    case 'circle':
      return RECOGNIZED_DIAMETERS_M.includes(figure.diameterM);
    case 'halfCircle':
      // At a corner marker, the same line is the corner of the arena and a turn at A or C.
      return (
        RECOGNIZED_DIAMETERS_M.includes(figure.diameterM) &&
        !markers.some(isCornerMarker)
      );
    case 'deviation':
      return figure.depthM === RECOGNIZED_DEPTH_M;
    default:
      return true;
  }
}

/** Returns the recognised circles at one marker, or the other curved figures between two. */
export function listCurveVariants(
  markers: Marker[],
  layout: ArenaLayout,
): FigureVariant[] {
  const letters = markers.map(marker => marker.letter);
  return listFigures(letters, layout.size)
    .filter(figure => isRecognized(figure, markers))
    .map(figure => ({
      markers: letters,
      figure,
      category:
        figure.kind === 'halfCircle'
          ? `${figure.direction}HalfCircle`
          : 'curve',
      points: buildFigure(markers, layout, figure),
    }));
}

/** Returns the recognised circles at `marker`, each ending before or after its start. */
export function listUnclosedCircleVariants(
  marker: Marker,
  layout: ArenaLayout,
): FigureVariant[] {
  return listCurveVariants([marker], layout).flatMap(circle => {
    const oneTurn = dividePolyline(circle.points, TURN_SEGMENT_COUNT);
    const twoTurns = oneTurn.concat(oneTurn.slice(1));
    return UNCLOSED_TURN_COUNTS.map(turnCount => ({
      ...circle,
      points: twoTurns.slice(0, Math.round(turnCount * TURN_SEGMENT_COUNT) + 1),
    }));
  });
}
