import { getPassAdvice, type PassAdvice } from '@duru/core/api/passes';
import { Controller } from '@nestjs/common';

import { CurrentCaller, type Caller } from '../accounts/caller';
import { requirePack } from '../entitlements/require-pack';
import { Route } from '../http/route.decorator';
import { TripId } from '../trips/trip-id.decorator';
import { TripsService } from '../trips/trips.service';
import { PassesService } from './passes.service';

@Controller()
export class PassesController {
  constructor(
    private readonly passes: PassesService,
    private readonly trips: TripsService,
  ) {}

  @Route(getPassAdvice)
  async getPassAdvice(
    @CurrentCaller() caller: Caller,
    @TripId() tripId: string,
  ): Promise<PassAdvice> {
    const trip = await this.trips.getTrip(caller, tripId);
    requirePack(caller, 'self');
    return this.passes.getAdvice(trip);
  }
}
