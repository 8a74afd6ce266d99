import {buildFormat1Snapshot} from '../../../test/contract/buildSnapshot';
import snapshot from '../../../test/fixtures/format-1/steps.json';
import {
  listGaitSummaries,
  listLines,
} from '../../../test/support/describeSteps';
import {getPartLine} from '../steps/partLine';
import {resolveSteps} from '../steps/resolveSteps';
import {parseSnapshot} from './convertSnapshot';

const {steps} = parseSnapshot(snapshot, 1).content;
const resolvedSteps = resolveSteps(steps, 'small');

function findStepIndex(letters) {
  return snapshot.steps.findIndex(step => step.markers.join('') === letters);
}

function convertPart(options) {
  return parseSnapshot(buildFormat1Snapshot(options), 1).content.steps[0]
    .parts[0];
}

it.each([
  ['id', step => step.id],
  ['text', step => step.typedText],
  ['notes', step => step.notes],
  ['markers', step => step.markers],
  ['gait', step => step.parts.at(-1).gait],
  ['color', step => step.parts[0].color],
  ['dash', step => step.parts[0].dash],
])('keeps the %s of every step', (field, getValue) => {
  expect(resolvedSteps.map(getValue)).toEqual(
    snapshot.steps.map(step => step[field]),
  );
});

it('keeps every line and figure', () => {
  const paths = steps.flatMap(({parts: [part]}, index) => {
    const points =
      part.kind === 'travel'
        ? getPartLine(part, 'small')
        : resolvedSteps[index].parts[0].points;
    return points.length > 1 ? {points, figure: part.figure} : [];
  });

  expect(paths).toEqual(
    snapshot.paths.map(({points, figure}) => ({points, figure})),
  );
});

it('converts a halt with a path to travel in the gait before it, then a halt', () => {
  expect(listGaitSummaries(steps, 'small')[findStepIndex('BXG')]).toBe(
    'Other · Halt',
  );
});

it('keeps a generated line generated', () => {
  expect(steps[findStepIndex('AC')].parts[0].drawnPoints).toBeUndefined();
});

it('keeps a generated line as drawn points when generating it would change it', () => {
  const points = [
    {x: 20, y: 0},
    {x: 20, y: 45},
  ];

  expect(convertPart({path: {points}}).drawnPoints).toEqual(points);
});

it('keeps the line of a figure that does not match its markers, without the figure', () => {
  const figure = {kind: 'serpentine', direction: 'left', loopCount: 3};

  const part = convertPart({path: {figure}});

  expect(part.figure).toBeUndefined();
  expect(getPartLine(part, 'large')).toEqual(
    buildFormat1Snapshot().paths[0].points,
  );
});

it('gives a path to each step that refers to it', () => {
  const sharedPathSnapshot = buildFormat1Snapshot({
    step: {pathId: 'path-1'},
    path: {source: 'drawn'},
  });
  const [{points}] = sharedPathSnapshot.paths;

  const {content} = parseSnapshot(sharedPathSnapshot, 1);

  expect(listLines(content.steps)).toEqual([points, points]);
});
