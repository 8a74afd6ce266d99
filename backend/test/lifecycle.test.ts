import {startBlockedPublish} from './support/startBlockedPublish';
import {startDatabaseProxy} from './support/startDatabaseProxy';
import {
  advanceTime,
  backend,
  createSignedInClient,
  runQuery,
  setUpBackend,
} from './support/suiteBackend';
import {waitUntil} from './support/waitUntil';

setUpBackend();

describe('start-up', () => {
  it('exits with code 1 and the name of a missing variable', async () => {
    await expect(backend.startInstance({MAIL_FROM: ''})).rejects.toThrow(
      /exited with code 1: .*MAIL_FROM is not set/,
    );
  });

  it('deletes expired sign-in codes, sessions and counters', async () => {
    await createSignedInClient();
    await advanceTime('90 days');

    await backend.startInstance();

    const rows = await runQuery(
      'SELECT FROM sign_in_codes UNION ALL SELECT FROM sessions UNION ALL SELECT FROM rate_limits',
    );
    expect(rows).toHaveLength(0);
  });
});

describe('SIGTERM', () => {
  it('finishes a request in progress, then exits with code 0', async () => {
    const instance = await backend.startInstance();
    const client = await createSignedInClient({url: instance.url});
    const {response, releaseLock} = await startBlockedPublish(client);

    const exitCode = instance.stop();
    await waitUntil('the backend is stopping', () =>
      instance.getLogs().includes('"msg":"stopping"'),
    );
    await releaseLock();

    expect((await response).status).toBe(201);
    expect(await exitCode).toBe(0);
  });

  it('exits with code 0 at the stop timeout while the database hangs', async () => {
    const databaseProxy = await startDatabaseProxy(backend.database.url);
    const instance = await backend.startInstance({
      DATABASE_URL: databaseProxy.url,
    });
    databaseProxy.hang();

    const exitCode = await instance.stop().finally(databaseProxy.stop);

    expect(exitCode).toBe(0);
    expect(instance.getLogs()).toContain('stop timeout of 9000 ms exceeded');
  });
});

describe('the logs', () => {
  let logs;
  let secrets;

  beforeAll(async () => {
    const instance = await backend.startInstance();
    const client = await createSignedInClient({url: instance.url});
    const signInCode = await client.obtainCode();
    await client
      .sendRequest('post', '/auth/verify', `{"code":x${signInCode}}`)
      .expect(400);
    await client.verifyCode(signInCode).expect(200);
    const shareCode = await client.publishShare();
    await client.getShare(shareCode).expect(200);
    // The detail of a constraint violation holds the row, with its share code.
    await runQuery(
      'ALTER TABLE shares ADD CONSTRAINT fail_revoke CHECK (NOT revoked)',
    );
    await client.revokeShare(shareCode).expect(500);
    await runQuery('ALTER TABLE shares DROP CONSTRAINT fail_revoke');
    await instance.stop();

    logs = instance.getLogs();
    secrets = {signInCode, shareCode, token: client.token, email: client.email};
  });

  it('hold the route and status of a request', () => {
    expect(logs).toContain('"route":"/shares/:code","statusCode":200');
  });

  it('hold the cause of a 500', () => {
    expect(logs).toContain('violates check constraint');
  });

  it.each(['signInCode', 'shareCode', 'token', 'email'])('hold no %s', name => {
    // Timestamps and process ids can contain the same six digits by chance.
    const logsWithoutNumbers = logs.replace(/"(time|pid)":\d+/g, '');

    expect(logsWithoutNumbers).not.toContain(secrets[name]);
  });
});
