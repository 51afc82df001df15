import { beforeAll, expect, test } from 'vitest';

import { buildAddItem } from '../../core/test/trip-builders';
import { Catalogue } from '../src/catalogue/catalogue';
import { readMountainRailways } from '../src/passes/pass-tables';
import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();

const SWISS_CITY_IDS = ['zurich', 'lucerne', 'interlaken', 'zermatt', 'st-moritz'];
const START_DATE = '2027-07-01';

let user;
beforeAll(async () => {
  user = await server.createUser();
  await user.buyPack('ai');
});

async function createTrip(cityIds, changes = {}, startDate = START_DATE) {
  const stops = cityIds.map(cityId => ({ cityId, nights: 2 }));
  const trip = await user.createTrip({ startDate, travellers: 1, stops });
  await user.postEdits(trip.id, [{ type: 'updateTrip', changes }]);
  return trip;
}

async function getAdvice(trip) {
  return (await user.get(`/v1/trips/${trip.id}/passes`)).body;
}

test('needs a pack', async () => {
  const freeUser = await server.createUser();
  const trip = await freeUser.createTrip();

  expect((await freeUser.get(`/v1/trips/${trip.id}/passes`)).status).toBe(402);
});

test("answers 404 for another account's trip", async () => {
  const trip = await (await server.createUser()).createTrip();

  expect((await getAdvice(trip)).code).toBe('not_found');
});

test('a trip with one stop has nothing to compare', async () => {
  expect(await getAdvice(await createTrip(['paris']))).toMatchObject({
    rides: [],
    plans: [],
    recommended: null,
    eurail: null,
  });
});

test('a trip without dates is priced on an assumed date', async () => {
  expect(await getAdvice(await createTrip(['rome', 'florence'], {}, null))).toMatchObject({
    startDate: '2027-04-08',
    isStartDateAssumed: true,
  });
});

test('the Eurail saving is the sum of the rail fares less the pass price', async () => {
  const { eurail, ticketsKrw } = await getAdvice(await createTrip(['rome', 'florence', 'venice']));

  expect(eurail).toMatchObject({ id: 'eurail-flex-4', savingKrw: ticketsKrw - eurail.priceKrw });
});

test('recommends tickets when every pass costs more', async () => {
  expect((await getAdvice(await createTrip(['rome', 'florence']))).recommended).toBeNull();
});

test('a pass holder takes Trenitalia where the ticket is for Italo', async () => {
  const { rides } = await getAdvice(await createTrip(['florence', 'venice']));

  expect(rides).toMatchObject([{ families: ['eurail'], eurailOperatorName: 'Trenitalia' }]);
});

test('no pass covers a flight', async () => {
  const { rides } = await getAdvice(await createTrip(['lisbon', 'rome']));

  expect(rides).toMatchObject([{ route: { mode: 'flight' }, families: [] }]);
});

test('mountain railways make a Swiss pass pay', async () => {
  const cityIds = ['lucerne', 'interlaken'];
  const mountainRailwayIds = ['jungfraujoch', 'rigi', 'titlis'];

  const withoutMountains = await getAdvice(await createTrip(cityIds));
  const withMountains = await getAdvice(await createTrip(cityIds, { mountainRailwayIds }));

  expect(withoutMountains.recommended).toBeNull();
  expect(withMountains.recommended.passes).toMatchObject([{ family: 'half_fare' }]);
});

test('a scheduled mountain is counted on its day', async () => {
  const trip = await createTrip(['interlaken'], { mountainRailwayIds: ['jungfraujoch'] });
  await user.postEdits(trip.id, [
    buildAddItem('Jungfraujoch', { day: 3, placeId: 'interlaken.jungfraujoch' }),
  ]);

  expect((await getAdvice(trip)).rides).toMatchObject([{ date: '2027-07-03' }]);
});

test('ignores a mountain railway that is closed for the season', async () => {
  const trip = await createTrip(
    ['interlaken'],
    { mountainRailwayIds: ['schynige-platte'] },
    '2027-02-01',
  );

  expect((await getAdvice(trip)).rides).toEqual([]);
});

test('every mountain railway refers to a guide place', () => {
  const catalogue = server.app.get(Catalogue);

  expect(readMountainRailways().filter(({ placeId }) => !catalogue.findPlace(placeId))).toEqual([]);
});

test("agrees with the estimate's Swiss pass row", async () => {
  const trip = await createTrip(SWISS_CITY_IDS);
  const { body } = await user.post(`/v1/trips/${trip.id}/estimates`, {
    startDate: START_DATE,
    travellers: 1,
  });

  const { plans } = await getAdvice(trip);

  const swissPlan = plans.find(plan => plan.passes.every(pass => pass.family === 'swiss'));
  expect(swissPlan.netSavingKrw).toBe(body.estimate.passComparison.savingKrw);
});
