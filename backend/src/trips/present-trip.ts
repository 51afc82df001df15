import type { Trip } from '@duru/core/trip/trip';

import type { TripRecord } from './trips.repository';

export function presentTrip({ content, ...header }: TripRecord): Trip {
  return { ...content, ...header };
}
