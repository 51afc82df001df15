import type { DatedRates } from '@duru/core/money/money';
import { currencySchema, dateSchema } from '@duru/core/schemas';
import { z } from 'zod';

import { numberCell } from '../catalogue/cells';
import { readTable } from '../catalogue/read-table';
import { resolveBackendPath } from '../paths';

export const euroRateSchema = z.object({
  currency: currencySchema,
  perEur: numberCell.positive(),
  date: dateSchema,
});
export type EuroRate = z.infer<typeof euroRateSchema>;

export function readBundledRates(): EuroRate[] {
  return readTable(resolveBackendPath('data', 'rates.csv'), euroRateSchema);
}

/** A later entry for a currency replaces an earlier one. The result has the KRW rate's date. */
export function toKrwRates(euroRates: EuroRate[]): DatedRates {
  const krwRate = euroRates.findLast(rate => rate.currency === 'KRW');
  if (!krwRate) {
    throw new Error('euroRates has no KRW entry');
  }
  const rates: DatedRates['rates'] = { EUR: krwRate.perEur };
  for (const { currency, perEur } of euroRates) {
    rates[currency] = Number((krwRate.perEur / perEur).toPrecision(6));
  }
  return { date: krwRate.date, rates };
}
