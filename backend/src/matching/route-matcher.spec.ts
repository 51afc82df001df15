import { listAdjacentPairs, sumBy } from '@duru/core/collections';
import { computeDistanceKm } from '@duru/core/geo/distance';
import { AREAS } from '@duru/core/requests/areas';
import { REGIONS } from '@duru/core/requests/regions';
import { orderStops } from '@duru/core/trip/order-stops';
import { countNights } from '@duru/core/trip/stop';
import { describe, expect, it } from 'vitest';

import { createTestMatcher } from '../../test/support/test-matcher';

const { catalogue, matchRoutes } = createTestMatcher();
const { cities, countries } = catalogue.tables;

const listCityIds = route => route.stops.map(stop => stop.cityId);
const listCities = route => route.stops.map(stop => catalogue.getCity(stop.cityId));
const countCities = code => cities.filter(city => city.country === code).length;
const getCyclic = (values, index) => values[index % values.length];

function generateRequests() {
  const topCities = cities.slice(0, 150);
  const places = [
    ...countries.flatMap(({ code }, index) =>
      [1 + (index % 5), 7 + (index % 9), 60 - index].map(nights => ({ countries: [code], nights })),
    ),
    ...REGIONS.map(({ name, countries: codes }, index) => ({
      region: name,
      countries: codes,
      optionalCountries: codes,
      nights: 5 + 2 * index,
    })),
    ...AREAS.map((area, index) => ({
      areas: [area.id],
      countries: [area.country],
      nights: 3 + (index % 12),
    })),
    ...Array.from({ length: 80 }, (_request, index) => {
      const named = [0, 31, 67, 101]
        .slice(0, 1 + (index % 4))
        .map(offset => getCyclic(topCities, 7 * index + offset));
      const extraCountries = index % 3 === 0 ? [getCyclic(countries, index).code] : [];
      return {
        cities: named.map(city => city.id),
        countries: [...new Set([...named.map(city => city.country), ...extraCountries])],
        firstCity: index % 5 < 2 ? named[0].id : null,
        lastCity: index % 7 < 2 ? named.at(-1).id : null,
        excludeCities: topCities
          .slice(0, 9)
          .filter(city => !named.includes(city))
          .map(city => city.id),
        nights: 5 + ((index * 11) % 56),
      };
    }),
  ];
  return places.map((place, index) => ({
    month: index % 13 || null,
    tripType: getCyclic([null, 'honeymoon', 'family', 'backpack', 'friends'], index),
    ...place,
  }));
}

