import type {Request, Response} from 'express';
import pino from 'pino';
import {pinoHttp} from 'pino-http';

const EMAIL_PATTERN = /[\w&'+=.-]{1,254}@[\w.-]+/g;

/** An SMTP server's reply often quotes the recipient. */
function redactEmails(text: string | undefined): string | undefined {
  return text?.replace(EMAIL_PATTERN, '[email]');
}

/** Omits the other properties, since those of a PostgreSQL error can hold row values. */
function serializeError({
  name,
  message,
  code,
  stack,
}: NodeJS.ErrnoException): object {
  return {
    name,
    message: redactEmails(message),
    code,
    stack: redactEmails(stack),
  };
}

export const logger = pino({serializers: {err: serializeError}});

/** Logs the route pattern only: URLs hold share codes and headers hold tokens. */
export const logRequests = pinoHttp<Request, Response>({
  logger,
  wrapSerializers: false,
  serializers: {
    err: serializeError,
    req: (request: Request) => ({id: request.id, method: request.method}),
    res: (response: Response) => ({
      route: response.req.route?.path,
      statusCode: response.statusCode,
    }),
  },
  customLogLevel: (_request, response) =>
    response.statusCode >= 500 ? 'error' : 'info',
});
