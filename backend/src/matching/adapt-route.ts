import type { PlanSource } from '@duru/core/api/suggestions';
import { getElement, listAdjacentPairs, sumBy } from '@duru/core/collections';
import { computeDistanceKm } from '@duru/core/geo/distance';
import { LIMITS } from '@duru/core/limits';
import { improveStopOrder } from '@duru/core/trip/order-stops';

import type { Candidate } from './candidates';
import { computeStayValue } from './nights';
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

interface Insertion {
  candidate: Candidate;
  position: number;
  gain: number;
}

/** What a night is worth when it lengthens another stay instead. */
const SPARE_NIGHT_VALUE = 0.2;
/** Only the most appealing candidates are tried as additions, which bounds the search time. */
const MAX_ADDITION_CANDIDATES = 70;
/** An order this much longer than the shortest on the map looks like a zigzag, even if faster. */
const MAX_DISTANCE_RATIO = 1.08;

/** The cost of each gap where a stop could go: before each stop, and after the last. */
export function listGapCosts({ getLegCost }: Search, route: Candidate[]): number[] {
  return [undefined, ...route].map((before, gap) => getLegCost(before, route[gap]));
}

function computeGain(search: Search, candidate: Candidate, detour: number): number {
  const nights = candidate.usualNights;
  return (
    computeStayValue({ candidate, nights }) - SPARE_NIGHT_VALUE * nights - search.stopCost - detour
  );
}

/** For each of `candidates`, the position in `route` where it adds the least travel. */
export function planInsertions(
  search: Search,
  route: Candidate[],
  candidates: Candidate[],
): Insertion[] {
  const gapCosts = listGapCosts(search, route);
  const firstGap = search.first ? 1 : 0;
  const lastGap = route.length - (search.last ? 1 : 0);
  return candidates.map(candidate => {
    let position = firstGap;
    let minDetour = Infinity;
    let inboundCost = search.getLegCost(search.first, candidate);
    for (let gap = firstGap; gap <= lastGap; gap++) {
      const outboundCost = search.getLegCost(route[gap], candidate);
      const detour = inboundCost + outboundCost - (gapCosts[gap] ?? 0);
      if (detour < minDetour) {
        position = gap;
        minDetour = detour;
      }
      inboundCost = outboundCost;
    }
    return { candidate, position, gain: computeGain(search, candidate, minDetour) };
  });
}

function findBestInsertion(search: Search, route: Candidate[], candidates: Candidate[]) {
  return planInsertions(search, route, candidates).reduce<Insertion | undefined>(
    (best, insertion) => (best && best.gain >= insertion.gain ? best : insertion),
    undefined,
  );
}

/** The shortest stay that does not feel rushed, on average. */
function getBriskNights({ minNights, usualNights }: Candidate): number {
  return (minNights + usualNights) / 2;
}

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

function dropStops(search: Search, route: Candidate[], { anchor }: Seed): void {
  const { getLegCost } = search;
  while (sumBy(route, getBriskNights) > search.nights || route.length > LIMITS.stopsPerTrip) {
    const [weakest] = route
      .map((stop, position) => {
        const [before, after] = [route[position - 1], route[position + 1]];
        const detour =
          getLegCost(before, stop) + getLegCost(stop, after) - getLegCost(before, after);
        return {
          stop,
          position,
          gainPerNight: computeGain(search, stop, detour) / stop.usualNights,
        };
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
  const pool = search.candidates
    .slice(0, MAX_ADDITION_CANDIDATES)
    .filter(candidate => !avoided?.includes(candidate));
  const hasSpareNights = () => stayFactor * sumBy(route, stop => stop.usualNights) < search.nights;

  while (route.length < LIMITS.stopsPerTrip && hasSpareNights()) {
    const freeNights = route.length > 0 ? search.nights - sumBy(route, getBriskNights) : Infinity;
    const insertion = findBestInsertion(
      search,
      route,
      pool.filter(stop => getBriskNights(stop) <= freeNights && !route.includes(stop)),
    );
    const leisurelyNights = sumBy(route, stop => (stop.usualNights + stop.maxNights) / 2);
    if (!insertion || (insertion.gain < 0 && leisurelyNights >= search.nights)) {
      return;
    }
    route.splice(insertion.position, 0, insertion.candidate);
  }
}

/** A route should follow the order in which places were named, or else start at the better airport. */
function isBackwards({ groups, getLegCost }: Search, route: Candidate[]): boolean {
  const positions = groups.map(group => route.findIndex(stop => group.includes(stop)));
  return positions.length > 1
    ? getElement(positions, 0) > getElement(positions, -1)
    : getLegCost(undefined, route[0]) > getLegCost(undefined, route.at(-1));
}

export function orderRoute(search: Search, route: Candidate[]): Candidate[] {
  const { first, last, getLegCost } = search;
  // Incheon closes each free end, so that routes start and finish near an airport.
  const nodes: { stop?: Candidate }[] = [
    ...(first ? [] : [{}]),
    ...route.map(stop => ({ stop })),
    ...(last ? [] : [{}]),
  ];
  const fastestOrder = improveStopOrder(nodes, (from, to) => getLegCost(from.stop, to.stop), {
    keepsFirst: true,
    keepsLast: true,
  }).flatMap(node => node.stop ?? []);

  const getKm = (from: Candidate, to: Candidate) => computeDistanceKm(from.city, to.city);
  const sumKm = (order: Candidate[]) => sumBy(listAdjacentPairs(order), leg => getKm(...leg));
  const shortestOrder = improveStopOrder(fastestOrder, getKm, {
    keepsFirst: first !== undefined,
    keepsLast: last !== undefined,
  });
  const isZigzag = sumKm(fastestOrder) > MAX_DISTANCE_RATIO * sumKm(shortestOrder);
  const order = isZigzag ? shortestOrder : fastestOrder;
  return !first && !last && isBackwards(search, order) ? order.reverse() : order;
}

/** Splices in what the request requires, then drops or adds stops to suit its length. */
export function adaptRoute(search: Search, seed: Seed): Candidate[] {
  const route = coverRequirements(search, seed);
  dropStops(search, route, seed);
  addStops(search, route, seed);
  return orderRoute(search, route);
}
