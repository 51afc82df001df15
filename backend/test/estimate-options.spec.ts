import { createId } from '@duru/core/ids';
import { describe, expect, it } from 'vitest';

import { createPricedTrip } from './support/estimates';
import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();

describe('choices', () => {
  it('are kept, and change the total', async () => {
    const { user, estimate, path, estimatesPath } = await createPricedTrip(server);

    await user.sendRequest('PATCH', `${path}/choices`, { flightIndex: 2 });

    const { body } = await user.get(`${estimatesPath}/latest`);
    const differenceKrw = estimate.flights[2].priceKrw - estimate.flights[0].priceKrw;
    expect(body.estimate.totalKrw).toBe(estimate.totalKrw + 2 * differenceKrw);
  });

  it('are all kept when sent simultaneously', async () => {
    const { user, trip, path, estimatesPath } = await createPricedTrip(server);

    await Promise.all(
      trip.stops.map(stop =>
        user.sendRequest('PATCH', `${path}/choices`, { lodgingIndexes: { [stop.id]: 1 } }),
      ),
    );

    const { body } = await user.get(`${estimatesPath}/latest`);
    expect(Object.values(body.estimate.choices.lodgingIndexes)).toEqual([1, 1, 1]);
  });

  it('replace a hotel night with a night train', async () => {
    const { user, estimate, path } = await createPricedTrip(server, 'vienna:2 venice:3');
    const [leg] = estimate.legs;

    const { body } = await user.sendRequest('PATCH', `${path}/choices`, {
      legKinds: { [leg.id]: 'night_train' },
    });

    const extraFaresKrw = 2 * (body.estimate.legs[0].fareKrw - leg.fareKrw);
    const nightKrw = estimate.lodgings[leg.id][0].nightlyKrw;
    expect(body.estimate.totalKrw).toBe(estimate.totalKrw + extraFaresKrw - nightKrw);
  });

  it.each([
    ['a fourth flight', { flightIndex: 3 }],
    ['an unknown stop', { lodgingIndexes: { [createId()]: 1 } }],
    ['an unknown leg', { legKinds: { arrival: 'ferry' } }],
  ])('refuse %s', async (_name, choices) => {
    const { user, path } = await createPricedTrip(server);

    expect((await user.sendRequest('PATCH', `${path}/choices`, choices)).status).toBe(400);
  });
});

describe('cheaper ways', () => {
  function applyWay(user, path: string, way) {
    if (way.type === 'leg') {
      return user.sendRequest('PATCH', `${path}/choices`, { legKinds: { [way.legId]: way.kind } });
    }
    const airportCodes = { arrivalCode: way.arrival?.code, departureCode: way.departure?.code };
    return user.post(`${path}/variation`, { ...way, ...airportCodes });
  }

  it.each([
    ['date', 'paris:3 rome:4', '2027-09-14'],
    ['direction', 'prague:4 munich:4', '2027-09-14'],
    ['airports', 'florence:5', '2027-04-13'],
    ['leg', 'paris:3 amsterdam:2', '2027-04-13'],
  ])('save what they say, without a pack: %s', async (type, route, startDate) => {
    const { user, estimate, path } = await createPricedTrip(server, route, { startDate });
    const { ways } = (await user.get(`${path}/cheaper-ways`)).body;
    const way = ways.find(candidate => candidate.type === type);

    const { body } = await applyWay(user, path, way);

    expect(way.savingKrw).toBeGreaterThan(0);
    expect(body.estimate).toMatchObject({
      id: estimate.id,
      totalKrw: estimate.totalKrw - way.savingKrw,
    });
  });

  it('include dorm beds, which save what they say', async () => {
    const { user, trip, estimate, estimatesPath, path } = await createPricedTrip(server, 'paris:3');
    const { ways } = (await user.get(`${path}/cheaper-ways`)).body;
    const { savingKrw } = ways.find(way => way.type === 'dormBeds');

    await user.postEdits(trip.id, [{ type: 'updateTrip', changes: { usesDormBeds: true } }]);

    const { body } = await user.get(`${estimatesPath}/latest`);
    expect(body.estimate.totalKrw).toBe(estimate.totalKrw - savingKrw);
  });

  it('leave past dates out of the calendar', async () => {
    const { user, path } = await createPricedTrip(server, 'paris:3', { startDate: '2027-01-12' });

    const { calendar } = (await user.get(`${path}/cheaper-ways`)).body;

    expect([calendar[0].startDate, calendar.at(-1).startDate]).toEqual([
      '2027-01-08',
      '2027-01-26',
    ]);
  });

  it('cannot be chained beyond two weeks from the requested date', async () => {
    const { user, path } = await createPricedTrip(server);

    const first = await user.post(`${path}/variation`, { type: 'date', startDate: '2027-04-27' });
    const second = await user.post(`${path}/variation`, { type: 'date', startDate: '2027-04-28' });

    expect([first.status, second.status]).toEqual([200, 400]);
  });

  it('refuse airports that are not near the route', async () => {
    const { user, path } = await createPricedTrip(server);

    const { status } = await user.post(`${path}/variation`, {
      type: 'airports',
      arrivalCode: 'KEF',
      departureCode: 'KEF',
    });

    expect(status).toBe(400);
  });

  it('reverse the route once when resent', async () => {
    const { user, trip, path } = await createPricedTrip(server, 'paris:3 rome:4');
    const variation = { type: 'direction', firstStopId: trip.stops[1].id };

    await user.post(`${path}/variation`, variation);
    const { body } = await user.post(`${path}/variation`, variation);

    expect(body.estimate.stops.map(stop => stop.cityId)).toEqual(['rome', 'paris']);
  });
});
