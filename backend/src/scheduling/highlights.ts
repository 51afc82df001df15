import { getOpeningIntervals, TEMPORARILY_CLOSED_HOURS } from '@duru/core/catalogue/opening-hours';
import type { Place } from '@duru/core/catalogue/place';
import { computeDistanceKm } from '@duru/core/geo/distance';
import type { RouteStop } from '@duru/core/trip/stop';
import { listTripDays } from '@duru/core/trip/days';

import type { Catalogue } from '../catalogue/catalogue';
import { isWholeDay } from './days/segments';

const WHOLE_DAY = { maxCount: 4, maxMinutes: 420 };
const SHORT_DAY = { maxCount: 2, maxMinutes: 180 };
/** A sight this much farther from the day's main sight ranks one importance level lower. */
const KM_PER_IMPORTANCE = 1.5;

export interface DayHighlights {
  day: number;
  date: string | null;
  cityId: string;
  /** The main sight first. Empty once a long stay has used all of the guide's sights. */
  places: Place[];
}

/** `places` is ordered by importance. Picks the first, then those that go well with it. */
function pickHighlights(places: Place[], maxCount: number, maxMinutes: number): Place[] {
  const [mainSight] = places;
  if (!mainSight) {
    return [];
  }
  const getRank = (place: Place) =>
    place.importance - computeDistanceKm(mainSight, place) / KM_PER_IMPORTANCE;
  const highlights = [mainSight];
  let remainingMin = maxMinutes - mainSight.durationMin;
  for (const place of places.slice(1).sort((first, second) => getRank(second) - getRank(first))) {
    if (highlights.length < maxCount && place.durationMin <= remainingMin) {
      highlights.push(place);
      remainingMin -= place.durationMin;
    }
  }
  return highlights;
}

/** A few neighbouring sights for each day, untimed and without the solver. No place repeats. */
export function listDayHighlights(
  catalogue: Catalogue,
  route: { startDate: string | null; stops: readonly RouteStop[] },
): DayHighlights[] {
  const stops = route.stops.map((stop, order) => ({ ...stop, id: '', tripId: '', order }));
  // Whole days choose first, so the best sights do not fall on a day of travel.
  const days = listTripDays({ startDate: route.startDate, stops }).sort(
    (first, second) => Number(isWholeDay(second)) - Number(isWholeDay(first)),
  );
  const usedPlaces = new Set<Place>();
  const highlights = days.map((tripDay, index) => {
    const {
      day,
      date,
      stop: { cityId },
    } = tripDay;
    const { maxCount, maxMinutes } = isWholeDay(tripDay) ? WHOLE_DAY : SHORT_DAY;
    const candidates = catalogue
      .listPlaces(cityId)
      .filter(place => place.category === 'see' && !usedPlaces.has(place))
      .filter(place => isWholeDay(tripDay) || place.durationMin <= maxMinutes)
      .filter(place => place.hours !== TEMPORARILY_CLOSED_HOURS)
      .filter(place => !date || getOpeningIntervals(place, date)?.length !== 0);
    const remainingDayCount = days.slice(index).filter(({ stop }) => stop.cityId === cityId).length;
    const fairCount = Math.ceil(candidates.length / remainingDayCount);
    const places = pickHighlights(candidates, Math.min(maxCount, fairCount), maxMinutes);
    places.forEach(place => usedPlaces.add(place));
    return { day, date, cityId, places };
  });
  return highlights.sort((first, second) => first.day - second.day);
}
