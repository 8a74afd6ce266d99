import {buildDrawing, buildSteps} from '../../../test/support/builders';
import {
  buildCircle,
  buildSerpentine,
  getPlaybackDistance,
  listGaitSummaries,
  listMarkers,
  listTexts,
} from '../../../test/support/describeSteps';
import {joinSteps} from './joinSteps';
import {listSplitPoints, splitStep} from './splitStep';

function splitAtLetter(step, letter) {
  const splitPoint = listSplitPoints(step, 'large').find(
    point => point.letter === letter,
  );
  return splitStep(step, splitPoint, 'large');
}

function splitOutline(outline, letter) {
  return splitAtLetter(buildSteps([outline])[0], letter);
}

it('offers every letter that the path passes, and the point before a halt', () => {
  const [step] = buildSteps([{letters: 'HCMB', gait: 'halt'}]);

  expect(listSplitPoints(step, 'large')).toMatchObject([
    {letter: 'C'},
    {letter: 'M'},
    {letter: 'R'},
    {letter: 'B', stopKind: 'halt'},
  ]);
});

it.each([
  ['HCMB', 'C', ['HC', 'CMB']],
  ['HCMB', 'R', ['HCMR', 'RB']],
  ['MBF', 'R', ['MR', 'RBF']],
])('splits %s at %s into %j', (letters, letter, expectedMarkers) => {
  expect(listMarkers(splitOutline(letters, letter))).toEqual(expectedMarkers);
});

it.each([
  ['XCM', 'C'],
  ['AM', 'D'],
  [buildCircle('B', 'right', 20), 'X'],
  [buildSerpentine('right'), 'B'],
])('keeps the line of %j when it is split at %s', (outline, letter) => {
  expect(
    getPlaybackDistance(buildSteps([outline]), splitOutline(outline, letter)),
  ).toBeLessThan(0.1);
});

it('splits a circle at its far side into two half circles', () => {
  expect(listTexts(splitOutline(buildCircle('B', 'right', 40), 'E'))).toEqual([
    'Half circle right 40 m',
    'Half circle right 40 m',
  ]);
});

it.each([
  ['Circle right 40 m at B', buildCircle('B', 'right', 40), 'E'],
  ['Serpentine of 3 loops, starting right', buildSerpentine('right'), 'B'],
])(
  'names the drawn figure %j again when its pieces are joined',
  (expectedText, outline, letter) => {
    const pieces = splitAtLetter(buildDrawing([outline]).steps[0], letter);

    expect(listTexts([joinSteps(...pieces)])).toEqual([expectedText]);
  },
);

it('keeps typed text with the first piece', () => {
  expect(
    listTexts(splitOutline({letters: 'AC', text: 'Enter boldly'}, 'X')),
  ).toEqual(['Enter boldly', 'Down the centre line']);
});

it('keeps a halt at the end of the second piece', () => {
  expect(
    listGaitSummaries(splitOutline({letters: 'AG', gait: 'halt'}, 'X')),
  ).toEqual(['Working trot', 'Working trot · Halt']);
});
