import { z } from 'zod';

import { monthSchema } from '../schemas';

/** First and last month, inclusive. `[11, 3]` wraps around the new year. */
export const monthRangeSchema = z.tuple([monthSchema, monthSchema]);
export type MonthRange = z.infer<typeof monthRangeSchema>;

/** A null `range` means all year. */
export function isMonthInRange(month: number, range: MonthRange | null): boolean {
  if (!range) {
    return true;
  }
  const [first, last] = range;
  return first <= last ? month >= first && month <= last : month >= first || month <= last;
}
