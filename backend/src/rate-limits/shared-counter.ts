import type pg from 'pg';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { translateDriverError } from '../database/driver-errors';
import { ApiError } from '../http/api-error';
import type { RateLimit } from './rate-limits';

/** Counts one limit's requests in memory, and adds them to all servers' total in batches. */
export class SharedCounter {
  private readonly localLimiter: RateLimiterMemory;
  private readonly sharedLimiter: RateLimiterPostgres;

  constructor(
    name: string,
    private readonly limit: RateLimit,
    pool: pg.Pool,
  ) {
    const options = { keyPrefix: name, points: limit.requestCount, duration: limit.windowSeconds };
    this.localLimiter = new RateLimiterMemory(options);
    this.sharedLimiter = new RateLimiterPostgres({
      ...options,
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
    });
  }

  /** @throws ApiError `rate_limited` when `key` is over the limit. */
  async countRequest(key: string): Promise<void> {
    const { batchSize, requestCount, windowSeconds, subject } = this.limit;
    try {
      const { consumedPoints } = await this.localLimiter.consume(key);
      if (consumedPoints % batchSize === 0) {
        await this.sharedLimiter.consume(key, batchSize);
      }
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) {
        throw translateDriverError(rejection);
      }
      // Until the window ends, this server refuses `key` without a query. A block of 0 never ends.
      const remainingSeconds = Math.max(rejection.msBeforeNext, 1) / 1000;
      await this.localLimiter.block(key, remainingSeconds);
      throw new ApiError(
        'rate_limited',
        `One ${subject} may make ${requestCount} such requests in ${windowSeconds} seconds`,
        { retryAfterSeconds: Math.ceil(remainingSeconds) },
      );
    }
  }
}
