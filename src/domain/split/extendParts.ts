import isEqual from 'fast-deep-equal';

import type {ArenaLayout} from '../arena/arenaLayout';
import {getDistance} from '../geometry/point.worklet';
import {getLastPoint, joinLines} from './drawnLine';
import {getEndJunction, getStartJunction} from './junctions';
import {recognizeParts} from './recognizeParts';
import {simplifyPart} from './simplifyPart';
import type {DrawnLine, DrawnPart} from './types';

/** Separates the same cut, found among other samples, from another cut. */
const MAX_CUT_SHIFT_M = 3;

function getCutShift(part: DrawnPart, newPart: DrawnPart): number {
  return getDistance(getLastPoint(part), getLastPoint(newPart));
}

function isUnchanged(part: DrawnPart, newPart: DrawnPart): boolean {
  return (
    isEqual([part.markers, part.figure], [newPart.markers, newPart.figure]) &&
    !part.endPoint === !newPart.endPoint &&
    part.segmentStarts.length === newPart.segmentStarts.length &&
    getCutShift(part, newPart) <= MAX_CUT_SHIFT_M
  );
}

/**
 * Reads the non-empty `parts` again together with `line`, which continues them. The leading parts
 * whose reading is unchanged stay the same objects.
 */
export function extendParts(
  parts: DrawnPart[],
  line: DrawnLine,
  layout: ArenaLayout,
): DrawnPart[] {
  const newParts = recognizeParts(
    joinLines([...parts, line]),
    layout,
    getStartJunction(parts[0], layout),
  );
  const keptCount = newParts.findIndex(
    (newPart, index) =>
      index === parts.length || !isUnchanged(parts[index], newPart),
  );
  if (keptCount <= 0) {
    return newParts.map(simplifyPart);
  }
  const lastKeptPart = parts[keptCount - 1];
  const replacedPart = newParts[keptCount - 1];
  const hasSameEnd =
    getCutShift(lastKeptPart, replacedPart) === 0 &&
    isEqual(lastKeptPart.endPoint, replacedPart.endPoint);
  const laterParts = hasSameEnd
    ? newParts.slice(keptCount)
    : recognizeParts(
        joinLines([...parts.slice(keptCount), line]),
        layout,
        getEndJunction(lastKeptPart, layout),
      );
  return parts.slice(0, keptCount).concat(laterParts.map(simplifyPart));
}
