import { sumBy } from '@duru/core/collections';
import { computeDistanceKm } from '@duru/core/geo/distance';
import { formatClockTime, MINUTES_PER_DAY, parseClockTime } from '@duru/core/time/clock-time';

import {
  isWholeDay,
  listSegmentItems,
  listSegments,
  type DatedSegment,
} from '../../scheduling/days/segments';
import {
  findItemPlace,
  findItemPoint,
  getItemDurationMin,
  hasFixedTime,
} from '../../scheduling/items/item-roles';
import { listBookedPlaces } from '../../scheduling/places/booked-places';
import { narrowCandidates } from '../narrow-candidates';
import type { Action } from '../parser/action';
import type { Subject } from '../subjects/subject';
import { askForDay, askForPlace } from './clarifications';
import { describeOpening, isClosed } from './opening-checks';
import { placeSubject } from './place-subject';
import { planDayTrip } from './plan-day-trip';
import { removeItems } from './trip-changes';
import type { Outcome, Turn } from './turn';

// In choosing a day, an hour already planned weighs as much as this distance from its places.
const KM_PER_PLANNED_HOUR = 0.25;
const EMPTY_DAY_KM = 2;

function chooseSegment(turn: Turn, action: Action, { place }: Subject, segments: DatedSegment[]) {
  const { catalogue } = turn.tools;
  const getCost = (segment: DatedSegment) => {
    const items = listSegmentItems(turn.trip, segment);
    const points = items.flatMap(item => findItemPoint(catalogue, item) ?? []);
    const plannedMin = sumBy(items, item => getItemDurationMin(catalogue, item));
    const distanceKm =
      place && points.length > 0
        ? Math.min(...points.map(point => computeDistanceKm(point, place)))
        : EMPTY_DAY_KM;
    return distanceKm + (plannedMin / 60) * KM_PER_PLANNED_HOUR;
  };
  return narrowCandidates(
    segments,
    ({ date }) => !date || date >= turn.today,
    ({ day }) => day === action.contextDay,
    isWholeDay,
  ).toSorted((first, second) => getCost(first) - getCost(second))[0];
}

/** The time asked for, or else the one that the user had set. */
function findTime({ time, shiftMin }: Action, { items: [item] }: Subject): string | null {
  if (shiftMin && item?.startTime) {
    const startMin = parseClockTime(item.startTime) + shiftMin;
    return formatClockTime(Math.min(MINUTES_PER_DAY - 1, Math.max(0, startMin)));
  }
  return time ?? (item && hasFixedTime(item) ? item.startTime : null);
}

export function describeBooking(turn: Turn, { place }: Subject): string | null {
  const isBooked =
    place &&
    listBookedPlaces(turn.tools.catalogue, place.cityId, turn.trip.bookings).includes(place);
  return isBooked ? turn.messages.bookingUnchanged(turn.getName(place)) : null;
}

/** The days spent in the subject's city, day trips included. An own item can go on any day. */
export function listReachableSegments({ trip, tools }: Turn, { place }: Subject): DatedSegment[] {
  return listSegments(trip, {}).filter(
    segment =>
      !place ||
      segment.stop.cityId === place.cityId ||
      listSegmentItems(trip, segment).some(
        item => findItemPlace(tools.catalogue, item)?.cityId === place.cityId,
      ),
  );
}

/** Adds, moves or times a place. */
export async function schedulePlace(
  turn: Turn,
  action: Action,
  [subject]: Subject[],
): Promise<Outcome> {
  if (!subject) {
    return askForPlace(turn, action);
  }
  const segments = listReachableSegments(turn, subject);
  if (segments.length === 0) {
    return planDayTrip(turn, action, [subject]);
  }

  const { messages } = turn;
  const {
    place,
    items: [item],
  } = subject;
  const name = turn.getName(subject);
  const time = findTime(action, subject);
  const day = action.days[0] ?? item?.day;
  const openSegments = segments.filter(({ date }) => !isClosed(place, date, time));
  const otherSegments = openSegments.filter(segment => segment.day !== item?.day);
  if (item?.day && item.day === day && (!time || (time === item.startTime && hasFixedTime(item)))) {
    return askForDay(
      turn,
      `${messages.scheduledOn(name, item.day, item.startTime)} ${messages.moveWhere}`,
      otherSegments,
    );
  }

  const segment = day
    ? segments.findLast(candidate => candidate.day === day)
    : (chooseSegment(turn, action, subject, openSegments) ?? segments[0]);
  if (!segment) {
    return askForDay(
      turn,
      `${messages.inOtherCity(name, turn.getCityName(subject.cityId ?? ''))} ${messages.otherDay}`,
      otherSegments,
    );
  }
  if (place && segment.date && isClosed(place, segment.date, time)) {
    const question = isClosed(place, segment.date) ? messages.otherDay : messages.otherTime;
    return askForDay(
      turn,
      `${describeOpening(turn, place, segment.date)} ${question}`,
      otherSegments,
    );
  }

  const placed = await placeSubject(turn, turn.trip, { subject, item, segment, time });
  if (!placed.isFitted && !day) {
    const remainingSegments = otherSegments.filter(other => other !== segment);
    if (remainingSegments.length > 0) {
      return askForDay(
        turn,
        `${messages.noRoom(name, segment.day)} ${messages.otherDay}`,
        remainingSegments,
      );
    }
  }
  const describe = item?.day ? messages.moved : messages.added;
  return {
    trip: placed.trip,
    lines: [
      describe(name, segment.day, placed.time),
      ...placed.notes,
      describeBooking(turn, subject) ??
        (!item && place?.bookAhead && messages.bookAhead[place.bookAhead](name)),
    ],
    focus: { day: segment.day },
  };
}

export function removePlace(turn: Turn, action: Action, [subject]: Subject[]): Outcome {
  if (!subject) {
    return askForPlace(turn, action);
  }
  const name = turn.getName(subject);
  const items = narrowCandidates(subject.items, ({ day }) => action.days.includes(day ?? 0));
  if (items.length === 0) {
    return { lines: [turn.messages.notScheduled(name)] };
  }
  return {
    trip: removeItems(turn, turn.trip, items),
    lines: [turn.messages.removed(name), describeBooking(turn, subject)],
  };
}
