import {weakMapMemoize} from 'reselect';

import type {ArenaLayout} from '../arena/arenaLayout';
import {getDistance, type Point} from '../geometry/point.worklet';
import {getCumulativeDistances, resamplePolyline} from '../geometry/polyline';
import {getPointAtDistance} from '../geometry/polyline.worklet';

/** Positions along a path, in order of preference. */
const CANDIDATE_FRACTIONS = [0.4, 0.6, 0.3, 0.7, 0.2, 0.8, 0.12, 0.88];

/** Of the spacing. It keeps the edge of a label off the selected path and its arrowheads. */
const CLEARANCE_FRACTION = 0.7;

/** The lines of one step, in driving order. */
type Path = {points: Point[]}[];

export interface PathLabel {
  index: number;
  point: Point;
}

const listCandidates = weakMapMemoize((path: Path): Point[] => {
  const points = path.flatMap(line => line.points);
  const distancesM = getCumulativeDistances(points);
  return CANDIDATE_FRACTIONS.map(fraction =>
    getPointAtDistance(
      points,
      distancesM,
      fraction * distancesM[distancesM.length - 1],
    ),
  );
});

const listGridPoints = weakMapMemoize(
  ({widthM, lengthM}: ArenaLayout, intervalM: number): Point[] => {
    const listOffsets = (sizeM: number): number[] => {
      const count = Math.ceil(sizeM / intervalM);
      return Array.from(
        {length: count + 1},
        (_, index) => (index * sizeM) / count,
      );
    };
    return listOffsets(widthM).flatMap(x =>
      listOffsets(lengthM).map(y => ({x, y})),
    );
  },
);

function findNearestPoint(
  points: Point[],
  targets: Point[],
): Point | undefined {
  let nearestPoint: Point | undefined;
  let nearestDistanceM = Infinity;
  for (const point of points) {
    for (const target of targets) {
      const distanceM = getDistance(point, target);
      if (distanceM < nearestDistanceM) {
        nearestPoint = point;
        nearestDistanceM = distanceM;
      }
    }
  }
  return nearestPoint;
}

/** Returns `fixedLabels` and a label for each other path for which a point is left that passes `isAllowed`. */
function addLabels(
  fixedLabels: PathLabel[],
  paths: Path[],
  spacingM: number,
  layout: ArenaLayout,
  isAllowed: (point: Point) => boolean,
): PathLabel[] {
  const labels = [...fixedLabels];
  const isFree = (point: Point): boolean =>
    labels.every(label => getDistance(label.point, point) >= spacingM) &&
    isAllowed(point);
  let gridPoints = listGridPoints(layout, spacingM / 3).filter(isFree);
  for (const [index, path] of paths.entries()) {
    if (fixedLabels.some(label => label.index === index)) {
      continue;
    }
    const candidates = listCandidates(path);
    const point =
      candidates.find(isFree) ?? findNearestPoint(gridPoints, candidates);
    if (point) {
      labels.push({index, point});
      gridPoints = gridPoints.filter(
        gridPoint => getDistance(gridPoint, point) >= spacingM,
      );
    }
  }
  return labels.sort((first, second) => first.index - second.index);
}

/**
 * Returns a point on, or else near, each of `paths` that is at least `spacingM` from the others.
 * Selecting a path moves only the labels that would cover it. Once the arena is full, the remaining
 * paths get no label, except the one at `selectedIndex`.
 */
export function positionLabels(
  paths: Path[],
  spacingM: number,
  selectedIndex: number,
  layout: ArenaLayout,
): PathLabel[] {
  const labels = addLabels([], paths, spacingM, layout, () => true);
  const selectedLabel = labels.find(({index}) => index === selectedIndex) ?? {
    index: selectedIndex,
    point: listCandidates(paths[selectedIndex])[0],
  };
  const selectedPoints = paths[selectedIndex].flatMap(({points}) =>
    resamplePolyline(points, spacingM / 2),
  );
  const isClear = (point: Point): boolean =>
    getDistance(point, selectedLabel.point) >= spacingM &&
    selectedPoints.every(
      selectedPoint =>
        getDistance(point, selectedPoint) >= CLEARANCE_FRACTION * spacingM,
    );
  const fixedLabels = [
    selectedLabel,
    ...labels.filter(({point}) => isClear(point)),
  ];
  return addLabels(fixedLabels, paths, spacingM, layout, isClear);
}
