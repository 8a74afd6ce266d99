import {buildSteps} from '../../../test/support/builders';
import {suggestStepText} from '../../i18n/suggestStepText';
import {listSplitLetters, splitStep} from './splitStep';

function splitOutline(outline, letter) {
  const [step] = buildSteps([outline]);
  const passIndex = listSplitLetters(step, 'large').indexOf(letter);
  return splitStep(
    step,
    passIndex,
    {arenaSize: 'large', previousSteps: []},
    suggestStepText,
  );
}

it('offers every letter that the path passes', () => {
  expect(listSplitLetters(buildSteps(['HCMB'])[0], 'large')).toEqual([
    'C',
    'M',
    'R',
  ]);
});

it.each([
  ['HCMB', 'C', ['HC', 'CMB']],
  ['HCMB', 'R', ['HCMR', 'RB']],
  ['MBF', 'R', ['MR', 'RBF']],
])('splits %s at %s into %j', (letters, letter, expectedMarkers) => {
  expect(
    splitOutline(letters, letter).map(half => half.markers.join('')),
  ).toEqual(expectedMarkers);
});

it('splits a circle at its far side into two half circles', () => {
  const halves = splitOutline(
    {letters: 'B', figure: {kind: 'circle', direction: 'right', diameterM: 40}},
    'E',
  );

  expect(halves.map(half => half.text)).toEqual([
    'Half circle right 40 m',
    'Half circle right 40 m',
  ]);
});

it('keeps the line of a serpentine in two drawn halves', () => {
  const halves = splitOutline(
    {
      letters: 'AC',
      figure: {kind: 'serpentine', direction: 'right', loopCount: 3},
    },
    'B',
  );

  expect(
    halves.map(({path}) => [
      path.source,
      Math.min(...path.points.map(point => point.x)),
    ]),
  ).toEqual([
    ['drawn', 0],
    ['drawn', 0],
  ]);
});

it('keeps written text on the first half', () => {
  expect(
    splitOutline({letters: 'AC', text: 'Enter boldly'}, 'X').map(
      half => half.text,
    ),
  ).toEqual(['Enter boldly', 'Down the centre line']);
});

it('keeps a halt at the end of the second half', () => {
  expect(
    splitOutline({letters: 'AG', gait: 'halt'}, 'X').map(half => half.gait),
  ).toEqual(['workingTrot', 'halt']);
});
