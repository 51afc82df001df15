import { listCities, listPlaces } from '@duru/core/api/catalogue';
import type { ParamsOf } from '@duru/core/api/endpoint';
import { Controller, Param, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';

import { CacheableJson } from '../http/cacheable-json';
import { Route } from '../http/route.decorator';
import { TransitService } from '../transit/transit.service';
import { Catalogue } from './catalogue';

@Controller()
export class CatalogueController {
  private citiesCache: { key: string; response: CacheableJson } | undefined;

  constructor(
    private readonly catalogue: Catalogue,
    private readonly transit: TransitService,
  ) {}

  @Route(listCities)
  async listCities(@Res() reply: FastifyReply): Promise<void> {
    const importedCityIds = await this.transit.listImportedCityIds();
    const key = importedCityIds.join();
    if (this.citiesCache?.key !== key) {
      const cities = this.catalogue.tables.cities.map(city =>
        importedCityIds.includes(city.id) ? { ...city, hasTransit: true } : city,
      );
      this.citiesCache = { key, response: new CacheableJson({ cities }) };
    }
    this.citiesCache.response.send(reply);
  }

  @Route(listPlaces)
  listPlaces(
    @Param({ schema: listPlaces.params }) { id }: ParamsOf<typeof listPlaces>,
    @Res() reply: FastifyReply,
  ): void {
    const city = this.catalogue.getCity(id);
    new CacheableJson({ places: this.catalogue.listPlaces(city.id) }).send(reply);
  }
}
