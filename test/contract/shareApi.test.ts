import {randomUUID} from 'node:crypto';

import {startTestBackend} from '../../backend/test/startTestBackend';
import {buildWrongCode} from '../../backend/test/support/TestClient';
import {createHttpShareApi} from '../../src/services/shareApi/createHttpShareApi';
import {FakeShareApi} from '../FakeShareApi';
import {buildFormat1Snapshot, buildSnapshot} from './buildSnapshot';

async function startFakeSubject() {
  const signInCode = '246810';
  return {
    api: new FakeShareApi({signInCode}),
    waitForSignInCode: async () => signInCode,
    stop: async () => {},
  };
}

async function startHttpSubject() {
  const {url, waitForSignInCode, stop} = await startTestBackend();
  return {api: createHttpShareApi(url), waitForSignInCode, stop};
}

function generateEmail() {
  return `${randomUUID()}@example.com`;
}

function buildUniqueSnapshot() {
  return buildSnapshot({stepCount: 0, test: {id: randomUUID()}});
}

function expectErrorKind(call, kind) {
  return expect(call).rejects.toMatchObject({name: 'ShareApiError', kind});
}

describe.each([
  ['FakeShareApi', startFakeSubject],
  ['the HTTP ShareApi on the backend', startHttpSubject],
])('%s', (_name, startSubject) => {
  let subject;
  let api;

  beforeAll(async () => {
    subject = await startSubject();
    api = subject.api;
  });

  afterAll(() => subject?.stop());

  async function requestCode(email = generateEmail()) {
    await api.requestSignInCode(email);
    return {email, code: await subject.waitForSignInCode(email)};
  }

  async function signIn(email = generateEmail()) {
    const {code} = await requestCode(email);
    return api.verifySignInCode(email, code);
  }

  async function publishAsNewUser(snapshot = buildSnapshot()) {
    const {token} = await signIn();
    const {code} = await api.publishShare(token, snapshot);
    return {token, code};
  }

  it('passes the health check', async () => {
    await expect(api.checkHealth()).resolves.toBeUndefined();
  });

  it('signs in with an email and a code as people type them', async () => {
    const {code} = await requestCode(' Driver@Example.COM ');

    const session = await api.verifySignInCode(
      'DRIVER@example.com',
      `${code.slice(0, 3)} - ${code.slice(3)}`,
    );

    expect(session).toEqual({
      token: expect.any(String),
      userId: expect.any(String),
      email: 'driver@example.com',
    });
  });

  it('keeps the userId across sign-ins', async () => {
    const {email, userId} = await signIn();

    expect(await signIn(email)).toMatchObject({userId});
  });

  it('rejects a malformed email as invalid', async () => {
    await expectErrorKind(api.requestSignInCode('driver@'), 'invalid');
  });

  it('rejects a malformed sign-in code as invalid', async () => {
    const {email} = await requestCode();

    await expectErrorKind(api.verifySignInCode(email, '123'), 'invalid');
  });

  it('rejects a used sign-in code as unauthorized', async () => {
    const {email, code} = await requestCode();
    await api.verifySignInCode(email, code);

    await expectErrorKind(api.verifySignInCode(email, code), 'unauthorized');
  });

  it('invalidates a sign-in code after 5 wrong ones', async () => {
    const {email, code} = await requestCode();
    for (const wrongCode of Array(5).fill(buildWrongCode(code))) {
      await expectErrorKind(
        api.verifySignInCode(email, wrongCode),
        'unauthorized',
      );
    }

    await expectErrorKind(api.verifySignInCode(email, code), 'unauthorized');
  });

  it.each([
    ['signOut', undefined],
    ['deleteAccount', undefined],
    ['listShares', undefined],
    ['publishShare', buildSnapshot()],
    ['getShare', 'ABC234'],
    ['revokeShare', 'ABC234'],
  ])('rejects %s after sign-out as unauthorized', async (method, argument) => {
    const {token} = await signIn();

    await api.signOut(token);

    await expectErrorKind(api[method](token, argument), 'unauthorized');
  });

  it.each([
    [1, buildFormat1Snapshot],
    [2, buildSnapshot],
  ])(
    'returns a published snapshot of format %d to another user',
    async (schemaVersion, buildAnySnapshot) => {
      const snapshot = buildAnySnapshot({stepCount: 3});
      const {code} = await publishAsNewUser(snapshot);
      const recipient = await signIn();

      expect(await api.getShare(recipient.token, code)).toEqual({
        name: snapshot.test.name,
        arenaSize: 'large',
        stepCount: 3,
        schemaVersion,
        snapshot,
      });
    },
  );

  it.each([
    ['in lower case with spaces', code => [...code.toLowerCase()].join(' ')],
    ['in a link', code => `wheeltrack://import/${code}`],
  ])('finds a share by its code %s', async (_format, formatCode) => {
    const {token, code} = await publishAsNewUser();

    const share = await api.getShare(token, formatCode(code));

    expect(share.snapshot).toEqual(buildSnapshot());
  });

  it('strips private fields from a snapshot', async () => {
    const {token, code} = await publishAsNewUser(
      buildSnapshot({test: {stage: 'learned'}}),
    );

    expect((await api.getShare(token, code)).snapshot).toEqual(buildSnapshot());
  });

  it('rejects an inconsistent snapshot as invalid', async () => {
    const snapshot = buildSnapshot({step: {markers: ['Z']}});

    await expectErrorKind(publishAsNewUser(snapshot), 'invalid');
  });

  it.each(['ZZZZZZ', '../health', ''])(
    'rejects the share code "%s" as notFound',
    async code => {
      const {token} = await signIn();

      await expectErrorKind(api.getShare(token, code), 'notFound');
      await expectErrorKind(api.revokeShare(token, code), 'notFound');
    },
  );

  it('rejects a revoked code as notFound', async () => {
    const {token, code} = await publishAsNewUser();

    await api.revokeShare(token, code);

    await expectErrorKind(api.getShare(token, code), 'notFound');
  });

  it("rejects revoking another user's share as forbidden", async () => {
    const {code} = await publishAsNewUser();
    const {token} = await signIn();

    await expectErrorKind(api.revokeShare(token, code), 'forbidden');
  });

  it('lists a summary of each share of the account', async () => {
    const {test} = buildSnapshot();
    await publishAsNewUser();
    const {token, code} = await publishAsNewUser();

    expect(await api.listShares(token)).toEqual([
      {
        code,
        testId: test.id,
        testUpdatedAt: test.updatedAt,
        name: test.name,
        arenaSize: test.arenaSize,
        stepCount: 2,
        createdAt: expect.stringMatching(/^\d{4}-.+Z$/),
      },
    ]);
  });

  it('lists live shares newest first', async () => {
    const {token, code: oldestCode} = await publishAsNewUser();
    const revoked = await api.publishShare(token, buildUniqueSnapshot());
    const newest = await api.publishShare(token, buildUniqueSnapshot());
    await api.revokeShare(token, revoked.code);

    const shares = await api.listShares(token);

    expect(shares.map(share => share.code)).toEqual([newest.code, oldestCode]);
  });

  it('returns the same code for a repeated version', async () => {
    const {token, code} = await publishAsNewUser();

    expect(await api.publishShare(token, buildSnapshot())).toEqual({code});
  });

  describe('with 200 live shares', () => {
    let token;
    let earlierCode;

    beforeAll(async () => {
      ({token, code: earlierCode} = await publishAsNewUser());
      for (let shareCount = 1; shareCount < 200; shareCount++) {
        await api.publishShare(token, buildUniqueSnapshot());
      }
    });

    it('rejects another test as shareLimitReached', async () => {
      await expectErrorKind(
        api.publishShare(token, buildUniqueSnapshot()),
        'shareLimitReached',
      );
    });

    it("replaces a changed test's code", async () => {
      const test = {updatedAt: '2026-04-01T09:00:00.000Z'};

      const {code} = await api.publishShare(token, buildSnapshot({test}));

      expect(await api.getShare(token, code)).toMatchObject({snapshot: {test}});
      await expectErrorKind(api.getShare(token, earlierCode), 'notFound');
    });
  });

  it('ends the session of a deleted account', async () => {
    const {token} = await signIn();

    await api.deleteAccount(token);

    await expectErrorKind(api.listShares(token), 'unauthorized');
  });

  it('revokes the shares of a deleted account', async () => {
    const {token, code} = await publishAsNewUser();
    const recipient = await signIn();

    await api.deleteAccount(token);

    await expectErrorKind(api.getShare(recipient.token, code), 'notFound');
  });

  it('invalidates the pending sign-in code of a deleted account', async () => {
    const {token, email} = await signIn();
    const {code} = await requestCode(email);

    await api.deleteAccount(token);

    await expectErrorKind(api.verifySignInCode(email, code), 'unauthorized');
  });
});
