import type {RequestHandler} from 'express';
import type {Pool} from 'pg';

import {ClientError} from '../http/errors';
import {findAccountId} from './sessions';

declare module 'express-serve-static-core' {
  interface Locals {
    /** Set by `requireSession`. */
    session: {token: string; accountId: string};
  }
}

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

/** Returns middleware that responds with 401 unless the request has a valid bearer token. */
export function requireSession(
  pool: Pool,
): RequestHandler<Record<string, string>> {
  return async (request, response, next) => {
    const token = request.get('Authorization')?.match(BEARER_PATTERN)?.[1];
    const accountId = token && (await findAccountId(pool, token));
    if (!accountId) {
      throw new ClientError(
        'unauthorized',
        'bearer token is missing, revoked or expired',
        {
          'WWW-Authenticate': 'Bearer',
        },
      );
    }
    response.locals.session = {token, accountId};
    next();
  };
}
