import { exportAccount } from '@duru/core/api/accounts';
import { beforeEach, describe, expect, test } from 'vitest';

import { buildAddItem } from '../../core/test/trip-builders';
import { presentTrip } from '../src/trips/present-trip';
import { MAX_PATCH_COUNT } from '../src/trips/stored-content';
import { createRecordsRepository } from './support/records-repository';
import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();
let user;
let trip;

const buildAddItems = count =>
  Array.from({ length: count }, (_, index) => buildAddItem(`Item ${index}`));
const renameTrip = title => user.postEdits(trip.id, [{ type: 'updateTrip', changes: { title } }]);

/** What a server with an empty cache reads. */
async function readStoredTrip() {
  return presentTrip(await createRecordsRepository(server).findRecord(trip.id));
}

async function countRows(table) {
  const sql = `SELECT count(*) FROM ${table} WHERE trip_id = $1`;
  const [{ count }] = await server.database.query(sql, [trip.id]);
  return count;
}

beforeEach(async () => {
  user = await server.createUser();
  const { id } = await user.createTrip({ startDate: '2027-05-01' });
  await user.postEdits(id, buildAddItems(20));
  trip = await user.getTrip(id);
});

test('small edits are stored as patches that restore the same trip', async () => {
  await user.postEdits(trip.id, [buildAddItem('루브르 "🎒" \\')]);
  await user.postEdits(trip.id, [{ type: 'removeScheduleItem', itemId: trip.schedule[18].id }]);
  await renameTrip('Renamed');

  expect(await countRows('trip_patches')).toBe(3);
  expect(await readStoredTrip()).toEqual(await user.getTrip(trip.id));
});

test('a snapshot replaces the patches when their count reaches the limit', async () => {
  for (let index = 0; index < MAX_PATCH_COUNT + 2; index++) {
    await renameTrip(`Title ${index}`);
  }

  expect(await countRows('trip_patches')).toBe(1);
  expect(await readStoredTrip()).toEqual(await user.getTrip(trip.id));
});

test('a snapshot replaces the patches when they would be longer than it', async () => {
  await renameTrip('Renamed');

  await user.postEdits(trip.id, buildAddItems(40));

  expect(await countRows('trip_patches')).toBe(0);
  expect(await readStoredTrip()).toEqual(await user.getTrip(trip.id));
});

test('a snapshot from an outdated record deletes no patch', async () => {
  const records = createRecordsRepository(server);
  const record = await records.findRecord(trip.id);
  const base = { ...record, storedSize: { ...record.storedSize, patchCount: MAX_PATCH_COUNT } };
  await renameTrip('Renamed');

  await records.commitEdits(base, base, []);

  expect((await readStoredTrip()).title).toBe('Renamed');
});

test("an account's export includes patched edits", async () => {
  await renameTrip('Renamed');

  const { body } = await user.get(exportAccount.path);

  expect(body.records.trips).toMatchObject([{ content: { title: 'Renamed' } }]);
});

describe('of the commits in one event-loop turn', () => {
  let records, record, otherRecord;
  const commitTitle = (base, title, editId = crypto.randomUUID()) =>
    records.commitEdits(base, { ...base, content: { ...base.content, title } }, [
      { editId, rejection: null },
    ]);

  beforeEach(async () => {
    records = createRecordsRepository(server);
    record = await records.findRecord(trip.id);
    otherRecord = await records.findRecord((await user.createTrip()).id);
  });

  test('those to different trips share a transaction', async () => {
    const [first, second] = await Promise.all([
      commitTitle(record, 'A'),
      commitTitle(otherRecord, 'B'),
    ]);

    expect([first.version, second.version]).toEqual([record.version + 1, otherRecord.version + 1]);
    expect(first.revision).toBe(second.revision);
  });

  test('only the stored one of two to the same trip is acknowledged', async () => {
    const results = await Promise.all([commitTitle(record, 'A'), commitTitle(record, 'B')]);

    const acknowledgedTitles = results.flatMap(result => result?.content.title ?? []);
    expect(acknowledgedTitles).toEqual([(await readStoredTrip()).title]);
  });

  test('one with a processed edit id does not fail the others', async () => {
    const editId = crypto.randomUUID();
    const editedRecord = await commitTitle(otherRecord, 'A', editId);

    const [repeatResult] = await Promise.all([
      commitTitle(editedRecord, 'B', editId),
      commitTitle(record, 'C'),
    ]);

    expect(repeatResult).toBeUndefined();
    expect((await readStoredTrip()).title).toBe('C');
  });
});

describe('a list that was read before', () => {
  const listTrips = async (reader = user) => (await reader.get('/v1/trips')).body;

  test('shows a later edit', async () => {
    await listTrips();

    await renameTrip('새 이름');

    expect((await listTrips()).trips).toMatchObject([
      { title: '새 이름', version: trip.version + 1 },
    ]);
  });

  test('shows a new trip', async () => {
    await listTrips();

    const { id } = await user.createTrip();

    expect((await listTrips()).trips).toContainEqual(expect.objectContaining({ id }));
  });

  test("shows a member's removal", async () => {
    const companion = await server.createUser();
    await companion.joinTrip(user, trip.id);
    await listTrips(companion);

    await user.delete(`/v1/trips/${trip.id}/members/${companion.accountId}`);

    expect(await listTrips(companion)).toEqual({
      trips: [],
      revoked: [{ tripId: trip.id, reason: 'removed' }],
    });
  });
});
