import { getCityIdOfPlace } from '@duru/core/catalogue/place';
import { hasCoordinates } from '@duru/core/geo/distance';
import type { Language } from '@duru/core/language';
import { addDays } from '@duru/core/time/dates';
import { addMinutes, createZonedTime } from '@duru/core/time/zoned-time';
import type { Booking } from '@duru/core/trip/booking';
import { DEFAULT_DURATION_MIN } from '@duru/core/trip/day-timeline';
import { listTripDays, type TripDay } from '@duru/core/trip/days';
import { getItemTitle, type ScheduleItem } from '@duru/core/trip/schedule-item';
import type { Trip } from '@duru/core/trip/trip';
import createCalendar, {
  ICalEventStatus,
  ICalEventTransparency,
  type ICalEventData,
} from 'ical-generator';

import type { Catalogue } from '../catalogue/catalogue';
import { describeBooking, removeControlCharacters } from './export-text';

function createLocation(record: Booking | ScheduleItem, title: string): ICalEventData['location'] {
  return hasCoordinates(record)
    ? { title: title || record.title, geo: { lat: record.lat, lon: record.lon } }
    : title || null;
}

function createBookingEvent(booking: Booking, language: Language): ICalEventData {
  const { id, title, startAt, endAt, timeZone, status, url } = booking;
  return {
    id,
    summary: title,
    start: new Date(startAt),
    end: new Date(endAt ?? addMinutes(startAt, DEFAULT_DURATION_MIN, timeZone)),
    description: describeBooking(booking, language),
    location: createLocation(booking, booking.address),
    status: status === 'booked' ? ICalEventStatus.CONFIRMED : ICalEventStatus.TENTATIVE,
    url,
  };
}

/** A day trip can cross into another zone, so the place's own city comes before the stop's. */
function getItemTimeZone(
  { placeId, stopId }: ScheduleItem,
  tripDay: TripDay,
  catalogue: Catalogue,
): string {
  const { stop } = tripDay.segments.find(segment => segment.stop.id === stopId) ?? tripDay;
  const placeCity = placeId ? catalogue.findCity(getCityIdOfPlace(placeId)) : undefined;
  return (placeCity ?? catalogue.getCity(stop.cityId)).timeZone;
}

function createItemTimes(
  { startTime, durationMin }: ScheduleItem,
  date: string,
  timeZone: string,
): ICalEventData {
  if (!startTime) {
    const end = new Date(addDays(date, 1));
    return {
      start: new Date(date),
      end,
      allDay: true,
      transparency: ICalEventTransparency.TRANSPARENT,
    };
  }
  const startAt = createZonedTime(date, startTime, timeZone);
  const endAt = addMinutes(startAt, durationMin ?? DEFAULT_DURATION_MIN, timeZone);
  return { start: new Date(startAt), end: new Date(endAt) };
}

function listItemEvents(trip: Trip, language: Language, catalogue: Catalogue): ICalEventData[] {
  const days = listTripDays(trip);
  return trip.schedule.flatMap(item => {
    const tripDay = days.find(({ day }) => day === item.day);
    if (!tripDay?.date) {
      return [];
    }
    return {
      id: item.id,
      summary: getItemTitle(item, language),
      description: item.note || null,
      location: createLocation(item, ''),
      ...createItemTimes(item, tripDay.date, getItemTimeZone(item, tripDay, catalogue)),
    };
  });
}

/** Times are UTC instants. Stable ids and a rising sequence let a second import update the first. */
export function buildCalendar(trip: Trip, language: Language, catalogue: Catalogue): string {
  const bookingEvents = trip.bookings
    .filter(booking => booking.status !== 'cancelled')
    .map(booking => createBookingEvent(booking, language));
  const calendar = createCalendar({
    name: trip.title.replace(/\s+/g, ' '),
    prodId: { company: 'Duru', product: 'Trip', language: language.toUpperCase() },
    events: [...bookingEvents, ...listItemEvents(trip, language, catalogue)].map(event => ({
      ...event,
      sequence: trip.version,
      stamp: new Date(trip.updatedAt),
    })),
  });
  return `${removeControlCharacters(calendar.toString())}\r\n`;
}
