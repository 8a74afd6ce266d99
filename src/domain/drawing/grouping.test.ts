import {buildDrawing} from '../../../test/support/builders';
import {
  listGaitSummaries,
  listMarkers,
} from '../../../test/support/describeSteps';
import {
  changeStep,
  drawStrokes,
  joinWithPrevious,
  setStepGait,
  toggleHalt,
} from '../../../test/support/drawingActions';
import {listSplitPoints, splitStep} from '../editing/splitStep';
import {findTestProblem} from '../steps/findStepProblems';
import {regroupSteps} from './grouping';
import {spliceDrawnSteps} from './spliceDrawnSteps';

const DRAWING = drawStrokes(toggleHalt(buildDrawing(['AX'])), 'XCM', 'MXKAF');

function regroupMarkers(steps, grouping) {
  return listMarkers(regroupSteps(steps, grouping));
}

it('makes each travelling part a step at corners, with its halt', () => {
  expect(listMarkers(DRAWING.steps)).toEqual(['AX', 'XC', 'CM', 'MXK', 'KAF']);
});

it('makes each stroke a step at lifts', () => {
  expect(regroupMarkers(DRAWING.steps, 'lifts')).toEqual([
    'AX',
    'XCM',
    'MXKAF',
  ]);
});

it('keeps the user’s join', () => {
  const steps = regroupSteps(joinWithPrevious(DRAWING, 2).steps, 'lifts');

  expect(regroupMarkers(steps, 'corners')).toEqual(['AX', 'XCM', 'MXK', 'KAF']);
});

it('keeps the user’s split', () => {
  const step = DRAWING.steps[4];
  const pieces = splitStep(step, listSplitPoints(step, 'large')[0], 'large');

  expect(
    regroupMarkers(DRAWING.steps.toSpliced(4, 1, ...pieces), 'lifts'),
  ).toEqual(['AX', 'XCM', 'MXKA', 'AF']);
});

it('never merges two steps that both have typed text', () => {
  const drawing = changeStep(
    changeStep(DRAWING, 1, {typedText: 'Straight'}),
    2,
    {typedText: 'Bend'},
  );

  expect(regroupMarkers(drawing.steps, 'lifts')).toEqual([
    'AX',
    'XC',
    'CM',
    'MXKAF',
  ]);
});

it('returns typed text to its own step when the grouping changes back', () => {
  const {steps} = changeStep(DRAWING, 2, {typedText: 'Bend'});

  expect(
    regroupSteps(regroupSteps(steps, 'lifts'), 'corners')[2].typedText,
  ).toBe('Bend');
});

it('divides one long stroke into steps within the limits', () => {
  const {steps} = buildDrawing(['KXMCHXFA'.repeat(6)]);

  expect(findTestProblem(regroupSteps(steps, 'lifts'))).toBeUndefined();
});

describe('removing a step', () => {
  const steps = spliceDrawnSteps(
    setStepGait(DRAWING, 3, 'walk').steps,
    3,
    1,
    [],
    [],
  );

  it('keeps the gait of the step after it', () => {
    expect(listGaitSummaries(steps).at(-1)).toBe('Walk');
  });

  it('keeps its neighbours apart at lifts', () => {
    expect(regroupMarkers(steps, 'lifts')).toEqual(['AX', 'XCM', 'KAF']);
  });
});
