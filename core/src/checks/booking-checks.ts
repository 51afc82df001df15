import { countDaysBetween } from '../time/dates';
import { getLocalDate } from '../time/zoned-time';
import { isOutsideTrip } from '../trip/booking-rules';
import { findLodgingForNight } from '../trip/day-timeline';
import type { CheckContext, DatedTrip, Finding } from './finding';

const CANCELLATION_WARNING_DAYS = 7;

export function checkBookingDates(trip: DatedTrip, { today }: CheckContext): Finding[] {
  return trip.bookings.flatMap((booking): Finding[] => {
    if (isOutsideTrip(booking, trip)) {
      return [{ kind: 'outsideTrip', date: today, booking }];
    }
    return booking.needsReview ? [{ kind: 'needsReview', date: today, booking }] : [];
  });
}

/** Two bookings with one title are two rooms of one lodging, and do not overlap. */
export function checkLodgingOverlaps(trip: DatedTrip): Finding[] {
  const lodgings = trip.bookings.filter(booking => booking.type === 'lodging');
  return lodgings.flatMap((booking, index): Finding[] => {
    const date = getLocalDate(booking.startAt);
    const earlierLodgings = lodgings.slice(0, index).filter(({ title }) => title !== booking.title);
    const other = findLodgingForNight(earlierLodgings, date);
    return other
      ? [
          {
            kind: 'overlap',
            date,
            first: { kind: 'booking', booking: other },
            second: { kind: 'booking', booking },
          },
        ]
      : [];
  });
}

export function checkCancellationDeadlines(trip: DatedTrip, { today }: CheckContext): Finding[] {
  return trip.bookings.flatMap((booking): Finding[] => {
    const date = booking.freeCancellationDate;
    return date && countDaysBetween(today, date) <= CANCELLATION_WARNING_DAYS
      ? [{ kind: 'cancellationDeadline', date, booking }]
      : [];
  });
}
