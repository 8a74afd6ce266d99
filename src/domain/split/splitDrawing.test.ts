import {
  LINE_STYLE,
  loadCorpus,
  loadDrawing,
} from '../../../test/fixtures/split/corpus';
import {
  ACCURACY_MEASURES,
  formatMarkers,
  formatStep,
} from '../../../test/fixtures/split/scores';
import {
  buildPoints,
  buildStroke,
  getMaxDistanceToLine,
} from '../../../test/fixtures/split/strokes';
import {buildArc} from '../geometry/curves';
import {buildMarkerPath} from '../path/buildMarkerPath';
import {splitDrawing} from './splitDrawing';

function buildRoute(letters, figure) {
  return buildMarkerPath([...letters], 'large', figure);
}

function drawThrough(...coordinates) {
  return buildStroke(buildPoints(...coordinates));
}

function splitStrokes(...strokes) {
  return splitDrawing(strokes, 'large');
}

function listLabels(...strokes) {
  return splitStrokes(...strokes).map(formatStep);
}

describe('pauses and lifts', () => {
  it('ends a step at a pause', () => {
    const stroke = buildStroke(buildRoute('AX'), buildRoute('XC'));

    expect(listLabels(stroke)).toEqual(['A X: line', 'X C: line']);
  });

  it('ends a step at a lift', () => {
    const strokes = [
      buildStroke(buildRoute('AX')),
      buildStroke(buildRoute('XC')),
    ];

    expect(listLabels(...strokes)).toEqual(['A X: line', 'X C: line']);
  });

  it('gives a step the style of its stroke', () => {
    const style = {color: '#FF0000', dash: 'dotted'};

    expect(
      splitStrokes({...buildStroke(buildRoute('AX')), ...style}),
    ).toMatchObject([style]);
  });
});

describe('corners', () => {
  it('splits C M X K A F as a test sheet writes it', () => {
    expect(listLabels(buildStroke(buildRoute('CMXKAF')))).toEqual([
      'C M: track',
      'M X K: line',
      'K A F: track',
    ]);
  });

  it('ends a step at a corner away from every marker', () => {
    const steps = splitStrokes(drawThrough([6, 14], [33, 34], [6, 54]));

    expect(steps.map(formatMarkers)).toEqual(['K P', 'P E']);
  });

  it('does not end a step at a bend of 30°', () => {
    expect(
      splitStrokes(drawThrough([10, 15], [10, 42], [28, 73])),
    ).toHaveLength(1);
  });

  it('does not cut a line that oscillates by 1 m', () => {
    const points = Array.from({length: 101}, (_, y) => ({
      x: 20 + Math.sin(y / 4),
      y,
    }));

    expect(listLabels(buildStroke(points))).toEqual(['A X C: line']);
  });

  it('keeps a smooth curve that is no figure as one step', () => {
    const arc = {start: {x: 8, y: 32}, heading: 0, radiusM: 12, turnAngle: 4};

    expect(listLabels(buildStroke(buildArc(arc, 50)))).toEqual([
      'V L: no figure',
    ]);
  });
});

describe('figures', () => {
  it.each([
    ['EXB', {kind: 'line'}],
    ['HCM', {kind: 'track'}],
    ['B', {kind: 'circle', direction: 'right', diameterM: 30}],
    ['A', {kind: 'circle', direction: 'left', diameterM: 40}],
    ['X', {kind: 'circle', direction: 'left', diameterM: 15, side: 'B'}],
    ['VL', {kind: 'halfCircle', direction: 'left', diameterM: 20}],
    ['AC', {kind: 'serpentine', direction: 'right', loopCount: 3}],
    ['CA', {kind: 'serpentine', direction: 'left', loopCount: 5}],
    ['MF', {kind: 'deviation', depthM: 10}],
  ])('recognises %s as %j', (letters, figure) => {
    expect(
      splitStrokes(buildStroke(buildRoute(letters, figure))),
    ).toMatchObject([{markers: [...letters], figure}]);
  });

  it('finds a circle in the middle of a stroke', () => {
    const circle = buildRoute('B', {
      kind: 'circle',
      direction: 'right',
      diameterM: 30,
    });
    const stroke = buildStroke([
      ...buildRoute('MB'),
      ...circle,
      ...buildRoute('BF'),
    ]);

    expect(listLabels(stroke)).toEqual([
      'M B: track',
      'B: circle right 30',
      'B F: track',
    ]);
  });

  it.each([0.85, 1.05, 1.2])('reads %d turns as one circle', turnCount => {
    const arc = {
      start: {x: 0, y: 50},
      heading: 0,
      radiusM: 15,
      turnAngle: turnCount * 2 * Math.PI,
    };

    expect(listLabels(buildStroke(buildArc(arc, 50)))).toEqual([
      'E: circle right 30',
    ]);
  });

  it('keeps both true ends of a line on the quarter line', () => {
    expect(splitStrokes(drawThrough([10, 10], [10, 50]))).toMatchObject([
      {
        figure: {kind: 'line'},
        startPoint: {x: 10, y: 10},
        endPoint: {x: 10, y: 50},
      },
    ]);
  });
});

