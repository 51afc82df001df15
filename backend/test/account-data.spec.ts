import { describe, expect, test } from 'vitest';

import { ACCOUNT_TABLES } from '../src/accounts/account-tables';
import { createPricedTrip } from './support/estimates';
import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();

test('ACCOUNT_TABLES merges and exports every column that references accounts', async () => {
  const foreignKeys = await server.database.query(
    `SELECT conrelid::regclass || '.' || attname AS name
     FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY(conkey)
     WHERE confrelid = 'accounts'::regclass`,
  );

  expect(ACCOUNT_TABLES.map(({ table, column }) => `${table}.${column}`).sort()).toEqual(
    foreignKeys.map(({ name }) => name).sort(),
  );
});

describe('export', () => {
  test("has the caller's trips, estimates and packs, and nobody else's", async () => {
    await createPricedTrip(server);
    const { user, trip, estimate } = await createPricedTrip(server);
    const pack = await user.buyPack('self');

    const { body } = await user.get('/v1/me/export');

    expect(body).toMatchObject({
      account: { id: user.accountId },
      records: {
        trips: [{ content: { title: trip.title, stops: trip.stops } }],
        estimates: [{ id: estimate.id }],
        packs: [{ id: pack.id }],
      },
    });
  });

  test("leaves out the assistant's replies once the pack has gone", async () => {
    const { user, trip } = await createPricedTrip(server);
    const { kind, paymentRef: receipt } = await user.buyPack('ai');
    const text = 'when should I book?';
    await user.post(`/v1/trips/${trip.id}/assistant`, { text });
    await (await server.createUser()).post('/v1/packs', { kind, platform: 'dev', receipt });

    const { records } = (await user.get('/v1/me/export')).body;

    expect(records.assistant_exchanges).toEqual([
      { id: expect.any(String), trip_id: trip.id, text },
    ]);
  });

  test('has no token hash', async () => {
    const user = await server.createUser();

    const { records } = (await user.get('/v1/me/export')).body;

    expect(records.device_tokens).toEqual([{ created_at: server.now.toISOString() }]);
  });
});

describe('deletion', () => {
  test('invalidates the token', async () => {
    const user = await server.createUser();

    await user.delete('/v1/me');

    expect((await user.get('/v1/me')).status).toBe(401);
  });

  test('erases unshared trips, their plan data and their estimates', async () => {
    const { user, trip } = await createPricedTrip(server, 'porto:2 lisbon:3');
    const countRows = () =>
      server.database.query(
        `SELECT (SELECT count(*) FROM trips WHERE id = $1) AS trips,
                (SELECT count(*) FROM estimates WHERE trip_id = $1) AS estimates,
                (SELECT count(*) FROM plans WHERE city_ids = '{porto,lisbon}') AS plans`,
        [trip.id],
      );
    expect(await countRows()).toEqual([{ trips: 1, estimates: 1, plans: 1 }]);

    await user.delete('/v1/me');

    expect(await countRows()).toEqual([{ trips: 0, estimates: 0, plans: 0 }]);
  });

  test('passes a shared trip to the companion who joined first', async () => {
    const laterCompanion = await server.createUser();
    const firstCompanion = await server.createUser();
    const owner = await server.createUser();
    const trip = await owner.createTrip();
    await firstCompanion.joinTrip(owner, trip.id);
    server.now = new Date('2027-01-09T03:00:00Z');
    const { version } = await laterCompanion.joinTrip(owner, trip.id);

    await owner.delete('/v1/me');

    expect(await laterCompanion.getTrip(trip.id)).toMatchObject({
      version: version + 1,
      members: [
        { accountId: firstCompanion.accountId, role: 'owner' },
        { accountId: laterCompanion.accountId, role: 'editor' },
      ],
    });
  });

  test('does not pass on a trip that the owner had deleted', async () => {
    const owner = await server.createUser();
    const companion = await server.createUser();
    const trip = await owner.createTrip();
    await companion.joinTrip(owner, trip.id);
    await owner.delete(`/v1/trips/${trip.id}`);

    await owner.delete('/v1/me');

    expect((await companion.get('/v1/deleted-trips')).body.trips).toEqual([]);
  });
});
