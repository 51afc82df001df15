import type { City } from '@duru/core/catalogue/city';
import { getElement } from '@duru/core/collections';
import { computeDistanceKm } from '@duru/core/geo/distance';

import { UnknownCityError } from '../catalogue/catalogue';
import type { IntercityRouter } from '../legs/intercity-router';

const UNREACHABLE_MIN = 3000;
/** By time alone every flight costs about the same, and routes would zigzag across the map. */
const COST_PER_KM = 0.3;
const SUMMER_MONTH = 7;

/** Numbers the catalogue's cities, and caches the cost of travelling between any two. */
export class CityGraph {
  private readonly indexesByCityId: Map<string, number>;
  private readonly yearRoundCosts: Uint16Array;
  private readonly summerCosts: Uint16Array;

  constructor(
    readonly cities: readonly City[],
    private readonly router: IntercityRouter,
  ) {
    this.indexesByCityId = new Map(cities.map((city, index) => [city.id, index]));
    this.yearRoundCosts = new Uint16Array(cities.length ** 2);
    this.summerCosts = new Uint16Array(cities.length ** 2);
  }

  hasCity(cityId: string): boolean {
    return this.indexesByCityId.has(cityId);
  }

  getIndex(cityId: string): number {
    const index = this.indexesByCityId.get(cityId);
    if (index === undefined) {
      throw new UnknownCityError(`cityId ${cityId} is not in the catalogue`);
    }
    return index;
  }

  getCity(index: number): City {
    return getElement(this.cities, index);
  }

  /** Travel minutes plus a term for distance. `isSummer` adds the seasonal ferries and buses. */
  getTravelCost(fromIndex: number, toIndex: number, isSummer = false): number {
    const costs = isSummer ? this.summerCosts : this.yearRoundCosts;
    const cachedCost = costs[fromIndex * this.cities.length + toIndex] ?? 0;
    if (cachedCost > 0 || fromIndex === toIndex) {
      return cachedCost;
    }
    const [from, to] = [this.getCity(fromIndex), this.getCity(toIndex)];
    const month = isSummer ? SUMMER_MONTH : null;
    const durationMin = this.router.findJourney(from.id, to.id, { month })?.durationMin;
    const cost = Math.ceil(
      (durationMin ?? UNREACHABLE_MIN) + COST_PER_KM * computeDistanceKm(from, to),
    );
    costs[fromIndex * this.cities.length + toIndex] = cost;
    costs[toIndex * this.cities.length + fromIndex] = cost;
    return cost;
  }
}
