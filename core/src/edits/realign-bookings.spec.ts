import { expect, test } from 'vitest';

import {
  applyDrafts,
  buildAddBooking,
  buildChangeRoute,
  buildTrip,
} from '../../test/trip-builders';

const PARIS_HOTEL = {
  type: 'lodging',
  startAt: '2027-05-01T15:00:00+02:00',
  endAt: '2027-05-04T11:00:00+02:00',
};

function moveStartDate(bookingFields, startDate) {
  return applyDrafts(buildTrip(), buildAddBooking(bookingFields), {
    type: 'setStartDate',
    startDate,
  }).bookings[0];
}

test('a planned booking follows the start date and keeps its clock time in winter', () => {
  expect(moveStartDate({}, '2027-12-01')).toMatchObject({
    startAt: '2027-12-02T10:00:00+01:00',
    needsReview: false,
  });
});

test('a booked ticket keeps its date and is flagged', () => {
  expect(moveStartDate({ status: 'booked' }, '2027-04-30')).toMatchObject({
    startAt: '2027-05-02T10:00:00+02:00',
    needsReview: true,
  });
});

test('a cancelled booking is left alone', () => {
  expect(moveStartDate({ status: 'cancelled' }, '2027-04-30')).toMatchObject({
    startAt: '2027-05-02T10:00:00+02:00',
    needsReview: false,
  });
});

test('a planned lodging grows with its stop', () => {
  const trip = applyDrafts(buildTrip(), buildAddBooking(PARIS_HOTEL));

  const { bookings } = applyDrafts(
    trip,
    buildChangeRoute({ type: 'setStopNights', stopId: trip.stops[0].id, nights: 5 }),
  );

  expect(bookings[0].endAt).toBe('2027-05-06T11:00:00+02:00');
});

test("a planned lodging's price follows its number of nights", () => {
  const trip = applyDrafts(buildTrip(), buildAddBooking({ ...PARIS_HOTEL, priceKrw: 300_000 }));

  const { bookings } = applyDrafts(
    trip,
    buildChangeRoute({ type: 'setStopNights', stopId: trip.stops[0].id, nights: 5 }),
  );

  expect(bookings[0].priceKrw).toBe(500_000);
});

test("a removed stop's booking is kept and flagged", () => {
  const trip = applyDrafts(buildTrip(), buildAddBooking(PARIS_HOTEL));

  const { bookings } = applyDrafts(
    trip,
    buildChangeRoute({ type: 'removeStop', stopId: trip.stops[0].id }),
  );

  expect(bookings).toMatchObject([{ ...PARIS_HOTEL, needsReview: true }]);
});

test('a train is flagged when the city before its stop changes', () => {
  const trip = buildTrip();
  const train = {
    type: 'train',
    startAt: '2027-05-06T09:00:00+02:00',
    anchor: 'arrival',
    stopId: trip.stops[2].id,
  };

  const { bookings } = applyDrafts(
    trip,
    buildAddBooking(train),
    buildChangeRoute({ type: 'removeStop', stopId: trip.stops[1].id }),
  );

  expect(bookings[0]).toMatchObject({ startAt: '2027-05-04T09:00:00+02:00', needsReview: true });
});

test('a change to a later stop does not flag an earlier booking', () => {
  const trip = applyDrafts(buildTrip(), buildAddBooking({ status: 'booked' }));

  const { bookings } = applyDrafts(
    trip,
    buildChangeRoute({ type: 'setStopNights', stopId: trip.stops[2].id, nights: 1 }),
  );

  expect(bookings[0].needsReview).toBe(false);
});
