import { createAccount, exportAccount } from '@duru/core/api/accounts';
import { sendAssistantMessage } from '@duru/core/api/assistant';
import type { Endpoint } from '@duru/core/api/endpoint';
import { createEstimate, listCheaperWays, varyEstimate } from '@duru/core/api/estimates';
import { getGuidebook } from '@duru/core/api/exports';
import { matchRoutes } from '@duru/core/api/matching';
import { redeemReceipt } from '@duru/core/api/packs';
import { recoverAccount, sendRecoveryCode, verifyEmail } from '@duru/core/api/recovery';
import { proposeSchedule } from '@duru/core/api/scheduling';
import { findBestOrder } from '@duru/core/api/studio';

export interface RateLimit {
  subject: 'address' | 'account';
  requestCount: number;
  windowSeconds: number;
  /** A server adds to the count in PostgreSQL once for this many requests. With 1, it is exact. */
  batchSize: number;
}

/** Limits by address are generous, since a mobile carrier puts many phones behind one address. */
const REQUEST_LIMITS = {
  addressRequests: { subject: 'address', requestCount: 20_000, windowSeconds: 60, batchSize: 200 },
  accountRequests: { subject: 'account', requestCount: 2000, windowSeconds: 60, batchSize: 100 },
  computations: { subject: 'account', requestCount: 60, windowSeconds: 60, batchSize: 1 },
  newAccounts: { subject: 'address', requestCount: 300, windowSeconds: 3600, batchSize: 1 },
  recovery: { subject: 'address', requestCount: 100, windowSeconds: 3600, batchSize: 1 },
} satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof REQUEST_LIMITS;

export interface RateLimits {
  requests: Record<RateLimitName, RateLimit>;
  /** The part of `FREE_DAILY_CAP` that the accounts at one address may take. */
  freeSlotPercent: number;
}

export const DEFAULT_RATE_LIMITS: RateLimits = { requests: REQUEST_LIMITS, freeSlotPercent: 10 };

export function multiplyRequestLimits(limits: RateLimits, multiplier: number): RateLimits {
  const entries = Object.entries(limits.requests).map(([name, limit]) => [
    name,
    { ...limit, requestCount: limit.requestCount * multiplier },
  ]);
  return { ...limits, requests: Object.fromEntries(entries) as RateLimits['requests'] };
}

/** The injection token for `RateLimits`. */
export const RATE_LIMITS = Symbol('RateLimits');

/** The limit that a call counts against besides `addressRequests` and `accountRequests`. */
export const ENDPOINT_RATE_LIMITS = new Map<Endpoint, RateLimitName>([
  [createAccount, 'newAccounts'],
  [recoverAccount, 'recovery'],
  [sendRecoveryCode, 'recovery'],
  [verifyEmail, 'recovery'],
  [createEstimate, 'computations'],
  [exportAccount, 'computations'],
  [findBestOrder, 'computations'],
  [getGuidebook, 'computations'],
  [listCheaperWays, 'computations'],
  [matchRoutes, 'computations'],
  [proposeSchedule, 'computations'],
  [redeemReceipt, 'computations'],
  [sendAssistantMessage, 'computations'],
  [varyEstimate, 'computations'],
]);
