import type { Account } from '../api/accounts';
import type { Pack } from '../api/packs';
import { sumBy } from '../collections';

/** What the next estimate would use. */
export interface EstimateAllowance {
  source: 'unlimited' | 'pack' | 'free' | 'none';
  count: number;
}

export function getEstimateAllowance(
  account: Account,
  activePacks: readonly Pack[],
): EstimateAllowance {
  const count = sumBy(activePacks, pack => pack.estimatesLeft ?? Infinity);
  if (count > 0) {
    return { source: count === Infinity ? 'unlimited' : 'pack', count };
  }
  return account.freeEstimateUsed ? { source: 'none', count: 0 } : { source: 'free', count: 1 };
}
