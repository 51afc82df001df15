import { isUtf8 } from 'node:buffer';

import type { FastifyInstance } from 'fastify';

import { ApiError } from './api-error';

// Validation reports every invalid element, so its cost has to be bounded before it starts.
const MAX_DEPTH = 32;
const MAX_ELEMENT_COUNT = 2000;
const MAX_VALUE_COUNT = 50_000;

function countValues(value: unknown, depth: number): number {
  if (typeof value !== 'object' || value === null) {
    return 1;
  }
  if (depth > MAX_DEPTH) {
    throw new ApiError('bad_request', `body: nested deeper than ${MAX_DEPTH} levels`);
  }
  const elements: unknown[] = Object.values(value);
  if (elements.length > MAX_ELEMENT_COUNT) {
    throw new ApiError(
      'bad_request',
      `body: a list or object exceeds ${MAX_ELEMENT_COUNT} entries`,
    );
  }
  return elements.reduce<number>((count, element) => count + countValues(element, depth + 1), 1);
}

function decodeJson(bytes: Buffer): unknown {
  if (!isUtf8(bytes)) {
    throw new ApiError('bad_request', 'body: must be uncompressed UTF-8');
  }
  try {
    return JSON.parse(bytes.toString());
  } catch {
    throw new ApiError('bad_request', 'body: must be valid JSON');
  }
}

function parseBody(bytes: Buffer): unknown {
  const body = bytes.length === 0 ? undefined : decodeJson(bytes);
  if (countValues(body, 1) > MAX_VALUE_COUNT) {
    throw new ApiError('too_large', `body: exceeds ${MAX_VALUE_COUNT} values`);
  }
  return body;
}

/** Reads every body as JSON, whatever its content type. An empty body counts as none. */
export function registerJsonBodyParser(fastify: FastifyInstance): void {
  fastify.removeAllContentTypeParsers();
  fastify.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes: Buffer, done) => {
    let body: unknown;
    try {
      body = parseBody(bytes);
    } catch (error) {
      return done(error as Error);
    }
    done(null, body);
  });
}
