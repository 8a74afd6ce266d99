import {ARENA_LAYOUTS, getMarker, hasMarker} from './arenaLayout';

const {large, small} = ARENA_LAYOUTS;

it.each([
  ['large', 'ABCDEFGHIKLMPRSVX'],
  ['small', 'ABCDEFGHKMX'],
])('gives the %s arena the markers %s', (size, expectedLetters) => {
  const letters = ARENA_LAYOUTS[size].markers.map(marker => marker.letter);

  expect(letters.sort().join('')).toBe(expectedLetters);
});

it.each([
  ['A', 'large', 20, 0],
  ['K', 'large', 0, 10],
  ['R', 'large', 40, 70],
  ['C', 'large', 20, 100],
  ['X', 'small', 20, 40],
  ['M', 'small', 40, 70],
  ['C', 'small', 20, 80],
])('positions %s of the %s arena at (%d, %d)', (letter, size, x, y) => {
  expect(getMarker(letter, ARENA_LAYOUTS[size])).toEqual({letter, x, y});
});

it('has V only in the large arena', () => {
  expect(hasMarker('V', large)).toBe(true);
  expect(hasMarker('V', small)).toBe(false);
});

it('names the letter and the arena when a marker is missing', () => {
  expect(() => getMarker('V', small)).toThrow(
    'letter V is not a marker of the small arena',
  );
});
