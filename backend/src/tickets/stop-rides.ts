import type { Directions } from '@duru/core/api/transit';
import { MINUTES_PER_DAY, parseClockTime } from '@duru/core/time/clock-time';
import { getWeekdayIndex } from '@duru/core/time/dates';
import { buildDayRows } from '@duru/core/trip/day-rows';
import { listTripDays, type TripDay } from '@duru/core/trip/days';
import { listHopQueries } from '@duru/core/trip/hop-queries';
import type { Stop } from '@duru/core/trip/stop';
import type { TripContent } from '@duru/core/trip/trip';
import { getElement } from '@duru/core/collections';

import type { TransitNetwork } from '../transit/network';
import { findDirections } from '../transit/router';
import { estimateWalkMin } from '../transit/travel-times';
import type { Rides } from './ticket-optimiser';

const DAY_START_MIN = parseClockTime('09:00');
const DEPARTURE_MIN = parseClockTime('12:00');
const ARRIVAL_MIN = parseClockTime('15:00');
const DAY_END_MIN = parseClockTime('20:00');

export interface StopRides extends Rides {
  /** The trip's day number on which the stop is reached. */
  firstDay: number;
  scheduledDayCount: number;
  typicalDayCount: number;
}

function needsCityTicket({ kind, steps, durationMin, distanceKm }: Directions): boolean {
  return kind === 'straight'
    ? durationMin < estimateWalkMin(distanceKm)
    : steps.some(step => step.mode !== 'walk' && !step.hasSpecialFare);
}

/** The hops of the part of `tripDay` that is spent at `stop`, if anything is scheduled in it. */
function listScheduledHops(trip: TripContent, tripDay: TripDay, stop: Stop) {
  const rows = buildDayRows(trip, tripDay);
  const transferIndex = rows.findIndex(row => row.entry.kind === 'transfer');
  const stopRows =
    tripDay.stop === stop ? rows.slice(transferIndex + 1) : rows.slice(0, transferIndex);
  return stopRows.some(row => row.entry.kind === 'item') ? listHopQueries(stopRows, tripDay) : [];
}

/** A day without a schedule is assumed to have `ridesPerDay` rides, or half when it is a travel day. */
export function listStopRides(
  trip: TripContent,
  stop: Stop,
  network: TransitNetwork | null,
  ridesPerDay: number,
): StopRides {
  const tripDays = listTripDays(trip).filter(day => day.segments.some(part => part.stop === stop));
  const days = tripDays.map((tripDay, dayOffset) => {
    const isArrivalDay = dayOffset === 0;
    const isDepartureDay = dayOffset === stop.nights;
    const typicalRideCount =
      isArrivalDay || isDepartureDay ? Math.ceil(ridesPerDay / 2) : ridesPerDay;

    const hops = listScheduledHops(trip, tripDay, stop);
    const isScheduled = hops.length > 0;
    const clockTimes = isScheduled
      ? hops
          .filter(hop => needsCityTicket(findDirections(network, hop.from, hop.to)))
          .map(hop => hop.time)
      : Array.from({ length: typicalRideCount }, () => undefined);

    // Rides without a time are spread evenly over the hours spent in the city.
    const startMin = isArrivalDay ? ARRIVAL_MIN : DAY_START_MIN;
    const endMin = isDepartureDay ? DEPARTURE_MIN : DAY_END_MIN;
    const intervalMin = (endMin - startMin) / Math.max(1, clockTimes.length - 1);
    const timesMin = clockTimes.map(
      (time, index) =>
        dayOffset * MINUTES_PER_DAY +
        (time ? parseClockTime(time) : startMin + index * intervalMin),
    );
    return { isScheduled, timesMin };
  });

  const { day: firstDay, date: firstDate } = getElement(tripDays, 0);
  const scheduledDayCount = days.filter(day => day.isScheduled).length;
  return {
    timesMin: days.flatMap(day => day.timesMin).sort((first, second) => first - second),
    firstWeekdayIndex: firstDate ? getWeekdayIndex(firstDate) : null,
    firstDay,
    scheduledDayCount,
    typicalDayCount: days.length - scheduledDayCount,
  };
}
