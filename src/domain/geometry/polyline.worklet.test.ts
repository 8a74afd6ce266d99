import {buildPoints} from '../../../test/fixtures/split/strokes';
import {findIntervalIndex, getPointAtDistance} from './polyline.worklet';

it.each([
  [-1, 0],
  [9, 0],
  [10, 1],
  [99, 2],
])('finds the value %d in interval %d', (value, expectedIndex) => {
  expect(findIntervalIndex([0, 10, 20], value)).toBe(expectedIndex);
});

it.each([
  [-5, {x: 0, y: 0}],
  [14, {x: 4, y: 10}],
  [25, {x: 10, y: 10}],
])('finds the point at %d m along a 20 m line', (distanceM, expectedPoint) => {
  const points = buildPoints([0, 0], [0, 10], [10, 10]);

  expect(getPointAtDistance(points, [0, 10, 20], distanceM)).toEqual(
    expectedPoint,
  );
});
