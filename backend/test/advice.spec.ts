import { createEdit } from '@duru/core/edits/edit';
import { addDays } from '@duru/core/time/dates';
import { expect, test } from 'vitest';

import { buildAddBooking, buildAddItem } from '../../core/test/trip-builders';
import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();

/** The date of `buildAddBooking`. */
const BOOKING_DATE = '2027-05-02';

async function createBookedTrip({ hasPack = true, bookings = [{ type: 'flight' }] } = {}) {
  const user = await server.createUser();
  if (hasPack) {
    await user.buyPack('self');
  }
  const { id: tripId } = await user.createTrip({ startDate: '2027-05-01' });
  const editResponse = await user.postEdits(tripId, bookings.map(buildAddBooking));
  const getLastBooking = async () => (await user.getTrip(tripId)).bookings.at(-1);
  return { user, tripId, editResponse, getLastBooking };
}

test.each([
  [{ type: 'flight' }, 90],
  [{ type: 'lodging' }, 60],
  [{ type: 'train', operatorId: 'westbahn' }, 180],
  [{ type: 'train', title: 'WESTbahn 빈 → 잘츠부르크' }, 180],
  [{ type: 'train', title: 'Swiss train' }, 90],
  [{ type: 'train' }, 90],
])('%j is advised %i days ahead', async (booking, daysAhead) => {
  const { getLastBooking } = await createBookedTrip({ bookings: [booking] });

  expect((await getLastBooking()).adviceDate).toBe(addDays(BOOKING_DATE, -daysAhead));
});

test.each([{ type: 'tour' }, { type: 'bus', operatorId: 'postbus' }])(
  '%j has no advice date',
  async booking => {
    const { getLastBooking } = await createBookedTrip({ bookings: [booking] });

    expect((await getLastBooking()).adviceDate).toBeNull();
  },
);

test('the flight home is advised with the outbound flight', async () => {
  const { getLastBooking } = await createBookedTrip({
    bookings: [
      { type: 'flight', anchor: 'tripStart' },
      { type: 'flight', anchor: 'tripEnd', startAt: '2027-05-10T20:00:00+02:00' },
    ],
  });

  expect((await getLastBooking()).adviceDate).toBe('2027-02-01');
});

test('advice follows a change of the start date', async () => {
  const { user, tripId, getLastBooking } = await createBookedTrip();

  await user.postEdits(tripId, [{ type: 'setStartDate', startDate: '2027-05-11' }]);

  expect((await getLastBooking()).adviceDate).toBe('2027-02-11');
});

test('an edit that changes the advice answers with the trip', async () => {
  const { editResponse } = await createBookedTrip();

  expect(editResponse.body.trip.bookings[0].adviceDate).toBe('2027-02-01');
});

test('a schedule edit answers without the trip', async () => {
  const { user, tripId } = await createBookedTrip();

  expect((await user.postEdits(tripId, [buildAddItem('Louvre')])).body).toEqual({
    version: 3,
    rejected: [],
  });
});

test('no answer contains advice for a reader without a pack', async () => {
  const { user: owner, tripId } = await createBookedTrip();
  const companion = await server.createUser();
  const staleBatch = { version: 1, edits: [createEdit(buildAddItem('Louvre'))] };

  const answers = [
    await companion.joinTrip(owner, tripId),
    await companion.getTrip(tripId),
    (await companion.postEdits(tripId, [buildAddBooking({ type: 'train' })])).body,
    (await companion.post(`/v1/trips/${tripId}/edits`, staleBatch)).body,
  ];

  expect(answers.at(-1).code).toBe('stale_version');
  expect(JSON.stringify(answers)).not.toContain('advice');
});

test('a pack bought later reveals the advice', async () => {
  const { user, getLastBooking } = await createBookedTrip({ hasPack: false });

  await user.buyPack('self');

  expect((await getLastBooking()).adviceDate).toBe('2027-02-01');
});

test('an expired pack hides the advice', async () => {
  const { getLastBooking } = await createBookedTrip();

  server.now = new Date('2028-01-09');

  expect(await getLastBooking()).not.toHaveProperty('adviceDate');
});
