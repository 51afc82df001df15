import { getElement } from '@duru/core/collections';

import { hasFixedTime } from '../../scheduling/items/item-roles';
import type { Action } from '../parser/action';
import type { Subject } from '../subjects/subject';
import { askForPlace } from './clarifications';
import { describeBooking, listReachableSegments } from './edit-places';
import { swapCities } from './edit-route';
import { describeOpening, isClosed } from './opening-checks';
import { placeSubject, type Placement } from './place-subject';
import { swapDays } from './swap-days';
import { applyDrafts, removeItems } from './trip-changes';
import type { Outcome, Turn } from './turn';

/** `subject` on the day, and at the user's time, of `other`. Null when that day is in another city. */
function findPlacement(turn: Turn, subject: Subject, other: Subject): Placement | null {
  const otherItem = getElement(other.items, 0);
  const segment = listReachableSegments(turn, subject).find(
    ({ day, stop }) => day === otherItem.day && stop.id === otherItem.stopId,
  );
  const time = hasFixedTime(otherItem) ? otherItem.startTime : null;
  return segment ? { subject, item: subject.items[0], segment, time } : null;
}

/** Two places on one day exchange their order. The later one is pinned to the earlier one's time. */
async function swapWithinDay(turn: Turn, first: Subject, second: Subject): Promise<Outcome> {
  const visits = [first, second]
    .map(subject => ({ subject, item: getElement(subject.items, 0) }))
    .sort((one, other) => one.item.order - other.item.order);
  const [early, late] = [getElement(visits, 0), getElement(visits, 1)];
  const line = turn.messages.swapped(turn.getName(early.subject), turn.getName(late.subject));
  const placement = findPlacement(turn, late.subject, early.subject);
  if (placement && early.item.isAutoTimed) {
    const placed = await placeSubject(turn, turn.trip, {
      ...placement,
      time: early.item.startTime,
    });
    return { trip: placed.trip, lines: [line, ...placed.notes] };
  }
  const replacements = new Map([
    [early.item, late.item],
    [late.item, early.item],
  ]);
  const schedule = turn.trip.schedule.map(item => {
    const { order, startTime, isAutoTimed } = item;
    return { ...(replacements.get(item) ?? item), order, startTime, isAutoTimed };
  });
  return { trip: { ...turn.trip, schedule }, lines: [line] };
}

/** Exchanges the days of two scheduled places, or replaces `first` when `second` has no day. */
async function swapAcrossDays(turn: Turn, first: Subject, second: Subject): Promise<Outcome> {
  const { messages, getName } = turn;
  const isExchange = Boolean(second.items[0]?.day);
  const placements = [
    findPlacement(turn, second, first),
    ...(isExchange ? [findPlacement(turn, first, second)] : []),
  ];
  const { id: itemId, stopId } = getElement(first.items, 0);
  // The first place leaves its day beforehand, which makes room for the second.
  let trip = isExchange
    ? applyDrafts(turn, turn.trip, [{ type: 'moveScheduleItem', itemId, stopId, dayOffset: null }])
    : removeItems(turn, turn.trip, first.items);
  const lines: Outcome['lines'] = [
    (isExchange ? messages.swapped : messages.replaced)(getName(first), getName(second)),
  ];

  for (const placement of placements) {
    if (!placement) {
      return { lines: [messages.placesInOtherCities] };
    }
    const {
      subject: { place },
      segment: { date },
      time,
    } = placement;
    if (place && date && isClosed(place, date, time)) {
      return { lines: [describeOpening(turn, place, date), messages.notSwapped] };
    }
    const placed = await placeSubject(turn, trip, placement);
    trip = placed.trip;
    lines.push(...placed.notes);
  }
  return { trip, lines: [...lines, describeBooking(turn, first), describeBooking(turn, second)] };
}

export function runSwap(
  turn: Turn,
  action: Action,
  subjects: Subject[],
): Outcome | Promise<Outcome> {
  const hasDay = ({ items }: Subject) => Number(Boolean(items[0]?.day));
  const [first, second] = subjects.slice(0, 2).sort((one, other) => hasDay(other) - hasDay(one));
  if (!first || !second) {
    if (action.days.length > 1) {
      return swapDays(turn, action.days.slice(0, 2));
    }
    return action.cityIds.length > 1 ? swapCities(turn, action) : askForPlace(turn, action);
  }
  if (!hasDay(first)) {
    return {
      lines: [turn.messages.notScheduled(turn.getName(first))],
      choices: [turn.messages.addChoice(turn.getName(second))],
    };
  }
  return first.items[0]?.day === second.items[0]?.day
    ? swapWithinDay(turn, first, second)
    : swapAcrossDays(turn, first, second);
}
