import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

/** The database of `npm run dev`. Tests create their own databases on the same server. */
export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || `postgres://${userInfo().username}@127.0.0.1:5432/runeside`;

const CONNECTION_TIMEOUT_MS = 3000;

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Connects to the `postgres` database of the server at `databaseUrl`. */
async function withAdminClient(
  databaseUrl: string,
  runQueries: (client: Client) => Promise<unknown>,
): Promise<void> {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await runQueries(client);
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return withAdminClient(databaseUrl, async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) await client.query(`create database ${escapeIdentifier(name)}`);
  });
}

export interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

/** Creates an empty database for a test or a benchmark. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `runeside_test_${randomUUID().replaceAll('-', '')}`;
  const url = replaceDatabaseName(DEV_DATABASE_URL, name);
  await createDatabaseIfMissing(url);
  return {
    url,
    drop: () =>
      withAdminClient(url, (client) => client.query(`drop database ${name} with (force)`)),
  };
}
