import { addDays } from '@duru/core/time/dates';

/** Browser tests and benchmarks run on the real clock, so their dates are relative. */
export function getFutureDate(dayCount: number): string {
  return addDays(new Date().toISOString().slice(0, 10), dayCount);
}
