import {getScrollOffset} from './getScrollOffset';

const ROW_INTERVAL = 100;

it.each([0, 550])(
  'shows the whole first row in a list of height %i',
  height => {
    expect(getScrollOffset(0, ROW_INTERVAL, {offset: 40, height})).toBe(0);
  },
);

it('keeps the offset while the row and its neighbours are in view', () => {
  expect(getScrollOffset(3, ROW_INTERVAL, {offset: 40, height: 550})).toBe(40);
});

it('scrolls down by whole rows until the next row is in view', () => {
  expect(getScrollOffset(9, ROW_INTERVAL, {offset: 0, height: 550})).toBe(600);
});

it('scrolls up until the previous row is in view', () => {
  expect(getScrollOffset(3, ROW_INTERVAL, {offset: 900, height: 550})).toBe(
    200,
  );
});

it('shows the row itself when its neighbours do not fit', () => {
  expect(getScrollOffset(3, ROW_INTERVAL, {offset: 0, height: 150})).toBe(300);
});
