import {MIRRORS, splitMirrored} from '../../../test/fixtures/split/mirrors';
import {formatStep} from '../../../test/fixtures/split/scores';
import {
  buildPoints,
  buildSlowStroke,
  buildStroke,
  cutLine,
} from '../../../test/fixtures/split/strokes';
import {buildMarkerPath} from '../path/buildMarkerPath';

const RIGHT_CIRCLE = {kind: 'circle', direction: 'right', diameterM: 30};
const LEFT_HALF_CIRCLE = {kind: 'halfCircle', direction: 'left', diameterM: 20};

function drawWithPauses(lines) {
  return [buildStroke(...lines)];
}

function drawWithLifts(lines) {
  return lines.map(line => buildStroke(line));
}

function listYs(steps) {
  return steps.flatMap(step => step.points).map(({y}) => y);
}

describe.each(MIRRORS)('$name', mirror => {
  const splitStrokes = (arenaSize, strokes) =>
    splitMirrored(strokes, arenaSize, mirror);
  const listLabels = (arenaSize, strokes) =>
    splitStrokes(arenaSize, strokes).map(formatStep);

  describe('stops between letters', () => {
    it('ends a line between X and G', () => {
      expect(
        splitStrokes('small', [buildStroke(buildPoints([20, 40], [20, 53]))]),
      ).toMatchObject([
        {markers: ['X'], figure: {kind: 'line'}, endPoint: {x: 20, y: 53}},
      ]);
    });

    it('continues the track from a pause between K and E', () => {
      const pause = {x: 0, y: 29};
      const lines = [
        buildPoints([0, 10], [0, 29]),
        buildPoints([0, 29], [0, 70]),
      ];

      expect(splitStrokes('small', drawWithPauses(lines))).toMatchObject([
        {markers: ['K', 'E'], figure: {kind: 'track'}, endPoint: pause},
        {markers: ['E', 'H'], figure: {kind: 'track'}, startPoint: pause},
      ]);
    });

    it('projects a stop onto its diagonal and takes a letter of that diagonal', () => {
      expect(
        splitStrokes('large', [buildStroke(buildPoints([40, 90], [14, 35.5]))]),
      ).toMatchObject([{markers: ['M', 'X'], endPoint: {x: 13, y: 36}}]);
    });

    it('finds a circle between two letters of the track', () => {
      const circle = buildMarkerPath(['B'], 'small', RIGHT_CIRCLE, {
        startPoint: {x: 40, y: 52},
      });
      const stroke = buildStroke([{x: 40, y: 70}, ...circle, {x: 40, y: 10}]);

      const steps = splitStrokes('small', [stroke]);

      expect(steps.map(formatStep)).toEqual([
        'M B: track',
        'B: circle right 30',
        'B F: track',
      ]);
      expect(Math.abs(steps[1].startPoint.y - 52)).toBeLessThan(1.5);
    });
  });

  describe.each([
    ['a pause', drawWithPauses],
    ['a lift', drawWithLifts],
  ])('%s', (_, draw) => {
    it.each([
      ['C', 'small', 0.4],
      ['B', 'large', 0.5],
    ])('does not end a 30 m circle at %s', (letter, arenaSize, fraction) => {
      const circle = buildMarkerPath([letter], arenaSize, RIGHT_CIRCLE);

      expect(listLabels(arenaSize, draw(cutLine(circle, fraction)))).toEqual([
        `${letter}: circle right 30`,
      ]);
    });

    it('does not end a serpentine at B', () => {
      const serpentine = buildMarkerPath(['A', 'C'], 'large', {
        kind: 'serpentine',
        direction: 'right',
        loopCount: 3,
      });

      expect(listLabels('large', draw(cutLine(serpentine, 0.5)))).toEqual([
        'A C: serpentine right 3',
      ]);
    });

    it('leaves two half circles between markers', () => {
      const circle = buildMarkerPath(['B'], 'large', {
        ...RIGHT_CIRCLE,
        diameterM: 40,
      });

      expect(listLabels('large', draw(cutLine(circle, 0.5)))).toEqual([
        'B E: halfCircle right 40',
        'E B: halfCircle right 40',
      ]);
    });

    it('in a corner of the arena means the letter of that corner', () => {
      const lines = [
        buildPoints([20, 0], [40, 0]),
        buildPoints([40, 0], [40, 100]),
        buildPoints([40, 100], [20, 100]),
      ];

      const steps = splitStrokes('large', draw(lines));

      expect(steps.map(formatStep)).toEqual([
        'A F: track',
        'F B M: track',
        'M C: track',
      ]);
      expect(steps.filter(step => step.endPoint)).toEqual([]);
    });
  });

  describe('a half circle in a corner', () => {
    const halfCircle = buildMarkerPath(['M', 'G'], 'small', LEFT_HALF_CIRCLE);

    it('is one when a line back to the track follows', () => {
      const stroke = buildStroke([
        {x: 40, y: 40},
        ...halfCircle,
        {x: 40, y: 40},
      ]);

      expect(listLabels('small', [stroke])).toEqual([
        'B M: track',
        'M G: halfCircle left 20',
        'G B: line',
      ]);
    });

    it('is a corner and a turn at C when the centre line follows', () => {
      const stroke = buildStroke([
        {x: 40, y: 40},
        ...halfCircle,
        {x: 20, y: 40},
      ]);

      expect(listLabels('small', [stroke])).toEqual([
        'B M: track',
        'M C: track',
        'C X: line',
      ]);
    });
  });

  describe('slips', () => {
    it('shares the marker that suits both strokes', () => {
      const lines = [
        buildPoints([20, 0], [20, 94.5]),
        buildPoints([22, 97.5], [36, 99], [39, 96], [40, 90]),
      ];

      expect(listLabels('large', drawWithLifts(lines))).toEqual([
        'A X C: line',
        'C M: track',
      ]);
    });

    it('does not reverse on the track where a stroke starts behind the last', () => {
      const lines = [
        buildPoints([40, 90], [40, 60]),
        buildPoints([40, 63], [40, 10]),
      ];

      const steps = splitStrokes('large', drawWithLifts(lines));

      expect(steps.map(step => step.figure.kind)).toEqual(['track', 'track']);
      expect(steps[1].markers[0]).toBe(steps[0].markers.at(-1));
      expect(listYs(steps)).toEqual(
        listYs(steps).sort((left, right) => right - left),
      );
    });

    it('does not reverse where a stroke first returns to the last end', () => {
      const lines = [
        buildPoints([20, 0], [20, 50]),
        buildPoints([20, 52], [20, 50], [20, 100]),
      ];

      const steps = splitStrokes('large', drawWithLifts(lines));

      expect(steps.map(formatStep)).toEqual(['A X: line', 'X C: line']);
      expect(listYs(steps)).toEqual([0, 50, 50, 100]);
    });
  });

  describe('a slow finger', () => {
    it('draws one line at 3 m/s', () => {
      const stroke = buildSlowStroke(buildPoints([20, 0], [20, 100]), 3, 0.05);

      expect(listLabels('large', [stroke])).toEqual(['A X C: line']);
    });

    it.each([1, 3])('draws one line at 0.6 m/s and %d× zoom', zoomScale => {
      const stroke = buildSlowStroke(
        buildPoints([20, 10], [20, 30]),
        0.6,
        0.02,
      );

      expect(listLabels('large', [{...stroke, zoomScale}])).toEqual([
        'D L: line',
      ]);
    });
  });

  it('reads two diagonals with a round turn at X as two lines', () => {
    const turn = buildPoints([15, 62], [18, 56], [19, 50], [18, 44], [15, 38]);
    const stroke = buildStroke([{x: 0, y: 90}, ...turn, {x: 0, y: 10}]);

    expect(listLabels('large', [stroke])).toEqual(['H X: line', 'X K: line']);
  });
});
