import { getCityIdOfPlace } from '@duru/core/catalogue/place';
import { formatClockTime, parseClockTime } from '@duru/core/time/clock-time';
import type { ScheduleItem } from '@duru/core/trip/schedule-item';
import type { TripContent } from '@duru/core/trip/trip';

import { listSegmentItems, type DatedSegment } from '../../scheduling/days/segments';
import { findItemPlace, isSuggestedItem } from '../../scheduling/items/item-roles';
import { removeItems, listOptionalSights } from './trip-changes';
import type { Turn } from './turn';

/** Allowed for the way from the lodging to a day's first item. */
const FIRST_HOP_MIN = 20;
const MEALS_PER_DAY = 2;

async function computeTimes(
  { tools }: Turn,
  trip: TripContent,
  segment: DatedSegment,
  newStartTime?: string,
): Promise<TripContent> {
  const items = listSegmentItems(trip, segment);
  const firstTime = items.find(item => item.isAutoTimed)?.startTime;
  const startTime =
    newStartTime ??
    (firstTime && formatClockTime(Math.max(0, parseClockTime(firstTime) - FIRST_HOP_MIN)));
  if (!startTime || items.length === 0) {
    return trip;
  }
  const placeIds = items.flatMap(({ placeId }) => placeId ?? []);
  const excludePlaceIds = [...new Set([segment.stop.cityId, ...placeIds.map(getCityIdOfPlace)])]
    .flatMap(cityId => tools.catalogue.listPlaces(cityId).map(({ id }) => id))
    .filter(id => !placeIds.includes(id));
  const { schedule } = await tools.scheduling.planSchedule(trip, {
    days: [segment.day],
    stopId: segment.stop.id,
    // The pace only caps the day's load here.
    preferences: { pace: 'packed', startTime, excludePlaceIds },
  });
  return { ...trip, schedule };
}

/** Visits to restaurants, and the scheduler's meal breaks, which have no place. */
function countMeals({ tools }: Turn, items: ScheduleItem[]): number {
  return items.filter(item =>
    item.placeId
      ? findItemPlace(tools.catalogue, item)?.kind === 'restaurant'
      : isSuggestedItem(item),
  ).length;
}

/**
 * Gives a day new times and a new order, adding no place. It gives up a suggested sight rather
 * than a meal. Without `newStartTime`, an untimed day stays so.
 */
export async function retimeSegment(
  turn: Turn,
  trip: TripContent,
  segment: DatedSegment,
  newStartTime?: string,
): Promise<TripContent> {
  const items = listSegmentItems(trip, segment);
  const keepsMeals = (candidate: TripContent) =>
    countMeals(turn, listSegmentItems(candidate, segment)) >=
    Math.min(countMeals(turn, items), MEALS_PER_DAY);
  const retimedTrip = await computeTimes(turn, trip, segment, newStartTime);
  const sight = listOptionalSights(turn, items).find(isSuggestedItem);
  if (keepsMeals(retimedTrip) || !sight) {
    return retimedTrip;
  }
  const shorterTrip = await computeTimes(
    turn,
    removeItems(turn, trip, [sight]),
    segment,
    newStartTime,
  );
  return keepsMeals(shorterTrip) ? shorterTrip : retimedTrip;
}
