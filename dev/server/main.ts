import { startServer } from '@duru/backend/create-server';
import { runMain } from '@duru/backend/run-main';
import { loadEnvironment } from '@duru/backend/settings/environment';

import { ensureDatabase, getDevDatabaseUrl } from './databases';
import { createDevDependencies } from './dev-dependencies';

await runMain(async () => {
  const environment = { ...loadEnvironment(), DATABASE_URL: getDevDatabaseUrl() };
  await ensureDatabase(environment.DATABASE_URL);
  const url = await startServer(createDevDependencies(environment));
  if (process.send) {
    // Started by `startServerProcess`: report the address, and never outlive the parent.
    process.send(url);
    process.once('disconnect', () => process.kill(process.pid));
  } else {
    console.log(`API: ${url}`);
  }
});
