import type {ArenaSize} from '../../domain/arena/arenaLayout';
import type {ClientErrorKind} from '../../domain/sharing/protocol';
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
  publishShare(token: string, snapshot: Snapshot): Promise<{code: string}>;
  getShare(token: string, code: string): Promise<Share>;
  /** Resolves to the account's live shares, newest first. */
  listShares(token: string): Promise<ShareSummary[]>;
  revokeShare(token: string, code: string): Promise<void>;
}

/** `offline` is a timeout, no connection, a 5xx or a response that is not from the backend. */
export type ShareApiErrorKind = ClientErrorKind | 'offline';

export class ShareApiError extends Error {
  readonly kind: ShareApiErrorKind;

  constructor(kind: ShareApiErrorKind, message = `request failed: ${kind}`) {
    super(message);
    this.name = 'ShareApiError';
    this.kind = kind;
  }
}
