import { createId } from '@duru/core/ids';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  fixedPriceFlightProvider,
  fixedPriceLodgingProvider,
} from '../../dev/server/fixed-price-providers';
import { createPricedTrip, ESTIMATE_REQUEST } from './support/estimates';
import { setUpTestServer } from './support/test-server';

let failingParts: string[] = [];

function createFallibleSearch(part: string, runSearch) {
  return search =>
    failingParts.includes(part) ? Promise.reject(new Error('timeout')) : runSearch(search);
}

const server = setUpTestServer({
  environment: { LOG_LEVEL: 'error' },
  dependencies: {
    flightProvider: {
      searchFlights: createFallibleSearch('flights', fixedPriceFlightProvider.searchFlights),
    },
    lodgingProvider: {
      searchLodgings: createFallibleSearch('lodgings', fixedPriceLodgingProvider.searchLodgings),
    },
  },
});

beforeEach(() => {
  failingParts = [];
});

async function getMe(user) {
  return (await user.get('/v1/me')).body;
}

async function postSimultaneously(
  user,
  count: number,
  createRequest = () => ({ ...ESTIMATE_REQUEST, id: createId() }),
): Promise<number[]> {
  const trip = await user.createTrip();
  const responses = await Promise.all(
    Array.from({ length: count }, () =>
      user.post(`/v1/trips/${trip.id}/estimates`, createRequest()),
    ),
  );
  return responses.map(response => response.status).sort();
}

describe('charging', () => {
  it('answers 402 to a second request without a pack', async () => {
    const { user, estimatesPath } = await createPricedTrip(server);

    const { status, body } = await user.post(estimatesPath, { ...ESTIMATE_REQUEST, travellers: 3 });

    expect([status, body.code]).toEqual([402, 'pack_required']);
  });

  it('returns the same estimate when its id is resent', async () => {
    const { user, estimate, estimatesPath } = await createPricedTrip(server);

    const { body } = await user.post(estimatesPath, { ...ESTIMATE_REQUEST, id: estimate.id });

    expect(body.estimate).toEqual(estimate);
  });

  it('returns the same estimate when a request without an id is resent', async () => {
    const { user, estimate, estimatesPath } = await createPricedTrip(server);

    const { body } = await user.post(estimatesPath, ESTIMATE_REQUEST);

    expect(body.estimate).toEqual(estimate);
  });

  it('does not take the same request for a changed route as a resend', async () => {
    const { user, trip, estimatesPath } = await createPricedTrip(server);
    const step = { type: 'setStopNights', stopId: trip.stops[0].id, nights: 9 };
    await user.postEdits(trip.id, [{ type: 'changeRoute', steps: [step] }]);

    expect((await user.post(estimatesPath, ESTIMATE_REQUEST)).status).toBe(402);
  });

  it("does not reveal another trip's estimate through its id", async () => {
    const { estimate } = await createPricedTrip(server);

    const statuses = await postSimultaneously(await server.createUser(), 1, () => ({
      ...ESTIMATE_REQUEST,
      id: estimate.id,
    }));

    expect(statuses).toEqual([404]);
  });

  it('grants one free estimate to simultaneous requests', async () => {
    const statuses = await postSimultaneously(await server.createUser(), 4);

    expect(statuses).toEqual([201, 402, 402, 402]);
  });

  it('charges simultaneous resends once', async () => {
    const request = { ...ESTIMATE_REQUEST, id: createId() };

    expect(await postSimultaneously(await server.createUser(), 3, () => request)).toEqual([
      201, 201, 201,
    ]);
  });

  it("grants a Self Pack's 20 estimates and the free one", async () => {
    const user = await server.createUser();
    await user.buyPack('self');

    const statuses = await postSimultaneously(user, 25);

    expect(statuses).toEqual([...Array(21).fill(201), ...Array(4).fill(402)]);
  });
});

describe('when one provider fails', () => {
  beforeEach(() => {
    failingParts = ['flights'];
  });

  it('marks that part unavailable and the total partial', async () => {
    const { estimate } = await createPricedTrip(server, 'lisbon:3');

    expect(estimate).toMatchObject({
      flights: { unavailable: true },
      partial: true,
      totalKrw: 300_000,
    });
  });

  it('retries for free, and on the original route', async () => {
    const { user, trip, path } = await createPricedTrip(server, 'lisbon:3');
    const step = { type: 'setStopNights', stopId: trip.stops[0].id, nights: 9 };
    await user.postEdits(trip.id, [{ type: 'changeRoute', steps: [step] }]);
    failingParts = [];

    const { body } = await user.post(`${path}/retry`);

    expect(body.estimate).toMatchObject({ partial: false, totalKrw: 2_300_000 });
  });

  it('keeps the other part when its provider fails during the retry', async () => {
    const { user, path } = await createPricedTrip(server, 'lisbon:3');
    failingParts = ['lodgings'];

    expect((await user.post(`${path}/retry`)).body.estimate.partial).toBe(false);
  });
});

describe('when both providers fail', () => {
  beforeEach(() => {
    failingParts = ['flights', 'lodgings'];
  });

  it('uses nothing up', async () => {
    const { user } = await createPricedTrip(server);

    expect((await getMe(user)).account.freeEstimateUsed).toBe(false);
  });

  it('charges for the retry that first succeeds', async () => {
    const { user, path } = await createPricedTrip(server);
    failingParts = [];

    await user.post(`${path}/retry`);

    expect((await getMe(user)).account.freeEstimateUsed).toBe(true);
  });

  it('gives no free prices through a variation', async () => {
    const { user, path } = await createPricedTrip(server);
    failingParts = [];

    const { status } = await user.post(`${path}/variation`, {
      type: 'date',
      startDate: '2027-04-14',
    });

    expect(status).toBe(400);
  });
});
