import {
  ARENA_LAYOUTS,
  CENTER_LINE_X,
  getMarker,
  type ArenaLayout,
  type ArenaSize,
} from '../arena/arenaLayout';
import {getArcCenter} from '../geometry/curves';
import {getDistance, type Point} from '../geometry/point.worklet';
import {buildFigure} from './buildFigure';
import {getCircleArc} from './circle';
import {getDistanceToTrack, isOnTrack} from './track';
import {
  CIRCLE_DIAMETERS_M,
  CIRCLE_SIDES,
  DEVIATION_DEPTHS_M,
  NARROW_SERPENTINE_WIDTH_M,
  SERPENTINE_LOOP_COUNTS,
  TURN_DIRECTIONS,
  type Figure,
  type FigureOfKind,
} from './types';

/** Allows for floating-point error where a figure touches the boundary. */
const BOUNDARY_TOLERANCE_M = 0.001;

/** Returns every circle that starts at `start` and fits the arena. */
export function listCircles(
  start: Point,
  layout: ArenaLayout,
): FigureOfKind<'circle'>[] {
  const circles = TURN_DIRECTIONS.flatMap(direction =>
    CIRCLE_DIAMETERS_M.flatMap(diameterM => {
      const circle = {kind: 'circle', direction, diameterM} as const;
      return isOnTrack(start, layout)
        ? [circle]
        : CIRCLE_SIDES.map(side => ({...circle, side}));
    }),
  );
  return circles.filter(circle => {
    const arc = getCircleArc(start, layout, circle);
    return (
      getDistanceToTrack(getArcCenter(arc), layout) >
      arc.radiusM - BOUNDARY_TOLERANCE_M
    );
  });
}

/** A half circle joins two markers of one row, or two markers of the centre line. */
function listHalfCircles(
  start: Point,
  end: Point,
  layout: ArenaLayout,
): Figure[] {
  const diameterM = getDistance(start, end);
  const isAligned =
    start.y === end.y || (start.x === CENTER_LINE_X && end.x === CENTER_LINE_X);
  if (!isAligned || !CIRCLE_DIAMETERS_M.includes(diameterM)) {
    return [];
  }
  return TURN_DIRECTIONS.map((direction): Figure => ({
    kind: 'halfCircle',
    direction,
    diameterM,
  })).filter(figure =>
    buildFigure([start, end], layout, figure).every(
      point => getDistanceToTrack(point, layout) > -BOUNDARY_TOLERANCE_M,
    ),
  );
}

/** A serpentine runs the whole length of the arena. */
function listSerpentines(
  start: Point,
  end: Point,
  layout: ArenaLayout,
): Figure[] {
  if (Math.abs(end.y - start.y) !== layout.lengthM) {
    return [];
  }
  const serpentines = TURN_DIRECTIONS.flatMap(direction =>
    SERPENTINE_LOOP_COUNTS.map(
      loopCount => ({kind: 'serpentine', direction, loopCount}) as const,
    ),
  );
  return [
    ...serpentines,
    ...serpentines.map(figure => ({
      ...figure,
      widthM: NARROW_SERPENTINE_WIDTH_M,
    })),
  ];
}

/** A deviation joins two markers of one long side, and is at most half as deep as it is long. */
function listDeviations(start: Point, end: Point): Figure[] {
  if (start.x !== end.x || start.x === CENTER_LINE_X) {
    return [];
  }
  const maxDepthM = getDistance(start, end) / 2;
  return DEVIATION_DEPTHS_M.filter(depthM => depthM <= maxDepthM).map(
    depthM => ({kind: 'deviation', depthM}),
  );
}

/** Returns every circle, half circle, serpentine and deviation at `markers` that fits the arena. */
export function listFigures(markers: string[], arenaSize: ArenaSize): Figure[] {
  const layout = ARENA_LAYOUTS[arenaSize];
  const [start, end] = markers.map(letter => getMarker(letter, layout));
  switch (markers.length) {
    case 1:
      return listCircles(start, layout);
    case 2:
      return [
        ...listHalfCircles(start, end, layout),
        ...listSerpentines(start, end, layout),
        ...listDeviations(start, end),
      ];
    default:
      return [];
  }
}
