import type { Conditions } from '@duru/core/requests/conditions';
import { findArea } from '@duru/core/requests/areas';
import { getTravelMonth } from '@duru/core/requests/travel-month';
import { DEFAULT_TRAVELLERS } from '@duru/core/trip/new-trip';
import { Injectable } from '@nestjs/common';

import { Catalogue } from '../catalogue/catalogue';
import { TypicalTotalsService } from '../estimates/typical-totals.service';
import { FlightTimetable } from '../flights/flight-timetable';
import { ApiError } from '../http/api-error';
import { IntercityRouter } from '../legs/intercity-router';
import { CityGraph } from '../plans/city-graph';
import { PlanIndex } from '../plans/plan-index';
import { createGeography, type Geography } from './geography';
import { RouteMatcher, type Match } from './route-matcher';
import { listNamedCityIds } from './scope';

/** Prices a request that names no time of year. */
const SHOULDER_MONTH = 4;

@Injectable()
export class MatchingService {
  /** Built on first use, to keep it out of the server's start-up time. */
  private geography: Geography | undefined;

  constructor(
    private readonly catalogue: Catalogue,
    private readonly graph: CityGraph,
    private readonly timetable: FlightTimetable,
    private readonly router: IntercityRouter,
    private readonly planIndex: PlanIndex,
    private readonly typicalTotals: TypicalTotalsService,
  ) {}

  async matchRoutes(conditions: Conditions): Promise<Match> {
    this.validatePlaces(conditions);
    const [blocks, computeTotal] = await Promise.all([
      this.planIndex.listBlocks(),
      this.typicalTotals.createCalculator(),
    ]);
    const pricing = {
      month: getTravelMonth(conditions) ?? SHOULDER_MONTH,
      travellers: conditions.travellers ?? DEFAULT_TRAVELLERS,
      tripType: conditions.tripType,
    };
    this.geography ??= createGeography(this.graph, this.timetable);
    const matcher = new RouteMatcher(
      this.geography,
      this.router,
      stops => computeTotal({ stops, ...pricing }).totalKrw,
    );
    return matcher.matchRoutes(conditions, blocks);
  }

  private validatePlaces(conditions: Conditions): void {
    const unknownIds = [
      ...conditions.countries.filter(code => !this.catalogue.findCountry(code)),
      ...conditions.areas.filter(areaId => !findArea(areaId)),
      ...listNamedCityIds(conditions).filter(cityId => !this.catalogue.findCity(cityId)),
    ];
    if (unknownIds.length > 0) {
      const message = `conditions name places that are not in the catalogue: ${unknownIds.join(', ')}`;
      throw new ApiError('bad_request', message);
    }
  }
}
