import {Router, type Request, type Response} from 'express';
import type {Pool} from 'pg';

import {MAX_REQUEST_BODY_BYTES} from '../../../src/domain/sharing/protocol';
import {parseShareCode} from '../../../src/domain/sharing/shareCode';
import {snapshotSchema} from '../../../src/domain/snapshot/snapshotSchema';
import {requireSession} from '../auth/requireSession';
import {ClientError} from '../http/errors';
import {readJsonBody} from '../http/readJsonBody';
import {getClientAddress, parseBody} from '../http/request';
import {EnumerationLimit, type Requester} from './EnumerationLimit';
import {publishShare} from './publishShare';
import {
  findShareJson,
  isShareLive,
  listLiveShares,
  revokeShare,
} from './shareQueries';

function getRequester(request: Request, response: Response): Requester {
  return {
    accountId: response.locals.session.accountId,
    clientAddress: getClientAddress(request),
  };
}

function throwNotFound(): never {
  throw new ClientError('notFound', 'share code is unknown or revoked');
}

export function createSharesRouter(pool: Pool): Router {
  const router = Router();
  const authenticate = requireSession(pool);
  const enumerationLimit = new EnumerationLimit(pool);

  router.post(
    '/shares',
    authenticate,
    readJsonBody(MAX_REQUEST_BODY_BYTES),
    async (request, response) => {
      const snapshot = parseBody(request, snapshotSchema);
      const code = await publishShare(pool, {
        ownerId: response.locals.session.accountId,
        snapshot,
        replaces: request.query.replace === 'true',
      });
      response.status(201).json({code});
    },
  );

  router.get('/shares', authenticate, async (_request, response) => {
    const {accountId} = response.locals.session;
    response.json(await listLiveShares(pool, accountId));
  });

  router.get('/shares/:code', authenticate, async (request, response) => {
    const requester = getRequester(request, response);
    const shareJson = await enumerationLimit.runAttempt(requester, async () => {
      const code = parseShareCode(request.params.code) ?? throwNotFound();
      return (await findShareJson(pool, code)) ?? throwNotFound();
    });
    // Concurrent guesses all pass the first check before any of them is counted.
    await enumerationLimit.checkQuota(requester);
    response.type('json').send(shareJson);
  });

  router.delete('/shares/:code', authenticate, async (request, response) => {
    const requester = getRequester(request, response);
    const code = parseShareCode(request.params.code);
    // An owner can always stop sharing: the limit applies to other codes only.
    if (code && (await revokeShare(pool, requester.accountId, code))) {
      response.status(204).end();
      return;
    }
    await enumerationLimit.runAttempt(requester, async () => {
      if (code && (await isShareLive(pool, code))) {
        throw new ClientError('forbidden', 'share belongs to another account');
      }
      throwNotFound();
    });
  });

  return router;
}
