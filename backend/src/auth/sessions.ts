import {createHash, randomBytes} from 'node:crypto';
import type {Pool} from 'pg';

const TOKEN_LENGTH_BYTES = 32;
const SESSION_LIFETIME_DAYS = 90;

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Issues a token for the account of `email`, which is created on its first sign-in. */
export async function createSession(
  pool: Pool,
  email: string,
): Promise<{token: string; accountId: string}> {
  const token = randomBytes(TOKEN_LENGTH_BYTES).toString('base64url');
  // DO UPDATE, unlike DO NOTHING, returns the id of an existing account.
  const {rows} = await pool.query<{accountId: string}>(
    `WITH account AS (
       INSERT INTO accounts (email) VALUES ($1)
       ON CONFLICT (email) DO UPDATE SET email = excluded.email
       RETURNING id
     )
     INSERT INTO sessions (token_hash, account_id, expires_at)
     SELECT $2, id, now() + make_interval(days => $3) FROM account
     RETURNING account_id AS "accountId"`,
    [email, hashToken(token), SESSION_LIFETIME_DAYS],
  );
  return {token, accountId: rows[0].accountId};
}

/** Returns undefined if `token` is unknown, revoked or expired. */
export async function findAccountId(
  pool: Pool,
  token: string,
): Promise<string | undefined> {
  const {rows} = await pool.query<{accountId: string}>(
    `SELECT account_id AS "accountId" FROM sessions
     WHERE token_hash = $1 AND expires_at > now()`,
    [hashToken(token)],
  );
  return rows.at(0)?.accountId;
}

export async function deleteSession(pool: Pool, token: string): Promise<void> {
  await pool.query('DELETE FROM sessions WHERE token_hash = $1', [
    hashToken(token),
  ]);
}
