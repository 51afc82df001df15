import { getGuidebook, type TripFileQuery } from '@duru/core/api/exports';
import { Controller, Query, type StreamableFile } from '@nestjs/common';

import { CurrentCaller, type Caller } from '../accounts/caller';
import { requirePack } from '../entitlements/require-pack';
import { createAttachment } from '../http/attachment';
import { Route } from '../http/route.decorator';
import { TripId } from '../trips/trip-id.decorator';
import { TripsService } from '../trips/trips.service';
import { GuidebookService } from './guidebook.service';

@Controller()
export class GuidebookController {
  constructor(
    private readonly guidebooks: GuidebookService,
    private readonly trips: TripsService,
  ) {}

  @Route(getGuidebook)
  async getGuidebook(
    @CurrentCaller() caller: Caller,
    @TripId() tripId: string,
    @Query({ schema: getGuidebook.query }) { lang }: TripFileQuery,
  ): Promise<StreamableFile> {
    const trip = await this.trips.getTrip(caller, tripId);
    requirePack(caller, 'self');
    const pdf = await this.guidebooks.generatePdf(trip, lang);
    return createAttachment(pdf, trip.title, getGuidebook.extension);
  }
}
