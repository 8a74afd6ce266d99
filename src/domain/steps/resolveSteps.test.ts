import {buildDrawing, buildSteps} from '../../../test/support/builders';
import {buildCircle, listLines} from '../../../test/support/describeSteps';
import {getDistance} from '../geometry/point.worklet';
import {getPolylineLength} from '../geometry/polyline';
import {buildMarkerPath} from '../path/buildMarkerPath';
import {createStep, listParts} from './parts';
import {GAIT_PENS} from './pens';
import {resolveSteps} from './resolveSteps';

const HALT = {letters: 'X', gait: 'halt'};
const REIN_BACK = {letters: 'X', gait: 'reinBack'};

function listSectionMarkers(step) {
  return resolveSteps([step], 'large')[0].sections.map(section =>
    section.markers.join(''),
  );
}

it('gives a halt no line', () => {
  expect(listLines(buildSteps([HALT]))).toEqual([[{x: 20, y: 50}]]);
});

it('gives a rein back 3 m backwards from the previous heading', () => {
  expect(listLines(buildSteps(['EX', HALT, REIN_BACK]))[2]).toEqual([
    {x: 20, y: 50},
    {x: 17, y: 50},
  ]);
});

it('continues backwards in a second rein back', () => {
  expect(listLines(buildSteps(['AX', REIN_BACK, REIN_BACK]))[2]).toEqual([
    {x: 20, y: 47},
    {x: 20, y: 44},
  ]);
});

it('gives a rein back that would leave the arena no line', () => {
  expect(listLines(buildSteps([{letters: 'A', gait: 'reinBack'}]))).toEqual([
    [{x: 20, y: 0}],
  ]);
});

it('rounds a turn between two steps as a turn inside one', () => {
  expect(
    getPolylineLength(listLines(buildSteps(['XC', 'CM'])).flat()),
  ).toBeCloseTo(getPolylineLength(buildMarkerPath([...'XCM'], 'large')));
});

it('keeps a small circle round when a line turns into it', () => {
  const [, circle] = listLines(
    buildSteps(['EXB', buildCircle('B', 'left', 10)]),
  );

  const offsetsM = circle.map(point =>
    Math.abs(getDistance(point, {x: 35, y: 50}) - 5),
  );

  expect(Math.max(...offsetsM)).toBeLessThan(0.6);
});

it('halts at the letter itself before a turn', () => {
  expect(listLines(buildSteps(['BX', HALT, 'XC']))[1]).toEqual([
    {x: 20, y: 50},
  ]);
});

it('draws each part with the pen of its gait', () => {
  const [step] = resolveSteps(
    buildSteps([['KX', {letters: 'XM', gait: 'walk'}]]),
    'large',
  );

  expect(step.parts).toMatchObject([GAIT_PENS.workingTrot, GAIT_PENS.walk]);
});

it('shows two stretches of track as one section', () => {
  expect(listSectionMarkers(buildSteps([['XC', 'CM', 'MBF']])[0])).toEqual([
    'XC',
    'CMBF',
  ]);
});

it('shows stretches of track in two gaits as two sections', () => {
  const [step] = buildSteps([['CM', {letters: 'MBF', gait: 'walk'}]]);

  expect(listSectionMarkers(step)).toEqual(['CM', 'MBF']);
});

it('omits a minor letter at which the finger only paused', () => {
  const step = createStep({parts: listParts(buildDrawing(['AL', 'LX']).steps)});

  expect(listSectionMarkers(step)).toEqual(['AX']);
});

it('resolves a step that an edit did not affect to the same object', () => {
  const steps = buildSteps(['AX', 'XC', 'CM']);
  const editedSteps = steps.with(2, {...steps[2], typedText: 'Look up'});

  expect(resolveSteps(editedSteps, 'large')[1]).toBe(
    resolveSteps(steps, 'large')[1],
  );
});
