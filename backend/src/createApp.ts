import express, {type Express} from 'express';
import helmet from 'helmet';
import type {Pool} from 'pg';

import {createAuthRouter} from './auth/authRouter';
import {createMailer} from './auth/mailer';
import type {Config} from './config';
import {ClientError, sendErrorResponse} from './http/errors';
import {logRequests} from './logger';
import {createSharesRouter} from './shares/sharesRouter';

export function createApp(config: Config, pool: Pool): Express {
  const app = express();
  app.set('trust proxy', config.TRUST_PROXY_HOPS);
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
