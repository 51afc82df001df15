import type { PlanSource } from '@duru/core/api/suggestions';
import { listAdjacentPairs, sumBy } from '@duru/core/collections';
import type { RouteStop } from '@duru/core/trip/stop';

import type { Seed } from './adapt-route';
import type { Candidate } from './candidates';
import { computeRedundancy, listGapCosts } from './insertion';
import { allocateNights, computeStayValue, convertToStops, type Stay } from './nights';
import type { Search } from './search';

/** A finished route, not yet selected. */
export interface Proposal {
  route: Candidate[];
  stays: Stay[];
  stops: RouteStop[];
  /** Null when too little of a stored plan is left to credit it. */
  source: PlanSource | null;
  /** About the average appeal of a night, net of travel. */
  score: number;
}

const ONE_NIGHT_CHAIN_PENALTY = 0.45;
const STORED_PLAN_BONUS = 0.1;
const HIGHLIGHT_BONUS = 0.18;
const NIGHTS_PER_HIGHLIGHT = 3;
const BALANCE_BONUS = 0.2;
const VARIETY_BONUS = 0.15;
const NIGHTS_PER_COUNTRY = 4;
const MIN_SOURCE_OVERLAP = 0.4;

/** The Jaccard index of two routes' cities. */
function computeOverlap(first: readonly Candidate[], second: readonly Candidate[]): number {
  const sharedCount = first.filter(stop => second.includes(stop)).length;
  const unionCount = first.length + second.length - sharedCount;
  return unionCount === 0 ? 1 : sharedCount / unionCount;
}

function computeNetValue(search: Search, route: Candidate[], stays: Stay[]): number {
  const travelCost = sumBy(listGapCosts(search, route), cost => cost);
  const chainCount = listAdjacentPairs(stays).filter(pair =>
    pair.every(stay => stay.nights === 1),
  ).length;
  return (
    sumBy(stays, computeStayValue) -
    travelCost -
    sumBy(route, stop => computeRedundancy(search, route, stop)) -
    search.stopCost * stays.length -
    ONE_NIGHT_CHAIN_PENALTY * chainCount
  );
}

/** Rewards seeing each required country's best-known cities, and giving it more than a token night. */
function computeGroupBonus({ groups, nights }: Search, stays: Stay[]): number {
  const fairNights = nights / (groups.length + 1);
  const highlightCount = Math.ceil(nights / groups.length / NIGHTS_PER_HIGHLIGHT);
  return sumBy(groups, group => {
    const groupStays = stays.filter(stay => group.includes(stay.candidate));
    const highlights = group.slice(0, highlightCount);
    const seenShare =
      stays.filter(stay => highlights.includes(stay.candidate)).length / highlights.length;
    const nightShare = Math.min(1, sumBy(groupStays, stay => stay.nights) / fairNights);
    return (HIGHLIGHT_BONUS * seenShare + BALANCE_BONUS * nightShare) / groups.length;
  });
}

/** Someone who asks for a region, or for Europe, expects several countries. */
function computeVarietyBonus({ nights }: Search, route: Candidate[]): number {
  const countryCount = new Set(route.map(stop => stop.city.country)).size;
  return VARIETY_BONUS * Math.min(1, (countryCount * NIGHTS_PER_COUNTRY) / nights);
}

export function createProposal(search: Search, route: Candidate[], seed: Seed): Proposal {
  const stays = allocateNights(route, search.nights);
  const planOverlap = (seed.plan?.usableShare ?? 0) * computeOverlap(route, seed.route);
  return {
    route,
    stays,
    stops: convertToStops(stays),
    source: seed.plan && planOverlap >= MIN_SOURCE_OVERLAP ? seed.plan.source : null,
    score:
      computeNetValue(search, route, stays) / search.nights +
      computeGroupBonus(search, stays) +
      computeVarietyBonus(search, route) +
      STORED_PLAN_BONUS * planOverlap,
  };
}
