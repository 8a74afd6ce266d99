import type {ReactElement} from 'react';
import {Path} from 'react-native-svg';

import {
  getHeading,
  movePoint,
  roundPoint,
  type Point,
} from 'domain/geometry/point.worklet';
import {
  getCumulativeDistances,
  getPolylineLength,
} from 'domain/geometry/polyline';
import {getPointAtDistance} from 'domain/geometry/polyline.worklet';
import {formatPathData} from 'domain/path/pathData.worklet';
import type {ResolvedPart} from 'domain/steps/resolveParts';

import {useViewport} from './viewportContext';

/** Along the line: clear of the step's number in the middle and of the carriage at either end. */
const POSITION_FRACTION = 0.7;
const CORNER_ANGLES = [0, 2.4, -2.4];

/** In screen points beyond the line's width. */
const OVERHANG = 4.5;

/** A part has an arrowhead if it is at least this fraction of the longest part of its step. */
const MIN_LENGTH_FRACTION = 0.4;

function getArrowheadData(points: Point[], radiusM: number): string {
  const distancesM = getCumulativeDistances(points);
  const distanceM = distancesM[distancesM.length - 1] * POSITION_FRACTION;
  const [behind, center, ahead] = [-radiusM, 0, radiusM].map(offsetM =>
    getPointAtDistance(points, distancesM, distanceM + offsetM),
  );
  const heading = getHeading(behind, ahead);
  return formatPathData(
    CORNER_ANGLES.map(angle =>
      roundPoint(movePoint(center, heading + angle, radiusM)),
    ),
  );
}

interface Props {
  /** The parts of one step. */
  parts: ResolvedPart[];
  lineWidth: number;
}

export function Arrowheads({parts, lineWidth}: Props): ReactElement[] {
  const radiusM = (lineWidth + OVERHANG) / useViewport().pointsPerMeter;
  const lines = parts.filter(
    ({gait, points}) => gait !== 'reinBack' && points.length > 1,
  );
  const lengthsM = lines.map(line => getPolylineLength(line.points));
  const minLengthM = MIN_LENGTH_FRACTION * Math.max(...lengthsM);
  return lines
    .filter((_, index) => lengthsM[index] >= minLengthM)
    .map(({points, color}, index) => (
      <Path key={index} d={getArrowheadData(points, radiusM)} fill={color} />
    ));
}
