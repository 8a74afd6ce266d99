import {formatDuration, formatLastStudied} from './format';

it.each([
  [0, '0:00'],
  [59.6, '1:00'],
  [149, '2:29'],
])('formats %d s as %s', (durationS, expectedText) => {
  expect(formatDuration(durationS)).toBe(expectedText);
});

it.each([
  [undefined, 'Not studied yet'],
  ['2027-03-20T00:05', 'Studied today'],
  ['2027-03-19T23:55', 'Studied yesterday'],
  ['2027-03-17T12:00', 'Studied 3 days ago'],
  ['2027-01-02T12:00', 'Studied 2 Jan 2027'],
])('formats the study date %s as %j', (lastStudiedAt, expectedText) => {
  expect(formatLastStudied(lastStudiedAt, '2027-03-20')).toBe(expectedText);
});
