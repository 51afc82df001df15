import { getItemTitle, type ScheduleItem } from '@duru/core/trip/schedule-item';
import type { TripContent } from '@duru/core/trip/trip';

import { isSuggestedItem } from '../../scheduling/items/item-roles';
import type { Turn } from './turn';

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
