import { systemClock, type Clock } from '@duru/backend/clock';
import type { ServerDependencies } from '@duru/backend/dependencies.module';
import { createProductionDependencies } from '@duru/backend/production-dependencies';
import { omitEmptyVariables, parseSettings } from '@duru/backend/settings/settings';

import { createFakeReceiptVerifier } from './fake-receipt-verifier';
import { selectProviders } from './select-providers';

const DEV_DEFAULTS = {
  HOST: '127.0.0.1',
  LOG_LEVEL: 'warn',
  FREE_DAILY_CAP: '1000000',
  RATE_LIMIT_MULTIPLIER: '100000',
};

/** The production dependencies, with stand-ins for what a developer's machine cannot reach. */
export function createDevDependencies(
  environment: NodeJS.ProcessEnv,
  clock: Clock = systemClock,
): ServerDependencies {
  const production = createProductionDependencies(
    parseSettings({ ...DEV_DEFAULTS, ...omitEmptyVariables(environment) }),
  );
  return {
    ...production,
    ...selectProviders(environment, production),
    rateLimits: { ...production.rateLimits, freeSlotPercent: 100 },
    clock,
    receiptVerifiers: new Map([
      ...production.receiptVerifiers,
      ['dev', createFakeReceiptVerifier(clock)],
    ]),
  };
}
