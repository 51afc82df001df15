import type { PlanCounts, PlanSource, Suggestion } from '@duru/core/api/suggestions';

import type { CityGraph } from './city-graph';
import type { PlanBlock } from './plan-block';

/** Counts a set of plans, and how many of them chose each city. A negative count subtracts. */
export class CityTally {
  private readonly basis: PlanCounts = { curated: 0, planData: 0 };
  private readonly counts: Uint32Array;

  constructor(private readonly graph: CityGraph) {
    this.counts = new Uint32Array(graph.cities.length);
  }

  get planCount(): number {
    return this.basis.curated + this.basis.planData;
  }

  getBasis(): PlanCounts {
    return { ...this.basis };
  }

  addPlans(source: PlanSource, planCount: number): void {
    this.basis[source === 'curated' ? 'curated' : 'planData'] += planCount;
  }

  addCity(cityIndex: number, planCount: number): void {
    this.counts[cityIndex] = this.getCount(cityIndex) + planCount;
  }

  /** Adds `planCount` copies of the plan, with each of its cities once. */
  addWholePlan(block: PlanBlock, planIndex: number, planCount: number): void {
    this.addPlans(block.source, planCount);
    const stopCount = block.countStops(planIndex);
    for (let stopIndex = 0; stopIndex < stopCount; stopIndex++) {
      const cityIndex = block.getCityIndex(planIndex, stopIndex);
      if (block.findStopIndex(planIndex, cityIndex) === stopIndex) {
        this.addCity(cityIndex, planCount);
      }
    }
  }

  getCount(cityIndex: number): number {
    return this.counts[cityIndex] ?? 0;
  }

  /** Most chosen first; ties keep the order of `cityIndexes`. */
  createSuggestions(cityIndexes: readonly number[]): Suggestion[] {
    return cityIndexes
      .map(cityIndex => {
        const planCount = this.getCount(cityIndex);
        const percent = planCount && Math.max(1, Math.round((100 * planCount) / this.planCount));
        return { cityId: this.graph.getCity(cityIndex).id, percent, planCount };
      })
      .sort((first, second) => second.planCount - first.planCount);
  }
}
