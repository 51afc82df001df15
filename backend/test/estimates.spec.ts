import { sumBy } from '@duru/core/collections';
import { listLodgingStays } from '@duru/core/estimate/choices';
import { estimateSchema } from '@duru/core/estimate/estimate';
import {
  createFlightBookings,
  createLegBookings,
  createLodgingBooking,
} from '@duru/core/estimate/option-bookings';
import { createId } from '@duru/core/ids';
import { getLocalTime } from '@duru/core/time/zoned-time';
import { describe, expect, it } from 'vitest';

import { Catalogue } from '../src/catalogue/catalogue';
import { TypicalTotalsService } from '../src/estimates/typical-totals.service';
import { createPricedTrip, ESTIMATE_REQUEST } from './support/estimates';
import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();

async function priceRoute(route?: string, overrides?: object) {
  return (await createPricedTrip(server, route, overrides)).estimate;
}

describe('a new estimate', () => {
  it('matches its schema', async () => {
    const estimate = await priceRoute('london:2 prague:2 budapest:2 oslo:2 reykjavik:2');

    expect(estimateSchema.parse(estimate)).toEqual(estimate);
  });

  it('offers no flight that lands too late for the transfer to the first stop', async () => {
    const { flights } = await priceRoute('zermatt:2 paris:3');

    const landingTimes = flights.map(flight => getLocalTime(flight.outbound.arriveAt));
    expect(landingTimes.filter(time => time > '18:30')).toEqual([]);
  });

  it('offers no flight that leaves too early for the transfer from the last stop', async () => {
    const { flights } = await priceRoute('paris:3 zermatt:2');

    const takeOffTimes = flights.map(flight => getLocalTime(flight.returnAt));
    expect(takeOffTimes.filter(time => time < '12:00')).toEqual([]);
  });

  it('totals the cheapest flight, the cheapest lodgings and the legs', async () => {
    const { flights, lodgings, legs, stops, totalKrw } = await priceRoute(
      'interlaken:2 venice:3 seville:2',
      { travellers: 3 },
    );

    const flightKrw = Math.min(...flights.map(flight => flight.priceKrw));
    const roomKrw = sumBy(
      stops,
      stop => Math.min(...lodgings[stop.id].map(lodging => lodging.nightlyKrw)) * stop.nights,
    );
    expect(totalKrw).toBe(flightKrw * 3 + roomKrw * 2 + sumBy(legs, leg => leg.fareKrw) * 3);
  });

  it('is within 5% of the typical total', async () => {
    const { stops, totalKrw } = await priceRoute();
    const computeTypicalTotal = await server.app.get(TypicalTotalsService).createCalculator();

    const typical = computeTypicalTotal({ stops, month: 4, travellers: 2 });

    expect(typical.totalKrw / totalKrw).toBeCloseTo(1, 1);
  });

  it.each([
    { startDate: '2027-01-07' },
    { startDate: '2027-02-30' },
    { travellers: 0 },
    { travellers: 10 },
  ])('is refused for %o', async overrides => {
    const { user, estimatesPath } = await createPricedTrip(server);

    const { status } = await user.post(estimatesPath, { ...ESTIMATE_REQUEST, ...overrides });

    expect(status).toBe(400);
  });

  it('is hidden from other accounts', async () => {
    const { estimatesPath } = await createPricedTrip(server);
    const otherUser = await server.createUser();

    expect((await otherUser.get(`${estimatesPath}/latest`)).status).toBe(404);
  });

  it("follows the trip's room count", async () => {
    const { user, trip, estimate, estimatesPath } = await createPricedTrip(server, 'paris:1');

    await user.postEdits(trip.id, [{ type: 'updateTrip', changes: { roomCount: 2 } }]);

    const { body } = await user.get(`${estimatesPath}/latest`);
    const [lodging] = estimate.lodgings[trip.stops[0].id];
    expect(body.estimate.totalKrw).toBe(estimate.totalKrw + lodging.nightlyKrw);
  });
});

describe('flights', () => {
  it.each(['paris:3 rome:4', 'reykjavik:3 valletta:4', 'hallstatt:7'])(
    'are three carriers that land on day 1 and leave on the last day of %s',
    async route => {
      const { flights } = await priceRoute(route);

      expect(new Set(flights.map(flight => flight.carrier)).size).toBe(3);
      for (const { outbound, returnAt } of flights) {
        expect([outbound.arriveAt.slice(0, 10), returnAt.slice(0, 10)]).toEqual([
          '2027-04-13',
          '2027-04-20',
        ]);
      }
    },
  );

  it('carry each label once', async () => {
    const { flights } = await priceRoute();

    expect(flights.flatMap(flight => flight.labels).sort()).toEqual([
      'balanced',
      'cheapest',
      'fastest',
    ]);
  });

  it.each([
    ['in July', '2027-07-06', '2027-11-02'],
    ['on a Saturday', '2027-04-10', '2027-04-13'],
    ['on the Saturday before Chuseok than on the one after', '2027-09-11', '2027-09-18'],
  ])('cost more %s', async (_name, expensiveDate, ordinaryDate) => {
    const expensive = await priceRoute('paris:3', { startDate: expensiveDate });
    const ordinary = await priceRoute('paris:3', { startDate: ordinaryDate });

    expect(expensive.flights[0].priceKrw).toBeGreaterThan(ordinary.flights[0].priceKrw);
  });

  it.each([
    ['zagreb:2 split:3', '2027-06-08', 'SPU'],
    ['zagreb:2 split:3', '2027-02-16', 'ZAG'],
    ['madrid:3 seville:3', '2027-06-08', 'SVQ'],
    ['oslo:2 bergen:3', '2027-06-08', 'BGO'],
    ['rome:3 taormina:3', '2027-06-08', 'CTA'],
  ])('end %s starting on %s at %s', async (route, startDate, expectedAirportCode) => {
    const { flights } = await priceRoute(route, { startDate });

    expect(flights[0].inbound.airport.code).toBe(expectedAirportCode);
  });
});

