import type { Suggestions } from '@duru/core/api/suggestions';

import type { CityGraph } from './city-graph';
import { CityTally } from './city-tally';
import type { PlanBlock } from './plan-block';

const ALSO_CHOSE_COUNT = 8;
/** With fewer plans than this, those that share one city less are counted too. */
const MIN_BASIS_PLAN_COUNT = 5;

function countSharedCities(block: PlanBlock, planIndex: number, isInRoute: Uint8Array): number {
  let sharedCount = 0;
  for (let stopIndex = 0; stopIndex < block.countStops(planIndex); stopIndex++) {
    const cityIndex = block.getCityIndex(planIndex, stopIndex);
    if (isInRoute[cityIndex] && block.findStopIndex(planIndex, cityIndex) === stopIndex) {
      sharedCount++;
    }
  }
  return sharedCount;
}

function tallyPlan(tally: CityTally, block: PlanBlock, planIndex: number): void {
  tally.addPlan(block.source);
  for (let stopIndex = 0; stopIndex < block.countStops(planIndex); stopIndex++) {
    const cityIndex = block.getCityIndex(planIndex, stopIndex);
    if (block.findStopIndex(planIndex, cityIndex) === stopIndex) {
      tally.addCity(cityIndex);
    }
  }
}

/** The other cities of the plans that share the most cities with `route`. */
export function suggestOtherCities(
  blocks: readonly PlanBlock[],
  graph: CityGraph,
  route: readonly number[],
): Pick<Suggestions, 'alsoChose' | 'alsoChoseBasis'> {
  const isInRoute = Uint8Array.from(graph.cities.keys(), index => Number(route.includes(index)));
  const scans = blocks.map(block => ({
    block,
    sharedCounts: new Uint8Array(block.planCount).map((_zero, planIndex) =>
      countSharedCities(block, planIndex, isInRoute),
    ),
  }));

  const tally = new CityTally(graph);
  let sharedCount = route.length;
  do {
    for (const { block, sharedCounts } of scans) {
      for (let planIndex = 0; planIndex < block.planCount; planIndex++) {
        if (sharedCounts[planIndex] === sharedCount) {
          tallyPlan(tally, block, planIndex);
        }
      }
    }
    sharedCount--;
  } while (sharedCount > 0 && tally.planCount < MIN_BASIS_PLAN_COUNT);

  const chosenIndexes = [...graph.cities.keys()].filter(
    cityIndex => !isInRoute[cityIndex] && tally.getCount(cityIndex) > 0,
  );
  return {
    alsoChose: tally.createSuggestions(chosenIndexes).slice(0, ALSO_CHOSE_COUNT),
    alsoChoseBasis: tally.basis,
  };
}
