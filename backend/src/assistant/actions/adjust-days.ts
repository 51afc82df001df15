import { sumBy } from '@duru/core/collections';
import { diffSchedule } from '@duru/core/edits/diff';
import { computeDistanceKm, type Coordinates } from '@duru/core/geo/distance';
import { formatClockTime, parseClockTime } from '@duru/core/time/clock-time';
import type { ScheduleItem } from '@duru/core/trip/schedule-item';
import type { TripContent } from '@duru/core/trip/trip';

import { listSegmentItems, type DatedSegment } from '../../scheduling/days/segments';
import { findItemPoint } from '../../scheduling/items/item-roles';
import type { Action, DayStyle } from '../parser/action';
import { describeScope, explainUnchanged, listItems, MIN_PLANNED_ITEMS } from './day-scope';
import { describeDroppedItems } from './describe-items';
import { retimeSegment } from './retime-segment';
import { listOptionalSights, releaseItems } from './trip-changes';
import type { Outcome, Turn } from './turn';

const LATE_START = {
  minMin: parseClockTime('10:30'),
  maxMin: parseClockTime('20:00'),
  delayMin: 60,
};
/** The share of its sights that a lighter or replanned day gives up. */
const DROPPED_SHARE = 1 / 3;

export function listLowPrioritySights(turn: Turn, segment: DatedSegment) {
  const items = listSegmentItems(turn.trip, segment);
  const sights = items.length >= MIN_PLANNED_ITEMS ? listOptionalSights(turn, items) : [];
  return sights.slice(0, Math.ceil(sights.length * DROPPED_SHARE));
}

/** The sight farthest from the day's other places, if there are enough for one to stand out. */
function listOutlyingSights(turn: Turn, segment: DatedSegment): ScheduleItem[] {
  const sights = listOptionalSights(turn, listSegmentItems(turn.trip, segment)).flatMap(item => {
    const point = findItemPoint(turn.tools.catalogue, item);
    return point ? { item, point } : [];
  });
  const measureSpreadKm = (origin: Coordinates) =>
    sumBy(sights, ({ point }) => computeDistanceKm(origin, point));
  const [outlier] = sights.toSorted(
    (first, second) => measureSpreadKm(second.point) - measureSpreadKm(first.point),
  );
  return outlier && sights.length > 2 ? [outlier.item] : [];
}

/** On days that already have a plan, these styles take sights out instead of planning afresh. */
const SIGHT_SELECTORS: Partial<Record<DayStyle, typeof listOutlyingSights>> = {
  lighter: listLowPrioritySights,
  lessWalking: listOutlyingSights,
};

export function computeLaterStart(trip: TripContent, segments: DatedSegment[]): string {
  const [firstTime = '00:00'] = listItems(trip, segments)
    .flatMap(({ startTime }) => startTime ?? [])
    .sort();
  const { minMin, maxMin, delayMin } = LATE_START;
  return formatClockTime(Math.min(maxMin, Math.max(minMin, parseClockTime(firstTime) + delayMin)));
}

/** Applies one style to days that have a plan, adding no place. Null when they need planning. */
export async function adjustDays(
  turn: Turn,
  action: Action,
  segments: DatedSegment[],
): Promise<Outcome | null> {
  const { messages } = turn;
  const [style, ...otherStyles] = action.styles ?? [];
  const items = listItems(turn.trip, segments);
  if (
    !style ||
    otherStyles.length + action.subjectIds.length > 0 ||
    action.isReplan ||
    items.length < MIN_PLANNED_ITEMS
  ) {
    return null;
  }
  const selectSights = SIGHT_SELECTORS[style];
  if (!selectSights && style !== 'later') {
    return null;
  }

  const startTime =
    style === 'later' ? (action.time ?? computeLaterStart(turn.trip, segments)) : undefined;
  let { trip } = turn;
  for (const segment of segments) {
    const sights = selectSights?.(turn, segment) ?? [];
    if (startTime || sights.length > 0) {
      trip = await retimeSegment(turn, releaseItems(turn, trip, sights), segment, startTime);
    }
  }
  if (diffSchedule(turn.trip.schedule, trip.schedule).length === 0) {
    return explainUnchanged(turn, action, segments);
  }
  return {
    trip,
    lines: [
      messages.adjusted(describeScope(turn, action)),
      startTime ? messages.startsAt(startTime) : messages.styles[style],
      describeDroppedItems(turn, turn.trip, trip),
    ],
  };
}
