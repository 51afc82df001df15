import { describe, expect, it } from 'vitest';

import { setUpTestServer } from './support/test-server';

describe('GET /v1/cities/:id/day-trips', () => {
  const server = setUpTestServer();

  async function requestDayTrips(cityId) {
    const user = await server.createUser();
    return user.get(`/v1/cities/${cityId}/day-trips`);
  }

  async function listDayTripCityIds(cityId) {
    return (await requestDayTrips(cityId)).body.dayTrips.map(dayTrip => dayTrip.cityId);
  }

  it.each([
    ['paris', 'versailles'],
    ['madrid', 'toledo'],
    ['lisbon', 'sintra'],
    ['florence', 'pisa'],
    ['prague', 'cesky-krumlov'],
    ['salzburg', 'hallstatt'],
  ])('offers, from %s, %s', async (cityId, expectedCityId) => {
    expect(await listDayTripCityIds(cityId)).toContain(expectedCityId);
  });

  it('leaves out a city that needs several nights', async () => {
    expect(await listDayTripCityIds('paris')).not.toContain('london');
  });

  it('answers 404 for an unknown city', async () => {
    expect((await requestDayTrips('atlantis')).status).toBe(404);
  });
});
