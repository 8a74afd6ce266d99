import type {ArenaSize} from '../arena/arenaLayout';
import type {LineStyle} from '../path/types';
import {getEndLocation, type Location} from './location';
import {isTravel} from './parts';
import type {ResolvedPart} from './resolveParts';
import type {Gait, StepPart} from './types';

/** One entry of a gait summary, such as "Walk to B". */
export interface GaitSpan extends LineStyle {
  gait: Gait;
  /** Where a travelling gait ends, if the step travels on afterwards. */
  end?: Location;
}

/** `resolvedParts` has one entry for each of `parts`. */
export function listGaitSpans(
  parts: StepPart[],
  resolvedParts: ResolvedPart[],
  arenaSize: ArenaSize,
): GaitSpan[] {
  const lastTravelIndex = parts.findLastIndex(isTravel);
  const spans: GaitSpan[] = [];
  parts.forEach((part, index) => {
    const {gait, color, dash} = resolvedParts[index];
    if (!isTravel(part) || spans.at(-1)?.gait !== gait) {
      spans.push({gait, color, dash});
    }
    spans[spans.length - 1].end =
      isTravel(part) && index < lastTravelIndex
        ? getEndLocation(part, arenaSize)
        : undefined;
  });
  return spans;
}
