import type { PlanCounts, PlanSource, Suggestion } from '@duru/core/api/suggestions';

import type { CityGraph } from './city-graph';

/** Counts a set of plans, and how many of them chose each city. */
export class CityTally {
  readonly basis: PlanCounts = { curated: 0, planData: 0 };
  private readonly counts: Uint32Array;

  constructor(private readonly graph: CityGraph) {
    this.counts = new Uint32Array(graph.cities.length);
  }

  get planCount(): number {
    return this.basis.curated + this.basis.planData;
  }

  addPlan(source: PlanSource): void {
    this.basis[source === 'curated' ? 'curated' : 'planData']++;
  }

  addCity(cityIndex: number): void {
    this.counts[cityIndex] = this.getCount(cityIndex) + 1;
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
