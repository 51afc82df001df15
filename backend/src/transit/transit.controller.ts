import type { BodyOf, ParamsOf, QueryOf, ResponseOf } from '@duru/core/api/endpoint';
import { getDirections, getTransitNetwork, listDirections } from '@duru/core/api/transit';
import { getElement } from '@duru/core/collections';
import { Body, Controller, Param, Query, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';

import { CacheableJson } from '../http/cacheable-json';
import { Route } from '../http/route.decorator';
import { toTransitMap } from './network';
import { TransitService } from './transit.service';

@Controller()
export class TransitController {
  constructor(private readonly transit: TransitService) {}

  @Route(getDirections)
  async getDirections(
    @Param({ schema: getDirections.params }) { id }: ParamsOf<typeof getDirections>,
    @Query({ schema: getDirections.query }) query: QueryOf<typeof getDirections>,
  ): Promise<ResponseOf<typeof getDirections>> {
    return getElement(await this.transit.listDirections([{ cityId: id, ...query }]), 0);
  }

  @Route(listDirections)
  async listDirections(
    @Body({ schema: listDirections.body }) { queries }: BodyOf<typeof listDirections>,
  ): Promise<ResponseOf<typeof listDirections>> {
    return { directions: await this.transit.listDirections(queries) };
  }

  @Route(getTransitNetwork)
  async getTransitNetwork(
    @Param({ schema: getTransitNetwork.params }) { id }: ParamsOf<typeof getTransitNetwork>,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const network = await this.transit.findNetwork(id);
    new CacheableJson(toTransitMap(network ?? { stations: [], patterns: [] })).send(reply);
  }
}
