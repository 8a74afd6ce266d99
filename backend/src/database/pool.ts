import {Pool, type PoolClient} from 'pg';

import {logger} from '../logger';

export const CONNECTION_TIMEOUT_MS = 4000;
const QUERY_TIMEOUT_MS = 5000;

export function createPool(databaseUrl: string): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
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
