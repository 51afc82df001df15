import { createId } from '@duru/core/ids';
import { beforeEach, describe, expect, it } from 'vitest';

import { SimulatedPhone } from '../../bench/sync/simulated-phone';
import { runSimulation } from '../../bench/sync/simulation';
import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();

it.each([104_729, 1_299_709])('three phones converge under faults with seed %i', async seed => {
  const { databaseUrl, url } = server;
  const result = await runSimulation({ serverUrls: [url], databaseUrl, editCount: 450, seed });
  expect(result).toMatchObject({ violations: [], counts: { edit: 450 } });
});

describe("a companion's phone", () => {
  let owner, companion, tripId, phone, itemId;

  const addItem = (id, title) => ({ type: 'addScheduleItem', item: { id, day: 1, title } });
  const editTrip = (...drafts) => phone.app.store.editTrip(tripId, drafts);
  const getEntry = () => phone.app.store.findEntry(tripId);
  const syncPhone = () => phone.app.sync.syncAllTrips();
  const addNote = () =>
    editTrip({ type: 'updateScheduleItem', itemId, changes: { note: 'Early' } });

  beforeEach(async () => {
    [owner, companion] = await Promise.all([server.createUser(), server.createUser()]);
    tripId = (await owner.createTrip()).id;
    itemId = createId();
    await owner.postEdits(tripId, [addItem(itemId, 'Louvre')]);
    await companion.joinTrip(owner, tripId);
    phone = new SimulatedPhone(server.url, companion.token);
    await syncPhone();
  });

  it('applies nothing twice after a kill that lost the record of a creation', async () => {
    const stops = [{ cityId: 'paris', nights: 2 }];
    tripId = phone.app.store.createTrip(companion.accountId, { title: 'First', stops });
    editTrip({ type: 'updateTrip', changes: { title: 'Second' } });
    await new Promise(resolve => (phone.onDiskWrite = resolve));
    phone.isDiskStalled = true;
    await syncPhone();
    await companion.postEdits(tripId, [{ type: 'updateTrip', changes: { title: 'Third' } }]);

    await phone.restartApp();
    editTrip(addItem(createId(), 'Orsay'));
    await syncPhone();

    expect(getEntry().trip).toMatchObject({ title: 'Third', schedule: [{ title: 'Orsay' }] });
  });

  it.each([
    ['snapshot', stored => delete stored.snapshot.stops],
    ['edit', stored => stored.queue.unshift({ type: 'unknown' })],
  ])('sends the queue of a stored trip with an unreadable %s', async (_part, corruptValue) => {
    addNote();
    const stored = structuredClone(getEntry().stored);
    corruptValue(stored);
    phone.disk.set(`trip:${tripId}`, JSON.stringify(stored));

    await phone.restartApp();
    await syncPhone();

    expect(getEntry().stored).toMatchObject({
      status: 'active',
      snapshot: { schedule: [{ title: 'Louvre', note: 'Early' }] },
    });
  });

  it('keeps a rejected edit with the title of its target', async () => {
    addNote();
    await owner.postEdits(tripId, [{ type: 'removeScheduleItem', itemId }]);
    await syncPhone();
    const { rejected, targetTitles } = getEntry().stored;
    expect(rejected).toMatchObject([{ reason: 'target_missing' }]);
    expect(targetTitles[rejected[0].edit.id]).toBe('Louvre');
  });

  it('erases the plans but keeps unsent edits after a removal', async () => {
    addNote();
    await owner.delete(`/v1/trips/${tripId}/members/${companion.accountId}`);
    await syncPhone();
    expect(getEntry().stored).toMatchObject({
      status: 'removed',
      snapshot: { schedule: [] },
      queue: [{ changes: { note: 'Early' } }],
    });
  });

  it('sends unsent edits once a deleted trip is restored', async () => {
    addNote();
    await owner.delete(`/v1/trips/${tripId}`);
    await syncPhone();
    await owner.post(`/v1/trips/${tripId}/restore`);
    await syncPhone();
    expect((await owner.getTrip(tripId)).schedule[0].note).toBe('Early');
  });

  it('keeps the trip after a bare 404', async () => {
    addNote();
    await server.database.query('DELETE FROM trips WHERE id = $1', [tripId]);
    await expect(syncPhone()).rejects.toMatchObject({ code: 'not_found' });
    expect(getEntry().stored).toMatchObject({ status: 'active', queue: [{ itemId }] });
  });

  it('sends unsent edits before leaving', async () => {
    addNote();
    await phone.app.sync.leaveTrip(tripId, companion.accountId);
    expect((await owner.getTrip(tripId)).schedule[0].note).toBe('Early');
    expect(getEntry()).toBeUndefined();
  });
});
