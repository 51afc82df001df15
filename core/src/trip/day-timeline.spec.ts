import { expect, test } from 'vitest';

import { applyDrafts, buildAddBooking, buildAddItem, buildTrip } from '../../test/trip-builders';
import { buildDayTimeline, findLodgingForNight } from './day-timeline';
import { listTripDays } from './days';

function listTitles(trip, day) {
  return buildDayTimeline(trip, listTripDays(trip)[day - 1]).map(
    entry => (entry.item ?? entry.booking).title,
  );
}

test('an untimed item leaves the timed entries in order', () => {
  const trip = applyDrafts(
    buildTrip(),
    buildAddItem('Morning', { day: 2, startTime: '09:00' }),
    buildAddBooking({ type: 'train', title: 'Train', startAt: '2027-05-02T12:00:00+02:00' }),
    buildAddItem('Afternoon', { day: 2, startTime: '16:00' }),
    buildAddItem('Cafe', { day: 2 }),
  );

  expect(listTitles(trip, 2)).toEqual(['Morning', 'Train', 'Afternoon', 'Cafe']);
});

test('a night train shows on both of its days', () => {
  const trip = applyDrafts(
    buildTrip(),
    buildAddBooking({
      type: 'train',
      title: 'Nightjet',
      startAt: '2027-05-04T21:30:00+02:00',
      endAt: '2027-05-05T08:30:00+02:00',
    }),
  );

  expect([4, 5, 6].map(day => listTitles(trip, day))).toEqual([['Nightjet'], ['Nightjet'], []]);
});

test("a travel day's train sits between the two stops' untimed items", () => {
  const trip = applyDrafts(
    buildTrip(),
    buildAddItem('Lake walk', { day: 4 }),
    buildAddItem('Bakery', { day: 4, placeId: 'paris.bakery' }),
    buildAddBooking({ type: 'train', title: 'Train', startAt: '2027-05-04T10:00:00+02:00' }),
  );

  expect(listTitles(trip, 4)).toEqual(['Bakery', 'Train', 'Lake walk']);
});

test('a cancelled booking is not in the timeline', () => {
  expect(listTitles(applyDrafts(buildTrip(), buildAddBooking({ status: 'cancelled' })), 2)).toEqual(
    [],
  );
});

test('a lodging covers each night up to its check-out date', () => {
  const { bookings } = applyDrafts(
    buildTrip(),
    buildAddBooking({
      type: 'lodging',
      title: 'Hotel',
      startAt: '2027-05-01T15:00:00+02:00',
      endAt: '2027-05-04T11:00:00+02:00',
    }),
  );

  const titles = ['2027-05-01', '2027-05-03', '2027-05-04'].map(
    date => findLodgingForNight(bookings, date)?.title,
  );
  expect(titles).toEqual(['Hotel', 'Hotel', undefined]);
});
