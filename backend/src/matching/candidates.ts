import type { City } from '@duru/core/catalogue/city';
import type { Conditions } from '@duru/core/requests/conditions';
import { listTravelMonths } from '@duru/core/requests/travel-month';

import type { CityGraph } from '../plans/city-graph';
import { computeFit, isOffSeason, matchesInterests } from './city-fit';
import type { Scope } from './scope';

/** A city that a route may use, valued for one request. */
export interface Candidate {
  city: City;
  cityIndex: number;
  /** The value of a night here. The best city in scope has about 1. */
  appeal: number;
  isNamed: boolean;
  minNights: number;
  usualNights: number;
  maxNights: number;
}

const POPULARITY_EXPONENT = 0.65;
const MIN_OPEN_CITY_COUNT = 3;
const NAMED_CITY_APPEAL = 1.2;
/** For a city that matches none of the request's interests, when others do. */
const UNRELATED_CITY_FACTOR = 0.55;
/** A room at this price or less loses no appeal on a tight budget. */
const CHEAP_ROOM_EUR = 85;

/** Drops off-season cities, except where the request leaves nothing else, or no choice. */
function listOpenCities(scope: Scope, months: readonly number[]): City[] {
  const openCount = scope.allowedCities.filter(city => !isOffSeason(city, months)).length;
  if (openCount < Math.min(MIN_OPEN_CITY_COUNT, scope.allowedCities.length / 2)) {
    return scope.allowedCities;
  }
  const closedGroups = scope.requiredGroups.filter(group =>
    group.every(city => isOffSeason(city, months)),
  );
  const keptCities = new Set([...scope.namedCities, ...closedGroups.flat()]);
  return scope.allowedCities.filter(city => keptCities.has(city) || !isOffSeason(city, months));
}

function getTopPopularity(cities: readonly City[]): number {
  return Math.max(0, ...cities.map(city => city.popularity));
}

/** Most appealing first. */
export function listCandidates(
  graph: CityGraph,
  conditions: Conditions,
  scope: Scope,
  prefersCheapCities: boolean,
): Candidate[] {
  const months = listTravelMonths(conditions);
  const cities = listOpenCities(scope, months);
  const relatedCities = cities.filter(city => matchesInterests(city, conditions));
  const topPopularity = getTopPopularity(cities);
  const topRelatedPopularity = getTopPopularity(relatedCities);
  // Halfway to its own country's scale, so that a small country keeps its share of the nights.
  const groupScales = new Map(
    scope.requiredGroups.flatMap(group => {
      const scale = Math.sqrt(topPopularity * getTopPopularity(group));
      return group.map(city => [city, scale] as const);
    }),
  );

  function computeAppeal(city: City): number {
    const isRelated = matchesInterests(city, conditions);
    const groupScale = groupScales.get(city) ?? topPopularity;
    const scale = isRelated ? Math.min(groupScale, topRelatedPopularity) : groupScale;
    return (
      (city.popularity / scale) ** POPULARITY_EXPONENT *
      computeFit(city, conditions, months) *
      (isRelated || relatedCities.length === 0 ? 1 : UNRELATED_CITY_FACTOR) *
      (prefersCheapCities ? Math.min(1, CHEAP_ROOM_EUR / city.roomEur) : 1)
    );
  }

  const topAppeal = Math.max(...cities.map(computeAppeal));
  const shortestStay = conditions.tripType === 'family' ? 2 : 1;
  return cities
    .map(city => {
      const isNamed = scope.namedCities.includes(city);
      return {
        city,
        cityIndex: graph.getIndex(city.id),
        appeal: isNamed ? NAMED_CITY_APPEAL : computeAppeal(city) / topAppeal,
        isNamed,
        minNights: Math.max(city.minNights, shortestStay),
        usualNights: Math.max(city.usualNights, shortestStay),
        maxNights: Math.max(city.maxNights, shortestStay),
      };
    })
    .sort((first, second) => second.appeal - first.appeal);
}
