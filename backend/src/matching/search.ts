import type { Conditions } from '@duru/core/requests/conditions';
import { listTravelMonths } from '@duru/core/requests/travel-month';
import type { TripType } from '@duru/core/trip/trip';

import { listCandidates, type Candidate } from './candidates';
import type { Geography } from './geography';
import type { Scope } from './scope';

/** One request, prepared for building and scoring routes. */
export interface Search {
  conditions: Conditions;
  months: readonly number[];
  nights: number;
  isNarrow: boolean;
  candidates: Candidate[];
  /** A route needs one candidate of each. A named city is a group of its own. */
  groups: Candidate[][];
  first: Candidate | undefined;
  last: Candidate | undefined;
  /** Packing and checking in once more, in the unit of appeal. */
  stopCost: number;
  /** In the unit of appeal. Undefined stands for Incheon, before and after the route. */
  getLegCost: (from: Candidate | undefined, to: Candidate | undefined) => number;
}

export interface SearchOptions {
  conditions: Conditions;
  scope: Scope;
  nights: number;
  prefersCheapCities: boolean;
}

/** The travel cost that cancels out a night in the best city. */
const TRAVEL_COST_PER_NIGHT = 520;
const STOP_COSTS: Record<TripType, number> = {
  family: 0.65,
  honeymoon: 0.35,
  friends: 0.25,
  other: 0.25,
  backpack: 0.15,
};
const FERRY_SEASON_MONTHS = [5, 6, 7, 8, 9];

/** A round trip's last night, which is only there for the flight home. */
function createReturnStop(first: Candidate): Candidate {
  return { ...first, appeal: 0, minNights: 1, usualNights: 1, maxNights: 1 };
}

export function createSearch(
  { graph, gatewayCosts }: Geography,
  { conditions, scope, nights, prefersCheapCities }: SearchOptions,
): Search {
  const candidates = listCandidates(graph, conditions, scope, prefersCheapCities);
  const candidatesByCityId = new Map(candidates.map(candidate => [candidate.city.id, candidate]));
  const first = candidatesByCityId.get(conditions.firstCity ?? '');
  const last = candidatesByCityId.get(conditions.lastCity ?? '');
  const returnStop = first && nights > 1 ? createReturnStop(first) : undefined;
  const months = listTravelMonths(conditions);
  const isSummer = months.every(month => FERRY_SEASON_MONTHS.includes(month));

  return {
    conditions,
    months,
    nights,
    isNarrow: scope.isNarrow,
    candidates,
    groups: [...scope.namedCities.map(city => [city]), ...scope.requiredGroups].map(group =>
      group.flatMap(city => candidatesByCityId.get(city.id) ?? []),
    ),
    first,
    last: last === first ? returnStop : last,
    stopCost: STOP_COSTS[conditions.tripType ?? 'other'],
    getLegCost(from, to) {
      if (from && to) {
        return graph.getTravelCost(from.cityIndex, to.cityIndex, isSummer) / TRAVEL_COST_PER_NIGHT;
      }
      const end = from ?? to;
      return end ? (gatewayCosts[end.cityIndex] ?? 0) / TRAVEL_COST_PER_NIGHT : 0;
    },
  };
}
