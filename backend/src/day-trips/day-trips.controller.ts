import { listDayTrips } from '@duru/core/api/day-trips';
import type { ParamsOf, ResponseOf } from '@duru/core/api/endpoint';
import { Controller, Param } from '@nestjs/common';

import { Catalogue } from '../catalogue/catalogue';
import { Route } from '../http/route.decorator';
import { IntercityRouter } from '../legs/intercity-router';
import { findDayTrips } from './find-day-trips';

@Controller()
export class DayTripsController {
  constructor(
    private readonly catalogue: Catalogue,
    private readonly router: IntercityRouter,
  ) {}

  @Route(listDayTrips)
  listDayTrips(
    @Param({ schema: listDayTrips.params }) { id }: ParamsOf<typeof listDayTrips>,
  ): ResponseOf<typeof listDayTrips> {
    const city = this.catalogue.getCity(id);
    return { dayTrips: findDayTrips(city.id, this.catalogue.tables.cities, this.router) };
  }
}
