import {
  getDistance,
  getHeading,
  getTurnAngle,
  interpolatePoint,
  movePoint,
  roundPoint,
} from './point.worklet';

const ORIGIN = {x: 0, y: 0};

it('measures Euclidean distance', () => {
  expect(getDistance({x: 1, y: 1}, {x: 4, y: 5})).toBe(5);
});

it('interpolates between two points', () => {
  expect(interpolatePoint(ORIGIN, {x: 4, y: 8}, 0.25)).toEqual({x: 1, y: 2});
});

it('measures headings clockwise from the direction of C', () => {
  expect(getHeading(ORIGIN, {x: 0, y: 1})).toBe(0);
  expect(getHeading(ORIGIN, {x: 1, y: 0})).toBe(Math.PI / 2);
});

it('turns the shorter way across the heading of π', () => {
  expect(getTurnAngle(Math.PI - 0.1, -Math.PI + 0.1)).toBeCloseTo(0.2);
});

it('moves a point along a heading', () => {
  expect(movePoint(ORIGIN, Math.PI / 2, 3)).toEqual({
    x: 3,
    y: expect.closeTo(0),
  });
});

it('rounds to 0.01 m without a negative zero', () => {
  expect(roundPoint({x: 1.236, y: -0.001})).toEqual({x: 1.24, y: 0});
});
