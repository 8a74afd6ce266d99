import {act, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {createSnapshot} from 'domain/snapshot/convertSnapshot';
import {formatStepText} from 'i18n/formatStep';
import {signIn} from 'store/accountThunks';
import {createStore} from 'store/createStore';

import {TEST_LOGIN} from '../../dev/testLogin';
import {createFakeServices} from './createFakeServices';
import {
  advanceTime,
  DOUBLE_TAP_INTERVAL_MS,
  pressControl,
  pressElement,
  renderApp,
  typeText,
} from './renderApp';

export {TEST_LOGIN};

export const OFFLINE_MESSAGE = "You're offline — try again when connected";

/** The services of a device that has signed in as `TEST_LOGIN`. */
export async function createSignedInServices() {
  const services = createFakeServices();
  const {email, signInCode} = TEST_LOGIN;
  await services.shareApi.requestSignInCode(email);
  await createStore(services).dispatch(signIn(email, signInCode));
  return services;
}

/** Publishes `test` as `TEST_LOGIN` without the app, and returns the code. */
export function insertShare({shareApi}, test) {
  return shareApi.insertShare({
    snapshot: createSnapshot(test, formatStepText),
    ownerId: shareApi.createSession(TEST_LOGIN.email).userId,
  });
}

/** Resolves to the codes of `TEST_LOGIN`'s live shares. */
export async function listLiveCodes({shareApi}) {
  const {token} = shareApi.createSession(TEST_LOGIN.email);
  return (await shareApi.listShares(token)).map(share => share.code);
}

/** Returns the code that the Share screen shows. */
export function getDisplayedCode() {
  return screen.getByLabelText(/^Share code /).props.children;
}

export async function submitEmail(email = TEST_LOGIN.email) {
  await typeText('Email address', email);
  await pressControl('Email me a code');
}

export async function completeSignIn(email = TEST_LOGIN.email) {
  await submitEmail(email);
  await typeText('6-digit code', TEST_LOGIN.signInCode);
}

export async function renderImport(services, tests = []) {
  await renderApp({services, tests});
  await pressControl('Import');
}

export async function submitShareCode(text) {
  await typeText('Share code', text);
  await pressControl('Find test');
}

/** Presses a button twice before React renders the first press. */
export async function pressTwice(name) {
  const button = screen.getByRole('button', {name});
  act(() => {
    pressElement(button);
    pressElement(button, DOUBLE_TAP_INTERVAL_MS);
  });
  await advanceTime();
}

/** Delivers `url` to the running app. */
export async function openLink(url) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  act(() => listener({url}));
  await advanceTime();
}

/** Makes the next call of `method` reach the backend after `delayMs`. */
export function delayNextRequest({shareApi}, method, delayMs) {
  const sendRequest = shareApi[method].bind(shareApi);
  jest.spyOn(shareApi, method).mockImplementationOnce(async (...args) => {
    await new Promise(resolve => setTimeout(resolve, delayMs));
    return sendRequest(...args);
  });
}
