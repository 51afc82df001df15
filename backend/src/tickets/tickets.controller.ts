import type { ParamsOf, QueryOf, ResponseOf } from '@duru/core/api/endpoint';
import { getTicketAdvice, listTickets } from '@duru/core/api/tickets';
import { Controller, Param, Query, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';

import { CurrentCaller, type Caller } from '../accounts/caller';
import { Catalogue } from '../catalogue/catalogue';
import { requirePack } from '../entitlements/require-pack';
import { CacheableJson } from '../http/cacheable-json';
import { Route } from '../http/route.decorator';
import { TripId } from '../trips/trip-id.decorator';
import { TripsService } from '../trips/trips.service';
import { TicketsService } from './tickets.service';

@Controller()
export class TicketsController {
  constructor(
    private readonly catalogue: Catalogue,
    private readonly tickets: TicketsService,
    private readonly trips: TripsService,
  ) {}

  @Route(listTickets)
  listTickets(
    @Param({ schema: listTickets.params }) { id }: ParamsOf<typeof listTickets>,
    @Res() reply: FastifyReply,
  ): void {
    const city = this.catalogue.getCity(id);
    new CacheableJson({ tickets: this.catalogue.listTickets(city.id) }).send(reply);
  }

  @Route(getTicketAdvice)
  async getTicketAdvice(
    @CurrentCaller() caller: Caller,
    @TripId() tripId: string,
    @Query({ schema: getTicketAdvice.query }) { ridesPerDay }: QueryOf<typeof getTicketAdvice>,
  ): Promise<ResponseOf<typeof getTicketAdvice>> {
    const trip = await this.trips.getTrip(caller, tripId);
    requirePack(caller, 'self');
    return this.tickets.getAdvice(trip, ridesPerDay);
  }
}
