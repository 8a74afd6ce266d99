import {
  ARENA_LAYOUTS,
  getMarker,
  hasMarker,
  type ArenaSize,
} from '../arena/arenaLayout';
import {clampToArena, findNearestMarker} from '../arena/arenaPosition.worklet';
import {mapToArena} from '../arena/mapToArena';
import {moveLineEnds} from '../geometry/joints';
import {roundPoint, type Point} from '../geometry/point.worklet';
import {fitsArena} from '../steps/fitsArena';
import {getEndLetter, joinMarkers} from '../steps/markers';
import type {StepPart} from '../steps/types';

/**
 * Maps `part` between the marker rows. A drawn circle or half circle moves with its ends and keeps
 * its shape. An end at a letter that `toSize` lacks becomes an end between letters.
 */
export function mapPartToArena(
  part: StepPart,
  fromSize: ArenaSize,
  toSize: ArenaSize,
): StepPart {
  const layout = ARENA_LAYOUTS[toSize];
  const isKept = (letter: string): boolean => hasMarker(letter, layout);
  const mapPoint = (point: Point): Point =>
    roundPoint(mapToArena([point], fromSize, toSize)[0]);

  function mapEnd(letter: string, point?: Point): [string, Point | undefined] {
    if (isKept(letter)) {
      return [letter, point && mapPoint(point)];
    }
    const position = mapPoint(
      point ?? getMarker(letter, ARENA_LAYOUTS[fromSize]),
    );
    return [
      findNearestMarker(position, layout).letter,
      part.figure && position,
    ];
  }

  const [startLetter, startPoint] = mapEnd(part.markers[0], part.startPoint);
  const [endLetter, endPoint] = mapEnd(getEndLetter(part), part.endPoint);
  const isCircle = part.figure?.kind === 'circle';
  const markers = part.markers.every(isKept)
    ? part.markers
    : joinMarkers([
        [startLetter],
        part.markers.filter(isKept),
        isCircle ? [] : [endLetter],
      ]);
  const mappedPart = {
    ...part,
    markers,
    typedMarkers: part.typedMarkers?.filter(isKept),
    startPoint,
    endPoint: isCircle ? undefined : endPoint,
  };
  if (!part.drawnPoints) {
    return mappedPart;
  }
  const line = mapToArena(part.drawnPoints, fromSize, toSize);
  const keepsShape =
    (isCircle || part.figure?.kind === 'halfCircle') &&
    fitsArena(mappedPart, toSize);
  const drawnPoints = keepsShape
    ? moveLineEnds(part.drawnPoints, line[0], line.at(-1)).map(point =>
        roundPoint(clampToArena(point, layout)),
      )
    : line;
  return {...mappedPart, drawnPoints};
}
