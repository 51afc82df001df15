import { describe, expect, it } from 'vitest';

import { applyDrafts, buildAddBooking, buildAddItem, buildTrip } from '../../test/trip-builders';
import { buildDayRows } from './day-rows';
import { listTripDays } from './days';

const LOUVRE = { placeId: 'paris.louvre-museum', lat: 48.861, lon: 2.336 };
const EIFFEL_TOWER = { lat: 48.858, lon: 2.294 };
const PARIS_HOTEL = {
  type: 'lodging',
  startAt: '2027-05-01T15:00:00+02:00',
  endAt: '2027-05-04T11:00:00+02:00',
  lat: 48.871,
  lon: 2.345,
};

function buildRows(day, ...drafts) {
  const trip = applyDrafts(buildTrip(), ...drafts);
  return buildDayRows(trip, listTripDays(trip)[day - 1]);
}

const listHopLatitudes = rows =>
  rows.flatMap(({ hop }) => (hop ? [[hop.from.lat, hop.to.lat]] : []));

describe('buildDayRows', () => {
  it('numbers only the entries that have a position', () => {
    const rows = buildRows(
      1,
      buildAddItem('Louvre', LOUVRE),
      buildAddItem('Lunch'),
      buildAddItem('Tower', EIFFEL_TOWER),
    );

    expect(rows.map(row => row.pinNumber)).toEqual([1, null, 2]);
  });

  it('has a hop from the lodging and one back to it', () => {
    const rows = buildRows(
      2,
      buildAddBooking(PARIS_HOTEL),
      buildAddItem('Louvre', { ...LOUVRE, day: 2 }),
    );

    expect(listHopLatitudes(rows)).toEqual([
      [PARIS_HOTEL.lat, LOUVRE.lat],
      [LOUVRE.lat, PARIS_HOTEL.lat],
    ]);
  });

  it('has no hop across a booked journey', () => {
    const rows = buildRows(
      2,
      buildAddItem('Louvre', { ...LOUVRE, day: 2, startTime: '08:00' }),
      buildAddBooking({ type: 'train' }),
      buildAddItem('Tower', { ...EIFFEL_TOWER, day: 2, startTime: '16:00' }),
    );

    expect(listHopLatitudes(rows)).toEqual([]);
  });

  it('has no hop between the two cities of a travel day, also after an early train', () => {
    const rows = buildRows(
      4,
      buildAddBooking(PARIS_HOTEL),
      buildAddBooking({ type: 'train', startAt: '2027-05-04T07:00:00+02:00' }),
      buildAddItem('Harder Kulm', { day: 4, lat: 46.697, lon: 7.851 }),
    );

    expect(listHopLatitudes(rows)).toEqual([]);
  });

  it('puts the transfer after the check-out and the items of the stop being left', () => {
    const rows = buildRows(
      4,
      buildAddBooking(PARIS_HOTEL),
      buildAddItem('Lake', { day: 4 }),
      buildAddItem('Louvre', { ...LOUVRE, day: 4 }),
    );

    expect(rows.map(({ entry }) => entry.item?.title ?? entry.kind)).toEqual([
      'booking',
      'Louvre',
      'transfer',
      'Lake',
    ]);
  });

  it('does not repeat a lodging whose check-in ends the day', () => {
    expect(buildRows(1, buildAddBooking(PARIS_HOTEL))).toHaveLength(1);
  });
});
