import { readFileSync } from 'node:fs';

import { beforeAll, describe, expect, test } from 'vitest';

import { buildAddItem } from '../../core/test/trip-builders';
import expected from '../../dev/fixtures/format-1/expected.json';
import { createClient } from '../../dev/server/test-user';
import { ProcessedEditsRepository } from '../src/trips/processed-edits.repository';
import { createRecordsRepository } from './support/records-repository';
import { setUpTestServer } from './support/test-server';

// The dump is what deployed databases hold. When a test fails, add a migration; never edit the dump.
const dumpUrl = new URL('../../dev/fixtures/format-1/database.sql', import.meta.url);
const server = setUpTestServer({ initialSql: readFileSync(dumpUrl, 'utf8') });
const tripPath = `/v1/trips/${expected.tripId}`;
const { trip } = expected.responses[tripPath];

test.each(Object.keys(expected.responses))('%s still answers with the stored data', async path => {
  server.now = new Date(expected.writtenAt);

  const { body } = await createClient(server.url, expected.token).get(path);

  expect(body).toMatchObject(expected.responses[path]);
});

test('a stored share link still opens', async () => {
  expect((await server.anonymous.get(`/s/${expected.viewToken}`)).body).toContain(trip.title);
});

describe('after an edit to a stored trip', () => {
  let contentBefore, response;
  const readStoredContent = async () =>
    (await createRecordsRepository(server).findRecord(trip.id)).content;

  beforeAll(async () => {
    contentBefore = await readStoredContent();
    response = await createClient(server.url, expected.token).post(`${tripPath}/edits`, {
      version: trip.version,
      edits: [{ id: crypto.randomUUID(), ...buildAddItem('Picnic') }],
    });
  });

  test('the edit is accepted', () => {
    expect(response.body).toMatchObject({ version: trip.version + 1, rejected: [] });
  });

  test('the database holds the old content and the edit', async () => {
    const items = [...contentBefore.schedule, expect.objectContaining({ title: 'Picnic' })];

    expect(await readStoredContent()).toEqual({
      ...contentBefore,
      schedule: expect.arrayContaining(items),
    });
  });

  test('a version 1.0.0 server cannot read outdated content', async () => {
    const rows = await server.database.query('SELECT content FROM trips WHERE id = $1', [trip.id]);

    expect(rows).toEqual([{ content: null }]);
  });
});

test('a stored edit id is still known after its trip is edited and archived', async () => {
  const client = createClient(server.url, expected.token);
  const postRename = async (id, title) => {
    const { version } = (await client.get(tripPath)).body.trip;
    return client.post(`${tripPath}/edits`, {
      version,
      edits: [{ id, type: 'updateTrip', changes: { title } }],
    });
  };
  const [{ editId }] = await server.database.query(
    'SELECT edit_id AS "editId" FROM processed_edits WHERE trip_id = $1',
    [trip.id],
  );
  await postRename(crypto.randomUUID(), 'Renamed');
  await server.app.get(ProcessedEditsRepository).archiveEditIds(new Date('2028-01-01'));

  const { body } = await postRename(editId, 'Applied twice');

  expect(body.trip.title).toBe('Renamed');
});
