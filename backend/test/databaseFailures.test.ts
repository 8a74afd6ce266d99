import {connect} from 'node:net';
import {pipeline} from 'node:stream';

import {startBlockedPublish} from './support/startBlockedPublish';
import {startTcpServer} from './support/startTcpServer';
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
  const databaseUrl = new URL(backend.database.url);
  const {hostname, port} = databaseUrl;
  databaseProxy = await startTcpServer(socket =>
    pipeline(socket, connect(Number(port || 5432), hostname), socket, () =>
      socket.destroy(),
    ),
  );
  databaseUrl.host = databaseProxy.host;
  ({url} = await backend.startInstance({DATABASE_URL: databaseUrl.href}));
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

it('survives the termination of a connection inside a transaction', async () => {
  const {response, pid, releaseLock} = await startBlockedPublish(client);

  await runQuery('SELECT pg_terminate_backend($1)', [pid]);
  await releaseLock();

  expect((await response).status).toBe(500);
  expect((await client.postShare()).status).toBe(201);
});
