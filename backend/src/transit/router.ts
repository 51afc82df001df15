import type { Directions } from '@duru/core/api/transit';
import { sumBy } from '@duru/core/collections';
import { computeDistanceKm, type Coordinates } from '@duru/core/geo/distance';

import { getGraph, listFootpaths, type Footpath } from './graph';
import type { TransitNetwork } from './network';
import { searchRides, type RideLabel, type RideLabels } from './search';
import { listSteps, roundToMetres } from './steps';
import { estimateUnroutedMin, estimateWalkMin } from './travel-times';

export const MAX_ACCESS_KM = 2.5;
/** Walking is preferred when it is at most this much slower than riding. */
export const WALK_TOLERANCE_MIN = 3;
const MAX_WALK_MIN = 60;
const MIDDAY_MIN = 12 * 60;

interface Journey {
  kind: Directions['kind'];
  durationMin: number;
  lastRide: RideLabel | null;
}

function createUnroutedJourney(straightKm: number): Journey {
  return { kind: 'straight', durationMin: estimateUnroutedMin(straightKm), lastRide: null };
}

function chooseJourney(rides: RideLabels, exits: readonly Footpath[], straightKm: number): Journey {
  let lastRide: RideLabel | null = null;
  let lowestCost = Infinity;
  let transitMin = Infinity;
  for (const exit of exits) {
    const ride = rides[exit.node.index];
    if (ride && ride.cost + exit.walkMin < lowestCost) {
      lastRide = ride;
      lowestCost = ride.cost + exit.walkMin;
      transitMin = ride.elapsedMin + exit.walkMin;
    }
  }
  const walkMin = estimateWalkMin(straightKm);
  if (transitMin + WALK_TOLERANCE_MIN < walkMin) {
    return { kind: 'transit', durationMin: transitMin, lastRide };
  }
  return walkMin <= MAX_WALK_MIN
    ? { kind: 'walk', durationMin: walkMin, lastRide: null }
    : createUnroutedJourney(straightKm);
}

function findJourney(
  network: TransitNetwork | null,
  from: Coordinates,
  to: Coordinates,
  departureMin: number,
): Journey {
  const straightKm = computeDistanceKm(from, to);
  if (!network) {
    return createUnroutedJourney(straightKm);
  }
  const graph = getGraph(network);
  const rides = searchRides(graph, listFootpaths(graph, from, MAX_ACCESS_KM), departureMin);
  return chooseJourney(rides, listFootpaths(graph, to, MAX_ACCESS_KM), straightKm);
}

/** `network` is null for a city without one. `departureMin` is minutes after local midnight. */
export function findDirections(
  network: TransitNetwork | null,
  from: Coordinates,
  to: Coordinates,
  departureMin = MIDDAY_MIN,
): Directions {
  const { kind, durationMin, lastRide } = findJourney(network, from, to, departureMin);
  if (kind === 'straight') {
    return { kind, durationMin, distanceKm: roundToMetres(computeDistanceKm(from, to)), steps: [] };
  }
  const steps = listSteps(from, to, lastRide);
  const distanceKm = roundToMetres(sumBy(steps, step => step.distanceKm));
  return { kind, durationMin, distanceKm, steps };
}

/** `matrix[i][j]` equals the `durationMin` of the directions from `points[i]` to `points[j]`. */
export function computeTravelTimeMatrix(
  network: TransitNetwork | null,
  points: readonly Coordinates[],
  departureMin = MIDDAY_MIN,
): number[][] {
  if (!network) {
    return points.map(from => points.map(to => estimateUnroutedMin(computeDistanceKm(from, to))));
  }
  const graph = getGraph(network);
  const endpoints = points.map(point => ({
    point,
    footpaths: listFootpaths(graph, point, MAX_ACCESS_KM),
  }));
  return endpoints.map(from => {
    const rides = searchRides(graph, from.footpaths, departureMin);
    return endpoints.map(
      to => chooseJourney(rides, to.footpaths, computeDistanceKm(from.point, to.point)).durationMin,
    );
  });
}
