import {extendTrail, MAX_TRAIL_POINT_COUNT} from './strokeTrail';

const [A, X, B] = [
  {x: 20, y: 0},
  {x: 20, y: 50},
  {x: 40, y: 50},
];

it('extends the last line while the finger moves', () => {
  expect(extendTrail([[A, X]], [B], false)).toEqual([[A, X, B]]);
});

it('starts a new line at a pause', () => {
  expect(extendTrail([[A, X]], [B], true)).toEqual([
    [A, X],
    [X, B],
  ]);
});

it.each([0.1, 0.5, 40])(
  'stays within its point limit during a long scribble that is %d m wide',
  widthM => {
    const batch = Array.from({length: 50}, (_, index) => ({
      x: (index % 2) * widthM,
      y: index / 4,
    }));
    let trail = [];

    const pointCounts = Array.from({length: 100}, () => {
      trail = extendTrail(trail, batch, false);
      return trail.flat().length;
    });

    expect(Math.max(...pointCounts)).toBeLessThanOrEqual(MAX_TRAIL_POINT_COUNT);
  },
);
