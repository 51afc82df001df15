import { createId } from '@duru/core/ids';
import { describe, expect, test } from 'vitest';

import { createProductionDependencies } from '../src/production-dependencies';
import { parseSettings } from '../src/settings/settings';
import {
  APP_ID,
  createAppleChain,
  createPlayKeys,
  signAppleTransaction,
  signPlayPurchase,
} from './support/store-receipts';
import { setUpTestServer } from './support/test-server';

function buildPurchase(fields = {}) {
  return { kind: 'self', platform: 'dev', receipt: `dev:${createId()}`, ...fields };
}

async function listPacks(user) {
  return (await user.get('/v1/me')).body.packs;
}

function setUpProductionVerifiers(environment = {}) {
  const settings = parseSettings({ DATABASE_URL: 'postgres://unused', ...environment });
  const { receiptVerifiers } = createProductionDependencies(settings);
  return setUpTestServer({ dependencies: { receiptVerifiers } });
}

describe('redeeming a receipt', () => {
  const server = setUpTestServer();

  test('grants a pack for 365 days', async () => {
    const user = await server.createUser();

    expect(await user.buyPack('self')).toMatchObject({
      expiresAt: '2028-01-08T03:00:00.000Z',
      estimatesLeft: 20,
    });
  });

  test('a pack is inactive from the instant of its expiry', async () => {
    const user = await server.createUser();
    server.now = new Date((await user.buyPack('self')).expiresAt);

    expect(await listPacks(user)).toEqual([]);
  });

  test('simultaneous requests make one pack', async () => {
    const user = await server.createUser();
    const purchase = buildPurchase();

    await Promise.all(Array.from({ length: 8 }, () => user.post('/v1/packs', purchase)));

    expect(await listPacks(user)).toHaveLength(1);
  });

  test('another account takes the pack over, with its original expiry', async () => {
    const [oldUser, newUser] = [await server.createUser(), await server.createUser()];
    const purchase = buildPurchase();
    const { pack } = (await oldUser.post('/v1/packs', purchase)).body;
    server.now = new Date('2027-06-01');

    await newUser.post('/v1/packs', purchase);

    expect(await listPacks(oldUser)).toEqual([]);
    expect(await listPacks(newUser)).toEqual([{ ...pack, accountId: newUser.accountId }]);
  });

  test('the remaining quota survives the deletion of the account', async () => {
    const [oldUser, newUser] = [await server.createUser(), await server.createUser()];
    const purchase = buildPurchase();
    await oldUser.post('/v1/packs', purchase);
    const trip = await oldUser.createTrip();
    await oldUser.post(`/v1/trips/${trip.id}/estimates`, {
      startDate: '2027-05-01',
      travellers: 2,
    });
    await server.database.query('DELETE FROM accounts WHERE id = $1', [oldUser.accountId]);

    const { body } = await newUser.post('/v1/packs', purchase);

    expect(body.pack.estimatesLeft).toBe(19);
  });

  test('a receipt for one kind is refused for the other', async () => {
    const user = await server.createUser();
    const purchase = buildPurchase();
    await user.post('/v1/packs', purchase);

    const { body } = await user.post('/v1/packs', { ...purchase, kind: 'ai' });

    expect(body.code).toBe('invalid_receipt');
  });
});

describe('production without store settings', () => {
  const server = setUpProductionVerifiers();

  test.each(['dev', 'ios', 'android'])('refuses platform %s', async platform => {
    const user = await server.createUser();

    expect(await user.post('/v1/packs', buildPurchase({ platform }))).toMatchObject({
      status: 400,
      body: { code: 'invalid_receipt' },
    });
  });
});

describe('production with store settings', () => {
  const playKeys = createPlayKeys();
  const server = setUpProductionVerifiers({
    APP_STORE_BUNDLE_ID: APP_ID,
    GOOGLE_PLAY_PACKAGE_NAME: APP_ID,
    GOOGLE_PLAY_LICENCE_KEY: playKeys.licenceKey,
  });

  test.each(['dev', 'ios', 'android'])('refuses the dev receipt sent as %s', async platform => {
    const user = await server.createUser();

    expect(await user.post('/v1/packs', buildPurchase({ platform }))).toMatchObject({
      status: 400,
      body: { code: 'invalid_receipt' },
    });
  });

  test("refuses a transaction that does not chain to Apple's root", async () => {
    const user = await server.createUser();
    const receipt = await signAppleTransaction(await createAppleChain());

    const { body } = await user.post('/v1/packs', buildPurchase({ platform: 'ios', receipt }));

    expect(body.message).toContain('not the pinned one');
  });

  test("counts the expiry from the store's purchase time", async () => {
    const user = await server.createUser();
    const receipt = signPlayPurchase(playKeys);

    const { body } = await user.post('/v1/packs', buildPurchase({ platform: 'android', receipt }));

    expect(body.pack.expiresAt).toBe('2028-01-01T00:00:00.000Z');
  });
});
