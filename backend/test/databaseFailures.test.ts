import {connectClient} from './support/createTestDatabase';
import {sendConcurrently} from './support/sendConcurrently';
import {startBlockedPublish} from './support/startBlockedPublish';
import {startDatabaseProxy} from './support/startDatabaseProxy';
import {
  backend,
  createSignedInClient,
  runQuery,
  setUpBackend,
} from './support/suiteBackend';

setUpBackend();

let databaseProxy;
let url;
let client;

beforeAll(async () => {
  databaseProxy = await startDatabaseProxy(backend.database.url);
  ({url} = await backend.startInstance({DATABASE_URL: databaseProxy.url}));
});

beforeEach(async () => {
  client = await createSignedInClient({url});
});

afterAll(() => databaseProxy.stop());

it('passes the health check while the database is reachable', async () => {
  const {status, body} = await client.sendRequest('get', '/health');

  expect(status).toBe(200);
  expect(body).toEqual({status: 'ok'});
});

describe('while the database is unreachable', () => {
  beforeEach(() => databaseProxy.stop());
  afterEach(() => databaseProxy.restart());

  it('fails the health check', async () => {
    expect((await client.sendRequest('get', '/health')).status).toBe(500);
  });

  it('responds to a valid token with 500, so the app stays signed in', async () => {
    expect(await client.listShares()).toMatchObject({
      status: 500,
      body: {error: 'internal'},
    });
  });

  it('responds to a code request with 500', async () => {
    expect((await client.requestCode()).status).toBe(500);
  });
});

it('serves the same token and share after the database returns', async () => {
  const code = await client.publishShare();
  await databaseProxy.stop();
  await client.getShare(code).expect(500);

  await databaseProxy.restart();

  expect((await client.getShare(code)).status).toBe(200);
});

it('keeps running when a connection is terminated inside a transaction', async () => {
  const {response, pid, releaseLock} = await startBlockedPublish(client);

  await runQuery('SELECT pg_terminate_backend($1)', [pid]);
  await releaseLock();

  expect((await response).status).toBe(500);
  expect((await client.postShare()).status).toBe(201);
});

describe('20 publishes that time out on a locked table', () => {
  let owner;
  let statusCounts;
  let waitingStatements;

  beforeAll(async () => {
    owner = await createSignedInClient();
    const lockHolder = await connectClient(backend.database.url);
    await lockHolder.query('BEGIN; LOCK TABLE shares');
    statusCounts = await sendConcurrently(20, () => owner.postShare());
    waitingStatements = await runQuery(
      `SELECT query FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    await lockHolder.end();
  });

  it('get 500', () => {
    expect(statusCounts).toEqual({500: 20});
  });

  it('leave no statement waiting on the server', () => {
    expect(waitingStatements).toEqual([]);
  });

  it('store no share once the lock is released', async () => {
    expect((await owner.listShares()).body).toEqual([]);
  });
});
