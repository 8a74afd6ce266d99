import {randomInt} from 'node:crypto';
import type {Pool} from 'pg';

import {MAX_LIVE_SHARES} from '../../../src/domain/sharing/protocol';
import {generateShareCode} from '../../../src/domain/sharing/shareCode';
import type {Snapshot} from '../../../src/domain/snapshot/snapshotSchema';
import {ClientError} from '../http/errors';
import {insertShare} from './shareQueries';

const MAX_COLLISION_RETRIES = 3;

/** Stores `snapshot` and returns its new share code. */
export async function publishShare(
  pool: Pool,
  ownerId: string,
  snapshot: Snapshot,
): Promise<string> {
  for (let retryCount = 0; retryCount <= MAX_COLLISION_RETRIES; retryCount++) {
    const code = generateShareCode(randomInt);
    const result = await insertShare(pool, ownerId, code, snapshot);
    if (result.isInserted) {
      return code;
    }
    if (result.previousShareCount === null) {
      throw new ClientError('unauthorized', 'account is deleted');
    }
    if (result.previousShareCount >= MAX_LIVE_SHARES) {
      throw new ClientError(
        'shareLimitReached',
        `account has ${MAX_LIVE_SHARES} live shares`,
      );
    }
  }
  throw new ClientError(
    'conflict',
    `share code collided after ${MAX_COLLISION_RETRIES} retries`,
  );
}
