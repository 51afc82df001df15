import { clockTimeSchema, dateSchema } from '@duru/core/schemas';
import { addDays, countDaysBetween } from '@duru/core/time/dates';
import { createZonedTime, getLocalDate, getLocalTime } from '@duru/core/time/zoned-time';
import {
  bookingTypeSchema,
  isTransportBooking,
  type Booking,
  type BookingType,
} from '@duru/core/trip/booking';
import { getBookingGroup } from '@duru/core/trip/booking-rules';
import { listStays } from '@duru/core/trip/days';
import { z } from 'zod';

import { findZoneCity, inferZoneCities, zoneCitySchema, type TripRoute } from './zone-cities';

const DEFAULT_START_TIMES = { transport: '10:00', lodging: '15:00', activity: '10:00' } as const;
const CHECK_OUT_TIME = '11:00';

/** The form values that depend on each other: a booking's type, and its two ends. */
export const timingSchema = z.object({
  type: bookingTypeSchema,
  startDate: dateSchema,
  startTime: clockTimeSchema,
  endDate: dateSchema.nullable(),
  endTime: clockTimeSchema.nullable(),
  // A null city follows the type and the date, until the user picks one.
  startCity: zoneCitySchema.nullable(),
  endCity: zoneCitySchema.nullable(),
});
type Timing = z.infer<typeof timingSchema>;

export function resolveZoneCities(trip: TripRoute, timing: Timing) {
  const inferred = inferZoneCities(trip, timing.type, timing.startDate);
  const startCity = timing.startCity ?? inferred.startCity;
  // A night train ends in the city of the next day.
  const arrivalDate =
    timing.type === 'flight' ? timing.startDate : (timing.endDate ?? timing.startDate);
  const endCity = timing.endCity ?? inferZoneCities(trip, timing.type, arrivalDate).endCity;
  return { startCity, endCity: isTransportBooking(timing) ? endCity : startCity };
}

/** An end time with no end date is on the start date. */
export function toTimingFields(trip: TripRoute, timing: Timing) {
  const { type, startDate, startTime, endDate, endTime } = timing;
  const { startCity, endCity } = resolveZoneCities(trip, timing);
  return {
    type,
    startAt: createZonedTime(startDate, startTime, startCity.timeZone),
    timeZone: startCity.timeZone,
    endAt: endTime && createZonedTime(endDate ?? startDate, endTime, endCity.timeZone),
    endTimeZone: isTransportBooking(timing) ? endCity.timeZone : null,
  };
}

export function findEndProblem(
  trip: TripRoute,
  timing: Timing,
): 'missingEndTime' | 'endsBeforeStart' | null {
  const { startAt, endAt } = toTimingFields(trip, timing);
  if (!endAt) {
    return timing.endDate ? 'missingEndTime' : null;
  }
  return Date.parse(endAt) < Date.parse(startAt) ? 'endsBeforeStart' : null;
}

/** A lodging lasts until the traveller leaves that city. Other types start with no end. */
export function createTiming(trip: TripRoute, type: BookingType, startDate: string): Timing {
  const startTime = DEFAULT_START_TIMES[getBookingGroup(type)];
  const timing = { type, startDate, startTime, startCity: null, endCity: null };
  if (type !== 'lodging') {
    return { ...timing, endDate: null, endTime: null };
  }
  const stay = listStays(trip.stops, trip.startDate ?? startDate).find(
    ({ checkInDate, checkOutDate }) => checkInDate <= startDate && startDate < checkOutDate,
  );
  return {
    ...timing,
    endDate: stay?.checkOutDate ?? addDays(startDate, 1),
    endTime: CHECK_OUT_TIME,
  };
}

/** Another group's ends mean something else, so only the date and a chosen start time carry over. */
export function changeType(trip: TripRoute, timing: Timing, type: BookingType): Timing {
  const oldGroup = getBookingGroup(timing.type);
  if (getBookingGroup(type) === oldGroup) {
    return { ...timing, type };
  }
  const newTiming = createTiming(trip, type, timing.startDate);
  const hasChosenTime = timing.startTime !== DEFAULT_START_TIMES[oldGroup];
  return hasChosenTime ? { ...newTiming, startTime: timing.startTime } : newTiming;
}

/** The end date moves by as many days as the start date. */
export function changeStartDate(timing: Timing, startDate: string): Timing {
  const dayCount = countDaysBetween(timing.startDate, startDate);
  return { ...timing, startDate, endDate: timing.endDate && addDays(timing.endDate, dayCount) };
}

export function toTiming(
  trip: TripRoute,
  { type, startAt, timeZone, endAt, endTimeZone }: Booking,
): Timing {
  const timing = {
    type,
    startDate: getLocalDate(startAt),
    startTime: getLocalTime(startAt),
    endDate: endAt && getLocalDate(endAt),
    endTime: endAt && getLocalTime(endAt),
    startCity: null,
    endCity: null,
  };
  const inferred = resolveZoneCities(trip, timing);
  return {
    ...timing,
    startCity: findZoneCity(trip, timeZone, inferred.startCity),
    endCity: findZoneCity(trip, endTimeZone ?? timeZone, inferred.endCity),
  };
}
