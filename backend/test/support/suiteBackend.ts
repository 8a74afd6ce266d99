import {startTestBackend, type TestBackend} from '../startTestBackend';
import {TestClient, type ClientOptions} from './TestClient';

/** The backend of the current test file, set by `setUpBackend`. */
export let backend: TestBackend;

/** Runs one backend for the test file. It trusts `X-Forwarded-For`, so clients can differ in address. */
export function setUpBackend() {
  beforeAll(async () => {
    backend = await startTestBackend({TRUST_PROXY_HOPS: '1'});
  });
  afterAll(() => backend?.stop());
}

export function createClient(options?: ClientOptions) {
  return new TestClient(backend, options);
}

export function createSignedInClient(options?: ClientOptions) {
  return createClient(options).signIn();
}

export function runQuery(sql: string, values?: unknown[]) {
  return backend.database.runQuery(sql, values);
}

/** Simulates the passing of `interval`, such as '10 minutes', by moving every stored expiry earlier. */
export async function advanceTime(interval: string) {
  await runQuery(
    `WITH codes AS (UPDATE sign_in_codes SET expires_at = expires_at - $1::interval),
          tokens AS (UPDATE sessions SET expires_at = expires_at - $1::interval)
     UPDATE rate_limits SET expire = expire - 1000 * extract(epoch FROM $1::interval)`,
    [interval],
  );
}
