import {
  BROWSE_PAGE_SIZE,
  type AnonymousEstimate,
  type BrowseFilters,
} from '@duru/core/api/browse';
import { getElement } from '@duru/core/collections';
import type { Estimate } from '@duru/core/estimate/estimate';
import { computeEstimateTotal } from '@duru/core/estimate/total';
import { getMonth, getSeason } from '@duru/core/time/dates';
import { Injectable } from '@nestjs/common';

import { Catalogue } from '../catalogue/catalogue';
import type { CuratedRoute } from '../catalogue/travel-rows';
import { BrowseRepository } from './browse.repository';
import { rankRoutes } from './rank-routes';

function anonymizeEstimate(estimate: Estimate): AnonymousEstimate {
  const month = getMonth(estimate.startDate);
  return {
    stops: estimate.stops.map(({ cityId, nights }) => ({ cityId, nights })),
    season: getSeason(month),
    tripType: estimate.tripType,
    month,
    travellers: estimate.travellers,
    total: computeEstimateTotal(estimate),
  };
}

@Injectable()
export class BrowseService {
  private readonly rankedRoutesByFilters = new Map<string, CuratedRoute[]>();

  constructor(
    private readonly catalogue: Catalogue,
    private readonly repository: BrowseRepository,
  ) {}

  listRoutes(filters: BrowseFilters, startIndex = 0) {
    const routes = this.getRankedRoutes(filters);
    const endIndex = startIndex + BROWSE_PAGE_SIZE;
    return {
      items: routes.slice(startIndex, endIndex),
      nextCursor: endIndex < routes.length ? endIndex : null,
    };
  }

  async listEstimates(filters: BrowseFilters, cursor?: number) {
    // The extra row shows whether another page follows.
    const rows = await this.repository.listEstimates(filters, BROWSE_PAGE_SIZE + 1, cursor);
    const pageRows = rows.slice(0, BROWSE_PAGE_SIZE);
    return {
      items: pageRows.map(row => anonymizeEstimate(row.content)),
      nextCursor: rows.length > pageRows.length ? getElement(pageRows, -1).sequenceNumber : null,
    };
  }

  private getRankedRoutes({ season, tripType }: BrowseFilters): CuratedRoute[] {
    const key = `${season}/${tripType}`;
    let routes = this.rankedRoutesByFilters.get(key);
    if (!routes) {
      const matchingRoutes = this.catalogue.tables.routes.filter(
        route => (!season || route.season === season) && (!tripType || route.tripType === tripType),
      );
      routes = rankRoutes(matchingRoutes, cityId => this.catalogue.getCity(cityId).popularity);
      this.rankedRoutesByFilters.set(key, routes);
    }
    return routes;
  }
}
