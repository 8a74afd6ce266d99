import express, {type Express} from 'express';
import helmet from 'helmet';
import type {Pool} from 'pg';

import {createAuthRouter} from './auth/authRouter';
import {createMailer} from './auth/mailer';
import type {Config} from './config';
import {ClientError, sendErrorResponse} from './http/errors';
import {logRequests} from './logger';
import {createSharesRouter} from './shares/sharesRouter';

/** Express's names for 127.0.0.0/8 and ::1, and for 10.0.0.0/8, 172.16.0.0/12, 192.168.0.0/16 and fc00::/7. */
const PRIVATE_SUBNETS = ['loopback', 'uniquelocal'];

export function createApp(config: Config, pool: Pool): Express {
  const app = express();
  app.set('trust proxy', config.TRUST_PROXY_HOPS ?? PRIVATE_SUBNETS);
  app.disable('etag');
  app.use(logRequests, helmet(), (_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.get('/health', async (_request, response) => {
    await pool.query('SELECT 1');
    response.json({status: 'ok'});
  });
  app.use(
    createAuthRouter(pool, createMailer(config.SMTP_URL, config.MAIL_FROM)),
  );
  app.use(createSharesRouter(pool));

  app.use(() => {
    throw new ClientError('notFound', 'no route matches the method and path');
  });
  app.use(sendErrorResponse);
  return app;
}
