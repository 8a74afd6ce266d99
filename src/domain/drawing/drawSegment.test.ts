import {buildDrawing, buildSteps} from '../../../test/support/builders';
import {
  LARGE_CONTEXT,
  listGaitSummaries,
  listMarkers,
  listTexts,
} from '../../../test/support/describeSteps';
import {
  changeStep,
  chooseGait,
  drawStrokes,
  setStepGait,
  toggleHalt,
} from '../../../test/support/drawingActions';
import {correctStepMarkers} from '../editing/correctMarkers';
import {resamplePolyline} from '../geometry/polyline';
import {MAX_PARTS_PER_TEST} from '../limits';
import {listParts} from '../steps/parts';
import {GAIT_PENS} from '../steps/pens';
import {EMPTY_DRAWING} from './drawing';
import {drawSegment} from './drawSegment';
import {choosePenStyle, getPen} from './pen';

function drawCenterLine(drawing, fromY, toY, context = LARGE_CONTEXT) {
  const points = resamplePolyline(
    [
      {x: 20, y: fromY},
      {x: 20, y: toY},
    ],
    0.25,
  );
  return drawSegment(drawing, {points, startsStroke: true}, context);
}

it('ignores a tap', () => {
  expect(drawCenterLine(EMPTY_DRAWING, 50, 50.3).drawing).toBe(EMPTY_DRAWING);
});

it('applies a chosen gait to everything drawn after it', () => {
  const drawing = drawStrokes(
    chooseGait(buildDrawing(['AX']), 'walk'),
    'XC',
    'CM',
  );

  expect(listGaitSummaries(drawing.steps)).toEqual([
    'Working trot',
    'Walk',
    'Walk',
  ]);
});

it('keeps the chosen gait across a halt', () => {
  const drawing = drawStrokes(chooseGait(EMPTY_DRAWING, 'collectedTrot'), 'AX');

  expect(
    listGaitSummaries(drawStrokes(toggleHalt(drawing), 'XC').steps),
  ).toEqual(['Collected trot · Halt', 'Collected trot']);
});

it('removes a halt on a second tap', () => {
  const drawing = buildDrawing(['AX']);

  expect(toggleHalt(toggleHalt(drawing)).steps).toEqual(drawing.steps);
});

it('continues from the end of the saved steps', () => {
  const context = {arenaSize: 'large', previousSteps: buildSteps(['AX'])};

  const {drawing} = drawCenterLine(EMPTY_DRAWING, 53, 100, context);

  expect(drawing.steps[0].parts[0].drawnPoints[0]).toEqual({x: 20, y: 50});
});

describe('a colour and dash chosen under Pen', () => {
  const drawing = choosePenStyle(
    EMPTY_DRAWING,
    GAIT_PENS.extendedTrot,
    LARGE_CONTEXT,
  );

  it('applies to each later stroke', () => {
    expect(listParts(drawStrokes(drawing, 'AX', 'XB').steps)).toMatchObject([
      {lineStyle: GAIT_PENS.extendedTrot},
      {lineStyle: GAIT_PENS.extendedTrot},
    ]);
  });

  it('ends when a gait is chosen', () => {
    expect(
      getPen(chooseGait(drawing, 'walk'), LARGE_CONTEXT).lineStyle,
    ).toEqual(GAIT_PENS.walk);
  });
});

describe('drawing 2 m more after corrections', () => {
  const drawn = setStepGait(
    drawCenterLine(EMPTY_DRAWING, 0, 88).drawing,
    0,
    'walk',
  );
  const named = changeStep(drawn, 0, {typedText: 'Enter boldly'});
  const corrected = {
    ...named,
    steps: correctStepMarkers(named.steps, 0, ['A', 'G'], 'large'),
  };
  const {steps} = drawCenterLine(corrected, 88, 90).drawing;

  it('extends the line', () => {
    expect(steps[0].parts[0].drawnPoints.at(-1)).toEqual({x: 20, y: 90});
  });

  it('keeps the text, the gait and the markers', () => {
    expect([
      listTexts(steps),
      listGaitSummaries(steps),
      listMarkers(steps),
    ]).toEqual([['Enter boldly'], ['Walk'], ['AG']]);
  });
});

it('names the limit of parts and keeps the drawing', () => {
  const drawing = {
    ...EMPTY_DRAWING,
    steps: buildSteps(Array(MAX_PARTS_PER_TEST).fill('KXM')),
  };

  expect(drawCenterLine(drawing, 0, 50)).toEqual({
    drawing,
    problem: 'tooManyParts',
  });
});
