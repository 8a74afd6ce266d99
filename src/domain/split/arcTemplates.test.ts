import {drawParts} from '../../../test/fixtures/split/drawParts';
import {cutLine} from '../../../test/fixtures/split/strokes';
import {buildMarkerPath} from '../path/buildMarkerPath';

function buildCircleLine(letter) {
  return buildMarkerPath([letter], 'large', {
    kind: 'circle',
    direction: 'right',
    diameterM: 40,
  });
}

function listLabels(parts) {
  return parts.map(({markers, figure}) => [markers.join(''), figure?.kind]);
}

it('reads the first quarter of a circle after the track as one part without a figure', () => {
  const [quarter] = cutLine(buildCircleLine('B'), 0.25);

  const parts = drawParts([{x: 40, y: 90}, ...quarter]);

  expect(listLabels(parts)).toEqual([
    ['MB', 'track'],
    ['BL', undefined],
  ]);
});

it('reads the last quarter of a circle before the track as one part without a figure', () => {
  const [, quarter] = cutLine(buildCircleLine('B'), 0.75);

  const parts = drawParts([...quarter, {x: 40, y: 10}]);

  expect(listLabels(parts)).toEqual([
    ['IB', undefined],
    ['BF', 'track'],
  ]);
});

it('keeps the end of an arc between two letters', () => {
  const [half] = cutLine(buildCircleLine('A'), 0.5);

  expect(drawParts(half).map(part => part.endPoint)).toEqual([{x: 20, y: 40}]);
});
