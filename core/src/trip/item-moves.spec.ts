import { describe, expect, it } from 'vitest';

import { applyDrafts, buildAddBooking, buildAddItem, buildTrip } from '../../test/trip-builders';
import { buildDayRows } from './day-rows';
import { listTripDays } from './days';
import { createDropEdit, createShiftEdit } from './item-moves';

function buildDay(day, titles, ...drafts) {
  const trip = applyDrafts(
    buildTrip(),
    ...titles.map(title => buildAddItem(title, { day })),
    ...drafts,
  );
  const tripDay = listTripDays(trip)[day - 1];
  return { trip, tripDay, rows: buildDayRows(trip, tripDay), firstItemId: trip.schedule[0].id };
}

const listTitles = trip => trip.schedule.map(item => item.title);

describe('createShiftEdit', () => {
  it('swaps an item with the next one', () => {
    const { trip, tripDay, rows, firstItemId } = buildDay(1, ['A', 'B', 'C']);

    const edit = createShiftEdit(tripDay, rows, firstItemId, 1);

    expect(listTitles(applyDrafts(trip, edit))).toEqual(['B', 'A', 'C']);
  });

  it('returns null for moving the first item up', () => {
    const { tripDay, rows, firstItemId } = buildDay(1, ['A', 'B']);

    expect(createShiftEdit(tripDay, rows, firstItemId, -1)).toBeNull();
  });

  it('gives an item that passes the transfer to the stop being left', () => {
    const { trip, tripDay, rows, firstItemId } = buildDay(4, ['A']);

    const edit = createShiftEdit(tripDay, rows, firstItemId, -1);

    expect(applyDrafts(trip, edit).schedule).toMatchObject([{ day: 4, stopId: trip.stops[0].id }]);
  });
});

describe('createDropEdit', () => {
  it('moves an item to where it was dropped', () => {
    const { trip, tripDay, rows, firstItemId } = buildDay(1, ['A', 'B', 'C']);

    const edit = createDropEdit(tripDay, rows, firstItemId, [rows[1], rows[2], rows[0]]);

    expect(listTitles(applyDrafts(trip, edit))).toEqual(['B', 'C', 'A']);
  });

  it('returns null when the item passed only a booking', () => {
    const { tripDay, rows, firstItemId } = buildDay(2, ['A'], buildAddBooking());

    expect(createDropEdit(tripDay, rows, firstItemId, [...rows].reverse())).toBeNull();
  });
});
