import {buildSnapshot} from '../../test/contract/buildSnapshot';
import {
  createSignedInClient,
  runQuery,
  setUpBackend,
} from './support/suiteBackend';

const NEW_SNAPSHOT = buildSnapshot({
  test: {updatedAt: '2026-04-01T09:00:00.000Z'},
});

setUpBackend();

let owner;
let earlierCode;

beforeEach(async () => {
  owner = await createSignedInClient();
  earlierCode = await owner.publishShare();
});

function replaceShare(client = owner) {
  return client.sendRequest('post', '/shares?replace=true', NEW_SNAPSHOT);
}

async function listLiveCodes() {
  return (await owner.listShares()).body.map(share => share.code);
}

it('gives 8 concurrent requests one code', async () => {
  const responses = await Promise.all(
    Array.from({length: 8}, () => replaceShare()),
  );

  const codes = new Set(responses.map(({body}) => body.code));
  expect([...codes]).toEqual(await listLiveCodes());
  expect(codes.size).toBe(1);
});

it('revokes every earlier share of the test', async () => {
  await owner.publishShare();

  const {body} = await replaceShare();

  expect(await listLiveCodes()).toEqual([body.code]);
});

it("keeps another account's share of the same test id", async () => {
  await replaceShare(await createSignedInClient()).expect(201);

  expect(await listLiveCodes()).toEqual([earlierCode]);
});

it.each([
  ['insert', 'revoked'],
  ['revoke', 'NOT revoked'],
])('keeps only the earlier code when the %s fails', async (_step, check) => {
  await runQuery(
    `ALTER TABLE shares ADD CONSTRAINT failure CHECK (${check}) NOT VALID`,
  );

  const {status} = await replaceShare();
  await runQuery('ALTER TABLE shares DROP CONSTRAINT failure');

  expect(status).toBe(500);
  expect(await listLiveCodes()).toEqual([earlierCode]);
});

it('keeps the earlier code without the replace parameter', async () => {
  const code = await owner.publishShare(NEW_SNAPSHOT);

  expect(await listLiveCodes()).toEqual([code, earlierCode]);
});
