export const TURN_DIRECTIONS = ['left', 'right'] as const;
export type TurnDirection = (typeof TURN_DIRECTIONS)[number];

/** The letter toward which a circle on the centre line lies. */
export const CIRCLE_SIDES = ['E', 'B', 'A', 'C'] as const;
export type CircleSide = (typeof CIRCLE_SIDES)[number];

export const CIRCLE_DIAMETERS_M = [10, 15, 20, 25, 30, 35, 40];
export const SERPENTINE_LOOP_COUNTS = [3, 4, 5];
export const DEVIATION_DEPTHS_M = [5, 10, 15, 20];

export type Figure =
  | {kind: 'line'}
  | {kind: 'track'}
  | {
      kind: 'circle';
      direction: TurnDirection;
      diameterM: number;
      side?: CircleSide;
    }
  | {kind: 'halfCircle'; direction: TurnDirection; diameterM: number}
  | {kind: 'serpentine'; direction: TurnDirection; loopCount: number}
  | {kind: 'deviation'; depthM: number};
