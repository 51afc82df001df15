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
import { Body, Controller, Header } from '@nestjs/common';

import { CurrentCaller, type Caller } from '../accounts/caller';
import { JSON_CONTENT_TYPE } from '../http/cacheable-json';
import { Route } from '../http/route.decorator';
import { serializeTripResponse } from './present-trip';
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
  @Header('content-type', JSON_CONTENT_TYPE)
  listTrips(@CurrentCaller() caller: Caller): Promise<Uint8Array> {
    return this.trips.readTripListBody(caller);
  }

  @Route(createTrip)
  async createTrip(
    @CurrentCaller() caller: Caller,
    @Body({ schema: createTrip.body }) body: BodyOf<typeof createTrip>,
  ): Promise<ResponseOf<typeof createTrip>> {
    return { trip: await this.trips.createTrip(caller, body) };
  }

  @Route(getTrip)
  @Header('content-type', JSON_CONTENT_TYPE)
  async getTrip(@CurrentCaller() caller: Caller, @TripId() tripId: string): Promise<Buffer> {
    return serializeTripResponse(await this.trips.getRecord(caller, tripId), caller);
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
