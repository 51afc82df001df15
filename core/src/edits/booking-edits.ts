import { LIMITS } from '../limits';
import { getLocalDate, toZonedTime } from '../time/zoned-time';
import {
  BOOKING_DEFAULTS,
  compareBookings,
  hasBookingFromSource,
  type Booking,
} from '../trip/booking';
import type { TripContent } from '../trip/trip';
import type { EditPayload } from './edit';
import { assertCanAddEntity, replaceEntity, requireEntity } from './entity-list';
import { EditRejectedError } from './rejection';

/** Rewrites both ends in their own zones, whatever offset the client sent. */
function normalizeTimes(booking: Booking): Booking {
  const startAt = toZonedTime(booking.startAt, booking.timeZone);
  const endAt =
    booking.endAt && toZonedTime(booking.endAt, booking.endTimeZone ?? booking.timeZone);
  if (endAt && Date.parse(endAt) < Date.parse(startAt)) {
    throw new EditRejectedError('ends_before_start', `endAt ${endAt} precedes startAt ${startAt}`);
  }
  return { ...booking, startAt, endAt };
}

export function addBooking(trip: TripContent, edit: EditPayload<'addBooking'>): TripContent {
  const { id, sourceKey } = edit.booking;
  if (sourceKey && hasBookingFromSource(trip.bookings, sourceKey)) {
    return trip;
  }
  assertCanAddEntity(trip.bookings, id, LIMITS.bookingsPerTrip);
  const booking = normalizeTimes({ ...BOOKING_DEFAULTS, ...edit.booking, tripId: trip.id });
  return { ...trip, bookings: [...trip.bookings, booking].sort(compareBookings) };
}

export function updateBooking(
  trip: TripContent,
  { bookingId, changes }: EditPayload<'updateBooking'>,
): TripContent {
  const oldBooking = requireEntity(trip.bookings, bookingId);
  let booking = normalizeTimes({ ...oldBooking, ...changes });
  const isRetyped = booking.type !== oldBooking.type;
  const isRedated = getLocalDate(booking.startAt) !== getLocalDate(oldBooking.startAt);
  // The old anchor described the old type and date.
  if ((isRetyped || isRedated) && changes.anchor === undefined) {
    booking = { ...booking, anchor: null, stopId: null, needsReview: changes.needsReview ?? false };
  }
  return { ...trip, bookings: replaceEntity(trip.bookings, booking).sort(compareBookings) };
}
