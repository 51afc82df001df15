import { getOpeningIntervals } from '../catalogue/opening-hours';
import type { Place } from '../catalogue/place';
import {
  createItemUpdateEdits,
  createTemplateItem,
  findTemplateItem,
} from '../checklist/checklist';
import type { EditDraft } from '../edits/edit';
import { addDays } from '../time/dates';
import { listTripDays, type TripDay } from '../trip/days';
import type { ScheduleItem } from '../trip/schedule-item';
import type { CheckContext, DatedTrip, Finding } from './finding';

function getDateOfDay({ startDate }: DatedTrip, day: number): string {
  return addDays(startDate, day - 1);
}

function isClosed(place: Place, date: string): boolean {
  return getOpeningIntervals(place, date)?.length === 0;
}

/** Chooses among the open days of the item's stop: a full day before a travel day, then the emptiest. */
function planMoveToOpenDay(trip: DatedTrip, item: ScheduleItem, place: Place, today: string) {
  const toCandidates = ({ day, segments }: TripDay) =>
    segments
      .filter(({ stop }) => stop.id === item.stopId)
      .map(({ stop, dayOffset }) => ({
        date: getDateOfDay(trip, day),
        isTravelDay: dayOffset === 0 || dayOffset === stop.nights,
        itemCount: trip.schedule.filter(other => other.day === day).length,
        dayOffset,
      }));
  const [best] = listTripDays(trip)
    .flatMap(toCandidates)
    .filter(({ date }) => date >= today && !isClosed(place, date))
    .sort(
      (first, second) =>
        Number(first.isTravelDay) - Number(second.isTravelDay) ||
        first.itemCount - second.itemCount,
    );
  // The old start time could clash with the new day's plans.
  const drafts: EditDraft[] = [
    { type: 'updateScheduleItem', itemId: item.id, changes: { startTime: null } },
    {
      type: 'moveScheduleItem',
      itemId: item.id,
      stopId: item.stopId,
      dayOffset: best?.dayOffset ?? null,
    },
  ];
  return { openDate: best?.date ?? null, drafts };
}

export function checkClosingDays(trip: DatedTrip, { findPlace, today }: CheckContext): Finding[] {
  return trip.schedule.flatMap((item): Finding[] => {
    const place = item.placeId && findPlace(item.placeId);
    const date = item.day && getDateOfDay(trip, item.day);
    return place && date && isClosed(place, date)
      ? [{ kind: 'closedPlace', date, item, ...planMoveToOpenDay(trip, item, place, today) }]
      : [];
  });
}

/** An acknowledgement is a ticked checklist item that no list shows, so all members share it. */
export function checkHolidays(trip: DatedTrip, { getCity, holidays }: CheckContext): Finding[] {
  return listTripDays(trip).flatMap(({ day, segments }) => {
    const date = getDateOfDay(trip, day);
    const countries = new Set(segments.map(({ stop }) => getCity(stop.cityId).country));
    return [...countries].flatMap((country): Finding[] => {
      const holiday = holidays[country]?.find(({ dates }) => dates.includes(date));
      const key = `holiday:${country}:${date}`;
      if (!holiday || findTemplateItem(trip, key)?.isDone) {
        return [];
      }
      const drafts = createItemUpdateEdits(createTemplateItem(key, 'todo'), { isDone: true });
      return [{ kind: 'holiday', date, country, holiday, drafts }];
    });
  });
}
