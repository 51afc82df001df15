import type { PlanSource } from '@duru/core/api/suggestions';
import { sumBy } from '@duru/core/collections';
import { LIMITS } from '@duru/core/limits';

import type { Candidate } from './candidates';
import { computeRedundancy, computeStayGain, findBestInsertion } from './insertion';
import { orderRoute } from './order-route';
import type { Search } from './search';

/** The starting point of one route. */
export interface Seed {
  route: Candidate[];
  /** Set when `route` comes from a stored plan, of whose stops it holds `usableShare`. */
  plan?: { source: PlanSource; usableShare: number };
  /** A stop that must not be dropped. */
  anchor?: Candidate;
  /** Cities that must not be added, unless a required group has no other. */
  avoided?: Candidate[];
  /** Above 1, stays are longer and stops fewer. */
  stayFactor?: number;
}

/** As shares of a city's usual nights: the limits of a stay that is neither rushed nor idle. */
const MIN_STAY_SHARE = 0.66;
const MAX_STAY_SHARE = 1.2;
/** One stop of a route may be this much shorter than `MIN_STAY_SHARE` allows. */
const NIGHT_TOLERANCE = 0.5;
/** Only the most appealing candidates are tried as additions, which bounds the search time. */
const MAX_ADDITION_CANDIDATES = 70;

/** Returns the seed's stops with the fixed ends, and a stop for each required group. */
export function coverRequirements(search: Search, seed: Seed): Candidate[] {
  const { first, last, groups } = search;
  const middle = seed.route.filter(stop => stop !== first && stop !== last);
  const route = [first, ...middle, last].filter(stop => stop !== undefined);
  for (const group of groups) {
    if (!group.some(candidate => route.includes(candidate))) {
      const preferred = group.filter(candidate => !seed.avoided?.includes(candidate));
      const insertion = findBestInsertion(search, route, preferred.length > 0 ? preferred : group);
      if (insertion) {
        route.splice(insertion.position, 0, insertion.candidate);
      }
    }
  }
  return route;
}

function isRequired(search: Search, route: Candidate[], stop: Candidate): boolean {
  const isOnlyStopOf = (group: Candidate[]) =>
    group.includes(stop) && !route.some(other => other !== stop && group.includes(other));
  return stop.isNamed || route.length === 1 || search.groups.some(isOnlyStopOf);
}

/** The shortest stay that does not feel rushed, on average. */
function getMinStayNights({ minNights, usualNights }: Candidate): number {
  return Math.max(minNights, MIN_STAY_SHARE * usualNights);
}

function countFreeNights({ nights }: Search, route: Candidate[]): number {
  return nights + NIGHT_TOLERANCE - sumBy(route, getMinStayNights);
}

function dropStops(search: Search, route: Candidate[], { anchor }: Seed): void {
  const { getLegCost } = search;
  while (countFreeNights(search, route) < 0 || route.length > LIMITS.stopsPerTrip) {
    const [weakest] = route
      .map((stop, position) => {
        const [before, after] = [route[position - 1], route[position + 1]];
        const detour =
          getLegCost(before, stop) + getLegCost(stop, after) - getLegCost(before, after);
        const gain =
          computeStayGain(search, stop) - detour - computeRedundancy(search, route, stop);
        return { stop, position, gainPerNight: gain / stop.usualNights };
      })
      .filter(({ stop }) => stop !== anchor && !isRequired(search, route, stop))
      .sort((first, second) => first.gainPerNight - second.gainPerNight);
    if (!weakest) {
      return;
    }
    route.splice(weakest.position, 1);
  }
}

function addStops(search: Search, route: Candidate[], { avoided, stayFactor = 1 }: Seed): void {
  let pool = search.candidates
    .slice(0, MAX_ADDITION_CANDIDATES)
    .filter(candidate => !avoided?.includes(candidate) && !route.includes(candidate));
  const countUsualNights = () => sumBy(route, stop => stop.usualNights);

  while (route.length < LIMITS.stopsPerTrip && stayFactor * countUsualNights() < search.nights) {
    const freeNights = route.length > 0 ? countFreeNights(search, route) : Infinity;
    pool = pool.filter(stop => getMinStayNights(stop) <= freeNights);
    const insertion = findBestInsertion(search, route, pool);
    const maxTotalNights = MAX_STAY_SHARE * countUsualNights();
    if (!insertion || (insertion.gain < 0 && maxTotalNights >= search.nights)) {
      return;
    }
    route.splice(insertion.position, 0, insertion.candidate);
    pool.splice(pool.indexOf(insertion.candidate), 1);
  }
}

/** Splices in what the request requires, then drops or adds stops to suit its length. */
export function adaptRoute(search: Search, seed: Seed): Candidate[] {
  const route = coverRequirements(search, seed);
  dropStops(search, route, seed);
  addStops(search, route, seed);
  return orderRoute(search, route);
}
