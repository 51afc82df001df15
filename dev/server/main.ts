import { createServer } from '@duru/backend/create-server';
import { runMain } from '@duru/backend/run-main';
import { loadEnvironment } from '@duru/backend/settings/environment';

import { ensureDatabase, getDevDatabaseUrl } from './databases';
import { createDevDependencies } from './dev-dependencies';

await runMain(async () => {
  const environment = { ...loadEnvironment(), DATABASE_URL: getDevDatabaseUrl() };
  await ensureDatabase(environment.DATABASE_URL);
  const dependencies = createDevDependencies(environment);
  const app = await createServer(dependencies);
  app.enableShutdownHooks();
  await app.listen(dependencies.settings.PORT, dependencies.settings.HOST);

  const url = await app.getUrl();
  if (process.send) {
    // Started by `startServerProcess`: report the address, and never outlive the parent.
    process.send(url);
    process.once('disconnect', () => process.kill(process.pid));
  } else {
    console.log(`API: ${url}`);
  }
});
