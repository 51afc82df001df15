import { createHash } from 'node:crypto';

import { getElement } from '@duru/core/collections';
import type { Coordinates } from '@duru/core/geo/distance';
import { LRUCache } from 'lru-cache';

import type { TransitNetwork } from '../../transit/network';
import { computeTravelTimeMatrix } from '../../transit/router';
import { roundUpToStep } from './time-step';

/** About ten large cities. */
const MAX_CACHED_PAIRS = 30_000;
/** Users' lodgings keep adding destinations to an origin, which is dropped at this count. */
const MAX_CACHED_PAIRS_PER_ORIGIN = 300;

/** By network and origin, the minutes to each destination. */
const minutesByOrigin = new LRUCache<string, Map<string, number>>({
  maxSize: MAX_CACHED_PAIRS,
  maxEntrySize: MAX_CACHED_PAIRS_PER_ORIGIN,
  sizeCalculation: minutesByDestination => minutesByDestination.size,
});

function getPointKey({ lat, lon }: Coordinates): string {
  return `${lat},${lon}`;
}

function getTravelTimes(network: TransitNetwork | null, points: Coordinates[]): number[][] {
  // Each task brings its own copy of the network, and an import can replace a city's.
  const networkHash = createHash('sha1').update(JSON.stringify(network)).digest('base64');
  const pointKeys = points.map(getPointKey);
  const originKeys = pointKeys.map(pointKey => `${networkHash}/${pointKey}`);
  const cachedEntries = originKeys.map(originKey => minutesByOrigin.get(originKey));
  const cachedRows = cachedEntries.map(entry => pointKeys.flatMap(key => entry?.get(key) ?? []));
  if (cachedRows.every(row => row.length === points.length)) {
    return cachedRows;
  }

  const rows = computeTravelTimeMatrix(network, points);
  originKeys.forEach((originKey, originIndex) => {
    const row = getElement(rows, originIndex);
    const entry = new Map(cachedEntries[originIndex]);
    pointKeys.forEach((key, index) => entry.set(key, getElement(row, index)));
    minutesByOrigin.set(originKey, entry);
  });
  return rows;
}

/** Numbers the distinct `points` and routes between all of them. */
export function createTravelMatrix(network: TransitNetwork | null, points: Coordinates[]) {
  const pointsByKey = new Map(points.map(point => [getPointKey(point), point]));
  const locations = new Map([...pointsByKey.keys()].map((key, index) => [key, index]));
  const rows = getTravelTimes(network, [...pointsByKey.values()]).map(row =>
    Int32Array.from(row, roundUpToStep),
  );
  const getLocation = (point: Coordinates) => locations.get(getPointKey(point)) ?? 0;
  const getMinutes = (from: Coordinates, to: Coordinates) =>
    getElement(rows, getLocation(from))[getLocation(to)] ?? 0;
  return { rows, getLocation, getMinutes };
}

export type TravelMatrix = ReturnType<typeof createTravelMatrix>;
