import {spawn} from 'node:child_process';
import path from 'node:path';

import {waitUntil} from './waitUntil';

const BACKEND_DIRECTORY = path.join(__dirname, '../..');
const LISTENING_LOG_PATTERN = /"port":(\d+),"msg":"listening"/;
const START_TIMEOUT_MS = 45000;

export type Environment = Record<string, string>;

export interface BackendProcess {
  url: string;
  /** Returns everything that the process has written to stdout and stderr. */
  getLogs(): string;
  /** Sends SIGTERM and resolves to the exit code. */
  stop(): Promise<number | null>;
}

/** Runs `npm start` on a free loopback port. Rejects with its logs if it exits first. */
export async function startBackendProcess(
  environment: Environment,
): Promise<BackendProcess> {
  const child = spawn('npm', ['start', '--silent'], {
    cwd: BACKEND_DIRECTORY,
    // Every optional variable is set, so that backend/.env has no effect.
    env: {
      ...process.env,
      NODE_ENV: 'production',
      HOST: '127.0.0.1',
      PORT: '0',
      TRUST_PROXY_HOPS: '0',
      ...environment,
    },
  });
  let logs = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', chunk => (logs += chunk));
  }
  let hasExited = false;
  const exitCode = new Promise<number | null>(resolve =>
    child.on('close', code => {
      hasExited = true;
      resolve(code);
    }),
  );

  function findPort(): string | undefined {
    if (hasExited) {
      throw new Error(`backend exited with code ${child.exitCode}: ${logs}`);
    }
    return LISTENING_LOG_PATTERN.exec(logs)?.[1];
  }

  function stop(): Promise<number | null> {
    child.kill('SIGTERM');
    return exitCode;
  }

  try {
    const port = await waitUntil(
      'the backend listens',
      findPort,
      START_TIMEOUT_MS,
    );
    return {url: `http://127.0.0.1:${port}`, getLogs: () => logs, stop};
  } catch (error) {
    await stop();
    throw error;
  }
}
