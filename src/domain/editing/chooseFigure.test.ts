import {buildDrawing} from '../../../test/support/builders';
import {
  buildCircle,
  buildSerpentine,
} from '../../../test/support/describeSteps';
import {chooseFigure} from './chooseFigure';
import {setPartFigure} from './partFigures';

const TOWARD_C = 0;
const TOWARD_A = Math.PI;

function chooseAtLetters(preferred, letters, heading) {
  return chooseFigure(
    preferred,
    {kind: 'travel', markers: [...letters]},
    'large',
    heading,
  );
}

it.each([
  ['right', TOWARD_A],
  ['left', TOWARD_C],
])(
  'presets a 20 m circle at B to the %s from the heading',
  (direction, heading) => {
    expect(chooseAtLetters({kind: 'circle'}, 'B', heading)).toEqual({
      kind: 'circle',
      direction,
      diameterM: 20,
    });
  },
);

it.each([
  ['B', TOWARD_C],
  ['E', TOWARD_A],
])(
  'presets a right circle at X toward %s from the heading',
  (side, heading) => {
    expect(
      chooseAtLetters({kind: 'circle', direction: 'right'}, 'X', heading),
    ).toMatchObject({direction: 'right', side});
  },
);

it.each([
  ['EBE', 40],
  ['BXB', 20],
])('presets the circle through %s to %i m', (letters, diameterM) => {
  expect(chooseAtLetters({kind: 'circle'}, letters, TOWARD_C)).toMatchObject({
    diameterM,
  });
});

it('presets a serpentine to 3 loops across the full width', () => {
  expect(chooseAtLetters({kind: 'serpentine'}, 'AC', Math.PI / 2)).toEqual(
    buildSerpentine('left').figure,
  );
});

it.each([
  buildSerpentine('left'),
  buildSerpentine('right'),
  buildCircle('E', 'left', 35),
])('starts from the figure nearest to the drawn line of %j', outline => {
  const [part] = buildDrawing([outline]).steps[0].parts;

  expect(
    chooseFigure(
      {kind: outline.figure.kind},
      {...part, figure: undefined},
      'large',
    ),
  ).toEqual(outline.figure);
});

it('starts a circle at its letter when it would leave the arena from a start beside it', () => {
  const part = {kind: 'travel', markers: ['B'], startPoint: {x: 32, y: 54}};
  const {figure} = buildCircle('B', 'right', 35);

  expect(setPartFigure(part, figure, 'large').startPoint).toBeUndefined();
});
