import {randomInt, scrypt} from 'node:crypto';
import {promisify} from 'node:util';
import type {Pool} from 'pg';

import {
  MAX_SIGN_IN_CODE_ATTEMPTS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '../../../src/domain/sharing/signInCode';

/** A code belongs to one scope, so another client can neither guess nor invalidate it. */
export interface SignInScope {
  email: string;
  clientAddress: string;
}

const HASH_LENGTH_BYTES = 32;

const deriveKey = promisify<string, string, number, Buffer>(scrypt);

/** Uses scrypt, since a fast hash of six digits is reversed by trying every code. */
function hashSignInCode(
  {email, clientAddress}: SignInScope,
  code: string,
): Promise<Buffer> {
  return deriveKey(code, `${email} ${clientAddress}`, HASH_LENGTH_BYTES);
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
  const codeHash = await hashSignInCode(scope, code);
  await pool.query(
    `INSERT INTO sign_in_codes (email, client_address, code_hash, expires_at)
     VALUES ($1, $2, $3, now() + make_interval(mins => $4))
     ON CONFLICT (email, client_address) DO UPDATE
     SET code_hash = excluded.code_hash, expires_at = excluded.expires_at,
         attempt_count = 0, used = false`,
    [scope.email, scope.clientAddress, codeHash, SIGN_IN_CODE_LIFETIME_MINUTES],
  );
}

/**
 * Returns whether `code` is the valid code of `scope`, and marks it used if so.
 * One statement counts and compares, so the row lock serialises concurrent attempts.
 */
export async function redeemSignInCode(
  pool: Pool,
  scope: SignInScope,
  code: string,
): Promise<boolean> {
  const codeHash = await hashSignInCode(scope, code);
  const {rows} = await pool.query<{used: boolean}>(
    `UPDATE sign_in_codes
     SET attempt_count = attempt_count + 1, used = (code_hash = $3)
     WHERE email = $1 AND client_address = $2
       AND NOT used AND attempt_count < $4 AND expires_at > now()
     RETURNING used`,
    [scope.email, scope.clientAddress, codeHash, MAX_SIGN_IN_CODE_ATTEMPTS],
  );
  return rows.at(0)?.used ?? false;
}
