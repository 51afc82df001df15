import { BROWSE_PAGE_SIZE } from '@duru/core/api/browse';
import { beforeEach, describe, expect, it } from 'vitest';

import { setUpTestServer } from './support/test-server';

describe('browse', () => {
  const server = setUpTestServer();
  let reader;
  let planner;
  beforeEach(async () => {
    await server.database.query('DELETE FROM estimates');
    [reader, planner] = await Promise.all([server.createUser(), server.createUser()]);
    await planner.buyPack('ai');
  });

  const getPage = async path => (await reader.get(`/v1/browse/${path}`)).body;
  const createTrip = fields =>
    planner.createTrip({ stops: [{ cityId: 'paris', nights: 3 }], ...fields });
  async function createEstimate(trip, fields) {
    const request = { startDate: '2027-05-03', travellers: 2, ...fields };
    return (await planner.post(`/v1/trips/${trip.id}/estimates`, request)).body.estimate;
  }

  it('filters routes by season and trip type', async () => {
    const { items } = await getPage('routes?season=winter&tripType=honeymoon');
    expect(new Set(items.map(route => `${route.season} ${route.tripType}`))).toEqual(
      new Set(['winter honeymoon']),
    );
  });

  it('pages routes without repeats', async () => {
    const firstPage = await getPage('routes');
    const secondPage = await getPage(`routes?cursor=${firstPage.nextCursor}`);
    const routes = [...firstPage.items, ...secondPage.items].map(route => JSON.stringify(route));
    expect(new Set(routes).size).toBe(2 * BROWSE_PAGE_SIZE);
  });

  it('lists no estimates until one is made', async () => {
    expect(await getPage('estimates')).toEqual({ items: [], nextCursor: null });
  });

  it('shows only cities, nights, month, party, trip type and totals', async () => {
    const { totalKrw } = await createEstimate(await createTrip({ tripType: 'family' }));
    expect((await getPage('estimates')).items).toEqual([
      {
        stops: [{ cityId: 'paris', nights: 3 }],
        season: 'spring',
        month: 5,
        travellers: 2,
        tripType: 'family',
        total: expect.objectContaining({ totalKrw }),
      },
    ]);
  });

  it("lists only a trip's latest estimate", async () => {
    const trip = await createTrip();
    await createEstimate(trip);
    await createEstimate(trip, { travellers: 4 });
    expect((await getPage('estimates')).items).toMatchObject([{ travellers: 4 }]);
  });

  it('skips a partial estimate in favour of an earlier complete one', async () => {
    const trip = await createTrip();
    await createEstimate(trip);
    const latest = await createEstimate(trip, { travellers: 4 });
    await server.database.query('UPDATE estimates SET content = $2 WHERE id = $1', [
      latest.id,
      { ...latest, partial: true },
    ]);
    expect((await getPage('estimates')).items).toMatchObject([{ travellers: 2 }]);
  });

  it.each([
    ['2027-03-01', 'spring', '2027-02-28'],
    ['2027-08-31', 'summer', '2027-09-01'],
    ['2027-12-01', 'winter', '2027-11-30'],
  ])('counts %s as %s, but not %s', async (startDate, season, otherStartDate) => {
    await createEstimate(await createTrip(), { startDate });
    await createEstimate(await createTrip(), { startDate: otherStartDate });
    expect((await getPage(`estimates?season=${season}`)).items).toMatchObject([{ season }]);
  });

  it('filters estimates by trip type', async () => {
    await createEstimate(await createTrip({ tripType: 'family' }));
    await createEstimate(await createTrip({ tripType: 'friends' }));
    expect((await getPage('estimates?tripType=family')).items).toMatchObject([
      { tripType: 'family' },
    ]);
  });

  it('continues from the cursor although a newer estimate has arrived', async () => {
    await createEstimate(await createTrip(), { travellers: 7 });
    for (let index = 0; index < BROWSE_PAGE_SIZE; index++) {
      await createEstimate(await createTrip());
    }
    const { nextCursor } = await getPage('estimates');
    await createEstimate(await createTrip());
    expect(await getPage(`estimates?cursor=${nextCursor}`)).toMatchObject({
      items: [{ travellers: 7 }],
      nextCursor: null,
    });
  });

  it("hides a deleted trip's estimate", async () => {
    const { tripId } = await createEstimate(await createTrip());
    await planner.delete(`/v1/trips/${tripId}`);
    expect((await getPage('estimates')).items).toEqual([]);
  });

  it("drops a deleted account's estimate", async () => {
    await createEstimate(await createTrip());
    await server.database.query('DELETE FROM accounts WHERE id = $1', [planner.accountId]);
    expect((await getPage('estimates')).items).toEqual([]);
  });

  it.each(['season=monsoon', 'cursor=-1', 'cursor=1e30', 'cursor=next'])(
    'rejects %s',
    async query => {
      expect((await reader.get(`/v1/browse/estimates?${query}`)).status).toBe(400);
    },
  );
});
