import { createEdit, type EditDraft } from '@duru/core/edits/edit';
import { applyEdits } from '@duru/core/edits/reducer';
import { EditRejectedError } from '@duru/core/edits/rejection';
import type { ScheduleItem } from '@duru/core/trip/schedule-item';
import type { TripContent } from '@duru/core/trip/trip';

import { findItemPlace, hasFixedTime, isSuggestedItem } from '../../scheduling/items/item-roles';
import type { Turn } from './turn';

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

/** The sights among `items` that a plan may leave out, lowest priority first. */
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
