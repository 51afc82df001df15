import type { Place } from '@duru/core/catalogue/place';
import { computeDistanceKm, type Coordinates } from '@duru/core/geo/distance';
import { parseClockTime } from '@duru/core/time/clock-time';

import type { DayFrame } from '../days/day-frame';
import { SETTINGS_BY_KIND } from '../places/place-traits';
import { listStartWindows, type ItemLabel, type LabelledActivity } from './activity';

function createInterval(openTime: string, closeTime: string) {
  return { open: parseClockTime(openTime), close: parseClockTime(closeTime) };
}

/** A planned meal begins within `starts`. A user's visit to an eatery within `period` is one. */
export const LUNCH = {
  category: 'lunch',
  name: 'Lunch',
  nameKo: '점심',
  titlePattern: /lunch|brunch|점심|브런치/i,
  starts: createInterval('11:45', '13:30'),
  period: createInterval('11:00', '16:00'),
  score: 1000,
} as const;

const DINNER = {
  category: 'dinner',
  name: 'Dinner',
  nameKo: '저녁',
  titlePattern: /dinner|저녁( ?식사|$)|디너/i,
  starts: createInterval('18:00', '19:45'),
  period: createInterval('16:00', '24:00'),
  score: 600,
} as const;

export const MEALS = [LUNCH, DINNER];
export type Meal = (typeof MEALS)[number];

/** Where kitchens open later: the delay of each meal. Model-written. */
const MEAL_DELAYS_MIN: Record<string, Record<Meal['category'], number>> = {
  ES: { lunch: 75, dinner: 90 },
  FR: { lunch: 15, dinner: 45 },
  GR: { lunch: 45, dinner: 60 },
  IT: { lunch: 30, dinner: 60 },
  PT: { lunch: 30, dinner: 60 },
};

const MEAL_BREAK_MIN = 60;
/** Sights closer together than this share one meal break, named after the most important. */
const NEIGHBOURHOOD_KM = 0.6;

/** The interval that a whole meal of `durationMin` lies in. */
export function getMealInterval(meal: Meal, frame: DayFrame, durationMin: number) {
  const delayMin = MEAL_DELAYS_MIN[frame.city.country]?.[meal.category] ?? 0;
  return { open: meal.starts.open + delayMin, close: meal.starts.close + delayMin + durationMin };
}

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
