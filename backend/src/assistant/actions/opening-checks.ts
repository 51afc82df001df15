import { getOpeningIntervals } from '@duru/core/catalogue/opening-hours';
import type { Place } from '@duru/core/catalogue/place';
import { formatOpeningIntervals } from '@duru/core/format/opening-hours';
import { parseClockTime } from '@duru/core/time/clock-time';
import { addDays } from '@duru/core/time/dates';
import type { ScheduleItem } from '@duru/core/trip/schedule-item';
import type { TripContent } from '@duru/core/trip/trip';

import { listSubjects } from '../subjects/subject';
import type { Turn } from './turn';

export function findDayDate(
  { startDate }: TripContent,
  day: number | null | undefined,
): string | null {
  return startDate && day ? addDays(startDate, day - 1) : null;
}

/** False when the date or the hours are unknown. */
export function isClosed(
  place: Place | null,
  date: string | null,
  time: string | null = null,
): boolean {
  const intervals = place && date ? getOpeningIntervals(place, date) : null;
  const minute = time === null ? null : parseClockTime(time);
  return (
    !!intervals &&
    !intervals.some(({ open, close }) => minute === null || (open <= minute && minute < close))
  );
}

export function describeOpening(turn: Turn, place: Place, date: string): string {
  const intervals = getOpeningIntervals(place, date) ?? [];
  const dateText = turn.format.formatDateWithWeekday(date);
  return intervals.length > 0
    ? turn.messages.openOn(
        turn.getName(place),
        dateText,
        formatOpeningIntervals(intervals, turn.language),
      )
    : turn.messages.closedOn(turn.getName(place), dateText);
}

/** One warning for each visit that `proposedTrip` puts at a time when the place is closed. */
export function listClosureWarnings(turn: Turn, proposedTrip: TripContent): string[] {
  const getVisitKey = (trip: TripContent, { id, day, startTime }: ScheduleItem) =>
    `${id}/${findDayDate(trip, day)}/${startTime}`;
  const existingKeys = new Set(turn.trip.schedule.map(item => getVisitKey(turn.trip, item)));

  return listSubjects(proposedTrip, turn.tools.catalogue, []).flatMap(({ place, items }) =>
    items.flatMap(item => {
      const date = findDayDate(proposedTrip, item.day);
      const isNew = !existingKeys.has(getVisitKey(proposedTrip, item));
      return place && date && isNew && isClosed(place, date, item.startTime)
        ? turn.messages.warning(describeOpening(turn, place, date))
        : [];
    }),
  );
}
