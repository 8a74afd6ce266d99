import type {Pool} from 'pg';

import {RateLimit, type RefundQuota} from '../http/RateLimit';
import type {SignInScope} from './signInCodes';

const QUOTAS = {
  request: {windowMinutes: 15, perScope: 5, perEmail: 50, perAddress: 100},
  verify: {windowMinutes: 60, perScope: 10, perEmail: 100, perAddress: 500},
};

/** The rate limits of one sign-in action. */
export class SignInLimit {
  private readonly addressLimit: RateLimit;
  private readonly scopeLimit: RateLimit;
  private readonly emailLimit: RateLimit;

  constructor(pool: Pool, action: keyof typeof QUOTAS) {
    const {windowMinutes, perScope, perEmail, perAddress} = QUOTAS[action];
    const createLimit = (keyName: string, maxCount: number): RateLimit =>
      new RateLimit(pool, {
        name: `${action}-${keyName}`,
        maxCount,
        windowMinutes,
      });
    this.addressLimit = createLimit('address', perAddress);
    this.scopeLimit = createLimit('scope', perScope);
    this.emailLimit = createLimit('email', perEmail);
  }

  /** Counts the action in every limit, or throws a 429 and counts it in none. */
  async consumeQuota({
    email,
    clientAddress,
  }: SignInScope): Promise<RefundQuota> {
    const refunds: RefundQuota[] = [];
    const refundAll: RefundQuota = () =>
      Promise.all(refunds.map(refundQuota => refundQuota()));
    try {
      // The scope comes first, so one client's excess requests never reach the counters that it shares.
      refunds.push(
        await this.scopeLimit.consumeQuota(`${email} ${clientAddress}`),
      );
      refunds.push(await this.emailLimit.consumeQuota(email));
      refunds.push(await this.addressLimit.consumeQuota(clientAddress));
    } catch (error) {
      await refundAll();
      throw error;
    }
    return refundAll;
  }
}
