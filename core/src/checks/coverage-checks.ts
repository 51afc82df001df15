import { getElement, listAdjacentPairs, sumBy } from '../collections';
import { clampValue } from '../math';
import { addDays, listDates } from '../time/dates';
import { countMinutesBetween, createZonedTime, getLocalDate } from '../time/zoned-time';
import { isTransportBooking, type Booking } from '../trip/booking';
import { findLodgingForNight } from '../trip/day-timeline';
import { listStays } from '../trip/days';
import type { CheckContext, DatedTrip, Finding } from './finding';

/** A night needs no bed when `MIN_NIGHT_TRAVEL_MIN` of the minutes from midnight to 06:00 are on board. */
const NIGHT_MIN = 360;
const MIN_NIGHT_TRAVEL_MIN = 180;

function isNightOnBoard(bookings: readonly Booking[], date: string, timeZone: string): boolean {
  const midnight = createZonedTime(addDays(date, 1), '00:00', timeZone);
  const clampToNight = (instant: string) =>
    clampValue(countMinutesBetween(midnight, instant), 0, NIGHT_MIN);
  const travelMin = sumBy(
    bookings.filter(isTransportBooking),
    ({ startAt, endAt }) => clampToNight(endAt ?? startAt) - clampToNight(startAt),
  );
  return travelMin >= MIN_NIGHT_TRAVEL_MIN;
}

/** Consecutive nights without a bed at one stop are one finding. */
export function checkBeds(
  { stops, startDate, bookings }: DatedTrip,
  context: CheckContext,
): Finding[] {
  return listStays(stops, startDate).flatMap(({ stop: { cityId, nights }, checkInDate }) => {
    const { timeZone } = context.getCity(cityId);
    const uncoveredDates = listDates(checkInDate, nights).filter(
      date =>
        date >= context.today &&
        !findLodgingForNight(bookings, date) &&
        !isNightOnBoard(bookings, date, timeZone),
    );
    const firstDates = uncoveredDates.filter(date => !uncoveredDates.includes(addDays(date, -1)));
    const lastDates = uncoveredDates.filter(date => !uncoveredDates.includes(addDays(date, 1)));
    return firstDates.map((date, index): Finding => ({
      kind: 'missingBed',
      date,
      cityId,
      checkOutDate: addDays(getElement(lastDates, index), 1),
    }));
  });
}

interface Move {
  date: string;
  fromCityId: string | null;
  toCityId: string | null;
}

function listMoves({ stops, startDate }: DatedTrip): Move[] {
  const stays = listStays(stops, startDate);
  const lastStay = getElement(stays, -1);
  return [
    { date: startDate, fromCityId: null, toCityId: getElement(stops, 0).cityId },
    ...listAdjacentPairs(stays).map(([from, to]) => ({
      date: to.checkInDate,
      fromCityId: from.stop.cityId,
      toCityId: to.stop.cityId,
    })),
    { date: lastStay.checkOutDate, fromCityId: lastStay.stop.cityId, toCityId: null },
  ].filter(move => move.fromCityId !== move.toCityId);
}

/** A journey serves one move: that of its departure date, or else that of its arrival date. */
function findServedMove(
  { type, startAt, endAt }: Booking,
  moves: readonly Move[],
): Move | undefined {
  const departureDate = getLocalDate(startAt);
  const candidates = type === 'flight' ? moves : moves.slice(1, -1);
  const move =
    candidates.find(({ date }) => date === departureDate) ??
    candidates.find(({ date }) => date === getLocalDate(endAt ?? startAt));
  if (move || type !== 'flight') {
    return move;
  }
  // A long-haul flight may leave on the day before the trip, or after midnight of its last day.
  const outbound = getElement(moves, 0);
  const inbound = getElement(moves, -1);
  if (departureDate === addDays(outbound.date, -1)) {
    return outbound;
  }
  return departureDate === addDays(inbound.date, 1) ? inbound : undefined;
}

export function checkTickets(trip: DatedTrip): Finding[] {
  const moves = listMoves(trip);
  const servedMoves = trip.bookings
    .filter(isTransportBooking)
    .map(booking => findServedMove(booking, moves));
  return moves
    .filter(move => !servedMoves.includes(move))
    .map(move => ({ kind: 'missingTicket', ...move }));
}
