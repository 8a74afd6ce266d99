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

/** Decrements the count that one `consumeQuota` call incremented. */
export type RefundQuota = () => Promise<unknown>;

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
  private readonly pool: Pool;
  private readonly limiter: RateLimiterPostgres;

  constructor(pool: Pool, {name, maxCount, windowMinutes}: RateLimitOptions) {
    this.pool = pool;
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
  async consumeQuota(key: string): Promise<RefundQuota> {
    try {
      return this.createRefund(key, await this.limiter.consume(hashKey(key)));
    } catch (rejection) {
      if (rejection instanceof RateLimiterRes) {
        const refundQuota = this.createRefund(key, rejection);
        await refundQuota();
        throw buildRateLimitError(rejection);
      }
      throw rejection;
    }
  }

  /** Throws a 429 if the count of `key` has reached `maxCount`. */
  async checkQuota(key: string): Promise<void> {
    const usage = await this.limiter.get(hashKey(key));
    if (usage?.remainingPoints === 0) {
      throw buildRateLimitError(usage);
    }
  }

  /** The refund applies to the window of `usage` alone. The library's `reward` would add quota to the next one. */
  private createRefund(key: string, usage: RateLimiterRes): RefundQuota {
    const windowEndMs = Date.now() + usage.msBeforeNext;
    return () =>
      this.pool.query(
        'UPDATE rate_limits SET points = points - 1 WHERE key = $1 AND expire <= $2',
        [this.limiter.getKey(hashKey(key)), windowEndMs],
      );
  }
}
