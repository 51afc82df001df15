import { computeDistanceKm, hasCoordinates, type Coordinates } from '@duru/core/geo/distance';
import type { ScheduleItem } from '@duru/core/trip/schedule-item';
import type { Stop } from '@duru/core/trip/stop';

import { getCity } from '../../lib/cities';

/** The stop from which `point` would be visited. `stops` must not be empty. */
export function findNearestStop(stops: readonly Stop[], point: Coordinates): Stop {
  const getDistanceKm = (stop: Stop) => computeDistanceKm(getCity(stop.cityId), point);
  return stops.reduce((nearest, stop) =>
    getDistanceKm(stop) < getDistanceKm(nearest) ? stop : nearest,
  );
}

export function findItemStop(stops: readonly Stop[], item: ScheduleItem): Stop | undefined {
  return hasCoordinates(item)
    ? findNearestStop(stops, item)
    : stops.find(stop => stop.id === item.stopId);
}
