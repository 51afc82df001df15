import { getOpeningIntervals } from '@duru/core/catalogue/opening-hours';
import type { Place } from '@duru/core/catalogue/place';
import type { TripDay } from '@duru/core/trip/days';
import type { ScheduleItem } from '@duru/core/trip/schedule-item';
import type { Trip } from '@duru/core/trip/trip';

import type { Locale } from '../../i18n/use-locale';

export function getPlaceNote(place: Place, { language }: Locale): string | null {
  return language === 'ko' ? place.noteKo : place.note;
}

/** False when the hours or the date are unknown. */
export function isClosedOnDay(place: Place, { date }: TripDay): boolean {
  return date !== null && getOpeningIntervals(place, date)?.length === 0;
}

export function isPlannedOnDay(place: Place, trip: Trip, { day }: TripDay): boolean {
  return trip.schedule.some(item => item.placeId === place.id && item.day === day);
}

export function findPlannedItem(place: Place, trip: Trip | undefined): ScheduleItem | undefined {
  return trip?.schedule.find(item => item.placeId === place.id);
}
