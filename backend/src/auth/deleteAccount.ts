import type {Pool} from 'pg';

import {runTransaction} from '../database/pool';
import {revokeAllShares} from '../shares/shareQueries';

/** Revokes the account's shares, and deletes it with its sessions and sign-in codes. */
export function deleteAccount(pool: Pool, accountId: string): Promise<void> {
  return runTransaction(pool, async client => {
    // The lock keeps a concurrent publish from adding a share after the revoke.
    await client.query('SELECT FROM accounts WHERE id = $1 FOR UPDATE', [
      accountId,
    ]);
    await revokeAllShares(client, accountId);
    await client.query(
      `WITH account AS (DELETE FROM accounts WHERE id = $1 RETURNING email)
       DELETE FROM sign_in_codes WHERE email = (SELECT email FROM account)`,
      [accountId],
    );
  });
}
