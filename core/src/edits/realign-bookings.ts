import { getElement } from '../collections';
import { LIMITS } from '../limits';
import { addDays, countDaysBetween } from '../time/dates';
import { getLocalDate, shiftZonedTime } from '../time/zoned-time';
import { compareBookings, type Booking } from '../trip/booking';
import { listStays, type Stay } from '../trip/days';
import type { TripContent } from '../trip/trip';

/** How the part of the route under a booking has changed. */
interface Displacement {
  startDays: number;
  endDays: number;
  /** True when moving the dates is not enough, because the cities changed. */
  isMismatched: boolean;
}

const STOP_REMOVED: Displacement = { startDays: 0, endDays: 0, isMismatched: true };

function createDisplacement(oldDate: string, newDate: string, isMismatched: boolean): Displacement {
  const dayCount = countDaysBetween(oldDate, newDate);
  return { startDays: dayCount, endDays: dayCount, isMismatched };
}

/** Gives a booking entered by hand the anchor that its dates imply. */
function resolveAnchor(booking: Booking, stays: Stay[]): Pick<Booking, 'anchor' | 'stopId'> {
  if (booking.anchor) {
    return booking;
  }
  const date = getLocalDate(booking.startAt);
  const tripStartDate = getElement(stays, 0).checkInDate;
  if (date < tripStartDate || (date === tripStartDate && booking.type === 'flight')) {
    return { anchor: 'tripStart', stopId: null };
  }
  const stay = stays.find(({ checkOutDate }) => date < checkOutDate);
  if (!stay) {
    return { anchor: 'tripEnd', stopId: null };
  }
  const coversStay =
    booking.type === 'lodging' &&
    date === stay.checkInDate &&
    getLocalDate(booking.endAt ?? '') === stay.checkOutDate;
  return { anchor: coversStay ? 'stay' : null, stopId: stay.stop.id };
}

function computeDisplacement(booking: Booking, oldStays: Stay[], newStays: Stay[]): Displacement {
  const { anchor, stopId } = resolveAnchor(booking, oldStays);
  if (anchor === 'tripStart' || anchor === 'tripEnd') {
    const index = anchor === 'tripStart' ? 0 : -1;
    const dateField = anchor === 'tripStart' ? 'checkInDate' : 'checkOutDate';
    const oldStay = getElement(oldStays, index);
    const newStay = getElement(newStays, index);
    const hasCityChanged = oldStay.stop.cityId !== newStay.stop.cityId;
    return createDisplacement(oldStay[dateField], newStay[dateField], hasCityChanged);
  }

  const oldStay = oldStays.find(({ stop }) => stop.id === stopId);
  const newStay = newStays.find(({ stop }) => stop.id === stopId);
  if (!oldStay || !newStay) {
    return STOP_REMOVED;
  }
  const displacement = createDisplacement(oldStay.checkInDate, newStay.checkInDate, false);
  if (anchor === 'stay') {
    return {
      ...displacement,
      endDays: countDaysBetween(oldStay.checkOutDate, newStay.checkOutDate),
    };
  }
  if (anchor === 'arrival') {
    const oldOriginId = oldStays[oldStay.stop.order - 1]?.stop.cityId;
    const newOriginId = newStays[newStay.stop.order - 1]?.stop.cityId;
    return { ...displacement, isMismatched: oldOriginId !== newOriginId };
  }
  const newDate = addDays(getLocalDate(booking.startAt), displacement.startDays);
  return { ...displacement, isMismatched: newDate > newStay.checkOutDate };
}

/** Keeps the nightly price of a stay that is extended or shortened by `addedNights`. */
function rescalePrice(booking: Booking, addedNights: number): Pick<Booking, 'price' | 'priceKrw'> {
  const { startAt, endAt, price, priceKrw } = booking;
  const nights = countDaysBetween(getLocalDate(startAt), getLocalDate(endAt ?? startAt));
  const factor = nights > 0 ? (nights + addedNights) / nights : 1;
  const scaleAmount = (amount: number) => Math.min(amount * factor, LIMITS.priceKrw);
  return {
    price: price && { ...price, amount: Number(scaleAmount(price.amount).toFixed(2)) },
    priceKrw: priceKrw && Math.round(scaleAmount(priceKrw)),
  };
}

function applyDisplacement(booking: Booking, displacement: Displacement): Booking {
  const { startDays, endDays, isMismatched } = displacement;
  if (booking.status === 'cancelled' || (startDays === 0 && endDays === 0 && !isMismatched)) {
    return booking;
  }
  const startAt = shiftZonedTime(booking.startAt, booking.timeZone, startDays);
  const endAt =
    booking.endAt &&
    shiftZonedTime(booking.endAt, booking.endTimeZone ?? booking.timeZone, endDays);
  const endsBeforeStart = endAt !== null && Date.parse(endAt) < Date.parse(startAt);
  if (booking.status === 'booked' || endsBeforeStart) {
    return { ...booking, needsReview: true };
  }
  return {
    ...booking,
    ...rescalePrice(booking, endDays - startDays),
    startAt,
    endAt,
    needsReview: booking.needsReview || isMismatched,
  };
}

/** Planned bookings move with their stop. Booked ones keep their dates and are flagged. */
export function realignBookings(
  trip: TripContent,
  newRoute: Pick<TripContent, 'startDate' | 'stops'>,
): Booking[] {
  if (!trip.startDate || !newRoute.startDate) {
    return trip.bookings;
  }
  const oldStays = listStays(trip.stops, trip.startDate);
  const newStays = listStays(newRoute.stops, newRoute.startDate);
  return trip.bookings
    .map(booking => applyDisplacement(booking, computeDisplacement(booking, oldStays, newStays)))
    .sort(compareBookings);
}
