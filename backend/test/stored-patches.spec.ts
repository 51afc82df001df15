import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import expected from '../../dev/fixtures/format-2/expected.json';
import { createClient } from '../../dev/server/test-user';
import { setUpTestServer } from './support/test-server';

// Format 2 added patches and archived edit ids. When a test fails, add a migration; never edit the dump.
const dumpUrl = new URL('../../dev/fixtures/format-2/database.sql', import.meta.url);
const server = setUpTestServer({ initialSql: readFileSync(dumpUrl, 'utf8') });

test.each(Object.keys(expected.responses))('%s still includes the stored patches', async path => {
  server.now = new Date(expected.writtenAt);

  const { body } = await createClient(server.url, expected.token).get(path);

  expect(body).toMatchObject(expected.responses[path]);
});

test('an archived edit is not applied again', async () => {
  const tripPath = `/v1/trips/${expected.tripId}`;
  const { version, title } = expected.responses[tripPath].trip;

  const { body } = await createClient(server.url, expected.token).post(`${tripPath}/edits`, {
    version,
    edits: [
      { id: expected.archivedEditId, type: 'updateTrip', changes: { title: 'Applied twice' } },
    ],
  });

  expect(body.trip).toMatchObject({ version, title });
});
