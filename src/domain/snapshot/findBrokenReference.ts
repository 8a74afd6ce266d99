import {ARENA_LAYOUTS, hasMarker, type ArenaSize} from '../arena/arenaLayout';
import type {Format1Step, PartRecord, PathRecord} from './recordSchemas';

/** Returns whether the arena has every letter of `route`. */
export function hasArenaLetters(
  route: {markers?: string[]; typedMarkers?: string[]},
  arenaSize: ArenaSize,
): boolean {
  const {markers = [], typedMarkers = []} = route;
  return [...markers, ...typedMarkers].every(letter =>
    hasMarker(letter, ARENA_LAYOUTS[arenaSize]),
  );
}

/** Returns whether the ranges of `parts` are non-empty, ascending, disjoint and within `pointCount`. */
function hasValidRanges(parts: PartRecord[], pointCount: number): boolean {
  return parts
    .flatMap(part => part.drawnRange ?? [])
    .every(
      ({startIndex, endIndex}, index, ranges) =>
        startIndex >= (ranges[index - 1]?.endIndex ?? 0) &&
        startIndex < endIndex &&
        endIndex <= pointCount,
    );
}

/** Describes the first reference to a letter, path or point that does not exist. */
export function findBrokenReference(
  {
    steps,
    paths,
  }: {steps: (Format1Step & {parts?: PartRecord[]})[]; paths: PathRecord[]},
  arenaSize: ArenaSize,
): string | undefined {
  for (const [index, step] of steps.entries()) {
    const {parts = [], pathId} = step;
    const path = paths.find(({id}) => id === pathId);
    if (pathId !== undefined && !path) {
      return `steps.${index}.pathId matches no path`;
    }
    if (![step, ...parts].every(route => hasArenaLetters(route, arenaSize))) {
      return `steps.${index} has a letter that is not in the ${arenaSize} arena`;
    }
    if (!hasValidRanges(parts, path?.points.length ?? 0)) {
      return `steps.${index}.parts has a drawnRange that is empty, out of order or outside the path`;
    }
  }
  return undefined;
}
