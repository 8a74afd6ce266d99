import type {ArenaSize} from '../arena/arenaLayout';
import {classifyRoute} from '../figures/classifyRoute';
import {listFigures} from '../figures/listFigures';
import type {CircleSide, Figure, TurnDirection} from '../figures/types';
import {getHeading, getTurnAngle} from '../geometry/point.worklet';
import {buildMarkerPath} from '../path/buildMarkerPath';
import {findEndPose} from './stepContext';
import type {StepContext, StepRoute} from './types';

/** The parameters of any figure under the same names. */
export interface FigureParameters {
  kind: Figure['kind'];
  /** The diameter, the depth or the loop count. */
  size?: number;
  direction?: TurnDirection;
  side?: CircleSide;
}

const DEFAULT_SIZES: Partial<Record<Figure['kind'], number>> = {
  circle: 20,
  serpentine: 3,
  deviation: 10,
};

/** Each cost outweighs all below it. The entry turn, at most π, breaks ties. */
const MISMATCH_COSTS = {direction: 10000, side: 1000, sizeUnit: 10};

/** Returns false for a line or the track, which the markers alone determine. */
export function isCurvedFigure(
  figure: Figure | undefined,
): figure is Exclude<Figure, {kind: 'line' | 'track'}> {
  return (
    figure !== undefined && figure.kind !== 'line' && figure.kind !== 'track'
  );
}

/** Returns whether a step can be a circle, half circle, serpentine or deviation. */
export function allowsCurvedFigure(
  {markers, gait}: StepRoute,
  arenaSize: ArenaSize,
): boolean {
  return gait !== 'reinBack' && listFigures(markers, arenaSize).length > 0;
}

export function getFigureParameters(figure: Figure): FigureParameters {
  const {kind} = figure;
  switch (kind) {
    case 'circle':
      return {
        kind,
        size: figure.diameterM,
        direction: figure.direction,
        side: figure.side,
      };
    case 'halfCircle':
      return {kind, size: figure.diameterM, direction: figure.direction};
    case 'serpentine':
      return {kind, size: figure.loopCount, direction: figure.direction};
    case 'deviation':
      return {kind, size: figure.depthM};
    default:
      return {kind};
  }
}

/**
 * Returns the curved figure of `preferred.kind` at `markers` that is closest to `preferred`, or
 * undefined when none fits. Omitted parameters follow from the previous step's heading.
 */
export function chooseFigure(
  preferred: FigureParameters,
  markers: string[],
  context: StepContext,
): Figure | undefined {
  const heading = findEndPose(context.previousSteps)?.heading ?? 0;
  const preferredSize = preferred.size ?? DEFAULT_SIZES[preferred.kind] ?? 0;

  function getCost(figure: Figure): number {
    const {size = 0, direction, side} = getFigureParameters(figure);
    const [start, next] = buildMarkerPath(markers, context.arenaSize, figure);
    return (
      (direction === preferred.direction ? 0 : MISMATCH_COSTS.direction) +
      (side === preferred.side ? 0 : MISMATCH_COSTS.side) +
      Math.abs(size - preferredSize) * MISMATCH_COSTS.sizeUnit +
      Math.abs(getTurnAngle(heading, getHeading(start, next)))
    );
  }

  return listFigures(markers, context.arenaSize)
    .filter(figure => figure.kind === preferred.kind)
    .map(figure => ({figure, cost: getCost(figure)}))
    .sort((first, second) => first.cost - second.cost)
    .at(0)?.figure;
}

/** Returns the figure that replaces `figure` when its markers or its arena change. */
export function adaptFigure(
  figure: Figure | undefined,
  markers: string[],
  context: StepContext,
): Figure | undefined {
  if (isCurvedFigure(figure)) {
    return chooseFigure(getFigureParameters(figure), markers, context);
  }
  return figure && classifyRoute(markers, context.arenaSize);
}
