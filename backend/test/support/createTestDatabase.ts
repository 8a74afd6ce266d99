import {randomBytes} from 'node:crypto';
import {Client, type QueryResultRow} from 'pg';

const SERVER_URL =
  process.env.DATABASE_URL ||
  'postgres://postgres:postgres@localhost:5432/postgres';
const CONNECTION_TIMEOUT_MS = 10000;

export interface TestDatabase {
  url: string;
  /** Runs `sql` on a new connection and resolves to its rows. */
  runQuery(sql: string, values?: unknown[]): Promise<QueryResultRow[]>;
  drop(): Promise<void>;
}

export async function connectClient(databaseUrl: string): Promise<Client> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch(error => {
    throw new Error(
      `PostgreSQL is a prerequisite, and connecting to ${client.host}:${client.port} failed ` +
        `(${error.message || error.code}). Start PostgreSQL, or set DATABASE_URL ` +
        'to a server and a role that can create databases.',
    );
  });
  return client;
}

async function runQuery(
  databaseUrl: string,
  sql: string,
  values?: unknown[],
): Promise<QueryResultRow[]> {
  const client = await connectClient(databaseUrl);
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database with a random name on the server at `DATABASE_URL`. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `wheeltrack_test_${randomBytes(8).toString('hex')}`;
  await runQuery(SERVER_URL, `CREATE DATABASE ${name}`);
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return {
    url: url.href,
    runQuery: (sql, values) => runQuery(url.href, sql, values),
    async drop() {
      await runQuery(SERVER_URL, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
