import type { Pace, SchedulePreferences } from '@duru/core/api/scheduling';
import { parseClockTime } from '@duru/core/time/clock-time';
import type { TripContent, TripType } from '@duru/core/trip/trip';

import type { Catalogue } from '../catalogue/catalogue';
import type { IntercityRouter } from '../legs/intercity-router';

/** `maxLoadMin` limits a whole day's sightseeing, without meals and travel. */
const PACES: Record<Pace, { startTime: string; endTime: string; maxLoadMin: number }> = {
  relaxed: { startTime: '09:30', endTime: '22:00', maxLoadMin: 420 },
  normal: { startTime: '09:00', endTime: '22:00', maxLoadMin: 530 },
  packed: { startTime: '08:30', endTime: '22:30', maxLoadMin: 660 },
};

const DEFAULT_PACES: Record<TripType, Pace> = {
  honeymoon: 'relaxed',
  family: 'relaxed',
  backpack: 'packed',
  friends: 'normal',
  other: 'normal',
};

const MAX_CHILD_AGE = 12;
const CHILD_END_TIME = '21:00';

export interface PlanningSources {
  catalogue: Catalogue;
  intercityRouter: IntercityRouter;
}

function hasChildren({ ages, tripType }: TripContent): boolean {
  return ages.length > 0 ? ages.some(age => age <= MAX_CHILD_AGE) : tripType === 'family';
}

/** Bundles the inputs of one plan, with a default for each missing preference. */
export function createPlanningContext(
  sources: PlanningSources,
  trip: TripContent,
  preferences: SchedulePreferences = {},
) {
  const pace = PACES[preferences.pace ?? DEFAULT_PACES[trip.tripType]];
  const isForChildren = preferences.isForChildren ?? hasChildren(trip);
  return {
    ...sources,
    trip,
    dayStartMin: parseClockTime(preferences.startTime ?? pace.startTime),
    dayEndMin: parseClockTime(isForChildren ? CHILD_END_TIME : pace.endTime),
    maxLoadMin: pace.maxLoadMin,
    isIndoors: preferences.isIndoors ?? false,
    isForChildren,
    hasLessWalking: preferences.hasLessWalking ?? false,
    replacesItems: preferences.existingItems === 'replace',
    includePlaceIds: preferences.includePlaceIds ?? [],
    excludePlaceIds: preferences.excludePlaceIds ?? [],
  };
}

export type PlanningContext = ReturnType<typeof createPlanningContext>;
