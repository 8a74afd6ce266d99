import {createHash} from 'node:crypto';
import type {Pool} from 'pg';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';

import {ClientError} from './errors';

interface RateLimitOptions {
  /** Unique among all limits. */
  name: string;
  maxCount: number;
  windowMinutes: number;
}

/** Keeps email and client addresses out of the `rate_limits` table. */
function hashKey(key: string): string {
  return createHash('sha256').update(key).digest('base64url');
}

function buildRateLimitError({msBeforeNext}: RateLimiterRes): ClientError {
  const retryAfterSeconds = Math.ceil(msBeforeNext / 1000);
  return new ClientError(
    'rateLimited',
    `rate limit exceeded, retry after ${retryAfterSeconds} s`,
    {'Retry-After': String(retryAfterSeconds)},
  );
}

/** A fixed-window counter per key, stored in PostgreSQL so that all instances share it. */
export class RateLimit {
  private readonly limiter: RateLimiterPostgres;

  constructor(pool: Pool, {name, maxCount, windowMinutes}: RateLimitOptions) {
    this.limiter = new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: maxCount,
      duration: windowMinutes * 60,
    });
  }

  /** Increments the count of `key` atomically, or throws a 429 if it would exceed `maxCount`. */
  async consumeQuota(key: string): Promise<void> {
    try {
      await this.limiter.consume(hashKey(key));
    } catch (rejection) {
      if (rejection instanceof RateLimiterRes) {
        await this.refundQuota(key);
        throw buildRateLimitError(rejection);
      }
      throw rejection;
    }
  }

  /** Decrements the count of `key`. */
  async refundQuota(key: string): Promise<void> {
    await this.limiter.reward(hashKey(key));
  }

  /** Throws a 429 if the count of `key` has reached `maxCount`. */
  async checkQuota(key: string): Promise<void> {
    const usage = await this.limiter.get(hashKey(key));
    if (usage?.remainingPoints === 0) {
      throw buildRateLimitError(usage);
    }
  }
}
