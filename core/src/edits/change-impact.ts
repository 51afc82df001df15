import { addDays } from '../time/dates';
import type { Booking } from '../trip/booking';
import type { ScheduleItem } from '../trip/schedule-item';
import type { TripContent } from '../trip/trip';
import { createEdit, type EditDraft } from './edit';
import type { EditContext } from './edit-context';
import { applyEdits } from './reducer';

export interface Move<Value> {
  before: Value;
  after: Value;
}

export interface DatedItem extends ScheduleItem {
  day: number;
  /** Null when the trip has no start date. */
  date: string | null;
}

export interface ChangeImpact {
  movedItems: Move<DatedItem>[];
  unscheduledItems: DatedItem[];
  movedBookings: Move<Booking>[];
  /** These keep their dates and are flagged: they are booked, or their stop is gone. */
  flaggedBookings: Booking[];
}

function listDatedItems({ schedule, startDate }: TripContent): DatedItem[] {
  return schedule.flatMap(({ day, ...item }) =>
    day === null ? [] : [{ ...item, day, date: startDate && addDays(startDate, day - 1) }],
  );
}

function pairById<Value extends { id: string }>(
  oldValues: Value[],
  newValues: Value[],
): Move<Value>[] {
  const newValuesById = new Map(newValues.map(value => [value.id, value]));
  return oldValues.flatMap(before => {
    const after = newValuesById.get(before.id);
    return after ? [{ before, after }] : [];
  });
}

function hasItemMoved({ before, after }: Move<DatedItem>): boolean {
  return before.date ? before.date !== after.date : before.day !== after.day;
}

function hasBookingMoved({ before, after }: Move<Booking>): boolean {
  return before.startAt !== after.startAt || before.endAt !== after.endAt;
}

/**
 * What `drafts` would do to the trip's plans and bookings.
 * Returns null when they affect none, or when the reducer rejects a draft.
 */
export function computeChangeImpact(
  trip: TripContent,
  drafts: readonly EditDraft[],
  context: EditContext,
): ChangeImpact | null {
  // Earlier flags are cleared, so that every flag in the result comes from `drafts`.
  const bookings = trip.bookings.map(booking => ({ ...booking, needsReview: false }));
  const result = applyEdits({ ...trip, bookings }, drafts.map(createEdit), context);
  if (result.rejections.length > 0) {
    return null;
  }
  const oldItems = listDatedItems(trip);
  const newItems = listDatedItems(result.trip);
  const scheduledIds = new Set(newItems.map(item => item.id));
  const bookingPairs = pairById(bookings, result.trip.bookings);
  const impact = {
    movedItems: pairById(oldItems, newItems).filter(hasItemMoved),
    unscheduledItems: oldItems.filter(item => !scheduledIds.has(item.id)),
    movedBookings: bookingPairs.filter(hasBookingMoved),
    flaggedBookings: bookingPairs
      .filter(pair => pair.after.needsReview && !hasBookingMoved(pair))
      .map(pair => pair.after),
  };
  return Object.values(impact).some(entries => entries.length > 0) ? impact : null;
}
