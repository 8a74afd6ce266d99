import {ARENA_LAYOUTS} from './arenaLayout';
import {clampToArena, findNearestMarker} from './arenaPosition.worklet';

it.each([
  ['large', 'V'],
  ['small', 'E'],
])('finds the nearest marker that the %s arena has', (size, expectedLetter) => {
  expect(findNearestMarker({x: 3, y: 31}, ARENA_LAYOUTS[size]).letter).toBe(
    expectedLetter,
  );
});

it('leaves a point inside the arena unchanged', () => {
  expect(clampToArena({x: 3, y: 31}, ARENA_LAYOUTS.small)).toEqual({
    x: 3,
    y: 31,
  });
});

it.each([
  [
    {x: -5, y: 90},
    {x: 0, y: 80},
  ],
  [
    {x: 45, y: -1},
    {x: 40, y: 0},
  ],
])('clamps %j to the boundary', (point, expectedPoint) => {
  expect(clampToArena(point, ARENA_LAYOUTS.small)).toEqual(expectedPoint);
});
