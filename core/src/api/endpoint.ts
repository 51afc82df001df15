import type { z } from 'zod';

/** One HTTP call. The server's route, validation and OpenAPI entry and the app's client all use it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Path parameters are written as `:name`. */
  path: string;
  summary: string;
  /** True when no bearer token is needed. */
  isPublic?: boolean;
  /** Defaults to 200, or to 204 when there is neither `response` nor `contentType`. */
  status?: number;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  response?: z.ZodType;
  /** The media type of a response that is not JSON. */
  contentType?: string;
}

type InputPart = 'params' | 'query' | 'body';

/** What a client sends. */
export type RequestOf<E extends Endpoint> = { [Part in InputPart & keyof E]: z.input<E[Part]> };

// What a controller receives after validation.
export type ParamsOf<E extends Endpoint> = z.output<E['params']>;
export type QueryOf<E extends Endpoint> = z.output<E['query']>;
export type BodyOf<E extends Endpoint> = z.output<E['body']>;

export type ResponseOf<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : undefined;
