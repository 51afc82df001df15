import { sumBy } from '@duru/core/collections';
import { z } from 'zod';

import { estimateUtf8Bytes, readJson, type KeyValueStorage } from '../store/key-value-storage';
import type { TaggedResponse } from './client';

const KEY_PREFIX = 'response:';
const INDEX_KEY = 'response-index';

/** Android allows about 6 MB in all. The rest is left for trips and their unsent edits. */
const CAPACITY_BYTES = 4_000_000;

/** The rank of a response that no trip needs. */
const UNRANKED = Number.MAX_SAFE_INTEGER;

const entrySchema = z.object({
  sizeBytes: z.number(),
  /** The highest rank is evicted first. */
  rank: z.number(),
  /** When the server last sent or confirmed the response. */
  checkedAtMs: z.number(),
});
type Entry = z.infer<typeof entrySchema>;

const indexSchema = z.array(z.tuple([z.string(), entrySchema]));

/** Keeps server responses on the phone for offline use. */
export class ResponseCache {
  private readonly storage: KeyValueStorage;
  private readonly capacityBytes: number;
  /** By cache key, least recently used first. */
  private entries = new Map<string, Entry>();
  private ranks = new Map<string, number>();
  private readonly writtenSequenceNumbers = new Map<string, number>();
  private lastSequenceNumber = 0;
  private lastTask: Promise<unknown> | null = null;

  constructor(storage: KeyValueStorage, capacityBytes = CAPACITY_BYTES) {
    this.storage = storage;
    this.capacityBytes = capacityBytes;
  }

  read<Data>(key: string, dataSchema: z.ZodType<Data>): Promise<TaggedResponse<Data> | null> {
    const entry = this.entries.get(key);
    if (entry) {
      this.putMostRecent(key, entry);
    }
    const schema = z.object({ data: dataSchema, etag: z.string().nullable() });
    return readJson(this.storage, KEY_PREFIX + key, schema);
  }

  /** Call it before a request. The returned function skips the write if a newer one came first. */
  prepareWrite(key: string): (response: TaggedResponse<unknown>) => Promise<void> {
    const sequenceNumber = ++this.lastSequenceNumber;
    return async response => {
      if (sequenceNumber > (this.writtenSequenceNumbers.get(key) ?? 0)) {
        this.writtenSequenceNumbers.set(key, sequenceNumber);
        await this.storeResponse(key, response);
      }
    };
  }

  write(key: string, response: TaggedResponse<unknown>): Promise<void> {
    return this.prepareWrite(key)(response);
  }

  /** Names the responses that trips need, most needed first. All others are evicted before them. */
  retainKeys(keys: readonly string[]): Promise<void> {
    return this.enqueueTask(() => {
      this.ranks = new Map(keys.map((key, rank) => [key, rank]));
      return this.updateEntries(key => ({ rank: this.ranks.get(key) ?? UNRANKED }));
    });
  }

  markChecked(keys: readonly string[]): Promise<void> {
    return this.enqueueTask(() =>
      this.updateEntries(key => (keys.includes(key) ? { checkedAtMs: Date.now() } : {})),
    );
  }

  findEntry(key: string): Promise<Entry | undefined> {
    return this.enqueueTask(() => Promise.resolve(this.entries.get(key)));
  }

  listKeys(): Promise<string[]> {
    return this.enqueueTask(() => Promise.resolve([...this.entries.keys()]));
  }

  /** Evicts the least needed responses until `byteCount` is freed or none is left. */
  releaseSpace(byteCount: number): Promise<void> {
    return this.enqueueTask(() =>
      this.removeEntries(selectEvictedKeys([...this.entries], byteCount)),
    );
  }

  clear(): Promise<void> {
    return this.enqueueTask(async () => {
      this.entries.clear();
      this.ranks.clear();
      await this.storage.removeMany([INDEX_KEY, ...(await this.listStorageKeys())]);
    });
  }

  /** Stores nothing when that would evict a response that is needed more. */
  private storeResponse(key: string, response: TaggedResponse<unknown>): Promise<void> {
    return this.enqueueTask(async () => {
      const value = JSON.stringify(response);
      const entry = {
        sizeBytes: estimateUtf8Bytes(key + value),
        rank: this.ranks.get(key) ?? UNRANKED,
        checkedAtMs: Date.now(),
      };
      const candidates = [...this.entries].filter(([otherKey]) => otherKey !== key);
      candidates.push([key, entry]);
      const totalBytes = sumBy(candidates, ([, { sizeBytes }]) => sizeBytes);
      const evictedKeys = selectEvictedKeys(candidates, totalBytes - this.capacityBytes);
      if (evictedKeys.includes(key)) {
        return;
      }
      await this.removeEntries(evictedKeys);
      const index = JSON.stringify([...this.entries, [key, entry]]);
      await this.storage.setMany({ [KEY_PREFIX + key]: value, [INDEX_KEY]: index });
      this.putMostRecent(key, entry);
    });
  }

  /** Runs changes one at a time, after the index has loaded. */
  private enqueueTask<Result>(runTask: () => Promise<Result>): Promise<Result> {
    const task = (this.lastTask ?? this.loadIndex()).then(runTask, runTask);
    this.lastTask = task;
    return task;
  }

  /** Follows the stored values where the index disagrees, so that a lost index loses no response. */
  private async loadIndex(): Promise<void> {
    const storageKeys = new Set(await this.listStorageKeys());
    const index = (await readJson(this.storage, INDEX_KEY, indexSchema)) ?? [];
    this.entries = new Map(index.filter(([key]) => storageKeys.has(KEY_PREFIX + key)));
    this.ranks = new Map(index.map(([key, { rank }]) => [key, rank]));
    for (const storageKey of storageKeys) {
      const key = storageKey.slice(KEY_PREFIX.length);
      if (!this.entries.has(key)) {
        const sizeBytes = estimateUtf8Bytes(key + ((await this.storage.getItem(storageKey)) ?? ''));
        this.entries.set(key, { sizeBytes, rank: UNRANKED, checkedAtMs: 0 });
      }
    }
  }

  private async listStorageKeys(): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
  }

  private putMostRecent(key: string, entry: Entry): void {
    this.entries.delete(key);
    this.entries.set(key, entry);
  }

  private updateEntries(getChanges: (key: string) => Partial<Entry>): Promise<void> {
    this.entries.forEach((entry, key) => Object.assign(entry, getChanges(key)));
    return this.storage.setItem(INDEX_KEY, JSON.stringify([...this.entries]));
  }

  private async removeEntries(keys: readonly string[]): Promise<void> {
    await this.storage.removeMany(keys.map(key => KEY_PREFIX + key));
    keys.forEach(key => this.entries.delete(key));
  }
}

/** `entries` are least recently used first, which breaks ties between equal ranks. */
function selectEvictedKeys(entries: readonly [string, Entry][], byteCount: number): string[] {
  const evictedKeys: string[] = [];
  let freedBytes = 0;
  for (const [key, entry] of [...entries].sort(
    ([, first], [, second]) => second.rank - first.rank,
  )) {
    if (freedBytes >= byteCount) {
      break;
    }
    evictedKeys.push(key);
    freedBytes += entry.sizeBytes;
  }
  return evictedKeys;
}
