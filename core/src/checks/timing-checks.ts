import { groupBy } from '../collections';
import { computeDistanceKm, hasCoordinates } from '../geo/distance';
import { MILLISECONDS_PER_MINUTE, parseClockTime } from '../time/clock-time';
import { addDays } from '../time/dates';
import { createZonedTime, getLocalDate } from '../time/zoned-time';
import { isTransportBooking } from '../trip/booking';
import type { ScheduleItem } from '../trip/schedule-item';
import type { CheckContext, DatedTrip, Finding, Plan } from './finding';

/** A longer tour or ticket is a pass, which occupies no time. */
const MAX_ACTIVITY_MIN = 12 * 60;
const SAME_PLACE_KM = 0.3;
const NOON = '12:00';

/** The minutes needed before a departure, by what precedes it and then by what departs. */
const REQUIRED_GAPS_MIN = {
  activity: { flight: 150, ground: 30 },
  ground: { flight: 120, ground: 5 },
  flight: { flight: 45, ground: 60 },
} as const;

/** `startMin` and `endMin` count from the epoch, so they compare across time zones. */
interface Interval {
  plan: Plan;
  date: string;
  startMin: number;
  endMin: number;
}

function toEpochMinutes(instant: string): number {
  return Date.parse(instant) / MILLISECONDS_PER_MINUTE;
}

function getCategory(plan: Plan): keyof typeof REQUIRED_GAPS_MIN {
  if (plan.kind === 'item' || !isTransportBooking(plan.booking)) {
    return 'activity';
  }
  return plan.booking.type === 'flight' ? 'flight' : 'ground';
}

function listBookingIntervals({ bookings }: DatedTrip): Interval[] {
  return bookings
    .filter(booking => booking.type !== 'lodging')
    .map((booking): Interval => ({
      plan: { kind: 'booking', booking },
      date: getLocalDate(booking.startAt),
      startMin: toEpochMinutes(booking.startAt),
      endMin: toEpochMinutes(booking.endAt ?? booking.startAt),
    }))
    .filter(
      ({ plan, startMin, endMin }) =>
        getCategory(plan) !== 'activity' || endMin - startMin <= MAX_ACTIVITY_MIN,
    );
}

function listItemIntervals(trip: DatedTrip, { getCity }: CheckContext): Interval[] {
  return trip.stops.flatMap(stop => {
    const items = trip.schedule.filter(item => item.stopId === stop.id);
    return [...groupBy(items, item => item.day)].flatMap(([day, dayItems]) => {
      if (day === null) {
        return [];
      }
      // One zone lookup a day, at noon: daylight-saving transitions happen at night.
      const date = addDays(trip.startDate, day - 1);
      const noonAt = createZonedTime(date, NOON, getCity(stop.cityId).timeZone);
      const midnightMin = toEpochMinutes(noonAt) - parseClockTime(NOON);
      return dayItems.flatMap(item => toItemInterval(item, date, midnightMin) ?? []);
    });
  });
}

function toItemInterval(item: ScheduleItem, date: string, midnightMin: number): Interval | null {
  if (!item.startTime) {
    return null;
  }
  const startMin = midnightMin + parseClockTime(item.startTime);
  return {
    plan: { kind: 'item', item },
    date,
    startMin,
    endMin: startMin + (item.durationMin ?? 0),
  };
}

/** True when `first` is the tour or ticket for the visit `second`, by position or by title. */
function isBookingForVisit(first: Plan, second: Plan): boolean {
  if (first.kind !== 'booking' || second.kind !== 'item' || isTransportBooking(first.booking)) {
    return false;
  }
  const { booking } = first;
  const { item } = second;
  const isSamePlace =
    hasCoordinates(booking) &&
    hasCoordinates(item) &&
    computeDistanceKm(booking, item) <= SAME_PLACE_KM;
  return (
    isSamePlace || [item.title, item.titleKo].some(title => title && booking.title.includes(title))
  );
}

/** The times of an estimate's leg are suggestions that already include changes and airport time. */
function isSuggestedLeg(plan: Plan): boolean {
  return (
    plan.kind === 'booking' &&
    plan.booking.status === 'planned' &&
    Boolean(plan.booking.sourceKey?.startsWith('leg:'))
  );
}

function compareIntervals(previous: Interval, { plan, date, startMin }: Interval): Finding | null {
  const availableMin = startMin - previous.endMin;
  if (availableMin < 0 || startMin === previous.startMin) {
    const isSameVisit =
      isBookingForVisit(previous.plan, plan) || isBookingForVisit(plan, previous.plan);
    return isSameVisit ? null : { kind: 'overlap', date, first: previous.plan, second: plan };
  }
  const category = getCategory(plan);
  if (
    plan.kind === 'item' ||
    category === 'activity' ||
    [previous.plan, plan].every(isSuggestedLeg)
  ) {
    return null;
  }
  const requiredMin = REQUIRED_GAPS_MIN[getCategory(previous.plan)][category];
  return availableMin < requiredMin
    ? {
        kind: 'tightConnection',
        date,
        previous: previous.plan,
        booking: plan.booking,
        availableMin,
        requiredMin,
      }
    : null;
}

/** Compares each timed plan with the earlier plan that ends last. */
export function checkTiming(trip: DatedTrip, context: CheckContext): Finding[] {
  const intervals = [...listBookingIntervals(trip), ...listItemIntervals(trip, context)].sort(
    (first, second) => first.startMin - second.startMin,
  );
  const findings: Finding[] = [];
  let previous: Interval | undefined;
  for (const interval of intervals) {
    const finding = previous && compareIntervals(previous, interval);
    if (finding) {
      findings.push(finding);
    }
    if (!previous || interval.endMin >= previous.endMin) {
      previous = interval;
    }
  }
  return findings;
}
