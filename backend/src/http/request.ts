import type {Request} from 'express';
import {ipKeyGenerator} from 'express-rate-limit';
import type {z} from 'zod';

import {ClientError} from './errors';

/** Throws a 400 that names the first invalid field of the body. */
export function parseBody<Body>(
  request: Request,
  schema: z.ZodType<Body>,
): Body {
  const result = schema.safeParse(request.body);
  if (!result.success) {
    const [{path, message}] = result.error.issues;
    throw new ClientError(
      'invalid',
      `${['body', ...path].join('.')}: ${message}`,
    );
  }
  return result.data;
}

/** Returns the client's IPv4 address, or its IPv6 /56 subnet, since one client controls a whole subnet. */
export function getClientAddress(request: Request): string {
  if (request.ip === undefined) {
    throw new ClientError('invalid', 'connection is closed');
  }
  return ipKeyGenerator(request.ip);
}
