import {buildPoints} from '../../../test/fixtures/split/strokes';
import {continuesLine, removeSlip} from './removeSlip';

const A_TO_X = {drawnPoints: buildPoints([20, 0], [20, 50]), segmentStarts: []};

it('continues a line from a slip behind the end of a rein back', () => {
  expect(continuesLine({x: 21, y: 43}, A_TO_X)).toBe(true);
});

it('does not continue a line from 10 m behind its end', () => {
  expect(continuesLine({x: 20, y: 40}, A_TO_X)).toBe(false);
});

it('keeps the points that follow the return of a stroke to the previous end', () => {
  const points = buildPoints([20, 43], [20, 49.5], [24, 53], [28, 50]);

  expect(removeSlip(points, {x: 20, y: 50})).toEqual(
    buildPoints([20, 50], [24, 53], [28, 50]),
  );
});
