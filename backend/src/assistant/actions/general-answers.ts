import { getElement } from '@duru/core/collections';
import { listTripDays } from '@duru/core/trip/days';
import { getItemTitle } from '@duru/core/trip/schedule-item';

import type { Action } from '../parser/action';
import type { Subject } from '../subjects/subject';
import { offerCity } from './clarifications';
import { describeScope, listActionSegments, offerChanges } from './day-scope';
import { formatTitles } from './describe-items';
import { describePlace } from './place-answers';
import type { Outcome, Turn } from './turn';

export function showSchedule(turn: Turn, action: Action, subjects: Subject[]): Outcome {
  if (subjects.length > 0) {
    return describePlace(turn, action, subjects);
  }
  const { trip, messages, language } = turn;
  const days = [...new Set(listActionSegments(trip, action).map(({ day }) => day))];
  const listItems = (day: number) => trip.schedule.filter(item => item.day === day);
  const plannedDays = days.filter(day => listItems(day).length > 0);
  const scope = describeScope(turn, action);
  if (plannedDays.length === 0) {
    return { lines: [messages.nothingPlanned(scope)], choices: [messages.planChoice(scope)] };
  }
  const rows =
    days.length === 1
      ? days
          .flatMap(listItems)
          .map(item => `${item.startTime ?? '•'} ${getItemTitle(item, language)}`)
      : plannedDays.map(
          day => `• ${messages.dayChoice(day)}: ${formatTitles(turn, listItems(day))}`,
        );
  return { lines: [messages.currentPlan(scope), ...rows] };
}

export function listExamples({ trip, messages, today }: Turn): string[] {
  const tripDays = listTripDays(trip);
  const { day } = tripDays.find(({ date }) => date === today) ?? getElement(tripDays, 1);
  return [messages.planChoice(messages.days([day])), ...messages.questionChoices];
}

/** Offers what can be done with whatever the message did name. */
export function answerUnknown(turn: Turn, action: Action, subjects: Subject[]): Outcome {
  if (subjects.length > 0) {
    return describePlace(turn, action, subjects);
  }
  const { messages } = turn;
  if (action.days.length + action.cityIds.length === 0) {
    return { lines: [messages.notUnderstood, messages.abilities], choices: listExamples(turn) };
  }
  if (listActionSegments(turn.trip, action).length === 0) {
    return offerCity(turn, getElement(action.cityIds, 0));
  }
  return offerChanges(turn, action);
}
