import {createHash} from 'node:crypto';

import {sendConcurrently} from './support/sendConcurrently';
import {
  advanceTime,
  createClient,
  createSignedInClient,
  runQuery,
  setUpBackend,
} from './support/suiteBackend';

setUpBackend();

describe.each([
  ['post', '/auth/sign-out'],
  ['delete', '/account'],
  ['post', '/shares'],
  ['get', '/shares'],
  ['get', '/shares/ABC234'],
  ['delete', '/shares/ABC234'],
])('%s %s', (method, path) => {
  it.each([undefined, 'unknown'])(
    'responds with 401 to the token %s',
    async token => {
      const response = await createClient({token}).sendRequest(method, path);

      expect(response).toMatchObject({
        status: 401,
        body: {error: 'unauthorized'},
      });
    },
  );
});

describe('a token', () => {
  it('is stored as its SHA-256 hash', async () => {
    const {token, userId} = await createSignedInClient();

    const rows = await runQuery(
      "SELECT encode(token_hash, 'hex') AS hash FROM sessions WHERE account_id = $1",
      [userId],
    );

    expect(rows).toEqual([
      {hash: createHash('sha256').update(token).digest('hex')},
    ]);
  });

  it('is valid after 89 days', async () => {
    const client = await createSignedInClient();

    await advanceTime('89 days');

    expect((await client.listShares()).status).toBe(200);
  });

  it('expires after 90 days', async () => {
    const client = await createSignedInClient();

    await advanceTime('90 days');

    expect((await client.listShares()).status).toBe(401);
  });
});

describe('POST /auth/sign-out', () => {
  it('responds with 204 and revokes the token', async () => {
    const client = await createSignedInClient();

    await client.sendRequest('post', '/auth/sign-out').expect(204, '');

    expect((await client.listShares()).status).toBe(401);
  });

  it("keeps the account's other tokens", async () => {
    const phone = await createSignedInClient();
    const tablet = await createSignedInClient({email: phone.email});

    await phone.sendRequest('post', '/auth/sign-out').expect(204);

    expect((await tablet.listShares()).status).toBe(200);
  });
});

describe('DELETE /account', () => {
  let client;

  beforeEach(async () => {
    client = await createSignedInClient();
  });

  function deleteAccount() {
    return client.sendRequest('delete', '/account').expect(204, '');
  }

  it('revokes every token of the account', async () => {
    const tablet = await createSignedInClient({email: client.email});

    await deleteAccount();

    expect((await tablet.listShares()).status).toBe(401);
  });

  it('erases the email', async () => {
    await deleteAccount();

    const rows = await runQuery(
      'SELECT email FROM accounts UNION SELECT email FROM sign_in_codes',
    );
    expect(rows).not.toContainEqual({email: client.email});
  });

  it("erases the account's snapshots and keeps their codes reserved", async () => {
    const code = await client.publishShare();

    await deleteAccount();

    expect(
      await runQuery('SELECT * FROM shares WHERE code = $1', [code]),
    ).toMatchObject([
      {revoked: true, owner_id: null, test_snapshot: null, test_name: null},
    ]);
  });

  it("keeps another account's shares", async () => {
    const otherUser = await createSignedInClient();
    const code = await otherUser.publishShare();

    await deleteAccount();

    expect((await otherUser.getShare(code)).status).toBe(200);
  });

  it('lets the email sign in again as a new account', async () => {
    await deleteAccount();

    const {userId} = await createSignedInClient({email: client.email});

    expect(userId).not.toBe(client.userId);
  });

  it('causes no 500 in concurrent publishes', async () => {
    const statusCounts = await sendConcurrently(12, index =>
      index === 4 ? deleteAccount() : client.postShare(),
    );

    expect(statusCounts).not.toHaveProperty('500');
  });
});
