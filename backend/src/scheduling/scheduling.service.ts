import type { DayTravelChange, ScheduleRequest } from '@duru/core/api/scheduling';
import { diffSchedule } from '@duru/core/edits/diff';
import type { EditDraft } from '@duru/core/edits/edit';
import { countNights } from '@duru/core/trip/stop';
import type { TripContent } from '@duru/core/trip/trip';
import { Injectable } from '@nestjs/common';

import { Catalogue } from '../catalogue/catalogue';
import { ApiError } from '../http/api-error';
import { IntercityRouter } from '../legs/intercity-router';
import { TransitService } from '../transit/transit.service';
import { WorkerPool } from '../workers/worker-pool';
import { listSegments } from './days/segments';
import { planSchedule, type SchedulePlan, type SchedulerDependencies } from './plan-schedule';
import { measureTravelMinutes } from './travel-minutes';

interface ScheduleProposal extends SchedulePlan {
  /** The edits that turn the trip's schedule into `schedule`. */
  drafts: EditDraft[];
  days: DayTravelChange[];
}

/** Works on any trip content, saved or hypothetical. Callers check access and the pack. */
@Injectable()
export class SchedulingService {
  private readonly dependencies: SchedulerDependencies;

  constructor(
    private readonly catalogue: Catalogue,
    intercityRouter: IntercityRouter,
    transit: TransitService,
    workers: WorkerPool,
  ) {
    this.dependencies = {
      catalogue,
      intercityRouter,
      findNetwork: cityId => transit.findNetwork(cityId),
      planCities: tasks => workers.runTask('scheduling', tasks),
    };
  }

  /** @throws ApiError when `request` names a day, stop or place that does not exist. */
  async planSchedule(trip: TripContent, request: ScheduleRequest): Promise<SchedulePlan> {
    this.validateRequest(trip, request);
    return planSchedule(this.dependencies, trip, request);
  }

  /** A plan with its edits and its effect on travel time. */
  async proposeSchedule(trip: TripContent, request: ScheduleRequest): Promise<ScheduleProposal> {
    const plan = await this.planSchedule(trip, request);
    const days = listSegments(trip, request).map(({ day }) => day);
    return {
      ...plan,
      drafts: diffSchedule(trip.schedule, plan.schedule),
      days: await this.compareTravelMinutes(trip, { ...trip, schedule: plan.schedule }, days),
    };
  }

  async compareTravelMinutes(
    before: TripContent,
    after: TripContent,
    days: number[],
  ): Promise<DayTravelChange[]> {
    const minutesBefore = await measureTravelMinutes(this.dependencies, before, days);
    const minutesAfter = await measureTravelMinutes(this.dependencies, after, days);
    return [...minutesAfter].map(([day, travelMinAfter]) => ({
      day,
      travelMinBefore: minutesBefore.get(day) ?? 0,
      travelMinAfter,
    }));
  }

  private validateRequest(trip: TripContent, request: ScheduleRequest): void {
    const dayCount = countNights(trip.stops) + 1;
    const unknownDay = request.days?.find(day => day > dayCount);
    if (unknownDay) {
      throw new ApiError('bad_request', `day ${unknownDay} exceeds the trip's ${dayCount} days`);
    }
    if (listSegments(trip, request).length === 0) {
      throw new ApiError(
        'bad_request',
        `stopId ${request.stopId} is on none of the requested days`,
      );
    }
    const unknownId = request.preferences?.includePlaceIds?.find(
      id => !this.catalogue.findPlace(id),
    );
    if (unknownId) {
      throw new ApiError('bad_request', `includePlaceIds: ${unknownId} is not in the catalogue`);
    }
  }
}
