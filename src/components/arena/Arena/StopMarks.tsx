import type {ReactElement} from 'react';
import {Path} from 'react-native-svg';

import {getMarker} from 'domain/arena/arenaLayout';
import type {Viewport} from 'domain/arena/viewport.worklet';
import {
  getDistance,
  movePoint,
  roundPoint,
} from 'domain/geometry/point.worklet';
import {formatPathData} from 'domain/path/pathData.worklet';
import type {ResolvedPart} from 'domain/steps/resolveParts';
import {STOP_KINDS, type StopKind} from 'domain/steps/types';
import {colors, lineWidths} from 'theme';

import {useViewport} from './viewportContext';

/** Each corner is [sideways, forward] in screen points. The arrow lies beside the line, clear of the carriage. */
const OUTLINES: Record<StopKind, number[][]> = {
  halt: [
    [-6, -6],
    [-6, 6],
    [6, 6],
    [6, -6],
  ],
  reinBack: [
    [14, 4],
    [19, 4],
    [19, -9],
    [24, -9],
    [16.5, -20],
    [9, -9],
    [14, -9],
  ],
};

function getMarkData(
  kind: StopKind,
  {points: [origin], heading}: ResolvedPart,
  {layout, pointsPerMeter}: Viewport,
): string {
  const getDistanceToMiddle = (direction: number): number =>
    getDistance(movePoint(origin, direction, 1), getMarker('X', layout));
  const [right, left] = [heading + Math.PI / 2, heading - Math.PI / 2];
  const inward =
    getDistanceToMiddle(right) <= getDistanceToMiddle(left) ? right : left;
  const corners = OUTLINES[kind].map(([sideways, forward]) =>
    roundPoint(
      movePoint(
        movePoint(origin, inward, sideways / pointsPerMeter),
        heading,
        forward / pointsPerMeter,
      ),
    ),
  );
  return `${formatPathData(corners)}Z`;
}

/** A square for each halt among `parts`, and a backward arrow for each rein back. */
export function StopMarks({parts}: {parts: ResolvedPart[]}): ReactElement[] {
  const viewport = useViewport();
  return STOP_KINDS.filter(kind => parts.some(({gait}) => gait === kind)).map(
    kind => (
      <Path
        key={kind}
        testID={`${kind}-marks`}
        d={parts
          .filter(({gait}) => gait === kind)
          .map(part => getMarkData(kind, part, viewport))
          .join('')}
        fill={colors.pageText}
        stroke={colors.arenaBorder}
        strokeWidth={lineWidths.thumbnail / viewport.pointsPerMeter}
        strokeLinejoin="round"
      />
    ),
  );
}
