import { parseOpeningHours } from '@duru/core/catalogue/opening-hours';
import type { Place } from '@duru/core/catalogue/place';
import { groupBy } from '@duru/core/collections';
import { formatOpeningIntervals, formatWeekdayIndex } from '@duru/core/format/opening-hours';

import type { Action } from '../parser/action';
import type { Subject } from '../subjects/subject';
import { askForPlace } from './clarifications';
import { describeOpening, findDayDate, isClosed } from './opening-checks';
import type { Outcome, Turn } from './turn';

function listWeeklyHours({ format, language, messages }: Turn, hours: string): string[] {
  const weekdays = parseOpeningHours(hours).map((intervals, index) => ({
    name: formatWeekdayIndex(index, format),
    hoursText: formatOpeningIntervals(intervals, language) || messages.closed,
  }));
  return [...groupBy(weekdays, ({ hoursText }) => hoursText)].map(([hoursText, group]) => {
    const days =
      group.length === weekdays.length
        ? messages.everyDay
        : group.map(({ name }) => name).join(', ');
    return `• ${days}: ${hoursText}`;
  });
}

export function answerHours(turn: Turn, action: Action, [subject]: Subject[]): Outcome {
  if (!subject) {
    return askForPlace(turn, action);
  }
  const { place, items } = subject;
  const name = turn.getName(subject);
  const date = findDayDate(
    turn.trip,
    action.days[0] ?? (action.hasUnknownDay ? null : items[0]?.day),
  );
  const dateLine =
    place && date && (place.hours ?? isClosed(place, date)) && describeOpening(turn, place, date);
  if (!place?.hours) {
    return { lines: [dateLine || turn.messages.hoursUnknown(name)] };
  }
  return {
    lines: [
      dateLine || turn.messages.usualHours(name),
      ...listWeeklyHours(turn, place.hours),
      turn.messages.holidayHours,
    ],
  };
}

export function describeAdmission({ messages, format, getName }: Turn, place: Place): string {
  const { admission, priceYear } = place;
  if (!admission) {
    return messages.admissionUnknown(getName(place));
  }
  return admission.amount === 0
    ? messages.admissionFree(getName(place))
    : messages.admission(getName(place), format.formatMoney(admission), priceYear);
}

export function getPlaceNote({ language }: Turn, place: Place): string | null {
  return language === 'ko' ? place.noteKo : place.note;
}

export function describePlace(turn: Turn, action: Action, [subject]: Subject[]): Outcome {
  if (!subject) {
    return askForPlace(turn, action);
  }
  const { messages, format } = turn;
  const {
    place,
    items: [item],
  } = subject;
  const name = turn.getName(subject);
  return {
    lines: [
      item?.day
        ? messages.scheduledOn(name, item.day, item.startTime)
        : messages.notScheduled(name),
      place && getPlaceNote(turn, place),
      place && messages.visitLength(format.formatDuration(place.durationMin)),
      place?.admission && describeAdmission(turn, place),
    ],
    choices: [
      item?.day ? messages.removeChoice(name) : messages.addChoice(name),
      ...(place ? messages.placeChoices : []),
    ],
  };
}
