import {connectClient} from './createTestDatabase';
import {backend, runQuery} from './suiteBackend';
import type {TestClient} from './TestClient';
import {waitUntil} from './waitUntil';

/** Sends a publish whose transaction, in PostgreSQL's process `pid`, waits for a table lock until `releaseLock`. */
export async function startBlockedPublish(client: TestClient) {
  const lockHolder = await connectClient(backend.database.url);
  await lockHolder.query('BEGIN; LOCK TABLE shares');
  const response = Promise.resolve(client.postShare());
  const {pid} = await waitUntil('the publish waits for the lock', async () => {
    const [row] = await runQuery(
      `SELECT pid FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return row;
  });
  return {response, pid, releaseLock: () => lockHolder.end()};
}
