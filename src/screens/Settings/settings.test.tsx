import {readFileSync} from 'node:fs';

import {screen} from '@testing-library/react-native';

import {buildDressageTest} from '../../../test/support/builders';
import {createFakeServices} from '../../../test/support/createFakeServices';
import {
  openTest,
  pressControl,
  renderApp,
  restartApp,
} from '../../../test/support/renderApp';
import {
  completeSignIn,
  createSignedInServices,
  insertShare,
  listLiveCodes,
  OFFLINE_MESSAGE,
  TEST_LOGIN,
} from '../../../test/support/sharing';

const LOCAL_TEST = buildDressageTest();
const DELETED_TEST = buildDressageTest({name: 'Club evening'});

let services;

async function renderSettings() {
  await renderApp({services, tests: [LOCAL_TEST]});
  await pressControl('Settings');
}

async function deleteAccount() {
  await pressControl('Delete account');
  await pressControl('Delete my account');
}

async function stopSharing(name) {
  await pressControl(`Stop sharing ${name}`);
  await pressControl('Stop sharing');
}

beforeEach(async () => {
  services = await createSignedInServices();
});

it.each([
  ['android/app/build.gradle', /versionName "(.+)"/],
  ['ios/Wheeltrack.xcodeproj/project.pbxproj', /MARKETING_VERSION = (.+);/],
])('shows the same version as %s', async (filePath, versionPattern) => {
  const [, version] = versionPattern.exec(readFileSync(filePath, 'utf8'));

  await renderSettings();

  expect(screen.getByText(`Wheeltrack ${version}`)).toBeOnTheScreen();
});

it('starts playback at the chosen speed after a restart', async () => {
  await renderSettings();
  await pressControl('2×', 'radio');

  await restartApp(services);
  await openTest(LOCAL_TEST.name);
  await pressControl('Sketchboard');
  await pressControl('Animate', 'radio');

  expect(screen.getByRole('radio', {name: '2×'})).toBeChecked();
});

describe('the account', () => {
  it('shows its email', async () => {
    await renderSettings();

    expect(screen.getByText(TEST_LOGIN.email)).toBeOnTheScreen();
  });

  it('explains where sign-in opens when signed out', async () => {
    services = createFakeServices();

    await renderSettings();

    expect(screen.getByText(/tap Import, then Sign in/)).toBeOnTheScreen();
  });

  it('shows as signed out after a 401', async () => {
    services.shareApi.expireSessions();

    await renderSettings();

    expect(screen.getByText('Not signed in')).toBeOnTheScreen();
  });

  it('is not reported as unchanged after its deletion on another device', async () => {
    const {token} = services.shareApi.createSession(TEST_LOGIN.email);
    await services.shareApi.deleteAccount(token);

    await renderSettings();

    expect(
      screen.getByText(/or the account was already deleted/),
    ).toBeOnTheScreen();
  });

  it('signs out without waiting for the backend', async () => {
    services.shareApi.setFailure('timeout', 'signOut');
    await renderSettings();

    await pressControl('Sign out');

    expect(screen.getByText('Not signed in')).toBeOnTheScreen();
    expect(await services.tokenStore.readToken()).toBeUndefined();
  });
});

describe('deleting the account', () => {
  beforeEach(renderSettings);

  it('revokes its shares', async () => {
    const code = insertShare(services, LOCAL_TEST);
    const {token} = services.shareApi.createSession('coach@wheeltrack.test');

    await deleteAccount();

    await expect(services.shareApi.getShare(token, code)).rejects.toMatchObject(
      {kind: 'notFound'},
    );
  });

  it('signs out', async () => {
    await deleteAccount();

    expect(screen.getByText('Not signed in')).toBeOnTheScreen();
  });

  it('keeps the tests on the device', async () => {
    await deleteAccount();
    await restartApp(services);

    expect(screen.getByText(LOCAL_TEST.name)).toBeOnTheScreen();
  });

  it('stays signed in when offline', async () => {
    services.shareApi.setFailure('offline');

    await deleteAccount();

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText(TEST_LOGIN.email)).toBeOnTheScreen();
  });

  it('requires a new sign-in after a 401', async () => {
    services.shareApi.expireSessions();

    await deleteAccount();

    expect(screen.getByText(/sign in again/)).toBeOnTheScreen();
  });
});

describe('the shared tests', () => {
  it('have an empty state', async () => {
    await renderSettings();

    expect(screen.getByText(/aren’t sharing any tests/)).toBeOnTheScreen();
  });

  it('are listed on a new phone after a sign-in from Import', async () => {
    services = createFakeServices();
    const code = insertShare(services, DELETED_TEST);
    await renderApp({services});
    await pressControl('Import');
    await pressControl('Sign in');
    await completeSignIn();

    await pressControl('Back');
    await pressControl('Settings');

    expect(screen.getByText(code)).toBeOnTheScreen();
  });

  it('have a loading state', async () => {
    services.shareApi.setFailure('timeout');

    await renderSettings();

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('load on a retry after an offline failure', async () => {
    const code = insertShare(services, DELETED_TEST);
    services.shareApi.setFailure('offline');
    await renderSettings();
    services.shareApi.clearFailures();

    await pressControl('Try again');

    expect(screen.getByText(code)).toBeOnTheScreen();
  });

  it('omit only the share that is stopped', async () => {
    const keptCode = insertShare(services, LOCAL_TEST);
    insertShare(services, DELETED_TEST);
    await renderSettings();

    await stopSharing(DELETED_TEST.name);

    expect(screen.queryByText(DELETED_TEST.name)).not.toBeOnTheScreen();
    expect(await listLiveCodes(services)).toEqual([keptCode]);
  });

  it('keep a share that cannot be stopped offline', async () => {
    const code = insertShare(services, DELETED_TEST);
    await renderSettings();
    services.shareApi.setFailure('offline');

    await stopSharing(DELETED_TEST.name);

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText(code)).toBeOnTheScreen();
  });
});
