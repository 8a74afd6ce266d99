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

interface InsertResult {
  isInserted: boolean;
  /** The owner's live shares before the insert, or null if the account is deleted. */
  previousShareCount: number | null;
}

const REVOKE_OWNED_SHARES_SQL = `
  UPDATE shares
  SET revoked = true, owner_id = NULL, test_snapshot = NULL, test_id = NULL,
      test_name = NULL, test_updated_at = NULL, arena_size = NULL, step_count = NULL
  WHERE owner_id = $1`;

/** Stores nothing if `code` has been issued before, or the owner is deleted or has `MAX_LIVE_SHARES`. */
export async function insertShare(
  pool: Pool,
  ownerId: string,
  code: string,
  snapshot: Snapshot,
): Promise<InsertResult> {
  const {schemaVersion, test, steps} = snapshot;
  const {rows} = await pool.query<InsertResult>(
    `WITH owner AS (SELECT lock_and_count_shares($2) AS share_count),
     inserted AS (
       INSERT INTO shares (code, owner_id, test_snapshot, test_id, test_name,
                           test_updated_at, arena_size, step_count, schema_version)
       SELECT $1, $2, $3, $4, $5, $6, $7, $8, $9 FROM owner WHERE share_count < $10
       ON CONFLICT (code) DO NOTHING
       RETURNING code
     )
     SELECT EXISTS (SELECT FROM inserted) AS "isInserted",
            share_count AS "previousShareCount"
     FROM owner`,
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
    `${REVOKE_OWNED_SHARES_SQL} AND code = $2`,
    [ownerId, code],
  );
  return rowCount === 1;
}

export async function revokeAllShares(
  client: PoolClient,
  ownerId: string,
): Promise<void> {
  await client.query(REVOKE_OWNED_SHARES_SQL, [ownerId]);
}
