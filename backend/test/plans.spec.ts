import { describe, expect, it } from 'vitest';

import { PlansRepository } from '../src/plans/plans.repository';
import { setUpTestServer } from './support/test-server';

const createStops = (...cityIds) => cityIds.map(cityId => ({ cityId, nights: 2 }));

describe('plan data and suggestions', () => {
  const server = setUpTestServer();

  async function getSuggestions(route) {
    const user = await server.createUser();
    return (await user.get(`/v1/suggestions?route=${route}`)).body;
  }
  const pollPlanCount = cityId =>
    expect.poll(async () => (await getSuggestions(cityId)).nextBasis.planData, { timeout: 5000 });

  it('gives each percentage as a share of the plans behind it', async () => {
    const { next, nextBasis } = await getSuggestions('rome');
    expect(next[0].cityId).toBe('florence');
    expect(next[0].percent).toBe(Math.round((100 * next[0].planCount) / nextBasis.curated));
  });

  it('suggests no return from one major city to another', async () => {
    const { next, alsoChose } = await getSuggestions('rome,florence');
    const cityIds = [...next, ...alsoChose].map(suggestion => suggestion.cityId);
    expect(cityIds).toContain('venice');
    expect(cityIds).not.toContain('rome');
  });

  it('suggests a return to the hub after its smaller towns', async () => {
    const { next } = await getSuggestions('dublin,galway,cork');
    expect(next.map(suggestion => suggestion.cityId)).toContain('dublin');
  });

  it('suggests first stops for an empty route', async () => {
    expect((await getSuggestions('')).next).toHaveLength(5);
  });

  it.each([
    ['atlantis', 404],
    ['paris,,rome', 400],
    [Array(21).fill('paris').join(), 400],
  ])('rejects the route %s', async (route, expectedStatus) => {
    const user = await server.createUser();
    expect((await user.get(`/v1/suggestions?route=${route}`)).status).toBe(expectedStatus);
  });

  it('counts a route once for each account', async () => {
    const [user, otherUser] = [await server.createUser(), await server.createUser()];
    const stops = createStops('ghent', 'porto');
    await Promise.all([user, user, user, otherUser].map(owner => owner.createTrip({ stops })));
    await pollPlanCount('ghent').toBe(2);
  });

  it('replaces the plan when its trip is edited', async () => {
    const user = await server.createUser();
    const trip = await user.createTrip({ stops: createStops('riga', 'tallinn', 'helsinki') });
    await pollPlanCount('riga').toBe(1);
    const steps = [{ type: 'removeStop', stopId: trip.stops[0].id }];
    await user.postEdits(trip.id, [{ type: 'changeRoute', steps }]);
    await pollPlanCount('riga').toBe(0);
    await pollPlanCount('tallinn').toBe(1);
  });

  it('drops the plans of an account that another server deletes', async () => {
    const user = await server.createUser();
    await user.createTrip({ stops: createStops('oslo', 'bergen') });
    await pollPlanCount('oslo').toBe(1);
    await server.database.query('DELETE FROM accounts WHERE id = $1', [user.accountId]);
    await pollPlanCount('oslo').toBe(0);
  });

  it('stores a plan once when it is imported twice', async () => {
    const stops = createStops('sofia', 'plovdiv');
    const plans = [{ naturalKey: 'import:1', stops, season: null, tripType: null }];
    const repository = server.app.get(PlansRepository);
    expect(await repository.upsertPlans(server.database, null, plans)).toBe(1);
    expect(await repository.upsertPlans(server.database, null, plans)).toBe(0);
    await pollPlanCount('sofia').toBe(1);
  });
});
