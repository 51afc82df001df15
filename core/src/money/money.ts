import { z } from 'zod';

import { LIMITS } from '../limits';
import { currencySchema, dateSchema } from '../schemas';

export const amountSchema = z.number().min(0).max(LIMITS.priceKrw);

export const moneySchema = z.object({ amount: amountSchema, currency: currencySchema });
export type Money = z.infer<typeof moneySchema>;

/** Won for one unit, by currency. */
export const ratesSchema = z.record(currencySchema, z.number().positive());
export type Rates = z.infer<typeof ratesSchema>;

export const datedRatesSchema = z.object({ date: dateSchema, rates: ratesSchema });
export type DatedRates = z.infer<typeof datedRatesSchema>;

export function getRate(currency: string, rates: Rates): number {
  const rate = currency === 'KRW' ? 1 : rates[currency];
  if (rate === undefined) {
    throw new RangeError(`rates has no entry for currency ${currency}`);
  }
  return rate;
}

export function convertToKrw({ amount, currency }: Money, rates: Rates): number {
  return Math.round(amount * getRate(currency, rates));
}

export function roundToHundredKrw(amountKrw: number): number {
  return Math.round(amountKrw / 100) * 100;
}
