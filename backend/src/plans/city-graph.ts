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
  private readonly cityIds: string[];
  /** By origin, then destination. An origin's row is filled on first use. */
  private readonly yearRoundCosts: (Uint16Array | null)[];
  private readonly summerCosts: (Uint16Array | null)[];

  constructor(
    readonly cities: readonly City[],
    private readonly router: IntercityRouter,
  ) {
    this.indexesByCityId = new Map(cities.map((city, index) => [city.id, index]));
    this.cityIds = cities.map(city => city.id);
    this.yearRoundCosts = cities.map(() => null);
    this.summerCosts = cities.map(() => null);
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
    const rows = isSummer ? this.summerCosts : this.yearRoundCosts;
    const row = (rows[fromIndex] ??= this.computeCostRow(this.getCity(fromIndex), isSummer));
    return row[toIndex] ?? 0;
  }

  private computeCostRow(from: City, isSummer: boolean): Uint16Array {
    const month = isSummer ? SUMMER_MONTH : null;
    const costs = this.router
      .listDurationsMin(from.id, this.cityIds, month)
      .map((durationMin, toIndex) => {
        const distanceKm = computeDistanceKm(from, this.getCity(toIndex));
        return Math.ceil(Math.min(durationMin, UNREACHABLE_MIN) + COST_PER_KM * distanceKm);
      });
    return new Uint16Array(costs);
  }
}
