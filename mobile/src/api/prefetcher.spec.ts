import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createMemoryStorage } from '../../test/memory-storage';
import { ApiError } from './api-error';
import { CONCURRENCY, DEBOUNCE_MS, Prefetcher, RETRY_DELAY_MS } from './prefetcher';
import { ResponseCache } from './response-cache';

const LATENCY_MS = 10;
const MAX_AGE_MS = 3_600_000;
const KEYS_BY_TRIP_ID = { near: ['a', 'b', 'c', 'd'], far: ['a', 'e'] };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** A request for a key in `errorCodes` fails with that code. */
function startPrefetcher(errorCodes = {}) {
  const cache = new ResponseCache(createMemoryStorage());
  const requestedKeys = [];
  const createQuery = key => ({
    key,
    maxAgeMs: MAX_AGE_MS,
    queryFn: async () => {
      requestedKeys.push(key);
      await new Promise(resolve => setTimeout(resolve, LATENCY_MS));
      if (errorCodes[key]) {
        throw new ApiError(errorCodes[key], 'request failed');
      }
      await cache.write(key, { data: key, etag: null });
    },
  });
  const entries = Object.entries(KEYS_BY_TRIP_ID).map(([id, keys]) => [id, keys.map(createQuery)]);
  const prefetcher = new Prefetcher(cache);
  prefetcher.start(() => new Map(entries));
  return { prefetcher, requestedKeys };
}

const finishPass = () => vi.advanceTimersByTimeAsync(2 * DEBOUNCE_MS);

test('each response is requested once, nearest trip first', async () => {
  const { requestedKeys } = startPrefetcher();

  await finishPass();

  expect(requestedKeys).toEqual(['a', 'b', 'c', 'd', 'e']);
});

test('only a few requests run at a time', async () => {
  const { requestedKeys } = startPrefetcher();

  await vi.advanceTimersByTimeAsync(DEBOUNCE_MS + LATENCY_MS / 2);

  expect(requestedKeys).toHaveLength(CONCURRENCY);
});

test('another edit postpones the pass', async () => {
  const { prefetcher, requestedKeys } = startPrefetcher();

  await vi.advanceTimersByTimeAsync(DEBOUNCE_MS - 1);
  prefetcher.schedulePass();
  await vi.advanceTimersByTimeAsync(DEBOUNCE_MS - 1);

  expect(requestedKeys).toEqual([]);
});

test.each([
  [0, 5],
  [MAX_AGE_MS, 10],
])('a second pass after %i ms brings the request count to %i', async (delayMs, expectedCount) => {
  const { prefetcher, requestedKeys } = startPrefetcher();
  await finishPass();
  await vi.advanceTimersByTimeAsync(delayMs);

  prefetcher.schedulePass();
  await finishPass();

  expect(requestedKeys).toHaveLength(expectedCount);
});

test('a refused request leaves only its own trip unsaved', async () => {
  const { prefetcher } = startPrefetcher({ b: 'not_found' });

  await finishPass();

  expect(prefetcher.state.getState().savedTripIds).toEqual(['far']);
});

test('a pass that lost the connection is retried', async () => {
  const errorCodes = { a: 'offline' };
  const { prefetcher } = startPrefetcher(errorCodes);
  await finishPass();

  delete errorCodes.a;
  await vi.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(prefetcher.state.getState().savedTripIds).toEqual(['near', 'far']);
});

test('no request starts after a stop', async () => {
  const { prefetcher, requestedKeys } = startPrefetcher();
  await vi.advanceTimersByTimeAsync(DEBOUNCE_MS + LATENCY_MS / 2);

  await Promise.all([prefetcher.stop(), finishPass()]);

  expect(requestedKeys).toHaveLength(CONCURRENCY);
});