describe('lodgings', () => {
  it('span three price levels', async () => {
    const { lodgings, stops } = await priceRoute('paris:3');

    expect(lodgings[stops[0].id].map(lodging => lodging.priceLevel)).toEqual([
      'budget',
      'midrange',
      'upscale',
    ]);
  });

  it('cost more in Munich during the Oktoberfest', async () => {
    const getNightlyKrw = async (startDate: string) => {
      const { lodgings, stops } = await priceRoute('munich:2', { startDate });
      return lodgings[stops[0].id][0].nightlyKrw;
    };

    expect(await getNightlyKrw('2027-09-21')).toBeGreaterThan(
      1.5 * (await getNightlyKrw('2027-09-07')),
    );
  });
});

describe('legs', () => {
  it('include the transfers of a stop without an airport', async () => {
    const { legs } = await priceRoute('interlaken:4');

    expect(legs).toMatchObject([
      { fromCityId: 'zurich', toCityId: 'interlaken', date: '2027-04-13' },
      { fromCityId: 'interlaken', toCityId: 'zurich', date: '2027-04-17' },
    ]);
  });

  it('skip consecutive stops in one city', async () => {
    expect((await priceRoute('paris:14 paris:3')).legs).toEqual([]);
  });

  it.each([
    ['prague:2 budapest:2', ['train', 'bus', 'night_train']],
    ['prague:2 budapest:1', ['train', 'bus']],
    ['paris:2 zurich:2', ['train', 'bus']],
    ['paris:2 rome:2', ['flight', 'train']],
    ['zagreb:2 split:2', ['bus', 'train', 'flight']],
    ['oslo:2 bergen:2', ['train', 'flight', 'night_train']],
  ])('offer the sensible modes on %s', async (route, expectedKinds) => {
    const { legs } = await priceRoute(route);

    expect(legs[0].options.map(option => option.kind)).toEqual(expectedKinds);
  });

  it('omit a chain of buses that is both slower and more expensive', async () => {
    const { legs } = await priceRoute('zurich:2 st-moritz:2', { startDate: '2027-07-06' });

    expect(legs[0].options.map(option => option.kind)).toEqual(['train']);
  });

  it('cost more at short notice', async () => {
    const late = await priceRoute('london:1 paris:2', { startDate: '2027-01-10' });
    const early = await priceRoute('london:1 paris:2');

    expect(late.legs[0].fareKrw).toBeGreaterThan(early.legs[0].fareKrw);
  });
});

describe('the Swiss pass row', () => {
  it('has no pass outside Switzerland', async () => {
    expect((await priceRoute('rome:2 venice:2')).passComparison.swissPass).toBeNull();
  });

  it('favours tickets for one short return journey', async () => {
    expect((await priceRoute('lucerne:2')).passComparison.savingKrw).toBeLessThan(0);
  });

  it('favours a Flex pass for long journeys on separate days', async () => {
    const { passComparison } = await priceRoute('geneva:3 zermatt:3 st-moritz:3 geneva:1');

    expect(passComparison.swissPass).toMatchObject({ kind: 'flex', days: 3 });
    expect(passComparison.savingKrw).toBeGreaterThan(0);
  });
});

describe('bookings made from options', () => {
  async function addOptionsTwice() {
    const { user, trip, estimate } = await createPricedTrip(server, 'lucerne:2 milan:3');
    const getCity = (cityId: string) => server.app.get(Catalogue).getCity(cityId);
    const context = { estimate, language: 'en', getCity };
    const bookings = [
      ...createFlightBookings(estimate.flights[0], context),
      ...listLodgingStays(estimate).map(stay =>
        createLodgingBooking(estimate.lodgings[stay.stop.id][0], stay, context),
      ),
      ...estimate.legs.flatMap(leg => createLegBookings(leg, leg.options[0], context)),
    ];
    await user.postEdits(
      trip.id,
      [...bookings, ...bookings].map(booking => ({
        type: 'addBooking',
        booking: { ...booking, id: createId() },
      })),
    );
    return { estimate, bookings: (await user.getTrip(trip.id)).bookings };
  }

  it('sum to the total, since none is added twice', async () => {
    const { estimate, bookings } = await addOptionsTwice();

    expect(sumBy(bookings, booking => booking.priceKrw)).toBe(estimate.totalKrw);
  });

  it('sort in travel order', async () => {
    const { bookings } = await addOptionsTwice();

    expect(bookings.map(booking => booking.type).join()).toMatch(
      /^flight,train,lodging,(train,)+lodging,flight$/,
    );
  });
});
