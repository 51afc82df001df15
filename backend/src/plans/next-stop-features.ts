import type { City } from '@duru/core/catalogue/city';
import { getElement, listAdjacentPairs, sumBy } from '@duru/core/collections';
import { computeDistanceKm } from '@duru/core/geo/distance';

import type { CityTally } from './city-tally';
import type { OnwardStops } from './onward-stops';
import type { PlanSet } from './plan-set';

const TYPICAL_LEG_KM = 300;
// Added before taking a logarithm, so that values near zero do not dominate.
const BASE_DISTANCE_KM = 50;
const BASE_FLOW_SHARE = 0.01;
const BASE_ROUTE_COUNT = 0.3;
const MIN_LOOP_STOP_COUNT = 3;

export const FEATURE_NAMES = [
  'stayFrequency',
  'flowShare',
  'sharedRoutes',
  'distance',
  'distanceSquared',
  'directness',
  'sameCountry',
  'distanceByPace',
  'stayFrequencyByPace',
  'sameCountryByBorderRate',
  'returns',
  'closesLoop',
] as const;
export type Features = Record<(typeof FEATURE_NAMES)[number], number>;

/** 0 for a typical leg, and negative for a shorter one. */
function computeLogDistance(distanceKm: number): number {
  return Math.log((BASE_DISTANCE_KM + distanceKm) / TYPICAL_LEG_KM);
}

/** Both are positive for a tour of capitals, and negative for a tour of one region. */
function describeLegs(stops: readonly City[]) {
  const legs = listAdjacentPairs(stops);
  // The extra leg pulls a short route's means towards 0.
  const legCount = legs.length + 1;
  return {
    pace: sumBy(legs, ([from, to]) => computeLogDistance(computeDistanceKm(from, to))) / legCount,
    borderRate: sumBy(legs, ([from, to]) => (from.country === to.country ? -0.5 : 0.5)) / legCount,
  };
}

/** 1 for a city straight ahead, falling to 0.5 for one that means going back. */
function computeDirectness(stops: readonly City[], city: City): number {
  if (stops.length < 2) {
    return 1;
  }
  const [previous, last] = [getElement(stops, -2), getElement(stops, -1)];
  const viaLastKm = computeDistanceKm(previous, last) + computeDistanceKm(last, city);
  return 0.5 + (0.5 * computeDistanceKm(previous, city)) / viaLastKm;
}

/** The mean, over the route's stops, of the log count of curated routes with both cities. */
function computeSharedRoutes(stopTallies: readonly CityTally[], cityIndex: number): number {
  const getLogCount = (tally: CityTally) => Math.log(BASE_ROUTE_COUNT + tally.getCount(cityIndex));
  return sumBy(stopTallies, getLogCount) / stopTallies.length;
}

/** Describes every city but the last of `route` as its next stop. `route` must not be empty. */
export function describeCandidates(
  curatedPlans: PlanSet,
  onwardStops: OnwardStops,
  route: readonly number[],
): { cityIndex: number; features: Features }[] {
  const { graph } = curatedPlans;
  const stops = route.map(cityIndex => graph.getCity(cityIndex));
  const lastCity = getElement(stops, -1);
  const { pace, borderRate } = describeLegs(stops);
  const flowShares = onwardStops.computeFlowShares(lastCity.id);
  const stopTallies = route.map(cityIndex => curatedPlans.getVisits([cityIndex]).tally);

  const candidates = graph.cities.map((city, cityIndex) => {
    const stayFrequency = Math.log(onwardStops.getStayFrequency(city.id));
    const distance = computeLogDistance(computeDistanceKm(lastCity, city));
    const sameCountry = Number(city.country === lastCity.country);
    const isReturn = route.includes(cityIndex);
    const features = {
      stayFrequency,
      flowShare: Math.log(BASE_FLOW_SHARE + (flowShares.get(city.id) ?? 0)),
      sharedRoutes: computeSharedRoutes(stopTallies, cityIndex),
      distance,
      distanceSquared: distance * distance,
      directness: isReturn ? 0 : Math.log(computeDirectness(stops, city)),
      sameCountry,
      distanceByPace: distance * pace,
      stayFrequencyByPace: stayFrequency * pace,
      sameCountryByBorderRate: sameCountry * borderRate,
      returns: Number(isReturn),
      closesLoop: Number(cityIndex === route[0] && route.length >= MIN_LOOP_STOP_COUNT),
    };
    return { cityIndex, features };
  });
  return candidates.toSpliced(getElement(route, -1), 1);
}
