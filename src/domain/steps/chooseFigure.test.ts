import {buildSteps} from '../../../test/support/builders';
import {adaptFigure, chooseFigure} from './chooseFigure';

const CIRCLE = {kind: 'circle', direction: 'left', diameterM: 30};

function buildContext(...outlines) {
  return {arenaSize: 'large', previousSteps: buildSteps(outlines)};
}

it.each([
  ['MB', 'right'],
  ['FB', 'left'],
])('presets a circle at B after %s to the %s', (letters, direction) => {
  expect(chooseFigure({kind: 'circle'}, ['B'], buildContext(letters))).toEqual({
    kind: 'circle',
    direction,
    diameterM: 20,
  });
});

it.each([
  ['AX', 'B'],
  ['CX', 'E'],
])(
  'presets the side of a right circle at X after %s toward %s',
  (letters, side) => {
    expect(
      chooseFigure(
        {kind: 'circle', direction: 'right'},
        ['X'],
        buildContext(letters),
      ),
    ).toMatchObject({direction: 'right', side});
  },
);

it('shrinks a circle to the largest that fits its new marker', () => {
  expect(adaptFigure(CIRCLE, ['K'], buildContext())).toEqual({
    ...CIRCLE,
    diameterM: 20,
  });
});

it('drops a circle when the markers allow none', () => {
  expect(adaptFigure(CIRCLE, ['B', 'F'], buildContext())).toBeUndefined();
});

it('turns a line into the track when its new markers follow the track', () => {
  expect(adaptFigure({kind: 'line'}, ['K', 'A', 'F'], buildContext())).toEqual({
    kind: 'track',
  });
});
