import 'reflect-metadata';

import { LIMITS } from '@duru/core/limits';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';

import { AppModule } from './app.module';
import { migrateDatabase } from './database/migrate';
import { DependenciesModule, type ServerDependencies } from './dependencies.module';
import { ApiErrorFilter } from './http/api-error.filter';
import { serveOpenApiDocument } from './http/openapi';
import { createValidationPipe } from './http/validation.pipe';
import { logger, nestLogger } from './logging/logger';

/** Migrates the database and builds the application. The caller starts it with `listen`. */
export async function createServer(
  dependencies: ServerDependencies,
): Promise<NestFastifyApplication> {
  logger.level = dependencies.settings.LOG_LEVEL;
  await migrateDatabase(dependencies.settings.DATABASE_URL);

  const app = await NestFactory.create<NestFastifyApplication>(
    { module: AppModule, imports: [DependenciesModule.register(dependencies)] },
    new FastifyAdapter({ bodyLimit: LIMITS.requestBodyBytes }),
    { logger: nestLogger, abortOnError: false },
  );
  app.useGlobalPipes(createValidationPipe());
  app.useGlobalFilters(new ApiErrorFilter());
  serveOpenApiDocument(app);
  return app;
}
