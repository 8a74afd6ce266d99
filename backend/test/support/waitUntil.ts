import {setTimeout as sleep} from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Polls `getValue` and resolves to its first truthy result. */
export async function waitUntil<Value>(
  description: string,
  getValue: () => Value | Promise<Value>,
  timeoutMs = 10000,
): Promise<NonNullable<Value>> {
  const deadlineMs = Date.now() + timeoutMs;
  do {
    const value = await getValue();
    if (value) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  } while (Date.now() < deadlineMs);
  throw new Error(
    `timeout of ${timeoutMs} ms exceeded while waiting until ${description}`,
  );
}
