import {createHash, randomBytes} from 'node:crypto';
import {readdir, readFile} from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {subDays} from 'date-fns';
import {Client, escapeIdentifier, escapeLiteral, type Pool} from 'pg';
import {MIGRATIONS_DIRECTORY} from '../server/src/paths';
import {getBundledPlacesVersion} from '../server/src/places/dataset/loadBundledPlaces';
import {openSeededPool} from '../server/src/places/dataset/openSeededPool';

const TEMPLATE_NAME_PREFIX = 'stublight_template_';
const TEMPLATE_RETENTION_DAYS = 1;

export function getDevDatabaseUrl(): string {
  return (
    process.env.DATABASE_URL ??
    `postgres://${os.userInfo().username}@127.0.0.1:5432/stublight_dev`
  );
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Any advisory lock that `runQueries` takes is released when it ends. */
async function runOnMaintenanceDatabase(
  databaseUrl: string,
  runQueries: (client: Client) => Promise<unknown>,
): Promise<void> {
  const client = new Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${error.message || error.code}). Start the server or set DATABASE_URL.`,
    );
  });
  try {
    await runQueries(client);
  } finally {
    await client.end();
  }
}

export function ensureDatabaseExists(databaseUrl: string): Promise<void> {
  return runOnMaintenanceDatabase(databaseUrl, client =>
    lockAndCreateDatabase(client, getDatabaseName(databaseUrl)),
  );
}

/** Takes the session's advisory lock on `databaseName`, then creates the database if it is missing. */
async function lockAndCreateDatabase(
  client: Client,
  databaseName: string,
): Promise<void> {
  await client.query('select pg_advisory_lock(hashtext($1))', [databaseName]);
  const {rowCount} = await client.query(
    'select from pg_database where datname = $1',
    [databaseName],
  );
  if (rowCount === 0) {
    await client.query(
      `create database ${escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
    );
  }
}

/** Returns a pool on the development database, which it creates, migrates and seeds with places as needed. */
export async function openDevPool(): Promise<Pool> {
  await ensureDatabaseExists(getDevDatabaseUrl());
  return openSeededPool(getDevDatabaseUrl());
}

/** Hashes the template's content and its role, since only its owner can clone a database. */
async function getTemplateName(): Promise<string> {
  const hash = createHash('sha256')
    .update(new URL(getDevDatabaseUrl()).username)
    .update(await getBundledPlacesVersion());
  for (const fileName of (await readdir(MIGRATIONS_DIRECTORY)).sort()) {
    hash
      .update(fileName)
      .update(await readFile(path.join(MIGRATIONS_DIRECTORY, fileName)));
  }
  return TEMPLATE_NAME_PREFIX + hash.digest('hex').slice(0, 12);
}

/** A template's comment is the time of its last use. Another checkout locks one that it is using. */
async function dropUnusedTemplates(client: Client): Promise<void> {
  const {rows} = await client.query<{name: string; isLockAcquired: boolean}>(
    `select datname as name, pg_try_advisory_lock(hashtext(datname)) as "isLockAcquired"
     from pg_database
     where starts_with(datname, $1) and pg_get_userbyid(datdba) = current_user
       and shobj_description(oid, 'pg_database') < $2`,
    [
      TEMPLATE_NAME_PREFIX,
      subDays(Date.now(), TEMPLATE_RETENTION_DAYS).toISOString(),
    ],
  );
  for (const {name} of rows.filter(row => row.isLockAcquired)) {
    await client.query(`drop database if exists ${escapeIdentifier(name)}`);
  }
}

/**
 * Creates a migrated database with the bundled places, and returns its URL.
 * Loading the places is slow, so it clones a template that later runs reuse.
 */
export async function createTemporaryDatabase(): Promise<string> {
  const serverUrl = getDevDatabaseUrl();
  const templateName = await getTemplateName();
  const databaseName = `stublight_test_${randomBytes(6).toString('hex')}`;
  await runOnMaintenanceDatabase(serverUrl, async client => {
    await lockAndCreateDatabase(client, templateName);
    await client.query(
      `comment on database ${templateName} is ${escapeLiteral(new Date().toISOString())}`,
    );
    const pool = await openSeededPool(
      replaceDatabaseName(serverUrl, templateName),
    );
    await pool.end();
    await client.query(
      `create database ${databaseName} template ${templateName}`,
    );
    await dropUnusedTemplates(client);
  });
  return replaceDatabaseName(serverUrl, databaseName);
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runOnMaintenanceDatabase(databaseUrl, client =>
    client.query(
      `drop database ${escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
    ),
  );
}
