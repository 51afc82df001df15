import type { Endpoint, RequestOf, ResponseOf } from '@duru/core/api/endpoint';
import {
  hashKey,
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { z } from 'zod';

import { useServices, type Services } from '../lib/services';

interface QueryOptions {
  enabled?: boolean;
  /** Shows the previous request's data until the new one has loaded. */
  keepsPreviousData?: boolean;
}

/** Without `request`, the key matches every query of `endpoint`. */
export function getQueryKey<E extends Endpoint>(endpoint: E, request?: RequestOf<E>): unknown[] {
  return request ? [endpoint.path, request] : [endpoint.path];
}

/** A query whose response is also kept on the phone. The stored copy shows while it revalidates. */
export function createCachedQuery<E extends Endpoint>(
  { api, queryClient, responseCache }: Services,
  endpoint: E,
  request: RequestOf<E>,
) {
  const queryKey = getQueryKey(endpoint, request);
  const cacheKey = hashKey(queryKey);
  return {
    queryKey,
    queryFn: async (): Promise<ResponseOf<E>> => {
      const cached = await responseCache.read(
        cacheKey,
        endpoint.response as z.ZodType<ResponseOf<E>>,
      );
      // The prefetcher calls this with no query state, and must not leave the data in memory.
      const state = queryClient.getQueryState(queryKey);
      if (cached && state && state.data === undefined) {
        queryClient.setQueryData(queryKey, cached.data, { updatedAt: 0 });
      }
      const writeResponse = responseCache.prepareWrite(cacheKey);
      const response = await api.revalidate(endpoint, request, cached);
      if (response !== cached) {
        // A full disk must not hide a response that did arrive.
        await writeResponse(response).catch(console.warn);
      }
      return response.data;
    },
  };
}

/** Replaces a cached query's response, on screen and on the phone, with a mutation's result. */
export async function setCachedQueryData<E extends Endpoint>(
  { queryClient, responseCache }: Services,
  endpoint: E,
  request: RequestOf<E>,
  data: ResponseOf<E>,
): Promise<void> {
  const queryKey = getQueryKey(endpoint, request);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, data);
  await responseCache.write(hashKey(queryKey), { data, etag: null }).catch(console.warn);
}

/** Loads the stored responses of `endpoint` whose request passes `isNeeded`, without the server. */
export async function readStoredResponses<E extends Endpoint>(
  { responseCache }: Services,
  endpoint: E,
  isNeeded: (request: RequestOf<E>) => boolean,
): Promise<[RequestOf<E>, ResponseOf<E>][]> {
  const schema = endpoint.response as z.ZodType<ResponseOf<E>>;
  const responses: [RequestOf<E>, ResponseOf<E>][] = [];
  for (const cacheKey of await responseCache.listKeys()) {
    const [path, request] = JSON.parse(cacheKey) as [string, RequestOf<E>];
    const cached =
      path === endpoint.path && isNeeded(request) && (await responseCache.read(cacheKey, schema));
    if (cached) {
      responses.push([request, cached.data]);
    }
  }
  return responses;
}

export function useCachedQuery<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  { enabled, keepsPreviousData }: QueryOptions = {},
): UseQueryResult<ResponseOf<E>> {
  return useQuery({
    ...createCachedQuery(useServices(), endpoint, request),
    enabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  { enabled, keepsPreviousData }: QueryOptions = {},
): UseQueryResult<ResponseOf<E>> {
  const { api } = useServices();
  return useQuery({
    queryKey: getQueryKey(endpoint, request),
    queryFn: ({ signal }) => api.call(endpoint, request, signal),
    enabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  options?: UseMutationOptions<ResponseOf<E>, Error, RequestOf<E>>,
) {
  const { api } = useServices();
  return useMutation({
    ...options,
    mutationFn: (request: RequestOf<E>) => api.call(endpoint, request),
  });
}
