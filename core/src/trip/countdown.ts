import { countDaysBetween } from '../time/dates';
import { countNights } from './stop';
import type { Trip } from './trip';

const PHASES = ['current', 'upcoming', 'undated', 'past'] as const;

export interface Countdown {
  phase: (typeof PHASES)[number];
  /** Days until an upcoming trip, the day number of a current one, or days since a past one. */
  dayCount: number;
}

export function getCountdown(
  { startDate, stops }: Pick<Trip, 'startDate' | 'stops'>,
  today: string,
): Countdown {
  if (!startDate) {
    return { phase: 'undated', dayCount: 0 };
  }
  const elapsedDays = countDaysBetween(startDate, today);
  if (elapsedDays < 0) {
    return { phase: 'upcoming', dayCount: -elapsedDays };
  }
  const daysSinceEnd = elapsedDays - countNights(stops);
  return daysSinceEnd > 0
    ? { phase: 'past', dayCount: daysSinceEnd }
    : { phase: 'current', dayCount: elapsedDays + 1 };
}

/** The current trip, then upcoming, undated and past ones; nearest to `today` or last changed first. */
export function sortTrips(trips: readonly Trip[], today: string): Trip[] {
  return trips
    .map(trip => ({ trip, ...getCountdown(trip, today) }))
    .sort(
      (first, second) =>
        PHASES.indexOf(first.phase) - PHASES.indexOf(second.phase) ||
        first.dayCount - second.dayCount ||
        Date.parse(second.trip.updatedAt) - Date.parse(first.trip.updatedAt),
    )
    .map(({ trip }) => trip);
}
