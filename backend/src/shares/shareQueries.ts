import type {Pool, PoolClient} from 'pg';

import {MAX_LIVE_SHARES} from '../../../src/domain/sharing/protocol';
import type {Snapshot} from '../../../src/domain/snapshot/snapshotSchema';

interface ShareSummaryRow {
  code: string;
  testId: string;
  testUpdatedAt: string;
  name: string;
  arenaSize: string;
  stepCount: number;
  createdAt: Date;
}

export interface Publication {
  ownerId: string;
  snapshot: Snapshot;
  /** Leaves the snapshot's test with one live share, reusing one of the same version. */
  replaces: boolean;
}

type InsertResult =
  | {code: string; failure: null}
  | {code: null; failure: 'accountDeleted' | 'limitReached' | 'codeCollided'};

/** Runs the SQL function `publish_share`, which is atomic and takes one round trip. */
export async function insertShare(
  pool: Pool,
  code: string,
  {ownerId, snapshot, replaces}: Publication,
): Promise<InsertResult> {
  const {schemaVersion, test, steps} = snapshot;
  const {rows} = await pool.query<InsertResult>(
    `SELECT live_code AS code, failure
     FROM publish_share($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)`,
    [
      code,
      ownerId,
      JSON.stringify(snapshot),
      JSON.stringify(test.id),
      JSON.stringify(test.name),
      test.updatedAt,
      test.arenaSize,
      steps.length,
      schemaVersion,
      replaces,
      MAX_LIVE_SHARES,
    ],
  );
  return rows[0];
}

/** Returns the response body for a live share. PostgreSQL builds it, so the snapshot is not parsed again. */
export async function findShareJson(
  pool: Pool,
  code: string,
): Promise<string | undefined> {
  const {rows} = await pool.query<{shareJson: string}>(
    `SELECT json_build_object(
       'name', test_name, 'arenaSize', arena_size, 'stepCount', step_count,
       'schemaVersion', schema_version, 'snapshot', test_snapshot
     )::text AS "shareJson"
     FROM shares WHERE code = $1 AND NOT revoked`,
    [code],
  );
  return rows.at(0)?.shareJson;
}

export async function isShareLive(pool: Pool, code: string): Promise<boolean> {
  const {rowCount} = await pool.query(
    'SELECT FROM shares WHERE code = $1 AND NOT revoked',
    [code],
  );
  return rowCount === 1;
}

export async function listLiveShares(
  pool: Pool,
  ownerId: string,
): Promise<ShareSummaryRow[]> {
  const {rows} = await pool.query<ShareSummaryRow>(
    `SELECT code, test_id AS "testId", test_updated_at AS "testUpdatedAt",
            test_name AS name, arena_size AS "arenaSize",
            step_count AS "stepCount", created_at AS "createdAt"
     FROM shares WHERE owner_id = $1 ORDER BY created_at DESC`,
    [ownerId],
  );
  return rows;
}

/** Returns false if `ownerId` has no live share with `code`. */
export async function revokeShare(
  pool: Pool,
  ownerId: string,
  code: string,
): Promise<boolean> {
  const {rowCount} = await pool.query(
    'SELECT revoke_share(code) FROM shares WHERE owner_id = $1 AND code = $2',
    [ownerId, code],
  );
  return rowCount === 1;
}

export async function revokeAllShares(
  client: PoolClient,
  ownerId: string,
): Promise<void> {
  await client.query(
    'SELECT revoke_share(code) FROM shares WHERE owner_id = $1',
    [ownerId],
  );
}
