import fc from 'fast-check';

import {ARENA_LAYOUTS} from 'domain/arena/arenaLayout';
import {EMPTY_DRAWING, GROUPINGS} from 'domain/drawing/drawing';
import {drawSegment} from 'domain/drawing/drawSegment';
import {regroupSteps} from 'domain/drawing/grouping';
import {redoInput, undoInput} from 'domain/drawing/history';
import {spliceDrawnSteps} from 'domain/drawing/spliceDrawnSteps';
import {toggleEndStop} from 'domain/drawing/toggleEndStop';
import {correctStepMarkers} from 'domain/editing/correctMarkers';
import {replaceParts} from 'domain/editing/editParts';
import {listPartFigures, setPartFigure} from 'domain/editing/partFigures';
import {redrawParts} from 'domain/editing/redrawParts';
import {listSplitPoints, splitStep} from 'domain/editing/splitStep';
import {toggleStop} from 'domain/editing/stops';
import {resamplePolyline} from 'domain/geometry/polyline';
import {exceedsStepLimit} from 'domain/steps/findStepProblems';
import {listParts} from 'domain/steps/parts';
import {resolveSteps} from 'domain/steps/resolveSteps';
import {STOP_KINDS, TRAVEL_GAITS} from 'domain/steps/types';

import {SAMPLE_TESTS} from '../../dev/sampleTests';
import {LARGE_CONTEXT, listLines} from './describeSteps';
import {
  changeStep,
  chooseGait,
  joinWithPrevious,
  setStepGait,
} from './drawingActions';

const LETTERS = ARENA_LAYOUTS.large.markers.map(marker => marker.letter);

/** The large sample test, with a point every metre. */
const ROUTE = resamplePolyline(listLines(SAMPLE_TESTS[1].steps).flat(), 1);

function pickItem(items, number) {
  return items[number % items.length];
}

/** Returns up to 150 m of the route, from wherever the drawing ends, drawn by an unsteady finger. */
function followRoute({steps}, [first, second]) {
  const drawnCount = resamplePolyline(listLines(steps).flat(), 1).length;
  const startIndex = drawnCount % (ROUTE.length - 1);
  return ROUTE.slice(startIndex, startIndex + 2 + (first % 150)).map(
    ({x, y}, index) => ({
      x: x + Math.sin(second + index / 7),
      y: y + Math.cos(first + index / 9),
    }),
  );
}

function buildZigzag(numbers) {
  const vertices = numbers.map(number => ({x: number % 41, y: number % 101}));
  return resamplePolyline(vertices, 1);
}

function addLine(drawing, points, startsStroke = true) {
  return drawSegment(drawing, {points, startsStroke}, LARGE_CONTEXT).drawing;
}

function spliceStep(drawing, index, newSteps) {
  return {
    ...drawing,
    steps: spliceDrawnSteps(drawing.steps, index, 1, newSteps, []),
  };
}

/** Each takes the drawing and arbitrary natural numbers. */
const DRAW_ACTIONS = {
  draw: (drawing, numbers) =>
    addLine(drawing, followRoute(drawing, numbers), numbers[2] % 2 === 0),
  scribble: (drawing, numbers) => addLine(drawing, buildZigzag(numbers)),
  chooseGait: (drawing, [number]) =>
    chooseGait(drawing, pickItem(TRAVEL_GAITS, number)),
};

