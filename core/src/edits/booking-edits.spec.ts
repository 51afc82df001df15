import { expect, test } from 'vitest';

import {
  applyDrafts,
  buildAddBooking,
  buildTrip,
  listRejectionReasons,
} from '../../test/trip-builders';
import { countMinutesBetween } from '../time/zoned-time';

const addBooking = fields => applyDrafts(buildTrip(), buildAddBooking(fields));

function updateFirstBooking(trip, changes) {
  return applyDrafts(trip, { type: 'updateBooking', bookingId: trip.bookings[0].id, changes })
    .bookings[0];
}

test('bookings at the same instant are ordered by type', () => {
  const types = ['flight', 'train', 'bus', 'ferry', 'lodging', 'tour', 'ticket'];

  const trip = applyDrafts(
    buildTrip(),
    ...types.toReversed().map(type => buildAddBooking({ type })),
  );

  expect(trip.bookings.map(booking => booking.type)).toEqual(types);
});

test('bookings are sorted by instant, not by local time', () => {
  const trip = applyDrafts(
    buildTrip(),
    buildAddBooking({ title: 'Paris', startAt: '2027-05-01T09:00:00+02:00' }),
    buildAddBooking({
      title: 'Seoul',
      startAt: '2027-05-01T12:00:00+09:00',
      timeZone: 'Asia/Seoul',
    }),
  );

  expect(trip.bookings.map(booking => booking.title)).toEqual(['Seoul', 'Paris']);
});

test("an instant sent in Seoul's offset is stored in the booking's own zone", () => {
  expect(addBooking({ startAt: '2027-05-04T03:00:00+09:00' }).bookings[0].startAt).toBe(
    '2027-05-03T20:00:00+02:00',
  );
});

test('a westbound flight may land at an earlier local time', () => {
  const [flight] = addBooking({
    type: 'flight',
    startAt: '2027-05-02T10:00:00+03:00',
    timeZone: 'Europe/Helsinki',
    endAt: '2027-05-02T09:55:00+02:00',
    endTimeZone: 'Europe/Stockholm',
  }).bookings;

  expect(countMinutesBetween(flight.startAt, flight.endAt)).toBe(55);
});

test('each end of a flight keeps its own zone', () => {
  const [flight] = addBooking({
    type: 'flight',
    startAt: '2027-05-01T03:00:00Z',
    timeZone: 'Asia/Seoul',
    endAt: '2027-05-01T17:00:00Z',
    endTimeZone: 'Europe/Paris',
  }).bookings;

  expect(flight).toMatchObject({
    startAt: '2027-05-01T12:00:00+09:00',
    endAt: '2027-05-01T19:00:00+02:00',
  });
});

test('a booking that ends before it starts is rejected', () => {
  const edit = buildAddBooking({ endAt: '2027-05-02T09:00:00+02:00' });

  expect(listRejectionReasons(buildTrip(), edit)).toEqual(['ends_before_start']);
});

test('an estimate option is added only once', () => {
  const trip = applyDrafts(
    buildTrip(),
    buildAddBooking({ sourceKey: 'option' }),
    buildAddBooking({ sourceKey: 'option' }),
  );

  expect(trip.bookings).toHaveLength(1);
});

test('editing the note keeps both dates', () => {
  const dates = { startAt: '2027-05-03T15:00:00+02:00', endAt: '2027-05-06T11:00:00+02:00' };

  expect(
    updateFirstBooking(addBooking({ type: 'lodging', ...dates }), { note: 'Late arrival' }),
  ).toMatchObject(dates);
});

test('changing the type keeps the date', () => {
  expect(updateFirstBooking(addBooking({ type: 'ticket' }), { type: 'tour' }).startAt).toBe(
    '2027-05-02T10:00:00+02:00',
  );
});
