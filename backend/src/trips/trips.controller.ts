import type { BodyOf, ResponseOf } from '@duru/core/api/endpoint';
import {
  createTrip,
  deleteTrip,
  getTrip,
  listDeletedTrips,
  listTrips,
  postEdits,
  restoreTrip,
} from '@duru/core/api/trips';
import { Body, Controller } from '@nestjs/common';

import { CurrentCaller, type Caller } from '../accounts/caller';
import { Route } from '../http/route.decorator';
import { TripDeletionService } from './trip-deletion.service';
import { TripEditsService } from './trip-edits.service';
import { TripId } from './trip-id.decorator';
import { TripsService } from './trips.service';

@Controller()
export class TripsController {
  constructor(
    private readonly trips: TripsService,
    private readonly edits: TripEditsService,
    private readonly deletion: TripDeletionService,
  ) {}

  @Route(listTrips)
  listTrips(@CurrentCaller() caller: Caller): Promise<ResponseOf<typeof listTrips>> {
    return this.trips.listTrips(caller);
  }

  @Route(createTrip)
  async createTrip(
    @CurrentCaller() caller: Caller,
    @Body({ schema: createTrip.body }) body: BodyOf<typeof createTrip>,
  ): Promise<ResponseOf<typeof createTrip>> {
    return { trip: await this.trips.createTrip(caller, body) };
  }

  @Route(getTrip)
  async getTrip(
    @CurrentCaller() caller: Caller,
    @TripId() tripId: string,
  ): Promise<ResponseOf<typeof getTrip>> {
    return { trip: await this.trips.getTrip(caller, tripId) };
  }

  @Route(postEdits)
  postEdits(
    @CurrentCaller() caller: Caller,
    @TripId() tripId: string,
    @Body({ schema: postEdits.body }) body: BodyOf<typeof postEdits>,
  ): Promise<ResponseOf<typeof postEdits>> {
    return this.edits.applyBatch(caller, tripId, body);
  }

  @Route(deleteTrip)
  deleteTrip(@CurrentCaller() caller: Caller, @TripId() tripId: string): Promise<void> {
    return this.deletion.deleteTrip(caller, tripId);
  }

  @Route(listDeletedTrips)
  listDeletedTrips(@CurrentCaller() caller: Caller): Promise<ResponseOf<typeof listDeletedTrips>> {
    return this.deletion.listDeletedTrips(caller);
  }

  @Route(restoreTrip)
  async restoreTrip(
    @CurrentCaller() caller: Caller,
    @TripId() tripId: string,
  ): Promise<ResponseOf<typeof restoreTrip>> {
    return { trip: await this.deletion.restoreTrip(caller, tripId) };
  }
}
