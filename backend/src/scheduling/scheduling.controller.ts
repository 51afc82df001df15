import type { BodyOf, ResponseOf } from '@duru/core/api/endpoint';
import { proposeSchedule } from '@duru/core/api/scheduling';
import { createEdit } from '@duru/core/edits/edit';
import { Body, Controller } from '@nestjs/common';

import { CurrentCaller, type Caller } from '../accounts/caller';
import { requirePack } from '../entitlements/require-pack';
import { Route } from '../http/route.decorator';
import { TripId } from '../trips/trip-id.decorator';
import { TripsService } from '../trips/trips.service';
import { SchedulingService } from './scheduling.service';

@Controller()
export class SchedulingController {
  constructor(
    private readonly scheduling: SchedulingService,
    private readonly trips: TripsService,
  ) {}

  @Route(proposeSchedule)
  async proposeSchedule(
    @CurrentCaller() caller: Caller,
    @TripId() tripId: string,
    @Body({ schema: proposeSchedule.body }) body: BodyOf<typeof proposeSchedule>,
  ): Promise<ResponseOf<typeof proposeSchedule>> {
    const trip = await this.trips.getTrip(caller, tripId);
    requirePack(caller, 'ai');
    const { drafts, days, unplacedPlaceIds } = await this.scheduling.proposeSchedule(trip, body);
    return { version: trip.version, edits: drafts.map(createEdit), days, unplacedPlaceIds };
  }
}
