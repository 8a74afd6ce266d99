/** A position in metres, unless its variable is named as a screen position. */
export interface Point {
  x: number;
  y: number;
}

export function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function getDistance(from: Point, to: Point): number {
  'worklet';
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

/** Returns `from` at `fraction` 0 and `to` at `fraction` 1. */
export function interpolatePoint(
  from: Point,
  to: Point,
  fraction: number,
): Point {
  'worklet';
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
  };
}

/** Returns the direction of travel in radians: 0 toward C, increasing clockwise. */
export function getHeading(from: Point, to: Point): number {
  'worklet';
  return Math.atan2(to.x - from.x, to.y - from.y);
}

/** Returns the shortest rotation between two headings, in [-π, π]. A right turn is positive. */
export function getTurnAngle(fromHeading: number, toHeading: number): number {
  'worklet';
  const difference = toHeading - fromHeading;
  return difference - 2 * Math.PI * Math.round(difference / (2 * Math.PI));
}

/** Returns the point `distanceM` from `origin` along `heading`. */
export function movePoint(
  origin: Point,
  heading: number,
  distanceM: number,
): Point {
  'worklet';
  return {
    x: origin.x + Math.sin(heading) * distanceM,
    y: origin.y + Math.cos(heading) * distanceM,
  };
}

/** Rounds to the stored precision of 0.01 m and drops every other property. */
export function roundPoint(point: Point): Point {
  'worklet';
  // Adding 0 converts -0 to 0, which is how JSON reads it back.
  return {
    x: Math.round(point.x * 100) / 100 + 0,
    y: Math.round(point.y * 100) / 100 + 0,
  };
}
