import {buildDrawing, buildSteps} from '../../../test/support/builders';
import {
  buildCircle,
  LARGE_CONTEXT,
  listLines,
  listMarkers,
  listTexts,
} from '../../../test/support/describeSteps';
import {EMPTY_DRAWING} from '../drawing/drawing';
import {getDistance} from '../geometry/point.worklet';
import {createStep} from '../steps/parts';
import {correctStepMarkers} from './correctMarkers';
import {setPartMarkers} from './setPartMarkers';
import {snapToFigures} from './snapToFigures';
import {toggleStop} from './stops';

function drawSteps(...outlines) {
  return buildDrawing(outlines, 'large', {...EMPTY_DRAWING, grouping: 'lifts'})
    .steps;
}

function correctStep(steps, stepIndex, letters) {
  return correctStepMarkers(steps, stepIndex, [...letters], 'large');
}

describe.each([
  ['BA', 'BFA'],
  ['BXB', buildCircle('B', 'right', 20)],
  ['BEB', buildCircle('B', 'right', 30)],
  ['HEK', {letters: 'HK', figure: {kind: 'deviation', depthM: 10}}],
  ['XCMFAK', 'XCMBFAK'],
  ['KAAF', ['KA', buildCircle('A', 'left', 30), 'AF']],
])('respelling a drawn step as %s', (letters, outline) => {
  const steps = drawSteps(outline);
  const correctedSteps = correctStep(steps, 0, letters);

  it('shows those letters', () => {
    expect(listMarkers(correctedSteps)).toEqual([letters]);
  });

  it('keeps its text', () => {
    expect(listTexts(correctedSteps)).toEqual(listTexts(steps));
  });

  it('keeps its tidy line', () => {
    expect(listLines(snapToFigures(correctedSteps, LARGE_CONTEXT))).toEqual(
      listLines(snapToFigures(steps, LARGE_CONTEXT)),
    );
  });

  it('keeps those letters under Tidy', () => {
    expect(listMarkers(snapToFigures(correctedSteps, LARGE_CONTEXT))).toEqual([
      letters,
    ]);
  });
});

describe.each([
  [['AX', 'XC'], 0, 'AI', ['AI', 'IC']],
  [['AX', 'XC'], 1, 'LC', ['AL', 'LC']],
  [['CM', 'MBF'], 0, 'CMR', ['CMR', 'RBF']],
  [['CMB', 'BF'], 0, 'CM', ['CM', 'MBF']],
  [['MXK', 'KAF'], 0, 'MV', ['MV', 'VKAF']],
  [['MB', buildCircle('B', 'right', 20), 'BF'], 1, 'P', ['MBP', 'P', 'PF']],
])(
  'moving an end in %j, step index %i, to give %s',
  (outlines, stepIndex, letters, expectedMarkers) => {
    const steps = correctStep(drawSteps(...outlines), stepIndex, letters);

    it('moves the neighbour that shared it', () => {
      expect(listMarkers(steps)).toEqual(expectedMarkers);
    });

    it('leaves no gap in the line', () => {
      const lines = listLines(steps);
      const gapsM = lines
        .slice(1)
        .map((line, index) => getDistance(lines[index].at(-1), line[0]));

      expect(Math.max(...gapsM)).toBeLessThan(1);
    });
  },
);

it('moves a halt with the end of its step', () => {
  const [step] = drawSteps('AX');
  const steps = [{...step, parts: toggleStop(step.parts, 'halt')}];

  expect(listTexts(correctStep(steps, 0, 'AG'))).toEqual([
    'Enter at A, halt at G',
  ]);
});

describe('setPartMarkers', () => {
  function tapMarkers(part, letters) {
    return [createStep({parts: [setPartMarkers(part, [...letters], 'large')]})];
  }

  it('makes the path of tapped markers follow them', () => {
    const [{parts}] = buildSteps(['BFA']);

    expect(listLines(tapMarkers(parts[0], 'BA'))).toEqual([
      [
        {x: 40, y: 50},
        {x: 20, y: 0},
      ],
    ]);
  });

  it('keeps a drawn line between the same ends', () => {
    const steps = drawSteps('KAF');

    expect(listLines(tapMarkers(steps[0].parts[0], 'KF'))).toEqual(
      listLines(steps),
    );
  });

  it('shrinks a circle to the largest that fits its new marker', () => {
    const [{parts}] = buildSteps([buildCircle('B', 'left', 30)]);

    expect(listTexts(tapMarkers(parts[0], 'K'))).toEqual([
      'Circle left 20 m at K',
    ]);
  });

  it('drops a circle when the markers allow none', () => {
    const [{parts}] = buildSteps([buildCircle('B', 'left', 30)]);

    expect(
      setPartMarkers(parts[0], ['B', 'F'], 'large').figure,
    ).toBeUndefined();
  });
});

it('leaves the next step alone when the new end is its end too', () => {
  const {steps} = buildDrawing(['BF', 'FA']);

  expect(correctStep(steps, 0, 'BA')[1]).toBe(steps[1]);
});
