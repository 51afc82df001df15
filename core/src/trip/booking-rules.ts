import { sumBy } from '../collections';
import { convertToKrw, type Money, type Rates } from '../money/money';
import { getLocalDate } from '../time/zoned-time';
import { isTransportBooking, type Booking, type BookingType } from './booking';
import { getEndDate } from './days';
import type { TripContent } from './trip';

/** The types of one group share their form fields and the names of their two ends. */
export type BookingGroup = 'transport' | 'lodging' | 'activity';

export function getBookingGroup(type: BookingType): BookingGroup {
  if (type === 'lodging') {
    return 'lodging';
  }
  return isTransportBooking({ type }) ? 'transport' : 'activity';
}

/** True when none of the booking's local dates is a day of the trip, whatever its type. */
export function isOutsideTrip(
  { startAt, endAt }: Pick<Booking, 'startAt' | 'endAt'>,
  trip: Pick<TripContent, 'startDate' | 'stops'>,
): boolean {
  const endDate = getEndDate(trip);
  if (!trip.startDate || !endDate) {
    return false;
  }
  return getLocalDate(endAt ?? startAt) < trip.startDate || getLocalDate(startAt) > endDate;
}

/** Returns null when `rates` cannot convert the currency, as on a phone that has never loaded them. */
export function findKrwAmount(money: Money, rates: Rates = {}): number | null {
  return money.currency === 'KRW' || money.currency in rates ? convertToKrw(money, rates) : null;
}

/** A saved won amount never changes. `rates` converts only prices that were saved without one. */
export function sumBookingsKrw(bookings: readonly Booking[], rates?: Rates): number {
  return sumBy(
    bookings,
    ({ priceKrw, price }) => priceKrw ?? (price && findKrwAmount(price, rates)) ?? 0,
  );
}
