import { runner } from 'node-pg-migrate';
import pg from 'pg';

import { logger } from '../logging/logger';
import { resolveBackendPath } from '../paths';
import { CONNECTION_TIMEOUT_MS } from './database';
import { createUnavailableError } from './driver-errors';

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: unknown) => {
    throw createUnavailableError(error);
  });
  try {
    await runner({
      dbClient: client,
      dir: resolveBackendPath('migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      // Servers that start together take turns instead of failing.
      advisoryLockMode: 'wait',
      log: message => logger.debug(message),
    });
  } finally {
    await client.end();
  }
}
