import type { PlanSource } from '@duru/core/api/suggestions';
import { seasonSchema, type Season } from '@duru/core/time/dates';
import { countNights } from '@duru/core/trip/stop';
import { tripTypeSchema, type TripType } from '@duru/core/trip/trip';

import type { CityGraph } from './city-graph';
import { CityPostings } from './city-postings';
import type { Plan } from './plan';

const SEASONS = [null, ...seasonSchema.options];
const TRIP_TYPES = [null, ...tripTypeSchema.options];

/** Immutable plans in typed arrays: 12 bytes a plan and 7 a stop, postings included. */
export class PlanBlock {
  readonly planCount: number;
  private readonly stopOffsets: Uint32Array;
  readonly cityIndexes: Uint16Array;
  readonly nights: Uint8Array;
  readonly totalNights: Uint16Array;
  private readonly seasons: Uint8Array;
  private readonly tripTypes: Uint8Array;
  readonly postings: CityPostings;

  /** A plan with a city that has left the catalogue is skipped. */
  constructor(
    readonly source: PlanSource,
    allPlans: readonly Plan[],
    graph: CityGraph,
  ) {
    const plans = allPlans.filter(plan => plan.stops.every(stop => graph.hasCity(stop.cityId)));
    const stops = plans.flatMap(plan => plan.stops);
    const routes = plans.map(plan => plan.stops.map(stop => graph.getIndex(stop.cityId)));
    this.planCount = plans.length;
    this.postings = new CityPostings(routes, graph.cities.length);
    this.cityIndexes = new Uint16Array(routes.flat());
    this.nights = new Uint8Array(stops.map(stop => stop.nights));
    this.totalNights = new Uint16Array(plans.map(plan => countNights(plan.stops)));
    this.seasons = new Uint8Array(plans.map(plan => SEASONS.indexOf(plan.season)));
    this.tripTypes = new Uint8Array(plans.map(plan => TRIP_TYPES.indexOf(plan.tripType)));
    this.stopOffsets = new Uint32Array(plans.length + 1);
    plans.forEach((plan, planIndex) => {
      this.stopOffsets[planIndex + 1] = this.getOffset(planIndex) + plan.stops.length;
    });
  }

  countStops(planIndex: number): number {
    return this.getOffset(planIndex + 1) - this.getOffset(planIndex);
  }

  getCityIndex(planIndex: number, stopIndex: number): number {
    return this.cityIndexes[this.getOffset(planIndex) + stopIndex] ?? 0;
  }

  /** The index of the plan's first stop in the city, or -1. */
  findStopIndex(planIndex: number, cityIndex: number): number {
    const offset = this.getOffset(planIndex);
    const stopCount = this.getOffset(planIndex + 1) - offset;
    for (let stopIndex = 0; stopIndex < stopCount; stopIndex++) {
      if (this.cityIndexes[offset + stopIndex] === cityIndex) {
        return stopIndex;
      }
    }
    return -1;
  }

  getSeason(planIndex: number): Season | null {
    return SEASONS[this.seasons[planIndex] ?? 0] ?? null;
  }

  getTripType(planIndex: number): TripType | null {
    return TRIP_TYPES[this.tripTypes[planIndex] ?? 0] ?? null;
  }

  /** Where the plan's stops begin in `cityIndexes` and `nights`. */
  getOffset(planIndex: number): number {
    return this.stopOffsets[planIndex] ?? 0;
  }
}
