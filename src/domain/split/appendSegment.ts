import {ARENA_LAYOUTS, type ArenaSize} from '../arena/arenaLayout';
import type {Point} from '../geometry/point.worklet';
import {cleanPoints} from './cleanPoints';
import {getLastPoint, isWithinRadius} from './drawnLine';
import {extendParts} from './extendParts';
import {findFirstOpenIndex} from './findFirstOpenIndex';
import {getEndJunction} from './junctions';
import {recognizeParts} from './recognizeParts';
import {continuesLine, removeSlip} from './removeSlip';
import {simplifyPart} from './simplifyPart';
import type {DrawnLine, DrawnPart, Segment} from './types';

/** Separates a tap or a long press from a line. */
const TAP_RADIUS_M = 1;

function buildLine(drawnPoints: Point[], startsStroke: boolean): DrawnLine {
  return {drawnPoints, segmentStarts: [{pointIndex: 0, startsStroke}]};
}

/**
 * Returns `parts` followed by the parts of `segment`, by the rules in docs/split-into-steps.md. The
 * last few parts may be read again with it, unless `startsPart` is set. An unchanged part is the
 * same object, and a tap returns `parts` itself.
 */
export function appendSegment(
  parts: DrawnPart[],
  segment: Segment,
  arenaSize: ArenaSize,
  startsPart = false,
): DrawnPart[] {
  const layout = ARENA_LAYOUTS[arenaSize];
  const finitePoints = segment.points.filter(
    ({x, y}) => Number.isFinite(x) && Number.isFinite(y),
  );
  const points =
    finitePoints.length > 0 ? cleanPoints(finitePoints, layout) : [];
  if (isWithinRadius(points, TAP_RADIUS_M)) {
    return parts;
  }
  const lastPart = parts.at(-1);
  if (!lastPart || !continuesLine(points[0], lastPart)) {
    return parts.concat(
      recognizeParts(buildLine(points, segment.startsStroke), layout).map(
        simplifyPart,
      ),
    );
  }
  const line = buildLine(
    removeSlip(points, getLastPoint(lastPart)),
    segment.startsStroke,
  );
  if (isWithinRadius(line.drawnPoints, TAP_RADIUS_M)) {
    return parts;
  }
  const openIndex = startsPart
    ? parts.length
    : findFirstOpenIndex(parts, line, layout);
  const newParts =
    openIndex < parts.length
      ? extendParts(parts.slice(openIndex), line, layout)
      : recognizeParts(line, layout, getEndJunction(lastPart, layout)).map(
          simplifyPart,
        );
  return parts.slice(0, openIndex).concat(newParts);
}
