import { MILLISECONDS_PER_MINUTE } from '../time/clock-time';
import { createZonedTime } from '../time/zoned-time';
import { buildDayTimeline, DEFAULT_DURATION_MIN, type TimelineEntry } from './day-timeline';
import type { TripDay } from './days';
import type { TripContent } from './trip';
import type { TripClock } from './trip-clock';

export interface NowAndNext {
  current: TimelineEntry | null;
  next: TimelineEntry | null;
  /** Null unless `next` has a time. */
  minutesUntilNext: number | null;
}

interface Interval {
  entry: TimelineEntry;
  startMs: number;
  endMs: number;
}

function createInterval(entry: TimelineEntry, startAt: string, durationMin: number): Interval {
  const startMs = Date.parse(startAt);
  return { entry, startMs, endMs: startMs + durationMin * MILLISECONDS_PER_MINUTE };
}

function findInterval(entry: TimelineEntry, tripDay: TripDay, clock: TripClock): Interval | null {
  if (entry.kind === 'item') {
    const { startTime, stopId, durationMin } = entry.item;
    if (!startTime || !tripDay.date) {
      return null;
    }
    const { stop } = tripDay.segments.find(segment => segment.stop.id === stopId) ?? tripDay;
    const startAt = createZonedTime(tripDay.date, startTime, clock.getTimeZone(stop.cityId));
    return createInterval(entry, startAt, durationMin ?? DEFAULT_DURATION_MIN);
  }
  const { type, startAt, endAt } = entry.booking;
  if (type === 'lodging') {
    // A check-in or check-out can be next, but is never in progress.
    return createInterval(entry, (entry.edge === 'end' && endAt) || startAt, 0);
  }
  return endAt
    ? { entry, startMs: Date.parse(startAt), endMs: Date.parse(endAt) }
    : createInterval(entry, startAt, DEFAULT_DURATION_MIN);
}

export function findNowAndNext(
  trip: Pick<TripContent, 'schedule' | 'bookings'>,
  tripDay: TripDay,
  clock: TripClock,
): NowAndNext {
  const nowMs = clock.now.getTime();
  const timeline = buildDayTimeline(trip, tripDay);
  const intervals = timeline
    .flatMap(entry => findInterval(entry, tripDay, clock) ?? [])
    .sort((first, second) => first.startMs - second.startMs);
  const current =
    intervals.filter(({ startMs, endMs }) => startMs <= nowMs && nowMs < endMs).pop()?.entry ??
    null;

  const followingEntry = current && timeline[timeline.indexOf(current) + 1];
  if (followingEntry && !followingEntry.time) {
    return { current, next: followingEntry, minutesUntilNext: null };
  }
  const upcoming = intervals.find(({ startMs }) => startMs > nowMs);
  return {
    current,
    next: upcoming?.entry ?? null,
    minutesUntilNext: upcoming
      ? Math.ceil((upcoming.startMs - nowMs) / MILLISECONDS_PER_MINUTE)
      : null,
  };
}
