import type { Pass } from '@duru/core/api/passes';
import { addDays } from '@duru/core/time/dates';

/** A month from 10 May ends on 9 June, and a month from 31 January on the last day of February. */
export function getLastValidDate(firstDate: string, { count, unit }: Pass['validity']): string {
  if (unit === 'day') {
    return addDays(firstDate, count - 1);
  }
  const first = new Date(firstDate);
  const year = first.getUTCFullYear();
  const lastMonth = first.getUTCMonth() + count;
  const dayBefore = Date.UTC(year, lastMonth, first.getUTCDate() - 1);
  const endOfMonth = Date.UTC(year, lastMonth + 1, 0);
  return new Date(Math.min(dayBefore, endOfMonth)).toISOString().slice(0, 10);
}
