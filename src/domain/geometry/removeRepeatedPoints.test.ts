import {buildPoints} from '../../../test/fixtures/split/strokes';
import {removeRepeatedPoints} from './removeRepeatedPoints';

it('removes only consecutive repeats', () => {
  expect(
    removeRepeatedPoints(buildPoints([0, 0], [0, 0], [0, 1], [0, 0])),
  ).toEqual(buildPoints([0, 0], [0, 1], [0, 0]));
});
