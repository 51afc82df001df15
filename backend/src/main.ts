import { createServer } from './create-server';
import { logger } from './logging/logger';
import { createProductionDependencies } from './production-dependencies';
import { runMain } from './run-main';
import { loadEnvironment } from './settings/environment';
import { parseSettings } from './settings/settings';

await runMain(async () => {
  const settings = parseSettings(loadEnvironment());
  const app = await createServer(createProductionDependencies(settings));
  app.enableShutdownHooks();
  await app.listen(settings.PORT, settings.HOST);
  logger.info(`listening on ${await app.getUrl()}`);
});
