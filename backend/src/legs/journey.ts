import type { TravelMode } from '@duru/core/api/legs';
import { listAdjacentPairs, maxBy, sumBy } from '@duru/core/collections';

import type { Connection } from '../catalogue/travel-rows';

/** A way to travel between two cities. */
export interface Journey {
  /** In travel order, each with `from` and `to` in the direction of travel. */
  connections: Connection[];
  /** The mode that takes the most time. */
  mode: TravelMode;
  /** Centre to centre, with changes and airport time. */
  durationMin: number;
  changes: number;
}

/** Reaching the airport, checking in, and reaching the other city's centre. */
const AIRPORT_OVERHEAD_MIN = 180;
const RAIL_CHANGE_MIN = 20;
const OTHER_CHANGE_MIN = 40;

export function getConnectionMinutes({ mode, minutes }: Connection): number {
  return mode === 'flight' ? minutes + AIRPORT_OVERHEAD_MIN : minutes;
}

export function isNightTrain({ mode, overnight }: Connection): boolean {
  return mode === 'train' && overnight;
}

export function getChangeMinutes(arriving: Connection, departing: Connection): number {
  return arriving.mode === 'train' && departing.mode === 'train'
    ? RAIL_CHANGE_MIN
    : OTHER_CHANGE_MIN;
}

/** `connections` must not be empty. */
export function createJourney(connections: Connection[]): Journey {
  const getModeMinutes = (mode: TravelMode) =>
    sumBy(
      connections.filter(connection => connection.mode === mode),
      getConnectionMinutes,
    );
  return {
    connections,
    mode: maxBy(connections, ({ mode }) => getModeMinutes(mode)).mode,
    durationMin:
      sumBy(connections, getConnectionMinutes) +
      sumBy(listAdjacentPairs(connections), pair => getChangeMinutes(...pair)),
    changes: connections.length - 1 + sumBy(connections, ({ changes }) => changes),
  };
}
