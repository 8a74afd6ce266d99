import {undoInput} from 'domain/drawing/history';
import {choosePenGait} from 'domain/drawing/pen';
import {toggleEndStop} from 'domain/drawing/toggleEndStop';
import {setTravelFields} from 'domain/editing/editParts';
import {joinSteps} from 'domain/editing/joinSteps';

import {buildDrawing} from './builders';
import {LARGE_CONTEXT} from './describeSteps';

export function drawStrokes(drawing, ...outlines) {
  return buildDrawing(outlines, 'large', drawing);
}

export function chooseGait(drawing, gait) {
  return choosePenGait(drawing, gait, LARGE_CONTEXT);
}

export function toggleHalt(drawing) {
  return toggleEndStop(drawing, 'halt', LARGE_CONTEXT).drawing;
}

export function undoInputs(drawing, count = 1) {
  return count === 0
    ? drawing
    : undoInputs(undoInput(drawing, LARGE_CONTEXT).drawing, count - 1);
}

export function changeStep(drawing, stepIndex, changes) {
  const steps = drawing.steps.with(stepIndex, {
    ...drawing.steps[stepIndex],
    ...changes,
  });
  return {...drawing, steps};
}

export function setStepGait(drawing, stepIndex, chosenGait) {
  const parts = setTravelFields(drawing.steps[stepIndex].parts, {chosenGait});
  return changeStep(drawing, stepIndex, {parts});
}

export function joinWithPrevious(drawing, stepIndex) {
  const step = joinSteps(
    drawing.steps[stepIndex - 1],
    drawing.steps[stepIndex],
  );
  return {...drawing, steps: drawing.steps.toSpliced(stepIndex - 1, 2, step)};
}
