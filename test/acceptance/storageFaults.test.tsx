import {screen} from '@testing-library/react-native';

import {buildDressageTest, buildSamples} from '../support/builders';
import {drawStroke} from '../support/canvasTouches';
import {listLines, listMarkers} from '../support/describeSteps';
import {chooseStepOption} from '../support/editorActions';
import {readStoredTest} from '../support/readStoredTest';
import {
  openTest,
  pressControl,
  renderApp,
  restartApp,
} from '../support/renderApp';

const goodTest = buildDressageTest({
  name: 'Good',
  updatedAt: '2026-05-01T10:00:00.000Z',
});
const otherTest = buildDressageTest({
  name: 'Other',
  updatedAt: '2026-06-01T10:00:00.000Z',
});
const CORRUPT_JSON = '{"schemaVersion":1,"na';
const NEWER_JSON = '{"schemaVersion":99}';
let services;

async function restartWithRecord(recordName, json) {
  await services.keyValueStore.setMany({
    [`test:${otherTest.id}:${recordName}`]: json,
  });
  await restartApp(services);
}

function readRecord(recordName) {
  return services.keyValueStore.entries.get(
    `test:${otherTest.id}:${recordName}`,
  );
}

async function saveDrawingAsSteps() {
  await openTest('Good');
  await pressControl('Sketchboard');
  await pressControl('Draw', 'radio');
  await drawStroke(buildSamples(['BF']));
  await pressControl('Split into steps');
  await pressControl(/^Save/);
}

async function duplicateOtherTest() {
  await pressControl('Options for Other');
  await pressControl('Duplicate');
}

async function deleteOtherTest() {
  await pressControl('Options for Other');
  await pressControl('Delete');
  await pressControl('Delete test');
}

beforeEach(async () => {
  services = await renderApp({tests: [goodTest, otherTest]});
});

describe('a write that fails', () => {
  beforeEach(async () => {
    await openTest('Good');
    await pressControl('Sketchboard');
    await pressControl('Draw', 'radio');
    jest
      .spyOn(services.keyValueStore, 'setMany')
      .mockRejectedValueOnce(new Error('disk full'));
    await drawStroke(buildSamples(['BF']));
  });

  it('is shown', () => {
    expect(screen.getByText(/not saved yet/)).toBeOnTheScreen();
  });

  it('is stored by a retry', async () => {
    await pressControl('Try again');

    expect((await readStoredTest(services)).drawing.steps).toHaveLength(1);
    expect(screen.queryByText(/not saved yet/)).toBeNull();
  });

  it('is stored with the next change', async () => {
    await pressControl('Split into steps');
    await pressControl('Tidy', 'switch');

    expect((await readStoredTest(services)).drawing.steps).toHaveLength(1);
  });
});

describe.each([
  ['saving a drawing as steps', saveDrawingAsSteps, /steps? saved/],
  ['duplicating a test', duplicateOtherTest, /^Copied as/],
])('the confirmation of %s', (_name, saveChange, confirmation) => {
  it('appears once the change is written', async () => {
    await saveChange();

    expect(screen.getByText(confirmation)).toBeOnTheScreen();
  });

  it('does not appear while the write is pending', async () => {
    jest
      .spyOn(services.keyValueStore, 'setMany')
      .mockReturnValue(new Promise(() => {}));

    await saveChange();

    expect(screen.queryByText(confirmation)).toBeNull();
  });

  it('does not appear when the write fails', async () => {
    jest
      .spyOn(services.keyValueStore, 'setMany')
      .mockRejectedValue(new Error('disk full'));

    await saveChange();

    expect(screen.queryByText(confirmation)).toBeNull();
  });
});

it('keeps a test complete after a restart in the middle of its deletion', async () => {
  jest
    .spyOn(services.keyValueStore, 'removeMany')
    .mockReturnValueOnce(new Promise(() => {}));
  await deleteOtherTest();

  await restartApp(services);

  expect((await readStoredTest(services)).steps).toEqual(otherTest.steps);
});

