import {randomInt} from 'node:crypto';
import type {Pool} from 'pg';

import {MAX_LIVE_SHARES} from '../../../src/domain/sharing/protocol';
import {generateShareCode} from '../../../src/domain/sharing/shareCode';
import {ClientError} from '../http/errors';
import {insertShare, type Publication} from './shareQueries';

const MAX_COLLISION_RETRIES = 3;

/** Stores `publication` and returns its share code. */
export async function publishShare(
  pool: Pool,
  publication: Publication,
): Promise<string> {
  for (let retryCount = 0; retryCount <= MAX_COLLISION_RETRIES; retryCount++) {
    const {code, failure} = await insertShare(
      pool,
      generateShareCode(randomInt),
      publication,
    );
    if (failure === null) {
      return code;
    }
    if (failure === 'accountDeleted') {
      throw new ClientError('unauthorized', 'account is deleted');
    }
    if (failure === 'limitReached') {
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
