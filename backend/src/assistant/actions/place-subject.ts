import type { EditDraft } from '@duru/core/edits/edit';
import { createId } from '@duru/core/ids';
import type { ScheduleItem } from '@duru/core/trip/schedule-item';
import type { TripContent } from '@duru/core/trip/trip';

import { listSegmentItems, type DatedSegment } from '../../scheduling/days/segments';
import {
  findFixedInterval,
  findItemPlace,
  isSuggestedItem,
} from '../../scheduling/items/item-roles';
import type { Subject } from '../subjects/subject';
import { describeDroppedItems, formatTitles } from './describe-items';
import { retimeSegment } from './retime-segment';
import { applyDrafts, listOptionalSights, removeItems } from './trip-changes';
import type { Turn } from './turn';

export interface Placement {
  subject: Subject;
  /** The item to move. Without one, an item is added. */
  item: ScheduleItem | undefined;
  segment: DatedSegment;
  /** Null lets the scheduler choose, on a day that it has timed. */
  time: string | null;
}

const MAX_DISPLACED_ITEMS = 4;

function createDrafts(
  { subject, item, segment, time: startTime }: Placement,
  itemId: string,
): EditDraft[] {
  const position = { stopId: segment.stop.id, dayOffset: segment.dayOffset };
  if (item) {
    return [
      { type: 'updateScheduleItem', itemId, changes: { startTime, isAutoTimed: false } },
      { type: 'moveScheduleItem', itemId, ...position },
    ];
  }
  const { name: title, nameKo: titleKo, place } = subject;
  const details = place && {
    placeId: place.id,
    lat: place.lat,
    lon: place.lon,
    durationMin: place.durationMin,
  };
  return [
    {
      type: 'addScheduleItem',
      item: { id: itemId, title, titleKo, startTime, ...position, ...details },
    },
  ];
}

function listOverlappingItems(
  { tools }: Turn,
  item: ScheduleItem,
  others: ScheduleItem[],
): ScheduleItem[] {
  const interval = findFixedInterval(tools.catalogue, item);
  if (!interval) {
    return [];
  }
  return others.filter(other => {
    const otherInterval = other === item ? null : findFixedInterval(tools.catalogue, other);
    return (
      otherInterval &&
      otherInterval.startMin < interval.endMin &&
      interval.startMin < otherInterval.endMin
    );
  });
}

/** Retimes the day, giving up the scheduler's own choices until the item fits. */
async function fitItem(
  turn: Turn,
  trip: TripContent,
  { segment, subject }: Placement,
  itemId: string,
) {
  const items = listSegmentItems(trip, segment);
  const displaceableItems = (
    subject.place?.category === 'eat'
      ? items.filter(item => findItemPlace(turn.tools.catalogue, item)?.category === 'eat')
      : listOptionalSights(turn, items)
  ).filter(isSuggestedItem);
  for (let count = 0; count <= Math.min(displaceableItems.length, MAX_DISPLACED_ITEMS); count++) {
    const retimedTrip = await retimeSegment(
      turn,
      removeItems(turn, trip, displaceableItems.slice(0, count)),
      segment,
    );
    if (retimedTrip.schedule.some(({ id, startTime }) => id === itemId && startTime)) {
      return retimedTrip;
    }
  }
  return null;
}

/** Puts the subject on a day. `notes` tell the user what else that affects. */
export async function placeSubject(turn: Turn, sourceTrip: TripContent, placement: Placement) {
  const { subject, segment, time } = placement;
  const itemId = placement.item?.id ?? createId();
  const editedTrip = applyDrafts(turn, sourceTrip, createDrafts(placement, itemId));
  const needsRetiming =
    Boolean(subject.place ?? time) &&
    listSegmentItems(editedTrip, segment).some(item => item.isAutoTimed);
  const fittedTrip = needsRetiming
    ? await fitItem(turn, editedTrip, placement, itemId)
    : editedTrip;

  const trip = fittedTrip ?? editedTrip;
  const items = listSegmentItems(trip, segment);
  const item = items.find(({ id }) => id === itemId);
  const overlappingItems = item ? listOverlappingItems(turn, item, items) : [];
  return {
    trip,
    time: item?.startTime ?? null,
    isFitted: fittedTrip !== null,
    notes: [
      describeDroppedItems(turn, editedTrip, trip),
      !fittedTrip && turn.messages.unplaced(turn.getName(subject)),
      overlappingItems.length > 0 && turn.messages.overlaps(formatTitles(turn, overlappingItems)),
    ],
  };
}
