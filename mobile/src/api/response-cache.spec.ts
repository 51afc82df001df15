import { expect, test } from 'vitest';
import { z } from 'zod';

import { createMemoryStorage } from '../../test/memory-storage';
import { createPriorityStorage } from '../store/priority-storage';
import { ResponseCache } from './response-cache';

const RESPONSE = { data: 'x'.repeat(1000), etag: null };
const KEYS = ['a', 'b', 'c', 'd'];

/** Has room for two copies of `RESPONSE`. */
const createCache = (storage = createMemoryStorage()) => new ResponseCache(storage, 2500);

const writeKeys = (cache, ...keys) => Promise.all(keys.map(key => cache.write(key, RESPONSE)));

async function listStoredKeys(cache) {
  const responses = await Promise.all(KEYS.map(key => cache.read(key, z.string())));
  return KEYS.filter((_key, index) => responses[index]);
}

test('the least recently used response is evicted', async () => {
  const cache = createCache();
  await writeKeys(cache, 'a', 'b');
  await cache.read('a', z.string());

  await writeKeys(cache, 'c');

  expect(await listStoredKeys(cache)).toEqual(['a', 'c']);
});

test('browsing never evicts a retained response, even after a restart', async () => {
  const storage = createMemoryStorage();
  const cache = createCache(storage);
  await cache.retainKeys(['a']);
  await writeKeys(cache, 'a');

  await writeKeys(createCache(storage), 'b', 'c', 'd');

  expect(await listStoredKeys(cache)).toEqual(['a', 'd']);
});

test.each([
  ['a', 'b', 'c'],
  ['c', 'b', 'a'],
])('the most needed responses stay when written as %s, %s, %s', async (...keys) => {
  const cache = createCache();
  await cache.retainKeys(['a', 'b', 'c']);

  await writeKeys(cache, ...keys);

  expect(await listStoredKeys(cache)).toEqual(['a', 'b']);
});

test('a response that is no longer retained can be evicted', async () => {
  const cache = createCache();
  await cache.retainKeys(['a', 'b']);
  await writeKeys(cache, 'a', 'b');

  await cache.retainKeys(['b']);
  await writeKeys(cache, 'c');

  expect(await listStoredKeys(cache)).toEqual(['b', 'c']);
});

test('a slow response does not replace a newer one', async () => {
  const cache = createCache();
  const writeSlowResponse = cache.prepareWrite('a');
  await writeKeys(cache, 'a');

  await writeSlowResponse({ data: 'stale', etag: null });

  expect(await cache.read('a', z.string())).toEqual(RESPONSE);
});

test('the capacity is counted in bytes', async () => {
  const cache = createCache();

  await cache.write('a', { data: '가'.repeat(1000), etag: null });

  expect(await listStoredKeys(cache)).toEqual([]);
});

test('responses still count against the capacity after the index is lost', async () => {
  const storage = createMemoryStorage();
  await writeKeys(createCache(storage), 'a', 'b');
  await storage.removeMany(['response-index']);
  const cache = createCache(storage);

  await writeKeys(cache, 'c');

  expect(await listStoredKeys(cache)).toEqual(['b', 'c']);
});

test('a failed write leaves no entry', async () => {
  const cache = createCache(createMemoryStorage({}, 500));

  await expect(writeKeys(cache, 'a')).rejects.toThrow('full');

  expect(await cache.findEntry('a')).toBeUndefined();
});

test('clearing leaves other stored values', async () => {
  const storage = createMemoryStorage({ language: '"ko"' });
  const cache = createCache(storage);
  await writeKeys(cache, 'a');

  await cache.clear();

  expect(await storage.getAllKeys()).toEqual(['language']);
});

test('in full storage, the least needed response gives way to a trip', async () => {
  const storage = createMemoryStorage({}, 2500);
  const cache = createCache(storage);
  await cache.retainKeys(['a', 'b']);
  await writeKeys(cache, 'a', 'b');

  await createPriorityStorage(storage, cache).setItem('trip:1', 't'.repeat(800));

  expect(await storage.getItem('trip:1')).toHaveLength(800);
  expect(await listStoredKeys(cache)).toEqual(['a']);
});

test('a trip that cannot fit still reports its failure', async () => {
  const storage = createMemoryStorage({}, 500);

  const write = createPriorityStorage(storage, createCache(storage)).setItem(
    'trip:1',
    't'.repeat(800),
  );

  await expect(write).rejects.toThrow('full');
});
