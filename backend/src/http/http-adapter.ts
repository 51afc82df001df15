import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';

import { LIMITS } from '@duru/core/limits';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import type { ConnectionError, FastifyInstance, FastifyServerOptions } from 'fastify';

import { registerRequestLog } from '../logging/request-log';
import type { Settings } from '../settings/settings';
import { ApiError } from './api-error';
import { sendApiError } from './api-error.filter';
import { registerJsonBodyParser } from './json-body';

const REQUEST_TIMEOUT_MS = 120_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;

/** Answers a request that Node's HTTP parser refused, for which there is no reply object. */
function handleClientError({ code }: ConnectionError, socket: Socket): void {
  const error =
    code === 'HPE_HEADER_OVERFLOW'
      ? new ApiError('too_large', 'The URL and headers are too large')
      : new ApiError('bad_request', 'The request is not valid HTTP, or did not arrive in time');
  if (socket.writable) {
    const body = JSON.stringify({ code: error.code, message: error.message });
    const head = [
      `HTTP/1.1 ${error.status} ${STATUS_CODES[error.status]}`,
      'connection: close',
      'content-type: application/json',
      `content-length: ${body.length}`,
    ];
    socket.write([...head, '', body].join('\r\n'));
  }
  socket.destroy();
}

/** Requests in progress may finish, but a stalled client must not keep the process alive. */
function registerShutdownTimeout(fastify: FastifyInstance): void {
  fastify.addHook('preClose', done => {
    setTimeout(() => fastify.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
    done();
  });
}

/** Without this, iOS keeps each response on disk, where it outlives a deleted trip or account. */
function registerDefaultCacheControl(fastify: FastifyInstance): void {
  fastify.addHook('onRequest', (_request, reply, done) => {
    void reply.header('cache-control', 'no-store');
    done();
  });
}

function refuseRouteSchema(): never {
  throw new Error("Fastify route schemas are disabled; validate with the contract's zod schema");
}

export function createHttpAdapter(settings: Settings): FastifyAdapter {
  const options: FastifyServerOptions = {
    bodyLimit: LIMITS.requestBodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.TRUSTED_PROXIES ?? false,
    return503OnClosing: false,
    // Without compilers of our own, Fastify would load Ajv at start-up.
    schemaController: {
      compilersFactory: { buildValidator: refuseRouteSchema, buildSerializer: refuseRouteSchema },
    },
    clientErrorHandler: handleClientError,
    frameworkErrors: (_error, _request, reply) => {
      sendApiError(reply, new ApiError('bad_request', 'The path is malformed or too long'));
    },
  };
  const adapter = new FastifyAdapter({ ...options, skipMiddie: true });
  const fastify = adapter.getInstance<FastifyInstance>();
  registerDefaultCacheControl(fastify);
  registerJsonBodyParser(fastify);
  registerRequestLog(fastify);
  registerShutdownTimeout(fastify);
  return adapter;
}
