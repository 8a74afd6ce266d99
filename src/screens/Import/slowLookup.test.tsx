import {screen} from '@testing-library/react-native';

import {buildDressageTest} from '../../../test/support/builders';
import {advanceTime} from '../../../test/support/renderApp';
import {
  createSignedInServices,
  delayNextRequest,
  insertShare,
  renderImport,
  submitShareCode,
} from '../../../test/support/sharing';

const DELAY_MS = 5000;
const UNKNOWN_CODE = 'ZZZZZZ';

let services;

beforeEach(async () => {
  services = await createSignedInServices();
  await renderImport(services);
  delayNextRequest(services, 'getShare', DELAY_MS);
});

function submitCodeOfTest(name) {
  return submitShareCode(insertShare(services, buildDressageTest({name})));
}

it('shows the test of the last code submitted', async () => {
  await submitCodeOfTest('First');
  await submitCodeOfTest('Second');

  await advanceTime(DELAY_MS);

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

it('shows the error of the last code submitted', async () => {
  await submitCodeOfTest('First');
  await submitShareCode(UNKNOWN_CODE);

  await advanceTime(DELAY_MS);

  expect(screen.getByText('Code not found')).toBeOnTheScreen();
});
