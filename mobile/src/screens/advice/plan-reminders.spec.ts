import { addDays } from '@duru/core/time/dates';
import { expect, test } from 'vitest';

import { planReminders } from './plan-reminders';

const options = {
  now: new Date('2027-01-08T12:00:00'),
  packExpiryTimestamp: Date.parse('2027-06-01'),
  title: 'Time to book',
};

function buildBooking(fields = {}) {
  return {
    tripId: 'trip',
    title: 'Flight',
    status: 'planned',
    startAt: '2027-10-01T10:00:00+02:00',
    adviceDate: '2027-02-01',
    ...fields,
  };
}

test('bookings with one advice date share a reminder on that morning', () => {
  expect(planReminders([buildBooking(), buildBooking({ title: 'Hotel' })], options)).toMatchObject([
    { body: 'Flight, Hotel', timestamp: new Date(2027, 1, 1, 10).getTime() },
  ]);
});

test.each([
  ['is booked', { status: 'booked' }],
  ['is cancelled', { status: 'cancelled' }],
  ['has no advice', { adviceDate: null }],
  ['was due earlier today', { adviceDate: '2027-01-08' }],
  ['is due after the pack expires', { adviceDate: '2027-07-01' }],
])('no reminder is planned for a booking that %s', (_name, fields) => {
  expect(planReminders([buildBooking(fields)], options)).toEqual([]);
});

test('keeps the nearest 45 reminders', () => {
  const dates = Array.from({ length: 60 }, (_, offset) => addDays('2027-02-01', offset));
  const bookings = dates.map(adviceDate => buildBooking({ adviceDate })).reverse();

  expect(planReminders(bookings, options).map(({ id }) => id)).toEqual(
    dates.slice(0, 45).map(date => `trip:${date}`),
  );
});
