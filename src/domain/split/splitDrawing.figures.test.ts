import {formatStep} from '../../../test/fixtures/split/scores';
import {buildStroke, cutLine} from '../../../test/fixtures/split/strokes';
import {ARENA_LAYOUTS, ARENA_SIZES} from '../arena/arenaLayout';
import {listFigures} from '../figures/listFigures';
import {buildMarkerPath} from '../path/buildMarkerPath';
import {splitDrawing} from './splitDrawing';

/** Returns the figures that start in one quarter of the arena. The others are their mirror images. */
function listOfferedLabels(arenaSize) {
  const layout = ARENA_LAYOUTS[arenaSize];
  return layout.markers
    .filter(({x, y}) => x <= layout.widthM / 2 && y <= layout.lengthM / 2)
    .flatMap(first =>
      layout.markers.map(last => [...new Set([first.letter, last.letter])]),
    )
    .flatMap(markers =>
      listFigures(markers, arenaSize).map(figure => ({markers, figure})),
    );
}

describe.each(ARENA_SIZES)(
  'every figure offered in the %s arena',
  arenaSize => {
    it.each([
      ['in one go', []],
      ['with one pause', [0.3]],
      ['with three pauses', [0.15, 0.7, 0.85]],
    ])('is recognised when drawn %s', (_, fractions) => {
      const labels = listOfferedLabels(arenaSize);

      const readings = labels.map(({markers, figure}) => {
        const lines = cutLine(
          buildMarkerPath(markers, arenaSize, figure),
          ...fractions,
        );
        return splitDrawing([buildStroke(...lines)], arenaSize)
          .map(formatStep)
          .join(', ');
      });

      expect(readings).toEqual(labels.map(formatStep));
    });
  },
);

it('reads a circle that is driven twice as two circles', () => {
  const circle = buildMarkerPath(['B'], 'large', {
    kind: 'circle',
    direction: 'right',
    diameterM: 40,
  });

  expect(
    splitDrawing([buildStroke([...circle, ...circle])], 'large').map(
      formatStep,
    ),
  ).toEqual(['B: circle right 40', 'B: circle right 40']);
});

it('reads a test that is drawn with one stroke for each movement', () => {
  const buildRoute = (letters, figure) =>
    buildMarkerPath([...letters], 'small', figure);
  const buildCircle = (letter, direction) =>
    buildRoute(letter, {kind: 'circle', direction, diameterM: 30});
  const movements = [
    buildRoute('AX'),
    buildRoute('XCMBFAK'),
    buildRoute('KXM'),
    [...buildRoute('MC'), ...buildCircle('C', 'left'), ...buildRoute('CH')],
    buildRoute('HXF'),
    [...buildRoute('FA'), ...buildCircle('A', 'right'), ...buildRoute('AK')],
    buildRoute('KXM'),
    buildRoute('MC'),
    buildRoute('CH'),
    [
      ...buildRoute('HK', {kind: 'deviation', depthM: 10}),
      ...buildRoute('KAFB'),
    ],
    buildRoute('BE', {kind: 'halfCircle', direction: 'left', diameterM: 40}),
    buildRoute('EKAX'),
  ];

  const steps = splitDrawing(
    movements.map(line => buildStroke(line)),
    'small',
  );

  expect(steps.map(step => step.markers.join('')).join(' ')).toBe(
    'AX XC CM MBF FAK KXM MC C CH HXF FA A AK KXM MC CH HK KAF FB BE EK KA AX',
  );
  expect(steps.filter(step => !step.figure || step.endPoint)).toEqual([]);
});
