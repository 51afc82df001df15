import { getElement } from '../collections';
import type { EditDraft } from '../edits/edit';
import type { DayRow } from './day-rows';
import type { DaySegment, TripDay } from './days';
import type { SchedulePosition } from './schedule-item';

function toPosition({ stop, dayOffset }: DaySegment): SchedulePosition {
  return { stopId: stop.id, dayOffset };
}

/** On a travel day, picks the part spent in `cityId`, or else the part after arrival. */
export function getDayPosition(tripDay: TripDay, cityId: string | undefined): SchedulePosition {
  return toPosition(tripDay.segments.find(({ stop }) => stop.cityId === cityId) ?? tripDay);
}

/** Bookings and lodgings are placed by time, so only these rows define an item's position. */
function listOrderedRows(rows: readonly DayRow[]): DayRow[] {
  return rows.filter(({ entry }) => entry.kind === 'item' || entry.kind === 'transfer');
}

function findOrderedIndex(rows: readonly DayRow[], itemId: string): number {
  return listOrderedRows(rows).findIndex(row => row.key === itemId);
}

/**
 * Moves an item by `offset` within its day; passing the transfer changes its stop.
 * Returns null when `offset` is zero or leads out of the day.
 */
export function createShiftEdit(
  tripDay: TripDay,
  rows: readonly DayRow[],
  itemId: string,
  offset: number,
): EditDraft | null {
  const otherRows = listOrderedRows(rows).filter(row => row.key !== itemId);
  const targetIndex = findOrderedIndex(rows, itemId) + offset;
  if (offset === 0 || targetIndex < 0 || targetIndex > otherRows.length) {
    return null;
  }
  const laterEntries = otherRows.slice(targetIndex).map(row => row.entry);
  const isBeforeTransfer = laterEntries.some(entry => entry.kind === 'transfer');
  const [successor] = laterEntries;
  return {
    type: 'moveScheduleItem',
    itemId,
    ...toPosition(isBeforeTransfer ? getElement(tripDay.segments, 0) : tripDay),
    beforeItemId: successor?.kind === 'item' ? successor.item.id : null,
  };
}

/** Moves an item to where a drag left it in `droppedRows`. Returns null when nothing changes. */
export function createDropEdit(
  tripDay: TripDay,
  rows: readonly DayRow[],
  itemId: string,
  droppedRows: readonly DayRow[],
): EditDraft | null {
  const offset = findOrderedIndex(droppedRows, itemId) - findOrderedIndex(rows, itemId);
  return createShiftEdit(tripDay, rows, itemId, offset);
}
