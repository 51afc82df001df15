import type { Endpoint, RequestOf, ResponseOf } from '@duru/core/api/endpoint';
import { ERROR_STATUSES, type ErrorCode } from '@duru/core/api/errors';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod';

import type { DownloadTarget, Files, KeptFile } from '../platform/platform';
import { ApiError } from './api-error';

const REQUEST_TIMEOUT_MS = 15_000;

const errorBodySchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
  message: z.string(),
});

interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export interface TaggedResponse<Data> {
  data: Data;
  etag: string | null;
}

interface ApiClientOptions {
  baseUrl: string;
  getToken: () => string | undefined;
  /** Called when the server itself says that `token` is no longer valid. */
  onUnauthorized: (token: string) => void;
}

function parseJsonBody(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export class ApiClient {
  private readonly options: ApiClientOptions;

  constructor(options: ApiClientOptions) {
    this.options = options;
  }

  buildUrl<E extends Endpoint>(endpoint: E, request: RequestOf<E>): string {
    const { params, query } = request as RequestParts;
    const url = endpoint.path.replace(/:(\w+)/g, (_match, name: string) =>
      encodeURIComponent(params?.[name] ?? ''),
    );
    return axios.getUri({ baseURL: this.options.baseUrl, url, params: query });
  }

  /** @throws ApiError */
  async call<E extends Endpoint>(
    endpoint: E,
    request: RequestOf<E>,
    signal?: AbortSignal,
  ): Promise<ResponseOf<E>> {
    const response = await this.sendRequest(endpoint, request, { signal });
    return response.data;
  }

  /** Resolves to `cached` itself when the server says that it is still current. */
  async revalidate<E extends Endpoint>(
    endpoint: E,
    request: RequestOf<E>,
    cached: TaggedResponse<ResponseOf<E>> | null,
  ): Promise<TaggedResponse<ResponseOf<E>>> {
    const headers = cached?.etag ? { 'If-None-Match': cached.etag } : {};
    const response = await this.sendRequest(endpoint, request, { headers });
    if (cached && response.status === 304) {
      return cached;
    }
    const etag: unknown = response.headers.etag;
    return { data: response.data, etag: typeof etag === 'string' ? etag : null };
  }

  /**
   * Keeps the response as a file.
   * @throws ApiError
   */
  async download<E extends Endpoint>(
    files: Files,
    endpoint: E,
    request: RequestOf<E>,
    target: DownloadTarget,
  ): Promise<KeptFile> {
    const token = this.options.getToken();
    const result = await files.downloadFile(
      {
        url: this.buildUrl(endpoint, request),
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        mediaType: endpoint.contentType ?? 'application/json',
      },
      target,
    );
    if ('errorBody' in result) {
      throw this.handleErrorBody(parseJsonBody(result.errorBody), token);
    }
    return result.file;
  }

  private async sendRequest<E extends Endpoint>(
    endpoint: E,
    request: RequestOf<E>,
    {
      headers,
      signal,
    }: { headers?: Record<string, string | undefined>; signal?: AxiosRequestConfig['signal'] },
  ): Promise<AxiosResponse<ResponseOf<E>>> {
    const token = this.options.getToken();
    const response = await axios
      .request<ResponseOf<E>>({
        method: endpoint.method,
        url: this.buildUrl(endpoint, request),
        data: (request as RequestParts).body ?? (endpoint.method === 'POST' ? {} : undefined),
        headers: { ...headers, Authorization: token && `Bearer ${token}` },
        timeout: REQUEST_TIMEOUT_MS,
        validateStatus: null,
        signal,
      })
      .catch((error: unknown) => {
        throw new ApiError('offline', String(error));
      });

    const hasNoBody = response.status === 204 || response.status === 304;
    if (hasNoBody || (response.status < 300 && typeof response.data === 'object')) {
      return response;
    }
    throw this.handleErrorBody(response.data, token);
  }

  private handleErrorBody(body: unknown, token: string | undefined): ApiError {
    // Any other shape came from a proxy or a Wi-Fi sign-in page.
    const errorBody = errorBodySchema.safeParse(body).data;
    if (!errorBody) {
      return new ApiError('offline', 'the response is missing or is not an API error body');
    }
    if (errorBody.code === 'unauthorized' && token) {
      this.options.onUnauthorized(token);
    }
    return new ApiError(errorBody.code, errorBody.message, body);
  }
}
