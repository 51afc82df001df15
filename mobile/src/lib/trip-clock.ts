import type { TripClock } from '@duru/core/trip/trip-clock';
import { useMemo, useSyncExternalStore } from 'react';

import { getCity } from './cities';

const POLL_INTERVAL_MS = 1000;

export function createTripClock(now = new Date()): TripClock {
  return { now, getTimeZone: cityId => getCity(cityId).timeZone };
}

function getMinuteStartMs(): number {
  return new Date().setUTCSeconds(0, 0);
}

// Polling, unlike a timer set for the next minute, also notices a return from the background.
function subscribeToTime(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Renders again when the minute changes. */
export function useTripClock(): TripClock {
  const minuteStartMs = useSyncExternalStore(subscribeToTime, getMinuteStartMs);
  return useMemo(() => createTripClock(new Date(minuteStartMs)), [minuteStartMs]);
}
