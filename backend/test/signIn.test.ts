import {sendConcurrently} from './support/sendConcurrently';
import {
  advanceTime,
  createClient,
  createSignedInClient,
  runQuery,
  setUpBackend,
} from './support/suiteBackend';
import {buildWrongCode} from './support/TestClient';

setUpBackend();

function describeResponse({status, text, headers}) {
  return {status, text, headers: {...headers, date: undefined}};
}

describe('POST /auth/request', () => {
  it('responds with 204 and no body', async () => {
    const response = await createClient().requestCode();

    expect(response).toMatchObject({status: 204, text: ''});
  });

  it('mails a 6-digit code', async () => {
    expect(await createClient().obtainCode()).toMatch(/^\d{6}$/);
  });

  it('does not mail the same code each time', async () => {
    const client = createClient();

    const codes = [
      await client.obtainCode(),
      await client.obtainCode(),
      await client.obtainCode(),
    ];

    expect(new Set(codes).size).toBeGreaterThan(1);
  });

  it('stores a hash instead of the code', async () => {
    const client = createClient();
    const code = await client.obtainCode();

    const [row] = await runQuery(
      'SELECT code_hash FROM sign_in_codes WHERE email = $1',
      [client.email],
    );

    expect(row.code_hash).toHaveLength(32);
    expect(row.code_hash.includes(code)).toBe(false);
  });

  it('responds identically whether or not the account exists', async () => {
    const existingUser = await createSignedInClient();

    expect(describeResponse(await existingUser.requestCode())).toEqual(
      describeResponse(await createClient().requestCode()),
    );
  });

  it.each([
    undefined,
    42,
    'driver',
    'driver@example.com, coach@example.com',
    'driver@example.com\r\nBcc: coach@example.com',
    'dri\0ver@example.com',
    'dri\ud800ver@example.com',
  ])('responds with 400 to the email %j', async email => {
    const response = await createClient().sendRequest('post', '/auth/request', {
      email,
    });

    expect(response).toMatchObject({
      status: 400,
      body: {error: 'invalid', message: expect.stringContaining('body.email')},
    });
  });
});

describe('POST /auth/verify', () => {
  let client;
  let code;

  beforeEach(async () => {
    client = createClient();
    code = await client.obtainCode();
  });

  function sendWrongCodes(attemptCount) {
    return sendConcurrently(attemptCount, () =>
      client.verifyCode(buildWrongCode(code)),
    );
  }

  it('responds with the token, userId and email', async () => {
    const {status, body} = await client.verifyCode(code);

    expect(status).toBe(200);
    expect(body).toEqual({
      token: expect.stringMatching(/^[\w-]{43}$/),
      userId: expect.any(String),
      email: client.email,
    });
  });

  it('accepts an email with an apostrophe and a plus sign', async () => {
    const email = "o'neill+tests@example.com";
    const user = createClient({email});

    const response = await user.verifyCode(await user.obtainCode());

    expect(response).toMatchObject({status: 200, body: {email}});
  });

  it('responds with 401 to a wrong code', async () => {
    const response = await client.verifyCode(buildWrongCode(code));

    expect(response).toMatchObject({
      status: 401,
      body: {error: 'unauthorized'},
    });
  });

  it.each([undefined, 123456, '12345', '12345\0'])(
    'responds with 400 to the code %j',
    async malformedCode => {
      expect((await client.verifyCode(malformedCode)).status).toBe(400);
    },
  );

  it('rejects identically whether or not the account exists', async () => {
    const existingUser = await createSignedInClient();

    expect(describeResponse(await existingUser.verifyCode(code))).toEqual(
      describeResponse(await createClient().verifyCode(code)),
    );
  });

  it("rejects another email's code", async () => {
    const otherUser = createClient({address: client.address});

    expect((await otherUser.verifyCode(code)).status).toBe(401);
  });

  it('accepts the code after 9 minutes', async () => {
    await advanceTime('9 minutes');

    expect((await client.verifyCode(code)).status).toBe(200);
  });

  it('rejects the code after 10 minutes', async () => {
    await advanceTime('10 minutes');

    expect((await client.verifyCode(code)).status).toBe(401);
  });

  it('rejects a used code', async () => {
    await client.verifyCode(code).expect(200);

    expect((await client.verifyCode(code)).status).toBe(401);
  });

  it('accepts one of 8 concurrent verifications', async () => {
    const statusCounts = await sendConcurrently(8, () =>
      client.verifyCode(code),
    );

    expect(statusCounts).toEqual({200: 1, 401: 7});
  });

  it('accepts only the newest code after a resend', async () => {
    const newestCode = await client.obtainCode();

    expect((await client.verifyCode(code)).status).toBe(401);
    expect((await client.verifyCode(newestCode)).status).toBe(200);
  });

  it('accepts the code after 4 failed attempts', async () => {
    await sendWrongCodes(4);

    expect((await client.verifyCode(code)).status).toBe(200);
  });

  it('rejects the code after 5 consecutive failed attempts', async () => {
    for (let attemptCount = 0; attemptCount < 5; attemptCount++) {
      await client.verifyCode(buildWrongCode(code));
    }

    expect((await client.verifyCode(code)).status).toBe(401);
  });

  it('rejects the code after 5 concurrent failed attempts', async () => {
    await sendWrongCodes(5);

    expect((await client.verifyCode(code)).status).toBe(401);
  });

  it('accepts a resent code after 5 failed attempts', async () => {
    await sendWrongCodes(5);

    const resentCode = await client.obtainCode();

    expect((await client.verifyCode(resentCode)).status).toBe(200);
  });
});
