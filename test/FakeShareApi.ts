import {parseEmail} from '../src/domain/sharing/email';
import {
  findErrorKind,
  MAX_LIVE_SHARES,
  REQUEST_TIMEOUT_MS,
} from '../src/domain/sharing/protocol';
import {
  generateShareCode,
  parseShareCode,
} from '../src/domain/sharing/shareCode';
import {
  MAX_SIGN_IN_CODE_ATTEMPTS,
  parseSignInCode,
} from '../src/domain/sharing/signInCode';
import {
  SNAPSHOT_SCHEMA_VERSION,
  snapshotSchema,
  type Snapshot,
} from '../src/domain/snapshot/snapshotSchema';
import {
  ShareApiError,
  type Session,
  type Share,
  type ShareApi,
  type ShareSummary,
} from '../src/services/shareApi/types';

const RETRY_AFTER_SECONDS = 15 * 60;

/** A number is an HTTP status. `timeout` rejects after `REQUEST_TIMEOUT_MS`, the others at once. */
type Failure = 'timeout' | 'offline' | number;
type Method = keyof ShareApi;

interface ShareInput {
  snapshot: unknown;
  schemaVersion?: number;
  code?: string;
  ownerId?: string;
}

interface StoredShare {
  ownerId?: string;
  summary: ShareSummary;
  schemaVersion: number;
  snapshotJson: string;
}

function requireValid<Value>(value: Value | undefined): Value {
  if (value === undefined) {
    throw new ShareApiError('invalid');
  }
  return value;
}

/** An in-memory `ShareApi` without expiry or rate limits. It imports nothing from Node or Jest, so the preview can use it. */
export class FakeShareApi implements ShareApi {
  private readonly signInCode: string;
  private readonly failures = new Map<Method | 'all', Failure>();
  private readonly remainingAttemptsByEmail = new Map<string, number>();
  private readonly userIdsByEmail = new Map<string, string>();
  private readonly issuedCodes = new Set<string>();
  private sessions: Session[] = [];
  /** Newest first. */
  private liveShares: StoredShare[] = [];
  private nextId = 1;

  /** `signInCode` is the code that every `requestSignInCode` issues. */
  constructor({signInCode}: {signInCode: string}) {
    this.signInCode = signInCode;
  }

  /** Makes `method`, or every method, fail until `clearFailures`. */
  setFailure(failure: Failure, method?: Method): void {
    this.failures.set(method ?? 'all', failure);
  }

  clearFailures(): void {
    this.failures.clear();
  }

  /** Signs `email` in without a sign-in code. */
  createSession(email: string): Session {
    const userId = this.userIdsByEmail.get(email) ?? `user-${this.nextId++}`;
    const session = {token: `token-${this.nextId++}`, userId, email};
    this.userIdsByEmail.set(email, userId);
    this.sessions.push(session);
    return {...session};
  }

  expireSessions(): void {
    this.sessions = [];
  }

  /** Stores `snapshot` even if it is invalid, and returns the share code. */
  insertShare({
    snapshot,
    schemaVersion = SNAPSHOT_SCHEMA_VERSION,
    code = this.generateUnusedCode(),
    ownerId,
  }: ShareInput): string {
    const {test, steps} = (snapshot ?? {}) as Partial<Snapshot>;
    const createdAt = new Date().toISOString();
    this.issuedCodes.add(code);
    this.liveShares.unshift({
      ownerId,
      schemaVersion,
      snapshotJson: JSON.stringify(snapshot ?? null),
      summary: {
        code,
        testId: test?.id ?? '',
        testUpdatedAt: test?.updatedAt ?? createdAt,
        name: test?.name ?? '',
        arenaSize: test?.arenaSize ?? 'large',
        stepCount: steps?.length ?? 0,
        createdAt,
      },
    });
    return code;
  }

  async checkHealth(): Promise<void> {
    await this.applyFailure('checkHealth');
  }

  async requestSignInCode(email: string): Promise<void> {
    await this.applyFailure('requestSignInCode');
    this.remainingAttemptsByEmail.set(
      requireValid(parseEmail(email)),
      MAX_SIGN_IN_CODE_ATTEMPTS,
    );
  }

