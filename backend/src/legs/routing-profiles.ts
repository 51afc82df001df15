import type { TravelMode } from '@duru/core/api/legs';

import type { Connection } from '../catalogue/travel-rows';
import { getConnectionMinutes, isNightTrain } from './journey';

/** The wait and the inconvenience of boarding one more vehicle. */
const BOARDING_PENALTY_MIN = 45;
const OVERNIGHT_WEIGHT = 1.5;
/** Time spent asleep counts for little. */
const SLEEPER_WEIGHT = 0.05;

/** How long a minute feels in each mode, relative to a train. */
const MODE_WEIGHTS: Record<TravelMode, number> = { train: 1, bus: 1.25, ferry: 1.1, flight: 1.5 };

function createProfile(weightOverrides: Partial<typeof MODE_WEIGHTS>) {
  const weights = { ...MODE_WEIGHTS, ...weightOverrides };
  return (connection: Connection) =>
    getConnectionMinutes(connection) *
      weights[connection.mode] *
      (connection.overnight ? OVERNIGHT_WEIGHT : 1) +
    BOARDING_PENALTY_MIN;
}

const getRailCost = createProfile({ bus: 4, ferry: 4, flight: Infinity });

/**
 * Each profile gives a connection's cost in weighted minutes, or Infinity to exclude it.
 * A profile named after a mode prefers that mode, and uses others only to reach it.
 */
export const ROUTING_PROFILES = {
  recommended: createProfile({}),
  train: (connection: Connection) => (connection.overnight ? Infinity : getRailCost(connection)),
  bus: createProfile({ bus: 1, train: 5, ferry: 4, flight: Infinity }),
  ferry: createProfile({ ferry: 0.3, flight: Infinity }),
  flight: createProfile({ flight: 0.8 }),
  night_train: (connection: Connection) =>
    isNightTrain(connection)
      ? connection.minutes * SLEEPER_WEIGHT + BOARDING_PENALTY_MIN
      : getRailCost(connection),
};

export type RoutingProfile = keyof typeof ROUTING_PROFILES;
