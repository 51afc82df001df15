import { getTicketAdvice } from '@duru/core/api/tickets';
import { createId } from '@duru/core/ids';
import { describe, expect, test } from 'vitest';

import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();

describe('GET /v1/cities/:id/tickets', () => {
  test('lists fares with their year and status, without a pack', async () => {
    const user = await server.createUser();
    const { body } = await user.get('/v1/cities/london/tickets');
    expect(body.tickets).toContainEqual(
      expect.objectContaining({
        kind: 'cap',
        currency: 'GBP',
        validity: { unit: 'week', count: 1 },
        priceYear: 2026,
        isChecked: true,
      }),
    );
  });

  test('covers at least 360 cities', async () => {
    const user = await server.createUser();
    const { body } = await user.get('/v1/cities');
    expect(body.cities.filter(city => city.passInfo).length).toBeGreaterThanOrEqual(360);
  });
});

describe('GET /v1/trips/:id/ticket-advice', () => {
  const ETOILE = { lat: 48.8738, lon: 2.295 };
  const BASTILLE = { lat: 48.8532, lon: 2.3691 };
  const PLACE_DES_VOSGES = { lat: 48.8556, lon: 2.3655 };

  /** Gets the advice for two travellers' two nights in `cityId`, with `items` on day 2 by default. */
  async function getAdvice(cityId, { ridesPerDay = 4, items = [] } = {}) {
    const user = await server.createUser();
    await user.buyPack('self');
    const trip = await user.createTrip({ travellers: 2, stops: [{ cityId, nights: 2 }] });
    for (const fields of items) {
      const item = { id: createId(), day: 2, title: 'Sight', ...fields };
      await user.postEdits(trip.id, [{ type: 'addScheduleItem', item }]);
    }
    const { body } = await user.get(
      `/v1/trips/${trip.id}/ticket-advice?ridesPerDay=${ridesPerDay}`,
    );
    return getTicketAdvice.response.parse(body).stops[0];
  }

  test('answers 402 without a pack', async () => {
    const user = await server.createUser();
    const trip = await user.createTrip();
    expect((await user.get(`/v1/trips/${trip.id}/ticket-advice`)).status).toBe(402);
  });

  test("answers 404 for another account's trip", async () => {
    const trip = await (await server.createUser()).createTrip();
    const otherUser = await server.createUser();
    await otherUser.buyPack('self');
    expect((await otherUser.get(`/v1/trips/${trip.id}/ticket-advice`)).status).toBe(404);
  });

  test('assumes a typical day, halved on arrival and departure, where there is no schedule', async () => {
    expect(await getAdvice('venice')).toMatchObject({
      verdict: 'buy',
      rideCount: 8,
      typicalDayCount: 3,
      purchases: [{ ticket: { validity: { unit: 'h', count: 48 } }, count: 1, startDays: [1] }],
    });
  });

  test("gives the whole party's saving in won", async () => {
    const { rates } = (await (await server.createUser()).get('/v1/rates')).body;
    const { cost, singlesCost, savingKrw } = await getAdvice('venice');
    const expectedKrw = (singlesCost.amount - cost.amount) * 2 * rates.EUR;
    expect(Math.abs(savingKrw - expectedKrw)).toBeLessThanOrEqual(50);
  });

  test("counts a schedule's rides but not its walks", async () => {
    const items = [ETOILE, BASTILLE, PLACE_DES_VOSGES, ETOILE];
    expect(await getAdvice('paris', { ridesPerDay: 0, items })).toMatchObject({
      rideCount: 2,
      scheduledDayCount: 1,
    });
  });

  test.each([
    [4, 'singles'],
    [5, 'buy'],
  ])('flips at the break-even of 5: %i rides give the verdict %s', async (rideCount, verdict) => {
    const items = Array.from({ length: rideCount + 1 }, (_, index) =>
      index % 2 ? ETOILE : BASTILLE,
    );
    expect(await getAdvice('paris', { ridesPerDay: 0, items })).toMatchObject({
      verdict,
      breakEven: { rideCount: 5, plannedRideCount: rideCount },
    });
  });

  test('recommends a free guest card over any ticket', async () => {
    expect(await getAdvice('geneva')).toMatchObject({
      verdict: 'free',
      purchases: [{ ticket: { kind: 'guest_card' } }],
    });
  });
});
