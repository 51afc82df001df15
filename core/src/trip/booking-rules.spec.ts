import { describe, expect, it } from 'vitest';

import { buildTrip } from '../../test/trip-builders';
import { isOutsideTrip, sumBookingsKrw } from './booking-rules';

describe('isOutsideTrip', () => {
  it.each([
    ['before day 1', '2027-04-30T10:00:00+02:00', null, true],
    [
      'that leaves earlier but arrives on day 1',
      '2027-04-30T23:00:00+09:00',
      '2027-05-01T06:00:00+02:00',
      false,
    ],
    [
      'that leaves on the last day',
      '2027-05-10T21:00:00+02:00',
      '2027-05-11T16:00:00+09:00',
      false,
    ],
    ['after the last day', '2027-05-11T00:10:00+02:00', null, true],
  ])('judges a booking %s', (_description, startAt, endAt, expected) => {
    expect(isOutsideTrip({ startAt, endAt }, buildTrip())).toBe(expected);
  });
});

describe('sumBookingsKrw', () => {
  const price = { amount: 100, currency: 'EUR' };

  it('keeps a saved won amount when the rate changes', () => {
    expect(sumBookingsKrw([{ price, priceKrw: 150_000 }], { EUR: 1520 })).toBe(150_000);
  });

  it('converts prices that were saved with no rate', () => {
    const bookings = [
      { price, priceKrw: null },
      { price: { amount: 100, currency: 'CHF' }, priceKrw: null },
    ];

    expect(sumBookingsKrw(bookings, { EUR: 1500, CHF: 1600 })).toBe(310_000);
  });
});
