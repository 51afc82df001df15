import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';

/** Serves `/openapi.json`, generated on first request from the schemas that validate each call. */
export function serveOpenApiDocument(app: INestApplication): void {
  const config = new DocumentBuilder()
    .setTitle('Duru API')
    .setDescription('Errors are answered as {code, message}.')
    .setVersion('1')
    .addBearerAuth()
    .build();
  SwaggerModule.setup('openapi', app, () => SwaggerModule.createDocument(app, config), {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'openapi.json',
  });
}
