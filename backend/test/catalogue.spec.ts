import { listCities, listPlaces } from '@duru/core/api/catalogue';
import { describe, expect, test } from 'vitest';

import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();

describe('GET /v1/cities', () => {
  test('lists cities as the contract describes them, most popular first', async () => {
    const user = await server.createUser();
    const { cities } = listCities.response.parse((await user.get('/v1/cities')).body);
    expect(cities[0]).toMatchObject({
      id: 'paris',
      nameKo: '파리',
      country: 'FR',
      currency: 'EUR',
      timeZone: 'Europe/Paris',
      hasGuide: true,
      hasTransit: true,
    });
  });

  test('needs a token', async () => {
    expect((await server.anonymous.get('/v1/cities')).status).toBe(401);
  });
});

describe('GET /v1/cities/:id/places', () => {
  async function fetchPlaces(cityId: string) {
    const user = await server.createUser();
    const { body } = await user.get(`/v1/cities/${cityId}/places`);
    return listPlaces.response.parse(body).places;
  }

  test("lists only that city's places", async () => {
    const places = await fetchPlaces('hallstatt');
    expect(new Set(places.map(place => place.cityId))).toEqual(new Set(['hallstatt']));
  });

  test('lists the most important places first', async () => {
    const importances = (await fetchPlaces('rome')).map(place => place.importance);
    expect(importances).toEqual(importances.toSorted((first, second) => second - first));
  });

  test('gives admission in the local currency', async () => {
    const tower = (await fetchPlaces('london')).find(place => place.name === 'Tower of London');
    expect(tower?.admission?.currency).toBe('GBP');
  });

  test('answers 404 for an unknown city', async () => {
    const user = await server.createUser();
    expect((await user.get('/v1/cities/atlantis/places')).status).toBe(404);
  });
});

describe.each(['/v1/cities', '/v1/cities/rome/places'])('revalidating %s', path => {
  test('answers 304 with no body to the current ETag', async () => {
    const user = await server.createUser();
    const { headers } = await user.get(path);
    const response = await user.get(path, { 'if-none-match': headers.get('etag') });
    expect(response).toMatchObject({ status: 304, body: '' });
  });

  test("answers 200 to another resource's ETag", async () => {
    const user = await server.createUser();
    const { headers } = await user.get('/v1/cities/paris/places');
    expect((await user.get(path, { 'if-none-match': headers.get('etag') })).status).toBe(200);
  });
});
