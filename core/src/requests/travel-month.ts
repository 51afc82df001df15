import { getMonth, SEASON_MONTHS } from '../time/dates';
import type { Conditions } from './conditions';

/** The named month, or the named season's three. Empty when the request names no time of year. */
export function listTravelMonths({ month, startDate, season }: Conditions): readonly number[] {
  const namedMonth = month ?? (startDate && getMonth(startDate));
  if (namedMonth) {
    return [namedMonth];
  }
  return season ? SEASON_MONTHS[season] : [];
}

/** The named month, or the middle of the named season. */
export function getTravelMonth(conditions: Conditions): number | null {
  const months = listTravelMonths(conditions);
  return months[Math.floor(months.length / 2)] ?? null;
}
