import {buildSteps} from '../../../test/support/builders';
import {joinSteps} from './joinSteps';

function joinOutlines(...outlines) {
  const [first, second] = buildSteps(outlines);
  return joinSteps(first, second, 'large');
}

it('lists a shared marker once', () => {
  expect(joinOutlines('AX', 'XB').markers).toEqual(['A', 'X', 'B']);
});

it('concatenates the paths as a drawn path', () => {
  expect(joinOutlines('AX', 'XB').path).toEqual({
    source: 'drawn',
    points: [
      {x: 20, y: 0},
      {x: 20, y: 50},
      {x: 40, y: 50},
    ],
  });
});

it('keeps the gait, colour and dash of the first step', () => {
  const [first, second] = buildSteps([
    {letters: 'AX', gait: 'walk'},
    {letters: 'XB', gait: 'mediumTrot'},
  ]);

  expect(joinSteps(first, second, 'large')).toMatchObject({
    gait: 'walk',
    color: first.color,
    dash: 'dashed',
  });
});

it.each([
  ['Enter', 'Halt', 'Enter. Halt'],
  ['Enter,', 'halt', 'Enter, halt'],
  ['Follow the track', 'Follow the track', 'Follow the track'],
])('joins the texts %j and %j as %j', (firstText, secondText, expectedText) => {
  expect(
    joinOutlines(
      {letters: 'AX', text: firstText},
      {letters: 'XC', text: secondText},
    ).text,
  ).toBe(expectedText);
});

it('keeps the notes of the second step', () => {
  expect(joinOutlines('AX', {letters: 'XC', notes: 'Look up'}).notes).toBe(
    'Look up',
  );
});
