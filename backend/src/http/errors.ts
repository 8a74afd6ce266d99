import type {ErrorRequestHandler} from 'express';

import {
  ERROR_STATUSES,
  type ErrorKind,
} from '../../../src/domain/sharing/protocol';

/** An error that is sent as a 4xx response. */
export class ClientError extends Error {
  constructor(
    readonly kind: Exclude<ErrorKind, 'internal'>,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

/** Express and its body parser report a malformed request as an error with a 4xx `status`. */
function convertExpressError({
  status = 500,
  limit,
}: {
  status?: number;
  limit?: number;
}): ClientError | undefined {
  if (status === ERROR_STATUSES.tooLarge) {
    return new ClientError('tooLarge', `body exceeds ${limit} bytes`);
  }
  return status < 500
    ? new ClientError('invalid', 'URL or JSON body is malformed')
    : undefined;
}

export const sendErrorResponse: ErrorRequestHandler = (
  error,
  _request,
  response,
  _next,
) => {
  const clientError =
    error instanceof ClientError ? error : convertExpressError(error);
  if (clientError) {
    response
      .status(ERROR_STATUSES[clientError.kind])
      .set(clientError.headers)
      .json({error: clientError.kind, message: clientError.message});
    return;
  }
  // pino-http adds `response.err` to the request's log entry.
  response.err = error;
  response
    .status(ERROR_STATUSES.internal)
    .json({error: 'internal', message: 'internal server error'});
};
