import { describe, expect, test } from 'vitest';

import {
  applyDrafts,
  buildAddItem,
  buildChangeRoute,
  buildTrip,
  listRejectionReasons,
} from '../../test/trip-builders';
import { createId } from '../ids';
import { listTripDays } from '../trip/days';

const buildAddStop = (cityId, nights) => ({
  type: 'addStop',
  stop: { id: createId(), cityId, nights },
  beforeStopId: null,
});

describe('changeRoute', () => {
  test('shortening a stop unschedules the items of the removed days', () => {
    const trip = applyDrafts(
      buildTrip({ stops: [{ cityId: 'paris', nights: 4 }] }),
      ...[1, 2, 3, 4, 5].map(day => buildAddItem(`Item ${day}`, { day })),
    );

    const { schedule } = applyDrafts(
      trip,
      buildChangeRoute({ type: 'setStopNights', stopId: trip.stops[0].id, nights: 2 }),
    );

    expect(schedule.map(item => item.day)).toEqual([1, 2, 3, null, null]);
  });

  test('shortening a trip leaves no extra days', () => {
    const trip = buildTrip({ stops: [{ cityId: 'paris', nights: 6 }] });

    const shortened = applyDrafts(
      trip,
      buildChangeRoute({ type: 'setStopNights', stopId: trip.stops[0].id, nights: 4 }),
    );

    expect(listTripDays(shortened)).toHaveLength(5);
  });

  test('a moved stop takes its items along', () => {
    const trip = applyDrafts(buildTrip(), buildAddItem('Louvre', { day: 2 }));

    const { schedule } = applyDrafts(
      trip,
      buildChangeRoute({ type: 'moveStop', stopId: trip.stops[0].id, beforeStopId: null }),
    );

    expect(schedule[0]).toMatchObject({ day: 8, dayOffset: 1 });
  });

  test("a removed stop's items become unscheduled", () => {
    const trip = applyDrafts(buildTrip(), buildAddItem('Louvre'));

    const { schedule } = applyDrafts(
      trip,
      buildChangeRoute({ type: 'removeStop', stopId: trip.stops[0].id }),
    );

    expect(schedule).toMatchObject([{ title: 'Louvre', day: null, stopId: null }]);
  });

  test('replaces the only stop in one edit', () => {
    const trip = buildTrip({ stops: [{ cityId: 'paris', nights: 2 }] });

    const { stops } = applyDrafts(
      trip,
      buildChangeRoute({ type: 'removeStop', stopId: trip.stops[0].id }, buildAddStop('rome', 3)),
    );

    expect(stops).toMatchObject([{ cityId: 'rome', nights: 3, order: 0 }]);
  });

  test.each([
    ['too_many_stops', Array.from({ length: 18 }, () => buildAddStop('nice', 1))],
    ['too_many_nights', Array.from({ length: 4 }, () => buildAddStop('nice', 13))],
    ['unknown_city', [buildAddStop('atlantis', 1)]],
  ])('rejects a route with %s', (reason, steps) => {
    expect(listRejectionReasons(buildTrip(), buildChangeRoute(...steps))).toEqual([reason]);
  });
});

describe('setStartDate', () => {
  test('rejects a date in the past', () => {
    const edit = { type: 'setStartDate', startDate: '2027-01-07' };

    expect(listRejectionReasons(buildTrip(), edit)).toEqual(['start_date_in_past']);
  });

  test('accepts a date that was not past when it was chosen offline', () => {
    const edit = {
      type: 'setStartDate',
      startDate: '2027-01-07',
      chosenAt: '2027-01-06T12:00:00Z',
    };

    expect(applyDrafts(buildTrip(), edit).startDate).toBe('2027-01-07');
  });

  test('updates the season', () => {
    expect(applyDrafts(buildTrip(), { type: 'setStartDate', startDate: '2027-12-20' }).season).toBe(
      'winter',
    );
  });
});
