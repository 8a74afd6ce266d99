import jsQR from 'jsqr';
import {PNG} from 'pngjs';

import {createTest} from 'domain/dressageTest/createTest';
import {fromStepRecords} from 'domain/snapshot/stepRecords';

import {startTestBackend} from '../../backend/test/startTestBackend';
import {routeApiRequests} from '../../dev/browser/routeApiRequests';
import {SAMPLE_TESTS} from '../../dev/sampleTests';
import {openPreview} from './support/openPreview';

const SHARED_TEST = createTest(
  {...SAMPLE_TESTS[1], name: '<b>O\'Neill\'s "Épreuve"</b> 馬 🐴'},
  '2027-01-01T09:00:00.000Z',
);

let backend;

beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.stop());

async function openDevice(tests = []) {
  const device = await openPreview({tests});
  await routeApiRequests(device.page, async (route, backendPath) =>
    route.fulfill({
      response: await route.fetch({url: backend.url + backendPath}),
    }),
  );
  return device;
}

async function signIn(device, email) {
  await device.fillField('Email address', email);
  await device.tapControl('Email me a code');
  await device.fillField(
    '6-digit code',
    await backend.waitForSignInCode(email),
  );
}

async function shareTest(email) {
  const sender = await openDevice([SHARED_TEST]);
  await sender.openTest(SHARED_TEST.name);
  await sender.tapControl('Share');
  await signIn(sender, email);
  await sender.tapControl('Create share code');
  const code = await sender.page.getByLabel(/^Share code /).innerText();
  return {sender, code};
}

async function decodeQrCode(device) {
  const {data, width, height} = PNG.sync.read(await device.page.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

describe('check 9: sharing through the backend', () => {
  it('shows a 6-character code and a QR code that holds its link', async () => {
    const {sender, code} = await shareTest('qr@wheeltrack.test');

    expect(code).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
    expect(await decodeQrCode(sender)).toBe(`wheeltrack://import/${code}`);
  });

  it('creates an identical copy with new ids on a second device', async () => {
    const {sender, code} = await shareTest('driver@wheeltrack.test');
    const recipient = await openDevice();

    await recipient.tapControl('Import');
    await recipient.tapControl('Scan QR code');
    await recipient.fillField(
      'Text of the QR code',
      await decodeQrCode(sender),
    );
    await recipient.page.keyboard.press('Enter');
    await signIn(recipient, 'coach@wheeltrack.test');
    await recipient.tapControl('Import test');
    await recipient.getText('Learn this test').waitFor();

    expect(await recipient.readRecord(':summary')).toMatchObject({
      id: expect.not.stringContaining(SHARED_TEST.id),
      name: SHARED_TEST.name,
      arenaSize: SHARED_TEST.arenaSize,
      notes: SHARED_TEST.notes,
      importedFromCode: code,
    });
    expect(fromStepRecords(await recipient.readRecord(':steps'))).toEqual(
      SHARED_TEST.steps.map(step => ({
        ...step,
        id: expect.not.stringContaining(step.id),
      })),
    );
  });
});
