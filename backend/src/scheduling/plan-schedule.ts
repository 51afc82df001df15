import type { ScheduleRequest } from '@duru/core/api/scheduling';
import { getElement, groupBy } from '@duru/core/collections';
import type { ScheduleItem } from '@duru/core/trip/schedule-item';
import type { TripContent } from '@duru/core/trip/trip';

import type { TransitNetwork } from '../transit/network';
import { listMealBreaks } from './activities/meal-breaks';
import { listVisits } from './activities/visits';
import type { CityTask, DayPlan } from './city/city-task';
import { listAppointments } from './days/appointments';
import { createDayFrame, getMaxLoadMin, type DayFrame } from './days/day-frame';
import { assignDayTrips } from './days/day-trips';
import { listSegmentItems, listSegments } from './days/segments';
import { getItemRole } from './items/item-roles';
import { mergeSchedule } from './items/merge-schedule';
import { createPlannedItems } from './items/planned-items';
import { PlacePool } from './places/place-pool';
import {
  createPlanningContext,
  type PlanningContext,
  type PlanningSources,
} from './planning-context';

export interface SchedulerDependencies extends PlanningSources {
  findNetwork: (cityId: string) => Promise<TransitNetwork | null>;
  /** The CPU-bound step, which the server runs in a worker thread. */
  planCities: (tasks: CityTask[]) => Promise<(DayPlan | null)[][]>;
}

export interface SchedulePlan {
  /** The whole target schedule, including the days that were not planned. */
  schedule: ScheduleItem[];
  /** Kept or included places that are closed, or do not fit, on the requested days. */
  unplacedPlaceIds: string[];
}

function createCityTask(
  context: PlanningContext,
  cityId: string,
  frames: DayFrame[],
  pool: PlacePool,
) {
  return {
    days: frames.map(frame => ({
      base: frame.base,
      hours: frame.hours,
      maxLoadMin: getMaxLoadMin(context, frame),
      isDayTrip: frame.dayTripMin !== null,
      appointments: listAppointments(context, frame),
    })),
    activities: [
      ...listVisits(context, cityId, frames, pool),
      ...listMealBreaks(frames, context.catalogue.listPlaces(cityId)),
    ].filter(activity => activity.windowsByDay.some(windows => windows.length > 0)),
    hasLessWalking: context.hasLessWalking,
  };
}

function listUnplacedPlaceIds(
  context: PlanningContext,
  frames: DayFrame[],
  schedule: ScheduleItem[],
) {
  const listItems = (trip: TripContent) => frames.flatMap(frame => listSegmentItems(trip, frame));
  const keptPlaceIds = listItems(context.trip)
    .filter(item => getItemRole(context, item) === 'kept')
    .flatMap(item => item.placeId ?? []);
  const timedItems = listItems({ ...context.trip, schedule }).filter(item => item.startTime);
  return [...new Set([...context.includePlaceIds, ...keptPlaceIds])].filter(
    placeId => !timedItems.some(item => item.placeId === placeId),
  );
}

/** Plans the requested days of `trip`. The same arguments give the same plan. */
export async function planSchedule(
  { findNetwork, planCities, ...sources }: SchedulerDependencies,
  trip: TripContent,
  request: ScheduleRequest,
): Promise<SchedulePlan> {
  const context = createPlanningContext(sources, trip, request.preferences);
  const stayFrames = listSegments(trip, request).map(segment => createDayFrame(context, segment));
  const pool = new PlacePool(context, stayFrames);
  const framesByCityId = groupBy(assignDayTrips(context, stayFrames, pool), ({ city }) => city.id);

  const tasks = await Promise.all(
    [...framesByCityId].map(async ([cityId, frames]) => ({
      network: await findNetwork(cityId),
      ...createCityTask(context, cityId, frames, pool),
    })),
  );
  const plansByCity = await planCities(tasks);

  const plannedItems = [...framesByCityId.values()].flatMap((frames, cityIndex) =>
    frames.flatMap((frame, frameIndex) => {
      const plan = plansByCity[cityIndex]?.[frameIndex];
      const { activities } = getElement(tasks, cityIndex);
      return plan ? createPlannedItems(context, frame, plan, activities) : [];
    }),
  );
  const schedule = mergeSchedule(context, stayFrames, plannedItems);
  return { schedule, unplacedPlaceIds: listUnplacedPlaceIds(context, stayFrames, schedule) };
}
