import {ARENA_LAYOUTS, getMarker, type ArenaSize} from '../arena/arenaLayout';
import {getVertexAngle} from '../geometry/curves';
import {interpolatePoint} from '../geometry/point.worklet';
import {isOnTrack, listRouteVertices} from './track';
import type {Figure} from './types';

const ANGLE_EPSILON = 1e-9;

/**
 * Returns `track` when the plain path through `markers` follows the track without reversing,
 * `line` when it is one straight line elsewhere, and otherwise undefined.
 */
export function classifyRoute(
  markers: string[],
  arenaSize: ArenaSize,
): Figure | undefined {
  const layout = ARENA_LAYOUTS[arenaSize];
  const positions = markers.map(letter => getMarker(letter, layout));
  const vertices = listRouteVertices(positions, layout);
  if (vertices.length < 2) {
    return undefined;
  }
  const turnAngles = vertices
    .slice(1, -1)
    .map((vertex, index) =>
      getVertexAngle(vertices[index], vertex, vertices[index + 2]),
    );
  const maxTurnAngle = Math.max(0, ...turnAngles.map(Math.abs));
  const legMidpoints = vertices
    .slice(1)
    .map((vertex, index) => interpolatePoint(vertices[index], vertex, 0.5));
  if (legMidpoints.every(midpoint => isOnTrack(midpoint, layout))) {
    return maxTurnAngle < Math.PI - ANGLE_EPSILON ? {kind: 'track'} : undefined;
  }
  return maxTurnAngle < ANGLE_EPSILON ? {kind: 'line'} : undefined;
}
