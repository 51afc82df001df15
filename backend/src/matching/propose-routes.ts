import { planSourceSchema } from '@duru/core/api/suggestions';
import { LIMITS } from '@duru/core/limits';
import { countNights } from '@duru/core/trip/stop';

import type { PlanBlock } from '../plans/plan-block';
import { adaptRoute, coverRequirements, type Seed } from './adapt-route';
import { planInsertion } from './insertion';
import { orderRoute } from './order-route';
import { createProposal, type Proposal } from './proposal';
import { retrievePlans } from './retrieve-plans';
import type { Search } from './search';

const EMPTY_SEED: Seed = { route: [] };
const ANCHOR_COUNT = 10;
/** Longer routes are slower to adapt and differ less, so they get fewer seeds. */
const FULL_SEARCH_NIGHTS = 14;
const STAY_FACTORS = [1.3, 0.85, 0.7];
/** Each pair avoids the stops whose rank leaves that remainder with that divisor. */
const AVOIDANCE_PATTERNS = [
  [1, 0],
  [2, 0],
  [2, 1],
  [3, 0],
  [3, 2],
] as const;

const MIN_NEARBY_TOWN_COUNT = 5;
/** Grows with the square root of the nights: three nights reach towns about two hours away. */
const NEARBY_LEG_COST = 0.17;

function listNamedStops(search: Search) {
  const groups = search.groups.filter(group => group[0]?.isNamed);
  return coverRequirements({ ...search, groups }, EMPTY_SEED);
}

/** Limits a search to its named cities and the towns near them. */
export function restrictToNearbyTowns(search: Search): Search {
  const namedStops = listNamedStops(search);
  const maxLegCost = NEARBY_LEG_COST * Math.sqrt(search.nights);
  const nearbyTowns = search.candidates
    .filter(town => !town.isNamed && town.city.minNights <= search.nights / 2)
    .map(town => ({
      town,
      legCost: Math.min(...namedStops.map(stop => search.getLegCost(stop, town))),
    }))
    .sort((first, second) => first.legCost - second.legCost)
    .filter(({ legCost }, rank) => rank < MIN_NEARBY_TOWN_COUNT || legCost <= maxLegCost)
    .map(({ town }) => town);
  const candidates = search.candidates.filter(stop => stop.isNamed || nearbyTowns.includes(stop));
  return { ...search, candidates };
}

/** The named cities alone. */
export function proposeLiteralRoute(search: Search): Proposal {
  return createProposal(search, orderRoute(search, listNamedStops(search)), EMPTY_SEED);
}

export function proposeRoute(search: Search, seed = EMPTY_SEED): Proposal {
  return createProposal(search, adaptRoute(search, seed), seed);
}

function listAnchorSeeds(search: Search): Seed[] {
  const namedStops = listNamedStops(search);
  return search.candidates
    .filter(candidate => !candidate.isNamed)
    .map(candidate => planInsertion(search, namedStops, candidate))
    .sort((first, second) => second.gain - first.gain)
    .slice(0, ANCHOR_COUNT)
    .map(({ candidate }) => ({ route: [candidate], anchor: candidate }));
}

/** Long routes converge on the same cities. These keep `best`'s highlights and vary the rest. */
function listContrastSeeds(best: Proposal): Seed[] {
  const lesserStops = best.route
    .toSorted((first, second) => second.appeal - first.appeal)
    .slice(Math.floor(best.route.length / 3));
  return AVOIDANCE_PATTERNS.map(([divisor, remainder]) => ({
    route: [],
    avoided: lesserStops.filter((_stop, rank) => rank % divisor === remainder),
  }));
}

function isFeasible({ nights }: Search, { stops }: Proposal): boolean {
  return stops.length <= LIMITS.stopsPerTrip && countNights(stops) === nights;
}

/** Routes of the required stops and at most two more, whether or not their nights suit them. */
export function proposeUnadaptedRoutes(search: Search): Proposal[] {
  const anchors = listAnchorSeeds(search).flatMap(seed => seed.route);
  return anchors
    .flatMap((anchor, index) => [
      [anchor],
      ...anchors.slice(index + 1).map(other => [anchor, other]),
    ])
    .map(route => orderRoute(search, coverRequirements(search, { route })))
    .map(route => createProposal(search, route, EMPTY_SEED))
    .filter(proposal => isFeasible(search, proposal));
}

/** The same stays from the other end. Empty for a single stop, or when an end is fixed. */
export function proposeReversedRoute(search: Search, { route }: Proposal): Proposal[] {
  const isReversible = route.length > 1 && !search.first && !search.last;
  return isReversible ? [createProposal(search, route.toReversed(), EMPTY_SEED)] : [];
}

/** Adapts the closest stored plans, and composes further routes in case those are few or alike. */
export function proposeRoutes(
  search: Search,
  blocks: readonly PlanBlock[],
  cityCount: number,
): Proposal[] {
  const adaptSeeds = (seeds: Seed[]) =>
    seeds.map(seed => proposeRoute(search, seed)).filter(proposal => isFeasible(search, proposal));
  const limitSeeds = (seeds: Seed[]) =>
    seeds.slice(0, Math.ceil((seeds.length * FULL_SEARCH_NIGHTS) / search.nights));
  const proposals = adaptSeeds([
    ...planSourceSchema.options.flatMap(source =>
      limitSeeds(retrievePlans(search, blocks, source, cityCount)),
    ),
    EMPTY_SEED,
    ...limitSeeds(STAY_FACTORS.map(stayFactor => ({ route: [], stayFactor }))),
    ...limitSeeds(listAnchorSeeds(search)),
  ]).sort((first, second) => second.score - first.score);
  return [...proposals, ...adaptSeeds(proposals.slice(0, 1).flatMap(listContrastSeeds))];
}
