import type { Suggestions } from '@duru/core/api/suggestions';
import { sumBy } from '@duru/core/collections';

import type { CityGraph } from './city-graph';
import { CityTally } from './city-tally';
import { computeNextStopWeight } from './next-stop-model';
import type { PlanBlock } from './plan-block';

const NEXT_STOP_COUNT = 5;
/** The weight of a plan's city by its distance in stops, either way, from the route's last city. */
const PROXIMITY_WEIGHTS = [0, 0.5, 0.25, 0.1];
const FOLLOWER_WEIGHT = 1;
/** The model counts as this many saved plans, so real choices take over as they accumulate. */
const MODEL_PLAN_COUNT = 20;

function countFollowers(blocks: readonly PlanBlock[], graph: CityGraph, lastIndex?: number) {
  const tally = new CityTally(graph);
  const curatedEvidence = new Float64Array(graph.cities.length);
  const savedEvidence = new Float64Array(graph.cities.length);
  for (const block of blocks) {
    const evidence = block.source === 'curated' ? curatedEvidence : savedEvidence;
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
        evidence[cityIndex] = (evidence[cityIndex] ?? 0) + weight;
      }
    }
  }
  return { tally, curatedEvidence, savedEvidence };
}

/** A blend of the model and the saved plans selects the cities. The percentages are counts alone. */
export function suggestNextStops(
  blocks: readonly PlanBlock[],
  graph: CityGraph,
  route: readonly number[],
): Pick<Suggestions, 'next' | 'nextBasis'> {
  const { tally, curatedEvidence, savedEvidence } = countFollowers(blocks, graph, route.at(-1));
  const candidates = [...curatedEvidence]
    .map((evidence, cityIndex) => ({
      cityIndex,
      weight: computeNextStopWeight(graph, route, cityIndex, evidence),
    }))
    .filter(({ weight }) => weight > 0);
  const modelScale = MODEL_PLAN_COUNT / sumBy(candidates, ({ weight }) => weight);
  const bestIndexes = candidates
    .map(({ cityIndex, weight }) => ({
      cityIndex,
      score: (savedEvidence[cityIndex] ?? 0) + weight * modelScale,
    }))
    .sort((first, second) => second.score - first.score)
    .slice(0, NEXT_STOP_COUNT)
    .map(candidate => candidate.cityIndex);
  return { next: tally.createSuggestions(bestIndexes), nextBasis: tally.basis };
}
