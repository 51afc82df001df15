import {
  getCalendar,
  getCosts,
  getPlacesGpx,
  getPlacesKml,
  type TripFileQuery,
} from '@duru/core/api/exports';
import { Controller, Query, type StreamableFile } from '@nestjs/common';

import { CurrentCaller, type Caller } from '../accounts/caller';
import { Catalogue } from '../catalogue/catalogue';
import { createAttachment } from '../http/attachment';
import { Route } from '../http/route.decorator';
import { TripId } from '../trips/trip-id.decorator';
import { TripsService } from '../trips/trips.service';

/** Each format's library is imported on first use, to keep the server's start fast. */
@Controller()
export class ExportsController {
  constructor(
    private readonly catalogue: Catalogue,
    private readonly trips: TripsService,
  ) {}

  @Route(getCalendar)
  async getCalendar(
    @CurrentCaller() caller: Caller,
    @TripId() tripId: string,
    @Query({ schema: getCalendar.query }) { lang }: TripFileQuery,
  ): Promise<StreamableFile> {
    const trip = await this.trips.getTrip(caller, tripId);
    const { buildCalendar } = await import('./calendar');
    return createAttachment(
      buildCalendar(trip, lang, this.catalogue),
      trip.title,
      getCalendar.extension,
    );
  }

  @Route(getPlacesGpx)
  async getPlacesGpx(
    @CurrentCaller() caller: Caller,
    @TripId() tripId: string,
    @Query({ schema: getPlacesGpx.query }) { lang }: TripFileQuery,
  ): Promise<StreamableFile> {
    const trip = await this.trips.getTrip(caller, tripId);
    const { buildGpx } = await import('./places');
    return createAttachment(buildGpx(trip, lang), trip.title, getPlacesGpx.extension);
  }

  @Route(getPlacesKml)
  async getPlacesKml(
    @CurrentCaller() caller: Caller,
    @TripId() tripId: string,
    @Query({ schema: getPlacesKml.query }) { lang }: TripFileQuery,
  ): Promise<StreamableFile> {
    const trip = await this.trips.getTrip(caller, tripId);
    const { buildKml } = await import('./places');
    return createAttachment(buildKml(trip, lang), trip.title, getPlacesKml.extension);
  }

  @Route(getCosts)
  async getCosts(
    @CurrentCaller() caller: Caller,
    @TripId() tripId: string,
    @Query({ schema: getCosts.query }) { lang }: TripFileQuery,
  ): Promise<StreamableFile> {
    const trip = await this.trips.getTrip(caller, tripId);
    const { buildCostsCsv } = await import('./costs');
    return createAttachment(buildCostsCsv(trip, lang), trip.title, getCosts.extension);
  }
}
