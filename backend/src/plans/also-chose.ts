import type { Suggestions } from '@duru/core/api/suggestions';

import { CityTally } from './city-tally';
import type { PlanBlock } from './plan-block';
import type { PlanSet } from './plan-set';

const ALSO_CHOSE_COUNT = 8;
/** With fewer plans than this, those that share one city less are counted too. */
const MIN_BASIS_PLAN_COUNT = 5;

/** Writes to `sharedCounts` how many of `cityIndexes` each plan visits, and returns the maximum. */
function countSharedCities(
  block: PlanBlock,
  cityIndexes: readonly number[],
  sharedCounts: Uint8Array,
): number {
  let maxSharedCount = 0;
  for (const cityIndex of cityIndexes) {
    const planIndexes = block.postings.listPlanIndexes(cityIndex);
    for (let position = 0; position < planIndexes.length; position++) {
      const planIndex = planIndexes[position] ?? 0;
      const sharedCount = (sharedCounts[planIndex] ?? 0) + 1;
      sharedCounts[planIndex] = sharedCount;
      maxSharedCount = Math.max(maxSharedCount, sharedCount);
    }
  }
  return maxSharedCount;
}

function tallyClosestPlans(plans: PlanSet, cityIndexes: readonly number[]): CityTally {
  const overlaps = plans.listBlocks().map(block => {
    // A small Buffer comes from a pool, which is cheaper than a typed array for each shard.
    const sharedCounts = Buffer.allocUnsafe(block.planCount).fill(0);
    const maxSharedCount = countSharedCities(block, cityIndexes, sharedCounts);
    return { block, sharedCounts, maxSharedCount };
  });
  const tally = new CityTally(plans.graph);
  let sharedCount = Math.max(...overlaps.map(overlap => overlap.maxSharedCount));
  while (sharedCount > 0 && tally.planCount < MIN_BASIS_PLAN_COUNT) {
    for (const { block, sharedCounts } of overlaps.filter(
      overlap => overlap.maxSharedCount >= sharedCount,
    )) {
      for (let planIndex = 0; planIndex < block.planCount; planIndex++) {
        if (sharedCounts[planIndex] === sharedCount) {
          tally.addWholePlan(block, planIndex, block.postings.countCopies(planIndex));
        }
      }
    }
    sharedCount--;
  }
  return tally;
}

/** The other cities of the plans that share the most cities with `route`. */
export function suggestOtherCities(
  plans: PlanSet,
  route: readonly number[],
): Pick<Suggestions, 'alsoChose' | 'alsoChoseBasis'> {
  const cityIndexes = [...new Set(route)];
  const exactTally = plans.getVisits(cityIndexes).tally;
  const tally =
    exactTally.planCount >= MIN_BASIS_PLAN_COUNT
      ? exactTally
      : tallyClosestPlans(plans, cityIndexes);
  const chosenIndexes = [...plans.graph.cities.keys()].filter(
    cityIndex => tally.getCount(cityIndex) > 0 && !route.includes(cityIndex),
  );
  return {
    alsoChose: tally.createSuggestions(chosenIndexes).slice(0, ALSO_CHOSE_COUNT),
    alsoChoseBasis: tally.getBasis(),
  };
}
