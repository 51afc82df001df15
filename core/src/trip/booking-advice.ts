import { addDays } from '../time/dates';
import { getLocalDate } from '../time/zoned-time';
import type { Booking } from './booking';

/** The best period to book, in days before the start. `adviceDate` is its first day. */
export const BOOKING_PERIODS = {
  flight: { firstDaysAhead: 90, lastDaysAhead: 60 },
  lodging: { firstDaysAhead: 60, lastDaysAhead: 30 },
} as const;

export interface AdvisedBooking extends Booking {
  adviceDate: string;
}

/** True for a booking that is still to be made, and still can be. */
export function isAwaitingBooking(booking: Booking, today: string): boolean {
  return booking.status === 'planned' && getLocalDate(booking.startAt) >= today;
}

/** The bookings still to be made, the most urgent first. */
export function listAdvisedBookings(bookings: readonly Booking[], today: string): AdvisedBooking[] {
  return bookings
    .filter(
      (booking): booking is AdvisedBooking =>
        Boolean(booking.adviceDate) && isAwaitingBooking(booking, today),
    )
    .sort((first, second) => Date.parse(first.adviceDate) - Date.parse(second.adviceDate));
}

/** The last day of the best period. Null where the advice is the day on which sales open. */
export function getAdviceEndDate(type: Booking['type'], adviceDate: string): string | null {
  if (type !== 'flight' && type !== 'lodging') {
    return null;
  }
  const { firstDaysAhead, lastDaysAhead } = BOOKING_PERIODS[type];
  return addDays(adviceDate, firstDaysAhead - lastDaysAhead);
}
