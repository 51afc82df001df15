import { expect, it } from 'vitest';

import { getCountdown, sortTrips } from './countdown';

const TODAY = '2027-05-10';

function createTrip(startDate) {
  return { startDate, stops: [{ cityId: 'paris', nights: 3 }], updatedAt: '2027-01-01T00:00:00Z' };
}

it.each([
  ['2027-05-11', 'upcoming', 1],
  ['2027-05-10', 'current', 1],
  ['2027-05-07', 'current', 4],
  ['2027-05-06', 'past', 1],
])('a trip that starts on %s is %s, with dayCount %i', (startDate, phase, dayCount) => {
  expect(getCountdown(createTrip(startDate), TODAY)).toEqual({ phase, dayCount });
});

it('sorts current, upcoming, undated and past trips, nearest first', () => {
  const expected = ['2027-05-09', '2027-06-01', '2027-09-01', null, '2027-03-01', '2026-03-01'];

  const trips = sortTrips(expected.map(createTrip).reverse(), TODAY);

  expect(trips.map(trip => trip.startDate)).toEqual(expected);
});
