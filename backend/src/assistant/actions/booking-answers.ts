import { listAdjacentPairs } from '@duru/core/collections';
import { addDays } from '@duru/core/time/dates';
import { BOOKING_PERIODS } from '@duru/core/trip/booking-advice';
import { getArrivalDays } from '@duru/core/trip/days';
import type { ScheduleItem } from '@duru/core/trip/schedule-item';

import { findItemPlace } from '../../scheduling/items/item-roles';
import type { Action } from '../parser/action';
import type { Subject } from '../subjects/subject';
import { findTripJourney } from './journeys';
import { findDayDate } from './opening-checks';
import type { Outcome, Turn } from './turn';

/** The date `daysAhead` before `day`, or only the count for a trip without dates. */
function describeBookingDate(
  turn: Turn,
  day: number | undefined,
  daysAhead: number,
  edge: 'from' | 'by',
): string {
  const { messages, format } = turn;
  const travelDate = findDayDate(turn.trip, day);
  if (!travelDate) {
    return messages.bookingEdges[edge](messages.daysAhead(daysAhead));
  }
  const date = addDays(travelDate, -daysAhead);
  return date <= turn.today
    ? messages.bookNow
    : messages.bookingEdges[edge](format.formatDate(date));
}

/** One line for each ride between stops whose operator has a booking window. */
function listRideLines(turn: Turn): string[] {
  const { trip, tools, messages, getCityName } = turn;
  const arrivalDays = getArrivalDays(trip.stops);
  return listAdjacentPairs(trip.stops).flatMap(([origin, destination]) => {
    const connections = findTripJourney(turn, origin.cityId, destination.cityId)?.connections ?? [];
    return connections.flatMap(({ mode, from, to, operator }) => {
      const windowDays = tools.catalogue.findOperator(operator)?.bookingWindowDays;
      return windowDays
        ? `• ${messages.modes[mode]} ${getCityName(from)} → ${getCityName(to)}: ${describeBookingDate(turn, arrivalDays.get(destination.id), windowDays, 'from')}`
        : [];
    });
  });
}

function describeVisitDate({ trip, messages, format }: Turn, item?: ScheduleItem): string | null {
  const date = findDayDate(trip, item?.day);
  return item && date ? messages.bookFor(format.formatDateWithWeekday(date), item.startTime) : null;
}

export function answerBooking(turn: Turn, _action: Action, subjects: Subject[]): Outcome {
  const { trip, tools, messages, getName } = turn;
  const placeLines = subjects.flatMap(({ place, items: [item] }) =>
    place
      ? [
          messages.bookAhead[place.bookAhead ?? 'optional'](getName(place)),
          place.bookAhead && describeVisitDate(turn, item),
        ]
      : [],
  );
  if (placeLines.length > 0) {
    return { lines: placeLines };
  }
  const requiredNames = trip.schedule
    .flatMap(item => findItemPlace(tools.catalogue, item) ?? [])
    .filter(({ bookAhead }) => bookAhead === 'required')
    .map(getName);
  return {
    lines: [
      messages.whenToBook,
      `• ${messages.costParts.flights}: ${describeBookingDate(turn, 1, BOOKING_PERIODS.flight.firstDaysAhead, 'from')}`,
      `• ${messages.costParts.lodging}: ${describeBookingDate(turn, 1, BOOKING_PERIODS.lodging.lastDaysAhead, 'by')}`,
      ...listRideLines(turn),
      requiredNames.length > 0 && messages.bookAhead.required(requiredNames.join(', ')),
    ],
  };
}
