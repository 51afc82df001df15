import { parseOpeningHours, TEMPORARILY_CLOSED_HOURS } from '@duru/core/catalogue/opening-hours';
import { placeCategorySchema } from '@duru/core/catalogue/place';
import { LIMITS } from '@duru/core/limits';
import { seasonSchema } from '@duru/core/time/dates';
import { countNights } from '@duru/core/trip/stop';
import { tripTypeSchema } from '@duru/core/trip/trip';
import { describe, expect, test } from 'vitest';

import { loadCatalogue } from '../src/catalogue/load-catalogue';
import { loadFlightTimetable } from '../src/flights/flight-timetable';
import * as checks from './support/catalogue-checks';

const catalogue = loadCatalogue();
const { cities, places, lodgings, connections, routes } = catalogue.tables;

describe('the bundled catalogue', () => {
  test.each(Object.entries(checks))('passes %s', (_name, findProblems) => {
    expect(findProblems(catalogue)).toEqual([]);
  });

  test('covers at least 40 countries', () => {
    expect(new Set(cities.map(city => city.country)).size).toBeGreaterThanOrEqual(40);
  });

  describe.each([
    { tier: 1, cityCount: 50, placeCount: 40, lodgingCount: 9 },
    { tier: 2, cityCount: 200, placeCount: 18, lodgingCount: 3 },
    { tier: 3, cityCount: 650, placeCount: 8, lodgingCount: 3 },
  ])('down to tier $tier', ({ tier, cityCount, placeCount, lodgingCount }) => {
    const cityIds = cities.filter(city => city.tier <= tier).map(city => city.id);

    test(`has at least ${cityCount} cities`, () => {
      expect(cityIds.length).toBeGreaterThanOrEqual(cityCount);
    });

    test(`has at least ${placeCount} places in each city`, () => {
      expect(cityIds.filter(id => catalogue.listPlaces(id).length < placeCount)).toEqual([]);
    });

    test(`has at least ${lodgingCount} lodgings in each city`, () => {
      expect(cityIds.filter(id => catalogue.listLodgings(id).length < lodgingCount)).toEqual([]);
    });
  });

  test.each(placeCategorySchema.options)('has somewhere to %s in each city', category => {
    const cityIds = cities
      .map(city => city.id)
      .filter(id => !catalogue.listPlaces(id).some(place => place.category === category));
    expect(cityIds).toEqual([]);
  });

  test('has notes in both languages in tiers 1 and 2', () => {
    const topPlaces = places.filter(place => catalogue.getCity(place.cityId).tier <= 2);
    expect(topPlaces.filter(place => !place.note || !place.noteKo)).toEqual([]);
  });

  test('gives each admission its year', () => {
    expect(places.filter(place => place.admission && !place.priceYear)).toEqual([]);
  });

  test('has an opening interval long enough for each visit', () => {
    const unvisitablePlaces = places
      .filter(({ hours }) => hours !== null && hours !== TEMPORARILY_CLOSED_HOURS)
      .filter(({ hours, durationMin }) =>
        parseOpeningHours(hours)
          .flat()
          .every(({ open, close }) => close - open < durationMin),
      );
    expect(unvisitablePlaces).toEqual([]);
  });

  test('explains each temporary closure in a note', () => {
    const closedPlaces = places.filter(place => place.hours === TEMPORARILY_CLOSED_HOURS);
    expect(closedPlaces.filter(place => !place.note || !place.noteKo)).toEqual([]);
  });

  test('has no markup or truncation in names', () => {
    const names = [...places, ...lodgings].map(entry => entry.name);
    expect(names.filter(name => /[[\]{}<>|*_…]|&\w+;|\.{3}|\s\s/.test(name))).toEqual([]);
  });

  test('has no advance fare above its walk-up fare', () => {
    expect(connections.filter(row => row.advanceFare > row.walkUpFare)).toEqual([]);
  });

  test('has at most one preferred connection between two cities', () => {
    const cityPairs = connections
      .filter(row => row.preferred)
      .map(({ from, to }) => [from, to].sort().join());
    expect(cityPairs).toEqual([...new Set(cityPairs)]);
  });

  test('has at least 40 long-haul airports', () => {
    expect(loadFlightTimetable(catalogue).airports.length).toBeGreaterThanOrEqual(40);
  });

  test('has at least 600 curated routes', () => {
    expect(routes.length).toBeGreaterThanOrEqual(600);
  });

  test('has no two routes with the same stops and nights', () => {
    expect(new Set(routes.map(route => JSON.stringify(route.stops))).size).toBe(routes.length);
  });

  test('keeps routes from 3 to 60 nights', () => {
    const nightCounts = routes.map(route => countNights(route.stops));
    expect(nightCounts.filter(count => count < 3 || count > LIMITS.nightsPerTrip)).toEqual([]);
  });

  test('has a route for each season and trip type', () => {
    const combinations = new Set(routes.map(route => `${route.season}/${route.tripType}`));
    expect(combinations.size).toBe(seasonSchema.options.length * tripTypeSchema.options.length);
  });
});
