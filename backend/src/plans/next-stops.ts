import type { Suggestions } from '@duru/core/api/suggestions';
import { getElement, sumBy } from '@duru/core/collections';

import type { CityGraph } from './city-graph';
import { CityTally } from './city-tally';
import type { PlanBlock } from './plan-block';

const NEXT_STOP_COUNT = 5;
/** The weight of a plan's city by its distance in stops, either way, from the route's last city. */
const PROXIMITY_WEIGHTS = [0, 0.5, 0.25, 0.1];
const FOLLOWER_WEIGHT = 1;
/** The prior counts as this many plans, so it only decides where plans are few. */
const PRIOR_PLAN_COUNT = 10;
/** Keeps the nearest suburbs from dominating the prior. */
const BASE_TRAVEL_COST = 90;

function countFollowers(blocks: readonly PlanBlock[], graph: CityGraph, lastIndex?: number) {
  const tally = new CityTally(graph);
  const evidence = new Float64Array(graph.cities.length);
  for (const block of blocks) {
    for (let planIndex = 0; planIndex < block.planCount; planIndex++) {
      const position = lastIndex === undefined ? -1 : block.findStopIndex(planIndex, lastIndex);
      if (lastIndex !== undefined && position < 0) {
        continue;
      }
      let hasFollower = false;
      for (let stopIndex = 0; stopIndex < block.countStops(planIndex); stopIndex++) {
        const cityIndex = block.getCityIndex(planIndex, stopIndex);
        let weight = PROXIMITY_WEIGHTS[Math.abs(stopIndex - position)] ?? 0;
        if (!hasFollower && stopIndex > position && cityIndex !== lastIndex) {
          hasFollower = true;
          tally.addPlan(block.source);
          tally.addCity(cityIndex);
          weight = FOLLOWER_WEIGHT;
        }
        // Curated routes were written to cover every town, so they overstate the obscure ones.
        const trust = block.source === 'curated' ? graph.getCity(cityIndex).popularity / 100 : 1;
        evidence[cityIndex] = (evidence[cityIndex] ?? 0) + weight * trust;
      }
    }
  }
  return { tally, evidence };
}

/** A gravity model: popular cities attract, and travel repels. */
function computePrior(graph: CityGraph, route: readonly number[], cityIndex: number): number {
  const travelCost = graph.getTravelCost(route.at(-1) ?? cityIndex, cityIndex, true);
  return graph.getCity(cityIndex).popularity ** 1.5 / (BASE_TRAVEL_COST + travelCost) ** 2;
}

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

/** A blend of counts and the prior selects the cities. The percentages are counts alone. */
export function suggestNextStops(
  blocks: readonly PlanBlock[],
  graph: CityGraph,
  route: readonly number[],
): Pick<Suggestions, 'next' | 'nextBasis'> {
  const { tally, evidence } = countFollowers(blocks, graph, route.at(-1));
  const candidates = [...graph.cities.keys()]
    .filter(cityIndex => !route.includes(cityIndex))
    .map(cityIndex => ({ cityIndex, prior: computePrior(graph, route, cityIndex) }));
  const priorScale = PRIOR_PLAN_COUNT / sumBy(candidates, candidate => candidate.prior);
  const bestIndexes = candidates
    .map(({ cityIndex, prior }) => {
      const blendedCount = (evidence[cityIndex] ?? 0) + prior * priorScale;
      const score = blendedCount * computeDirectness(graph, route, cityIndex);
      return { cityIndex, score };
    })
    .sort((first, second) => second.score - first.score)
    .slice(0, NEXT_STOP_COUNT)
    .map(candidate => candidate.cityIndex);
  return { next: tally.createSuggestions(bestIndexes), nextBasis: tally.basis };
}
