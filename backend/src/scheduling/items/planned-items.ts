import { getElement } from '@duru/core/collections';
import { createDerivedId } from '@duru/core/ids';
import { formatClockTime } from '@duru/core/time/clock-time';
import type { ScheduleItem } from '@duru/core/trip/schedule-item';
import { josa } from 'es-hangul';

import type { ItemLabel, LabelledActivity } from '../activities/activity';
import type { DayPlan } from '../city/city-task';
import { roundDownToStep, roundUpToStep } from '../city/time-step';
import type { DayFrame } from '../days/day-frame';
import { listSegmentItems } from '../days/segments';
import type { PlanningContext } from '../planning-context';
import { findItemPlace, getItemRole } from './item-roles';

const MIN_FREE_TIME_MIN = 60;
const FREE_TIME_LABEL: ItemLabel = { title: 'Free time', titleKo: '자유 시간', placeId: null };

type Entry = Pick<LabelledActivity, 'item' | 'point' | 'durationMin'> & { startMin: number };

function listActivityEntries(plan: DayPlan, activities: LabelledActivity[]): Entry[] {
  return plan.activities.flatMap(({ activityIndex, startMin, idleMin }) => {
    const entry = { ...getElement(activities, activityIndex), startMin };
    const freeTime = {
      item: FREE_TIME_LABEL,
      point: entry.point,
      startMin: roundUpToStep(startMin + entry.durationMin),
      durationMin: roundDownToStep(idleMin),
    };
    return idleMin >= MIN_FREE_TIME_MIN ? [entry, freeTime] : [entry];
  });
}

/** Both journeys are located in the destination, where they meet the rest of the day. */
function listDayTripEntries(context: PlanningContext, frame: DayFrame, plan: DayPlan): Entry[] {
  const { city, base: point, dayTripMin: durationMin } = frame;
  if (durationMin === null) {
    return [];
  }
  const home = context.catalogue.getCity(frame.stop.cityId);
  const createEntry = (title: string, titleKo: string, startMin: number) => ({
    item: { title, titleKo, placeId: null },
    point,
    durationMin,
    startMin,
  });
  const outboundMin = Math.max(0, plan.departureMin - durationMin);
  return [
    createEntry(`Travel to ${city.name}`, `${josa(city.nameKo, '으로/로')} 이동`, outboundMin),
    createEntry(`Return to ${home.name}`, `${josa(home.nameKo, '으로/로')} 복귀`, plan.returnMin),
  ];
}

/** Derives an id from `name` that is not in `takenIds`, and adds it to them. */
function allocateId(tripId: string, name: string, takenIds: Set<string>): string {
  let id = createDerivedId(`${tripId}/${name}`);
  while (takenIds.has(id)) {
    id = createDerivedId(id);
  }
  takenIds.add(id);
  return id;
}

/** Turns a day's plan into items. The same plan yields the same ids, so replanning is idempotent. */
export function createPlannedItems(
  context: PlanningContext,
  frame: DayFrame,
  plan: DayPlan,
  activities: LabelledActivity[],
): ScheduleItem[] {
  const { trip, catalogue } = context;
  const { stop, dayOffset, day } = frame;
  const takenIds = new Set(trip.schedule.map(({ id }) => id));
  listSegmentItems(trip, frame)
    .filter(item => !item.placeId && getItemRole(context, item) === 'released')
    .forEach(({ id }) => takenIds.delete(id));

  const entries = [
    ...listActivityEntries(plan, activities),
    ...listDayTripEntries(context, frame, plan),
  ];
  return entries.map(({ item, point, startMin, durationMin }) => {
    const name = `${stop.id}/${dayOffset}/${item.placeId ?? item.title}`;
    const place = findItemPlace(catalogue, item);
    return {
      note: '',
      ...item,
      ...point,
      id: 'id' in item ? item.id : allocateId(trip.id, name, takenIds),
      tripId: trip.id,
      stopId: stop.id,
      dayOffset,
      day,
      order: 0,
      titleKo: item.titleKo ?? (item.title === place?.name ? place.nameKo : null),
      startTime: formatClockTime(startMin),
      isAutoTimed: true,
      durationMin,
    };
  });
}