/** Each takes a drawing that has steps, the index of one, and arbitrary natural numbers. */
const STEP_ACTIONS = {
  toggleEndStop: (drawing, _index, [number]) =>
    toggleEndStop(drawing, pickItem(STOP_KINDS, number), LARGE_CONTEXT).drawing,
  regroup: drawing => {
    const grouping = GROUPINGS.find(other => other !== drawing.grouping);
    return {...drawing, grouping, steps: regroupSteps(drawing.steps, grouping)};
  },
  join: (drawing, index) =>
    index > 0 ? joinWithPrevious(drawing, index) : drawing,
  split: (drawing, index, [number]) => {
    const step = drawing.steps[index];
    const splitPoint = pickItem(listSplitPoints(step, 'large'), number);
    const pieces = splitPoint ? splitStep(step, splitPoint, 'large') : [step];
    return {...drawing, steps: drawing.steps.toSpliced(index, 1, ...pieces)};
  },
  typeText: (drawing, index, numbers) =>
    changeStep(drawing, index, {typedText: `<${numbers}>`}),
  setGait: (drawing, index, [number]) =>
    setStepGait(drawing, index, pickItem(TRAVEL_GAITS, number)),
  toggleStop: (drawing, index, [first, second]) => {
    const {parts} = drawing.steps[index];
    return changeStep(drawing, index, {
      parts: toggleStop(
        parts,
        pickItem(STOP_KINDS, first),
        second % parts.length,
      ),
    });
  },
  correctMarkers: (drawing, index, numbers) => {
    const markers = numbers
      .slice(numbers[0] % 3)
      .map(number => pickItem(LETTERS, number));
    return {
      ...drawing,
      steps: correctStepMarkers(drawing.steps, index, markers, 'large'),
    };
  },
  changeFigure: (drawing, index, [first, second]) => {
    const section = pickItem(
      resolveSteps(drawing.steps, 'large')[index].sections,
      first,
    );
    const figure = pickItem(listPartFigures(section.part, 'large'), second);
    const part = setPartFigure(section.part, figure, 'large');
    return changeStep(drawing, index, {
      parts: replaceParts(drawing.steps[index].parts, section, part),
    });
  },
  redraw: (drawing, index, numbers) => {
    const step = drawing.steps[index];
    const points =
      numbers[0] % 2 ? buildZigzag(numbers) : listLines([step]).flat();
    const drawnParts = listParts(addLine(EMPTY_DRAWING, points).steps);
    return drawnParts.length > 0
      ? spliceStep(drawing, index, [
          {...step, parts: redrawParts(step.parts, drawnParts, 'large')},
        ])
      : drawing;
  },
  remove: (drawing, index) => spliceStep(drawing, index, []),
};

function applyEdit(drawing, {name, stepNumber, numbers}) {
  if (name in DRAW_ACTIONS) {
    return DRAW_ACTIONS[name](drawing, numbers);
  }
  if (drawing.steps.length === 0) {
    return drawing;
  }
  const result = STEP_ACTIONS[name](
    drawing,
    stepNumber % drawing.steps.length,
    numbers,
  );
  // The screens refuse a correction that exceeds a limit.
  return result.steps.some(step => exceedsStepLimit(step.parts))
    ? drawing
    : result;
}

export function applyAction({drawing, redoEntries}, action) {
  if (action.name === 'undo') {
    const result = undoInput(drawing, LARGE_CONTEXT);
    return {
      drawing: result.drawing,
      redoEntries: redoEntries.concat(result.redoEntry ?? []),
    };
  }
  if (action.name === 'redo') {
    const result =
      redoEntries.length > 0 && redoInput(drawing, redoEntries.at(-1));
    return result
      ? {drawing: result, redoEntries: redoEntries.slice(0, -1)}
      : {drawing, redoEntries};
  }
  const isNewInput = ['draw', 'scribble', 'toggleEndStop'].includes(
    action.name,
  );
  return {
    drawing: applyEdit(drawing, action),
    redoEntries: isNewInput ? [] : redoEntries,
  };
}

export const ACTION_NAMES = [
  ...Object.keys({...DRAW_ACTIONS, ...STEP_ACTIONS}),
  'undo',
  'redo',
];

export function buildActionArbitrary(names) {
  const number = fc.noBias(fc.nat(9999));
  return fc.record({
    name: fc.constantFrom(...names),
    stepNumber: number,
    numbers: fc.tuple(number, number, number),
  });
}

/** A drawing and its redo entries after any sequence of actions. */
export const boardArbitrary = fc
  .array(
    fc.oneof(
      buildActionArbitrary(['draw', 'draw', 'typeText']),
      buildActionArbitrary(ACTION_NAMES),
    ),
    {maxLength: 40, size: 'max'},
  )
  .map(actions =>
    actions.reduce(applyAction, {drawing: EMPTY_DRAWING, redoEntries: []}),
  )
  .filter(({drawing}) => drawing.steps.length > 0);
