import { createId } from '@duru/core/ids';
import { addDays, getWeekdayIndex } from '@duru/core/time/dates';
import { createZonedTime } from '@duru/core/time/zoned-time';

export const LOUVRE = {
  title: 'Louvre Museum',
  titleKo: '루브르 박물관',
  placeId: 'paris.louvre-museum',
  lat: 48.86115,
  lon: 2.33586,
};
export const EIFFEL_TOWER = {
  title: 'Eiffel Tower',
  titleKo: '에펠탑',
  placeId: 'paris.eiffel-tower',
  lat: 48.85826,
  lon: 2.2945,
};

/** Day 1 is a Monday in May of next year, so weekdays and zone offsets are the same in every run. */
export function getTripDate(day) {
  const midMay = `${new Date().getUTCFullYear() + 1}-05-15`;
  return addDays(midMay, day - 1 - getWeekdayIndex(midMay));
}

export function getParisTime(day, clockTime) {
  return createZonedTime(getTripDate(day), clockTime, 'Europe/Paris');
}

/** Creates a dated trip with `items` and `bookings`, which default to the zone of Paris. */
export async function createPlannedTrip(user, { items = [], bookings = [], ...fields } = {}) {
  const trip = await user.createTrip({ startDate: getTripDate(1), ...fields });
  const edits = [
    ...items.map(item => ({ type: 'addScheduleItem', item: { id: createId(), ...item } })),
    ...bookings.map(booking => ({
      type: 'addBooking',
      booking: { id: createId(), timeZone: 'Europe/Paris', ...booking },
    })),
  ];
  if (edits.length > 0) {
    await user.postEdits(trip.id, edits);
  }
  return trip;
}
