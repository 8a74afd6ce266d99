import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';

import type {Config} from './config';
import {createApp} from './createApp';
import {deleteExpiredRows} from './database/deleteExpiredRows';
import {migrateDatabase} from './database/migrateDatabase';
import {createPool} from './database/pool';
import {logger} from './logger';

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

interface RunningServer {
  port: number;
  /** Stops listening, lets requests in progress finish, and closes the database pool. */
  stop(): Promise<void>;
}

export async function startServer(config: Config): Promise<RunningServer> {
  await migrateDatabase(config.DATABASE_URL);
  const pool = createPool(config.DATABASE_URL);
  await deleteExpiredRows(pool);

  const server = createServer(createApp(config, pool));
  server.listen(config.PORT, config.HOST);
  await once(server, 'listening');

  const cleanupTimer = setInterval(() => {
    deleteExpiredRows(pool).catch(error =>
      logger.error(error, 'failed to delete expired rows'),
    );
  }, CLEANUP_INTERVAL_MS);

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      clearInterval(cleanupTimer);
      server.close();
      await once(server, 'close');
      await pool.end();
    },
  };
}
