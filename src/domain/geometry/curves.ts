import {
  getDistance,
  getHeading,
  getTurnAngle,
  movePoint,
  type Point,
} from './point.worklet';

const CORNER_RADIUS_M = 6;
const CORNER_SEGMENT_COUNT = 8;

/** The epsilon keeps a turn of exactly 45° unrounded despite floating-point error. */
const MIN_ROUNDED_ANGLE = Math.PI / 4 + 1e-9;

/** A turn over 150° is a reversal: its arc would stay far from the vertex. */
const MAX_ROUNDED_ANGLE = (Math.PI * 5) / 6;

export interface Arc {
  start: Point;
  /** The direction of travel at `start`. */
  heading: number;
  radiusM: number;
  /** Radians; a right turn is positive. */
  turnAngle: number;
}

function getCenterHeading({heading, turnAngle}: Arc): number {
  return heading + (Math.sign(turnAngle) * Math.PI) / 2;
}

export function getArcCenter(arc: Arc): Point {
  return movePoint(arc.start, getCenterHeading(arc), arc.radiusM);
}

/** Returns the arc from `start` to `end` that turns by `turnAngle`. */
export function getArcBetween(
  start: Point,
  end: Point,
  turnAngle: number,
): Arc {
  return {
    start,
    heading: getHeading(start, end) - turnAngle / 2,
    radiusM: getDistance(start, end) / 2 / Math.abs(Math.sin(turnAngle / 2)),
    turnAngle,
  };
}

/** Returns `segmentCount` + 1 points along `arc`, including both ends. */
export function buildArc(arc: Arc, segmentCount: number): Point[] {
  const centerHeading = getCenterHeading(arc);
  const center = getArcCenter(arc);
  return Array.from({length: segmentCount + 1}, (_, index) =>
    movePoint(
      center,
      centerHeading + (arc.turnAngle * index) / segmentCount,
      -arc.radiusM,
    ),
  );
}

/** Returns the change of heading at `vertex`, in [-π, π]. A right turn is positive. */
export function getVertexAngle(
  previous: Point,
  vertex: Point,
  next: Point,
): number {
  return getTurnAngle(getHeading(previous, vertex), getHeading(vertex, next));
}

/** Returns how far before its vertex the arc of a turn by `angle` starts, or 0 when it is not rounded. */
export function getTangentLength(angle: number): number {
  const magnitude = Math.abs(angle);
  return magnitude > MIN_ROUNDED_ANGLE && magnitude < MAX_ROUNDED_ANGLE
    ? CORNER_RADIUS_M * Math.tan(magnitude / 2)
    : 0;
}

/**
 * Replaces each turn over 45° with an arc of 6 m radius, or less where a leg is too short.
 * Consecutive `vertices` are distinct.
 */
export function roundCorners(vertices: Point[]): Point[] {
  const angles = vertices.map((vertex, index) =>
    index === 0 || index === vertices.length - 1
      ? 0
      : getVertexAngle(vertices[index - 1], vertex, vertices[index + 1]),
  );
  const tangentLengthsM = angles.map(getTangentLength);
  return vertices.flatMap((vertex, index) => {
    if (tangentLengthsM[index] === 0) {
      return [vertex];
    }
    const legScales = [index - 1, index + 1].map(
      otherIndex =>
        getDistance(vertex, vertices[otherIndex]) /
        (tangentLengthsM[index] + tangentLengthsM[otherIndex]),
    );
    const scale = Math.min(1, ...legScales);
    const heading = getHeading(vertices[index - 1], vertex);
    const arc = {
      start: movePoint(vertex, heading, -tangentLengthsM[index] * scale),
      heading,
      radiusM: CORNER_RADIUS_M * scale,
      turnAngle: angles[index],
    };
    return buildArc(arc, CORNER_SEGMENT_COUNT);
  });
}
