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
  const [first, second] = positionLabels([LONG_PATH, LONG_PATH], 8, 0);

  expect(getDistance(first.point, second.point)).toBeGreaterThanOrEqual(8);
});

it('gives the only position to the required label', () => {
  expect(
    positionLabels([SHORT_PATH, SHORT_PATH, SHORT_PATH], 8, 1),
  ).toMatchObject([{index: 1}]);
});
