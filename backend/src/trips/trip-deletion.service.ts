import type { ResponseOf } from '@duru/core/api/endpoint';
import { TRIP_RESTORE_DAYS, type listDeletedTrips } from '@duru/core/api/trips';
import { MILLISECONDS_PER_DAY } from '@duru/core/time/dates';
import type { Trip } from '@duru/core/trip/trip';
import { Injectable } from '@nestjs/common';

import type { Caller } from '../accounts/caller';
import { Clock } from '../clock';
import { TripEvents } from './trip-events';
import { TripsRepository } from './trips.repository';
import { TripsService } from './trips.service';

@Injectable()
export class TripDeletionService {
  constructor(
    private readonly trips: TripsService,
    private readonly repository: TripsRepository,
    private readonly events: TripEvents,
    private readonly clock: Clock,
  ) {}

  async deleteTrip(caller: Caller, tripId: string): Promise<void> {
    const trip = await this.trips.getOwnedTrip(caller, tripId);
    await this.purgeExpiredTrips();
    await this.repository.markDeleted(tripId, this.clock.getNow());
    await this.events.publish({ type: 'deleted', trip });
  }

  async listDeletedTrips({ accountId }: Caller): Promise<ResponseOf<typeof listDeletedTrips>> {
    await this.purgeExpiredTrips();
    return { trips: await this.repository.listDeletedSummaries(accountId) };
  }

  async restoreTrip(caller: Caller, tripId: string): Promise<Trip> {
    await this.purgeExpiredTrips();
    await this.trips.assertCanOwnAnotherTrip(caller);
    await this.repository.restoreTrip(tripId, caller.accountId, this.clock.getNow());
    const trip = await this.trips.getOwnedTrip(caller, tripId);
    await this.events.publish({ type: 'restored', trip });
    return trip;
  }

  private purgeExpiredTrips(): Promise<void> {
    const cutoff = this.clock.getNow().getTime() - TRIP_RESTORE_DAYS * MILLISECONDS_PER_DAY;
    return this.repository.purgeDeletedBefore(new Date(cutoff));
  }
}
