import { listPlaces } from '@duru/core/api/catalogue';
import { hashKey } from '@tanstack/react-query';
import { expect, test } from 'vitest';

import { createMemoryStorage } from '../../test/memory-storage';
import storedValues from '../../test/storage-format-1.json';
import { ResponseCache } from '../api/response-cache';
import { TripStorage } from './trip-storage';

// The fixture is what installed apps hold. When a test fails, give the new field a default.
const storage = createMemoryStorage(
  Object.fromEntries(
    Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]),
  ),
);

test('a trip stored before an upgrade opens with its unsent edits', async () => {
  expect(await new TripStorage(storage).readTrips()).toMatchObject([
    {
      snapshot: { schedule: [{ title: 'Synced item' }] },
      queue: [{ item: { title: 'Unsent item' } }],
    },
  ]);
});

test('a guide stored before an upgrade opens', async () => {
  const key = hashKey([listPlaces.path, { params: { id: 'porto' } }]);

  const response = await new ResponseCache(storage).read(key, listPlaces.response);

  expect(response?.data.places).toMatchObject([{ cityId: 'porto' }]);
});
