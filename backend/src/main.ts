import { startServer } from './create-server';
import { logger } from './logging/logger';
import { createProductionDependencies } from './production-dependencies';
import { runMain } from './run-main';
import { loadEnvironment } from './settings/environment';
import { parseSettings } from './settings/settings';

await runMain(async () => {
  const settings = parseSettings(loadEnvironment());
  if (!settings.PUBLIC_URL) {
    throw new Error('Invalid settings. PUBLIC_URL: must be set, since share links start with it');
  }
  const url = await startServer(createProductionDependencies(settings));
  logger.info(`listening on ${url}`);
});
