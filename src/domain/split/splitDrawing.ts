import type {ArenaSize} from '../arena/arenaLayout';
import type {Stroke} from '../stroke/types';
import {appendSegment} from './appendSegment';
import {cutAtPauses} from './cutAtPauses';
import type {DrawnPart, StepProposal} from './types';

/** Groups consecutive strokes that have the same colour and dash. */
function groupByStyle(strokes: Stroke[]): Stroke[][] {
  const groups: Stroke[][] = [];
  for (const stroke of strokes) {
    const group = groups.at(-1);
    if (
      group &&
      group[0].color === stroke.color &&
      group[0].dash === stroke.dash
    ) {
      group.push(stroke);
    } else {
      groups.push([stroke]);
    }
  }
  return groups;
}

/** Returns the parts of `strokes`, which may continue the last of `earlierParts` but not change it. */
function recognizeStrokes(
  strokes: Stroke[],
  earlierParts: DrawnPart[],
  arenaSize: ArenaSize,
): DrawnPart[] {
  let parts: DrawnPart[] = [];
  for (const segment of strokes.flatMap(cutAtPauses)) {
    parts =
      parts.length === 0
        ? appendSegment(earlierParts, segment, arenaSize, true).slice(
            earlierParts.length,
          )
        : appendSegment(parts, segment, arenaSize);
  }
  return parts;
}

/** Returns the parts of a whole drawing in order, as the Sketchboard finds them while it is drawn. */
export function splitDrawing(
  strokes: Stroke[],
  arenaSize: ArenaSize,
): StepProposal[] {
  const earlierParts: DrawnPart[] = [];
  return groupByStyle(strokes).flatMap(group => {
    const {color, dash} = group[0];
    const parts = recognizeStrokes(group, earlierParts.slice(-1), arenaSize);
    earlierParts.push(...parts);
    return parts.map(
      ({drawnPoints, segmentStarts: _segmentStarts, ...label}) => ({
        ...label,
        points: drawnPoints,
        color,
        dash,
      }),
    );
  });
}
