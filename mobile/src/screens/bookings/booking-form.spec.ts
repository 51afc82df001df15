import { describe, expect, it } from 'vitest';

import { applyDrafts, buildAddBooking, buildTrip } from '../../../../core/test/trip-builders';
import { createBookingFormSchema, createNewBookingValues, toBookingValues } from './booking-form';
import { createAddBookingEdit, createUpdateBookingEdit } from './booking-form-edits';
import { changeStartDate, changeType } from './booking-timing';

const RATES = { EUR: 1520 };
const HOTEL = {
  type: 'lodging',
  startAt: '2027-05-03T15:00:00+02:00',
  endAt: '2027-05-06T11:00:00+02:00',
  price: { amount: 100, currency: 'EUR' },
  priceKrw: 150_000,
};

/** Opens the form on a booking with `fields`, applies `getChanges`, saves and returns the booking. */
function editBooking(fields, getChanges) {
  const trip = applyDrafts(buildTrip(), buildAddBooking(fields));
  const [booking] = trip.bookings;
  const initialValues = toBookingValues(trip, booking);
  const values = { ...initialValues, ...getChanges(trip, initialValues.timing) };
  return applyDrafts(trip, createUpdateBookingEdit(trip, booking.id, initialValues, values, RATES))
    .bookings[0];
}

describe('editing a booking', () => {
  it('keeps the dates and the won amount when only the note changes', () => {
    expect(editBooking(HOTEL, () => ({ note: 'Late arrival' }))).toMatchObject({
      ...HOTEL,
      note: 'Late arrival',
    });
  });

  it('converts a changed price at the current rate', () => {
    const booking = editBooking(HOTEL, () => ({ price: { text: '200', currency: 'EUR' } }));

    expect(booking.priceKrw).toBe(304_000);
  });

  it('keeps the date when a ticket becomes a tour', () => {
    const startAt = '2027-05-03T09:00:00+02:00';

    const booking = editBooking({ type: 'ticket', startAt }, (trip, timing) => ({
      timing: changeType(trip, timing, 'tour'),
    }));

    expect(booking).toMatchObject({ type: 'tour', startAt });
  });

  it('has only the new dates when a ticket becomes a lodging', () => {
    const booking = editBooking({ type: 'ticket' }, (trip, timing) => ({
      timing: {
        ...changeStartDate(changeType(trip, timing, 'lodging'), '2027-05-03'),
        endDate: '2027-05-06',
      },
    }));

    expect(booking).toMatchObject({ type: 'lodging', startAt: HOTEL.startAt, endAt: HOTEL.endAt });
  });

  it('drops the arrival, zones and link when a flight becomes a tour', () => {
    const flight = {
      type: 'flight',
      timeZone: 'Asia/Seoul',
      endAt: '2027-05-02T23:00:00+02:00',
      endTimeZone: 'Europe/Paris',
      url: 'https://example.com',
    };

    const booking = editBooking(flight, (trip, timing) => ({
      timing: changeType(trip, timing, 'tour'),
    }));

    expect(booking).toMatchObject({
      timeZone: 'Europe/Paris',
      endAt: null,
      endTimeZone: null,
      url: null,
    });
  });
});

describe('adding a booking', () => {
  const trip = buildTrip();
  const createValues = defaults => createNewBookingValues(trip, { title: 'Title', ...defaults });
  const listInvalidFields = values =>
    createBookingFormSchema(trip, RATES)
      .safeParse(values)
      .error?.issues.map(issue => issue.path[0]);

  it.each([
    ['flight', '2027-04-30', 'Asia/Seoul', 'Europe/Paris'],
    ['flight', '2027-05-06', 'Europe/Zurich', 'Europe/Rome'],
    ['flight', '2027-05-10', 'Europe/Rome', 'Asia/Seoul'],
    ['train', '2027-05-04', 'Europe/Paris', 'Europe/Zurich'],
    ['tour', '2027-05-08', 'Europe/Rome', null],
  ])('infers the zones of a %s on %s', (type, startDate, timeZone, endTimeZone) => {
    const { booking } = createAddBookingEdit(trip, createValues({ type, startDate }), RATES);

    expect(booking).toMatchObject({ timeZone, endTimeZone });
  });

  it('ends a lodging on the day that its stop ends', () => {
    expect(createValues({ type: 'lodging', startDate: '2027-05-04' }).timing.endDate).toBe(
      '2027-05-06',
    );
  });

  it('keeps a foreign price when no rate has been loaded', () => {
    const values = { ...createValues(), price: { text: '100', currency: 'EUR' } };

    expect(createAddBookingEdit(trip, values, undefined).booking).toMatchObject({
      price: HOTEL.price,
      priceKrw: null,
    });
  });

  it('refuses an end before the start', () => {
    const values = createValues();

    expect(
      listInvalidFields({ ...values, timing: { ...values.timing, endTime: '09:00' } }),
    ).toEqual(['timing']);
  });

  it('refuses a price that exceeds the limit once converted', () => {
    expect(
      listInvalidFields({ ...createValues(), price: { text: '900000', currency: 'EUR' } }),
    ).toEqual(['price']);
  });
});
