import { sumBy } from '@duru/core/collections';

import type { Catalogue } from '../catalogue/catalogue';
import type { CityGraph } from './city-graph';
import { ROUTE_START } from './city-postings';
import { describeCandidates, FEATURE_NAMES, type Features } from './next-stop-features';
import { loadOnwardStops, type OnwardStops } from './onward-stops';
import { PlanSet } from './plan-set';

/** The output of bench/matching/fit-next-stop-model.ts. */
const WEIGHTS: Features = {
  stayFrequency: 1.19,
  flowShare: 0.58,
  sharedRoutes: 0.39,
  distance: -1.19,
  distanceSquared: -0.5,
  directness: 2.45,
  sameCountry: 0.66,
  distanceByPace: 0.91,
  stayFrequencyByPace: 1.13,
  sameCountryByBorderRate: -2.24,
  returns: -3.28,
  closesLoop: 0.85,
};

interface Prediction {
  cityIndex: number;
  probability: number;
  /** The factor by which an earlier visit has lowered the city's odds; 1 for a new city. */
  returnFactor: number;
}

/** A conditional logit over the catalogue's cities. It knows nothing of saved plans. */
export class NextStopModel {
  private readonly curatedPlans: PlanSet;
  private readonly onwardStops: OnwardStops;

  constructor(catalogue: Catalogue, graph: CityGraph) {
    this.curatedPlans = new PlanSet(graph, catalogue.tables.routes);
    this.onwardStops = loadOnwardStops(catalogue);
  }

  listCandidates(route: readonly number[]) {
    return describeCandidates(this.curatedPlans, this.onwardStops, route);
  }

  predictNextStops(route: readonly number[]): Prediction[] {
    if (route.length === 0) {
      return this.predictFirstStops();
    }
    const candidates = this.listCandidates(route).map(({ cityIndex, features }) => ({
      cityIndex,
      odds: Math.exp(sumBy(FEATURE_NAMES, name => WEIGHTS[name] * features[name])),
      returnFactor: Math.exp(
        WEIGHTS.returns * features.returns + WEIGHTS.closesLoop * features.closesLoop,
      ),
    }));
    const totalOdds = sumBy(candidates, candidate => candidate.odds);
    return candidates.map(({ cityIndex, odds, returnFactor }) => ({
      cityIndex,
      probability: odds / totalOdds,
      returnFactor,
    }));
  }

  /** Each city's share of the curated routes' first stops. */
  private predictFirstStops(): Prediction[] {
    const { tally } = this.curatedPlans.getFollowers(ROUTE_START);
    return this.curatedPlans.graph.cities.map((_city, cityIndex) => ({
      cityIndex,
      probability: tally.getCount(cityIndex) / tally.planCount,
      returnFactor: 1,
    }));
  }
}
