import { QueryClient } from '@tanstack/react-query';

/** Offline calls fail at once instead of pausing, so that screens can say "Needs connection". */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, staleTime: 60_000 },
      mutations: { networkMode: 'always' },
    },
  });
}
