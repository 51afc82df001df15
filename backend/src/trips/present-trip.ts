import type { Trip } from '@duru/core/trip/trip';

import type { Caller } from '../accounts/caller';
import type { TripRecord } from './trip-records.repository';

/** Bookings have an `adviceDate` only when `reader` is given and holds a pack. */
export function presentTrip(record: TripRecord, reader?: Caller): Trip {
  const { content, adviceDates, ownerId, version, updatedAt, members } = record;
  const bookings = reader?.packKind
    ? content.bookings.map(booking => ({ ...booking, adviceDate: adviceDates[booking.id] ?? null }))
    : content.bookings;
  return { ownerId, version, updatedAt, members, ...content, bookings };
}

const packHolderBodies = new WeakMap<TripRecord, Buffer>();
const freeReaderBodies = new WeakMap<TripRecord, Buffer>();

/** The `{trip}` response body. It is serialised once, and kept for as long as `record` is cached. */
export function serializeTripResponse(record: TripRecord, reader: Caller): Buffer {
  const bodies = reader.packKind ? packHolderBodies : freeReaderBodies;
  const body =
    bodies.get(record) ?? Buffer.from(JSON.stringify({ trip: presentTrip(record, reader) }));
  bodies.set(record, body);
  return body;
}
