import { getCityIdOfPlace } from '../catalogue/place';
import { LIMITS } from '../limits';
import { listTripDays } from '../trip/days';
import {
  SCHEDULE_ITEM_DEFAULTS,
  type ScheduleItem,
  type SchedulePosition,
} from '../trip/schedule-item';
import type { TripContent } from '../trip/trip';
import type { EditPayload, NewScheduleItem } from './edit';
import {
  assertCanAddEntity,
  insertEntity,
  removeEntity,
  replaceEntity,
  requireEntity,
} from './entity-list';
import { EditRejectedError } from './rejection';
import { clampPosition } from './schedule-order';

// These functions keep the order within each position. `applyEdits` sorts the days afterwards.

function listSiblings(schedule: ScheduleItem[], position: SchedulePosition): ScheduleItem[] {
  return schedule.filter(
    item =>
      item.dayOffset === position.dayOffset &&
      (position.dayOffset === null || item.stopId === position.stopId),
  );
}

function startsAfter(first: ScheduleItem, second: ScheduleItem): boolean {
  return (
    first.startTime !== null && second.startTime !== null && first.startTime > second.startTime
  );
}

function insertItem(
  schedule: ScheduleItem[],
  item: ScheduleItem,
  beforeItemId?: string | null,
): ScheduleItem[] {
  const successor = listSiblings(schedule, item).find(sibling =>
    beforeItemId === undefined ? startsAfter(sibling, item) : sibling.id === beforeItemId,
  );
  return insertEntity(schedule, item, successor?.id);
}

function isInTimeOrder(schedule: ScheduleItem[], item: ScheduleItem): boolean {
  const siblings = listSiblings(schedule, item);
  const itemIndex = siblings.indexOf(item);
  return !siblings.some((sibling, index) =>
    index < itemIndex ? startsAfter(sibling, item) : startsAfter(item, sibling),
  );
}

function resolvePosition(trip: TripContent, item: NewScheduleItem): SchedulePosition {
  const { stopId = null, dayOffset = null, day, placeId } = item;
  if (stopId || !day) {
    return clampPosition({ stopId, dayOffset }, trip.stops);
  }
  const days = listTripDays({ stops: trip.stops, startDate: null });
  const tripDay = days[day - 1];
  if (!tripDay) {
    throw new EditRejectedError(
      'day_out_of_range',
      `day ${day} exceeds the trip's ${days.length} days`,
    );
  }
  // On a travel day, a guide place belongs to the stop in its own city.
  const cityId = placeId && getCityIdOfPlace(placeId);
  const segment = tripDay.segments.find(({ stop }) => stop.cityId === cityId) ?? tripDay;
  return { stopId: segment.stop.id, dayOffset: segment.dayOffset };
}

export function addScheduleItem(
  trip: TripContent,
  edit: EditPayload<'addScheduleItem'>,
): TripContent {
  assertCanAddEntity(trip.schedule, edit.item.id, LIMITS.scheduleItemsPerTrip);
  // A leading spread would give each item its own hidden class in V8, and slow every later edit.
  const item: ScheduleItem = Object.assign({}, SCHEDULE_ITEM_DEFAULTS, edit.item, {
    tripId: trip.id,
    day: null,
    order: 0,
    ...resolvePosition(trip, edit.item),
  });
  return { ...trip, schedule: insertItem(trip.schedule, item, edit.beforeItemId) };
}

export function updateScheduleItem(
  trip: TripContent,
  { itemId, changes }: EditPayload<'updateScheduleItem'>,
): TripContent {
  const oldItem = requireEntity(trip.schedule, itemId);
  const isRenamed = changes.title !== undefined && changes.title !== oldItem.title;
  const isRetimed = changes.startTime !== undefined && changes.startTime !== oldItem.startTime;
  const item = {
    ...oldItem,
    titleKo: isRenamed ? null : oldItem.titleKo,
    isAutoTimed: isRetimed ? false : oldItem.isAutoTimed,
    ...changes,
  };
  const schedule = replaceEntity(trip.schedule, item);
  if (isRetimed && !isInTimeOrder(schedule, item)) {
    return { ...trip, schedule: insertItem(removeEntity(schedule, itemId), item) };
  }
  return { ...trip, schedule };
}

export function moveScheduleItem(
  trip: TripContent,
  edit: EditPayload<'moveScheduleItem'>,
): TripContent {
  const item = { ...requireEntity(trip.schedule, edit.itemId), ...clampPosition(edit, trip.stops) };
  const otherItems = removeEntity(trip.schedule, item.id);
  return { ...trip, schedule: insertItem(otherItems, item, edit.beforeItemId) };
}
