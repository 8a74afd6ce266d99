import {screen} from '@testing-library/react-native';

import {MAX_LIVE_SHARES} from 'domain/sharing/protocol';
import {ShareApiError} from 'services/shareApi/types';

import {buildDressageTest} from '../../../test/support/builders';
import {
  advanceTime,
  pressControl,
  renderTestScreen,
} from '../../../test/support/renderApp';
import {
  completeSignIn,
  createSignedInServices,
  delayNextRequest,
  getDisplayedCode,
  insertShare,
  listLiveCodes,
  OFFLINE_MESSAGE,
  pressTwice,
} from '../../../test/support/sharing';

const CURRENT_TEST = buildDressageTest({stage: 'learned', lastScorePct: 100});
const EARLIER_TEST = {...CURRENT_TEST, updatedAt: '2026-12-01T09:00:00.000Z'};

let services;

function renderShare(test = CURRENT_TEST) {
  return renderTestScreen(test, 'Share', services);
}

/** Makes the next call of `method` reach the backend and then fail as offline. */
function dropNextResponse(method) {
  const sendRequest = services.shareApi[method].bind(services.shareApi);
  jest
    .spyOn(services.shareApi, method)
    .mockImplementationOnce(async (...args) => {
      await sendRequest(...args);
      throw new ShareApiError('offline');
    });
}

async function replaceShare() {
  await pressControl('Share the latest version');
  await pressControl('Replace share');
}

async function stopSharing() {
  await pressControl('Stop sharing');
  await pressControl('Stop sharing');
}

beforeEach(async () => {
  services = await createSignedInServices();
});

it('explains that a test without steps cannot be shared', async () => {
  await renderShare(buildDressageTest({steps: []}));

  expect(screen.getByText(/needs at least one step/)).toBeOnTheScreen();
});

describe('a test that is not shared', () => {
  beforeEach(() => renderShare());

  it('says that notes are included before it publishes', async () => {
    expect(screen.getByText('Your notes are included')).toBeOnTheScreen();
    expect(await listLiveCodes(services)).toEqual([]);
  });

  it('sends no study progress', async () => {
    const publishShare = jest.spyOn(services.shareApi, 'publishShare');

    await pressControl('Create share code');

    const [, snapshot] = publishShare.mock.lastCall;
    expect(Object.keys(snapshot.test)).toEqual([
      'id',
      'name',
      'arenaSize',
      'notes',
      'createdAt',
      'updatedAt',
    ]);
  });

  it('publishes once on a double tap', async () => {
    await pressTwice('Create share code');

    expect(await listLiveCodes(services)).toEqual([getDisplayedCode()]);
  });

  it('recovers the code of a publish whose response was lost', async () => {
    dropNextResponse('publishShare');
    services.shareApi.setFailure('offline', 'listShares');
    await pressControl('Create share code');
    services.shareApi.clearFailures();

    await pressControl('Try again');

    expect(await listLiveCodes(services)).toEqual([getDisplayedCode()]);
  });

  it('makes one code when the user leaves a slow upload and tries again', async () => {
    delayNextRequest(services, 'publishShare', 5000);
    await pressControl('Create share code');
    await pressControl('Back');
    await pressControl('Share');
    await pressControl('Create share code');
    const code = getDisplayedCode();

    await advanceTime(5000);

    expect(await listLiveCodes(services)).toEqual([code]);
  });

  it('resumes publishing after a 401 and a new sign-in', async () => {
    services.shareApi.expireSessions();
    await pressControl('Create share code');

    await completeSignIn();

    expect(await listLiveCodes(services)).toEqual([getDisplayedCode()]);
  });

  it.each([
    [409, /^A code couldn’t be made/],
    [413, /over the 2 MB limit/],
    [422, /up to 200 tests/],
    [429, 'Too many attempts. Try again in 15 minutes.'],
    [500, /server has a problem/],
    [502, OFFLINE_MESSAGE],
  ])('explains status %d', async (status, expectedMessage) => {
    services.shareApi.setFailure(status, 'publishShare');

    await pressControl('Create share code');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('a shared test', () => {
  let code;

  beforeEach(async () => {
    code = insertShare(services, CURRENT_TEST);
    await renderShare();
  });

  it('shows its existing code', () => {
    expect(getDisplayedCode()).toBe(code);
  });

  it('sends its name, code and link to the share sheet', async () => {
    await pressControl('Send the code');

    const [{message}] = services.shareSheet.shareText.mock.lastCall;
    expect(message).toContain('“Level 1 Test A”');
    expect(message).toContain(`tap Import and enter the code ${code}`);
    expect(message).toContain(`wheeltrack://import/${code}`);
  });

  it('is revoked by Stop sharing', async () => {
    await stopSharing();

    expect(await listLiveCodes(services)).toEqual([]);
  });

  it('stays shared when the confirmation is declined', async () => {
    await pressControl('Stop sharing');
    await pressControl('Keep sharing');

    expect(await listLiveCodes(services)).toEqual([code]);
  });

  it('also revokes a code that was published after the screen loaded', async () => {
    insertShare(services, CURRENT_TEST);

    await stopSharing();

    expect(await listLiveCodes(services)).toEqual([]);
  });

  it('completes a revoke whose response was lost', async () => {
    dropNextResponse('revokeShare');
    await stopSharing();

    await stopSharing();

    expect(screen.getByText('Sharing stopped')).toBeOnTheScreen();
  });

  it('explains the 403 of a revoke that resumes under another account', async () => {
    services.shareApi.expireSessions();
    await stopSharing();

    await completeSignIn('coach@wheeltrack.test');

    expect(screen.getByText(/^Only the account that/)).toBeOnTheScreen();
  });
});

describe('a test that has changed since it was shared', () => {
  let earlierCode;

  beforeEach(async () => {
    earlierCode = insertShare(services, EARLIER_TEST);
    await renderShare();
  });

  it('says so beside the earlier code', () => {
    expect(screen.getByText(/has changed since you shared/)).toBeOnTheScreen();
    expect(getDisplayedCode()).toBe(earlierCode);
  });

  it('replaces the earlier code with a new one', async () => {
    await replaceShare();

    expect(getDisplayedCode()).not.toBe(earlierCode);
    expect(await listLiveCodes(services)).toEqual([getDisplayedCode()]);
  });

  it('shows the new code of a replacement whose response was lost', async () => {
    dropNextResponse('publishShare');

    await replaceShare();

    expect(await listLiveCodes(services)).toEqual([getDisplayedCode()]);
    expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
  });

  it('can be replaced at the live-share limit', async () => {
    for (let index = 1; index < MAX_LIVE_SHARES; index++) {
      insertShare(services, {...CURRENT_TEST, id: `other-${index}`});
    }

    await replaceShare();

    expect(getDisplayedCode()).not.toBe(earlierCode);
    expect(await listLiveCodes(services)).toHaveLength(MAX_LIVE_SHARES);
  });

  it.each(['offline', 409, 500])(
    'keeps the earlier code after the failure %j',
    async failure => {
      services.shareApi.setFailure(failure, 'publishShare');

      await replaceShare();

      expect(getDisplayedCode()).toBe(earlierCode);
      expect(await listLiveCodes(services)).toEqual([earlierCode]);
    },
  );
});
