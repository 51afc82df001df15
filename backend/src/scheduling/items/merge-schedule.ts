import { normalizeSchedule } from '@duru/core/edits/schedule-order';
import type { DaySegment } from '@duru/core/trip/days';
import type { ScheduleItem } from '@duru/core/trip/schedule-item';

import { listSegmentItems } from '../days/segments';
import type { PlanningContext } from '../planning-context';
import { getItemRole, isSuggestedItem } from './item-roles';

const UNTIMED_SORT_KEY = '24:00';

/** Decides what becomes of an item on a planned day that the plan did not time. */
function resolveLeftoverItem(context: PlanningContext, item: ScheduleItem): ScheduleItem[] {
  const role = getItemRole(context, item);
  if (role === 'fixed') {
    return [item];
  }
  if (isSuggestedItem(item)) {
    return [];
  }
  const dayOffset = role === 'kept' ? item.dayOffset : null;
  return [{ ...item, dayOffset, startTime: null, isAutoTimed: false }];
}

function compareStartTimes(first: ScheduleItem, second: ScheduleItem): number {
  return (first.startTime ?? UNTIMED_SORT_KEY).localeCompare(second.startTime ?? UNTIMED_SORT_KEY);
}

/** The trip's whole schedule after `segments` have been filled with `plannedItems`. */
export function mergeSchedule(
  context: PlanningContext,
  segments: readonly DaySegment[],
  plannedItems: ScheduleItem[],
): ScheduleItem[] {
  const { trip } = context;
  const plannedIds = new Set(plannedItems.map(({ id }) => id));
  const segmentItems = new Set(segments.flatMap(segment => listSegmentItems(trip, segment)));
  const unplannedItems = trip.schedule.filter(({ id }) => !plannedIds.has(id));
  const leftoverItems = unplannedItems
    .filter(item => segmentItems.has(item))
    .flatMap(item => resolveLeftoverItem(context, item));
  return normalizeSchedule(
    [
      ...unplannedItems.filter(item => !segmentItems.has(item)),
      ...[...plannedItems, ...leftoverItems].sort(compareStartTimes),
    ],
    trip.stops,
  );
}
