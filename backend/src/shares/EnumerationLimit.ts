import type {Pool} from 'pg';

import {ClientError} from '../http/errors';
import {RateLimit} from '../http/RateLimit';

export interface Requester {
  accountId: string;
  clientAddress: string;
}

/** Limits failed look-ups and revokes together, so that share codes cannot be enumerated. */
export class EnumerationLimit {
  private readonly accountLimit: RateLimit;
  private readonly addressLimit: RateLimit;

  constructor(pool: Pool) {
    this.accountLimit = new RateLimit(pool, {
      name: 'share-failure-account',
      maxCount: 20,
      windowMinutes: 60,
    });
    this.addressLimit = new RateLimit(pool, {
      name: 'share-failure-address',
      maxCount: 200,
      windowMinutes: 60,
    });
  }

  /** Throws a 429 if `requester` has reached either limit. */
  async checkQuota({accountId, clientAddress}: Requester): Promise<void> {
    await Promise.all([
      this.accountLimit.checkQuota(accountId),
      this.addressLimit.checkQuota(clientAddress),
    ]);
  }

  /** Runs `operation` if `requester` has quota, and counts a `ClientError` from it as a failure. */
  async runAttempt<Result>(
    requester: Requester,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    await this.checkQuota(requester);
    try {
      return await operation();
    } catch (error) {
      if (error instanceof ClientError) {
        // The account limit comes first, so one account cannot exhaust its network's quota.
        await this.accountLimit.consumeQuota(requester.accountId);
        await this.addressLimit.consumeQuota(requester.clientAddress);
      }
      throw error;
    }
  }
}
