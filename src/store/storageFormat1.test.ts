import records from '../../test/fixtures/format-1/storage.json';
import {createFakeServices} from '../../test/support/createFakeServices';
import {readStoredTest} from '../../test/support/readStoredTest';
import {createStore} from './createStore';
import {loadSettingsAndSummaries} from './loadThunks';

// The fixture is what devices hold. A format change needs a migration, never an edit to the fixture.
const services = createFakeServices();
Object.entries(records).forEach(([key, record]) =>
  services.keyValueStore.entries.set(key, JSON.stringify(record)),
);

it('opens the details and the study progress', async () => {
  const test = await readStoredTest(services);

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
  expect((await readStoredTest(services)).steps).toMatchObject([
    {
      text: 'Enter at A',
      markers: ['A', 'X'],
      gait: 'walk',
      notes: 'Look up',
      color: '#C91D24',
      dash: 'dashed',
      path: {
        source: 'drawn',
        points: [
          {x: 20, y: 0},
          {x: 20, y: 40},
        ],
      },
    },
    {gait: 'halt', path: undefined},
    {
      path: {
        source: 'markers',
        figure: {kind: 'circle', direction: 'right', diameterM: 20, side: 'B'},
      },
    },
  ]);
});

it('opens the unfinished drawing with its corrections', async () => {
  expect(await readStoredTest(services)).toMatchObject({
    strokes: [
      {
        dash: 'dotted',
        points: [
          {x: 20, y: 40, timeMs: 0},
          {x: 20, y: 70, timeMs: 300},
        ],
      },
    ],
    splitDraft: {steps: [{typedText: 'Halt and salute', chosenGait: 'halt'}]},
  });
});

it('opens the settings', async () => {
  const store = createStore(services);

  await store.dispatch(loadSettingsAndSummaries());

  expect(store.getState().settings).toMatchObject({
    playbackSpeed: 2,
    snapsToFigures: true,
    showsDrawingCue: false,
    showsTextCue: false,
    quizMode: 'type',
  });
});
