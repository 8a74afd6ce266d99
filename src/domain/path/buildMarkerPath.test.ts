import {
  buildPoints,
  getMaxDistanceToLine,
} from '../../../test/fixtures/split/strokes';
import {getDistance} from '../geometry/point.worklet';
import {getPolylineLength} from '../geometry/polyline';
import {buildMarkerPath} from './buildMarkerPath';

const RIGHT_CIRCLE = {kind: 'circle', direction: 'right', diameterM: 30};

function expectToPass(path, ...coordinates) {
  expect(getMaxDistanceToLine(buildPoints(...coordinates), path)).toBeLessThan(
    0.2,
  );
}

describe('without a figure', () => {
  it('follows the track through both corners for H C M', () => {
    const path = buildMarkerPath(['H', 'C', 'M'], 'large');

    expectToPass(
      path,
      [0, 94],
      [1.76, 98.24],
      [20, 100],
      [38.24, 98.24],
      [40, 94],
    );
  });

  it('returns one point for A A', () => {
    expect(buildMarkerPath(['A', 'A'], 'large')).toEqual([{x: 20, y: 0}]);
  });

  it('reaches G and returns for X G X', () => {
    expect(buildMarkerPath(['X', 'G', 'X'], 'large')).toEqual(
      buildPoints([20, 50], [20, 90], [20, 50]),
    );
  });

  it('returns no points for no markers', () => {
    expect(buildMarkerPath([], 'large')).toEqual([]);
  });
});

describe('with a figure', () => {
  it('builds a whole 30 m circle inside the arena at B', () => {
    const path = buildMarkerPath(['B'], 'large', RIGHT_CIRCLE);

    const radiiM = path.map(point => getDistance(point, {x: 25, y: 50}));
    expect(Math.min(...radiiM)).toBeCloseTo(15, 1);
    expect(Math.max(...radiiM)).toBeCloseTo(15, 1);
    expect(getPolylineLength(path)).toBeCloseTo(30 * Math.PI, 0);
  });

  it('leaves B toward F on a right circle', () => {
    const [first, second] = buildMarkerPath(['B'], 'large', RIGHT_CIRCLE);

    expect(second.y).toBeLessThan(first.y);
  });

  it.each([
    ['E', 0],
    ['B', 40],
  ])('builds a circle at X toward side %s', (side, x) => {
    const path = buildMarkerPath(['X'], 'large', {
      ...RIGHT_CIRCLE,
      diameterM: 20,
      side,
    });

    expectToPass(path, [x, 50]);
  });

  it('passes I on a left half circle from B to E', () => {
    const figure = {kind: 'halfCircle', direction: 'left', diameterM: 40};

    expectToPass(
      buildMarkerPath(['B', 'E'], 'large', figure),
      [20, 70],
      [0, 50],
    );
  });

  it('touches alternate long sides on a serpentine', () => {
    const figure = {kind: 'serpentine', direction: 'right', loopCount: 4};

    const path = buildMarkerPath(['A', 'C'], 'small', figure);

    expectToPass(path, [0, 10], [40, 30], [0, 50], [40, 70]);
  });

  it('reaches the depth of a deviation halfway', () => {
    const path = buildMarkerPath(['M', 'F'], 'large', {
      kind: 'deviation',
      depthM: 10,
    });

    expectToPass(path, [40, 90], [30, 50], [40, 10]);
  });

  it('goes round the short side on the track from K to F', () => {
    expectToPass(
      buildMarkerPath(['K', 'F'], 'large', {kind: 'track'}),
      [20, 0],
    );
  });
});

describe('a serpentine between the quarter lines', () => {
  it.each([
    ['large', 3],
    ['large', 5],
    ['small', 5],
  ])(
    'spans x from 10 to 30 in the %s arena with %d loops',
    (arenaSize, loopCount) => {
      const figure = {
        kind: 'serpentine',
        direction: 'left',
        loopCount,
        widthM: 20,
      };

      const xs = buildMarkerPath(['A', 'C'], arenaSize, figure).map(({x}) => x);

      expect([Math.min(...xs), Math.max(...xs)]).toEqual([10, 30]);
    },
  );
});

describe('with an end between letters', () => {
  it('builds a line that has one marker', () => {
    expect(
      buildMarkerPath(
        ['X'],
        'small',
        {kind: 'line'},
        {endPoint: {x: 20, y: 53}},
      ),
    ).toEqual(buildPoints([20, 40], [20, 53]));
  });

  it('does not return to the letter that the track starts after', () => {
    expect(
      buildMarkerPath(
        ['E', 'H'],
        'small',
        {kind: 'track'},
        {startPoint: {x: 0, y: 51}},
      ),
    ).toEqual(buildPoints([0, 51], [0, 70]));
  });

  it.each([0, 2])('follows the track round a corner from x = %d', x => {
    const ends = {startPoint: {x, y: 18}, endPoint: {x: 12, y: 0}};

    const path = buildMarkerPath(['K', 'A'], 'large', {kind: 'track'}, ends);

    expectToPass(path, [x, 18], [8, 0], [12, 0]);
  });

  it('builds a circle at its start point', () => {
    const path = buildMarkerPath(['B'], 'large', RIGHT_CIRCLE, {
      startPoint: {x: 40, y: 41},
    });

    expectToPass(path, [40, 41], [25, 26], [10, 41], [25, 56]);
  });
});
