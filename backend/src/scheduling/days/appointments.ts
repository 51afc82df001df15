import type { Place } from '@duru/core/catalogue/place';
import { hasCoordinates } from '@duru/core/geo/distance';
import { getLocalDate } from '@duru/core/time/zoned-time';
import { isTransportBooking, type Booking } from '@duru/core/trip/booking';
import { listBookingEntries } from '@duru/core/trip/day-timeline';

import { getActivityCategory, getLoadMin } from '../activities/activity';
import { MEALS } from '../activities/meals';
import type { Appointment } from '../city/city-task';
import { findFixedInterval, findItemPlace, findItemPoint } from '../items/item-roles';
import { listBookedPlaces } from '../places/booked-places';
import { MEAL_KINDS } from '../places/place-traits';
import type { PlanningContext } from '../planning-context';
import type { DayFrame } from './day-frame';
import { getMinutesFromDate } from './free-hours';
import { isDepartureSegment, isWholeDay, listSegmentItems } from './segments';

const DEFAULT_BOOKING_MIN = 120;
/** A ticket that is valid for longer is a pass, which takes none of the day. */
const MAX_TICKET_MIN = 12 * 60;

interface FixedEvent extends Pick<Appointment, 'point' | 'startMin' | 'endMin'> {
  title: string;
  place: Place | undefined;
}

function listItemEvents(context: PlanningContext, frame: DayFrame): FixedEvent[] {
  return listSegmentItems(context.trip, frame).flatMap(item => {
    const interval = findFixedInterval(context.catalogue, item);
    const place = findItemPlace(context.catalogue, item);
    const point = findItemPoint(context.catalogue, item) ?? frame.base;
    return interval ? { title: item.title, place, point, ...interval } : [];
  });
}

function listBookingEvents(context: PlanningContext, frame: DayFrame, date: string): FixedEvent[] {
  const createEvent = (booking: Booking): FixedEvent => {
    const [place] = listBookedPlaces(context.catalogue, frame.city.id, [booking]);
    const { lat, lon } = hasCoordinates(booking) ? booking : (place ?? frame.base);
    const startMin = getMinutesFromDate(date, booking.startAt);
    const endMin = booking.endAt
      ? getMinutesFromDate(date, booking.endAt)
      : startMin + (place?.durationMin ?? DEFAULT_BOOKING_MIN);
    return { title: booking.title, place, point: { lat, lon }, startMin, endMin };
  };
  const bookings = listBookingEntries(context.trip.bookings, date).map(({ booking }) => booking);
  const tours = bookings.filter(({ type }) => type === 'tour').map(createEvent);
  const tickets = bookings
    .filter(({ type }) => type === 'ticket')
    .map(createEvent)
    .filter(({ startMin, endMin }) => endMin - startMin <= MAX_TICKET_MIN);
  // Rides in the middle of a stay are the user's own outing, which lasts until the last one ends.
  const rides = bookings
    .filter(booking => isTransportBooking(booking) && getLocalDate(booking.startAt) === date)
    .map(createEvent);
  const endMin = Math.max(...rides.map(ride => ride.endMin));
  const outings = rides[0] && isWholeDay(frame) ? [{ ...rides[0], point: frame.base, endMin }] : [];
  // On a travel day, a booking on the other side of the journey belongs to the other stop.
  return [...tours, ...tickets, ...outings].filter(
    event =>
      (frame.dayOffset > 0 || event.endMin > frame.hours.open) &&
      (!isDepartureSegment(frame) || event.startMin < frame.hours.close),
  );
}

function findMeal({ title, place, startMin }: FixedEvent) {
  const isEatery = place !== undefined && MEAL_KINDS.has(place.kind);
  return MEALS.find(
    ({ titlePattern, period }) =>
      titlePattern.test(title) || (isEatery && period.open <= startMin && startMin < period.close),
  );
}

/** The bookings and user-timed items of `frame`, in time order. */
export function listAppointments(context: PlanningContext, frame: DayFrame): Appointment[] {
  const bookingEvents = frame.date ? listBookingEvents(context, frame, frame.date) : [];
  return [...listItemEvents(context, frame), ...bookingEvents]
    .sort((first, second) => first.startMin - second.startMin)
    .map(event => {
      const { point, startMin, endMin, place } = event;
      const meal = findMeal(event);
      const category = meal?.category ?? getActivityCategory(place);
      const loadMin = meal ? 0 : getLoadMin(context, endMin - startMin);
      return { point, startMin, endMin, category, loadMin };
    });
}
