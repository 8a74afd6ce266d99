import drawingRecords from '../../test/fixtures/format-1/drawing.json';
import records from '../../test/fixtures/format-1/storage.json';
import {listGaitSummaries, listTexts} from '../../test/support/describeSteps';
import {readStoredTest} from '../../test/support/readStoredTest';
import {changeRecord, createDevice} from '../../test/support/storedRecords';
import {createStore} from './createStore';
import {loadSettingsAndSummaries} from './loadThunks';
import {selectSummaries} from './testSelectors';

// The fixtures are what devices hold. A format change needs a conversion, never an edit to a fixture.

async function startApp(services) {
  const store = createStore(services);
  await store.dispatch(loadSettingsAndSummaries());
  return store.getState();
}

it('opens the details and the study progress', async () => {
  const test = await readStoredTest(createDevice(records));

  expect(test).toMatchObject({
    name: 'Épreuve 1',
    arenaSize: 'small',
    notes: 'Novice',
    importedFromCode: 'ABC234',
    stage: 'learned',
    lastScorePct: 100,
    reviewedStepIds: [test.steps[0].id],
  });
});

it('opens the steps with their paths', async () => {
  const {steps} = await readStoredTest(createDevice(records));

  expect(steps).toMatchObject([
    {
      typedText: 'Enter at A',
      notes: 'Look up',
      parts: [
        {
          markers: ['A', 'X'],
          chosenGait: 'walk',
          lineStyle: {color: '#C91D24', dash: 'dashed'},
          drawnPoints: [
            {x: 20, y: 0},
            {x: 20, y: 40},
          ],
        },
      ],
    },
    {parts: [{kind: 'halt', markers: ['X']}]},
    {
      parts: [
        {
          figure: {
            kind: 'circle',
            direction: 'right',
            diameterM: 20,
            side: 'B',
          },
        },
      ],
    },
  ]);
});

it('opens the unfinished drawing with its corrections', async () => {
  const {drawing} = await readStoredTest(createDevice(records));

  expect(listTexts(drawing.steps, 'small')).toEqual(['Halt and salute']);
  expect(listGaitSummaries(drawing.steps, 'small')[0]).toMatch(/Halt$/);
});

it('opens a test that was imported with unrounded points', async () => {
  const withPoint = changeRecord(records, 'steps', ({paths}) => {
    paths[0].points[0].y = 1e-7;
  });
  const withThumbnail = changeRecord(withPoint, 'summary', ({thumbnail}) => {
    thumbnail[0].pathData = 'M20 1e-7L20 40';
  });

  const {steps} = await readStoredTest(createDevice(withThumbnail));

  expect(steps[0].parts[0].drawnPoints[0]).toEqual({x: 20, y: 0});
});

it('opens the settings', async () => {
  const {settings} = await startApp(createDevice(records));

  expect(settings).toMatchObject({
    playbackSpeed: 2,
    snapsToFigures: true,
    showsDrawingCue: false,
    showsTextCue: false,
    quizMode: 'type',
  });
});

describe('the summary of a test with an unfinished drawing', () => {
  it('counts the drawn steps, and keeps its time of last use', async () => {
    const state = await startApp(createDevice(drawingRecords));

    expect(selectSummaries(state)).toMatchObject([
      {drawnStepCount: 12, lastUsedAt: '2027-01-05T09:00:00.000Z'},
    ]);
  });

  it('needs no drawing at the second start', async () => {
    const services = createDevice(drawingRecords);
    await startApp(services);
    const getMany = jest.spyOn(services.keyValueStore, 'getMany');

    const state = await startApp(services);

    expect(selectSummaries(state)).toMatchObject([{drawnStepCount: 12}]);
    expect(getMany.mock.calls.join()).not.toContain(':drawing');
  });

  it('is listed when the device cannot store it', async () => {
    const services = createDevice(drawingRecords);
    jest
      .spyOn(services.keyValueStore, 'setMany')
      .mockRejectedValue(new Error('disk is full'));

    expect(selectSummaries(await startApp(services))).toMatchObject([
      {drawnStepCount: 12},
    ]);
  });

  it('leaves a damaged drawing untouched', async () => {
    const services = createDevice(
      changeRecord(drawingRecords, 'split', split => {
        split.steps = null;
      }),
    );
    const oldEntries = new Map(services.keyValueStore.entries);

    await startApp(services);

    expect(services.keyValueStore.entries).toEqual(oldEntries);
  });
});
