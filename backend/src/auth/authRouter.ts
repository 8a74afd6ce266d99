import {Router} from 'express';
import type {Pool} from 'pg';
import {z} from 'zod';

import {parseEmail} from '../../../src/domain/sharing/email';
import {
  parseSignInCode,
  SIGN_IN_CODE_LENGTH,
} from '../../../src/domain/sharing/signInCode';
import {ClientError} from '../http/errors';
import {readJsonBody} from '../http/readJsonBody';
import {getClientAddress, parseBody} from '../http/request';
import {deleteAccount} from './deleteAccount';
import type {Mailer} from './mailer';
import {requireSession} from './requireSession';
import {createSession, deleteSession} from './sessions';
import {
  generateSignInCode,
  redeemSignInCode,
  storeSignInCode,
} from './signInCodes';
import {SignInLimit} from './SignInLimit';

const MAX_BODY_BYTES = 4096;
const MAX_FIELD_LENGTH = 500;

const fieldSchema = z.string().max(MAX_FIELD_LENGTH);

const requestBodySchema = z.object({
  email: fieldSchema
    .transform(parseEmail)
    .pipe(z.string('expected an email address')),
});

const verifyBodySchema = requestBodySchema.extend({
  code: fieldSchema
    .transform(parseSignInCode)
    .pipe(z.string(`expected ${SIGN_IN_CODE_LENGTH} digits`)),
});

export function createAuthRouter(pool: Pool, mailer: Mailer): Router {
  const router = Router();
  const readBody = readJsonBody(MAX_BODY_BYTES);
  const requestLimit = new SignInLimit(pool, 'request');
  const verifyLimit = new SignInLimit(pool, 'verify');

  router.post('/auth/request', readBody, async (request, response) => {
    const {email} = parseBody(request, requestBodySchema);
    const scope = {email, clientAddress: getClientAddress(request)};
    const refundQuota = await requestLimit.consumeQuota(scope);
    const code = generateSignInCode();
    try {
      // Sending first keeps the previous code valid when a resend fails.
      await mailer.sendSignInCode(email, code);
      await storeSignInCode(pool, scope, code);
    } catch (error) {
      await refundQuota();
      throw error;
    }
    response.status(204).end();
  });

  router.post('/auth/verify', readBody, async (request, response) => {
    const {email, code} = parseBody(request, verifyBodySchema);
    const scope = {email, clientAddress: getClientAddress(request)};
    const isRedeemed = await redeemSignInCode(pool, scope, code, () =>
      verifyLimit.consumeQuota(scope),
    );
    if (!isRedeemed) {
      throw new ClientError('unauthorized', 'code is wrong or expired');
    }
    const {token, accountId} = await createSession(pool, email);
    response.json({token, userId: accountId, email});
  });

  router.post(
    '/auth/sign-out',
    requireSession(pool),
    async (_request, response) => {
      await deleteSession(pool, response.locals.session.token);
      response.status(204).end();
    },
  );

  router.delete(
    '/account',
    requireSession(pool),
    async (_request, response) => {
      await deleteAccount(pool, response.locals.session.accountId);
      response.status(204).end();
    },
  );

  return router;
}
