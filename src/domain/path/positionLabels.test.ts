import {ARENA_LAYOUTS} from '../arena/arenaLayout';
import {getDistance} from '../geometry/point.worklet';
import {positionLabels} from './positionLabels';

/** The spacing of step numbers on a 390-point phone. */
const SPACING_M = 7.5;

function buildPath(x, lengthM = 100) {
  return [
    {
      points: [
        {x, y: 0},
        {x, y: lengthM},
      ],
    },
  ];
}

function listPoints(paths, selectedIndex) {
  return positionLabels(
    paths,
    SPACING_M,
    selectedIndex,
    ARENA_LAYOUTS.large,
  ).map(label => label.point);
}

it('puts each label on its path', () => {
  expect(listPoints([buildPath(0), buildPath(20)], 0).map(({x}) => x)).toEqual([
    0, 20,
  ]);
});

it('labels all of 30 equal paths', () => {
  expect(listPoints(Array(30).fill(buildPath(20)), 29)).toHaveLength(30);
});

it('keeps the spacing between all labels', () => {
  const points = listPoints(Array(120).fill(buildPath(0, 2)), 119);

  const distancesM = points.flatMap((point, index) =>
    points.slice(index + 1).map(other => getDistance(point, other)),
  );
  expect(Math.min(...distancesM)).toBeGreaterThanOrEqual(SPACING_M);
});

it('keeps other labels off the selected path', () => {
  const [, point] = listPoints([buildPath(0), buildPath(0)], 0);

  expect(point.x).toBeGreaterThan(SPACING_M / 2);
});

it('does not move a label that is clear of the selected path', () => {
  const paths = [buildPath(0), buildPath(0), buildPath(40)];

  expect(listPoints(paths, 0)[2]).toEqual(listPoints(paths, 1)[2]);
});

it('labels the selected path in a full arena', () => {
  const labels = positionLabels(
    Array(120).fill(buildPath(0)),
    SPACING_M,
    119,
    ARENA_LAYOUTS.large,
  );

  expect(labels.at(-1).index).toBe(119);
});
