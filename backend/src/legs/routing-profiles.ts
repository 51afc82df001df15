import type { Connection } from '../catalogue/travel-rows';
import { getConnectionMinutes } from './journey';

/** The wait and the inconvenience of boarding one more vehicle. */
const BOARDING_PENALTY_MIN = 45;

/** How long a minute feels in each mode, relative to a train. */
const MODE_WEIGHTS = { train: 1, bus: 1.25, ferry: 1.1, flight: 1.5 } as const;

function getDaytimeCost(connection: Connection): number {
  const overnightWeight = connection.overnight ? 1.5 : 1;
  return (
    getConnectionMinutes(connection) * MODE_WEIGHTS[connection.mode] * overnightWeight +
    BOARDING_PENALTY_MIN
  );
}

/** Each profile gives a connection's cost in weighted minutes, or Infinity to exclude it. */
export const ROUTING_PROFILES = {
  recommended: getDaytimeCost,
  train: (connection: Connection) =>
    connection.mode === 'train' && !connection.overnight ? getDaytimeCost(connection) : Infinity,
  bus: (connection: Connection) =>
    connection.mode === 'bus' ? getDaytimeCost(connection) : Infinity,
};

export type RoutingProfile = keyof typeof ROUTING_PROFILES;
