import type { Place } from '@duru/core/catalogue/place';
import { computeDistanceKm, type Coordinates } from '@duru/core/geo/distance';

import type { DayFrame } from '../days/day-frame';
import { SETTINGS_BY_KIND } from '../places/place-traits';
import { listStartWindows, type ItemLabel, type LabelledActivity } from './activity';
import { LUNCH, MEALS, type Meal, getMealInterval } from './meals';

const MEAL_BREAK_MIN = 60;
/** Sights closer together than this share one meal break, named after the most important. */
const NEIGHBOURHOOD_KM = 0.6;

function listLandmarks(places: readonly Place[]): Place[] {
  const landmarks: Place[] = [];
  for (const place of places.filter(({ category }) => category === 'see')) {
    if (landmarks.every(landmark => computeDistanceKm(landmark, place) > NEIGHBOURHOOD_KM)) {
      landmarks.push(place);
    }
  }
  return landmarks;
}

/**
 * Meals at no particular restaurant, at each day's base and near the sights in `places`. They score
 * below the guide's restaurants, so they are chosen when none of those is near, open and unvisited.
 */
export function listMealBreaks(frames: DayFrame[], places: readonly Place[]): LabelledActivity[] {
  const createBreak = (meal: Meal, point: Coordinates, item: ItemLabel, onlyFrame?: DayFrame) => ({
    key: `${item.title}/${onlyFrame?.day}`,
    item,
    point: { lat: point.lat, lon: point.lon },
    durationMin: MEAL_BREAK_MIN,
    score: meal.score,
    detourCreditMin: 0,
    isRequired: false,
    isFiller: true,
    category: meal.category,
    loadMin: 0,
    windowsByDay: frames.map(frame =>
      onlyFrame && frame !== onlyFrame
        ? []
        : listStartWindows(frame, [getMealInterval(meal, frame, MEAL_BREAK_MIN)], MEAL_BREAK_MIN),
    ),
  });
  const landmarks = listLandmarks(places);
  return MEALS.flatMap(meal => [
    ...frames.map(frame => {
      const title = `${meal.name} in ${frame.city.name}`;
      const titleKo = `${frame.city.nameKo}에서 ${meal.nameKo}`;
      return createBreak(meal, frame.base, { title, titleKo, placeId: null }, frame);
    }),
    ...landmarks
      .filter(place => meal === LUNCH || SETTINGS_BY_KIND.get(place.kind) !== 'daylight')
      .map(place => {
        const title = `${meal.name} near ${place.name}`;
        const titleKo = `${place.nameKo} 근처에서 ${meal.nameKo}`;
        return createBreak(meal, place, { title, titleKo, placeId: null });
      }),
  ]);
}
