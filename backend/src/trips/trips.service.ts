import type { EditContext } from '@duru/core/edits/edit-context';
import { LIMITS } from '@duru/core/limits';
import { createTripContent, type NewTrip } from '@duru/core/trip/new-trip';
import { findMember, type Trip } from '@duru/core/trip/trip';
import { Injectable } from '@nestjs/common';

import type { Caller } from '../accounts/caller';
import { Catalogue } from '../catalogue/catalogue';
import { Clock } from '../clock';
import { ApiError } from '../http/api-error';
import { presentTrip } from './present-trip';
import { TripEvents } from './trip-events';
import { TripListsRepository } from './trip-lists.repository';
import { TripRecordsRepository, type TripRecord } from './trip-records.repository';
import { TripsRepository } from './trips.repository';

@Injectable()
export class TripsService {
  constructor(
    private readonly repository: TripsRepository,
    private readonly records: TripRecordsRepository,
    private readonly lists: TripListsRepository,
    private readonly events: TripEvents,
    private readonly catalogue: Catalogue,
    private readonly clock: Clock,
  ) {}

  createEditContext(): EditContext {
    return { now: this.clock.getNow(), findCity: cityId => this.catalogue.findCity(cityId) };
  }

  readTripListBody({ accountId }: Caller): Promise<Uint8Array> {
    return this.lists.readListBody(accountId);
  }

  async assertCanOwnAnotherTrip(caller: Caller): Promise<void> {
    if ((await this.repository.countOwnedTrips(caller.accountId)) >= LIMITS.tripsPerAccount) {
      throw new ApiError('bad_request', `An account owns at most ${LIMITS.tripsPerAccount} trips`);
    }
  }

  async createTrip(caller: Caller, newTrip: NewTrip): Promise<Trip> {
    const existingRecord = newTrip.id && (await this.records.findRecord(newTrip.id));
    if (existingRecord && findMember(existingRecord, caller.accountId)) {
      return presentTrip(existingRecord, caller);
    }
    await this.assertCanOwnAnotherTrip(caller);
    const context = this.createEditContext();
    const content = createTripContent(newTrip, context);
    await this.repository.insertTrip(content, caller.accountId, context.now);
    const trip = await this.getTrip(caller, content.id);
    await this.events.publish({ type: 'created', trip, requestId: newTrip.requestId ?? null });
    return trip;
  }

  /** Also the access check for every call about a trip: it answers 404 to a non-member. */
  async getTrip(caller: Caller, tripId: string): Promise<Trip> {
    return presentTrip(await this.getRecord(caller, tripId), caller);
  }

  /** Like `getTrip`, but answers 403 to a member who is not the owner. */
  async getOwnedTrip(caller: Caller, tripId: string): Promise<Trip> {
    const trip = await this.getTrip(caller, tripId);
    if (trip.ownerId !== caller.accountId) {
      throw new ApiError('owner_only', "Only the trip's owner may make this call");
    }
    return trip;
  }

  /** Checks no membership: the caller must have checked a share link instead. */
  async findSharedTrip(tripId: string): Promise<Trip | undefined> {
    const record = await this.records.findRecord(tripId);
    return record && presentTrip(record);
  }

  async getRecord({ accountId }: Caller, tripId: string): Promise<TripRecord> {
    const record = await this.records.findRecord(tripId);
    if (record && findMember(record, accountId)) {
      return record;
    }
    const reason = await this.repository.findRevocation(accountId, tripId);
    throw new ApiError(reason ?? 'not_found', `Trip ${tripId} is not available to this account`);
  }
}
