import { sumBy } from '@duru/core/collections';

import type { CityTask, DayPlan } from './city/city-task';
import { planCity } from './city/plan-city';

/** A request's days share this budget, within the limits below. */
const ITERATIONS_PER_REQUEST = 4000;
const MIN_ITERATIONS_PER_DAY = 250;
const MAX_ITERATIONS_PER_DAY = 1000;

function countFreeDays({ days }: CityTask): number {
  return Math.max(1, days.filter(day => day.maxLoadMin > 0).length);
}

export default function planCities(tasks: CityTask[]): (DayPlan | null)[][] {
  const fairShare = Math.round(ITERATIONS_PER_REQUEST / sumBy(tasks, countFreeDays));
  const iterationsPerDay = Math.min(
    MAX_ITERATIONS_PER_DAY,
    Math.max(MIN_ITERATIONS_PER_DAY, fairShare),
  );
  return tasks.map(task => planCity(task, iterationsPerDay * countFreeDays(task)));
}
