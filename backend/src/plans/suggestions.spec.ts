import { describe, expect, it } from 'vitest';

import { loadCatalogue } from '../catalogue/load-catalogue';
import { IntercityRouter } from '../legs/intercity-router';
import { suggestOtherCities } from './also-chose';
import { CityGraph } from './city-graph';
import { NextStopModel } from './next-stop-model';
import { suggestNextStops } from './next-stops';
import { PlanBlock } from './plan-block';
import { PlanSet } from './plan-set';

const catalogue = loadCatalogue();
const graph = new CityGraph(catalogue.tables.cities, new IntercityRouter([]));
const model = new NextStopModel(catalogue, graph);

const parseRoute = text => (text ? text.split(',').map(cityId => graph.getIndex(cityId)) : []);

function createBlock(routes) {
  const plans = routes.map(route => ({
    stops: route.split(',').map(cityId => ({ cityId, nights: 2 })),
    season: null,
    tripType: null,
  }));
  return new PlanBlock('plan-data', plans, graph);
}

/** Each argument is the saved routes of one shard. There are no curated plans. */
function createPlans(...shards) {
  const plans = new PlanSet(graph, []);
  shards.forEach((routes, shard) => plans.replaceShard(shard, createBlock(routes)));
  return plans;
}

function getSuggestions(plans, route) {
  return {
    ...suggestNextStops(plans, model, parseRoute(route)),
    ...suggestOtherCities(plans, parseRoute(route)),
  };
}

function listNextCityIds(route, plans = createPlans()) {
  return getSuggestions(plans, route).next.map(suggestion => suggestion.cityId);
}

describe('next stops', () => {
  it.each([
    ['paris', 'interlaken'],
    ['london,paris', 'interlaken'],
    ['paris,interlaken', 'milan'],
    ['prague', 'cesky-krumlov'],
    ['prague', 'vienna'],
    ['salzburg', 'hallstatt'],
    ['madrid,seville', 'ronda'],
    ['zagreb', 'plitvice'],
  ])('continues %s to the Korean classic %s', (route, expectedCityId) => {
    expect(listNextCityIds(route)).toContain(expectedCityId);
  });

  it('stays in the country more after a regional tour than after a tour of capitals', () => {
    const countSpanishCities = route =>
      listNextCityIds(route).filter(cityId => catalogue.getCity(cityId).country === 'ES').length;
    expect(countSpanishCities('salamanca,segovia,madrid')).toBeGreaterThan(
      countSpanishCities('berlin,london,madrid'),
    );
  });

  it('suggests a city that many saved plans go on to', () => {
    const plans = createPlans(Array(10).fill('paris,tartu'));
    expect(listNextCityIds('paris', plans)).toContain('tartu');
  });

  it('suggests no return because saved plans travel the other way', () => {
    const routes = ['rome', 'rome', 'venice', 'milan', 'siena', 'pisa', 'bologna'].flatMap(cityId =>
      Array(100).fill(`florence,${cityId}`),
    );
    expect(listNextCityIds('rome,florence', createPlans(routes))).not.toContain('rome');
  });

  it('counts the first different city after consecutive stops in the last city', () => {
    const { next } = getSuggestions(createPlans(['paris,paris,nice']), 'paris,paris');
    expect(next[0]).toEqual({ cityId: 'nice', percent: 100, planCount: 1 });
  });
});

describe('also chose', () => {
  it('counts every copy of a route, in every shard', () => {
    const plans = createPlans(Array(3).fill('paris,nice,rome'), ['paris,nice,rome']);
    expect(getSuggestions(plans, 'paris,nice').alsoChose).toEqual([
      { cityId: 'rome', percent: 100, planCount: 4 },
    ]);
  });

  it('counts a city once for a plan that visits it twice', () => {
    const { alsoChose } = getSuggestions(createPlans(['rome,naples,rome']), 'naples');
    expect(alsoChose).toEqual([{ cityId: 'rome', percent: 100, planCount: 1 }]);
  });

  it.each([
    [5, 5],
    [4, 6],
  ])('with %i plans that share both cities, has a basis of %i', (copyCount, expectedCount) => {
    const plans = createPlans(Array(copyCount).fill('paris,nice'), ['paris', 'nice', 'oslo']);
    expect(getSuggestions(plans, 'paris,nice').alsoChoseBasis.planData).toBe(expectedCount);
  });
});

describe('cached statistics', () => {
  it.each(['', 'paris', 'paris,nice'])('equal a recount for "%s" after a shard changes', route => {
    const unchangedRoutes = Array(5).fill('paris,nice,milan');
    const plans = createPlans(['paris,nice', 'paris,nice', 'lyon,paris'], unchangedRoutes);
    getSuggestions(plans, route);
    plans.replaceShard(0, createBlock(['nice,paris,london']));
    const recountedPlans = createPlans(['nice,paris,london'], unchangedRoutes);
    expect(getSuggestions(plans, route)).toEqual(getSuggestions(recountedPlans, route));
  });
});
