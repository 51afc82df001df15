import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import { loadEnvironment } from '@duru/backend/settings/environment';
import pg from 'pg';

const UNDEFINED_DATABASE = '3D000';

export function getDevDatabaseUrl(): string {
  const { DATABASE_URL, PGUSER = userInfo().username } = loadEnvironment();
  return DATABASE_URL || `postgres://${encodeURIComponent(PGUSER)}@127.0.0.1:5432/duru_dev`;
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

export async function executeSql(
  databaseUrl: string,
  sql: string,
  values?: unknown[],
): Promise<unknown[]> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    return (await client.query<object>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeSql(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNDEFINED_DATABASE)) {
      throw error;
    }
    await executeSql(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `CREATE DATABASE ${getQuotedDatabaseName(databaseUrl)} ENCODING 'UTF8' TEMPLATE template0`,
    );
  }
}

export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot reach PostgreSQL (${message || code}). Start it, or set DATABASE_URL to its address.`,
      { cause: error },
    );
  }
}

/** Creates an empty database on the dev database's server, for one test suite or benchmark. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    getDevDatabaseUrl(),
    `duru_test_${randomBytes(6).toString('hex')}`,
  );
  await ensureDatabase(databaseUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await executeSql(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `DROP DATABASE ${getQuotedDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}
