import {ARENA_LAYOUTS} from '../arena/arenaLayout';
import {getDistance} from '../geometry/point.worklet';
import {positionLabels} from './positionLabels';

const LONG_PATH = [
  {x: 0, y: 0},
  {x: 0, y: 100},
];
const SHORT_PATH = [
  {x: 0, y: 0},
  {x: 0, y: 2},
];

it('separates the labels of two equal paths', () => {
  const [first, second] = positionLabels(
    [LONG_PATH, LONG_PATH],
    8,
    0,
    ARENA_LAYOUTS.large,
  );

  expect(getDistance(first.point, second.point)).toBeGreaterThanOrEqual(8);
});

it('puts a label beside a path that has no room on it', () => {
  expect(
    positionLabels([SHORT_PATH, SHORT_PATH], 8, 0, ARENA_LAYOUTS.large),
  ).toHaveLength(2);
});

it('makes room for the required label', () => {
  const labels = positionLabels(
    Array(9).fill(SHORT_PATH),
    8,
    8,
    ARENA_LAYOUTS.large,
  );

  const requiredLabel = labels.find(({index}) => index === 8);
  expect(
    labels.filter(({point}) => getDistance(point, requiredLabel.point) < 8),
  ).toEqual([requiredLabel]);
});
