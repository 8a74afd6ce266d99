import {randomInt, scrypt} from 'node:crypto';
import {promisify} from 'node:util';
import type {Pool} from 'pg';

import {
  MAX_SIGN_IN_CODE_ATTEMPTS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '../../../src/domain/sharing/signInCode';

/** Each scope has its own code and attempts, so another client can neither replace nor exhaust them. */
export interface SignInScope {
  email: string;
  clientAddress: string;
}

const HASH_LENGTH_BYTES = 32;

/** The attempts of the client address $2 at one code. */
const ATTEMPT_COUNT_SQL = 'coalesce((attempt_counts ->> $2::text)::integer, 0)';

/** Matches the codes of the email $1 that the client address $2 can still redeem. */
const IS_REDEEMABLE_SQL = `email = $1 AND NOT used AND expires_at > now()
  AND ${ATTEMPT_COUNT_SQL} < ${MAX_SIGN_IN_CODE_ATTEMPTS}`;

const deriveKey = promisify<string, string, number, Buffer>(scrypt);

/** Uses scrypt, since a fast hash of six digits is reversed by trying every code. */
function hashSignInCode(email: string, code: string): Promise<Buffer> {
  return deriveKey(code, email, HASH_LENGTH_BYTES);
}

export function generateSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
}

/** Replaces any earlier code of `scope`. */
export async function storeSignInCode(
  pool: Pool,
  scope: SignInScope,
  code: string,
): Promise<void> {
  const codeHash = await hashSignInCode(scope.email, code);
  await pool.query(
    `INSERT INTO sign_in_codes (email, client_address, code_hash, expires_at)
     VALUES ($1, $2, $3, now() + make_interval(mins => $4))
     ON CONFLICT (email, client_address) DO UPDATE
     SET code_hash = excluded.code_hash, expires_at = excluded.expires_at,
         attempt_counts = '{}', used = false`,
    [scope.email, scope.clientAddress, codeHash, SIGN_IN_CODE_LIFETIME_MINUTES],
  );
}

/** Returns the addresses that requested the codes which `scope` can redeem: its own first, then the newest. */
async function listRequesterAddresses(
  pool: Pool,
  {email, clientAddress}: SignInScope,
): Promise<string[]> {
  const {rows} = await pool.query<{address: string}>(
    `SELECT client_address AS address FROM sign_in_codes WHERE ${IS_REDEEMABLE_SQL}
     ORDER BY client_address = $2 DESC, expires_at DESC`,
    [email, clientAddress],
  );
  return rows.map(row => row.address);
}

/** One statement counts and compares, so the row lock serialises concurrent attempts. */
async function attemptRedemption(
  pool: Pool,
  {email, clientAddress}: SignInScope,
  requesterAddress: string,
  codeHash: Buffer,
): Promise<boolean> {
  const {rows} = await pool.query<{used: boolean}>(
    `UPDATE sign_in_codes
     SET used = (code_hash = $4),
         attempt_counts = attempt_counts || jsonb_build_object($2::text, ${ATTEMPT_COUNT_SQL} + 1)
     WHERE ${IS_REDEEMABLE_SQL} AND client_address = $3
     RETURNING used`,
    [email, clientAddress, requesterAddress, codeHash],
  );
  return rows.at(0)?.used ?? false;
}

/**
 * Returns whether `code` is a valid code of `scope.email`, and marks it used if so. Each comparison
 * calls `consumeQuota`, so requesting codes from many addresses gives a guesser no advantage.
 */
export async function redeemSignInCode(
  pool: Pool,
  scope: SignInScope,
  code: string,
  consumeQuota: () => Promise<unknown>,
): Promise<boolean> {
  // The first comparison is counted in advance, so that a refused request computes no hash.
  await consumeQuota();
  const codeHash = await hashSignInCode(scope.email, code);
  const requesterAddresses = await listRequesterAddresses(pool, scope);
  for (const [index, requesterAddress] of requesterAddresses.entries()) {
    if (index > 0) {
      await consumeQuota();
    }
    if (await attemptRedemption(pool, scope, requesterAddress, codeHash)) {
      return true;
    }
  }
  return false;
}
