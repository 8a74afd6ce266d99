import {getDistance, type Point} from '../geometry/point.worklet';
import {getCumulativeDistances} from '../geometry/polyline';
import {getPointAtDistance} from '../geometry/polyline.worklet';
import {memoizeByReference} from '../memoizeByReference';

/** Positions along a path, in order of preference. */
const CANDIDATE_FRACTIONS = [0.4, 0.55, 0.25, 0.85, 0.12];

export interface PathLabel {
  index: number;
  point: Point;
}

const listCandidates = memoizeByReference((points: Point[]): Point[] => {
  const distancesM = getCumulativeDistances(points);
  return CANDIDATE_FRACTIONS.map(fraction =>
    getPointAtDistance(
      points,
      distancesM,
      fraction * distancesM[distancesM.length - 1],
    ),
  );
});

/**
 * Returns a point on each of the non-empty `paths` that is at least `spacingM` from the others. A path
 * without room gets no label, except the one at `requiredIndex`, which displaces those in its way.
 */
export function positionLabels(
  paths: Point[][],
  spacingM: number,
  requiredIndex: number,
): PathLabel[] {
  const labels: PathLabel[] = [];
  paths.forEach((points, index) => {
    const point = listCandidates(points).find(candidate =>
      labels.every(label => getDistance(label.point, candidate) >= spacingM),
    );
    if (point) {
      labels.push({index, point});
    }
  });
  if (labels.some(({index}) => index === requiredIndex)) {
    return labels;
  }
  const [point] = listCandidates(paths[requiredIndex]);
  return [
    ...labels.filter(label => getDistance(label.point, point) >= spacingM),
    {index: requiredIndex, point},
  ];
}
