import {ARENA_LAYOUTS, getMarker, type ArenaSize} from '../arena/arenaLayout';
import {
  getFigureParameters,
  type FigureParameters,
} from '../figures/figureParameters';
import {NARROW_SERPENTINE_WIDTH_M, type Figure} from '../figures/types';
import {getDistance, getTurnAngle} from '../geometry/point.worklet';
import {dividePolyline, getStartHeading} from '../geometry/polyline';
import {listShownMarkers} from '../steps/markers';
import {getFigureLine} from '../steps/partLine';
import type {StepPart} from '../steps/types';
import {listPartFigures, setPartFigure} from './partFigures';

const DEFAULT_SIZES: Partial<Record<Figure['kind'], number>> = {
  circle: 20,
  serpentine: 3,
  deviation: 10,
};

/** Each cost exceeds all below it, and any distance in metres or turn in radians. */
const MISMATCH_COSTS = {direction: 1e6, sideOrWidth: 1e5, sizeUnit: 1e3};

/** Enough to distinguish the loops of the longest serpentine. */
const COMPARED_SEGMENT_COUNT = 30;

/** Returns the cost of `figure` for `part`: its distance from the drawn line, or else from the tapped letters and `heading`. */
function getFitCost(
  figure: Figure,
  part: StepPart,
  heading: number,
  arenaSize: ArenaSize,
): number {
  const line = getFigureLine(setPartFigure(part, figure, arenaSize), arenaSize);
  if (part.drawnPoints && part.drawnPoints.length > 1) {
    const samples = dividePolyline(part.drawnPoints, COMPARED_SEGMENT_COUNT);
    return Math.max(
      ...dividePolyline(line, COMPARED_SEGMENT_COUNT).map((point, index) =>
        getDistance(point, samples[index]),
      ),
    );
  }
  const letterDistancesM = listShownMarkers([part]).map(letter => {
    const marker = getMarker(letter, ARENA_LAYOUTS[arenaSize]);
    return Math.min(...line.map(point => getDistance(point, marker)));
  });
  const {kind, size, widthM} = getFigureParameters(figure);
  const hasDefaultSize =
    size === DEFAULT_SIZES[kind] && widthM !== NARROW_SERPENTINE_WIDTH_M;
  return (
    Math.max(...letterDistancesM) +
    (hasDefaultSize ? 0 : 1) +
    Math.abs(getTurnAngle(heading, getStartHeading(line) ?? 0))
  );
}

function getMismatchCost(figure: Figure, preferred: FigureParameters): number {
  const actual = getFigureParameters(figure);
  const differs = (name: keyof FigureParameters): boolean =>
    preferred[name] !== undefined && preferred[name] !== actual[name];
  const {size = 0} = actual;
  return (
    (differs('direction') ? MISMATCH_COSTS.direction : 0) +
    (differs('side') || differs('widthM') ? MISMATCH_COSTS.sideOrWidth : 0) +
    Math.abs(size - (preferred.size ?? size)) * MISMATCH_COSTS.sizeUnit
  );
}

/**
 * Returns the figure of `preferred.kind` for `part` that is closest to `preferred`, or undefined when
 * none fits. Omitted parameters follow from the drawn line, or from `heading`, the horse's direction
 * before the part.
 */
export function chooseFigure(
  preferred: FigureParameters,
  part: StepPart,
  arenaSize: ArenaSize,
  heading = 0,
): Figure | undefined {
  return listPartFigures(part, arenaSize)
    .filter(figure => figure.kind === preferred.kind)
    .map(figure => ({
      figure,
      cost:
        getMismatchCost(figure, preferred) +
        getFitCost(figure, part, heading, arenaSize),
    }))
    .sort((first, second) => first.cost - second.cost)
    .at(0)?.figure;
}
