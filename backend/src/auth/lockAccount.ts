import type {PoolClient} from 'pg';

import {ClientError} from '../http/errors';

/** Locks the account's row until the transaction ends. Throws a 401 if a concurrent request deleted it. */
export async function lockAccount(
  client: PoolClient,
  accountId: string,
): Promise<void> {
  const {rowCount} = await client.query(
    'SELECT FROM accounts WHERE id = $1 FOR UPDATE',
    [accountId],
  );
  if (rowCount === 0) {
    throw new ClientError('unauthorized', 'account is deleted');
  }
}
