import { sumBy } from '@duru/core/collections';
import type { Coordinates } from '@duru/core/geo/distance';

import type { Problem, Tour, Visit } from '../solver/problem';
import { DAILY_QUOTAS, getCategoryIndex } from './activity-categories';
import type { Activity, CityTask, TaskDay } from './city-task';
import { roundUpToStep } from './time-step';
import { createTravelMatrix, type TravelMatrix } from './travel-matrix';

/** In points, where an hour at a place of importance 3 scores 90. */
const WEIGHTS = { travel: 1.7, wait: 0.002, load: 0.2, neighbourTime: 10 };
/** Two famous neighbours, such as the Colosseum and the Forum, are bound more than two minor ones. */
const NEIGHBOUR_REWARD = { perMinute: 0.8, perPoint: 0.35 };
const LESS_WALKING_TRAVEL_FACTOR = 2;
const MIN_SUPPLY_RATIO = 0.4;
const MAX_SUPPLY_RATIO = 2.2;
/** Far above any other required visit, so that an appointment is never left out. */
const APPOINTMENT_SCORE = 1e9;

type UngroupedVisit = Omit<Visit, 'group'>;

function computeNeighbourReward({ loadMin, score }: Pick<Activity, 'loadMin' | 'score'>): number {
  return loadMin > 0 ? NEIGHBOUR_REWARD.perMinute * loadMin + NEIGHBOUR_REWARD.perPoint * score : 0;
}

function listPoints({ days, activities }: CityTask): Coordinates[] {
  return [
    ...days.flatMap(day => [day.base, ...day.appointments.map(({ point }) => point)]),
    ...activities.map(({ point }) => point),
  ];
}

/** The round trip to the median sight. Charging for it would keep a remote lodging's days empty. */
function getCommuteMin({ activities }: CityTask, { base }: TaskDay, matrix: TravelMatrix): number {
  const minutes = activities
    .filter(({ loadMin }) => loadMin > 0)
    .map(({ point }) => matrix.getMinutes(base, point))
    .sort((first, second) => first - second);
  return 2 * (minutes[Math.floor(minutes.length / 2)] ?? 0);
}

/**
 * The user's own times may conflict. To stay feasible, the tour joins such an appointment late, and
 * stretches to reach those outside its hours. Activities keep to the hours by their own windows.
 */
function buildTour(task: CityTask, day: TaskDay, matrix: TravelMatrix) {
  const tour: Tour = {
    startLocation: matrix.getLocation(day.base),
    endLocation: matrix.getLocation(day.base),
    startTime: roundUpToStep(day.hours.open),
    endTime: day.hours.close,
    quotas: Object.values(DAILY_QUOTAS),
    maxLoad: day.maxLoadMin,
    travelAllowance: getCommuteMin(task, day, matrix),
  };
  const appointmentVisits: UngroupedVisit[] = [];
  let previous = { point: day.base, endTime: -Infinity };
  for (const { point, startMin, endMin, category, loadMin } of day.appointments) {
    const arrivalTime = previous.endTime + matrix.getMinutes(previous.point, point);
    const startTime = Math.max(startMin, arrivalTime);
    const endTime = roundUpToStep(Math.max(startTime, endMin));
    const window = { earliest: startTime, latest: startTime };
    appointmentVisits.push({
      location: matrix.getLocation(point),
      duration: endTime - startTime,
      score: APPOINTMENT_SCORE,
      windowsByTour: task.days.map(otherDay => (otherDay === day ? [window] : [])),
      isRequired: true,
      category: getCategoryIndex(category),
      load: loadMin,
      neighbourReward: computeNeighbourReward({ loadMin, score: 0 }),
    });
    tour.startTime = Math.min(tour.startTime, startTime - matrix.getMinutes(day.base, point));
    tour.endTime = Math.max(tour.endTime, endTime + matrix.getMinutes(point, day.base));
    previous = { point, endTime };
  }
  return { tour, appointmentVisits };
}

/** Travel costs most where sights outnumber the hours; with time to spare, far ones are worth it. */
function getTravelWeight({ activities, days, hasLessWalking }: CityTask): number {
  const capacityMin = Math.max(
    1,
    sumBy(days, day => day.maxLoadMin),
  );
  const supplyRatio = sumBy(activities, activity => activity.loadMin) / capacityMin;
  const weight =
    WEIGHTS.travel * Math.min(MAX_SUPPLY_RATIO, Math.max(MIN_SUPPLY_RATIO, supplyRatio));
  return hasLessWalking ? weight * LESS_WALKING_TRAVEL_FACTOR : weight;
}

/** The problem's visits are the task's activities, in order, followed by its appointments. */
export function buildProblem(task: CityTask): Problem {
  const matrix = createTravelMatrix(task.network, listPoints(task));
  const travel = getTravelWeight(task);
  const keys = task.activities.map(({ key }) => key);
  const activityVisits = task.activities.map((activity): Visit => ({
    location: matrix.getLocation(activity.point),
    duration: roundUpToStep(activity.durationMin),
    score: activity.score + travel * activity.detourCreditMin,
    windowsByTour: activity.windowsByDay,
    isRequired: activity.isRequired,
    category: getCategoryIndex(activity.category),
    load: activity.loadMin,
    neighbourReward: computeNeighbourReward(activity),
    group: keys.indexOf(activity.key),
  }));
  const days = task.days.map(day => buildTour(task, day, matrix));
  const appointmentVisits = days
    .flatMap(day => day.appointmentVisits)
    .map((visit, index) => ({ ...visit, group: activityVisits.length + index }));
  return {
    travelTimes: matrix.rows,
    visits: [...activityVisits, ...appointmentVisits],
    tours: days.map(day => day.tour),
    weights: { ...WEIGHTS, travel },
  };
}
