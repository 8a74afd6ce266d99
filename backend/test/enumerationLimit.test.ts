import {sendConcurrently} from './support/sendConcurrently';
import {
  advanceTime,
  createSignedInClient,
  setUpBackend,
} from './support/suiteBackend';

const UNKNOWN_CODE = 'ZZZZZZ';

setUpBackend();

let liveCode;
let client;

beforeAll(async () => {
  const owner = await createSignedInClient();
  liveCode = await owner.publishShare();
});

beforeEach(async () => {
  client = await createSignedInClient();
});

function failLookups(user, lookupCount) {
  return sendConcurrently(lookupCount, () => user.getShare(UNKNOWN_CODE));
}

describe('per account', () => {
  it('allows 20 failed look-ups, also when they are concurrent', async () => {
    expect(await failLookups(client, 30)).toEqual({404: 20, 429: 10});
  });

  it('returns a live share after 19 failures', async () => {
    await failLookups(client, 19);

    expect((await client.getShare(liveCode)).status).toBe(200);
  });

  it('hides whether a code is live after 20 failures', async () => {
    await failLookups(client, 20);

    expect((await client.getShare(liveCode)).status).toBe(429);
    expect((await client.revokeShare(liveCode)).status).toBe(429);
    expect((await client.revokeShare(UNKNOWN_CODE)).status).toBe(429);
  });

  it('counts failed look-ups and revokes together', async () => {
    await failLookups(client, 10);
    await sendConcurrently(5, () => client.revokeShare(UNKNOWN_CODE));
    await sendConcurrently(5, () => client.revokeShare(liveCode));

    expect((await client.getShare(liveCode)).status).toBe(429);
  });

  it('does not count successful look-ups', async () => {
    const statusCounts = await sendConcurrently(30, () =>
      client.getShare(liveCode),
    );

    expect(statusCounts).toEqual({200: 30});
  });

  it('applies to every token and client address of the account', async () => {
    await failLookups(client, 20);

    const tablet = await createSignedInClient({email: client.email});

    expect((await tablet.getShare(liveCode)).status).toBe(429);
  });

  it('expires after an hour', async () => {
    await failLookups(client, 20);

    await advanceTime('1 hour');

    expect((await client.getShare(liveCode)).status).toBe(200);
  });

  it('still lets the account revoke its own share', async () => {
    const ownCode = await client.publishShare();
    await failLookups(client, 20);

    expect((await client.revokeShare(ownCode)).status).toBe(204);
  });
});

describe('per client address', () => {
  async function exhaustAccountsAtAddress(accountCount) {
    for (let index = 0; index < accountCount; index++) {
      await failLookups(
        await createSignedInClient({address: client.address}),
        20,
      );
    }
  }

  it('allows 200 failures across accounts', async () => {
    await exhaustAccountsAtAddress(9);
    expect((await client.getShare(liveCode)).status).toBe(200);

    await exhaustAccountsAtAddress(1);
    expect((await client.getShare(liveCode)).status).toBe(429);
  });

  it('is not exhausted by one account', async () => {
    await failLookups(
      await createSignedInClient({address: client.address}),
      210,
    );

    expect((await client.getShare(liveCode)).status).toBe(200);
  });
});
