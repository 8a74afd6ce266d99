import {screen} from '@testing-library/react-native';

import {buildDressageTest} from '../support/builders';
import {createFakeServices} from '../support/createFakeServices';
import {pressControl, pressHardwareBack, renderTestScreen} from '../support/renderApp';
import {createSignedInServices, insertShare, renderImport, submitEmail, submitShareCode, TEST_LOGIN} from '../support/sharing';

it('goes back from Sign-in through Share to the test', async () => {
  await renderTestScreen(buildDressageTest(), 'Share');

  await pressHardwareBack();
  await pressHardwareBack();

  expect(screen.getByText('Learn this test')).toBeOnTheScreen();
});

it('goes back from the sign-in code to the email', async () => {
  await renderTestScreen(buildDressageTest(), 'Share');
  await submitEmail();

  await pressHardwareBack();

  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(TEST_LOGIN.email);
});

it('goes back from the scanner to the code field', async () => {
  await renderImport(createFakeServices());
  await pressControl('Scan QR code');

  await pressHardwareBack();

  expect(screen.getByLabelText('Share code')).toBeOnTheScreen();
});

it('goes back from the preview to the typed code', async () => {
  const services = await createSignedInServices();
  const code = insertShare(services, buildDressageTest());
  await renderImport(services);
  await submitShareCode(code);

  await pressHardwareBack();

  expect(screen.getByLabelText('Share code')).toHaveDisplayValue(code);
});
