import {getTangentLength, roundCorners} from './curves';
import {
  getDistance,
  getTurnAngle,
  interpolatePoint,
  roundPoint,
  type Point,
} from './point.worklet';
import {
  getCumulativeDistances,
  getEndHeading,
  getPolylineLength,
  getStartHeading,
  slicePolyline,
} from './polyline';
import {removeRepeatedPoints} from './removeRepeatedPoints';

/** The two halves of the arc that replaces `trimM` of each line at a joint. */
interface RoundedJoint {
  trimM: number;
  firstHalf: Point[];
  secondHalf: Point[];
}

/** The chord of an arc that turns by 20°, as a fraction of its length. */
const MIN_STRAIGHTNESS = 0.995;

const UNROUNDED_JOINT: RoundedJoint = {trimM: 0, firstHalf: [], secondHalf: []};

/** Returns the turn from the end of `first` to the start of `second`. A right turn is positive. */
export function getJointAngle(first: Point[], second: Point[]): number {
  return getTurnAngle(getEndHeading(first) ?? 0, getStartHeading(second) ?? 0);
}

/** Returns how much of the start of `line`, up to `lengthM`, is straight enough to replace. A curve keeps its shape. */
function getStraightLength(line: Point[], lengthM: number): number {
  const [end] = slicePolyline(line, lengthM, Infinity);
  return getDistance(line[0], end) >= MIN_STRAIGHTNESS * lengthM
    ? lengthM
    : getStraightLength(line, lengthM / 2);
}

function roundJoint(first?: Point[], second?: Point[]): RoundedJoint {
  if (
    !first ||
    !second ||
    getDistance(first[first.length - 1], second[0]) > 0
  ) {
    return UNROUNDED_JOINT;
  }
  const firstLengthM = getPolylineLength(first);
  const maxTrimM = Math.min(
    getTangentLength(getJointAngle(first, second)),
    firstLengthM / 2,
    getPolylineLength(second) / 2,
  );
  if (maxTrimM === 0) {
    return UNROUNDED_JOINT;
  }
  const trimM = Math.min(
    getStraightLength(first.toReversed(), maxTrimM),
    getStraightLength(second, maxTrimM),
  );
  const arc = roundCorners([
    slicePolyline(first, firstLengthM - trimM, Infinity)[0],
    second[0],
    slicePolyline(second, trimM, Infinity)[0],
  ]);
  const middleIndex = Math.floor(arc.length / 2);
  return {
    trimM,
    firstHalf: arc.slice(0, middleIndex + 1),
    secondHalf: arc.slice(middleIndex),
  };
}

/** Returns `line` with its share of the rounded turns from `lineBefore` and into `lineAfter`, where they meet it. */
export function roundJoints(
  line: Point[],
  lineBefore?: Point[],
  lineAfter?: Point[],
): Point[] {
  const start = roundJoint(lineBefore, line);
  const end = roundJoint(line, lineAfter);
  if (start.trimM === 0 && end.trimM === 0) {
    return line;
  }
  const middle = slicePolyline(
    line,
    start.trimM,
    getPolylineLength(line) - end.trimM,
  );
  return removeRepeatedPoints(
    [...start.secondHalf, ...middle, ...end.firstHalf].map(roundPoint),
  );
}

/** Moves the ends of `line` to `start` and `end`. The points between follow in proportion. */
export function moveLineEnds(
  line: Point[],
  start: Point = line[0],
  end: Point = line[line.length - 1],
): Point[] {
  const distancesM = getCumulativeDistances(line);
  const lastIndex = line.length - 1;
  return line.map((point, index) => {
    const fraction = distancesM[index] / (distancesM[lastIndex] || 1);
    const oldAnchor = interpolatePoint(line[0], line[lastIndex], fraction);
    const newAnchor = interpolatePoint(start, end, fraction);
    return {
      x: point.x + newAnchor.x - oldAnchor.x,
      y: point.y + newAnchor.y - oldAnchor.y,
    };
  });
}
