import {findDetailsProblems, getUniqueName} from './testDetails';

it.each([
  [[], 'Trial'],
  [['Trial'], 'Trial (2)'],
  [['Trial', 'Trial (2)'], 'Trial (3)'],
])('names a copy of Trial among %j %j', (takenNames, expectedName) => {
  expect(getUniqueName('Trial', takenNames)).toBe(expectedName);
});

it.each([
  ['A (2)', ['A', 'A (2)'], 'A (3)'],
  ['A (2)', ['A (2)', 'a (3)'], 'A (4)'],
  ['A (9)', ['A (9)'], 'A (10)'],
  ['A (2)', ['A'], 'A (2)'],
  ['Novice (2027)', ['Novice (2027)'], 'Novice (2027) (2)'],
])('names a copy of %j among %j %j', (name, takenNames, expectedName) => {
  expect(getUniqueName(name, takenNames)).toBe(expectedName);
});

it('shortens a name so that its suffix fits in 80 characters', () => {
  const name = 'x'.repeat(80);

  expect(getUniqueName(name, [name])).toBe(`${'x'.repeat(76)} (2)`);
});

it('does not cut an emoji in half', () => {
  const name = `${'x'.repeat(75)}🐴🐴`;

  expect(getUniqueName(name, [name])).toBe(`${'x'.repeat(75)} (2)`);
});

it.each([
  ['a blank name', {name: '  '}, {name: 'required'}],
  ['a name of 81 characters', {name: 'x'.repeat(81)}, {name: 'tooLong'}],
  ['a padded name of 80 characters', {name: ` ${'x'.repeat(80)} `}, {}],
  [
    'notes of 501 characters',
    {name: 'Trial', notes: 'x'.repeat(501)},
    {notes: 'tooLong'},
  ],
])('validates %s', (_name, details, expectedProblems) => {
  expect(findDetailsProblems({arenaSize: 'large', ...details})).toEqual(
    expectedProblems,
  );
});
