import { listAnonymousEstimates, listRecommendedRoutes } from '@duru/core/api/browse';
import type { QueryOf, ResponseOf } from '@duru/core/api/endpoint';
import { Controller, Query } from '@nestjs/common';

import { Route } from '../http/route.decorator';
import { BrowseService } from './browse.service';

@Controller()
export class BrowseController {
  constructor(private readonly browse: BrowseService) {}

  @Route(listRecommendedRoutes)
  listRoutes(
    @Query({ schema: listRecommendedRoutes.query }) query: QueryOf<typeof listRecommendedRoutes>,
  ): ResponseOf<typeof listRecommendedRoutes> {
    return this.browse.listRoutes(query, query.cursor);
  }

  @Route(listAnonymousEstimates)
  listEstimates(
    @Query({ schema: listAnonymousEstimates.query }) query: QueryOf<typeof listAnonymousEstimates>,
  ): Promise<ResponseOf<typeof listAnonymousEstimates>> {
    return this.browse.listEstimates(query, query.cursor);
  }
}
