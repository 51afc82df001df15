import { createHash } from 'node:crypto';

import type { TripContent } from '@duru/core/trip/trip';
import { Injectable, type OnModuleInit } from '@nestjs/common';

import { Database } from '../database/database';
import { TripEvents, type TripEvent } from '../trips/trip-events';
import type { Plan } from './plan';
import { PlansRepository } from './plans.repository';

function serializePlan({ stops, season, tripType }: TripContent): string {
  return JSON.stringify([season, tripType, stops.map(stop => [stop.cityId, stop.nights])]);
}

function changesPlan(event: TripEvent): boolean {
  return (
    event.type !== 'edited' || serializePlan(event.trip) !== serializePlan(event.previousContent)
  );
}

function createNaturalKey(accountId: string, { stops }: Plan): string {
  const cityIds = stops.map(stop => stop.cityId);
  return createHash('sha256')
    .update([accountId, ...cityIds].join())
    .digest('base64url');
}

/** Keeps an account's plans equal to the distinct routes of the trips that it owns now. */
@Injectable()
export class PlanRecorder implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly repository: PlansRepository,
    private readonly events: TripEvents,
  ) {}

  onModuleInit(): void {
    this.events.subscribe(async event => {
      if (changesPlan(event)) {
        await this.recordPlans(event.trip.ownerId);
      }
    });
  }

  recordPlans(accountId: string): Promise<void> {
    return this.database.runTransaction(async transaction => {
      const routes = await this.repository.lockOwnedRoutes(transaction, accountId);
      const plans = routes.map(plan => ({
        ...plan,
        naturalKey: createNaturalKey(accountId, plan),
      }));
      const keys = plans.map(plan => plan.naturalKey);
      await this.repository.deleteOtherPlans(transaction, accountId, keys);
      await this.repository.upsertPlans(transaction, accountId, plans);
    });
  }
}
