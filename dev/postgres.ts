import {randomBytes} from 'node:crypto';
import os from 'node:os';
import {Client, escapeIdentifier, type QueryResult} from 'pg';

export function getDevDatabaseUrl(): string {
  return (
    process.env.DATABASE_URL ??
    `postgres://${os.userInfo().username}@127.0.0.1:5432/stublight_dev`
  );
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function queryMaintenanceDatabase(
  databaseUrl: string,
  sql: string,
  parameters: string[] = [],
): Promise<QueryResult> {
  const client = new Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${error.message || error.code}). Start the server or set DATABASE_URL.`,
    );
  });
  try {
    return await client.query(sql, parameters);
  } finally {
    await client.end();
  }
}

export async function ensureDatabaseExists(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const {rowCount} = await queryMaintenanceDatabase(
    databaseUrl,
    'select from pg_database where datname = $1',
    [databaseName],
  );
  if (rowCount === 0) {
    await queryMaintenanceDatabase(
      databaseUrl,
      `create database ${escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
    );
  }
}

/** Creates an empty database on the development server and returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    getDevDatabaseUrl(),
    `stublight_test_${randomBytes(6).toString('hex')}`,
  );
  await ensureDatabaseExists(databaseUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await queryMaintenanceDatabase(
    databaseUrl,
    `drop database ${escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
  );
}
