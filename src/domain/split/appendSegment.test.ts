import {loadDrawing} from '../../../test/fixtures/split/corpus';
import {drawParts} from '../../../test/fixtures/split/drawParts';
import {formatStep} from '../../../test/fixtures/split/scores';
import {buildPoints, cutLine} from '../../../test/fixtures/split/strokes';
import {buildMarkerPath} from '../path/buildMarkerPath';
import {appendSegment} from './appendSegment';
import {cutAtPauses} from './cutAtPauses';

const CIRCLE = buildMarkerPath(['B'], 'large', {
  kind: 'circle',
  direction: 'right',
  diameterM: 30,
});
const A_TO_X = buildPoints([20, 0], [20, 50]);

function appendStroke(parts, points, startsPart) {
  return appendSegment(
    parts,
    {points, startsStroke: true},
    'large',
    startsPart,
  );
}

it('returns the same list for a tap', () => {
  const parts = drawParts(A_TO_X);

  expect(appendStroke(parts, buildPoints([22, 52], [22, 52.4]))).toBe(parts);
});

it('starts a continuing stroke at the last point of the part before', () => {
  const parts = drawParts(A_TO_X, buildPoints([23, 48], [20, 60], [20, 90]));

  expect(parts[1].drawnPoints[0]).toEqual({x: 20, y: 50});
});

it('omits the slip of a stroke that pauses before it reaches the last end', () => {
  const parts = drawParts(A_TO_X, buildPoints([20, 45], [20, 47.5]));
  const segment = {
    points: buildPoints([20, 47.5], [20, 49], [20, 60], [20, 90]),
    startsStroke: false,
  };

  expect(appendSegment(parts, segment, 'large')[1].drawnPoints).toEqual(
    buildPoints([20, 50], [20, 90]),
  );
});

it('leaves a gap before a stroke that starts more than 6 m away', () => {
  const parts = drawParts(A_TO_X, buildPoints([20, 57], [20, 90]));

  expect(parts[1].drawnPoints[0]).toEqual({x: 20, y: 57});
});

it('assigns a stop 4 m from a letter to that letter', () => {
  const [part] = drawParts(buildPoints([20, 0], [21, 54]));

  expect(part).not.toHaveProperty('endPoint');
});

it('joins a stroke that stays at one letter to the part before', () => {
  const parts = drawParts(
    buildPoints([20, 0], [20, 46]),
    buildPoints([20, 46], [20, 52]),
  );

  expect(parts.map(formatStep)).toEqual(['A X: line']);
});

it('keeps the end of a track that only reaches the corner of its letter', () => {
  expect(drawParts(buildPoints([40, 10], [40, 1]))).toMatchObject([
    {markers: ['F'], figure: {kind: 'track'}, endPoint: {x: 40, y: 1}},
  ]);
});

it.each([
  ['E B', 50],
  ['V P', 30],
])('projects a stop soon after a turn onto the row %s', (_name, y) => {
  const parts = drawParts(buildPoints([0, 10], [0, y], [11, y + 1]));

  expect(parts[1].endPoint).toEqual({x: 11, y});
});

it('reads a half circle and a return with a lift in it as no circle', () => {
  const halfCircle = buildMarkerPath(['V', 'L'], 'large', {
    kind: 'halfCircle',
    direction: 'right',
    diameterM: 20,
  });

  const parts = drawParts(
    [...halfCircle, ...buildPoints([16, 23], [7, 18])],
    buildPoints([7, 18], [0, 10]),
  );

  expect(parts.map(part => part.figure.kind)).toEqual([
    'halfCircle',
    'line',
    'line',
  ]);
});

it('reads a wide turn at A with a lift on the centre line as no half circle', () => {
  const parts = drawParts(
    buildPoints(
      [1, 10],
      [1, 5],
      [3, 2],
      [6, 1],
      [14, 1],
      [18, 2],
      [20, 5],
      [20, 9],
    ),
    buildPoints([20, 9], [20, 50]),
  );

  expect(formatStep(parts[0])).toBe('K A: track');
});

it('records where a lift inside a figure was', () => {
  const [{drawnPoints, segmentStarts}] = drawParts(...cutLine(CIRCLE, 0.5));

  expect(segmentStarts.map(({pointIndex}) => drawnPoints[pointIndex])).toEqual(
    buildPoints([40, 50], [10, 50]),
  );
});

it('records no segment start for a part that begins at a corner', () => {
  const parts = drawParts(buildMarkerPath([...'AXB'], 'large'));

  expect(parts.map(part => part.segmentStarts)).toEqual([
    [{pointIndex: 0, startsStroke: true}],
    [],
  ]);
});

it('keeps every earlier part as the same object while a test is drawn', () => {
  const segments = loadDrawing('fei-fi-paused-typical').strokes.flatMap(
    cutAtPauses,
  );
  const seenParts = new Set();

  const finalParts = segments.reduce((parts, segment) => {
    parts.forEach(part => seenParts.add(part));
    return appendSegment(parts, segment, 'large');
  }, []);

  expect([...seenParts].filter(part => !finalParts.includes(part))).toEqual([]);
});

it('keeps each part within 500 points when a line is drawn in 600 dashes', () => {
  const dashes = Array.from({length: 600}, (_, index) =>
    index % 2 === 0
      ? buildPoints([20, 50], [20, 52])
      : buildPoints([20, 52], [20, 50]),
  );

  const pointCounts = drawParts(...dashes).map(part => part.drawnPoints.length);

  expect(Math.max(...pointCounts)).toBeLessThanOrEqual(500);
});

describe('with startsPart', () => {
  it('does not merge the two halves of a circle', () => {
    const [firstHalf, secondHalf] = cutLine(CIRCLE, 0.5);
    const parts = drawParts(firstHalf);

    expect(appendStroke(parts, secondHalf, true)[0]).toBe(parts[0]);
  });

  it('continues from an end between letters', () => {
    const parts = drawParts(buildPoints([40, 90], [39, 58]));

    const [, part] = appendStroke(parts, buildPoints([38, 61], [40, 10]), true);

    expect(part).toMatchObject({
      markers: ['B', 'F'],
      startPoint: {x: 40, y: 58},
    });
  });

  it('makes a part of a short segment', () => {
    expect(
      appendStroke(drawParts(A_TO_X), buildPoints([20, 50], [20, 52]), true),
    ).toHaveLength(2);
  });
});
