import { getRates } from '@duru/core/api/rates';
import type { DatedRates } from '@duru/core/money/money';

import { bundledRates } from '../generated/catalogue';
import { useCachedQuery } from './queries';

/** The server's latest rates, or the bundled ones on a phone that has never fetched any. */
export function useRates(): DatedRates {
  return useCachedQuery(getRates, {}).data ?? bundledRates;
}
