import { getElement } from '@duru/core/collections';
import { getItemTitle } from '@duru/core/trip/schedule-item';
import type { TripContent } from '@duru/core/trip/trip';

import { listSegmentItems, listSegments, type DatedSegment } from '../../scheduling/days/segments';
import { isSuggestedItem } from '../../scheduling/items/item-roles';
import { narrowCandidates } from '../narrow-candidates';
import type { Action } from '../parser/action';
import { askForDay, offerCity } from './clarifications';
import type { Outcome, Turn } from './turn';

/** Days with fewer items have no plan to adjust yet. */
export const MIN_PLANNED_ITEMS = 2;
const MAX_REMOVAL_CHOICES = 3;

export function listActionSegments(trip: TripContent, { days, cityIds }: Action): DatedSegment[] {
  const segments = listSegments(trip, days.length > 0 ? { days } : {});
  const isInCity = ({ stop }: DatedSegment) => cityIds.includes(stop.cityId);
  return days.length === 0 && cityIds.length > 0
    ? segments.filter(isInCity)
    : narrowCandidates(segments, isInCity);
}

export function listItems(trip: TripContent, segments: DatedSegment[]) {
  return segments.flatMap(segment => listSegmentItems(trip, segment));
}

export function describeScope(turn: Turn, { days, cityIds }: Action): string {
  return days.length > 0
    ? turn.messages.days(days)
    : cityIds.map(turn.getCityName).join(', ') || turn.messages.wholeTrip;
}

export function explainUnchanged(turn: Turn, action: Action, segments: DatedSegment[]): Outcome {
  const ownItems = listItems(turn.trip, segments).filter(item => !isSuggestedItem(item));
  return {
    lines: [turn.messages.planUnchanged(describeScope(turn, action))],
    choices: ownItems
      .slice(0, MAX_REMOVAL_CHOICES)
      .map(item => turn.messages.removeChoice(getItemTitle(item, turn.language))),
  };
}

export function offerChanges(turn: Turn, action: Action): Outcome {
  const { messages } = turn;
  const scope = describeScope(turn, action);
  return {
    lines: [messages.whatAbout(scope)],
    choices: [
      messages.planChoice(scope),
      ...Object.values(messages.styleChoices),
      messages.showChoice,
    ],
  };
}

export function findScopeQuestion(
  turn: Turn,
  action: Action,
  defaultsToWholeTrip: boolean,
): Outcome | null {
  const { days, cityIds, isWholeTrip } = action;
  if (listActionSegments(turn.trip, action).length === 0) {
    return offerCity(turn, getElement(cityIds, 0));
  }
  if (days.length + cityIds.length > 0 || isWholeTrip || defaultsToWholeTrip) {
    return null;
  }
  const question = askForDay(turn, turn.messages.whichDay);
  return { ...question, choices: [turn.messages.wholeTripChoice, ...(question.choices ?? [])] };
}
