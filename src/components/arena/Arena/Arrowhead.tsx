import {memo, type ReactElement} from 'react';
import {Path} from 'react-native-svg';

import {
  getHeading,
  movePoint,
  roundPoint,
  type Point,
} from 'domain/geometry/point.worklet';
import {getCumulativeDistances} from 'domain/geometry/polyline';
import {getPointAtDistance} from 'domain/geometry/polyline.worklet';
import {formatPathData} from 'domain/path/pathData.worklet';

/** Along the line: clear of the step's number in the middle and of the carriage at either end. */
const POSITION_FRACTION = 0.7;
const CORNER_ANGLES = [0, 2.4, -2.4];

interface Props {
  points: Point[];
  color: string;
  radiusM: number;
}

export const Arrowhead = memo(
  ({points, color, radiusM}: Props): ReactElement => {
    const distancesM = getCumulativeDistances(points);
    const distanceM = distancesM[distancesM.length - 1] * POSITION_FRACTION;
    const [behind, center, ahead] = [-radiusM, 0, radiusM].map(offsetM =>
      getPointAtDistance(points, distancesM, distanceM + offsetM),
    );
    const heading = getHeading(behind, ahead);
    const corners = CORNER_ANGLES.map(angle =>
      roundPoint(movePoint(center, heading + angle, radiusM)),
    );
    return <Path d={formatPathData(corners)} fill={color} />;
  },
);
