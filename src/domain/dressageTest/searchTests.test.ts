import {searchTests} from './searchTests';

const TESTS = ['Épreuve Élite', 'Level 1 Test A', 'Bjørn’s trial'].map(
  name => ({name}),
);

it.each([
  ['EPREUVE', 'Épreuve Élite'],
  ['  test   level ', 'Level 1 Test A'],
  ["bjorn's", 'Bjørn’s trial'],
])('matches %j to %j alone', (query, name) => {
  expect(searchTests(TESTS, query)).toEqual([{name}]);
});

it('matches every test to a blank query', () => {
  expect(searchTests(TESTS, ' ')).toEqual(TESTS);
});
