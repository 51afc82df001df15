import { createEdit } from '@duru/core/edits/edit';
import { beforeEach, expect, test } from 'vitest';

import { EditArchiver } from '../src/trips/edit-archiver';
import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();
let user, trip, firstEdit;

const createRename = title => createEdit({ type: 'updateTrip', changes: { title } });

async function postAtCurrentVersion(edit, tripId = trip.id) {
  const { version } = await user.getTrip(tripId);
  return user.post(`/v1/trips/${tripId}/edits`, { version, edits: [edit] });
}

function runArchiver(date) {
  server.now = new Date(date);
  return server.app.get(EditArchiver).archiveIdleTrips();
}

async function countEditRows() {
  const [{ count }] = await server.database.query(
    'SELECT count(*) FROM processed_edits JOIN trips ON id = trip_id WHERE owner_id = $1',
    [user.accountId],
  );
  return count;
}

beforeEach(async () => {
  user = await server.createUser();
  trip = await user.createTrip();
  firstEdit = createRename('First');
  await postAtCurrentVersion(firstEdit);
  await postAtCurrentVersion(createRename('Second'));
});

test('a recently edited trip keeps its rows', async () => {
  await runArchiver('2027-01-20');

  expect(await countEditRows()).toBe(2);
});

test('every idle trip loses its rows, over several statements', async () => {
  const trips = await Promise.all(Array.from({ length: 60 }, () => user.createTrip()));
  await Promise.all(trips.map(({ id }) => postAtCurrentVersion(createRename('Renamed'), id)));

  await runArchiver('2027-03-01');

  expect(await countEditRows()).toBe(0);
});

test('an archived edit is not applied again', async () => {
  await runArchiver('2027-03-01');

  await postAtCurrentVersion(firstEdit);

  expect((await user.getTrip(trip.id)).title).toBe('Second');
});

test('an archived edit is not applied to a record that was cached before', async () => {
  await runArchiver('2027-03-01');

  await user.post(`/v1/trips/${trip.id}/edits`, { version: 3, edits: [firstEdit] });

  expect((await user.getTrip(trip.id)).title).toBe('Second');
});

test('a second archiving keeps the ids of the first', async () => {
  await runArchiver('2027-03-01');
  await postAtCurrentVersion(createRename('Third'));
  await runArchiver('2027-05-01');

  await postAtCurrentVersion(firstEdit);

  expect((await user.getTrip(trip.id)).title).toBe('Third');
});

test('a 409 names archived edits', async () => {
  await runArchiver('2027-03-01');
  const edits = [firstEdit, createRename('Third')];

  const { body } = await user.post(`/v1/trips/${trip.id}/edits`, { version: 1, edits });

  expect(body.processedEditIds).toEqual([firstEdit.id]);
});

test('a rejection is still reported after archiving', async () => {
  const edit = createEdit({
    type: 'updateScheduleItem',
    itemId: crypto.randomUUID(),
    changes: { note: 'x' },
  });
  await postAtCurrentVersion(edit);
  await runArchiver('2027-03-01');

  const { body } = await postAtCurrentVersion(edit);

  expect(body.rejected).toMatchObject([{ editId: edit.id, reason: 'target_missing' }]);
});
