import {buildPoints} from '../../../test/fixtures/split/strokes';
import {
  dividePolyline,
  getCumulativeDistances,
  getEndHeading,
  getPolylineLength,
  resamplePolyline,
  slicePolyline,
} from './polyline';

const RIGHT_TURN = buildPoints([0, 0], [0, 10], [10, 10]);
const STATIONARY = buildPoints([5, 5], [5, 5]);

it('accumulates the distance to each point', () => {
  expect(getCumulativeDistances(RIGHT_TURN)).toEqual([0, 10, 20]);
});

it('gives an empty polyline zero length', () => {
  expect(getPolylineLength([])).toBe(0);
});

it('slices with interpolated ends and the vertices between them', () => {
  expect(slicePolyline(RIGHT_TURN, 5, 15)).toEqual(
    buildPoints([0, 5], [0, 10], [5, 10]),
  );
});

it('divides a polyline into equal lengths', () => {
  expect(dividePolyline(RIGHT_TURN, 4)).toEqual(
    buildPoints([0, 0], [0, 5], [0, 10], [5, 10], [10, 10]),
  );
});

it('resamples at no more than the given spacing', () => {
  expect(resamplePolyline(buildPoints([0, 0], [0, 10]), 6)).toEqual(
    buildPoints([0, 0], [0, 5], [0, 10]),
  );
});

it('resamples a polyline of zero length to one point', () => {
  expect(resamplePolyline(STATIONARY, 1)).toEqual([{x: 5, y: 5}]);
});

it('ignores a final jitter in the end heading', () => {
  expect(getEndHeading([...RIGHT_TURN, {x: 9.8, y: 10}])).toBeCloseTo(
    Math.PI / 2,
  );
});

it('has no end heading at zero length', () => {
  expect(getEndHeading(STATIONARY)).toBeUndefined();
});
