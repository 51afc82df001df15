import { systemClock, type Clock } from '@duru/backend/clock';
import type { ServerDependencies } from '@duru/backend/dependencies.module';
import { createProductionDependencies } from '@duru/backend/production-dependencies';
import type { RateLimits } from '@duru/backend/rate-limits/rate-limits';
import { parseSettings } from '@duru/backend/settings/settings';

import { createFakeReceiptVerifier } from './fake-receipt-verifier';
import { selectProviders } from './select-providers';

const DEV_DEFAULTS = {
  HOST: '127.0.0.1',
  LOG_LEVEL: 'warn',
  FREE_DAILY_CAP: '1000000',
};

const DEV_REQUEST_LIMIT = 100_000_000;

/** Requests are still counted, so benchmarks include that cost. */
function raiseRateLimits(limits: RateLimits): RateLimits {
  const entries = Object.entries(limits.requests).map(([name, limit]) => [
    name,
    { ...limit, requestCount: DEV_REQUEST_LIMIT },
  ]);
  return { requests: Object.fromEntries(entries) as RateLimits['requests'], freeSlotPercent: 100 };
}

/** The production dependencies, with stand-ins for what a developer's machine cannot reach. */
export function createDevDependencies(
  environment: NodeJS.ProcessEnv,
  clock: Clock = systemClock,
): ServerDependencies {
  const production = createProductionDependencies(
    parseSettings({ ...DEV_DEFAULTS, ...environment }),
  );
  return {
    ...production,
    ...selectProviders(environment, production),
    rateLimits: raiseRateLimits(production.rateLimits),
    clock,
    receiptVerifiers: new Map([
      ...production.receiptVerifiers,
      ['dev', createFakeReceiptVerifier(clock)],
    ]),
  };
}
