import {screen} from '@testing-library/react-native';

import {buildDressageTest} from '../../../test/support/builders';
import {
  openTest,
  pressControl,
  renderTestScreen,
  restartApp,
} from '../../../test/support/renderApp';
import {
  createSignedInServices,
  delayNextRequest,
  getDisplayedCode,
  insertShare,
  listLiveCodes,
  OFFLINE_MESSAGE,
} from '../../../test/support/sharing';

const SHARED_TEST = buildDressageTest();

let services;
let code;

beforeEach(async () => {
  services = await createSignedInServices();
});

describe('a share after a restart', () => {
  beforeEach(async () => {
    await renderTestScreen(SHARED_TEST, 'Share', services);
    await pressControl('Create share code');
    code = getDisplayedCode();
    await restartApp(services);
  });

  async function openShare() {
    await openTest(SHARED_TEST.name);
    await pressControl('Share');
  }

  it('shows its code and QR code beside the offline message', async () => {
    services.shareApi.setFailure('offline');

    await openShare();

    expect(getDisplayedCode()).toBe(code);
    expect(screen.getByRole('img', {name: 'QR code'})).toBeOnTheScreen();
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });

  it('is listed in Settings beside the offline message', async () => {
    services.shareApi.setFailure('offline');

    await pressControl('Settings');

    expect(screen.getByText(code)).toBeOnTheScreen();
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });

  it('can be sent while the backend does not respond', async () => {
    services.shareApi.setFailure('timeout');
    await openShare();

    await pressControl('Send the code');

    expect(services.shareSheet.shareText).toHaveBeenCalled();
  });

  it('can be stopped during a slow refresh', async () => {
    delayNextRequest(services, 'listShares', 5000);
    await openShare();

    await pressControl('Stop sharing');
    await pressControl('Stop sharing');

    expect(await listLiveCodes(services)).toEqual([]);
  });

  it('is removed once another device has stopped it', async () => {
    await services.shareApi.revokeShare(
      await services.tokenStore.readToken(),
      code,
    );

    await openShare();

    expect(screen.getByText('Create share code')).toBeOnTheScreen();
  });

  it('is erased from the device by signing out', async () => {
    await pressControl('Settings');

    await pressControl('Sign out');

    expect([...services.keyValueStore.entries].join()).not.toContain(code);
  });
});

describe('a shared test that no longer has steps', () => {
  beforeEach(async () => {
    const emptyTest = buildDressageTest({steps: []});
    code = insertShare(services, {
      ...SHARED_TEST,
      id: emptyTest.id,
      updatedAt: '2026-12-01T09:00:00.000Z',
    });
    await renderTestScreen(emptyTest, 'Share', services);
  });

  it('shows its code', () => {
    expect(getDisplayedCode()).toBe(code);
  });

  it('does not offer to share the empty version', () => {
    expect(screen.queryByText('Share the latest version')).toBeNull();
  });
});