  async verifySignInCode(
    emailText: string,
    codeText: string,
  ): Promise<Session> {
    await this.applyFailure('verifySignInCode');
    const email = requireValid(parseEmail(emailText));
    const code = requireValid(parseSignInCode(codeText));
    const remainingAttempts = this.remainingAttemptsByEmail.get(email) ?? 0;
    if (remainingAttempts <= 0 || code !== this.signInCode) {
      this.remainingAttemptsByEmail.set(email, remainingAttempts - 1);
      throw new ShareApiError('unauthorized');
    }
    this.remainingAttemptsByEmail.delete(email);
    return this.createSession(email);
  }

  async signOut(token: string): Promise<void> {
    await this.applyFailure('signOut');
    this.requireSession(token);
    this.sessions = this.sessions.filter(session => session.token !== token);
  }

  async deleteAccount(token: string): Promise<void> {
    await this.applyFailure('deleteAccount');
    const {userId, email} = this.requireSession(token);
    this.userIdsByEmail.delete(email);
    this.remainingAttemptsByEmail.delete(email);
    this.sessions = this.sessions.filter(session => session.userId !== userId);
    this.liveShares = this.liveShares.filter(share => share.ownerId !== userId);
  }

  async publishShare(
    token: string,
    snapshot: Snapshot,
  ): Promise<{code: string}> {
    await this.applyFailure('publishShare');
    const ownerId = this.requireSession(token).userId;
    const parsedSnapshot = requireValid(
      snapshotSchema.safeParse(snapshot).data,
    );
    const {id, updatedAt} = parsedSnapshot.test;
    const ownedShares = this.getOwnedShares(ownerId);
    const earlierShares = ownedShares.filter(
      ({summary}) => summary.testId === id,
    );
    if (ownedShares.length - earlierShares.length >= MAX_LIVE_SHARES) {
      throw new ShareApiError('shareLimitReached');
    }
    const currentShare = earlierShares.find(
      ({summary}) => summary.testUpdatedAt === updatedAt,
    );
    this.liveShares = this.liveShares.filter(
      share => share === currentShare || !earlierShares.includes(share),
    );
    if (currentShare) {
      return {code: currentShare.summary.code};
    }
    const {schemaVersion} = parsedSnapshot;
    return {
      code: this.insertShare({
        snapshot: parsedSnapshot,
        schemaVersion,
        ownerId,
      }),
    };
  }

  async getShare(token: string, code: string): Promise<Share> {
    await this.applyFailure('getShare');
    this.requireSession(token);
    const {summary, schemaVersion, snapshotJson} = this.requireShare(code);
    return {
      name: summary.name,
      arenaSize: summary.arenaSize,
      stepCount: summary.stepCount,
      schemaVersion,
      snapshot: JSON.parse(snapshotJson),
    };
  }

  async listShares(token: string): Promise<ShareSummary[]> {
    await this.applyFailure('listShares');
    const {userId} = this.requireSession(token);
    return this.getOwnedShares(userId).map(share => ({...share.summary}));
  }

  async revokeShare(token: string, code: string): Promise<void> {
    await this.applyFailure('revokeShare');
    const {userId} = this.requireSession(token);
    const revokedShare = this.requireShare(code);
    if (revokedShare.ownerId !== userId) {
      throw new ShareApiError('forbidden');
    }
    this.liveShares = this.liveShares.filter(share => share !== revokedShare);
  }

  private async applyFailure(method: Method): Promise<void> {
    const failure = this.failures.get(method) ?? this.failures.get('all');
    if (failure === undefined) {
      return;
    }
    if (typeof failure === 'number') {
      throw new ShareApiError(
        findErrorKind(failure) ?? 'offline',
        `status ${failure}`,
        RETRY_AFTER_SECONDS,
      );
    }
    if (failure === 'timeout') {
      await new Promise<void>(resolve =>
        setTimeout(resolve, REQUEST_TIMEOUT_MS),
      );
    }
    throw new ShareApiError('offline');
  }

  private requireSession(token: string): Session {
    const session = this.sessions.find(candidate => candidate.token === token);
    if (!session) {
      throw new ShareApiError('unauthorized');
    }
    return session;
  }

  private requireShare(codeText: string): StoredShare {
    const code = parseShareCode(codeText);
    const share = this.liveShares.find(({summary}) => summary.code === code);
    if (!share) {
      throw new ShareApiError('notFound');
    }
    return share;
  }

  private getOwnedShares(ownerId: string): StoredShare[] {
    return this.liveShares.filter(share => share.ownerId === ownerId);
  }

  private generateUnusedCode(): string {
    const code = generateShareCode(max => Math.floor(Math.random() * max));
    return this.issuedCodes.has(code) ? this.generateUnusedCode() : code;
  }
}
