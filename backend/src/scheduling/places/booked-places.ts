import type { Place } from '@duru/core/catalogue/place';
import { computeDistanceKm, hasCoordinates } from '@duru/core/geo/distance';
import { foldText } from '@duru/core/text/normalize';
import { getLocalDate } from '@duru/core/time/zoned-time';
import type { Booking } from '@duru/core/trip/booking';
import { listTripDays } from '@duru/core/trip/days';
import type { TripContent } from '@duru/core/trip/trip';

import type { Catalogue } from '../../catalogue/catalogue';
import { isDayInCity } from '../days/segments';

const SAME_PLACE_KM = 0.05;
/** People write "Louvre" or "루브르" for the Louvre Museum. */
const OPTIONAL_SUFFIX = / (Museums?|Gallery|박물관|미술관)$/;
const MIN_SHORT_NAME_IMPORTANCE = 5;

/** The places of a city that tours and tickets are for, by a name in the title or by position. */
export function listBookedPlaces(
  catalogue: Catalogue,
  cityId: string,
  bookings: readonly Booking[],
): Place[] {
  const admissions = bookings
    .filter(({ type, status }) => (type === 'tour' || type === 'ticket') && status !== 'cancelled')
    .map(booking => ({ ...booking, title: foldText(booking.title) }));
  if (admissions.length === 0) {
    return [];
  }
  return catalogue.listPlaces(cityId).filter(place => {
    const hasShortName = place.importance >= MIN_SHORT_NAME_IMPORTANCE;
    const names = [place.name, place.nameKo].map(name =>
      foldText(hasShortName ? name.replace(OPTIONAL_SUFFIX, '') : name),
    );
    return admissions.some(
      booking =>
        names.some(name => booking.title.includes(name)) ||
        (hasCoordinates(booking) && computeDistanceKm(booking, place) < SAME_PLACE_KM),
    );
  });
}

/** Leaves out the bookings of other stops, so that a ticket to Rome's Pantheon is not for Paris's. */
export function listLocalBookings(trip: TripContent, cityId: string): Booking[] {
  const tripDays = listTripDays(trip);
  const daysElsewhere = tripDays.filter(tripDay => !isDayInCity(tripDay, cityId));
  const isDayTripTown = daysElsewhere.length === tripDays.length;
  return trip.bookings.filter(
    ({ startAt }) =>
      isDayTripTown || !daysElsewhere.some(({ date }) => date === getLocalDate(startAt)),
  );
}
