import type { MatchedRoute, MatchResult } from '@duru/core/api/matching';
import { listAdjacentPairs, sumBy } from '@duru/core/collections';
import type { Conditions } from '@duru/core/requests/conditions';
import { getTravelMonth } from '@duru/core/requests/travel-month';
import type { RouteStop } from '@duru/core/trip/stop';

import type { IntercityRouter } from '../legs/intercity-router';
import type { PlanBlock } from '../plans/plan-block';
import { explainRoute } from './explain-route';
import { findProblem } from './find-problem';
import type { Geography } from './geography';
import type { Proposal } from './proposal';
import {
  proposeLiteralRoute,
  proposeReversedRoute,
  proposeRoute,
  proposeRoutes,
  proposeUnadaptedRoutes,
  restrictToNearbyTowns,
} from './propose-routes';
import { isExcluded, resolveScope, type Scope } from './scope';
import { createSearch, type Search, type SearchOptions } from './search';
import { MIN_ROUTE_COUNT, selectRoutes } from './select-routes';
import { chooseTotalNights } from './total-nights';

export type Match = Pick<MatchResult, 'routes' | 'problem'>;

type ComputeCostKrw = (stops: RouteStop[]) => number;

const OVER_BUDGET_PENALTY = 0.2;
const TIGHT_BUDGET_RATIO = 1.3;
/** A scope this small, such as Monaco, has no variants within it. */
const MAX_TINY_SCOPE_CITIES = 2;

/** Turns conditions into a few clearly different routes. */
export class RouteMatcher {
  constructor(
    private readonly geography: Geography,
    private readonly router: IntercityRouter,
    private readonly computeCostKrw: ComputeCostKrw,
  ) {}

  matchRoutes(conditions: Conditions, blocks: readonly PlanBlock[]): Match {
    const scope = resolveScope(conditions, this.geography.graph.cities);
    const problem = findProblem(conditions, scope);
    if (problem) {
      return { routes: [], problem };
    }
    const nights = conditions.nights ?? chooseTotalNights(scope);
    const options = { conditions, scope, nights, prefersCheapCities: false };
    options.prefersCheapCities = this.isBudgetTight(options);

    let routes = this.findRoutes(options, blocks);
    if (routes.length < MIN_ROUTE_COUNT && scope.allowedCities.length <= MAX_TINY_SCOPE_CITIES) {
      const widerRoutes = this.findRoutes({ ...options, scope: this.widenScope(options) }, blocks);
      routes = widerRoutes.length >= routes.length ? widerRoutes : routes;
    } else if (!options.prefersCheapCities && routes.every(route => route.fitsBudget === false)) {
      routes = this.findRoutes({ ...options, prefersCheapCities: true }, blocks);
    }
    return { routes, problem: null };
  }

  /** Prices one plain route, which saves a whole search when the budget is far out of reach. */
  private isBudgetTight(options: SearchOptions): boolean {
    const { conditions } = options;
    if (conditions.budgetKrw === null) {
      return false;
    }
    const { stops } = proposeRoute(createSearch(this.geography, options));
    return this.computeCostKrw(stops) > TIGHT_BUDGET_RATIO * conditions.budgetKrw;
  }

  /** Treats a tiny scope's main cities as named, and lets labelled variants cross its border. */
  private widenScope({ conditions, scope }: SearchOptions): Scope {
    return {
      allowedCities: this.geography.graph.cities.filter(city => !isExcluded(city, conditions)),
      namedCities: [
        ...scope.namedCities,
        ...scope.requiredGroups.flatMap(group => group.slice(0, 1)),
      ],
      requiredGroups: [],
      isNarrow: true,
    };
  }

  private findRoutes(options: SearchOptions, blocks: readonly PlanBlock[]) {
    const { isNarrow } = options.scope;
    const fullSearch = createSearch(this.geography, options);
    const search = isNarrow ? restrictToNearbyTowns(fullSearch) : fullSearch;
    const getRank = ({ variant, fitsBudget }: MatchedRoute) =>
      variant === 'literal' ? 0 : 1 + Number(fitsBudget === false);
    return this.selectProposals(search, blocks)
      .map(proposal => this.presentRoute(search, proposal))
      .sort((first, second) => getRank(first) - getRank(second));
  }

  /** A request with few possible routes is topped up with less natural ones. */
  private selectProposals(search: Search, blocks: readonly PlanBlock[]): Proposal[] {
    const literal = search.isNarrow ? proposeLiteralRoute(search) : null;
    const selectFrom = (proposals: Proposal[]) =>
      selectRoutes(
        search,
        proposals.map(proposal => this.applyBudget(proposal, search.conditions)),
        literal,
      );
    const proposals = proposeRoutes(search, blocks, this.geography.graph.cities.length);
    const selected = selectFrom(proposals);
    if (selected.length >= MIN_ROUTE_COUNT) {
      return selected;
    }
    const extended = selectFrom([...proposals, ...proposeUnadaptedRoutes(search)]);
    const reversed = extended.flatMap(proposal => proposeReversedRoute(search, proposal));
    return [...extended, ...reversed].slice(0, MIN_ROUTE_COUNT);
  }

  private applyBudget(proposal: Proposal, conditions: Conditions): Proposal {
    if (conditions.budgetKrw === null) {
      return proposal;
    }
    const excessShare = 1 - conditions.budgetKrw / this.computeCostKrw(proposal.stops);
    const penalty = excessShare > 0 ? OVER_BUDGET_PENALTY + excessShare : 0;
    return { ...proposal, score: proposal.score - penalty };
  }

  private presentRoute(search: Search, proposal: Proposal): MatchedRoute {
    const { conditions, isNarrow } = search;
    const month = getTravelMonth(conditions);
    const legMinutes = listAdjacentPairs(proposal.stops).map(
      ([from, to]) => this.router.findJourney(from.cityId, to.cityId, { month })?.durationMin ?? 0,
    );
    const typicalCostKrw = this.computeCostKrw(proposal.stops);
    const variant = proposal.route.every(stop => stop.isNamed) ? 'literal' : 'nearby';
    return {
      stops: proposal.stops,
      source: proposal.source ?? 'curated',
      isComposed: proposal.source === null,
      variant: isNarrow ? variant : null,
      travelMin: sumBy(legMinutes, minutes => minutes),
      typicalCostKrw,
      fitsBudget: conditions.budgetKrw === null ? null : typicalCostKrw <= conditions.budgetKrw,
      reasons: explainRoute(search, proposal, legMinutes),
    };
  }
}
