import type { SchedulePreferences } from '@duru/core/api/scheduling';
import { diffSchedule } from '@duru/core/edits/diff';

import type { DatedSegment } from '../../scheduling/days/segments';
import { isSuggestedItem } from '../../scheduling/items/item-roles';
import type { Action, DayStyle } from '../parser/action';
import type { Subject } from '../subjects/subject';
import { adjustDays, computeLaterStart, listLowPrioritySights } from './adjust-days';
import {
  describeScope,
  explainUnchanged,
  findScopeQuestion,
  listActionSegments,
  listItems,
  MIN_PLANNED_ITEMS,
  offerChanges,
} from './day-scope';
import { describeDroppedItems } from './describe-items';
import { releaseItems } from './trip-changes';
import type { Outcome, Turn } from './turn';

const PREFERENCES_BY_STYLE: Record<DayStyle, SchedulePreferences> = {
  lighter: { pace: 'relaxed', existingItems: 'replace' },
  fuller: { pace: 'packed' },
  indoors: { isIndoors: true, existingItems: 'replace' },
  children: { isForChildren: true, pace: 'relaxed', existingItems: 'replace' },
  lessWalking: { hasLessWalking: true, existingItems: 'replace' },
  earlier: { startTime: '08:00' },
  // Its start time depends on the current plan.
  later: {},
};
const MAX_HIGHLIGHTS = 3;

function createPreferences(
  turn: Turn,
  action: Action,
  subjects: Subject[],
  segments: DatedSegment[],
): SchedulePreferences {
  const { styles = [], isReplan, excludesSubjects, placeKinds = [] } = action;
  const placeIds = subjects.flatMap(({ place }) => place?.id ?? []);
  const startTime =
    action.time ?? (styles.includes('later') ? computeLaterStart(turn.trip, segments) : null);
  // The scheduler is deterministic, so a different plan needs different candidates.
  const stalePlaceIds = (isReplan && styles.length === 0 ? segments : [])
    .flatMap(segment => listLowPrioritySights(turn, segment))
    .filter(isSuggestedItem)
    .flatMap(({ placeId }) => placeId ?? []);
  const refusedPlaceIds = [...new Set(segments.map(({ stop }) => stop.cityId))]
    .flatMap(cityId => turn.tools.catalogue.listPlaces(cityId))
    .flatMap(({ id, kind }) => (placeKinds.includes(kind) ? id : []));
  const otherExcludedIds = excludesSubjects
    ? placeIds
    : stalePlaceIds.filter(id => !placeIds.includes(id));
  return {
    ...((placeKinds.length > 0 || isReplan) && { existingItems: 'replace' }),
    ...styles.reduce(
      (preferences, style) => ({ ...preferences, ...PREFERENCES_BY_STYLE[style] }),
      {},
    ),
    ...(startTime && { startTime }),
    includePlaceIds: excludesSubjects ? [] : placeIds,
    excludePlaceIds: [...refusedPlaceIds, ...otherExcludedIds],
  };
}

async function runScheduler(
  turn: Turn,
  action: Action,
  segments: DatedSegment[],
  preferences: SchedulePreferences,
) {
  const days = segments.map(({ day }) => day);
  const stopIds =
    action.cityIds.length > 0 ? new Set(segments.map(({ stop }) => stop.id)) : [undefined];
  const unplacedPlaceIds: string[] = [];
  let { trip } = turn;
  for (const stopId of stopIds) {
    const plan = await turn.tools.scheduling.planSchedule(trip, { days, stopId, preferences });
    trip = { ...trip, schedule: plan.schedule };
    unplacedPlaceIds.push(...plan.unplacedPlaceIds);
  }
  return { trip, unplacedPlaceIds };
}

export async function planDays(turn: Turn, action: Action, subjects: Subject[]): Promise<Outcome> {
  const { messages, tools } = turn;
  const { styles = [] } = action;
  const question = findScopeQuestion(turn, action, styles.length === 0 && !action.isReplan);
  if (question) {
    return question;
  }
  const segments = listActionSegments(turn.trip, action);
  // A remark about a planned day is more often a complaint than a request to add to it.
  const isPlanned = listItems(turn.trip, segments).length >= MIN_PLANNED_ITEMS;
  if (action.isGuess && action.days.length > 0 && isPlanned) {
    return offerChanges(turn, action);
  }
  const adjustment = action.placeKinds ? null : await adjustDays(turn, action, segments);
  if (adjustment) {
    return adjustment;
  }

  const preferences = createPreferences(turn, action, subjects, segments);
  const { trip, unplacedPlaceIds } = await runScheduler(turn, action, segments, preferences);
  if (diffSchedule(turn.trip.schedule, trip.schedule).length === 0) {
    return explainUnchanged(turn, action, segments);
  }
  const listPlaces = (ids: string[]) => ids.flatMap(id => tools.catalogue.findPlace(id) ?? []);
  const places = listPlaces(
    listItems(trip, segments).flatMap(item => (item.startTime ? item.placeId : null) ?? []),
  ).sort((first, second) => second.importance - first.importance);
  const unplacedNames = listPlaces(unplacedPlaceIds).map(turn.getName).join(', ');
  return {
    trip,
    lines: [
      messages.planned(describeScope(turn, action)),
      ...styles.map(style => messages.styles[style]),
      action.placeKinds && describeDroppedItems(turn, turn.trip, trip),
      preferences.startTime && messages.startsAt(preferences.startTime),
      places.length > 0 &&
        messages.highlights(places.length, places.slice(0, MAX_HIGHLIGHTS).map(turn.getName)),
      unplacedNames && messages.unplaced(unplacedNames),
      !trip.startDate && messages.undatedPlan,
    ],
  };
}

export function clearDays(turn: Turn, action: Action): Outcome {
  const items = listItems(turn.trip, listActionSegments(turn.trip, action));
  const scope = describeScope(turn, action);
  return (
    findScopeQuestion(turn, action, false) ?? {
      trip: releaseItems(turn, turn.trip, items),
      lines: [
        items.length > 0 ? turn.messages.cleared(scope) : turn.messages.nothingPlanned(scope),
      ],
    }
  );
}
