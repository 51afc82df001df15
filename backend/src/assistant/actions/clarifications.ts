import { getItemTitle } from '@duru/core/trip/schedule-item';
import { listTripDays } from '@duru/core/trip/days';

import type { DatedSegment } from '../../scheduling/days/segments';
import { narrowCandidates } from '../narrow-candidates';
import type { Action } from '../parser/action';
import type { Subject } from '../subjects/subject';
import type { Outcome, Turn } from './turn';

// Each choice is a message that the parser reads back as the missing argument.

const MAX_DAY_CHOICES = 10;
const MAX_PLACE_CHOICES = 4;

function createQuestion(text: string, choices: string[]): Outcome {
  return { lines: [text], choices, isQuestion: true };
}

export function askForDay(
  turn: Turn,
  text: string,
  days: DatedSegment[] = listTripDays(turn.trip),
): Outcome {
  const choices = narrowCandidates(days, ({ date }) => !date || date >= turn.today)
    .toSorted((first, second) => first.day - second.day)
    .slice(0, MAX_DAY_CHOICES)
    .map(({ day, date, stop }) => {
      const detail = date ? turn.format.formatDate(date) : turn.getCityName(stop.cityId);
      return `${turn.messages.dayChoice(day)} · ${detail}`;
    });
  return createQuestion(text, choices);
}

export function askForCity(turn: Turn): Outcome {
  return createQuestion(
    turn.messages.whichCity,
    turn.trip.stops.map(({ cityId }) => turn.getCityName(cityId)),
  );
}

/** Offers places of the schedule, or for an addition the best ones that are not in it yet. */
export function askForPlace(turn: Turn, { kind, days, cityIds, contextDay }: Action): Outcome {
  const { trip, tools, messages, language } = turn;
  const [tripDay] = narrowCandidates(
    listTripDays(trip),
    ({ stop }) => cityIds.includes(stop.cityId),
    ({ day }) => day === (days[0] ?? contextDay),
  );
  const scheduledNames = narrowCandidates(
    trip.schedule.filter(item => item.placeId),
    item => item.day === tripDay?.day,
  ).map(item => getItemTitle(item, language));
  const otherNames = tools.catalogue
    .listPlaces(tripDay?.stop.cityId ?? '')
    .filter(place => !trip.schedule.some(item => item.placeId === place.id))
    .map(turn.getName);
  const names = [
    ...(kind === 'schedule' ? [] : scheduledNames),
    ...(kind === 'remove' ? [] : otherNames),
  ];
  return createQuestion(
    kind === 'schedule' ? messages.placeNotFound : messages.whichPlace,
    names.slice(0, MAX_PLACE_CHOICES),
  );
}

export function offerCity(turn: Turn, cityId: string): Outcome {
  const city = turn.getCityName(cityId);
  return { lines: [turn.messages.notOnRoute(city)], choices: [turn.messages.addChoice(city)] };
}

/** The question to ask before `action` can run, if one of its references is unclear. */
export function findClarification(turn: Turn, action: Action, options: Subject[]): Outcome | null {
  const { trip, messages } = turn;
  const tripDays = listTripDays(trip);
  if (options.length > 1) {
    const names = options.map(subject =>
      subject.cityId
        ? `${turn.getName(subject)} · ${turn.getCityName(subject.cityId)}`
        : turn.getName(subject),
    );
    return createQuestion(messages.whichOne, names);
  }
  if (action.dayOptions.length > 1) {
    return askForDay(
      turn,
      messages.whichWeek,
      tripDays.filter(({ day }) => action.dayOptions.includes(day)),
    );
  }
  // A day from an earlier message or request can be gone, once the trip has been shortened.
  const hasUnknownDay = action.hasUnknownDay || action.days.some(day => day > tripDays.length);
  // Opening hours are given for the whole week when the day is not in the trip.
  if (hasUnknownDay && action.kind !== 'hours') {
    return askForDay(turn, messages.unknownDay(tripDays.length, trip.startDate !== null));
  }
  return null;
}
