import {createSnapshot} from '../../src/domain/snapshot/convertSnapshot';
import {buildLargestTest} from '../../test/contract/buildLargestTest';
import {buildSnapshot} from '../../test/contract/buildSnapshot';
import {createSignedInClient, setUpBackend} from './support/suiteBackend';

const INVALID_RESPONSE = {
  status: 400,
  type: 'application/json',
  body: {error: 'invalid', message: expect.any(String)},
};

setUpBackend();

let client;

/** Returns marks in the order that takes longest to normalise. */
function buildCombiningMarks(length) {
  return '\u0301'.repeat(length / 2) + '\u0316'.repeat(length / 2);
}

beforeAll(async () => {
  client = await createSignedInClient();
});

describe("users' text", () => {
  it.each([
    'O\'Neill\'s "best" test',
    "'); DROP TABLE shares; --",
    '🐴 Kür 👩‍👩‍👧',
    'Выездка 馬場馬術 ترويض',
    '<b>Novice</b> &amp; more',
    ' back\\slash \\u0000 $1\n',
    'NUL \0 inside',
    'lone high \ud83d surrogate',
    'lone low \udc34 surrogate',
  ])('returns %j unchanged', async text => {
    const snapshot = buildSnapshot({
      test: {id: text, name: text, notes: text},
      step: {testId: text, text, notes: text},
    });

    const code = await client.publishShare(snapshot);

    expect((await client.getShare(code)).body).toMatchObject({
      name: text,
      snapshot,
    });
    expect((await client.listShares()).body[0]).toMatchObject({
      name: text,
      testId: text,
    });
  });
});

describe('an invalid request', () => {
  it.each(['', '{"test":', 'null', '[]', '{}', '{"a":"\0"}'])(
    'gets 400 for the body %j',
    async body => {
      expect(await client.postShare(body)).toMatchObject(INVALID_RESPONSE);
    },
  );

  it.each([
    ['Content-Type', 'text/plain'],
    ['Content-Type', 'application/json; charset=latin1'],
    ['Content-Encoding', 'gzip'],
  ])('gets 400 for the wrong header %s: %s', async (name, value) => {
    const response = await client
      .postShare(JSON.stringify(buildSnapshot()))
      .set(name, value);

    expect(response).toMatchObject(INVALID_RESPONSE);
  });

  it('gets a message that names the invalid field', async () => {
    const {body} = await client.postShare(
      buildSnapshot({test: {name: 'x'.repeat(81)}}),
    );

    expect(body.message).toBe('body.test.name: expected at most 80 characters');
  });

  it.each([
    ['600,000 objects', JSON.stringify(Array(600000).fill({}))],
    ['300,000 strings', JSON.stringify(Array(300000).fill('ab'))],
    [
      '120,000 one-letter keys',
      JSON.stringify(Array(40000).fill({a: 1, b: 1, c: 1})),
    ],
    ['a million nested arrays', '['.repeat(1e6) + ']'.repeat(1e6)],
  ])('is refused before parsing for %s', async (_description, json) => {
    const {body} = await client.postShare(json);

    expect(body.message).toBe(
      'body: expected at most 90000 objects, arrays and strings',
    );
  });

  it.each([
    ['/auth/request', 'email'],
    ['/auth/verify', 'email'],
    ['/auth/verify', 'code'],
  ])('is refused at %s for the length of its %s', async (path, field) => {
    const {body} = await client.sendRequest('post', path, {
      email: client.email,
      [field]: buildCombiningMarks(502),
    });

    expect(body.message).toMatch(`body.${field}: Too big`);
  });

  it('gets 400 for a lone surrogate in the URL', async () => {
    expect(await client.getShare('%ED%A0%80')).toMatchObject(INVALID_RESPONSE);
  });

  it('gets 404 as JSON for an unknown route', async () => {
    expect(await client.sendRequest('get', '/accounts')).toMatchObject({
      status: 404,
      body: {error: 'notFound'},
    });
  });
});

describe('the body size limit', () => {
  it('responds to a snapshot over 2 MB with 413', async () => {
    const body = {padding: 'x'.repeat(2 * 1024 * 1024)};

    expect(await client.postShare(body)).toMatchObject({
      status: 413,
      body: {error: 'tooLarge'},
    });
  });

  it.each(['/auth/request', '/auth/verify'])(
    'responds to 400,000 combining marks at %s with 413',
    async path => {
      const body = {email: buildCombiningMarks(400000)};

      expect(await client.sendRequest('post', path, body)).toMatchObject({
        status: 413,
        body: {error: 'tooLarge', message: 'body exceeds 4096 bytes'},
      });
    },
  );

  it('does not count the brackets inside a string', async () => {
    const body = {...buildSnapshot(), padding: `"${'['.repeat(100000)}`};

    expect((await client.postShare(body)).status).toBe(201);
  });

  it('accepts a test that is at every limit', async () => {
    const snapshot = createSnapshot(
      buildLargestTest(),
      step => step.typedText ?? '',
    );

    expect((await client.postShare(snapshot)).status).toBe(201);
  });
});
