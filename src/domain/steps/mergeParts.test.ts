import {buildMarkerPath} from '../path/buildMarkerPath';
import * as recognition from '../split/appendSegment';
import {mergeCurve} from './mergeParts';

const LONGEST_FIGURE = {kind: 'serpentine', direction: 'left', loopCount: 5};

/** Returns the two halves of the line `points` from A to C, without a figure. */
function buildPieces(points) {
  const middleIndex = Math.floor(points.length / 2);
  return [
    {
      kind: 'travel',
      markers: ['A', 'X'],
      drawnPoints: points.slice(0, middleIndex + 1),
    },
    {
      kind: 'travel',
      markers: ['X', 'C'],
      drawnPoints: points.slice(middleIndex),
    },
  ];
}

afterEach(() => jest.restoreAllMocks());

it('merges the pieces of the longest figure', () => {
  const points = buildMarkerPath(['A', 'C'], 'large', LONGEST_FIGURE);

  expect(mergeCurve(buildPieces(points), 'large').figure).toMatchObject(
    LONGEST_FIGURE,
  );
});

it('does not run recognition on pieces that are longer than any figure', () => {
  const appendSegment = jest.spyOn(recognition, 'appendSegment');
  const points = buildMarkerPath([...'ACACAC'], 'large');

  mergeCurve(buildPieces(points), 'large');

  expect(appendSegment).not.toHaveBeenCalled();
});
