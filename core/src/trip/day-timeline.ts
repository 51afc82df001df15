import { getLocalDate, getLocalTime } from '../time/zoned-time';
import { isTransportBooking, type Booking } from './booking';
import type { TripDay } from './days';
import type { ScheduleItem } from './schedule-item';
import type { TripContent } from './trip';

/** The assumed length of an entry that has no duration or end. */
export const DEFAULT_DURATION_MIN = 60;

export interface ItemEntry {
  kind: 'item';
  time: string | null;
  item: ScheduleItem;
}

export interface BookingEntry {
  kind: 'booking';
  time: string;
  booking: Booking;
  /** `end` is the arrival or check-out of a booking that started on an earlier date. */
  edge: 'start' | 'end';
}

export type TimelineEntry = ItemEntry | BookingEntry;

/** Lists the bookings that start or end on `date`, in the order that they happen. */
export function listBookingEntries(bookings: readonly Booking[], date: string): BookingEntry[] {
  return bookings
    .filter(booking => booking.status !== 'cancelled')
    .flatMap(booking => {
      const edge: BookingEntry['edge'] = getLocalDate(booking.startAt) === date ? 'start' : 'end';
      const zonedTime = edge === 'start' ? booking.startAt : booking.endAt;
      return zonedTime && getLocalDate(zonedTime) === date ? [{ booking, edge, zonedTime }] : [];
    })
    .sort((first, second) => Date.parse(first.zonedTime) - Date.parse(second.zonedTime))
    .map(({ booking, edge, zonedTime }) => ({
      kind: 'booking',
      time: getLocalTime(zonedTime),
      booking,
      edge,
    }));
}

const MORNING_END = '11:00';

function isBookingBeforeItem(entry: BookingEntry, laterItems: ScheduleItem[]): boolean {
  const [item] = laterItems;
  const nextStartTime = laterItems.find(laterItem => laterItem.startTime)?.startTime;
  if (nextStartTime && entry.time > nextStartTime) {
    return false;
  }
  if (item?.startTime) {
    return true;
  }
  // An untimed item follows the morning's bookings, and the journey to its own stop.
  const { booking, edge, time } = entry;
  if (isTransportBooking(booking) || booking.type === 'lodging') {
    return item?.dayOffset === 0 || edge === 'end';
  }
  return time <= MORNING_END;
}

/** Merges a day's schedule items, in their own order, with its bookings. */
export function buildDayTimeline(
  trip: Pick<TripContent, 'schedule' | 'bookings'>,
  { day, date }: Pick<TripDay, 'day' | 'date'>,
): TimelineEntry[] {
  const pendingEntries = date ? listBookingEntries(trip.bookings, date) : [];
  const items = trip.schedule.filter(item => item.day === day);
  const timeline: TimelineEntry[] = [];
  items.forEach((item, index) => {
    while (pendingEntries[0] && isBookingBeforeItem(pendingEntries[0], items.slice(index))) {
      timeline.push(...pendingEntries.splice(0, 1));
    }
    timeline.push({ kind: 'item', time: item.startTime, item });
  });
  return [...timeline, ...pendingEntries];
}

/** Finds the lodging for the night that starts on `date`, preferring a booked one. */
export function findLodgingForNight(
  bookings: readonly Booking[],
  date: string,
): Booking | undefined {
  const lodgings = bookings.filter(({ type, status, startAt, endAt }) => {
    const checkInDate = getLocalDate(startAt);
    const coversNight = endAt
      ? checkInDate <= date && date < getLocalDate(endAt)
      : checkInDate === date;
    return type === 'lodging' && status !== 'cancelled' && coversNight;
  });
  return lodgings.find(lodging => lodging.status === 'booked') ?? lodgings[0];
}
