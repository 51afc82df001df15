import { expect, test } from 'vitest';

import { applyDrafts, buildAddBooking, buildTrip } from '../../test/trip-builders';
import { listTripDays } from './days';
import { getCurrentCityId, getTripDate, isPreviousNight, sortTripsByClock } from './trip-clock';

const TIME_ZONES = { madrid: 'Europe/Madrid', lisbon: 'Europe/Lisbon', athens: 'Europe/Athens' };

const createClock = instant => ({
  now: new Date(instant),
  getTimeZone: cityId => TIME_ZONES[cityId],
});

/** Madrid 1–3 May, Lisbon 3–5 May, Athens 5–7 May. */
const trip = buildTrip({ stops: Object.keys(TIME_ZONES).map(cityId => ({ cityId, nights: 2 })) });

test.each([
  ['before the trip, in Korea', '2027-04-20T01:00+09:00', '2027-04-20'],
  ['on the morning of the flight', '2027-05-01T05:00+09:00', '2027-05-01'],
  ['when Korea is a day ahead', '2027-05-01T20:00+02:00', '2027-05-01'],
  ['at local midnight', '2027-05-02T00:00+02:00', '2027-05-02'],
  ['before travelling west', '2027-05-03T00:30+02:00', '2027-05-03'],
  ['before travelling east', '2027-05-04T23:30+01:00', '2027-05-04'],
  ['on the last evening', '2027-05-07T23:59+03:00', '2027-05-07'],
  ['after the trip', '2027-05-08T00:00+03:00', '2027-05-08'],
])('the date %s', (_description, instant, expectedDate) => {
  expect(getTripDate(trip, createClock(instant))).toBe(expectedDate);
});

test('a trip on its last evening sorts before an upcoming one', () => {
  const upcomingTrip = { ...trip, startDate: '2027-06-01' };

  const sortedTrips = sortTripsByClock([upcomingTrip, trip], createClock('2027-05-07T22:00+03:00'));

  expect(sortedTrips).toEqual([trip, upcomingTrip]);
});

test.each([
  ['17:59', 'madrid'],
  ['18:00', 'lisbon'],
])('with a flight that lands at 18:00, the city at %s is %s', (time, expectedCityId) => {
  const flight = {
    type: 'flight',
    startAt: '2027-05-03T17:40:00+02:00',
    endAt: '2027-05-03T18:00:00+01:00',
  };
  const bookedTrip = applyDrafts(trip, buildAddBooking(flight));
  const clock = createClock(`2027-05-03T${time}+01:00`);

  expect(getCurrentCityId(bookedTrip, listTripDays(trip)[2], clock)).toBe(expectedCityId);
});

test.each([
  ['01:00', true],
  ['05:00', false],
])('%s belongs to the previous night: %s', (time, expected) => {
  const clock = createClock(`2027-05-03T${time}+02:00`);

  expect(isPreviousNight(listTripDays(trip)[2], clock)).toBe(expected);
});
