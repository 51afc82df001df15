import type { FastifyInstance } from 'fastify';

import { logger } from './logger';

/** Logs each request by its route pattern, such as `/s/:token`, and never by its URL. */
export function registerRequestLog(fastify: FastifyInstance): void {
  if (!logger.isLevelEnabled('info')) {
    return;
  }
  fastify.addHook('onResponse', (request, reply, done) => {
    const entry = {
      method: request.method,
      route: request.routeOptions.url ?? null,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    };
    logger.info(entry, 'request');
    done();
  });
}
