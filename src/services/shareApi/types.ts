import type {ArenaSize} from '../../domain/arena/arenaLayout';
import type {ErrorKind} from '../../domain/sharing/protocol';
import type {Snapshot} from '../../domain/snapshot/snapshotSchema';

export interface Session {
  token: string;
  userId: string;
  email: string;
}

export interface Share {
  name: string;
  /** A newer `schemaVersion` can have a size that is not an `ArenaSize`. */
  arenaSize: string;
  stepCount: number;
  schemaVersion: number;
  /** Not validated: check `schemaVersion`, then parse with `snapshotSchema`. */
  snapshot: unknown;
}

/** One of the signed-in account's live shares. */
export interface ShareSummary {
  code: string;
  /** `test.id` of the published snapshot. */
  testId: string;
  /** `test.updatedAt` of the published snapshot, unchanged. */
  testUpdatedAt: string;
  name: string;
  arenaSize: ArenaSize;
  stepCount: number;
  createdAt: string;
}

/** The sharing backend. Every method rejects with a `ShareApiError`. */
export interface ShareApi {
  checkHealth(): Promise<void>;
  requestSignInCode(email: string): Promise<void>;
  verifySignInCode(email: string, code: string): Promise<Session>;
  signOut(token: string): Promise<void>;
  deleteAccount(token: string): Promise<void>;
  /** Atomically replaces the live shares of the snapshot's test. Repeating a version resolves to the same code. */
  publishShare(token: string, snapshot: Snapshot): Promise<{code: string}>;
  getShare(token: string, code: string): Promise<Share>;
  /** Resolves to the account's live shares, newest first. */
  listShares(token: string): Promise<ShareSummary[]>;
  revokeShare(token: string, code: string): Promise<void>;
}

/** `offline` is a timeout, no connection or a response that is not from the backend. */
export type ShareApiErrorKind = ErrorKind | 'offline';

export class ShareApiError extends Error {
  readonly kind: ShareApiErrorKind;
  /** The time until a `rateLimited` request is accepted again. */
  readonly retryAfterSeconds: number;

  constructor(
    kind: ShareApiErrorKind,
    message = `request failed: ${kind}`,
    retryAfterSeconds = 0,
  ) {
    super(message);
    this.name = 'ShareApiError';
    this.kind = kind;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
