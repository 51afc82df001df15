import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { buildAddItem } from '../../core/test/trip-builders';
import expected from '../../dev/fixtures/format-1/expected.json';
import { createClient } from '../../dev/server/test-user';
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

test('a stored trip can still be edited', async () => {
  const edits = [{ id: crypto.randomUUID(), ...buildAddItem('Picnic') }];

  const { body } = await createClient(server.url, expected.token).post(`${tripPath}/edits`, {
    version: trip.version,
    edits,
  });

  expect(body).toMatchObject({ version: trip.version + 1, rejected: [] });
});
