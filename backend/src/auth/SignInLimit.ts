import type {Pool} from 'pg';

import {RateLimit} from '../http/RateLimit';
import type {SignInScope} from './signInCodes';

const QUOTAS = {
  request: {windowMinutes: 15, perScope: 5, perEmail: 50, perAddress: 100},
  verify: {windowMinutes: 60, perScope: 10, perEmail: 100, perAddress: 500},
};

interface Counter {
  limit: RateLimit;
  key: string;
}

async function refundCounters(counters: Counter[]): Promise<void> {
  await Promise.all(counters.map(({limit, key}) => limit.refundQuota(key)));
}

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
  async consumeQuota(scope: SignInScope): Promise<void> {
    const consumedCounters: Counter[] = [];
    try {
      for (const counter of this.listCounters(scope)) {
        await counter.limit.consumeQuota(counter.key);
        consumedCounters.push(counter);
      }
    } catch (error) {
      await refundCounters(consumedCounters);
      throw error;
    }
  }

  refundQuota(scope: SignInScope): Promise<void> {
    return refundCounters(this.listCounters(scope));
  }

  /** The scope comes first, so one client's excess requests never reach the counters that it shares. */
  private listCounters({email, clientAddress}: SignInScope): Counter[] {
    return [
      {limit: this.scopeLimit, key: `${email} ${clientAddress}`},
      {limit: this.emailLimit, key: email},
      {limit: this.addressLimit, key: clientAddress},
    ];
  }
}
