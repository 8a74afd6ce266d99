import {fireEvent, screen} from '@testing-library/react-native';

import {REQUEST_TIMEOUT_MS} from 'domain/sharing/protocol';
import {MAX_SIGN_IN_CODE_ATTEMPTS} from 'domain/sharing/signInCode';

import {buildDressageTest} from '../../../test/support/builders';
import {
  advanceTime,
  openTest,
  pressControl,
  renderTestScreen,
  restartApp,
  typeText,
} from '../../../test/support/renderApp';
import {
  completeSignIn,
  OFFLINE_MESSAGE,
  pressTwice,
  submitEmail,
  TEST_LOGIN,
} from '../../../test/support/sharing';

let services;

beforeEach(async () => {
  services = await renderTestScreen(buildDressageTest(), 'Share');
  jest.spyOn(services.shareApi, 'requestSignInCode');
});

describe('the email', () => {
  it('is trimmed and lower-cased', async () => {
    await submitEmail(' Driver@Wheeltrack.TEST ');

    expect(services.shareApi.requestSignInCode).toHaveBeenCalledWith(
      'driver@wheeltrack.test',
    );
  });

  it('gets a message when it is malformed', async () => {
    await submitEmail('driver@');

    expect(screen.getByText(/^Enter an email address/)).toBeOnTheScreen();
  });

  it('gets a message when the mail server rejects it', async () => {
    services.shareApi.setFailure(400, 'requestSignInCode');

    await submitEmail();

    expect(
      screen.getByText(/can’t send email to that address/),
    ).toBeOnTheScreen();
  });

  it('is kept after a timeout', async () => {
    services.shareApi.setFailure('timeout');

    await submitEmail();
    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(TEST_LOGIN.email)).toBeOnTheScreen();
  });

  it('is sent once on a double tap', async () => {
    await typeText('Email address', TEST_LOGIN.email);

    await pressTwice('Email me a code');

    expect(services.shareApi.requestSignInCode).toHaveBeenCalledTimes(1);
  });

  it('can be corrected after the code is sent', async () => {
    await submitEmail('drvier@wheeltrack.test');

    await pressControl('Change email');

    expect(
      screen.getByDisplayValue('drvier@wheeltrack.test'),
    ).toBeOnTheScreen();
  });
});

describe('the code', () => {
  beforeEach(() => submitEmail());

  it.each(['246810', '246 810', '246-810', ' 246810\n'])(
    '%j signs in without a tap',
    async text => {
      await typeText('6-digit code', text);

      expect(screen.getByText('Create share code')).toBeOnTheScreen();
    },
  );

  it('offers one-time-code autofill', () => {
    expect(screen.getByLabelText('6-digit code').props).toMatchObject({
      autoComplete: 'email-otp',
      textContentType: 'oneTimeCode',
    });
  });

  it('is sent when it is corrected during a verification', async () => {
    fireEvent.changeText(screen.getByLabelText('6-digit code'), '000000');
    await typeText('6-digit code', TEST_LOGIN.signInCode);
    await advanceTime();

    expect(screen.getByText('Create share code')).toBeOnTheScreen();
  });

  it('is still prompted for when Sign-in is opened again', async () => {
    await pressControl('Back');
    await pressControl('Back');

    await pressControl('Sign in');

    expect(screen.getByLabelText('6-digit code')).toBeOnTheScreen();
  });

  it('gets a message when it is incomplete', async () => {
    await typeText('6-digit code', '246');
    await pressControl('Sign in');

    expect(screen.getByText(/^Enter the 6 digits/)).toBeOnTheScreen();
  });

  it('keeps the email when it is wrong', async () => {
    await typeText('6-digit code', '000000');

    expect(screen.getByText(/wrong or has expired/)).toBeOnTheScreen();
    expect(
      screen.getByText(TEST_LOGIN.email, {exact: false}),
    ).toBeOnTheScreen();
  });

  it('can be submitted again after an offline failure', async () => {
    services.shareApi.setFailure('offline');
    await typeText('6-digit code', TEST_LOGIN.signInCode);
    services.shareApi.clearFailures();

    await pressControl('Sign in');

    expect(screen.getByText('Create share code')).toBeOnTheScreen();
  });

  it('can be resent after its attempts are exhausted', async () => {
    for (let attempt = 0; attempt < MAX_SIGN_IN_CODE_ATTEMPTS; attempt++) {
      await typeText('6-digit code', `00000${attempt}`);
    }

    await pressControl('Resend code');
    await typeText('6-digit code', TEST_LOGIN.signInCode);

    expect(screen.getByText('Create share code')).toBeOnTheScreen();
  });

  it('reports a rate-limited resend', async () => {
    services.shareApi.setFailure(429);

    await pressControl('Resend code');

    expect(screen.getByText(/^Too many attempts/)).toBeOnTheScreen();
  });
});

describe('after a restart', () => {
  const MINUTE_MS = 60000;

  beforeEach(() => submitEmail());

  async function reopenSignIn() {
    await restartApp(services);
    await openTest('Level 1 Test A');
    await pressControl('Share');
  }

  it('accepts the code that was sent before', async () => {
    await reopenSignIn();

    await typeText('6-digit code', TEST_LOGIN.signInCode);

    expect(screen.getByText('Create share code')).toBeOnTheScreen();
  });

  it('shows the email form once the code has expired', async () => {
    jest.setSystemTime(Date.now() + 10 * MINUTE_MS);

    await reopenSignIn();

    expect(screen.getByDisplayValue(TEST_LOGIN.email)).toBeOnTheScreen();
  });

  it('prompts for a resent code after the first has expired', async () => {
    jest.setSystemTime(Date.now() + 9 * MINUTE_MS);
    await pressControl('Resend code');
    jest.setSystemTime(Date.now() + 2 * MINUTE_MS);

    await reopenSignIn();

    expect(screen.getByLabelText('6-digit code')).toBeOnTheScreen();
  });

  it('does not prompt for a code that has been used', async () => {
    await typeText('6-digit code', TEST_LOGIN.signInCode);
    await services.tokenStore.deleteToken();

    await reopenSignIn();

    expect(screen.getByLabelText('Email address')).toBeOnTheScreen();
  });
});

it('reports a token that cannot be stored', async () => {
  jest
    .spyOn(services.tokenStore, 'writeToken')
    .mockRejectedValue(new Error('keychain failed'));

  await completeSignIn();

  expect(screen.getByText(/wrong on this device/)).toBeOnTheScreen();
});

it('stays closed after the user cancels it', async () => {
  await pressControl('Back');
  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(screen.getByText('Sign in to continue')).toBeOnTheScreen();
});

it('opens again from the button on Share', async () => {
  await pressControl('Back');

  await pressControl('Sign in');

  expect(screen.getByLabelText('Email address')).toBeOnTheScreen();
});
