import {routeApiRequests} from '../../../dev/browser/routeApiRequests';
import {openPreview} from './openPreview';

/** Opens a new device whose API requests go to `backend`. */
export async function openDevice(backend, tests = []) {
  const device = await openPreview({tests});
  await routeApiRequests(device.page, async (route, backendPath) =>
    route.fulfill({
      response: await route.fetch({url: backend.url + backendPath}),
    }),
  );
  return device;
}

async function signIn(device, backend, email) {
  await device.fillField('Email address', email);
  await device.tapControl('Email me a code');
  await device.fillField(
    '6-digit code',
    await backend.waitForSignInCode(email),
  );
}

/** Signs in and shares the test whose detail screen is open. Resolves to the code. */
export async function createShareCode(device, backend, email) {
  await device.tapControl('Share');
  await signIn(device, backend, email);
  await device.tapControl('Create share code');
  return device.page.getByLabel(/^Share code /).innerText();
}

/** Scans `qrCodeText` from the Test List, signs in and imports the test. */
export async function importQrCode(device, backend, email, qrCodeText) {
  await device.tapControl('Import');
  await device.tapControl('Scan QR code');
  await device.fillField('Text of the QR code', qrCodeText);
  await device.page.keyboard.press('Enter');
  await signIn(device, backend, email);
  await device.tapControl('Import test');
  await device.getText('Learn this test').waitFor();
}
