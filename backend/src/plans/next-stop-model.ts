import { getElement } from '@duru/core/collections';
import { computeDistanceKm } from '@duru/core/geo/distance';

import type { CityGraph } from './city-graph';

// A conditional logit, fitted to the curated routes with each route left out of its own evidence.
// Published itineraries jump further and skip day-trip towns, so distance, nights and country
// were then adjusted on those.
const EXPONENTS = {
  evidence: 0.84,
  popularity: 1.5,
  cost: -0.88,
  nights: 1,
  distance: -0.75,
  directness: 2.2,
};
const SAME_COUNTRY_FACTOR = 1.5;
const BASE_EVIDENCE = 0.25;
/** These two keep the nearest suburbs from dominating. */
const BASE_TRAVEL_COST = 90;
const BASE_DISTANCE_KM = 50;

// Estimates: curated routes rarely return, but a traveller with a round-trip ticket must.
const RETURN_FACTORS = { firstStop: 0.15, otherStop: 0.02 };
/** Travellers go back only to a city this many times as popular as the one they are in. */
const MIN_HUB_RATIO = 1.5;

/** 1 for a city straight ahead, falling towards 0.5 for one that means going back. */
function computeDirectness(graph: CityGraph, route: readonly number[], cityIndex: number): number {
  if (route.length < 2) {
    return 1;
  }
  const [previousIndex, lastIndex] = [getElement(route, -2), getElement(route, -1)];
  const costViaLast =
    graph.getTravelCost(previousIndex, lastIndex, true) +
    graph.getTravelCost(lastIndex, cityIndex, true);
  return 0.5 + 0.5 * Math.min(1, graph.getTravelCost(previousIndex, cityIndex, true) / costViaLast);
}

function computeDirectionFactor(graph: CityGraph, route: readonly number[], cityIndex: number) {
  if (!route.includes(cityIndex)) {
    return computeDirectness(graph, route, cityIndex) ** EXPONENTS.directness;
  }
  const lastCity = graph.getCity(getElement(route, -1));
  if (graph.getCity(cityIndex).popularity < MIN_HUB_RATIO * lastCity.popularity) {
    return 0;
  }
  return cityIndex === route[0] ? RETURN_FACTORS.firstStop : RETURN_FACTORS.otherStop;
}

/**
 * Proportional to the probability that `route` goes on to the city. `evidence` is the weighted count
 * of curated routes that stop there within a few stops of the route's last city.
 */
export function computeNextStopWeight(
  graph: CityGraph,
  route: readonly number[],
  cityIndex: number,
  evidence: number,
): number {
  const city = graph.getCity(cityIndex);
  const attraction =
    (BASE_EVIDENCE + evidence) ** EXPONENTS.evidence *
    city.popularity ** EXPONENTS.popularity *
    city.usualNights ** EXPONENTS.nights;
  const lastIndex = route.at(-1);
  if (lastIndex === undefined) {
    return attraction;
  }
  const lastCity = graph.getCity(lastIndex);
  return (
    attraction *
    (BASE_TRAVEL_COST + graph.getTravelCost(lastIndex, cityIndex, true)) ** EXPONENTS.cost *
    (BASE_DISTANCE_KM + computeDistanceKm(lastCity, city)) ** EXPONENTS.distance *
    (city.country === lastCity.country ? SAME_COUNTRY_FACTOR : 1) *
    computeDirectionFactor(graph, route, cityIndex)
  );
}
