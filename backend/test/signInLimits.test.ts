import {sendConcurrently} from './support/sendConcurrently';
import {
  advanceTime,
  backend,
  createClient,
  setUpBackend,
} from './support/suiteBackend';
import {buildWrongCode} from './support/TestClient';

setUpBackend();

/** Obtains a code and fails to verify it `attemptCount` times. */
async function guessCode(client, attemptCount) {
  const wrongCode = buildWrongCode(await client.obtainCode());
  return sendConcurrently(attemptCount, () => client.verifyCode(wrongCode));
}

async function attemptSignIn(client) {
  return client.verifyCode(await client.obtainCode());
}

describe('code requests', () => {
  it('allows 5 per email and client address', async () => {
    const client = createClient();

    const statusCounts = await sendConcurrently(7, () => client.requestCode());

    expect(statusCounts).toEqual({204: 5, 429: 2});
  });

  it('allows 50 per email across client addresses', async () => {
    const {email} = createClient();

    const statusCounts = await sendConcurrently(52, () =>
      createClient({email}).requestCode(),
    );

    expect(statusCounts).toEqual({204: 50, 429: 2});
  });

  it('allows a request again after Retry-After', async () => {
    const client = createClient();
    await sendConcurrently(5, () => client.requestCode());
    const {headers} = await client.requestCode().expect(429);

    await advanceTime(`${headers['retry-after']} seconds`);

    expect((await client.requestCode()).status).toBe(204);
  });

  it("serves another client at the same address after one client's 110 requests", async () => {
    const client = createClient();
    const neighbor = createClient({address: client.address});

    await sendConcurrently(110, () => client.requestCode());

    expect((await neighbor.requestCode()).status).toBe(204);
  });

  it('does not count the requests that the email limit refused', async () => {
    const client = createClient();
    await sendConcurrently(50, () =>
      createClient({email: client.email}).requestCode(),
    );
    await advanceTime('10 minutes');
    await sendConcurrently(5, () => client.requestCode().expect(429));

    await advanceTime('5 minutes');

    expect((await client.requestCode()).status).toBe(204);
  });

  it("lets the owner sign in after a stranger's 60 requests", async () => {
    const owner = createClient();
    const stranger = createClient({email: owner.email});

    await sendConcurrently(60, () => stranger.requestCode());

    expect((await attemptSignIn(owner)).status).toBe(200);
  });
});

describe('verifications', () => {
  it('allows 10 per email and client address', async () => {
    expect(await guessCode(createClient(), 12)).toEqual({401: 10, 429: 2});
  });

  it('keeps counting across resends', async () => {
    const client = createClient();
    await guessCode(client, 5);
    await guessCode(client, 5);

    expect(await attemptSignIn(client)).toMatchObject({
      status: 429,
      body: {error: 'rateLimited'},
    });
  });

  it('allows a verification again after an hour', async () => {
    const client = createClient();
    await guessCode(client, 11);

    await advanceTime('1 hour');

    expect((await attemptSignIn(client)).status).toBe(200);
  });

  it("accepts the owner's code after a stranger's 120 failures", async () => {
    const owner = createClient();
    const code = await owner.obtainCode();

    await guessCode(createClient({email: owner.email}), 120);

    expect((await owner.verifyCode(code)).status).toBe(200);
  });

  it('allows 100 per email across client addresses', async () => {
    const {email} = createClient();

    const statusCounts = await sendConcurrently(102, () =>
      createClient({email}).verifyCode('000000'),
    );

    expect(statusCounts).toEqual({401: 100, 429: 2});
  });
});

describe('the client address', () => {
  it('ignores X-Forwarded-For when TRUST_PROXY_HOPS is 0', async () => {
    const {url} = await backend.startInstance({TRUST_PROXY_HOPS: '0'});
    const {email} = createClient();

    const statusCounts = await sendConcurrently(6, () =>
      createClient({url, email}).requestCode(),
    );

    expect(statusCounts).toEqual({204: 5, 429: 1});
  });

  it("ignores X-Forwarded-For entries before the trusted proxy's", async () => {
    const client = createClient();

    const statusCounts = await sendConcurrently(6, index =>
      client
        .cloneWith({address: `192.0.2.${index}, ${client.address}`})
        .requestCode(),
    );

    expect(statusCounts).toEqual({204: 5, 429: 1});
  });
});

describe('the client address without TRUST_PROXY_HOPS', () => {
  let url;

  beforeAll(async () => {
    ({url} = await backend.startInstance({TRUST_PROXY_HOPS: ''}));
  });

  function requestSixCodes(buildForwardedFor) {
    const {email} = createClient();
    return sendConcurrently(6, index =>
      createClient({
        url,
        email,
        address: buildForwardedFor(index),
      }).requestCode(),
    );
  }

  it('is read through proxies on loopback and a private network', async () => {
    const statusCounts = await requestSixCodes(
      index => `192.0.2.${index}, 10.0.0.1`,
    );

    expect(statusCounts).toEqual({204: 6});
  });

  it('cannot be chosen by a client on a public network', async () => {
    const statusCounts = await requestSixCodes(
      index => `192.0.2.${index}, 198.51.100.1`,
    );

    expect(statusCounts).toEqual({204: 5, 429: 1});
  });
});
