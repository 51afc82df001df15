import type { OpeningInterval } from '@duru/core/catalogue/opening-hours';
import type { Coordinates } from '@duru/core/geo/distance';

import type { TransitNetwork } from '../../transit/network';
import type { TimeWindow } from '../solver/problem';
import type { ActivityCategory } from './activity-categories';

// The plain data that crosses to the worker thread and back. Times are minutes after midnight.

/** Something that a plan may include. */
export interface Activity {
  /** Activities with the same key are alternatives. */
  key: string;
  point: Coordinates;
  durationMin: number;
  score: number;
  /** Adds to `score` the cost of this much travel, which varies from task to task. */
  detourCreditMin: number;
  isRequired: boolean;
  /** A day that would hold nothing but fillers is left empty. */
  isFiller: boolean;
  category: ActivityCategory;
  loadMin: number;
  windowsByDay: TimeWindow[][];
}

/** Something that a plan must leave where it is. */
export interface Appointment extends Pick<Activity, 'point' | 'category' | 'loadMin'> {
  startMin: number;
  endMin: number;
}

export interface TaskDay {
  base: Coordinates;
  hours: OpeningInterval;
  maxLoadMin: number;
  isDayTrip: boolean;
  /** In time order. They may overlap each other and lie outside `hours`. */
  appointments: Appointment[];
}

/** All the days to plan in one city. */
export interface CityTask {
  network: TransitNetwork | null;
  days: TaskDay[];
  activities: Activity[];
  hasLessWalking: boolean;
}

interface PlannedActivity {
  activityIndex: number;
  startMin: number;
  /** The time to spare between this activity and the journey to whatever follows. */
  idleMin: number;
}

export interface DayPlan {
  activities: PlannedActivity[];
  /** When the day leaves its base, and when it is back. */
  departureMin: number;
  returnMin: number;
}
