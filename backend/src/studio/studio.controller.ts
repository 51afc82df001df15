import type { BodyOf, QueryOf, ResponseOf } from '@duru/core/api/endpoint';
import { findBestOrder, listRouteLegs } from '@duru/core/api/studio';
import { Body, Controller, Query } from '@nestjs/common';

import { Catalogue } from '../catalogue/catalogue';
import { Route } from '../http/route.decorator';
import { IntercityRouter } from '../legs/intercity-router';
import { computeBestOrder, findRouteLegs } from './route-travel';

@Controller()
export class StudioController {
  constructor(
    private readonly catalogue: Catalogue,
    private readonly router: IntercityRouter,
  ) {}

  @Route(listRouteLegs)
  listRouteLegs(
    @Query({ schema: listRouteLegs.query }) { route, month }: QueryOf<typeof listRouteLegs>,
  ): ResponseOf<typeof listRouteLegs> {
    this.assertKnownCities(route);
    return { legs: findRouteLegs(this.router, route, month) };
  }

  @Route(findBestOrder)
  findBestOrder(
    @Body({ schema: findBestOrder.body }) body: BodyOf<typeof findBestOrder>,
  ): ResponseOf<typeof findBestOrder> {
    this.assertKnownCities(body.cityIds);
    return computeBestOrder(this.router, body);
  }

  private assertKnownCities(cityIds: readonly string[]): void {
    cityIds.forEach(cityId => this.catalogue.getCity(cityId));
  }
}
