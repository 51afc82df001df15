import { parseClockTime } from '@duru/core/time/clock-time';

import type { DayFrame } from '../days/day-frame';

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

/** The interval that a whole meal of `durationMin` lies in. */
export function getMealInterval(meal: Meal, frame: DayFrame, durationMin: number) {
  const delayMin = MEAL_DELAYS_MIN[frame.city.country]?.[meal.category] ?? 0;
  return { open: meal.starts.open + delayMin, close: meal.starts.close + delayMin + durationMin };
}
