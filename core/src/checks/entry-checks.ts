import { findTemplateItem } from '../checklist/checklist';
import type { TemplateKey } from '../checklist/templates';
import { addDays } from '../time/dates';
import { listTripDays } from '../trip/days';
import type { TripContent } from '../trip/trip';
import { ENTRY_RULES } from './entry-rules';
import type { CheckContext, Finding } from './finding';

/** The days of entry and exit both count. */
function listSchengenDates(trip: TripContent, { getCity, findCountry }: CheckContext): string[] {
  return listTripDays(trip)
    .filter(({ segments }) =>
      segments.some(({ stop }) => findCountry(getCity(stop.cityId).country)?.schengen),
    )
    .flatMap(({ date }) => date ?? []);
}

/**
 * The most Schengen days in any window that ends on a day of `trip`.
 * Another trip counts once something in it is booked, which tells it from a draft.
 */
export function countSchengenDays(trip: TripContent, context: CheckContext): number {
  const tripDates = listSchengenDates(trip, context);
  const otherDates = context.otherTrips
    .filter(({ bookings }) => bookings.some(booking => booking.status === 'booked'))
    .flatMap(otherTrip => listSchengenDates(otherTrip, context));
  const dates = [...new Set([...tripDates, ...otherDates])];
  const dayCounts = tripDates.map(lastDate => {
    const firstDate = addDays(lastDate, 1 - ENTRY_RULES.schengen.windowDays);
    return dates.filter(date => date >= firstDate && date <= lastDate).length;
  });
  return Math.max(0, ...dayCounts);
}

export function checkSchengenLimit(trip: TripContent, context: CheckContext): Finding[] {
  const dayCount = countSchengenDays(trip, context);
  return dayCount > ENTRY_RULES.schengen.maxDays
    ? [{ kind: 'schengenLimit', date: context.today, dayCount }]
    : [];
}

export function checkUkEta(trip: TripContent, { getCity, today }: CheckContext): Finding[] {
  const hasUpcomingVisit = listTripDays(trip).some(
    ({ stop, date }) =>
      getCity(stop.cityId).country === ENTRY_RULES.ukEta.country && (date ?? today) >= today,
  );
  const item = findTemplateItem(trip, 'ukEta' satisfies TemplateKey);
  return hasUpcomingVisit && !item?.isDone && !item?.isDismissed
    ? [{ kind: 'ukEta', date: today }]
    : [];
}
