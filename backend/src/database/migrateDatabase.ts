import path from 'node:path';
import {runner} from 'node-pg-migrate';

import {logger} from '../logger';
import {CONNECTION_TIMEOUT_MS} from './pool';

/** Applies pending migrations. Instances that start together wait for each other. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runner({
    databaseUrl: {
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    },
    dir: path.join(__dirname, '../../migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    logger,
  });
}
