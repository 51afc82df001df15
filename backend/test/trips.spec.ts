import { randomUUID } from 'node:crypto';

import { LIMITS } from '@duru/core/limits';
import { beforeEach, describe, expect, test } from 'vitest';

import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await server.createUser();
});

describe('creating', () => {
  test('the same id twice, also at once, makes one trip', async () => {
    const id = randomUUID();

    await Promise.all([user.createTrip({ id }), user.createTrip({ id })]);

    expect((await user.get('/v1/trips')).body.trips).toMatchObject([{ id, version: 1 }]);
  });

  test("another account's trip id reveals nothing", async () => {
    const { id, stops } = await user.createTrip();
    const nonMember = await server.createUser();

    expect((await nonMember.post('/v1/trips', { id, title: 'Mine', stops })).status).toBe(404);
  });

  test.each([
    [{ startDate: '2027-01-07' }, 'in the past'],
    [{ startDate: '2027-02-30' }, 'startDate'],
    [{ travellers: 10 }, 'travellers'],
    [{ title: 'a\u0000b' }, 'NUL'],
    [{ stops: [{ cityId: 'atlantis', nights: 2 }] }, 'atlantis'],
    [{ stops: [{ cityId: 'paris', nights: 15 }] }, 'stops.0.nights'],
    [{ stops: Array(5).fill({ cityId: 'paris', nights: 13 }) }, '65 nights'],
  ])('%j answers 400 naming the cause', async (fields, cause) => {
    const response = await user.post('/v1/trips', {
      title: 'Trip',
      stops: [{ cityId: 'paris', nights: 2 }],
      ...fields,
    });

    expect(response).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(cause) },
    });
  });
});

describe('deleting', () => {
  let trip;

  beforeEach(async () => {
    trip = await user.createTrip();
    await user.delete(`/v1/trips/${trip.id}`);
  });

  test('reading a deleted trip says that it was deleted', async () => {
    expect(await user.get(`/v1/trips/${trip.id}`)).toMatchObject({
      status: 404,
      body: { code: 'deleted' },
    });
  });

  test('the list reports the deletion', async () => {
    expect((await user.get('/v1/trips')).body).toEqual({
      trips: [],
      revoked: [{ tripId: trip.id, reason: 'deleted' }],
    });
  });

  test('the owner can restore it within 30 days', async () => {
    server.now = new Date('2027-02-06T00:00:00Z');

    await user.post(`/v1/trips/${trip.id}/restore`);

    expect((await user.get('/v1/trips')).body).toMatchObject({
      trips: [{ id: trip.id }],
      revoked: [],
    });
  });

  test('it cannot be restored by an owner who is at the trip limit', async () => {
    await Promise.all(Array.from({ length: LIMITS.tripsPerAccount }, () => user.createTrip()));

    expect((await user.post(`/v1/trips/${trip.id}/restore`)).status).toBe(400);
  });

  test('it cannot be restored after 30 days', async () => {
    server.now = new Date('2027-02-08T00:00:00Z');

    expect((await user.post(`/v1/trips/${trip.id}/restore`)).body.code).toBe('deleted');
  });
});

test('a purged id that another account reuses shows nothing of the earlier trip', async () => {
  const [firstOwner, secondOwner] = [await server.createUser(), await server.createUser()];
  const { id } = await firstOwner.createTrip({ title: 'First' });
  await server.database.query('DELETE FROM trips WHERE id = $1', [id]);

  expect((await secondOwner.createTrip({ id, title: 'Second' })).title).toBe('Second');
  expect((await firstOwner.get(`/v1/trips/${id}`)).status).toBe(404);
});

test('simultaneous requests that share a lookup each get their own trip', async () => {
  const owners = await Promise.all(Array.from({ length: 8 }, server.createUser));
  const trips = await Promise.all(owners.map(owner => owner.createTrip()));
  const readTrips = await Promise.all(owners.map((owner, index) => owner.getTrip(trips[index].id)));

  expect(readTrips.map(trip => trip.ownerId)).toEqual(owners.map(owner => owner.accountId));
});
