import type { OpeningInterval } from '@duru/core/catalogue/opening-hours';
import type { Place } from '@duru/core/catalogue/place';
import type { ScheduleItem } from '@duru/core/trip/schedule-item';

import type { ActivityCategory } from '../city/activity-categories';
import type { Activity } from '../city/city-task';
import { roundDownToStep, roundUpToStep } from '../city/time-step';
import type { DayFrame } from '../days/day-frame';
import { CATEGORIES_BY_KIND } from '../places/place-traits';
import { clipIntervals } from '../places/visiting-hours';
import type { PlanningContext } from '../planning-context';
import type { TimeWindow } from '../solver/problem';

/** Finding the entrance and queueing make many short visits more tiring than one long one. */
const VISIT_OVERHEAD_MIN = 15;

export type ItemLabel = Pick<ScheduleItem, 'title' | 'titleKo' | 'placeId'>;

export interface LabelledActivity extends Activity {
  /** The item that the activity already has, or the label for a new one. */
  item: ScheduleItem | ItemLabel;
}

export function getActivityCategory(place: Place | undefined): ActivityCategory {
  return (place && CATEGORIES_BY_KIND.get(place.kind)) ?? 'other';
}

/** Capped, so that an all-day sight fits a day of any pace. */
export function getLoadMin(context: PlanningContext, durationMin: number): number {
  return Math.min(context.maxLoadMin, durationMin + VISIT_OVERHEAD_MIN);
}

/** The start times at which `durationMin` fits inside both `intervals` and the frame's hours. */
export function listStartWindows(
  frame: DayFrame,
  intervals: readonly OpeningInterval[],
  durationMin: number,
): TimeWindow[] {
  return clipIntervals(intervals, frame.hours)
    .map(({ open, close }) => ({
      earliest: roundUpToStep(open),
      latest: roundDownToStep(close - durationMin),
    }))
    .filter(({ earliest, latest }) => earliest <= latest);
}
