import { getCityIdOfPlace } from '@duru/core/catalogue/place';
import { createEdit, type EditDraft } from '@duru/core/edits/edit';
import { applyEdits } from '@duru/core/edits/reducer';
import { EditRejectedError } from '@duru/core/edits/rejection';
import { formatClockTime, parseClockTime } from '@duru/core/time/clock-time';
import { getItemTitle, type ScheduleItem } from '@duru/core/trip/schedule-item';
import type { TripContent } from '@duru/core/trip/trip';

import { listSegmentItems, type DatedSegment } from '../../scheduling/days/segments';
import { findItemPlace, isSuggestedItem } from '../../scheduling/items/item-roles';
import type { Turn } from './turn';

/** Allowed for the way from the lodging to a day's first item. */
const FIRST_HOP_MIN = 20;
const MEALS_PER_DAY = 2;

/** @throws EditRejectedError when the result would break a limit of the trip. */
export function applyDrafts(turn: Turn, trip: TripContent, drafts: EditDraft[]): TripContent {
  const result = applyEdits(trip, drafts.map(createEdit), turn.tools.createEditContext());
  const [rejection] = result.rejections;
  if (rejection) {
    throw new EditRejectedError(rejection.reason, rejection.message);
  }
  return result.trip;
}

export function removeItems(turn: Turn, trip: TripContent, items: ScheduleItem[]): TripContent {
  return applyDrafts(
    turn,
    trip,
    items.map(({ id }) => ({ type: 'removeScheduleItem', itemId: id })),
  );
}

/** Removes the scheduler's suggestions, and moves the user's own items to "Unscheduled". */
export function releaseItems(turn: Turn, trip: TripContent, items: ScheduleItem[]): TripContent {
  return applyDrafts(
    turn,
    removeItems(turn, trip, items.filter(isSuggestedItem)),
    items
      .filter(item => !isSuggestedItem(item))
      .map(({ id, stopId }) => ({ type: 'moveScheduleItem', itemId: id, stopId, dayOffset: null })),
  );
}

export function hasFixedTime({ startTime, isAutoTimed }: ScheduleItem): boolean {
  return startTime !== null && !isAutoTimed;
}

/** The sights among `items` that a plan may leave out, the least missed first. */
export function listOptionalSights({ tools }: Turn, items: ScheduleItem[]): ScheduleItem[] {
  const getImportance = (item: ScheduleItem) =>
    findItemPlace(tools.catalogue, item)?.importance ?? 0;
  return items
    .filter(item => !hasFixedTime(item) && (item.placeId !== null || !isSuggestedItem(item)))
    .filter(item => findItemPlace(tools.catalogue, item)?.category !== 'eat')
    .sort(
      (first, second) =>
        Number(isSuggestedItem(second)) - Number(isSuggestedItem(first)) ||
        getImportance(first) - getImportance(second),
    );
}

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

export function formatTitles({ language }: Turn, items: ScheduleItem[]): string {
  return items.map(item => getItemTitle(item, language)).join(', ');
}

/** Names the places and own items that have a day in `before` and none in `after`. */
export function describeDroppedItems(
  turn: Turn,
  before: TripContent,
  after: TripContent,
): string | null {
  const keptIds = new Set(
    after.schedule.filter(({ day }) => day).map(({ id, placeId }) => placeId ?? id),
  );
  const items = before.schedule.filter(
    item =>
      item.day && !keptIds.has(item.placeId ?? item.id) && (item.placeId ?? !isSuggestedItem(item)),
  );
  return items.length > 0 ? turn.messages.leftOut(formatTitles(turn, items)) : null;
}
