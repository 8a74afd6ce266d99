import {randomInt} from 'node:crypto';
import type {Pool} from 'pg';

import {MAX_LIVE_SHARES} from '../../../src/domain/sharing/protocol';
import {generateShareCode} from '../../../src/domain/sharing/shareCode';
import type {Snapshot} from '../../../src/domain/snapshot/snapshotSchema';
import {lockAccount} from '../auth/lockAccount';
import {runTransaction} from '../database/pool';
import {ClientError} from '../http/errors';
import {countLiveShares, insertShare} from './shareQueries';

const MAX_COLLISION_RETRIES = 3;

/** Stores `snapshot` and returns its new share code. */
export function publishShare(
  pool: Pool,
  ownerId: string,
  snapshot: Snapshot,
): Promise<string> {
  return runTransaction(pool, async client => {
    // The lock keeps concurrent requests from exceeding MAX_LIVE_SHARES.
    await lockAccount(client, ownerId);
    if ((await countLiveShares(client, ownerId)) >= MAX_LIVE_SHARES) {
      throw new ClientError(
        'shareLimitReached',
        `account has ${MAX_LIVE_SHARES} live shares`,
      );
    }
    for (
      let retryCount = 0;
      retryCount <= MAX_COLLISION_RETRIES;
      retryCount++
    ) {
      const code = generateShareCode(randomInt);
      if (await insertShare(client, ownerId, code, snapshot)) {
        return code;
      }
    }
    throw new ClientError(
      'conflict',
      `share code collided after ${MAX_COLLISION_RETRIES} retries`,
    );
  });
}
