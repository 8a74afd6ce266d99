export const MAX_LIVE_SHARES = 200;
export const MAX_REQUEST_BODY_BYTES = 2 * 1024 * 1024;

/** The time that the app waits for a complete response. */
export const REQUEST_TIMEOUT_MS = 10000;

/** The HTTP status for each value of `error` in the body of an error response. */
export const ERROR_STATUSES = {
  /** The email, sign-in code or snapshot is malformed. */
  invalid: 400,
  /** The token or the sign-in code is wrong or has expired. */
  unauthorized: 401,
  /** The share belongs to another account. */
  forbidden: 403,
  /** The share code is unknown or revoked. */
  notFound: 404,
  /** Every generated share code collided. */
  conflict: 409,
  /** The request body exceeds the limit of its route. */
  tooLarge: 413,
  /** The account has `MAX_LIVE_SHARES` live shares. */
  shareLimitReached: 422,
  rateLimited: 429,
  /** The database or the SMTP server failed. */
  internal: 500,
} as const;

export type ErrorKind = keyof typeof ERROR_STATUSES;

export function findErrorKind(status: number): ErrorKind | undefined {
  const kinds = Object.keys(ERROR_STATUSES) as ErrorKind[];
  return kinds.find(kind => ERROR_STATUSES[kind] === status);
}
