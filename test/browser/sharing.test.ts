import jsQR from 'jsqr';
import {PNG} from 'pngjs';

import {createTest} from 'domain/dressageTest/createTest';
import {fromStepRecords} from 'domain/snapshot/fromStepRecords';

import {startTestBackend} from '../../backend/test/startTestBackend';
import {SAMPLE_TESTS} from '../../dev/sampleTests';
import {
  createShareCode,
  importQrCode,
  openDevice,
} from './support/sharingActions';

const SHARED_TEST = createTest(
  {...SAMPLE_TESTS[1], name: '<b>O\'Neill\'s "Épreuve"</b> 馬 🐴'},
  '2027-01-01T09:00:00.000Z',
);

let backend;

beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.stop());

async function shareTest(email) {
  const sender = await openDevice(backend, [SHARED_TEST]);
  await sender.openTest(SHARED_TEST.name);
  return {sender, code: await createShareCode(sender, backend, email)};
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
    const recipient = await openDevice(backend);

    await importQrCode(
      recipient,
      backend,
      'coach@wheeltrack.test',
      await decodeQrCode(sender),
    );

    expect(await recipient.readRecord(':summary')).toMatchObject({
      id: expect.not.stringContaining(SHARED_TEST.id),
      name: SHARED_TEST.name,
      arenaSize: SHARED_TEST.arenaSize,
      notes: SHARED_TEST.notes,
      importedFromCode: code,
    });
    expect(
      fromStepRecords(
        await recipient.readRecord(':steps'),
        SHARED_TEST.arenaSize,
      ),
    ).toEqual(
      SHARED_TEST.steps.map(step => ({
        ...step,
        id: expect.not.stringContaining(step.id),
      })),
    );
  });
});