it('keeps the other steps after a restart during the undo time', async () => {
  await openTest('Other');
  await pressControl(/^Edit steps/);
  await chooseStepOption(1, 'Delete');

  await restartApp(services);

  expect((await readStoredTest(services)).steps).toEqual(
    otherTest.steps.slice(1),
  );
});

it('completes a failed deletion on retry', async () => {
  jest
    .spyOn(services.keyValueStore, 'removeMany')
    .mockRejectedValueOnce(new Error('I/O error'));
  await deleteOtherTest();

  await pressControl('Try again');

  expect(await services.keyValueStore.getAllKeys()).toEqual([
    `test:${goodTest.id}:summary`,
    `test:${goodTest.id}:steps`,
  ]);
});

it('loads the list on retry after a failed read', async () => {
  jest
    .spyOn(services.keyValueStore, 'getAllKeys')
    .mockRejectedValueOnce(new Error('I/O error'));
  await restartApp(services);

  await pressControl('Try again');

  expect(screen.getByText('Good')).toBeOnTheScreen();
});

describe.each([
  ['corrupt', CORRUPT_JSON, /damaged/],
  ['of a newer version', NEWER_JSON, /Update the app/],
])('a record that is %s', (_name, json, expectedMessage) => {
  it('is reported beside the other tests when it is a summary', async () => {
    await restartWithRecord('summary', json);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByText('Good')).toBeOnTheScreen();
  });

  it('is reported on opening when it holds the steps', async () => {
    await restartWithRecord('steps', json);

    await openTest('Other');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('is reported on the Sketchboard alone when it holds the drawing', async () => {
    await restartWithRecord('drawing', json);

    await openTest('Other');
    await pressControl('Sketchboard');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('is left untouched when the rest of its test changes', async () => {
    await restartWithRecord('drawing', json);

    await pressControl('Options for Other');
    await pressControl('Edit details');
    await pressControl('Small', 'radio');
    await pressControl('Save');

    expect(readRecord('drawing')).toBe(json);
  });
});

it('reports a drawing with a letter that its arena lacks as damaged', async () => {
  const steps = [{id: 'step', parts: [{kind: 'halt', markers: ['Z']}]}];
  await restartWithRecord(
    'drawing',
    JSON.stringify({schemaVersion: 2, grouping: 'corners', steps}),
  );

  await openTest('Other');
  await pressControl('Sketchboard');

  expect(screen.getByText(/damaged/)).toBeOnTheScreen();
});

it('replaces an unreadable drawing only on request', async () => {
  await restartWithRecord('drawing', CORRUPT_JSON);
  await openTest('Other');
  await pressControl('Sketchboard');

  await pressControl('Start a new drawing');

  const {steps, drawingProblem} = await readStoredTest(services);
  expect(drawingProblem).toBeUndefined();
  expect(steps).toEqual(otherTest.steps);
});

describe('a format 1 drawing whose split record is unreadable', () => {
  beforeEach(async () => {
    const strokes = [
      {color: '#C91D24', dash: 'solid', points: buildSamples(['MB'])},
    ];
    await restartWithRecord(
      'drawing',
      JSON.stringify({schemaVersion: 1, strokes}),
    );
    await restartWithRecord('split', CORRUPT_JSON);
  });

  it('keeps its strokes when the user carries on', async () => {
    await openTest('Other');
    await pressControl('Sketchboard');

    await pressControl('Carry on without them');

    const {drawing, drawingProblem} = await readStoredTest(services);
    expect(drawingProblem).toBeUndefined();
    expect(listMarkers(drawing.steps)).toEqual(['MB']);
  });

  it('moves its strokes to another arena', async () => {
    await pressControl('Options for Other');
    await pressControl('Edit details');
    await pressControl('Small', 'radio');

    await pressControl('Save');

    const {drawing} = await readStoredTest(services);
    expect(listLines(drawing.steps, 'small')[0].at(-1)).toEqual({x: 40, y: 40});
  });
});
