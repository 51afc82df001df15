import type { Directions } from '../api/transit';
import { getCityIdOfPlace } from '../catalogue/place';
import { computeDistanceKm, hasCoordinates, type Coordinates } from '../geo/distance';
import { addDays } from '../time/dates';
import { isTransportBooking, type Booking } from './booking';
import { buildDayTimeline, findLodgingForNight, type TimelineEntry } from './day-timeline';
import type { TripDay } from './days';
import type { TripContent } from './trip';

/** The lodging at which the day starts or ends. */
export interface LodgingEntry {
  kind: 'lodging';
  booking: Booking;
  edge: 'morning' | 'night';
}

/** On a travel day, the boundary between the stop being left and the next. */
export interface TransferEntry {
  kind: 'transfer';
  fromCityId: string;
  toCityId: string;
}

export type DayEntry = TimelineEntry | LodgingEntry | TransferEntry;

export interface Waypoint extends Coordinates {
  cityId: string;
}

/** The way between two consecutive located entries. */
export interface Hop {
  from: Waypoint;
  to: Waypoint;
  /** Added by the app once the server has answered. */
  directions?: Directions;
}

export interface DayRow {
  key: string;
  entry: DayEntry;
  waypoint: Waypoint | null;
  /** The number on the entry's map pin. Lodgings and entries without a position have none. */
  pinNumber: number | null;
  /** The hop that ends at this entry. */
  hop: Hop | null;
}

type DayContent = Pick<TripContent, 'schedule' | 'bookings'>;

const MIN_HOP_KM = 0.02;

function isBookingEntryOf(entry: DayEntry | undefined, booking: Booking): boolean {
  return entry?.kind === 'booking' && entry.booking === booking;
}

function isCheckOut(entry: DayEntry | undefined): boolean {
  return entry?.kind === 'booking' && entry.booking.type === 'lodging' && entry.edge === 'end';
}

function isJourney(entry: DayEntry): boolean {
  return (
    entry.kind === 'transfer' || (entry.kind === 'booking' && isTransportBooking(entry.booking))
  );
}

function insertTransfer(timeline: TimelineEntry[], { segments }: TripDay): DayEntry[] {
  const [origin, destination] = segments;
  if (!origin || !destination) {
    return timeline;
  }
  const stopIds = timeline.map(entry => entry.kind === 'item' && entry.item.stopId);
  let index = stopIds.lastIndexOf(origin.stop.id) + 1;
  while (isCheckOut(timeline[index])) {
    index++;
  }
  return [
    ...timeline.slice(0, index),
    { kind: 'transfer', fromCityId: origin.stop.cityId, toCityId: destination.stop.cityId },
    ...timeline.slice(index),
  ];
}

function listDayEntries(trip: DayContent, tripDay: TripDay): DayEntry[] {
  const entries = insertTransfer(buildDayTimeline(trip, tripDay), tripDay);
  if (!tripDay.date) {
    return entries;
  }
  const morningLodging = findLodgingForNight(trip.bookings, addDays(tripDay.date, -1));
  if (morningLodging && entries.length > 0 && !isBookingEntryOf(entries[0], morningLodging)) {
    entries.unshift({ kind: 'lodging', booking: morningLodging, edge: 'morning' });
  }
  const nightLodging = findLodgingForNight(trip.bookings, tripDay.date);
  if (nightLodging && !isBookingEntryOf(entries[entries.length - 1], nightLodging)) {
    entries.push({ kind: 'lodging', booking: nightLodging, edge: 'night' });
  }
  return entries;
}

function getEntryKey(entry: DayEntry): string {
  if (entry.kind === 'transfer') {
    return entry.kind;
  }
  return entry.kind === 'item' ? entry.item.id : `${entry.booking.id}-${entry.edge}`;
}

function findWaypoint(entry: DayEntry, stopCityId: string): Waypoint | null {
  // A journey's pin marks its departure, so its arrival has no position.
  if (entry.kind === 'transfer' || (isJourney(entry) && 'edge' in entry && entry.edge === 'end')) {
    return null;
  }
  const record = entry.kind === 'item' ? entry.item : entry.booking;
  const placeId = entry.kind === 'item' ? entry.item.placeId : null;
  const cityId = placeId ? getCityIdOfPlace(placeId) : stopCityId;
  return hasCoordinates(record) ? { lat: record.lat, lon: record.lon, cityId } : null;
}

function createHop(from: Waypoint | null, to: Waypoint | null): Hop | null {
  return from && to && computeDistanceKm(from, to) >= MIN_HOP_KM ? { from, to } : null;
}

/** A day from lodging to lodging, with numbered pins and the hops between them. */
export function buildDayRows(trip: DayContent, tripDay: TripDay): DayRow[] {
  let cityId = (tripDay.segments[0] ?? tripDay).stop.cityId;
  let hasTransferred = false;
  let previousWaypoint: Waypoint | null = null;
  let pinCount = 0;
  return listDayEntries(trip, tripDay).map(entry => {
    if (entry.kind === 'transfer') {
      cityId = entry.toCityId;
      hasTransferred = true;
    }
    // A check-out time is a deadline, and can fall after an early train has left the city.
    const waypoint = hasTransferred && isCheckOut(entry) ? null : findWaypoint(entry, cityId);
    const hop = createHop(previousWaypoint, waypoint);
    previousWaypoint = isJourney(entry) ? null : (waypoint ?? previousWaypoint);
    const isLodging = 'booking' in entry && entry.booking.type === 'lodging';
    const pinNumber = waypoint && !isLodging ? ++pinCount : null;
    return { key: getEntryKey(entry), entry, waypoint, pinNumber, hop };
  });
}
