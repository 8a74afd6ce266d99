import {
  clampNumber,
  interpolatePoint,
  type Point,
} from '../geometry/point.worklet';
import type {ArenaLayout} from './arenaLayout';

const MAX_ZOOM_SCALE = 4;

/** In screen points. It keeps the letters beside a focused line in view. */
const FOCUS_MARGIN = 32;

/** Keeps the scale positive in a view that is smaller than its margins. */
const MIN_POINTS_PER_METER = 0.1;

/** In screen points. */
export interface Size {
  width: number;
  height: number;
}

/** Maps the arena onto a view. Portrait has A at the bottom, landscape has A on the left. */
export interface Viewport {
  size: Size;
  layout: ArenaLayout;
  isLandscape: boolean;
  pointsPerMeter: number;
  /** The arena point at the centre of the view. */
  center: Point;
}

export interface Zoom {
  scale: number;
  /** From the centre of the arena to the centre of the view, in metres. */
  offset: Point;
}

export const NO_ZOOM: Zoom = {scale: 1, offset: {x: 0, y: 0}};

/** Returns the viewport that shows the whole arena with `margin` points around it. */
export function fitViewport(
  size: Size,
  layout: ArenaLayout,
  isLandscape: boolean,
  margin: number,
): Viewport {
  'worklet';
  const {widthM, lengthM} = layout;
  const pointsPerMeter = Math.min(
    (size.width - 2 * margin) / (isLandscape ? lengthM : widthM),
    (size.height - 2 * margin) / (isLandscape ? widthM : lengthM),
  );
  return {
    size,
    layout,
    isLandscape,
    pointsPerMeter: Math.max(pointsPerMeter, MIN_POINTS_PER_METER),
    center: {x: widthM / 2, y: lengthM / 2},
  };
}

/** Limits the offset so that no side of the arena moves further inward than in `fitted`. */
export function zoomViewport(
  fitted: Viewport,
  {scale, offset}: Zoom,
): Viewport {
  'worklet';
  const maxOffsetX = fitted.center.x * (1 - 1 / scale);
  const maxOffsetY = fitted.center.y * (1 - 1 / scale);
  return {
    ...fitted,
    pointsPerMeter: fitted.pointsPerMeter * scale,
    center: {
      x: fitted.center.x + clampNumber(offset.x, -maxOffsetX, maxOffsetX),
      y: fitted.center.y + clampNumber(offset.y, -maxOffsetY, maxOffsetY),
    },
  };
}

export function toScreenPosition(point: Point, viewport: Viewport): Point {
  'worklet';
  const {size, center, pointsPerMeter} = viewport;
  const towardB = (point.x - center.x) * pointsPerMeter;
  const towardC = (point.y - center.y) * pointsPerMeter;
  return viewport.isLandscape
    ? {x: size.width / 2 + towardC, y: size.height / 2 + towardB}
    : {x: size.width / 2 + towardB, y: size.height / 2 - towardC};
}

export function toArenaPoint(position: Point, viewport: Viewport): Point {
  'worklet';
  const {size, center, pointsPerMeter} = viewport;
  const rightM = (position.x - size.width / 2) / pointsPerMeter;
  const downM = (position.y - size.height / 2) / pointsPerMeter;
  return viewport.isLandscape
    ? {x: center.x + downM, y: center.y + rightM}
    : {x: center.x + rightM, y: center.y - downM};
}

/** Returns the clockwise rotation, in radians, of an upward image that faces `heading`. */
export function toScreenAngle(heading: number, viewport: Viewport): number {
  'worklet';
  return viewport.isLandscape ? heading + Math.PI / 2 : heading;
}

/** Returns the zoom, within its limits, that shows the arena point `anchor` at the screen `position`. */
export function getAnchoredZoom(
  fitted: Viewport,
  requestedScale: number,
  anchor: Point,
  position: Point,
): Zoom {
  'worklet';
  const scale = clampNumber(requestedScale, 1, MAX_ZOOM_SCALE);
  const pointWithoutOffset = toArenaPoint(
    position,
    zoomViewport(fitted, {scale, offset: NO_ZOOM.offset}),
  );
  return {
    scale,
    offset: {
      x: anchor.x - pointWithoutOffset.x,
      y: anchor.y - pointWithoutOffset.y,
    },
  };
}

/** Returns how far `zoom` moves the centre of the arena on screen. */
export function getZoomTranslation(fitted: Viewport, zoom: Zoom): Point {
  'worklet';
  const position = toScreenPosition(fitted.center, zoomViewport(fitted, zoom));
  return {
    x: position.x - fitted.size.width / 2,
    y: position.y - fitted.size.height / 2,
  };
}

/** Returns the zoom, up to `maxScale`, that shows all of the non-empty `points`. */
export function getFocusedZoom(
  fitted: Viewport,
  maxScale: number,
  points: Point[],
): Zoom {
  'worklet';
  const positions = points.map(point => toScreenPosition(point, fitted));
  const xs = positions.map(({x}) => x);
  const ys = positions.map(({y}) => y);
  const topLeft = {x: Math.min(...xs), y: Math.min(...ys)};
  const bottomRight = {x: Math.max(...xs), y: Math.max(...ys)};
  const {width, height} = fitted.size;
  return getAnchoredZoom(
    fitted,
    Math.min(
      maxScale,
      (width - 2 * FOCUS_MARGIN) / (bottomRight.x - topLeft.x),
      (height - 2 * FOCUS_MARGIN) / (bottomRight.y - topLeft.y),
    ),
    toArenaPoint(interpolatePoint(topLeft, bottomRight, 0.5), fitted),
    {x: width / 2, y: height / 2},
  );
}
