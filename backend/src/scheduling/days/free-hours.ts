import type { OpeningInterval } from '@duru/core/catalogue/opening-hours';
import { MINUTES_PER_DAY, parseClockTime } from '@duru/core/time/clock-time';
import { addDays, countDaysBetween, getMonth } from '@duru/core/time/dates';
import { getLocalDate, getLocalTime } from '@duru/core/time/zoned-time';
import { isTransportBooking, type Booking } from '@duru/core/trip/booking';
import { listBookingEntries } from '@duru/core/trip/day-timeline';
import type { Stop } from '@duru/core/trip/stop';

import { findFixedInterval } from '../items/item-roles';
import type { PlanningContext } from '../planning-context';
import { isDepartureSegment, listSegmentItems, type DatedSegment } from './segments';

/** Flights from Incheon mostly land in the afternoon, and those home leave in the evening. */
const TRIP_ARRIVAL_MIN = parseClockTime('17:00');
const TRIP_DEPARTURE_MIN = parseClockTime('14:00');
const MORNING_DEPARTURE_MIN = parseClockTime('08:30');
const AFTERNOON_DEPARTURE_MIN = parseClockTime('14:00');
const NIGHT_DEPARTURE_MIN = parseClockTime('19:00');
const MAX_AFTERNOON_JOURNEY_MIN = 270;

/** Between the lodging and the vehicle, with luggage and formalities. */
const GROUND_MARGIN_MIN = 45;
const FLIGHT_DEPARTURE_MARGIN_MIN = 210;
const FLIGHT_ARRIVAL_MARGIN_MIN = 120;

/** From lodging to lodging, in minutes after the midnight that begins the travel day. */
interface Transfer {
  departureMin: number;
  arrivalMin: number;
}

/** The local clock time of `zonedTime`, counted from the midnight that begins `date`. */
export function getMinutesFromDate(date: string, zonedTime: string): number {
  const dayCount = countDaysBetween(date, getLocalDate(zonedTime));
  return dayCount * MINUTES_PER_DAY + parseClockTime(getLocalTime(zonedTime));
}

function estimateTransfer(context: PlanningContext, from: Stop, to: Stop, date: string | null) {
  const month = date ? getMonth(date) : null;
  const journey = context.intercityRouter.findJourney(from.cityId, to.cityId, { month });
  const journeyMin = journey?.durationMin ?? 0;
  const lastItems = listSegmentItems(context.trip, { stop: from, dayOffset: from.nights });
  const fixedEndsMin = lastItems.flatMap(
    item => findFixedInterval(context.catalogue, item)?.endMin ?? [],
  );
  // After a single night, the morning is half of the time that the town gets.
  const needsMorning = from.nights === 1 && journeyMin <= MAX_AFTERNOON_JOURNEY_MIN;
  let departureMin = Math.max(MORNING_DEPARTURE_MIN, context.dayStartMin);
  if (journey?.connections.some(connection => connection.overnight)) {
    departureMin = NIGHT_DEPARTURE_MIN;
  } else if (lastItems.length > 0 || needsMorning) {
    departureMin = Math.max(AFTERNOON_DEPARTURE_MIN, ...fixedEndsMin);
  }
  return { departureMin, arrivalMin: departureMin + journeyMin + 2 * GROUND_MARGIN_MIN };
}

function getBookedDepartureMin(date: string, { type, startAt }: Booking): number {
  const marginMin = type === 'flight' ? FLIGHT_DEPARTURE_MARGIN_MIN : GROUND_MARGIN_MIN;
  return getMinutesFromDate(date, startAt) - marginMin;
}

function findBookedArrivalMin(date: string, { type, endAt }: Booking): number | null {
  const marginMin = type === 'flight' ? FLIGHT_ARRIVAL_MARGIN_MIN : GROUND_MARGIN_MIN;
  return endAt ? getMinutesFromDate(date, endAt) + marginMin : null;
}

/** The journey on `date` to the stop at `stopIndex`. One past the last stop is the flight home. */
function getTransfer(context: PlanningContext, stopIndex: number, date: string | null): Transfer {
  const from = context.trip.stops[stopIndex - 1];
  const to = context.trip.stops[stopIndex];
  const estimate =
    from && to
      ? estimateTransfer(context, from, to, date)
      : { departureMin: TRIP_DEPARTURE_MIN, arrivalMin: TRIP_ARRIVAL_MIN };
  // Only the flight from home can have left on an earlier date.
  const bookings = (date ? listBookingEntries(context.trip.bookings, date) : [])
    .filter(({ booking, edge }) => isTransportBooking(booking) && (edge === 'start' || !from))
    .map(({ booking }) => booking);
  const [first] = bookings;
  const last = bookings.at(-1);
  if (!date || !first || !last) {
    return estimate;
  }
  const departureMin = getBookedDepartureMin(date, first);
  const delayMin = from ? departureMin - estimate.departureMin : 0;
  const arrivalMin = findBookedArrivalMin(date, last) ?? estimate.arrivalMin + delayMin;
  return { departureMin, arrivalMin };
}

/** The part of a segment that travel leaves free. It is empty when `close` is not after `open`. */
export function getFreeHours(context: PlanningContext, segment: DatedSegment): OpeningInterval {
  const { stop, dayOffset, date } = segment;
  const stopIndex = context.trip.stops.indexOf(stop);
  // A night train's arrival falls on the day after the travel day.
  const { arrivalMin } = getTransfer(context, stopIndex, date && addDays(date, -dayOffset));
  const departureMin = isDepartureSegment(segment)
    ? getTransfer(context, stopIndex + 1, date).departureMin
    : Infinity;
  return {
    open: Math.max(context.dayStartMin, arrivalMin - dayOffset * MINUTES_PER_DAY),
    close: Math.min(context.dayEndMin, departureMin),
  };
}
