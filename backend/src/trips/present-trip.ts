import type { Trip } from '@duru/core/trip/trip';

import type { Caller } from '../accounts/caller';
import type { TripRecord } from './trips.repository';

/** Bookings have an `adviceDate` only when `reader` is given and holds a pack. */
export function presentTrip(
  { content, adviceDates, ...header }: TripRecord,
  reader?: Caller,
): Trip {
  const bookings = reader?.packKind
    ? content.bookings.map(booking => ({ ...booking, adviceDate: adviceDates[booking.id] ?? null }))
    : content.bookings;
  return { ...content, ...header, bookings };
}
