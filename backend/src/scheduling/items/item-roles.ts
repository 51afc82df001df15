import type { Place } from '@duru/core/catalogue/place';
import { hasCoordinates, type Coordinates } from '@duru/core/geo/distance';
import { isDerivedId } from '@duru/core/ids';
import { parseClockTime } from '@duru/core/time/clock-time';
import type { ScheduleItem } from '@duru/core/trip/schedule-item';

import type { Catalogue } from '../../catalogue/catalogue';
import type { PlanningContext } from '../planning-context';

const DEFAULT_ITEM_MIN = 60;

/**
 * What a plan may do with an item on one of its days.
 * - `fixed`: nothing. It has a user's time, or no location to plan with.
 * - `kept`: give it a new time on the same day.
 * - `released`: choose it again or leave it out, like any other candidate.
 */
type ItemRole = 'fixed' | 'kept' | 'released';

export function findItemPlace(
  catalogue: Catalogue,
  { placeId }: Pick<ScheduleItem, 'placeId'>,
): Place | undefined {
  return placeId ? catalogue.findPlace(placeId) : undefined;
}

export function findItemPoint(catalogue: Catalogue, item: ScheduleItem): Coordinates | undefined {
  const source = hasCoordinates(item) ? item : findItemPlace(catalogue, item);
  return source && { lat: source.lat, lon: source.lon };
}

export function getItemDurationMin(catalogue: Catalogue, item: ScheduleItem): number {
  return item.durationMin ?? findItemPlace(catalogue, item)?.durationMin ?? DEFAULT_ITEM_MIN;
}

/** In minutes after midnight. Null unless a user set the item's time. */
export function findFixedInterval(catalogue: Catalogue, item: ScheduleItem) {
  if (!item.startTime || item.isAutoTimed) {
    return null;
  }
  const startMin = parseClockTime(item.startTime);
  return { startMin, endMin: startMin + getItemDurationMin(catalogue, item) };
}

/**
 * True for an item that the scheduler added and that no user has timed, annotated or renamed
 * (renaming clears `titleKo`). No other item is ever removed.
 */
export function isSuggestedItem({ id, isAutoTimed, note, titleKo }: ScheduleItem): boolean {
  return isDerivedId(id) && isAutoTimed && note === '' && titleKo !== null;
}

export function getItemRole(context: PlanningContext, item: ScheduleItem): ItemRole {
  if (hasFixedTime(item) || !findItemPoint(context.catalogue, item)) {
    return 'fixed';
  }
  if (item.placeId) {
    const isExcluded = context.excludePlaceIds.includes(item.placeId);
    return context.replacesItems || isExcluded ? 'released' : 'kept';
  }
  if (!isDerivedId(item.id)) {
    return 'kept';
  }
  // Meal breaks, free time and transfers follow from the rest of the day, so they are made anew.
  return isSuggestedItem(item) ? 'released' : 'fixed';
}

/** True when a user set the item's time. */
export function hasFixedTime({ startTime, isAutoTimed }: ScheduleItem): boolean {
  return startTime !== null && !isAutoTimed;
}
