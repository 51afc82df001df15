import { groupBy } from '../collections';
import { bookingFieldsSchema, type Booking } from '../trip/booking';
import { checklistItemFieldsSchema, type ChecklistItem } from '../trip/checklist-item';
import {
  expenseFieldsSchema,
  participantFieldsSchema,
  type Expense,
  type Participant,
} from '../trip/expense';
import {
  scheduleItemFieldsSchema,
  type ScheduleItem,
  type SchedulePosition,
} from '../trip/schedule-item';
import type { NewStop } from '../trip/stop';
import { tripSettingsSchema, type TripContent } from '../trip/trip';
import { createEdit, type EditDraft, type RouteStep } from './edit';
import type { EditContext } from './edit-context';
import { applyEdits } from './reducer';

// Each function returns the edits that turn `source` into `target`. They name only what differs,
// so a companion's concurrent change to anything else survives.

function pickChanges<T, Key extends keyof T>(source: T, target: T, keys: readonly Key[]) {
  const changes: Partial<Pick<T, Key>> = {};
  for (const key of keys) {
    if (JSON.stringify(source[key]) !== JSON.stringify(target[key])) {
      changes[key] = target[key];
    }
  }
  return Object.keys(changes).length > 0 ? changes : null;
}

function listRemovedIds(source: readonly { id: string }[], target: readonly { id: string }[]) {
  const targetIds = new Set(target.map(({ id }) => id));
  return source.map(({ id }) => id).filter(id => !targetIds.has(id));
}

/** True when the elements in both lists have the same relative order in each. */
function hasSameOrder(source: readonly { id: string }[], target: readonly { id: string }[]) {
  const sourceIds = source.map(({ id }) => id);
  const targetIds = target.map(({ id }) => id);
  return (
    sourceIds.filter(id => targetIds.includes(id)).join() ===
    targetIds.filter(id => sourceIds.includes(id)).join()
  );
}

/** Pairs each element with its successor's id, last first, so that a successor is placed first. */
function listWithSuccessorIds<T extends { id: string }>(elements: readonly T[]) {
  return elements
    .map((element, index) => [element, elements[index + 1]?.id ?? null] as const)
    .reverse();
}

export function diffStops(source: readonly NewStop[], target: readonly NewStop[]): EditDraft[] {
  const steps: RouteStep[] = listRemovedIds(source, target).map(stopId => ({
    type: 'removeStop',
    stopId,
  }));
  const isReordered = !hasSameOrder(source, target);
  for (const [{ id, cityId, nights }, beforeStopId] of listWithSuccessorIds(target)) {
    const sourceStop = source.find(stop => stop.id === id);
    if (!sourceStop) {
      steps.push({ type: 'addStop', stop: { id, cityId, nights }, beforeStopId });
      continue;
    }
    if (isReordered) {
      steps.push({ type: 'moveStop', stopId: id, beforeStopId });
    }
    if (sourceStop.nights !== nights) {
      steps.push({ type: 'setStopNights', stopId: id, nights });
    }
  }
  return steps.length > 0 ? [{ type: 'changeRoute', steps }] : [];
}

function getPositionKey({ stopId, dayOffset }: SchedulePosition): string {
  return `${stopId}/${dayOffset}`;
}

/** Reads only each target item's position, fields and list order; `day` and `order` are ignored. */
export function diffSchedule(
  source: readonly ScheduleItem[],
  target: readonly ScheduleItem[],
): EditDraft[] {
  const sourceItems = new Map(source.map(item => [item.id, item]));
  const drafts: EditDraft[] = listRemovedIds(source, target).map(itemId => ({
    type: 'removeScheduleItem',
    itemId,
  }));

  // Updates come first, because a new `startTime` may reorder its day.
  const retimedIds = new Set<string>();
  for (const item of target) {
    const sourceItem = sourceItems.get(item.id);
    const changes =
      sourceItem && pickChanges(sourceItem, item, scheduleItemFieldsSchema.keyof().options);
    if (!changes) {
      continue;
    }
    // The reducer resets these two fields unless the edit states them.
    if (changes.title !== undefined) {
      changes.titleKo = item.titleKo;
    }
    if (changes.startTime !== undefined) {
      changes.isAutoTimed = item.isAutoTimed;
      retimedIds.add(item.id);
    }
    drafts.push({ type: 'updateScheduleItem', itemId: item.id, changes });
  }

  const sourceGroups = groupBy(source, getPositionKey);
  for (const [positionKey, items] of groupBy(target, getPositionKey)) {
    const sourceGroup = sourceGroups.get(positionKey) ?? [];
    const isReordered = !hasSameOrder(sourceGroup, items);
    for (const [item, beforeItemId] of listWithSuccessorIds(items)) {
      const { id, stopId, dayOffset } = item;
      if (!sourceItems.has(id)) {
        const fields = scheduleItemFieldsSchema.parse(item);
        drafts.push({
          type: 'addScheduleItem',
          item: { id, stopId, dayOffset, ...fields },
          beforeItemId,
        });
      } else if (isReordered || retimedIds.has(id) || !sourceGroup.some(other => other.id === id)) {
        drafts.push({ type: 'moveScheduleItem', itemId: id, stopId, dayOffset, beforeItemId });
      }
    }
  }
  return drafts;
}

