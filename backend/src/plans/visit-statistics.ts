import { maxBy } from '@duru/core/collections';

import type { CityGraph } from './city-graph';
import { ROUTE_START } from './city-postings';
import { CityTally } from './city-tally';
import type { PlanBlock } from './plan-block';

/** Running totals of the cities of the plans that visit all of `cityIndexes`. */
export class VisitStatistics {
  readonly tally: CityTally;

  constructor(
    graph: CityGraph,
    private readonly cityIndexes: readonly number[],
  ) {
    this.tally = new CityTally(graph);
  }

  /** A `sign` of -1 removes a block that was counted before. */
  countBlock(block: PlanBlock, sign: 1 | -1): void {
    const { cityIndexes, tally } = this;
    const { postings } = block;
    const rarestIndex =
      cityIndexes.length > 0
        ? maxBy(cityIndexes, cityIndex => -postings.listPlanIndexes(cityIndex).length)
        : ROUTE_START;
    for (const planIndex of postings.listPlanIndexes(rarestIndex)) {
      if (cityIndexes.every(cityIndex => block.findStopIndex(planIndex, cityIndex) >= 0)) {
        tally.addWholePlan(block, planIndex, sign * postings.countCopies(planIndex));
      }
    }
  }
}
