import type { ResponseCache } from '../api/response-cache';
import { estimateUtf8Bytes, type KeyValueStorage } from './key-value-storage';

/** Platforms word "storage is full" differently, so any failure counts, but only this often. */
const MAX_EVICTIONS_PER_WRITE = 3;

/** Storage for trips: when `setItem` fails, it evicts cached responses and tries again. */
export function createPriorityStorage(
  storage: KeyValueStorage,
  cache: ResponseCache,
): KeyValueStorage {
  return {
    getItem: key => storage.getItem(key),
    getAllKeys: () => storage.getAllKeys(),
    setMany: values => storage.setMany(values),
    removeMany: keys => storage.removeMany(keys),
    async setItem(key, value) {
      for (let evictionCount = 0; evictionCount < MAX_EVICTIONS_PER_WRITE; evictionCount++) {
        try {
          return await storage.setItem(key, value);
        } catch {
          await cache.releaseSpace(estimateUtf8Bytes(value));
        }
      }
      return storage.setItem(key, value);
    },
  };
}
