import { getMe } from '@duru/core/api/accounts';
import { listPlaces } from '@duru/core/api/catalogue';
import { listDayTrips } from '@duru/core/api/day-trips';
import { getLatestEstimate } from '@duru/core/api/estimates';
import { getRates } from '@duru/core/api/rates';
import { listTickets } from '@duru/core/api/tickets';
import { getTransitNetwork } from '@duru/core/api/transit';
import { hashKey } from '@tanstack/react-query';
import { expect, test } from 'vitest';

import { tripId } from '../../../dev/fixtures/format-1/expected.json';
import storedValues from '../../../dev/fixtures/format-1/phone-storage.json';
import { createMemoryStorage } from '../../test/memory-storage';
import { ResponseCache } from '../api/response-cache';
import { TripStorage } from './trip-storage';

// The fixture is what installed apps hold. When a test fails, give the new field a default.
const storage = createMemoryStorage(
  Object.fromEntries(
    Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]),
  ),
);
const cityRequest = { params: { id: 'catania' } };

test('a stored trip opens whole, with an unsent edit of every type', async () => {
  expect(await new TripStorage(storage).readTrips()).toMatchObject([
    storedValues[`trip:${tripId}`],
  ]);
});

test.each([
  { endpoint: getMe, request: {} },
  { endpoint: getRates, request: {} },
  { endpoint: getLatestEstimate, request: { params: { id: tripId } } },
  { endpoint: listPlaces, request: cityRequest },
  { endpoint: listTickets, request: cityRequest },
  { endpoint: listDayTrips, request: cityRequest },
  { endpoint: getTransitNetwork, request: cityRequest },
])('a stored response of $endpoint.path opens whole', async ({ endpoint, request }) => {
  const key = hashKey([endpoint.path, request]);

  const response = await new ResponseCache(storage).read(key, endpoint.response);

  expect(response).toMatchObject(storedValues[`response:${key}`]);
});
