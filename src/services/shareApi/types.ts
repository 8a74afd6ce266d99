import type {ArenaSize} from '../../domain/arena/arenaLayout';
import type {Snapshot} from '../../domain/snapshot/snapshotSchema';

export interface Session {
  token: string;
  userId: string;
  email: string;
}

interface ShareDetails {
  name: string;
  arenaSize: ArenaSize;
  stepCount: number;
}

export interface Share extends ShareDetails {
  schemaVersion: number;
  /** Not validated: check `schemaVersion`, then parse with `snapshotSchema`. */
  snapshot: unknown;
}

/** One of the signed-in account's live shares. */
export interface ShareSummary extends ShareDetails {
  code: string;
  /** `test.id` of the published snapshot. */
  testId: string;
  /** `test.updatedAt` of the published snapshot, unchanged. */
  testUpdatedAt: string;
  createdAt: string;
}

/** The sharing backend. Every method rejects with a `ShareApiError`. */
export interface ShareApi {
  checkHealth(): Promise<void>;
  requestSignInCode(email: string): Promise<void>;
  verifySignInCode(email: string, code: string): Promise<Session>;
  signOut(token: string): Promise<void>;
  deleteAccount(token: string): Promise<void>;
  publishShare(token: string, snapshot: Snapshot): Promise<{code: string}>;
  getShare(token: string, code: string): Promise<Share>;
  /** Resolves to the account's live shares, newest first. */
  listShares(token: string): Promise<ShareSummary[]>;
  revokeShare(token: string, code: string): Promise<void>;
}

export type ShareApiErrorKind =
  /** A timeout, no connection, a 5xx or a reply that is not from the backend. */
  | 'offline'
  /** 400: the email, sign-in code or snapshot is malformed. */
  | 'invalid'
  /** 401: the token or the sign-in code is wrong or has expired. */
  | 'unauthorized'
  /** 403: the share belongs to another account. */
  | 'forbidden'
  /** 404: the share code is unknown or revoked. */
  | 'notFound'
  /** 409: every generated share code collided. */
  | 'conflict'
  /** 413: the request body exceeds 2 MB. */
  | 'tooLarge'
  /** 422: the account has `MAX_LIVE_SHARES` live shares. */
  | 'shareLimitReached'
  /** 429 */
  | 'rateLimited';

export class ShareApiError extends Error {
  readonly kind: ShareApiErrorKind;

  constructor(kind: ShareApiErrorKind, message = `request failed: ${kind}`) {
    super(message);
    this.name = 'ShareApiError';
    this.kind = kind;
  }
}
