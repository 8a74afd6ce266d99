import {drawParts} from '../../../test/fixtures/split/drawParts';
import {buildPoints, cutLine} from '../../../test/fixtures/split/strokes';
import {buildMarkerPath} from '../path/buildMarkerPath';
import {removeLastSegment} from './removeLastSegment';

function buildRoute(letters, figure) {
  return buildMarkerPath([...letters], 'large', figure);
}

it('returns no parts for no parts', () => {
  expect(removeLastSegment([], 'large')).toEqual([]);
});

it('removes every part of the last stroke', () => {
  const parts = drawParts(buildRoute('AX'), buildRoute('XCMF'));

  expect(removeLastSegment(parts, 'large')).toEqual([parts[0]]);
});

it('reads a part again that it cuts', () => {
  const firstLine = buildPoints([20, 0], [20, 58]);
  const parts = drawParts(firstLine, buildPoints([20, 58], [20, 61]));

  expect(removeLastSegment(parts, 'large')).toEqual(drawParts(firstLine));
});

describe('after a lift inside a circle', () => {
  const circle = buildRoute('B', {
    kind: 'circle',
    direction: 'right',
    diameterM: 30,
  });
  const parts = drawParts(buildRoute('MB'), ...cutLine(circle, 0.5));

  it('cuts the line at the lift', () => {
    expect(removeLastSegment(parts, 'large').at(-1).drawnPoints.at(-1)).toEqual(
      {x: 10, y: 50},
    );
  });

  it('keeps the part before the circle as the same object', () => {
    expect(removeLastSegment(parts, 'large')[0]).toBe(parts[0]);
  });
});
