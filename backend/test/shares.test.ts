import {buildSnapshot} from '../../test/contract/buildSnapshot';
import {sendConcurrently} from './support/sendConcurrently';
import {
  createSignedInClient,
  runQuery,
  setUpBackend,
} from './support/suiteBackend';

setUpBackend();

let owner;
let recipient;

beforeAll(async () => {
  recipient = await createSignedInClient();
});

beforeEach(async () => {
  owner = await createSignedInClient();
});

async function getShareRow(code) {
  const [row] = await runQuery('SELECT * FROM shares WHERE code = $1', [code]);
  return row;
}

describe('POST /shares', () => {
  it('responds with 201 and a 6-character code', async () => {
    const {status, body} = await owner.postShare();

    expect(status).toBe(201);
    expect(body).toEqual({code: expect.stringMatching(/^[A-HJ-NP-Z2-9]{6}$/)});
  });

  it('does not store private fields', async () => {
    const test = {
      stage: 'learned',
      lastStudiedAt: '2026-03-03T07:00:00.000Z',
      importedFromCode: 'ABC234',
    };

    const code = await owner.publishShare(buildSnapshot({test}));

    expect((await getShareRow(code)).test_snapshot).toEqual(buildSnapshot());
  });
});

describe('the limit of 200 live shares', () => {
  function insertLiveShares(shareCount) {
    return runQuery(
      `INSERT INTO shares (code, owner_id, test_snapshot, schema_version)
       SELECT gen_random_uuid(), $1, '{}', 1 FROM generate_series(1, $2)`,
      [owner.userId, shareCount],
    );
  }

  it('responds with 422 and names the limit', async () => {
    await insertLiveShares(200);

    expect(await owner.postShare()).toMatchObject({
      status: 422,
      body: {
        error: 'shareLimitReached',
        message: expect.stringContaining('200'),
      },
    });
  });

  it('holds under concurrent publishes', async () => {
    await insertLiveShares(197);

    const statusCounts = await sendConcurrently(10, () => owner.postShare());

    expect(statusCounts).toEqual({201: 3, 422: 7});
  });

  it('does not count revoked shares', async () => {
    await insertLiveShares(199);
    await owner.revokeShare(await owner.publishShare());

    expect((await owner.postShare()).status).toBe(201);
  });
});

describe('GET /shares/:code', () => {
  it('responds with the preview fields and the snapshot, and no owner', async () => {
    const snapshot = buildSnapshot({
      test: {name: 'Novice 2', arenaSize: 'small'},
    });
    const code = await owner.publishShare(snapshot);

    const {status, body} = await recipient.getShare(code);

    expect(status).toBe(200);
    expect(body).toEqual({
      name: 'Novice 2',
      arenaSize: 'small',
      stepCount: 2,
      schemaVersion: 2,
      snapshot,
    });
  });

  it('forbids caching, so a revoke takes effect at once', async () => {
    const {headers} = await recipient.getShare(await owner.publishShare());

    expect(headers['cache-control']).toBe('no-store');
  });

  it('ignores case and hyphens in the code', async () => {
    const code = await owner.publishShare();

    const response = await recipient.getShare(
      [...code.toLowerCase()].join('-'),
    );

    expect(response.status).toBe(200);
  });

  it.each(['ZZZZZZ', 'ABC', 'ABC23%00'])(
    'responds with 404 to the code %s',
    async code => {
      expect(await recipient.getShare(code)).toMatchObject({
        status: 404,
        body: {error: 'notFound'},
      });
    },
  );

  it('responds to a revoked code as to an unknown one', async () => {
    const code = await owner.publishShare();
    const {status, text} = await recipient.getShare('ZZZZZZ');

    await owner.revokeShare(code);

    expect(await recipient.getShare(code)).toMatchObject({status, text});
  });
});

describe('GET /shares', () => {
  it('responds with summaries without snapshot or owner', async () => {
    const code = await owner.publishShare();

    const {status, body} = await owner.listShares();

    expect(status).toBe(200);
    expect(body).toEqual([
      {
        code,
        testId: 'test-1',
        testUpdatedAt: '2026-03-02T18:30:00.000Z',
        name: 'Level 1 Test A',
        arenaSize: 'large',
        stepCount: 2,
        createdAt: (await getShareRow(code)).created_at.toISOString(),
      },
    ]);
  });

  it("omits other accounts' shares", async () => {
    await owner.publishShare();

    expect((await recipient.listShares()).body).toEqual([]);
  });
});

describe('DELETE /shares/:code', () => {
  let code;

  beforeEach(async () => {
    code = await owner.publishShare();
  });

  it('responds with 204 to the owner', async () => {
    expect(await owner.revokeShare(code)).toMatchObject({
      status: 204,
      text: '',
    });
  });

  it('erases the snapshot and the owner', async () => {
    await owner.revokeShare(code);

    const row = await getShareRow(code);
    const keptColumns = Object.keys(row).filter(column => row[column] !== null);
    expect(keptColumns).toEqual([
      'code',
      'schema_version',
      'created_at',
      'revoked',
    ]);
  });

  it('responds with 403 to another user and keeps the share', async () => {
    expect(await recipient.revokeShare(code)).toMatchObject({
      status: 403,
      body: {error: 'forbidden'},
    });
    expect((await recipient.getShare(code)).status).toBe(200);
  });

  it('responds with 404 to an unknown code', async () => {
    expect((await owner.revokeShare('ZZZZZZ')).status).toBe(404);
  });

  it('responds with 404 to a revoked code', async () => {
    await owner.revokeShare(code);

    expect((await owner.revokeShare(code)).status).toBe(404);
  });
});

describe('share code collisions', () => {
  /** Makes the next `collisionCount` inserts use `code` instead of the generated code. */
  function forceCollisions(code, collisionCount) {
    return runQuery(`
      CREATE SEQUENCE insert_count;
      CREATE FUNCTION force_collision() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
          IF nextval('insert_count') <= ${collisionCount} THEN
            NEW.code := '${code}';
          END IF;
          RETURN NEW;
        END $$;
      CREATE TRIGGER force_collision BEFORE INSERT ON shares
        FOR EACH ROW EXECUTE FUNCTION force_collision()`);
  }

  afterEach(() =>
    runQuery(
      'DROP FUNCTION force_collision CASCADE; DROP SEQUENCE insert_count',
    ),
  );

  it('publishes on the third retry', async () => {
    await forceCollisions(await owner.publishShare(), 3);

    const code = await owner.publishShare(buildSnapshot({stepCount: 5}));

    expect((await owner.getShare(code)).body.stepCount).toBe(5);
  });

  it('responds with 409 when the third retry collides', async () => {
    await forceCollisions(await owner.publishShare(), 4);

    expect(await owner.postShare()).toMatchObject({
      status: 409,
      body: {error: 'conflict'},
    });
  });

  it('leaves the existing share unchanged', async () => {
    const code = await owner.publishShare();
    await forceCollisions(code, 1);

    await owner.publishShare(buildSnapshot({stepCount: 5}));

    expect((await owner.getShare(code)).body.snapshot).toEqual(buildSnapshot());
  });

  it('does not issue a revoked code again', async () => {
    const revokedCode = await owner.publishShare();
    await owner.revokeShare(revokedCode);
    await forceCollisions(revokedCode, 1);

    await owner.publishShare();

    expect((await owner.getShare(revokedCode)).status).toBe(404);
  });
});
