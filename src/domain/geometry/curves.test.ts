import {buildPoints} from '../../../test/fixtures/split/strokes';
import {buildArc, roundCorners} from './curves';
import {getDistance, roundPoint} from './point.worklet';

it('builds a clockwise arc for a positive turn angle', () => {
  const arc = {
    start: {x: 0, y: 0},
    heading: 0,
    radiusM: 10,
    turnAngle: Math.PI,
  };

  expect(buildArc(arc, 2).map(roundPoint)).toEqual(
    buildPoints([0, 0], [10, 10], [20, 0]),
  );
});

it('rounds a right angle with a 6 m radius', () => {
  const arc = roundCorners(buildPoints([0, 0], [0, 20], [20, 20])).slice(1, -1);

  const radiiM = arc.map(point => getDistance(point, {x: 6, y: 14}));
  expect(Math.min(...radiiM)).toBeCloseTo(6);
  expect(Math.max(...radiiM)).toBeCloseTo(6);
});

it('reduces the radius to fit a short leg', () => {
  const points = roundCorners(buildPoints([0, 0], [0, 20], [2, 20]));

  expect(roundPoint(points[1])).toEqual({x: 0, y: 18});
});

it.each([
  ['a turn of 45°', [10, 30]],
  ['a reversal', [0, 5]],
])('does not round %s', (_, end) => {
  const vertices = buildPoints([0, 0], [0, 20], end);

  expect(roundCorners(vertices)).toEqual(vertices);
});
