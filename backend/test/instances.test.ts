import {createTestDatabase} from './support/createTestDatabase';
import {sendConcurrently} from './support/sendConcurrently';
import {
  backend,
  createClient,
  createSignedInClient,
  setUpBackend,
} from './support/suiteBackend';
import {buildWrongCode} from './support/TestClient';

setUpBackend();

let secondInstance;

beforeAll(async () => {
  secondInstance = await backend.startInstance();
});

function switchInstance(client) {
  return client.cloneWith({url: secondInstance.url});
}

it('verifies a code that another instance sent', async () => {
  const client = createClient();
  const code = await client.obtainCode();

  expect((await switchInstance(client).verifyCode(code)).status).toBe(200);
});

it('adds up failed verifications across instances', async () => {
  const client = createClient();
  const code = await client.obtainCode();
  const wrongCode = buildWrongCode(code);
  await sendConcurrently(3, () => client.verifyCode(wrongCode));
  await sendConcurrently(2, () => switchInstance(client).verifyCode(wrongCode));

  expect((await client.verifyCode(code)).status).toBe(401);
});

it('adds up code requests across instances', async () => {
  const client = createClient();
  await sendConcurrently(5, () => client.requestCode());

  expect((await switchInstance(client).requestCode()).status).toBe(429);
});

it('adds up failed look-ups across instances', async () => {
  const client = await createSignedInClient();
  const clients = [client, switchInstance(client)];

  const statusCounts = await sendConcurrently(30, index =>
    clients[index % 2].getShare('ZZZZZZ'),
  );

  expect(statusCounts).toEqual({404: 20, 429: 10});
});

it('rejects a token that another instance revoked', async () => {
  const client = await createSignedInClient();
  await client.listShares().expect(200);

  await switchInstance(client).sendRequest('post', '/auth/sign-out');

  expect((await client.listShares()).status).toBe(401);
});

it('starts two instances at once on an empty database', async () => {
  const database = await createTestDatabase();
  async function runInstance() {
    const instance = await backend.startInstance({DATABASE_URL: database.url});
    return instance.stop();
  }

  const exitCodes = await Promise.all([runInstance(), runInstance()]).finally(
    database.drop,
  );

  expect(exitCodes).toEqual([0, 0]);
});
