import { getEndDate } from '../trip/days';
import type { TripContent } from '../trip/trip';
import {
  checkBookingDates,
  checkCancellationDeadlines,
  checkLodgingOverlaps,
} from './booking-checks';
import { checkBeds, checkTickets } from './coverage-checks';
import { checkSchengenLimit, checkUkEta } from './entry-checks';
import type { CheckContext, Finding } from './finding';
import { checkClosingDays, checkHolidays } from './opening-checks';
import { checkTiming } from './timing-checks';

const DATED_CHECKS = [
  checkUkEta,
  checkSchengenLimit,
  checkCancellationDeadlines,
  checkBookingDates,
  checkTickets,
  checkBeds,
  checkLodgingOverlaps,
  checkTiming,
  checkClosingDays,
  checkHolidays,
];

/** Lists what can still be fixed, in date order. */
export function checkTrip(trip: TripContent, context: CheckContext): Finding[] {
  const { startDate } = trip;
  const endDate = getEndDate(trip);
  if (!startDate || !endDate) {
    return [{ kind: 'noDates', date: context.today }, ...checkUkEta(trip, context)];
  }
  if (endDate < context.today) {
    return [];
  }
  const bookings = trip.bookings.filter(booking => booking.status !== 'cancelled');
  return DATED_CHECKS.flatMap(runCheck => runCheck({ ...trip, startDate, bookings }, context))
    .filter(finding => finding.date >= context.today)
    .sort((first, second) => Date.parse(first.date) - Date.parse(second.date));
}
