import {buildSteps} from '../../../test/support/builders';
import {
  getPlaybackDistance,
  listGaitSummaries,
  listMarkers,
} from '../../../test/support/describeSteps';
import {joinSteps} from './joinSteps';

function joinOutlines(...outlines) {
  return joinSteps(...buildSteps(outlines));
}

it('lists a shared marker once', () => {
  expect(listMarkers([joinOutlines('AX', 'XB')])).toEqual(['AXB']);
});

it.each([
  ['Working trot · Halt', {letters: 'FAK', gait: 'halt'}],
  ['Working trot to F · Extended trot', {letters: 'FAK', gait: 'extendedTrot'}],
])('keeps every gait and halt of %j', (expectedSummary, outline) => {
  expect(listGaitSummaries([joinOutlines('BF', outline)])).toEqual([
    expectedSummary,
  ]);
});

it('drives a halt and its rein back as before', () => {
  const steps = buildSteps([
    {letters: 'EX', gait: 'halt'},
    {letters: 'X', gait: 'reinBack'},
  ]);

  expect(getPlaybackDistance(steps, [joinSteps(...steps)])).toBe(0);
});

it.each([
  ['Enter', 'Halt', 'Enter. Halt'],
  ['Enter,', 'halt', 'Enter, halt'],
  ['Look up', 'Look up', 'Look up'],
  [undefined, 'Look up', 'Look up'],
  [undefined, undefined, undefined],
])(
  'joins the typed texts %j and %j as %j',
  (firstText, secondText, expectedText) => {
    expect(
      joinOutlines(
        {letters: 'AX', text: firstText},
        {letters: 'XC', text: secondText},
      ).typedText,
    ).toBe(expectedText);
  },
);

it('keeps the notes of the second step', () => {
  expect(joinOutlines('AX', {letters: 'XC', notes: 'Look up'}).notes).toBe(
    'Look up',
  );
});
