import type { Language } from '@duru/core/language';
import { buildDayRows, type Waypoint } from '@duru/core/trip/day-rows';
import { listTripDays } from '@duru/core/trip/days';
import { getItemTitle } from '@duru/core/trip/schedule-item';
import type { Trip } from '@duru/core/trip/trip';

export interface PreviewPlace extends Waypoint {
  label: string;
  time: string | null;
  durationMin: number | null;
}

/** The day's numbered pins, in the schedule's order. */
export function listPreviewPlaces(trip: Trip, day: number, language: Language): PreviewPlace[] {
  const tripDay = listTripDays(trip)[day - 1];
  return (tripDay ? buildDayRows(trip, tripDay) : []).flatMap(({ entry, waypoint, pinNumber }) => {
    if (!pinNumber || !waypoint || (entry.kind !== 'item' && entry.kind !== 'booking')) {
      return [];
    }
    const details =
      entry.kind === 'item'
        ? { label: getItemTitle(entry.item, language), durationMin: entry.item.durationMin }
        : { label: entry.booking.title, durationMin: null };
    return [{ ...waypoint, ...details, time: entry.time }];
  });
}
