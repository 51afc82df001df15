import { runner } from 'node-pg-migrate';

import { logger } from '../logging/logger';
import { resolveBackendPath } from '../paths';

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runner({
    databaseUrl,
    dir: resolveBackendPath('migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    // Servers that start together take turns instead of failing.
    advisoryLockMode: 'wait',
    log: message => logger.debug(message),
  });
}
