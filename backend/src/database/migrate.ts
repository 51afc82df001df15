import { readdirSync } from 'node:fs';
import path from 'node:path';

import pg from 'pg';

import { logger } from '../logging/logger';
import { resolveBackendPath } from '../paths';
import { CONNECTION_TIMEOUT_MS } from './database';
import { createUnavailableError } from './driver-errors';

const MIGRATIONS_DIRECTORY = resolveBackendPath('migrations');
const MIGRATIONS_TABLE = 'migrations';
const UNDEFINED_TABLE = '42P01';

async function listAppliedMigrations(client: pg.Client): Promise<string[]> {
  try {
    const { rows } = await client.query<{ name: string }>(`SELECT name FROM ${MIGRATIONS_TABLE}`);
    return rows.map(row => row.name);
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE) {
      return [];
    }
    throw error;
  }
}

async function hasPendingMigrations(client: pg.Client): Promise<boolean> {
  const appliedNames = await listAppliedMigrations(client);
  return readdirSync(MIGRATIONS_DIRECTORY).some(
    fileName => !appliedNames.includes(path.parse(fileName).name),
  );
}

async function applyMigrations(client: pg.Client): Promise<void> {
  // The library is large, and most starts have nothing to apply.
  const { runner } = await import('node-pg-migrate');
  await runner({
    dbClient: client,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: MIGRATIONS_TABLE,
    singleTransaction: true,
    // Servers that start together take turns instead of failing.
    advisoryLockMode: 'wait',
    log: message => logger.debug(message),
  });
}

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: unknown) => {
    throw createUnavailableError(error);
  });
  try {
    if (await hasPendingMigrations(client)) {
      await applyMigrations(client);
    }
  } finally {
    await client.end();
  }
}
