import type { ScheduleRequest } from '@duru/core/api/scheduling';
import { hasCoordinates, type Coordinates } from '@duru/core/geo/distance';
import { addDays } from '@duru/core/time/dates';
import { findLodgingForNight } from '@duru/core/trip/day-timeline';
import { listTripDays, type DaySegment, type TripDay } from '@duru/core/trip/days';
import type { ScheduleItem } from '@duru/core/trip/schedule-item';
import type { TripContent } from '@duru/core/trip/trip';

import type { Catalogue } from '../../catalogue/catalogue';

export interface DatedSegment extends DaySegment {
  day: number;
  date: string | null;
}

export function listSegments(trip: TripContent, { days, stopId }: ScheduleRequest): DatedSegment[] {
  return listTripDays(trip)
    .filter(({ day }) => !days || days.includes(day))
    .flatMap(({ day, date, segments }) => segments.map(segment => ({ ...segment, day, date })))
    .filter(({ stop }) => !stopId || stop.id === stopId);
}

export function listSegmentItems(trip: TripContent, segment: DaySegment): ScheduleItem[] {
  return trip.schedule.filter(
    item => item.stopId === segment.stop.id && item.dayOffset === segment.dayOffset,
  );
}

export function isDepartureSegment({ stop, dayOffset }: DaySegment): boolean {
  return dayOffset === stop.nights;
}

export function isWholeDay(segment: DaySegment): boolean {
  return segment.dayOffset > 0 && !isDepartureSegment(segment);
}

/** Where a segment starts and ends: the lodging, or the city centre without one. */
export function getBase(
  trip: TripContent,
  segment: DatedSegment,
  catalogue: Catalogue,
): Coordinates {
  const night = segment.date && addDays(segment.date, isDepartureSegment(segment) ? -1 : 0);
  const lodging = night && findLodgingForNight(trip.bookings, night);
  const { lat, lon } =
    lodging && hasCoordinates(lodging) ? lodging : catalogue.getCity(segment.stop.cityId);
  return { lat, lon };
}

export function isDayInCity({ segments }: TripDay, cityId: string | null | undefined): boolean {
  return segments.some(({ stop }) => stop.cityId === cityId);
}