describe('routes for generated requests', () => {
  const matches = generateRequests().map(request => ({ request, ...matchRoutes(request) }));

  function expectEveryRoute(isValid) {
    const failures = matches.flatMap(({ request, routes }) =>
      routes
        .filter(route => !isValid(route, request))
        .map(route => `${JSON.stringify(request)}: ${listCityIds(route).join()}`),
    );
    expect(failures).toEqual([]);
  }

  it('finds a route for every request', () => {
    expect(matches.filter(match => match.routes.length === 0)).toEqual([]);
  });

  it('finds 3 to 5 routes wherever there is a choice', () => {
    const failures = matches
      .filter(({ request }) => request.nights >= 5 && !request.areas)
      .filter(({ routes }) => routes.length < 3 || routes.length > 5);
    expect(failures.map(match => JSON.stringify(match.request))).toEqual([]);
  });

  it('never offers the same cities twice', () => {
    for (const { routes } of matches) {
      const citySets = routes.map(route => [...new Set(listCityIds(route))].sort().join());
      expect(citySets).toEqual([...new Set(citySets)]);
    }
  });

  it('has exactly the nights asked', () => {
    expectEveryRoute((route, request) => countNights(route.stops) === request.nights);
  });

  it("keeps to a trip's limits", () => {
    expectEveryRoute(({ stops }) => stops.length <= 20 && stops.every(stop => stop.nights <= 14));
  });

  it('visits every named city', () => {
    expectEveryRoute((route, request) =>
      (request.cities ?? []).every(cityId => listCityIds(route).includes(cityId)),
    );
  });

  it('visits every named country', () => {
    expectEveryRoute(
      (route, request) =>
        request.region ||
        request.countries.every(code => listCities(route).some(city => city.country === code)),
    );
  });

  it("leaves the named countries only between two ends or in a tiny country's labelled variants", () => {
    expectEveryRoute(
      (route, request) =>
        listCities(route).every(city => request.countries.includes(city.country)) ||
        (request.cities?.length === 2 && request.firstCity && request.lastCity) ||
        (route.variant === 'nearby' && sumBy(request.countries, countCities) <= 2),
    );
  });

  it('visits no excluded city', () => {
    expectEveryRoute((route, request) =>
      listCityIds(route).every(cityId => !request.excludeCities?.includes(cityId)),
    );
  });

  it('starts and ends where asked', () => {
    expectEveryRoute(
      ({ stops }, { firstCity, lastCity }) =>
        (!firstCity || stops[0].cityId === firstCity) &&
        (!lastCity || stops.at(-1).cityId === lastCity),
    );
  });

  it('cannot be made a fifth shorter by reordering its first ten stops', () => {
    const sumKm = order => sumBy(listAdjacentPairs(order), leg => computeDistanceKm(...leg));
    expectEveryRoute((route, { firstCity, lastCity }) => {
      const fixedEnds = { keepsFirst: Boolean(firstCity), keepsLast: Boolean(lastCity) };
      const firstCities = listCities(route).slice(0, 10);
      fixedEnds.keepsLast ||= route.stops.length > firstCities.length;
      const shortestOrder = orderStops(firstCities, computeDistanceKm, fixedEnds);
      return sumKm(firstCities) - sumKm(shortestOrder) <= 0.2 * sumKm(listCities(route));
    });
  });
});

