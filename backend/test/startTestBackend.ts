import {startSmtpServer} from '../../dev/server/smtpServer';
import {
  createTestDatabase,
  type TestDatabase,
} from './support/createTestDatabase';
import {
  startBackendProcess,
  type BackendProcess,
  type Environment,
} from './support/startBackendProcess';
import {waitUntil} from './support/waitUntil';

export interface TestBackend {
  url: string;
  database: TestDatabase;
  getLogs(): string;
  /** Resolves to the newest sign-in code mailed to `email`. Each mail is returned once. */
  waitForSignInCode(email: string): Promise<string>;
  /** Starts another backend process, by default on the same database and SMTP server. */
  startInstance(overrides?: Environment): Promise<BackendProcess>;
  /** Stops every backend process and the SMTP server, and drops the database. */
  stop(): Promise<void>;
}

/** Starts the backend as a child process, with a temporary database and a local SMTP server. */
export async function startTestBackend(
  environment: Environment = {},
): Promise<TestBackend> {
  const database = await createTestDatabase();
  const codesByEmail = new Map<string, string>();
  const smtpServer = await startSmtpServer(({to, signInCode}) =>
    codesByEmail.set(to, signInCode),
  );
  const instances: BackendProcess[] = [];

  async function waitForSignInCode(email: string): Promise<string> {
    const recipient = email.trim().toLowerCase();
    const code = await waitUntil(`${recipient} receives a sign-in code`, () =>
      codesByEmail.get(recipient),
    );
    codesByEmail.delete(recipient);
    return code;
  }

  async function startInstance(
    overrides: Environment = {},
  ): Promise<BackendProcess> {
    const instance = await startBackendProcess({
      DATABASE_URL: database.url,
      SMTP_URL: smtpServer.url,
      MAIL_FROM: 'Wheeltrack <sign-in@example.com>',
      ...environment,
      ...overrides,
    });
    instances.push(instance);
    return instance;
  }

  async function stop(): Promise<void> {
    await Promise.all(instances.map(instance => instance.stop()));
    await smtpServer.close();
    await database.drop();
  }

  try {
    const {url, getLogs} = await startInstance();
    return {url, database, getLogs, waitForSignInCode, startInstance, stop};
  } catch (error) {
    await stop();
    throw error;
  }
}
