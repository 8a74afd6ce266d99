import {screen} from '@testing-library/react-native';

import {buildDressageTest} from '../support/builders';
import {createFakeServices} from '../support/createFakeServices';
import {readStoredTest} from '../support/readStoredTest';
import {pressControl, renderTestScreen} from '../support/renderApp';
import {
  completeSignIn,
  createSignedInServices,
  getDisplayedCode,
  OFFLINE_MESSAGE,
  renderImport,
  submitShareCode,
} from '../support/sharing';

const SHARED_TEST = buildDressageTest({
  notes: 'Novice',
  steps: [{letters: 'AX', notes: 'Salute'}, {letters: 'X', gait: 'halt'}, 'XC'],
});

async function shareTest() {
  const services = await createSignedInServices();
  await renderTestScreen(SHARED_TEST, 'Share', services);
  await pressControl('Create share code');
  return {shareApi: services.shareApi, code: getDisplayedCode()};
}

async function findOnSecondDevice({shareApi, code}) {
  screen.unmount();
  const services = {...createFakeServices(), shareApi};
  await renderImport(services);
  await submitShareCode(code);
  await completeSignIn('coach@wheeltrack.test');
  return services;
}

describe('check 9: sharing a test', () => {
  it('shows a 6-character code and a QR code', async () => {
    const {code} = await shareTest();

    expect(code).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
    expect(screen.getByRole('img', {name: 'QR code'})).toBeOnTheScreen();
  });

  it('creates an identical copy with new ids on a second device', async () => {
    const share = await shareTest();
    const services = await findOnSecondDevice(share);

    await pressControl('Import test');

    expect(await readStoredTest(services)).toEqual(
      expect.objectContaining({
        id: expect.not.stringContaining(SHARED_TEST.id),
        name: 'Level 1 Test A',
        arenaSize: 'large',
        notes: 'Novice',
        importedFromCode: share.code,
        steps: SHARED_TEST.steps.map(step => ({
          ...step,
          id: expect.not.stringContaining(step.id),
        })),
      }),
    );
  });
});

it.each([
  ['signed in', createSignedInServices],
  ['signed out', createFakeServices],
])(
  'check 10: shows the offline message and keeps the test when %s',
  async (_accountState, createServices) => {
    const services = await createServices();
    services.shareApi.setFailure('offline');

    await renderTestScreen(SHARED_TEST, 'Share', services);

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect((await readStoredTest(services)).steps).toEqual(SHARED_TEST.steps);
  },
);

it('check 11: shows "Code not found" for a revoked code', async () => {
  const share = await shareTest();
  await pressControl('Stop sharing');
  await pressControl('Stop sharing');

  await findOnSecondDevice(share);

  expect(screen.getByText('Code not found')).toBeOnTheScreen();
});
