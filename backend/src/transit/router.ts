import type { Directions } from '@duru/core/api/transit';
import { sumBy } from '@duru/core/collections';
import { computeDistanceKm, type Coordinates } from '@duru/core/geo/distance';

import { getGraph, listFootpaths, type Footpath, type TransitGraph } from './graph';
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

/** A journey's start or end, with the stations within walking distance of it. */
interface Terminal {
  point: Coordinates;
  footpaths: Footpath[];
  landmass: string | undefined;
}

function createTerminal(graph: TransitGraph, point: Coordinates): Terminal {
  const footpaths = listFootpaths(graph, point, MAX_ACCESS_KM);
  return { point, footpaths, landmass: footpaths[0]?.node.station.landmass };
}

function createUnroutedJourney(straightKm: number): Journey {
  return { kind: 'straight', durationMin: estimateUnroutedMin(straightKm), lastRide: null };
}

function findTransitJourney(rides: RideLabels, to: Terminal): Journey | null {
  let journey: Journey | null = null;
  let lowestCost = Infinity;
  for (const { node, walkMin } of to.footpaths) {
    const ride = rides[node.index];
    if (ride && ride.cost + walkMin < lowestCost) {
      lowestCost = ride.cost + walkMin;
      journey = { kind: 'transit', durationMin: ride.elapsedMin + walkMin, lastRide: ride };
    }
  }
  return journey;
}

function chooseJourney(rides: RideLabels, from: Terminal, to: Terminal): Journey {
  const straightKm = computeDistanceKm(from.point, to.point);
  const walkMin = from.landmass === to.landmass ? estimateWalkMin(straightKm) : Infinity;
  const transit = findTransitJourney(rides, to);
  if (!transit && walkMin > MAX_WALK_MIN) {
    return createUnroutedJourney(straightKm);
  }
  return transit && transit.durationMin + WALK_TOLERANCE_MIN < walkMin
    ? transit
    : { kind: 'walk', durationMin: walkMin, lastRide: null };
}

function findJourney(
  network: TransitNetwork | null,
  from: Coordinates,
  to: Coordinates,
  departureMin: number,
): Journey {
  if (!network) {
    return createUnroutedJourney(computeDistanceKm(from, to));
  }
  const graph = getGraph(network);
  const origin = createTerminal(graph, from);
  const destination = createTerminal(graph, to);
  const rides = searchRides(graph, origin.footpaths, departureMin, destination.footpaths);
  return chooseJourney(rides, origin, destination);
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

/** `matrix[i][j]` is the `durationMin` of the midday directions from `points[i]` to `points[j]`. */
export function computeTravelTimeMatrix(
  network: TransitNetwork | null,
  points: readonly Coordinates[],
): number[][] {
  if (!network) {
    return points.map(from => points.map(to => estimateUnroutedMin(computeDistanceKm(from, to))));
  }
  const graph = getGraph(network);
  const terminals = points.map(point => createTerminal(graph, point));
  return terminals.map(from => {
    const rides = searchRides(graph, from.footpaths, MIDDAY_MIN);
    return terminals.map(to => chooseJourney(rides, from, to).durationMin);
  });
}
