import { beforeAll, describe, expect, it } from 'vitest';

import { setUpTestServer } from './support/test-server';

describe('route studio', () => {
  const server = setUpTestServer();
  let user;
  beforeAll(async () => {
    user = await server.createUser();
  });
  const listLegs = async cityIds => (await user.get(`/v1/routes/legs?route=${cityIds}`)).body.legs;
  const getTravelMin = async cityIds =>
    (await listLegs(cityIds)).reduce((total, leg) => total + leg.journey.durationMin, 0);
  async function findBestOrder(cityIds, fixedEnds) {
    const { body } = await user.post('/v1/routes/best-order', { cityIds, ...fixedEnds });
    return { ...body, cityIds: body.order.map(index => cityIds[index]) };
  }
  const ZIGZAG = ['florence', 'naples', 'venice', 'rome'];

  it('gives the same journeys as the single-leg call', async () => {
    const legs = await listLegs(['paris', 'interlaken', 'rome']);
    expect(legs.map(leg => leg.journey)).toEqual([
      (await user.get('/v1/legs?from=paris&to=interlaken')).body,
      (await user.get('/v1/legs?from=interlaken&to=rome')).body,
    ]);
  });

  it('has no leg between two stays in the same city', async () => {
    expect(await listLegs(['rome', 'rome', 'naples'])).toMatchObject([{ toCityId: 'naples' }]);
  });

  it('reports the saving as the difference between the two orders', async () => {
    const best = await findBestOrder(ZIGZAG);
    expect(best.savedMin).toBeGreaterThan(0);
    expect(best.savedMin).toBe((await getTravelMin(ZIGZAG)) - (await getTravelMin(best.cityIds)));
  });

  it("keeps the user's direction of travel", async () => {
    const best = await findBestOrder(['paris', 'london', 'york', 'cambridge']);
    expect(best.cityIds).toEqual(['paris', 'london', 'cambridge', 'york']);
  });

  it('keeps both ends when asked', async () => {
    const cityIds = ['venice', 'rome', 'florence', 'naples'];
    const best = await findBestOrder(cityIds, { keepsFirst: true, keepsLast: true });
    expect(best.cityIds).toEqual(['venice', 'florence', 'rome', 'naples']);
  });

  it.each([[['rome']], [['rome', 'florence', 'venice']]])('leaves %j as it is', async cityIds => {
    expect(await findBestOrder(cityIds)).toMatchObject({ cityIds, savedMin: 0 });
  });

  it.each([
    [['paris', 'atlantis'], 404],
    [Array(21).fill('paris'), 400],
  ])('rejects the route %j', async (cityIds, expectedStatus) => {
    expect((await user.get(`/v1/routes/legs?route=${cityIds}`)).status).toBe(expectedStatus);
    expect((await user.post('/v1/routes/best-order', { cityIds })).status).toBe(expectedStatus);
  });
});
