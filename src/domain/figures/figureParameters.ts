import {
  FULL_SERPENTINE_WIDTH_M,
  type CircleSide,
  type Figure,
  type TurnDirection,
} from './types';

export type CurvedFigure = Exclude<Figure, {kind: 'line' | 'track'}>;

/** The parameters of any figure under the same names. */
export interface FigureParameters {
  kind: Figure['kind'];
  /** The diameter, the depth or the loop count. */
  size?: number;
  direction?: TurnDirection;
  side?: CircleSide;
  widthM?: number;
}

/** Returns false for a line or the track, which the markers alone determine. */
export function isCurvedFigure(
  figure: Figure | undefined,
): figure is CurvedFigure {
  return (
    figure !== undefined && figure.kind !== 'line' && figure.kind !== 'track'
  );
}

export function getFigureParameters(figure: Figure): FigureParameters {
  const {kind} = figure;
  switch (kind) {
    case 'line':
    case 'track':
      return {kind};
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
      return {
        kind,
        size: figure.loopCount,
        direction: figure.direction,
        widthM: figure.widthM ?? FULL_SERPENTINE_WIDTH_M,
      };
    case 'deviation':
      return {kind, size: figure.depthM};
  }
}
