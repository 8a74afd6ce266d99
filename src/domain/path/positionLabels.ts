import {weakMapMemoize} from 'reselect';

import type {ArenaLayout} from '../arena/arenaLayout';
import {clampToArena} from '../arena/arenaPosition.worklet';
import {getDistance, movePoint, type Point} from '../geometry/point.worklet';
import {getCumulativeDistances} from '../geometry/polyline';
import {getPointAtDistance} from '../geometry/polyline.worklet';

/** Positions along a path, in order of preference. */
const CANDIDATE_FRACTIONS = [0.4, 0.55, 0.25, 0.85, 0.12];

const OFFSET_HEADINGS = [Math.PI / 2, -Math.PI / 2, 0, Math.PI];

/** More than 1, so that rounding never makes an offset label too close to the one that it avoids. */
const OFFSET_FACTOR = 1.01;

export interface PathLabel {
  index: number;
  point: Point;
}

const listCandidates = weakMapMemoize((points: Point[]): Point[] => {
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
 * Returns a point on, or else beside, each of the non-empty `paths` that is at least `spacingM` from
 * the others. A path without room gets no label, except the one at `requiredIndex`, which displaces
 * those in its way.
 */
export function positionLabels(
  paths: Point[][],
  spacingM: number,
  requiredIndex: number,
  layout: ArenaLayout,
): PathLabel[] {
  const labels: PathLabel[] = [];
  const isFree = (point: Point): boolean =>
    labels.every(label => getDistance(label.point, point) >= spacingM);
  const listOffsetPoints = (point: Point): Point[] =>
    OFFSET_HEADINGS.map(heading =>
      clampToArena(movePoint(point, heading, OFFSET_FACTOR * spacingM), layout),
    );

  paths.forEach((points, index) => {
    const candidates = listCandidates(points);
    const point =
      candidates.find(isFree) ?? listOffsetPoints(candidates[0]).find(isFree);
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
