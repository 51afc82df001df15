import type { Decision, ItemSnapshot } from '../api/assistant';
import type { ScheduleItem } from '../trip/schedule-item';
import type { NewStop } from '../trip/stop';
import type { TripContent } from '../trip/trip';
import type { Edit, RouteStep } from './edit';
import type { EditContext } from './edit-context';
import { applyEdits } from './reducer';
import { clampPosition } from './schedule-order';

/** The items and stops that a list of edits touches, as they were when it was computed. */
export interface EditBase {
  items: readonly ItemSnapshot[];
  stops: readonly NewStop[];
}

export interface RebasedEdits extends Pick<Decision, 'skippedItems' | 'isRouteSkipped'> {
  edits: Edit[];
  /** The trip with `edits` applied. */
  trip: TripContent;
}

const COMPARED_FIELDS = ['stopId', 'dayOffset', 'title', 'startTime', 'note'] as const;

function isItemChanged(snapshot: ItemSnapshot, item: ScheduleItem | undefined): boolean {
  return !item || COMPARED_FIELDS.some(field => item[field] !== snapshot[field]);
}

function isStepObsolete(step: RouteStep, stops: readonly NewStop[], base: EditBase): boolean {
  if (step.type === 'addStop') {
    const countVisits = (route: readonly NewStop[]) =>
      route.filter(({ cityId }) => cityId === step.stop.cityId).length;
    return countVisits(stops) > countVisits(base.stops);
  }
  const findNights = (route: readonly NewStop[]) =>
    route.find(({ id }) => id === step.stopId)?.nights;
  return findNights(stops) !== findNights(base.stops);
}

/** True for an edit that the reducer would apply, but with a result that nobody asked for. */
function isEditObsolete(edit: Edit, trip: TripContent, base: EditBase): boolean {
  const isDayMissing = (stopId: string | null = null, dayOffset: number | null = null) =>
    clampPosition({ stopId, dayOffset }, trip.stops).dayOffset !== dayOffset;

  switch (edit.type) {
    case 'changeRoute':
      return edit.steps.some(step => isStepObsolete(step, trip.stops, base));
    case 'moveScheduleItem':
      return isDayMissing(edit.stopId, edit.dayOffset);
    case 'addScheduleItem': {
      const { placeId, stopId, dayOffset } = edit.item;
      const isDuplicate = Boolean(placeId) && trip.schedule.some(item => item.placeId === placeId);
      return isDuplicate || isDayMissing(stopId, dayOffset);
    }
    default:
      return false;
  }
}

/** An item whose successor is gone is inserted in time order, instead of at the end of its day. */
function dropMissingSuccessor(edit: Edit, skippedItemIds: ReadonlyMap<string, unknown>): Edit {
  return 'beforeItemId' in edit && skippedItemIds.has(edit.beforeItemId ?? '')
    ? { ...edit, beforeItemId: undefined }
    : edit;
}

/** Keeps those of `edits` that still make sense in `trip`. A change made since `base` wins. */
export function rebaseEdits(
  trip: TripContent,
  edits: readonly Edit[],
  base: EditBase,
  context: EditContext,
): RebasedEdits {
  const currentItems = new Map(trip.schedule.map(item => [item.id, item]));
  const snapshots = new Map(base.items.map(item => [item.id, item]));
  const skippedItems = new Map<string, Decision['skippedItems'][number]>();
  const result: Omit<RebasedEdits, 'skippedItems'> = { trip, edits: [], isRouteSkipped: false };

  for (const originalEdit of edits) {
    const edit = dropMissingSuccessor(originalEdit, skippedItems);
    const snapshot = 'itemId' in edit ? snapshots.get(edit.itemId) : undefined;
    const applied = applyEdits(result.trip, [edit], context);
    const isSkipped =
      applied.rejections.length > 0 ||
      isEditObsolete(edit, result.trip, base) ||
      (snapshot && isItemChanged(snapshot, currentItems.get(snapshot.id)));
    const item = edit.type === 'addScheduleItem' ? edit.item : snapshot;

    if (!isSkipped) {
      result.trip = applied.trip;
      result.edits.push(edit);
    } else if (item) {
      skippedItems.set(item.id, { title: item.title, titleKo: item.titleKo ?? null });
    } else if (edit.type === 'changeRoute') {
      result.isRouteSkipped = true;
    }
  }
  return { ...result, skippedItems: [...skippedItems.values()] };
}