interface EntityEdits<Entity, Key extends keyof Entity> {
  keys: readonly Key[];
  add: (entity: Entity) => EditDraft;
  update: (entity: Entity, changes: Partial<Pick<Entity, Key>>) => EditDraft;
  remove: (id: string) => EditDraft;
}

/** For lists whose order no edit sets. */
function diffEntities<Entity extends { id: string }, Key extends keyof Entity>(
  source: readonly Entity[],
  target: readonly Entity[],
  edits: EntityEdits<Entity, Key>,
): EditDraft[] {
  const sourceEntities = new Map(source.map(entity => [entity.id, entity]));
  const drafts = listRemovedIds(source, target).map(edits.remove);
  for (const entity of target) {
    const sourceEntity = sourceEntities.get(entity.id);
    const changes = sourceEntity && pickChanges(sourceEntity, entity, edits.keys);
    if (!sourceEntity) {
      drafts.push(edits.add(entity));
    } else if (changes) {
      drafts.push(edits.update(entity, changes));
    }
  }
  return drafts;
}

function diffBookings(source: readonly Booking[], target: readonly Booking[]): EditDraft[] {
  return diffEntities(source, target, {
    keys: bookingFieldsSchema.keyof().options,
    add: booking => ({
      type: 'addBooking',
      booking: { id: booking.id, ...bookingFieldsSchema.parse(booking) },
    }),
    update: ({ id, anchor }, changes) => ({
      type: 'updateBooking',
      bookingId: id,
      changes: { ...changes, anchor },
    }),
    remove: bookingId => ({ type: 'removeBooking', bookingId }),
  });
}

export function diffParticipants(
  source: readonly Participant[],
  target: readonly Participant[],
): EditDraft[] {
  return diffEntities(source, target, {
    keys: participantFieldsSchema.keyof().options,
    add: participant => ({ type: 'addParticipant', participant }),
    update: ({ id }, changes) => ({ type: 'updateParticipant', participantId: id, changes }),
    remove: id => ({ type: 'updateParticipant', participantId: id, changes: { isRemoved: true } }),
  });
}

export function diffExpenses(source: readonly Expense[], target: readonly Expense[]): EditDraft[] {
  return diffEntities(source, target, {
    keys: expenseFieldsSchema.keyof().options,
    add: expense => ({ type: 'addExpense', expense }),
    update: ({ id }, changes) => ({ type: 'updateExpense', expenseId: id, changes }),
    remove: expenseId => ({ type: 'removeExpense', expenseId }),
  });
}

function diffChecklist(
  source: readonly ChecklistItem[],
  target: readonly ChecklistItem[],
): EditDraft[] {
  return diffEntities(source, target, {
    keys: checklistItemFieldsSchema.keyof().options,
    add: item => ({ type: 'addChecklistItem', item }),
    update: ({ id }, changes) => ({ type: 'updateChecklistItem', itemId: id, changes }),
    remove: itemId => ({ type: 'removeChecklistItem', itemId }),
  });
}

/** Covers all of a trip's content. `diffTrip(after, before)` is an undo. */
export function diffTrip(
  source: TripContent,
  target: TripContent,
  context: EditContext,
): EditDraft[] {
  const drafts = diffStops(source.stops, target.stops);
  const changes = pickChanges(source, target, tripSettingsSchema.keyof().options);
  if (changes) {
    drafts.push({ type: 'updateTrip', changes });
  }
  if (target.startDate && target.startDate !== source.startDate) {
    drafts.push({ type: 'setStartDate', startDate: target.startDate });
  }
  // Route edits move items and bookings, so those are compared after the route has changed.
  const { trip } = applyEdits(source, drafts.map(createEdit), context);
  return [
    ...drafts,
    ...diffSchedule(trip.schedule, target.schedule),
    ...diffBookings(trip.bookings, target.bookings),
    ...diffParticipants(trip.participants, target.participants),
    ...diffExpenses(trip.expenses, target.expenses),
    ...diffChecklist(trip.checklist, target.checklist),
  ];
}
