import {buildPoints} from '../../../test/fixtures/split/strokes';
import {findMarkerPasses} from './findMarkerPasses';

it('returns the markers between the ends with their distances', () => {
  expect(findMarkerPasses(buildPoints([20, 0], [20, 50]), 'large')).toEqual([
    {letter: 'D', distanceM: 10},
    {letter: 'L', distanceM: 30},
  ]);
});

it('reports a marker each time it is passed', () => {
  const passes = findMarkerPasses(
    buildPoints([20, 50], [20, 90], [20, 50]),
    'large',
  );

  expect(passes.map(pass => pass.letter)).toEqual(['I', 'G', 'I']);
});

it('ignores markers 6 m from the path', () => {
  expect(findMarkerPasses(buildPoints([6, 0], [6, 100]), 'large')).toEqual([]);
});

it('returns nothing for a single point', () => {
  expect(findMarkerPasses([{x: 20, y: 50}], 'large')).toEqual([]);
});
