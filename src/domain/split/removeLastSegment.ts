import {ARENA_LAYOUTS, type ArenaSize} from '../arena/arenaLayout';
import {getStartJunction} from './junctions';
import {recognizeParts} from './recognizeParts';
import {simplifyPart} from './simplifyPart';
import type {DrawnPart} from './types';

/**
 * Returns `parts` without the line after the last pause or lift. A part that holds that pause is
 * cut there and read again; every other remaining part is the same object.
 */
export function removeLastSegment(
  parts: DrawnPart[],
  arenaSize: ArenaSize,
): DrawnPart[] {
  const partIndex = parts
    .map(part => part.segmentStarts.length > 0)
    .lastIndexOf(true);
  if (partIndex < 0) {
    return [];
  }
  const earlierParts = parts.slice(0, partIndex);
  const {drawnPoints, segmentStarts} = parts[partIndex];
  const {pointIndex} = segmentStarts[segmentStarts.length - 1];
  if (pointIndex === 0) {
    return earlierParts;
  }
  const layout = ARENA_LAYOUTS[arenaSize];
  const remainingLine = {
    drawnPoints: drawnPoints.slice(0, pointIndex + 1),
    segmentStarts: segmentStarts.slice(0, -1),
  };
  return earlierParts.concat(
    recognizeParts(
      remainingLine,
      layout,
      getStartJunction(parts[partIndex], layout),
    ).map(simplifyPart),
  );
}
