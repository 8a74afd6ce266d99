import type {Pool} from 'pg';

import {RateLimit} from '../http/RateLimit';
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

  /** The email limit comes last, so one client's rejected requests cannot exhaust it. */
  async consumeQuota({email, clientAddress}: SignInScope): Promise<void> {
    await this.addressLimit.consumeQuota(clientAddress);
    await this.scopeLimit.consumeQuota(`${email} ${clientAddress}`);
    await this.emailLimit.consumeQuota(email);
  }
}
