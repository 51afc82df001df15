import { describe, expect, it } from 'vitest';

import { createId } from '../ids';
import { createTripContent } from '../trip/new-trip';
import { computeChangeImpact } from './change-impact';
import { diffStops } from './diff';
import { createEdit } from './edit';
import { applyEdits } from './reducer';

const context = { now: new Date('2027-01-08'), findCity: () => ({ timeZone: 'Europe/Paris' }) };
const moveStart = startDate => [{ type: 'setStartDate', startDate }];
const addItem = day => ({
  type: 'addScheduleItem',
  item: { id: createId(), title: `Day ${day}`, day },
});
const addTicket = fields => ({
  type: 'addBooking',
  booking: {
    id: createId(),
    type: 'ticket',
    title: 'Louvre',
    startAt: '2027-06-11T10:00:00+02:00',
    timeZone: 'Europe/Paris',
    ...fields,
  },
});

function createTrip(drafts, startDate = '2027-06-10') {
  const stops = [
    { cityId: 'paris', nights: 4 },
    { cityId: 'nice', nights: 2 },
  ];
  const trip = createTripContent({ title: 'France', startDate, stops }, context);
  return applyEdits(trip, drafts.map(createEdit), context).trip;
}

describe('computeChangeImpact', () => {
  it('lists the plans that a new start date moves', () => {
    const impact = computeChangeImpact(createTrip([addItem(2)]), moveStart('2027-07-01'), context);
    expect(impact.movedItems).toMatchObject([
      { before: { date: '2027-06-11' }, after: { date: '2027-07-02' } },
    ]);
  });

  it('lists the plans that reordering moves in a trip without dates', () => {
    const trip = createTrip([addItem(2)], null);
    const impact = computeChangeImpact(
      trip,
      diffStops(trip.stops, [...trip.stops].reverse()),
      context,
    );
    expect(impact.movedItems).toMatchObject([{ before: { day: 2 }, after: { day: 4 } }]);
  });

  it('lists only the plans whose day disappears as unscheduled', () => {
    const trip = createTrip([addItem(1), addItem(4)]);
    const drafts = diffStops(trip.stops, [{ ...trip.stops[0], nights: 1 }]);
    expect(computeChangeImpact(trip, drafts, context)).toMatchObject({
      movedItems: [],
      unscheduledItems: [{ title: 'Day 4' }],
    });
  });

  it('lists a planned booking with its new time', () => {
    const impact = computeChangeImpact(createTrip([addTicket()]), moveStart('2027-06-09'), context);
    expect(impact.movedBookings).toMatchObject([
      { after: { startAt: '2027-06-10T10:00:00+02:00' } },
    ]);
  });

  it.each([false, true])(
    'lists a booked ticket as staying when needsReview was %s',
    needsReview => {
      const trip = createTrip([addTicket({ status: 'booked', needsReview })]);
      expect(computeChangeImpact(trip, moveStart('2027-06-09'), context)).toMatchObject({
        movedBookings: [],
        flaggedBookings: [{ startAt: '2027-06-11T10:00:00+02:00' }],
      });
    },
  );

  it('ignores an earlier flag on a booking that the change leaves alone', () => {
    const trip = createTrip([addTicket({ status: 'booked', needsReview: true })]);
    expect(computeChangeImpact(trip, diffStops(trip.stops, [trip.stops[0]]), context)).toBeNull();
  });

  it('does not count a first start date as a move', () => {
    expect(
      computeChangeImpact(createTrip([addItem(2)], null), moveStart('2027-07-01'), context),
    ).toBeNull();
  });
});
