import { createStore } from 'zustand/vanilla';

import { hasErrorCode } from './api-error';
import type { ResponseCache } from './response-cache';

export const DEBOUNCE_MS = 1000;
export const RETRY_DELAY_MS = 60_000;
export const CONCURRENCY = 3;

export interface OfflineQuery {
  key: string;
  /** Fetches the response and writes it to the cache under `key`. */
  queryFn: () => Promise<unknown>;
  maxAgeMs: number;
}

/** Queries by trip id, most needed first. */
type ListQueries = () => Map<string, OfflineQuery[]>;

/** Fills the response cache in the background. It keeps no response in memory. */
export class Prefetcher {
  /** `savedTripIds` are the trips whose every query is in the cache. */
  readonly state = createStore<{ savedTripIds: string[] }>(() => ({ savedTripIds: [] }));
  private readonly cache: ResponseCache;
  private listQueries: ListQueries | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private lastPass = Promise.resolve();

  constructor(cache: ResponseCache) {
    this.cache = cache;
  }

  start(listQueries: ListQueries): void {
    this.listQueries = listQueries;
    this.schedulePass();
  }

  /** Resolves once no request is under way. */
  stop(): Promise<void> {
    this.listQueries = null;
    clearTimeout(this.timer);
    return this.lastPass;
  }

  schedulePass(delayMs = DEBOUNCE_MS): void {
    clearTimeout(this.timer);
    if (this.listQueries) {
      this.timer = setTimeout(() => {
        this.timer = undefined;
        this.lastPass = this.lastPass.then(() => this.runPass()).catch(console.warn);
      }, delayMs);
    }
  }

  private async runPass(): Promise<void> {
    const queriesByTripId = this.listQueries?.();
    if (!queriesByTripId) {
      return;
    }
    const queries = new Map([...queriesByTripId.values()].flat().map(query => [query.key, query]));
    await this.cache.retainKeys([...queries.keys()]);
    const queue = await this.listStaleQueries([...queries.values()]);
    const workers = Array.from({ length: CONCURRENCY }, () => this.drainQueue(queue));
    const checkedKeys = (await Promise.all(workers)).flat();
    if (checkedKeys.length > 0) {
      await this.cache.markChecked(checkedKeys);
    }
    this.state.setState({ savedTripIds: await this.listSavedTripIds(queriesByTripId) });
  }

  private async listStaleQueries(queries: OfflineQuery[]): Promise<OfflineQuery[]> {
    const entries = await Promise.all(queries.map(({ key }) => this.cache.findEntry(key)));
    return queries.filter(
      ({ maxAgeMs }, index) => Date.now() - (entries[index]?.checkedAtMs ?? 0) >= maxAgeMs,
    );
  }

  /** Returns the keys that the server answered for. */
  private async drainQueue(queue: OfflineQuery[]): Promise<string[]> {
    const checkedKeys: string[] = [];
    for (let query = queue.shift(); query && this.listQueries; query = queue.shift()) {
      try {
        await query.queryFn();
        checkedKeys.push(query.key);
        if (!(await this.cache.findEntry(query.key))) {
          // The cache is full, and the rest of the queue is needed less.
          break;
        }
      } catch (error) {
        if (hasErrorCode(error, 'offline', 'rate_limited', 'unavailable')) {
          this.scheduleRetry();
          break;
        }
      }
    }
    return checkedKeys;
  }

  private scheduleRetry(): void {
    if (this.timer === undefined) {
      this.schedulePass(RETRY_DELAY_MS);
    }
  }

  private async listSavedTripIds(queriesByTripId: Map<string, OfflineQuery[]>): Promise<string[]> {
    const savedTripIds: string[] = [];
    for (const [tripId, queries] of queriesByTripId) {
      const entries = await Promise.all(queries.map(({ key }) => this.cache.findEntry(key)));
      if (entries.every(Boolean)) {
        savedTripIds.push(tripId);
      }
    }
    return savedTripIds;
  }
}
