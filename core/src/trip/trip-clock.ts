import { getElement } from '../collections';
import { createZonedTime, getDateInZone, KOREA_TIME_ZONE } from '../time/zoned-time';
import { isTransportBooking } from './booking';
import { getCountdown, sortTrips, type Countdown } from './countdown';
import { listBookingEntries } from './day-timeline';
import { listStays, type TripDay } from './days';
import type { Trip, TripContent } from './trip';

export interface TripClock {
  now: Date;
  getTimeZone: (cityId: string) => string;
}

type TripRoute = Pick<TripContent, 'startDate' | 'stops'>;

const DEFAULT_ARRIVAL_TIME = '12:00';
const NIGHT_END_TIME = '05:00';

/** A date begins at midnight where the night before it is spent, which is Korea up to day 1. */
export function getTripDate(
  { startDate, stops }: TripRoute,
  { now, getTimeZone }: TripClock,
): string {
  let date = getDateInZone(now, KOREA_TIME_ZONE);
  if (!startDate || date <= startDate) {
    return date;
  }
  for (const { stop, checkInDate, checkOutDate } of listStays(stops, startDate)) {
    const stopDate = getDateInZone(now, getTimeZone(stop.cityId));
    // Travelling west never moves the date back.
    date = stopDate < checkInDate ? checkInDate : stopDate;
    if (date < checkOutDate) {
      break;
    }
  }
  return date;
}

export function getTripCountdown(trip: TripRoute, clock: TripClock): Countdown {
  return getCountdown(trip, getTripDate(trip, clock));
}

export function isTripUnderWay(trip: TripRoute, clock: TripClock): boolean {
  return getTripCountdown(trip, clock).phase === 'current';
}

/** Like `sortTrips`, but a trip stays first through its last evening, when Korea is a day ahead. */
export function sortTripsByClock(trips: readonly Trip[], clock: TripClock): Trip[] {
  const sortedTrips = sortTrips(trips, getDateInZone(clock.now, KOREA_TIME_ZONE));
  const currentTrips = sortedTrips.filter(trip => isTripUnderWay(trip, clock));
  return [...new Set([...currentTrips, ...sortedTrips])];
}

/** On a travel day, the city changes when the day's last journey arrives, or else at noon. */
export function getCurrentCityId(
  { bookings }: Pick<TripContent, 'bookings'>,
  { date, stop, segments }: TripDay,
  { now, getTimeZone }: TripClock,
): string {
  if (!date) {
    return stop.cityId;
  }
  const lastJourney = listBookingEntries(bookings, date)
    .filter(({ booking }) => isTransportBooking(booking))
    .pop()?.booking;
  const arrivalAt = lastJourney
    ? (lastJourney.endAt ?? lastJourney.startAt)
    : createZonedTime(date, DEFAULT_ARRIVAL_TIME, getTimeZone(stop.cityId));
  return now.getTime() < Date.parse(arrivalAt) ? getElement(segments, 0).stop.cityId : stop.cityId;
}

/** True until dawn: someone in a taxi at 01:00 needs the lodging of the previous date. */
export function isPreviousNight(
  { date, segments }: TripDay,
  { now, getTimeZone }: TripClock,
): boolean {
  const timeZone = getTimeZone(getElement(segments, 0).stop.cityId);
  return (
    date !== null && now.getTime() < Date.parse(createZonedTime(date, NIGHT_END_TIME, timeZone))
  );
}
