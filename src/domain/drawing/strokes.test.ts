import {buildStroke} from '../../../test/support/builders';
import {
  listFadingLines,
  listStrokeParts,
  mapStrokesToArena,
  removeLastPart,
} from './strokes';

const getEndPoint = stroke => stroke.points.at(-1);

it('cuts a stroke into parts at its pauses', () => {
  const parts = listStrokeParts(buildStroke(['AX', 'XB']));

  expect(parts.map(getEndPoint)).toMatchObject([
    {x: 20, y: 50},
    {x: 40, y: 50},
  ]);
});

it('fades a long stroke without pauses in several lines', () => {
  expect(listFadingLines(buildStroke(['AKHCMFA']))).toHaveLength(2);
});

it('removes back to the last pause', () => {
  const strokes = removeLastPart([buildStroke(['AX', 'XB'])]);

  expect(strokes.map(getEndPoint)).toMatchObject([{x: 20, y: 50}]);
});

it('removes the whole of a stroke without a pause', () => {
  const firstStroke = buildStroke(['AX']);

  expect(removeLastPart([firstStroke, buildStroke(['XB'])])).toEqual([
    firstStroke,
  ]);
});

it('maps a stroke so that it still pauses at X and ends at G', () => {
  const [stroke] = mapStrokesToArena(
    [buildStroke(['AX', 'XG'])],
    'large',
    'small',
  );

  expect(listStrokeParts(stroke).map(getEndPoint)).toMatchObject([
    {x: 20, y: 40},
    {x: 20, y: 70},
  ]);
});
