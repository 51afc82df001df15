import { getArrivalDays } from '../trip/days';
import type { ScheduleItem, SchedulePosition } from '../trip/schedule-item';
import type { Stop } from '../trip/stop';

function clampToStop(position: SchedulePosition, stop: Stop | undefined): SchedulePosition {
  if (!stop) {
    return { stopId: null, dayOffset: null };
  }
  const hasDay = position.dayOffset !== null && position.dayOffset <= stop.nights;
  return { stopId: stop.id, dayOffset: hasDay ? position.dayOffset : null };
}

/** A position whose day no longer exists becomes unscheduled; it keeps its stop if that remains. */
export function clampPosition(
  position: SchedulePosition,
  stops: readonly Stop[],
): SchedulePosition {
  const stop = stops.find(({ id }) => id === position.stopId);
  return clampToStop(position, stop);
}

const UNSCHEDULED_SORT_KEY = Number.MAX_SAFE_INTEGER;

/**
 * Sorts items by day, unscheduled ones last, and recomputes `day` and `order`.
 * An unchanged item keeps its identity, so that its row does not render again.
 */
export function normalizeSchedule(
  schedule: readonly ScheduleItem[],
  stops: readonly Stop[],
): ScheduleItem[] {
  const arrivalDays = getArrivalDays(stops);
  const stopsById = new Map<string | null, Stop>(stops.map(stop => [stop.id, stop]));
  const entries = schedule.map(item => {
    const { stopId, dayOffset } = clampToStop(item, stopsById.get(item.stopId));
    const arrivalDay = stopId === null ? undefined : arrivalDays.get(stopId);
    const day = arrivalDay === undefined || dayOffset === null ? null : arrivalDay + dayOffset;
    return { item, stopId, dayOffset, day };
  });
  // On a travel day the stop being left has the larger offset, and comes first.
  entries.sort(
    (first, second) =>
      (first.day ?? UNSCHEDULED_SORT_KEY) - (second.day ?? UNSCHEDULED_SORT_KEY) ||
      (second.dayOffset ?? 0) - (first.dayOffset ?? 0),
  );
  let order = 0;
  return entries.map(({ item, stopId, dayOffset, day }, index) => {
    order = entries[index - 1]?.day === day ? order + 1 : 0;
    const isUnchanged =
      item.stopId === stopId &&
      item.dayOffset === dayOffset &&
      item.day === day &&
      item.order === order;
    return isUnchanged ? item : { ...item, stopId, dayOffset, day, order };
  });
}