describe('RouteMatcher', () => {
  it('puts the literal route first, then labelled variants', () => {
    const [literal, ...variants] = matchRoutes({ cities: ['paris'], nights: 3 }).routes;
    expect(literal.stops).toEqual([{ cityId: 'paris', nights: 3 }]);
    expect(new Set(variants.map(route => route.variant))).toEqual(new Set(['nearby']));
  });

  it('splits a stay over 14 nights into consecutive stops', () => {
    const [literal] = matchRoutes({ cities: ['lisbon'], nights: 30 }).routes;
    expect(listCityIds(literal)).toEqual(['lisbon', 'lisbon', 'lisbon']);
  });

  it.each(['GR', 'IT', 'ES', 'HR', 'TR'])('offers no beach resort of %s in January', code => {
    const { routes } = matchRoutes({ countries: [code], month: 1, nights: 12 });
    const isResort = city => city.priceSeason === 'beach' && city.tier > 1;
    expect(routes.flatMap(listCities).filter(isResort)).toEqual([]);
  });

  it('warns about a named resort that is out of season', () => {
    const [route] = matchRoutes({ cities: ['mykonos'], month: 1 }).routes;
    expect(route.reasons).toContainEqual({ kind: 'off_season', cityIds: ['mykonos'] });
  });

  it('moves a family less often than backpackers', () => {
    const getMeanStopCount = tripType => {
      const { routes } = matchRoutes({ countries: ['IT'], nights: 14, tripType });
      return sumBy(routes, route => route.stops.length) / routes.length;
    };
    expect(getMeanStopCount('family')).toBeLessThan(getMeanStopCount('backpack'));
  });

  it('goes beyond a named city when its country is named too', () => {
    const request = { cities: ['barcelona'], countries: ['ES'], namedCountries: ['ES'], nights: 8 };
    const stopCounts = matchRoutes(request).routes.map(route => route.stops.length);
    expect(Math.min(...stopCounts)).toBeGreaterThan(1);
  });

  it('crosses the countries between the only two named ends', () => {
    const [route] = matchRoutes({ firstCity: 'london', lastCity: 'rome', nights: 20 }).routes;
    expect(listCityIds(route)).toContain('paris');
  });

  it('stays in the countries that are named beside the ends', () => {
    const { routes } = matchRoutes({
      firstCity: 'london',
      lastCity: 'rome',
      namedCountries: ['GB', 'IT'],
      nights: 20,
    });
    expect(new Set(routes.flatMap(listCities).map(city => city.country))).toEqual(
      new Set(['GB', 'IT']),
    );
  });

  it("leaves a named city's country on a trip that spans Europe", () => {
    const [route] = matchRoutes({ firstCity: 'london', spansEurope: true, nights: 30 }).routes;
    expect(new Set(listCities(route).map(city => city.country)).size).toBeGreaterThan(3);
  });

  it('starts and ends in cities with an airport', () => {
    const [route] = matchRoutes({ countries: ['PT'], nights: 7 }).routes;
    expect([route.stops[0].cityId, route.stops.at(-1).cityId].sort()).toEqual(['lisbon', 'porto']);
  });

  it('uses one base for towns that are a day trip apart', () => {
    const [route] = matchRoutes({ countries: ['IT'], nights: 20, month: 5 }).routes;
    const coastCityIds = ['sorrento', 'positano', 'amalfi', 'salerno'];
    expect(listCityIds(route).filter(cityId => coastCityIds.includes(cityId)).length).toBeLessThan(
      2,
    );
  });

  it('offers a choice where nearly every town is out of season', () => {
    const { routes } = matchRoutes({ countries: ['CY'], month: 1, nights: 7 });
    expect(routes.length).toBeGreaterThanOrEqual(3);
  });

  it('offers three routes for two nights in a country of three cities', () => {
    expect(matchRoutes({ countries: ['LV'], nights: 2 }).routes).toHaveLength(3);
  });

  it('offers each city of a tiny country for a single night', () => {
    const { routes } = matchRoutes({ countries: ['MK'], nights: 1 });
    expect(routes.flatMap(listCityIds).sort()).toEqual(['ohrid', 'skopje']);
  });

  it('offers both directions when the named cities take every night', () => {
    const { routes } = matchRoutes({ cities: ['paris', 'rome'], nights: 2 });
    expect(routes.map(listCityIds)).toEqual([
      ['paris', 'rome'],
      ['rome', 'paris'],
    ]);
  });

  it('does not reverse a route with a fixed first city', () => {
    const { routes } = matchRoutes({ firstCity: 'paris', cities: ['rome'], nights: 2 });
    expect(routes.map(listCityIds)).toEqual([['paris', 'rome']]);
  });

  it('avoids an excluded country', () => {
    const { routes } = matchRoutes({ excludeCountries: ['FR'], nights: 20 });
    expect(routes.flatMap(listCities).map(city => city.country)).not.toContain('FR');
  });

  it('ranks first a route that fits the budget', () => {
    const budgetKrw = Math.round(0.7 * matchRoutes({ nights: 10 }).routes[0].typicalCostKrw);
    const [route] = matchRoutes({ nights: 10, budgetKrw }).routes;
    expect(route.fitsBudget).toBe(true);
    expect(route.typicalCostKrw).toBeLessThanOrEqual(budgetKrw);
  });

  it.each([
    [{ nights: 61 }, 'too_many_nights'],
    [{ nights: 0 }, 'too_few_nights'],
    [{ countries: ['FR', 'IT', 'ES'], nights: 2 }, 'too_few_nights'],
    [{ cities: cities.slice(0, 21).map(city => city.id) }, 'too_many_stops'],
    [{ travellers: 12 }, 'too_many_travellers'],
    [{ cities: ['paris'], excludeCountries: ['FR'] }, 'conflict'],
    [{ outOfScope: true }, 'out_of_scope'],
  ])('explains why %j is impossible', (request, expectedCode) => {
    expect(matchRoutes(request)).toMatchObject({ routes: [], problem: { code: expectedCode } });
  });
});
