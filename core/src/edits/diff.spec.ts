import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  applyDrafts,
  buildAddBooking,
  buildAddItem,
  buildChangeRoute,
  buildTrip,
  editContext,
} from '../../test/trip-builders';
import { createId } from '../ids';
import { diffTrip } from './diff';
import { createEdit } from './edit';
import { applyEdits } from './reducer';

const TRIP = applyDrafts(
  buildTrip(),
  ...[1, 1, 2, 2, 2, 4, 5, 9].map((day, index) =>
    buildAddItem(`Item ${index}`, { day, startTime: index % 2 ? `1${index}:00` : null }),
  ),
  buildAddBooking(),
  buildAddBooking({ status: 'booked', startAt: '2027-05-07T10:00:00+02:00' }),
);

const stopId = fc.constantFrom(...TRIP.stops.map(stop => stop.id));
const itemId = fc.constantFrom(...TRIP.schedule.map(item => item.id));
const nights = fc.integer({ min: 1, max: 5 });
const buildArbitrary = (type, fields) => fc.record({ type: fc.constant(type), ...fields });

const draftArbitrary = fc.oneof(
  buildArbitrary('removeStop', { stopId }).map(buildChangeRoute),
  buildArbitrary('moveStop', { stopId, beforeStopId: stopId }).map(buildChangeRoute),
  buildArbitrary('setStopNights', { stopId, nights }).map(buildChangeRoute),
  stopId.map(beforeStopId =>
    buildChangeRoute({
      type: 'addStop',
      stop: { id: createId(), cityId: 'nice', nights: 2 },
      beforeStopId,
    }),
  ),
  buildArbitrary('setStartDate', { startDate: fc.constantFrom('2027-03-01', '2027-08-15') }),
  buildArbitrary('removeScheduleItem', { itemId }),
  buildArbitrary('moveScheduleItem', {
    itemId,
    stopId,
    dayOffset: fc.nat(2),
    beforeItemId: itemId,
  }),
  buildArbitrary('updateScheduleItem', {
    itemId,
    changes: fc.record({ startTime: fc.constantFrom(null, '08:00', '20:00') }),
  }),
  nights.map(day => buildAddItem('Added', { day })),
  buildArbitrary('removeBooking', { bookingId: fc.constant(TRIP.bookings[0].id) }),
);

/** Unscheduled items have no meaningful order. */
function canonicalizeTrip(trip) {
  const schedule = trip.schedule.map(item => ({ ...item, order: item.day ? item.order : 0 }));
  return {
    ...trip,
    schedule: schedule.toSorted((first, second) => first.id.localeCompare(second.id)),
  };
}

test('diffTrip undoes any sequence of edits', () => {
  fc.assert(
    fc.property(fc.array(draftArbitrary, { maxLength: 8 }), drafts => {
      const edited = applyEdits(TRIP, drafts.map(createEdit), editContext).trip;

      const restored = applyDrafts(edited, ...diffTrip(edited, TRIP, editContext));

      expect(canonicalizeTrip(restored)).toEqual(canonicalizeTrip(TRIP));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('diffTrip of equal trips is empty', () => {
  expect(diffTrip(TRIP, TRIP, editContext)).toEqual([]);
});

test("an undo keeps a companion's later edit", () => {
  const edited = applyDrafts(TRIP, { type: 'removeScheduleItem', itemId: TRIP.schedule[0].id });
  const withCompanionEdit = applyDrafts(edited, buildAddItem('Companion'));

  const undone = applyDrafts(withCompanionEdit, ...diffTrip(edited, TRIP, editContext));

  expect(undone.schedule.filter(item => item.day === 1).map(item => item.title)).toEqual([
    'Item 0',
    'Item 1',
    'Companion',
  ]);
});
