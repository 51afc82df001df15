/** Stands for the last city of an empty route: every plan passes it before its first stop. */
export const ROUTE_START = -1;

/** An inverted index from cities to plans. Of plans with the same cities, only the first is listed. */
export class CityPostings {
  private readonly copyCounts: Uint32Array;
  /** Grouped by city. `cityOffsets` says where each city's group begins. */
  private readonly planIndexes: Uint32Array;
  private readonly cityOffsets: Uint32Array;

  /** `routes` holds each plan's city indexes. */
  constructor(routes: readonly (readonly number[])[], cityCount: number) {
    const planIndexesByRoute = new Map<string, number>();
    const planIndexesByCity: number[][] = [];
    this.copyCounts = new Uint32Array(routes.length);
    routes.forEach((route, planIndex) => {
      const routeKey = route.join();
      const firstIndex = planIndexesByRoute.get(routeKey) ?? planIndex;
      this.copyCounts[firstIndex] = this.countCopies(firstIndex) + 1;
      if (firstIndex === planIndex) {
        planIndexesByRoute.set(routeKey, planIndex);
        new Set(route).forEach(cityIndex => (planIndexesByCity[cityIndex] ??= []).push(planIndex));
      }
    });

    this.planIndexes = new Uint32Array(planIndexesByCity.flat());
    this.cityOffsets = new Uint32Array(cityCount + 1);
    for (let cityIndex = 0, offset = 0; cityIndex < cityCount; cityIndex++) {
      offset += planIndexesByCity[cityIndex]?.length ?? 0;
      this.cityOffsets[cityIndex + 1] = offset;
    }
  }

  /** How many plans the listed plan stands for, itself included. */
  countCopies(planIndex: number): number {
    return this.copyCounts[planIndex] ?? 0;
  }

  listPlanIndexes(cityIndex: number): Uint32Array {
    if (cityIndex === ROUTE_START) {
      return Uint32Array.from(this.copyCounts.keys()).filter(index => this.countCopies(index) > 0);
    }
    return this.planIndexes.subarray(this.cityOffsets[cityIndex], this.cityOffsets[cityIndex + 1]);
  }
}
