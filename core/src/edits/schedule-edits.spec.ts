import { expect, test } from 'vitest';

import {
  applyDrafts,
  buildAddItem,
  buildTrip,
  editContext,
  listRejectionReasons,
} from '../../test/trip-builders';
import { createId } from '../ids';
import { createEdit } from './edit';
import { applyEdits } from './reducer';

const listTitles = trip => trip.schedule.map(item => item.title);

test('the day shorthand resolves to a stop and an offset', () => {
  const trip = applyDrafts(buildTrip(), buildAddItem('Jungfraujoch', { day: 5 }));

  expect(trip.schedule[0]).toMatchObject({ day: 5, stopId: trip.stops[1].id, dayOffset: 1 });
});

test('a day past the end of the trip is rejected', () => {
  expect(listRejectionReasons(buildTrip(), buildAddItem('Late', { day: 11 }))).toEqual([
    'day_out_of_range',
  ]);
});

test('a travel day lists the stop being left first', () => {
  const trip = applyDrafts(
    buildTrip(),
    buildAddItem('Lake walk', { day: 4 }),
    buildAddItem('Louvre', { day: 4, placeId: 'paris.louvre' }),
  );

  expect(listTitles(trip)).toEqual(['Louvre', 'Lake walk']);
});

test('an item added to a stop that no longer exists is unscheduled', () => {
  const trip = applyDrafts(
    buildTrip(),
    buildAddItem('Picnic', { stopId: createId(), dayOffset: 1 }),
  );

  expect(trip.schedule).toMatchObject([{ title: 'Picnic', day: null }]);
});

test('a timed item is inserted in time order', () => {
  const trip = applyDrafts(
    buildTrip(),
    buildAddItem('Dinner', { startTime: '19:00' }),
    buildAddItem('Lunch', { startTime: '12:00' }),
  );

  expect(listTitles(trip)).toEqual(['Lunch', 'Dinner']);
});

test('a new time moves an item that would be out of order', () => {
  const trip = applyDrafts(
    buildTrip(),
    buildAddItem('Museum', { startTime: '09:00' }),
    buildAddItem('Lunch', { startTime: '12:00' }),
  );

  const retimed = applyDrafts(trip, {
    type: 'updateScheduleItem',
    itemId: trip.schedule[0].id,
    changes: { startTime: '15:00' },
  });

  expect(listTitles(retimed)).toEqual(['Lunch', 'Museum']);
});

test('a time set by the user is no longer automatic', () => {
  const trip = applyDrafts(
    buildTrip(),
    buildAddItem('Museum', { startTime: '09:00', isAutoTimed: true }),
  );

  const retimed = applyDrafts(trip, {
    type: 'updateScheduleItem',
    itemId: trip.schedule[0].id,
    changes: { startTime: '10:00' },
  });

  expect(retimed.schedule[0].isAutoTimed).toBe(false);
});

test('a rejected edit does not block the next one', () => {
  const edits = [
    { type: 'updateScheduleItem', itemId: createId(), changes: { note: 'x' } },
    buildAddItem('Cafe'),
  ];

  const { trip } = applyEdits(buildTrip(), edits.map(createEdit), editContext);

  expect(listTitles(trip)).toEqual(['Cafe']);
});