describe('short strokes', () => {
  it.each([
    ['an empty stroke', drawThrough()],
    ['a tap', drawThrough([20, 50])],
    ['a tap that slides', drawThrough([20, 50], [20.5, 50])],
  ])('returns no steps for %s', (_, stroke) => {
    expect(splitStrokes(stroke)).toEqual([]);
  });

  it('joins a short stroke to the step before it', () => {
    const steps = splitStrokes(
      drawThrough([20, 0], [20, 48]),
      drawThrough([20, 48], [20, 50]),
    );

    expect(steps).toMatchObject([
      {points: buildPoints([20, 0], [20, 48], [20, 50])},
    ]);
  });

  it('joins a short first stroke to the step after it', () => {
    const steps = splitStrokes(
      drawThrough([20, 0], [20, 2]),
      drawThrough([20, 2], [20, 50]),
    );

    expect(steps).toMatchObject([
      {points: buildPoints([20, 0], [20, 2], [20, 50])},
    ]);
  });

  it('ends a step at the marker to which a short stroke extends it', () => {
    expect(
      listLabels(
        drawThrough([20, 50], [20, 94]),
        drawThrough([20, 94], [20, 96.5]),
      ),
    ).toEqual(['X C: line']);
  });

  it('keeps a short stroke with no neighbour as a step', () => {
    expect(
      listLabels(
        buildStroke(buildRoute('AX')),
        drawThrough([40, 90], [40, 88]),
      ),
    ).toEqual(['A X: line', 'M: no figure']);
  });

  it('reads a line drawn in short dashes as one step', () => {
    const dashes = Array.from({length: 17}, (_, index) =>
      drawThrough([20, index * 3], [20, index * 3 + 2]),
    );

    expect(listLabels(...dashes)).toEqual(['A X: line']);
  });
});

describe('unusual strokes', () => {
  it('reads a stroke of two points', () => {
    const points = [
      {x: 20, y: 0, timeMs: 0},
      {x: 20, y: 50, timeMs: 900},
    ];

    expect(listLabels({...LINE_STYLE, points})).toEqual(['A X: line']);
  });

  it('clamps a stroke wholly outside the arena to the track', () => {
    expect(listLabels(drawThrough([-5, 10], [-9, 90]))).toEqual([
      'K E H: track',
    ]);
  });

  it('skips a sample that is not finite', () => {
    const stroke = buildStroke(buildRoute('AX'));
    stroke.points[50].x = NaN;

    expect(listLabels(stroke)).toEqual(['A X: line']);
  });
});

describe('fixtures', () => {
  it.each(
    ACCURACY_MEASURES.filter(measure => measure.corpusName !== 'recorded'),
  )('reaches the target for $title', ({corpusName, target, getScore}) => {
    expect(
      getScore(loadCorpus(corpusName), splitDrawing),
    ).toBeGreaterThanOrEqual(target);
  });

  it('reads every step of fei-fi-paused-typical', () => {
    const {strokes, expectedSteps} = loadDrawing('fei-fi-paused-typical');

    expect(listLabels(...strokes)).toEqual(expectedSteps.map(formatStep));
  });

  it.each(loadCorpus('simulated'))(
    'proposes figures within 10 m of the drawing $id',
    ({strokes, arenaSize}) => {
      const distancesM = splitDrawing(strokes, arenaSize).flatMap(
        ({markers, figure, points}) => {
          const path = buildMarkerPath(markers, arenaSize, figure);
          return [
            getMaxDistanceToLine(points, path),
            getMaxDistanceToLine(path, points),
          ];
        },
      );

      expect(Math.max(...distancesM)).toBeLessThan(10);
    },
  );
});

it('reads a figure of eight at X that is entered from E', () => {
  const points = [
    ...buildRoute('EX'),
    ...buildRoute('X', {
      kind: 'circle',
      direction: 'left',
      diameterM: 20,
      side: 'C',
    }),
    ...buildRoute('X', {
      kind: 'circle',
      direction: 'right',
      diameterM: 20,
      side: 'A',
    }),
    ...buildRoute('XB'),
  ];

  expect(
    splitStrokes(buildStroke(points)).map(({figure}) => figure.side),
  ).toEqual([undefined, 'C', 'A', undefined]);
});
