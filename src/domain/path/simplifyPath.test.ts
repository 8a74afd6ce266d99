import {
  buildPoints,
  buildScribble,
  buildStroke,
  getMaxDistanceToLine,
} from '../../../test/fixtures/split/strokes';
import {simplifyPath} from './simplifyPath';

it('reduces a straight stroke to the rounded coordinates of its ends', () => {
  const {points} = buildStroke(buildPoints([0.123, 0], [30, 40.456]));

  expect(simplifyPath(points)).toEqual(buildPoints([0.12, 0], [30, 40.46]));
});

it('keeps the shape of a curve', () => {
  const {points} = buildScribble(2000);

  expect(getMaxDistanceToLine(points, simplifyPath(points))).toBeLessThan(0.2);
});

it('reduces a two-minute scribble to at most 500 points', () => {
  expect(simplifyPath(buildScribble(120000).points).length).toBeLessThanOrEqual(
    500,
  );
});

it('keeps a single point', () => {
  expect(simplifyPath([{x: 1, y: 2}])).toEqual([{x: 1, y: 2}]);
});
