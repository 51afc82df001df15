import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createContext, use } from 'react';

import { ApiClient } from '../api/client';
import { Prefetcher } from '../api/prefetcher';
import { createQueryClient } from '../api/query-client';
import { ResponseCache } from '../api/response-cache';
import type { Platform } from '../platform/platform';
import type { KeyValueStorage } from '../store/key-value-storage';
import { createPriorityStorage } from '../store/priority-storage';
import { Session } from '../store/session';
import { SyncSocket } from '../store/sync-socket';
import { TripStorage } from '../store/trip-storage';
import { TripStore } from '../store/trip-store';
import { TripSync } from '../store/trip-sync';
import { createEditContext } from './cities';

/** Builds the app's long-lived objects. It has no side effects; `startServices` has those. */
export function createServices(platform: Platform) {
  const storage: KeyValueStorage = createAsyncStorage('duru');
  const session = new Session(platform.secureStorage);
  const api = new ApiClient({
    baseUrl: platform.settings.apiUrl,
    getToken: () => session.getToken(),
    onUnauthorized: token => {
      if (token === session.getToken()) {
        session.signOut().catch(console.warn);
      }
    },
  });
  const responseCache = new ResponseCache(storage);
  const tripStorage = new TripStorage(createPriorityStorage(storage, responseCache));
  const tripStore = new TripStore(tripStorage, createEditContext);
  const tripSync = new TripSync({ api, store: tripStore, createEditContext });
  return {
    platform,
    storage,
    session,
    api,
    tripStore,
    tripSync,
    syncSocket: new SyncSocket({
      apiUrl: platform.settings.apiUrl,
      getToken: () => session.getToken(),
      sync: tripSync,
    }),
    queryClient: createQueryClient(),
    responseCache,
    prefetcher: new Prefetcher(responseCache),
  };
}

export type Services = ReturnType<typeof createServices>;

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices must be called inside App');
  }
  return services;
}

export function usePlatform(): Platform {
  return useServices().platform;
}
