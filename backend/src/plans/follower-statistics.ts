import type { CityGraph } from './city-graph';
import { ROUTE_START } from './city-postings';
import { CityTally } from './city-tally';
import type { PlanBlock } from './plan-block';

// Integers, so that removing a block leaves no rounding error.
const FOLLOWER_WEIGHT = 20;
/** The weight of a plan's other stops, by their distance in stops from the city, either way. */
const PROXIMITY_WEIGHTS = [0, 10, 5, 2];

/** Running totals of where the plans that visit one city go next. */
export class FollowerStatistics {
  readonly tally: CityTally;
  private readonly savedWeights: Uint32Array;

  constructor(
    graph: CityGraph,
    private readonly cityIndex: number,
  ) {
    this.tally = new CityTally(graph);
    this.savedWeights = new Uint32Array(graph.cities.length);
  }

  /** The saved plans that go on to `otherIndex`, plus a fraction of those that stop near it. */
  getSavedEvidence(otherIndex: number): number {
    return (this.savedWeights[otherIndex] ?? 0) / FOLLOWER_WEIGHT;
  }

  /** A `sign` of -1 removes a block that was counted before. */
  countBlock(block: PlanBlock, sign: 1 | -1): void {
    for (const planIndex of block.postings.listPlanIndexes(this.cityIndex)) {
      this.countPlan(block, planIndex, sign * block.postings.countCopies(planIndex));
    }
  }

  private countPlan(block: PlanBlock, planIndex: number, planCount: number): void {
    const { cityIndex, tally, savedWeights } = this;
    const position = cityIndex === ROUTE_START ? -1 : block.findStopIndex(planIndex, cityIndex);
    let hasFollower = false;
    for (let stopIndex = 0; stopIndex < block.countStops(planIndex); stopIndex++) {
      const otherIndex = block.getCityIndex(planIndex, stopIndex);
      let weight = PROXIMITY_WEIGHTS[Math.abs(stopIndex - position)] ?? 0;
      if (!hasFollower && stopIndex > position && otherIndex !== cityIndex) {
        hasFollower = true;
        tally.addPlans(block.source, planCount);
        tally.addCity(otherIndex, planCount);
        weight = FOLLOWER_WEIGHT;
      }
      if (block.source === 'plan-data') {
        savedWeights[otherIndex] = (savedWeights[otherIndex] ?? 0) + weight * planCount;
      }
    }
  }
}
