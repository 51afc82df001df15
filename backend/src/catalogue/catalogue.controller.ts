import { listCities, listPlaces } from '@duru/core/api/catalogue';
import type { ParamsOf } from '@duru/core/api/endpoint';
import { Controller, Param, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';

import { CacheableJson } from '../http/cacheable-json';
import { Route } from '../http/route.decorator';
import { Catalogue } from './catalogue';

@Controller()
export class CatalogueController {
  private readonly citiesResponse: CacheableJson;

  constructor(private readonly catalogue: Catalogue) {
    this.citiesResponse = new CacheableJson({ cities: catalogue.tables.cities });
  }

  @Route(listCities)
  listCities(@Res() reply: FastifyReply): void {
    this.citiesResponse.send(reply);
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
