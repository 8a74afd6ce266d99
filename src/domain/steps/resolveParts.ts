import {weakMapMemoize} from 'reselect';

import type {ArenaSize} from '../arena/arenaLayout';
import {getReinBackEnd} from '../figures/reinBack';
import {roundJoints} from '../geometry/joints';
import type {Point} from '../geometry/point.worklet';
import {getEndHeading} from '../geometry/polyline';
import {clampPath} from '../path/clampPath';
import type {Line} from '../path/types';
import {getEndLetter} from './markers';
import {followsMarkers, getPartLine} from './partLine';
import {DEFAULT_GAIT, isTravel} from './parts';
import {GAIT_PENS} from './pens';
import type {Gait, StepPart, TravelGait} from './types';

/** A part as it is drawn and driven. One that does not travel has one point. */
export interface ResolvedPart extends Line {
  gait: Gait;
  markers: string[];
  /** The direction that the horse faces at the end of the part. */
  heading: number;
}

/** Returns the line of `part` if the turns at its ends are rounded. A line as drawn is never changed. */
function findTidyLine(
  part: StepPart,
  arenaSize: ArenaSize,
): Point[] | undefined {
  return isTravel(part) && (!part.drawnPoints || part.isTidy)
    ? getPartLine(part, arenaSize)
    : undefined;
}

function buildResolvedPart(
  {kind, markers, lineStyle}: StepPart,
  travelGait: TravelGait,
  points: Point[],
  heading: number,
): ResolvedPart {
  const gait = kind === 'travel' ? travelGait : kind;
  return {
    ...(lineStyle ?? GAIT_PENS[travelGait]),
    gait,
    markers,
    points,
    heading,
  };
}

/** Resolves a part that has a line of its own. */
const resolveRoute = weakMapMemoize(
  (
    part: StepPart,
    travelGait: TravelGait,
    arenaSize: ArenaSize,
    lineBefore?: Point[],
    lineAfter?: Point[],
  ): ResolvedPart => {
    const line = getPartLine(part, arenaSize);
    const travelHeading = getEndHeading(line) ?? 0;
    return buildResolvedPart(
      part,
      travelGait,
      roundJoints(line, lineBefore, lineAfter),
      part.kind === 'reinBack' ? travelHeading + Math.PI : travelHeading,
    );
  },
);

/** Resolves a part at one marker. It starts where `previous` ended, if that was at the same letter. */
const resolveAtMarker = weakMapMemoize(
  (
    part: StepPart,
    travelGait: TravelGait,
    arenaSize: ArenaSize,
    previous: ResolvedPart | undefined,
  ): ResolvedPart => {
    const heading = previous?.heading ?? 0;
    const start =
      previous && getEndLetter(previous) === part.markers[0]
        ? previous.points[previous.points.length - 1]
        : getPartLine(part, arenaSize)[0];
    const end =
      part.kind === 'reinBack' ? getReinBackEnd(start, heading) : start;
    const points = clampPath([start, end], arenaSize);
    return buildResolvedPart(part, travelGait, points, heading);
  },
);

/** Resolves every part of a test, in driving order. An unaffected part resolves to the same object. */
export function resolveParts(
  parts: StepPart[],
  arenaSize: ArenaSize,
): ResolvedPart[] {
  const tidyLines = parts.map(part => findTidyLine(part, arenaSize));
  const resolvedParts: ResolvedPart[] = [];
  let gait = DEFAULT_GAIT;
  parts.forEach((part, index) => {
    gait = part.chosenGait ?? gait;
    const [lineBefore, lineAfter] = tidyLines[index]
      ? [tidyLines[index - 1], tidyLines[index + 1]]
      : [];
    resolvedParts.push(
      part.markers.length === 1 && followsMarkers(part)
        ? resolveAtMarker(part, gait, arenaSize, resolvedParts.at(-1))
        : resolveRoute(part, gait, arenaSize, lineBefore, lineAfter),
    );
  });
  return resolvedParts;
}
