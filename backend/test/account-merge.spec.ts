import { expect, test } from 'vitest';

import { ESTIMATE_REQUEST } from './support/estimates';
import { createEmail, setUpRecoveryServer } from './support/recovery';

const { server, verifyEmail } = await setUpRecoveryServer();

/** `oldPhone` has a protected account, into which `mergeAccounts` merges that of `newPhone`. */
async function createPhones() {
  const email = createEmail();
  const oldPhone = await server.createUser();
  const newPhone = await server.createUser();
  await verifyEmail(oldPhone, email);
  return { oldPhone, newPhone, mergeAccounts: options => verifyEmail(newPhone, email, options) };
}

test('the new phone owns the trips of both accounts', async () => {
  const { oldPhone, newPhone, mergeAccounts } = await createPhones();
  await oldPhone.createTrip({ title: 'Old' });
  await newPhone.createTrip({ title: 'New' });

  await mergeAccounts();

  const { trips } = (await newPhone.get('/v1/trips')).body;
  expect(trips.map(trip => [trip.title, trip.ownerId]).sort()).toEqual([
    ['New', oldPhone.accountId],
    ['Old', oldPhone.accountId],
  ]);
});

test('the packs of both accounts are kept', async () => {
  const { oldPhone, newPhone, mergeAccounts } = await createPhones();
  await oldPhone.buyPack('self');
  await newPhone.buyPack('ai');

  await mergeAccounts();

  const { packs } = (await newPhone.get('/v1/me')).body;
  expect(packs.map(pack => pack.kind).sort()).toEqual(['ai', 'self']);
});

test('a chat is kept', async () => {
  const { newPhone, mergeAccounts } = await createPhones();
  const trip = await newPhone.createTrip();
  await newPhone.buyPack('ai');
  await newPhone.post(`/v1/trips/${trip.id}/assistant`, { text: 'Hello' });

  await mergeAccounts();

  const { records } = (await newPhone.get('/v1/me/export')).body;
  expect(records.assistant_exchanges).toMatchObject([{ text: 'Hello' }]);
});

test('a free use that either account spent stays spent', async () => {
  const { oldPhone, newPhone, mergeAccounts } = await createPhones();
  await oldPhone.post('/v1/routes/match', { text: 'Italy 7 days' });
  const trip = await newPhone.createTrip();
  await newPhone.post(`/v1/trips/${trip.id}/estimates`, ESTIMATE_REQUEST);

  const { account } = await mergeAccounts();

  expect(account).toMatchObject({ freeAiUsed: true, freeEstimateUsed: true });
});

test('accounts that made the same route request merge', async () => {
  const { oldPhone, newPhone, mergeAccounts } = await createPhones();
  await oldPhone.post('/v1/routes/match', { text: 'Italy 7 days' });
  await newPhone.post('/v1/routes/match', { text: 'Italy 7 days' });

  expect((await mergeAccounts()).outcome).toBe('recovered');
});

test('two memberships of one trip become one, with the higher role', async () => {
  const { oldPhone, newPhone, mergeAccounts } = await createPhones();
  const trip = await newPhone.createTrip();
  await oldPhone.joinTrip(newPhone, trip.id);

  await mergeAccounts();

  const { members } = await newPhone.getTrip(trip.id);
  expect(members).toMatchObject([{ accountId: oldPhone.accountId, role: 'owner' }]);
});

test("one account's membership outweighs the other's removal", async () => {
  const { oldPhone, newPhone, mergeAccounts } = await createPhones();
  const trip = await newPhone.createTrip();
  await oldPhone.joinTrip(newPhone, trip.id);
  await newPhone.delete(`/v1/trips/${trip.id}/members/${oldPhone.accountId}`);

  await mergeAccounts();

  const { body } = await newPhone.get('/v1/trips');
  expect(body).toMatchObject({ trips: [{ id: trip.id }], revoked: [] });
});

test('a route that both accounts saved counts as one plan', async () => {
  const { oldPhone, newPhone, mergeAccounts } = await createPhones();
  await oldPhone.createTrip();
  await newPhone.createTrip();
  await newPhone.createTrip({ stops: [{ cityId: 'prague', nights: 3 }] });

  await mergeAccounts();

  expect((await newPhone.get('/v1/me/export')).body.records.plans).toHaveLength(2);
});

test.each([
  [false, 200],
  [true, 401],
])('with signsOutOtherDevices %s, the old phone gets %i', async (signsOutOtherDevices, status) => {
  const { oldPhone, newPhone, mergeAccounts } = await createPhones();

  await mergeAccounts({ signsOutOtherDevices });

  expect((await oldPhone.get('/v1/me')).status).toBe(status);
  expect((await newPhone.get('/v1/me')).status).toBe(200);
});
