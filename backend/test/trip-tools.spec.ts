import { computeBudget } from '@duru/core/budget/budget';
import { createPaymentEdits, listPurchases } from '@duru/core/budget/purchases';
import { checkTrip } from '@duru/core/checks/check-trip';
import { sumBy } from '@duru/core/collections';
import { applyRoomSettings, recomputeEstimate } from '@duru/core/estimate/total';
import { createId } from '@duru/core/ids';
import { beforeAll, describe, expect, it } from 'vitest';

import { applyDrafts, buildAddItem } from '../../core/test/trip-builders';
import { buildHolidayTable } from '../../scripts/generate/holidays';
import { readTouristTaxes } from '../../scripts/generate/tourist-taxes';
import { loadCatalogue } from '../src/catalogue/load-catalogue';
import { createPricedTrip } from './support/estimates';
import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();
const { cities, countries, places, tickets } = loadCatalogue().tables;
const context = {
  language: 'en',
  today: '2027-01-08',
  otherTrips: [],
  tickets,
  holidays: buildHolidayTable(
    countries.map(country => country.code),
    2027,
  ),
  touristTaxes: readTouristTaxes(cities.map(city => city.id)),
  getCity: cityId => cities.find(city => city.id === cityId),
  findCountry: code => countries.find(country => country.code === code),
  findPlace: placeId => places.find(place => place.id === placeId),
};

describe('trip check', () => {
  it.each([
    ['paris:4 interlaken:3 florence:2 rome:3', 'train'],
    ['prague:3 cesky-krumlov:1 hallstatt:1 vienna:3 budapest:2', 'bus'],
    ['amsterdam:2 vienna:1 venice:2', 'night_train'],
    ['granada:2 barcelona:3 santorini:3', 'flight'],
    ['zermatt:1 nice:3 dubrovnik:2 hvar:2', 'ferry'],
  ])('finds nothing in %s by %s, booked from its estimate and scheduled', async (route, kind) => {
    const { user, trip, estimate } = await createPricedTrip(server, route, {
      startDate: '2027-04-06',
    });
    const legKinds = Object.fromEntries(estimate.legs.map(leg => [leg.id, kind]));
    const chosenEstimate = recomputeEstimate({
      ...estimate,
      choices: { ...estimate.choices, legKinds },
    });
    const options = listPurchases({ ...context, estimate: chosenEstimate }).flatMap(
      purchase => purchase.options,
    );
    await user.postEdits(
      trip.id,
      options.map(option => ({ type: 'addBooking', booking: { ...option, id: createId() } })),
    );
    await user.buyPack('ai');
    const proposal = await user.post(`/v1/trips/${trip.id}/schedule-proposals`);
    await user.postEdits(trip.id, proposal.body.edits);

    const plannedTrip = await user.getTrip(trip.id);

    expect(plannedTrip.schedule).not.toEqual([]);
    expect(checkTrip(plannedTrip, context)).toEqual([]);
  });

  it('finds Labour Day in France', async () => {
    const { trip } = await createPricedTrip(server, 'paris:3', { startDate: '2027-04-30' });
    expect(checkTrip(trip, context).filter(({ kind }) => kind === 'holiday')).toMatchObject([
      { date: '2027-05-01', holiday: { nameKo: '노동절' } },
    ]);
  });
});

describe('true budget', () => {
  let trip;
  let estimate;
  beforeAll(async () => {
    ({ trip, estimate } = await createPricedTrip(server, 'paris:3 colmar:1 rome:12', {
      travellers: 3,
    }));
  });

  /** Prices one euro at 1,000 won. */
  function getKindSummary(kind, ...drafts) {
    const rates = { ...estimate.rates, EUR: 1000 };
    const budget = computeBudget(applyDrafts(trip, ...drafts), {
      ...context,
      estimate: { ...estimate, rates },
    });
    return budget.byKind.find(summary => summary.kind === kind);
  }

  const buildSetAges = ages => ({ type: 'updateTrip', changes: { ages } });

  it.each([1, 3])("contains the estimate's total with %i rooms", roomCount => {
    const roomEstimate = applyRoomSettings(estimate, { roomCount, usesDormBeds: false });
    const { byKind } = computeBudget(trip, { ...context, estimate: roomEstimate });
    const summaries = byKind.filter(({ kind }) => ['flights', 'lodging', 'legs'].includes(kind));
    expect(sumBy(summaries, ({ range }) => range.highKrw)).toBe(roomEstimate.totalKrw);
  });

  it('replaces a typical price with the paid one', () => {
    const [flights] = listPurchases({ ...context, estimate });
    const drafts = createPaymentEdits(
      flights,
      { amount: 3_000_000, currency: 'KRW' },
      [],
      estimate.rates,
    );
    expect(getKindSummary('flights', ...drafts).range).toEqual({
      lowKrw: 3_000_000,
      highKrw: 3_000_000,
    });
  });

  it("ranges a child's admission from free to the adult price", () => {
    const { id: placeId, admission } = context.findPlace('paris.louvre-museum');
    const { range } = getKindSummary(
      'admissions',
      buildAddItem('Louvre', { placeId }),
      buildSetAges([9]),
    );
    expect(range).toEqual({ lowKrw: admission.amount * 2000, highKrw: admission.amount * 3000 });
  });

  it('counts no food for an infant', () => {
    expect(getKindSummary('food', buildSetAges([1])).range.lowKrw).toBe(
      (getKindSummary('food').range.lowKrw * 2) / 3,
    );
  });

  it('exempts children and nights past the cap from tourist tax', () => {
    // Two adults, for 3 nights at EUR 2.60 in Paris and 10 of 12 nights at EUR 4 in Rome.
    expect(getKindSummary('touristTax', buildSetAges([5])).range.lowKrw).toBe(95_600);
  });

  it('names the cities whose tourist tax is unknown', () => {
    expect(getKindSummary('touristTax').unknownCityIds).toEqual(['colmar']);
  });
});
