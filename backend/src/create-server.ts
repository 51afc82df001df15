import 'reflect-metadata';

import { NestFactory } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';

import { AppModule } from './app.module';
import { migrateDatabase } from './database/migrate';
import { DependenciesModule, type ServerDependencies } from './dependencies.module';
import { ApiErrorFilter } from './http/api-error.filter';
import { createHttpAdapter } from './http/http-adapter';
import { serveOpenApiDocument } from './http/openapi';
import { createValidationPipe } from './http/validation.pipe';
import { logger, nestLogger } from './logging/logger';
import { MatcherWarmUp } from './matching/matcher-warm-up';

/** Migrates the database and builds the application. The caller starts it with `listen`. */
export async function createServer(
  dependencies: ServerDependencies,
): Promise<NestFastifyApplication> {
  logger.level = dependencies.settings.LOG_LEVEL;
  await migrateDatabase(dependencies.settings.DATABASE_URL);

  const app = await NestFactory.create<NestFastifyApplication>(
    { module: AppModule, imports: [DependenciesModule.register(dependencies)] },
    createHttpAdapter(dependencies.settings),
    { logger: nestLogger, abortOnError: false, bodyParser: false },
  );
  app.useSecurityHeaders();
  app.useGlobalPipes(createValidationPipe());
  app.useGlobalFilters(new ApiErrorFilter());
  serveOpenApiDocument(app);
  return app;
}

/** Listens until SIGTERM or SIGINT, and returns the server's URL. */
export async function startServer(dependencies: ServerDependencies): Promise<string> {
  const app = await createServer(dependencies);
  app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  await app.listen(dependencies.settings.PORT, dependencies.settings.HOST);
  void app.get(MatcherWarmUp).matchSampleRequests();
  return app.getUrl();
}
