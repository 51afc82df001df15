import { addDays, getWeekdayIndex } from '@duru/core/time/dates';
import type { TripDay } from '@duru/core/trip/days';

import { isDayInCity } from '../../scheduling/days/segments';
import { narrowCandidates } from '../narrow-candidates';
import type { SubjectMatch } from '../subjects/find-subjects';
import type { Subject } from '../subjects/subject';
import type { DayReference } from './tagged-text';

/** A place this much more important than its namesakes is meant without asking. */
const DECISIVE_IMPORTANCE_GAP = 2;

export interface DayContext {
  tripDays: TripDay[];
  today: string;
  /** The city that the request names, within which "the second day" counts. */
  namedCityId: string | undefined;
  /** The city of the request's place, which only decides between equal weekdays. */
  placeCityId?: string | null;
  focusDay: number | null;
}

function listWeekdays(weekdayIndex: number, context: DayContext): TripDay[] {
  const { tripDays, today, namedCityId, placeCityId, focusDay } = context;
  const days = narrowCandidates(
    tripDays.filter(({ date }) => date && getWeekdayIndex(date) === weekdayIndex),
    day => isDayInCity(day, namedCityId ?? placeCityId),
  );
  if (tripDays.some(({ date }) => date === today)) {
    return narrowCandidates(days, ({ date }) => (date ?? '') >= today).slice(0, 1);
  }
  const focusStop = tripDays.find(({ day }) => day === focusDay)?.stop;
  return narrowCandidates(days, ({ stop }) => stop === focusStop);
}

function listCandidateDays(reference: DayReference, context: DayContext): (TripDay | undefined)[] {
  const { tripDays, today, namedCityId, focusDay } = context;
  const cityDays = narrowCandidates(tripDays, ({ stop }) => stop.cityId === namedCityId);

  switch (reference.by) {
    case 'number': {
      // "Day 2 in Rome" is the trip's day 2 if that is in Rome, and otherwise Rome's second day.
      const tripDay = tripDays[reference.day - 1];
      return [tripDay && isDayInCity(tripDay, namedCityId) ? tripDay : cityDays[reference.day - 1]];
    }
    case 'index':
      return [cityDays.at(reference.index)];
    case 'weekday':
      return listWeekdays(reference.weekdayIndex, context);
    case 'date':
      return tripDays.filter(({ date }) => date && date === reference.date);
    case 'dayOfMonth': {
      // Koreans also write 3일 for day 3.
      const days = tripDays.filter(({ date }) => Number(date?.slice(8)) === reference.dayOfMonth);
      return days.length > 0 ? days : [cityDays[reference.dayOfMonth - 1]];
    }
    case 'today':
      return tripDays.filter(({ date }) => date === addDays(today, reference.offset));
    case 'focus':
      return focusDay ? [tripDays[focusDay - 1 + reference.offset]] : [];
  }
}

/** The day numbers that `reference` can mean: none if it is outside the trip. */
export function resolveDay(reference: DayReference, context: DayContext): number[] {
  return listCandidateDays(reference, context).flatMap(tripDay => tripDay?.day ?? []);
}

/** The subjects that a name can mean, likeliest first. `cityIds` are those the request is about. */
export function resolveSubject(
  matches: SubjectMatch[],
  cityIds: string[],
  prefersScheduled: boolean,
): Subject[] {
  const candidates = narrowCandidates(
    matches,
    ({ subject }) => cityIds.includes(subject.cityId ?? ''),
    ({ subject }) => prefersScheduled && subject.items.length > 0,
  );
  const maxLength = Math.max(...candidates.map(({ length }) => length));
  const subjects = narrowCandidates(
    candidates.filter(({ length }) => length === maxLength).map(({ subject }) => subject),
    subject => subject.isOnRoute,
  );
  const getImportance = (subject: Subject) => subject.place?.importance ?? Infinity;
  const maxImportance = Math.max(...subjects.map(getImportance));
  return narrowCandidates(
    subjects,
    subject => !subject.place || getImportance(subject) > maxImportance - DECISIVE_IMPORTANCE_GAP,
  );
}
