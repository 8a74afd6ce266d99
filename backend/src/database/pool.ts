import {Pool, type PoolClient} from 'pg';

import {logger} from '../logger';

export const CONNECTION_TIMEOUT_MS = 4000;

/** PostgreSQL cancels and rolls back the statement, so a request that got 500 has no later effect. */
const SERVER_TIMEOUT_MS = 4000;

/** Applies only when PostgreSQL does not respond at all. */
const CLIENT_TIMEOUT_MS = SERVER_TIMEOUT_MS + 1000;

export function createPool(databaseUrl: string): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: SERVER_TIMEOUT_MS,
    idle_in_transaction_session_timeout: SERVER_TIMEOUT_MS,
    query_timeout: CLIENT_TIMEOUT_MS,
  });
  // A lost connection emits `error` on the pool while it is idle, and only on
  // the client while it is checked out. Either ends the process if unhandled.
  pool.on('error', () => logger.warn('idle PostgreSQL connection discarded'));
  pool.on('connect', client =>
    client.on('error', error =>
      logger.warn(error, 'PostgreSQL connection lost'),
    ),
  );
  return pool;
}

export async function runTransaction<Result>(
  pool: Pool,
  runQueries: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await runQueries(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Releasing with an error closes the connection instead of reusing it.
    await client.query('ROLLBACK').then(
      () => client.release(),
      rollbackError => client.release(rollbackError),
    );
    throw error;
  }
}
