import {
  cutLine,
  getMaxDistanceToLine,
} from '../../../test/fixtures/split/strokes';
import {buildDrawing, buildSteps} from '../../../test/support/builders';
import {
  buildHalfCircle,
  getPlaybackDistance,
  LARGE_CONTEXT,
  listLines,
} from '../../../test/support/describeSteps';
import {EMPTY_DRAWING} from '../drawing/drawing';
import {drawSegment} from '../drawing/drawSegment';
import {choosePenGait} from '../drawing/pen';
import {getVertexAngle} from '../geometry/curves';
import {resamplePolyline} from '../geometry/polyline';
import {removeRepeatedPoints} from '../geometry/removeRepeatedPoints';
import {buildMarkerPath} from '../path/buildMarkerPath';
import {createStep} from '../steps/parts';
import {snapToFigures} from './snapToFigures';

function toPoints(coordinates) {
  return coordinates.map(([x, y]) => ({x, y}));
}

function drawLines(...lines) {
  return lines.reduce((drawing, coordinates) => {
    const points = resamplePolyline(toPoints(coordinates), 0.5);
    return drawSegment(drawing, {points, startsStroke: true}, LARGE_CONTEXT)
      .drawing;
  }, EMPTY_DRAWING).steps;
}

function listTidyLines(steps) {
  return listLines(snapToFigures(steps, LARGE_CONTEXT));
}

const NO_FIGURE_STEP = createStep({
  parts: [
    {
      kind: 'travel',
      markers: ['X', 'B'],
      drawnPoints: toPoints([
        [21, 51],
        [27, 53],
        [33, 53],
        [39, 51],
      ]),
    },
  ],
});

describe.each([
  [
    'a slip between two strokes',
    drawLines(
      [
        [20, 0],
        [20, 97],
      ],
      [
        [22, 99],
        [39, 99],
        [39, 90],
      ],
    ),
  ],
  [
    'a line that fits no figure',
    [
      ...drawLines([
        [20, 0],
        [21, 51],
      ]),
      NO_FIGURE_STEP,
      ...drawLines([
        [39, 51],
        [39, 10],
      ]),
    ],
  ],
])('the tidy line of %s', (_name, steps) => {
  const lines = listTidyLines(steps);

  it('is continuous', () => {
    expect(lines.slice(1).map(line => line[0])).toEqual(
      lines.slice(0, -1).map(line => line.at(-1)),
    );
  });

  it('has no sharp turn', () => {
    const points = removeRepeatedPoints(lines.flat());
    const angles = points
      .slice(2)
      .map((point, index) =>
        Math.abs(getVertexAngle(points[index], points[index + 1], point)),
      );

    expect(Math.max(...angles)).toBeLessThan(Math.PI / 4);
  });
});

it.each([[['AXCM']], [['BM', buildHalfCircle('MG', 'left', 20), 'GB']]])(
  'gives the drawn route %j the line of its tapped markers',
  outlines => {
    const steps = snapToFigures(buildDrawing(outlines).steps, LARGE_CONTEXT);

    expect(getPlaybackDistance(steps, buildSteps(outlines))).toBeLessThan(0.1);
  },
);

it('keeps an end between two letters', () => {
  expect(
    listTidyLines(
      drawLines([
        [20, 0],
        [20, 60],
      ]),
    )[0].at(-1),
  ).toEqual({x: 20, y: 60});
});

it.each([0.25, 0.5, 0.78])(
  'keeps the shape of a circle with a change of gait after %d of it',
  fraction => {
    const circle = buildMarkerPath(['B'], 'large', {
      kind: 'circle',
      direction: 'right',
      diameterM: 40,
    });
    const {steps} = cutLine(circle, fraction).reduce(
      (drawing, points) =>
        choosePenGait(
          drawSegment(drawing, {points, startsStroke: true}, LARGE_CONTEXT)
            .drawing,
          'walk',
          LARGE_CONTEXT,
        ),
      EMPTY_DRAWING,
    );

    expect(
      getMaxDistanceToLine(listTidyLines(steps).flat(), circle),
    ).toBeLessThan(0.5);
  },
);
