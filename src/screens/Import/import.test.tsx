import {screen} from '@testing-library/react-native';

import {createSnapshot} from 'domain/snapshot/convertSnapshot';
import {formatStepText} from 'i18n/formatStep';
import {translate} from 'i18n';

import format1Snapshot from '../../../test/fixtures/format-1/snapshot.json';
import {buildDressageTest} from '../../../test/support/builders';
import {readStoredTest} from '../../../test/support/readStoredTest';
import {pressControl, restartApp} from '../../../test/support/renderApp';
import {
  completeSignIn,
  createSignedInServices,
  OFFLINE_MESSAGE,
  pressTwice,
  renderImport,
  submitShareCode,
} from '../../../test/support/sharing';

const CODE = 'K7M2QX';
const LINK = `wheeltrack://import/${CODE}`;
const SHARED_TEST = buildDressageTest({stage: 'learned'});
const SNAPSHOT = createSnapshot(SHARED_TEST, formatStepText);

let services;

beforeEach(async () => {
  services = await createSignedInServices();
  services.shareApi.insertShare({code: CODE, snapshot: SNAPSHOT});
});

describe('finding a test', () => {
  beforeEach(() => renderImport(services));

  it('previews its name, arena, step count and diagram', async () => {
    await submitShareCode(CODE);

    expect(screen.getByText('Level 1 Test A')).toBeOnTheScreen();
    expect(screen.getByText('Large arena · 3 steps')).toBeOnTheScreen();
    expect(screen.getByRole('img', {name: /^Large arena/})).toBeOnTheScreen();
  });

  it.each([
    ' k7m-2qx ',
    LINK,
    translate('sharing.share.messageInstructions', {code: CODE, link: LINK}),
  ])('accepts %j', async text => {
    await submitShareCode(text);

    expect(screen.getByText('Level 1 Test A')).toBeOnTheScreen();
  });

  it.each([
    ['', 'Enter the 6-character code'],
    ['K7M2', 'Enter the 6-character code'],
    ['K7M2Q0', 'Code not found'],
    ['ABCDEF', 'Code not found'],
  ])('answers %j with %j', async (text, expectedMessage) => {
    await submitShareCode(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it.each([
    ['offline', OFFLINE_MESSAGE],
    [429, /^Too many attempts/],
  ])(
    'keeps the code after the failure %j',
    async (failure, expectedMessage) => {
      services.shareApi.setFailure(failure);

      await submitShareCode(CODE);

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(screen.getByDisplayValue(CODE)).toBeOnTheScreen();
    },
  );

  it('reports a required update before it validates a newer snapshot', async () => {
    await submitShareCode(
      services.shareApi.insertShare({schemaVersion: 99, snapshot: {}}),
    );

    expect(
      screen.getByText('Update the app to open this test'),
    ).toBeOnTheScreen();
  });

  it('refuses an invalid snapshot', async () => {
    await submitShareCode(
      services.shareApi.insertShare({snapshot: {...SNAPSHOT, paths: []}}),
    );

    expect(screen.getByText(/shared test is damaged/)).toBeOnTheScreen();
  });

  it('resumes after a 401 and a new sign-in', async () => {
    services.shareApi.expireSessions();
    await submitShareCode(CODE);

    await completeSignIn();

    expect(screen.getByText('Level 1 Test A')).toBeOnTheScreen();
  });

  it('keeps the code when the user cancels Sign-in', async () => {
    services.shareApi.expireSessions();
    await submitShareCode(CODE);

    await pressControl('Back');

    expect(screen.getByDisplayValue(CODE)).toBeOnTheScreen();
  });
});

describe('importing a test', () => {
  it('starts it at the written stage', async () => {
    await renderImport(services);
    await submitShareCode(CODE);

    await pressControl('Import test');

    expect(screen.getByText('Written')).toBeOnTheScreen();
  });

  it('adds a suffix to a name that is taken', async () => {
    await renderImport(services, [SHARED_TEST]);
    await submitShareCode(CODE);

    await pressControl('Import test');

    expect(
      screen.getByRole('heading', {name: 'Level 1 Test A (2)'}),
    ).toBeOnTheScreen();
  });

  it('names the copy when its code is looked up again', async () => {
    await renderImport(services);
    await submitShareCode(CODE);
    await pressControl('Import test');
    await restartApp(services);

    await pressControl('Import');
    await submitShareCode(CODE);

    expect(
      screen.getByText(/in your tests as “Level 1 Test A”/),
    ).toBeOnTheScreen();
  });

  it('adds one test on a double tap', async () => {
    await renderImport(services);
    await submitShareCode(CODE);

    await pressTwice('Import test');
    await restartApp(services);

    expect(screen.getAllByText(/^Level 1 Test A/)).toHaveLength(1);
  });

  // Published shares are never migrated, so the fixture must not change.
  it('imports a format 1 snapshot', async () => {
    await renderImport(services);
    await submitShareCode(
      services.shareApi.insertShare({
        schemaVersion: 1,
        snapshot: format1Snapshot,
      }),
    );

    await pressControl('Import test');

    const {test, steps} = format1Snapshot;
    const expectedSteps = steps.map(({text, markers, notes}) => ({
      id: expect.any(String),
      typedText: text,
      notes,
      parts: expect.arrayContaining([expect.objectContaining({markers})]),
    }));
    expect(await readStoredTest(services)).toEqual(
      expect.objectContaining({
        name: test.name,
        arenaSize: test.arenaSize,
        notes: test.notes,
        steps: expectedSteps,
      }),
    );
  });
});
