import {addStroke, buildSteps} from '../../../test/support/builders';
import {LARGE_CONTEXT} from '../../../test/support/describeSteps';
import {STROKE_COLORS} from '../steps/pens';
import {resolveSteps} from '../steps/resolveSteps';
import {choosePenGait, getPen} from './pen';
import {listStepParts, startStepDrawing} from './singleStep';

const lineStyle = {color: STROKE_COLORS.blue, dash: 'solid'};
const [walkStep] = buildSteps([{letters: 'HXF', gait: 'walk'}]);
const [oldStep] = resolveSteps(
  [{...walkStep, parts: [{...walkStep.parts[0], lineStyle}]}],
  'large',
);
const startDrawing = startStepDrawing(LARGE_CONTEXT, oldStep);

it('starts with the gait and the line style of the old step', () => {
  expect(getPen(startDrawing, LARGE_CONTEXT)).toEqual({
    gait: 'walk',
    lineStyle,
  });
});

it('records no choice for a line in the starting pen', () => {
  const drawing = addStroke(startDrawing, ['HXF']);

  expect(listStepParts(drawing, startDrawing, LARGE_CONTEXT)).toMatchObject([
    {chosenGait: undefined, lineStyle: undefined},
  ]);
});

it('records a chosen gait that equals the gait before the step', () => {
  const drawing = addStroke(
    choosePenGait(startDrawing, 'workingTrot', LARGE_CONTEXT),
    ['HXF'],
  );

  expect(listStepParts(drawing, startDrawing, LARGE_CONTEXT)).toMatchObject([
    {chosenGait: 'workingTrot'},
  ]);
});

it('keeps the starting pen up to a change of gait', () => {
  const firstHalf = addStroke(startDrawing, ['HX']);
  const drawing = addStroke(
    choosePenGait(firstHalf, 'mediumTrot', LARGE_CONTEXT),
    ['XF'],
  );

  expect(listStepParts(drawing, startDrawing, LARGE_CONTEXT)).toMatchObject([
    {chosenGait: 'walk', lineStyle},
    {chosenGait: 'mediumTrot', lineStyle: undefined},
  ]);
});
