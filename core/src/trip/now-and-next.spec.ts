import { expect, test } from 'vitest';

import { applyDrafts, buildAddBooking, buildAddItem, buildTrip } from '../../test/trip-builders';
import { listTripDays } from './days';
import { findNowAndNext } from './now-and-next';

const trip = applyDrafts(
  buildTrip(),
  buildAddBooking({
    type: 'train',
    title: 'Night train',
    startAt: '2027-05-01T21:30:00+02:00',
    endAt: '2027-05-02T08:30:00+02:00',
  }),
  buildAddItem('Louvre', { day: 2, startTime: '09:30', durationMin: 150 }),
  buildAddItem('Cafe', { day: 2 }),
  buildAddBooking({
    type: 'lodging',
    title: 'Hotel',
    startAt: '2027-05-02T15:00:00+02:00',
    endAt: '2027-05-04T11:00:00+02:00',
  }),
  buildAddItem('Dinner', { day: 2, startTime: '20:00' }),
);

const getTitle = entry => entry && (entry.item ?? entry.booking).title;

test.each([
  ['an overnight train is current until it arrives', '07:00', ['Night train', 'Louvre', 150]],
  ['nothing is current between entries', '09:00', [null, 'Louvre', 30]],
  ['an untimed item is next after the one before it', '11:59', ['Louvre', 'Cafe', null]],
  ['a check-in can be next', '12:00', [null, 'Hotel', 180]],
  ['a stay is never current', '16:00', [null, 'Dinner', 240]],
  ['an item with no duration lasts an hour', '20:59', ['Dinner', null, null]],
  ['nothing is left at the end of the day', '21:00', [null, null, null]],
])('%s', (_description, time, expected) => {
  const clock = { now: new Date(`2027-05-02T${time}+02:00`), getTimeZone: () => 'Europe/Paris' };

  const { current, next, minutesUntilNext } = findNowAndNext(trip, listTripDays(trip)[1], clock);

  expect([getTitle(current), getTitle(next), minutesUntilNext]).toEqual(expected);
});
