import { randomUUID } from 'node:crypto';

import { createEdit } from '@duru/core/edits/edit';
import { beforeEach, expect, test } from 'vitest';

import { buildAddItem } from '../../core/test/trip-builders';
import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();
let user;
let trip;

beforeEach(async () => {
  user = await server.createUser();
  trip = await user.createTrip({ startDate: '2027-05-01' });
});

const postBatch = (version, edits) => user.post(`/v1/trips/${trip.id}/edits`, { version, edits });
const createAddItem = title => createEdit(buildAddItem(title));
const listTitles = async () => (await user.getTrip(trip.id)).schedule.map(item => item.title);

test('a batch at the current version advances it by one', async () => {
  const response = await postBatch(1, [createAddItem('A'), createAddItem('B')]);

  expect(response).toMatchObject({ status: 200, body: { version: 2 } });
});

test('a stale batch answers 409 with the current trip', async () => {
  await postBatch(1, [createAddItem('A')]);

  const response = await postBatch(1, [createAddItem('B')]);

  expect(response).toMatchObject({
    status: 409,
    body: { code: 'stale_version', trip: { version: 2, schedule: [{ title: 'A' }] } },
  });
});

test('a batch sent five times at once is applied once', async () => {
  const edits = [createAddItem('A')];

  const responses = await Promise.all(Array.from({ length: 5 }, () => postBatch(1, edits)));

  expect(responses.map(response => response.body.version)).toEqual([2, 2, 2, 2, 2]);
  expect(await listTitles()).toEqual(['A']);
});

test('of simultaneous batches at one version, exactly one succeeds', async () => {
  const responses = await Promise.all(
    ['A', 'B', 'C', 'D'].map(title => postBatch(1, [createAddItem(title)])),
  );

  expect(responses.map(response => response.status).toSorted()).toEqual([200, 409, 409, 409]);
});

test('a 409 names the edits that were already processed', async () => {
  const firstEdit = createAddItem('A');
  await postBatch(1, [firstEdit]);

  const { body } = await postBatch(1, [firstEdit, createAddItem('B')]);

  expect(body.processedEditIds).toEqual([firstEdit.id]);
});

test('a resent edit does not undo a later one', async () => {
  const addition = createAddItem('A');
  await postBatch(1, [addition]);
  await user.postEdits(trip.id, [{ type: 'removeScheduleItem', itemId: addition.item.id }]);

  await postBatch(3, [addition]);

  expect(await listTitles()).toEqual([]);
});

test('a rejection is reported again when its batch is resent', async () => {
  const edit = createEdit({
    type: 'updateScheduleItem',
    itemId: randomUUID(),
    changes: { note: 'x' },
  });
  await postBatch(1, [edit]);

  const { body } = await postBatch(1, [edit]);

  expect(body.rejected).toMatchObject([{ editId: edit.id, reason: 'target_missing' }]);
});

test('a trip under way stays editable', async () => {
  server.now = new Date('2027-05-05T10:00:00Z');

  await postBatch(1, [createAddItem('A')]);

  expect(await listTitles()).toEqual(['A']);
});

test("users' text is stored unchanged", async () => {
  const title = `'); DROP TABLE trips; -- <b>"체스키" \\u0000 🎒`;

  await postBatch(1, [createAddItem(title)]);

  expect(await listTitles()).toEqual([title]);
});

test('a body over the limit answers 413', async () => {
  expect(await postBatch(1, [createAddItem('x'.repeat(1_100_000))])).toMatchObject({
    status: 413,
    body: { code: 'too_large' },
  });
});

test('malformed JSON answers 400', async () => {
  expect(await user.post(`/v1/trips/${trip.id}/edits`, '{"version":')).toMatchObject({
    status: 400,
    body: { code: 'bad_request' },
  });
});
