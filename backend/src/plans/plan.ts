import type { Season } from '@duru/core/time/dates';
import type { RouteStop } from '@duru/core/trip/stop';
import type { TripType } from '@duru/core/trip/trip';

/** All that is kept of a trip: no title, dates or party. */
export interface Plan {
  stops: RouteStop[];
  season: Season | null;
  tripType: TripType | null;
}

export interface KeyedPlan extends Plan {
  /** Saving a plan with an existing key replaces that plan. */
  naturalKey: string;
}
