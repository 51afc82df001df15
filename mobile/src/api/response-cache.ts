import { z } from 'zod';

import { readJson, type KeyValueStorage } from '../store/key-value-storage';
import type { TaggedResponse } from './client';

const KEY_PREFIX = 'response:';
const INDEX_KEY = 'response-index';

/** Android allows about 6 MB in all. The rest is left for trips and their unsent edits. */
export const MAX_CACHE_LENGTH = 2_000_000;

/** Storage keys with their value lengths, least recently used first. */
const indexSchema = z.array(z.tuple([z.string(), z.number()]));

/** Keeps server responses on the phone for offline use, evicting the least recently used. */
export class ResponseCache {
  private readonly storage: KeyValueStorage;
  private lengths: Promise<Map<string, number>> | null = null;

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  async read<Data>(
    cacheKey: string,
    dataSchema: z.ZodType<Data>,
  ): Promise<TaggedResponse<Data> | null> {
    const key = KEY_PREFIX + cacheKey;
    const lengths = await this.loadLengths();
    const length = lengths.get(key);
    if (length !== undefined) {
      lengths.delete(key);
      lengths.set(key, length);
    }
    return readJson(this.storage, key, z.object({ data: dataSchema, etag: z.string().nullable() }));
  }

  async write(cacheKey: string, response: TaggedResponse<unknown>): Promise<void> {
    const key = KEY_PREFIX + cacheKey;
    const value = JSON.stringify(response);
    const lengths = await this.loadLengths();
    lengths.delete(key);
    lengths.set(key, value.length);

    const evictedKeys: string[] = [];
    let totalLength = [...lengths.values()].reduce((total, length) => total + length, 0);
    for (const [oldKey, length] of lengths) {
      if (totalLength <= MAX_CACHE_LENGTH || oldKey === key) {
        break;
      }
      evictedKeys.push(oldKey);
      lengths.delete(oldKey);
      totalLength -= length;
    }
    await this.storage.removeMany(evictedKeys);
    await this.storage.setMany({ [key]: value, [INDEX_KEY]: JSON.stringify([...lengths]) });
  }

  async clear(): Promise<void> {
    this.lengths = Promise.resolve(new Map<string, number>());
    const keys = await this.storage.getAllKeys();
    await this.storage.removeMany([INDEX_KEY, ...keys.filter(key => key.startsWith(KEY_PREFIX))]);
  }

  private loadLengths(): Promise<Map<string, number>> {
    this.lengths ??= readJson(this.storage, INDEX_KEY, indexSchema).then(
      entries => new Map(entries),
    );
    return this.lengths;
  }
}
