import { getElement } from '@duru/core/collections';

import type { Problem, TimedVisit } from '../solver/problem';
import { solveProblem } from '../solver/solve';
import { findLatestStart } from '../solver/time-windows';
import type { ActivityCategory } from './activity-categories';
import { buildProblem } from './build-problem';
import type { CityTask, DayPlan } from './city-task';
import { roundDownToStep } from './time-step';

/** The search starts by trading whole sights, and ends by trading minutes of travel. */
const TEMPERATURES = { startTemperature: 120, endTemperature: 10 };
const MAX_DAY_TRIP_WAIT_MIN = 45;
const FOOD_AND_DRINK_CATEGORIES = new Set<ActivityCategory>(['dinner', 'drink', 'snack']);

/** Adds to each visit the travel time to the next one, or back to the base. */
function listStops(problem: Problem, tourIndex: number, timedVisits: TimedVisit[]) {
  const { startLocation, endLocation } = getElement(problem.tours, tourIndex);
  const visits = timedVisits.map(timed => ({
    ...getElement(problem.visits, timed.visitIndex),
    ...timed,
  }));
  const getTravelMin = (from: number, to: number) => problem.travelTimes[from]?.[to] ?? 0;
  return visits.map((visit, index) => ({
    ...visit,
    windows: getElement(visit.windowsByTour, tourIndex),
    inboundMin: getTravelMin(visits[index - 1]?.location ?? startLocation, visit.location),
    outboundMin: getTravelMin(visit.location, visits[index + 1]?.location ?? endLocation),
  }));
}
type TourStop = ReturnType<typeof listStops>[number];

function getOnwardArrivalMin({ startTime, duration, outboundMin }: TourStop): number {
  return startTime + duration + outboundMin;
}

function getIdleMin(stops: TourStop[], index: number): number {
  const nextStop = stops[index + 1];
  return nextStop ? nextStop.startTime - getOnwardArrivalMin(getElement(stops, index)) : 0;
}

/** Starts the stops before `anchorIndex` as late as they can, which turns waiting into rest. */
function postponeStops(stops: TourStop[], anchorIndex: number): void {
  for (let index = anchorIndex - 1; index >= 0; index--) {
    const stop = getElement(stops, index);
    const deadline = getElement(stops, index + 1).startTime - stop.outboundMin - stop.duration;
    const latestStart = findLatestStart(stop.windows, roundDownToStep(deadline));
    stop.startTime = Math.max(stop.startTime, latestStart);
  }
}

/** Travellers go home rather than wait in a town, once it is seen, only to eat there. */
function dropIdleEvening({ activities }: CityTask, stops: TourStop[]): TourStop[] {
  const lastSightIndex = stops.findLastIndex(({ visitIndex }) => {
    const activity = activities[visitIndex];
    return !activity || activity.isRequired || !FOOD_AND_DRINK_CATEGORIES.has(activity.category);
  });
  const lastIndex = stops.findIndex(
    (_, index) => index >= lastSightIndex && getIdleMin(stops, index) > MAX_DAY_TRIP_WAIT_MIN,
  );
  return lastIndex < 0 ? stops : stops.slice(0, lastIndex + 1);
}

function createDayPlan({ activities }: CityTask, stops: TourStop[]): DayPlan | null {
  if (stops.every(stop => activities[stop.visitIndex]?.isFiller)) {
    return null;
  }
  postponeStops(
    stops,
    stops.findIndex(stop => activities[stop.visitIndex]?.category === 'lunch'),
  );
  const firstStop = getElement(stops, 0);
  return {
    activities: stops
      .map((stop, index) => ({
        activityIndex: stop.visitIndex,
        startMin: stop.startTime,
        idleMin: getIdleMin(stops, index),
      }))
      .filter(({ activityIndex }) => activityIndex < activities.length),
    departureMin: firstStop.startTime - firstStop.inboundMin,
    returnMin: getOnwardArrivalMin(getElement(stops, -1)),
  };
}

/** Returns a plan for each day of `task`, or null for a day with nothing to do. */
export function planCity(task: CityTask, iterationCount: number): (DayPlan | null)[] {
  const problem = buildProblem(task);
  return solveProblem(problem, { iterationCount, ...TEMPERATURES }).map(
    (timedVisits, tourIndex) => {
      const stops = listStops(problem, tourIndex, timedVisits);
      const { isDayTrip } = getElement(task.days, tourIndex);
      return createDayPlan(
        task,
        isDayTrip ? listStops(problem, tourIndex, dropIdleEvening(task, stops)) : stops,
      );
    },
  );
}
