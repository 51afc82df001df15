import { expect, it } from 'vitest';

import { createEdit } from '../edits/edit';
import { applyEdits } from '../edits/reducer';
import { createId } from '../ids';
import { copyTrip } from './copy-trip';
import { createTripContent } from './new-trip';

const timeZone = 'Europe/Paris';

function createContext(today) {
  return { now: new Date(today), findCity: () => ({ timeZone }) };
}

function buildTrip({ newTrip, drafts }, context) {
  return applyEdits(createTripContent(newTrip, context), drafts.map(createEdit), context).trip;
}

const stops = [
  { cityId: 'paris', nights: 3 },
  { cityId: 'lyon', nights: 2 },
];
const booking = {
  id: createId(),
  type: 'train',
  title: 'TGV',
  startAt: '2027-05-04T09:00:00+02:00',
  timeZone,
  status: 'booked',
  confirmationCode: 'ABC123',
};
const original = buildTrip(
  {
    newTrip: { title: 'France', startDate: '2027-05-01', travellers: 3, stops },
    drafts: [
      { type: 'addScheduleItem', item: { id: createId(), title: 'Market', day: 5 } },
      { type: 'addBooking', booking },
    ],
  },
  createContext('2027-01-08'),
);

function buildCopy(today = '2027-01-08') {
  const context = createContext(today);
  return buildTrip(copyTrip(original, 'Copy', context), context);
}

it('copies the settings, dates, route and schedule', () => {
  expect(buildCopy()).toMatchObject({
    title: 'Copy',
    startDate: '2027-05-01',
    travellers: 3,
    stops,
    schedule: [{ title: 'Market', day: 5 }],
  });
});

it('shares no id with the original', () => {
  const listIds = trip =>
    [trip, ...trip.stops, ...trip.schedule, ...trip.bookings].map(({ id }) => id);

  expect(listIds(buildCopy()).filter(id => listIds(original).includes(id))).toEqual([]);
});

it('turns a reservation into a planned booking', () => {
  expect(buildCopy().bookings).toMatchObject([
    { title: 'TGV', status: 'planned', confirmationCode: '' },
  ]);
});

it('drops the dates and bookings of a past trip', () => {
  expect(buildCopy('2027-06-01')).toMatchObject({ startDate: null, bookings: [] });
});
