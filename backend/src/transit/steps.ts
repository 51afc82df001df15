import type { DirectionsStep, RideStep, Station, WalkStep } from '@duru/core/api/transit';
import { getElement, listAdjacentPairs, sumBy } from '@duru/core/collections';
import { computeDistanceKm, type Coordinates } from '@duru/core/geo/distance';

import { listParallelPatterns, type Call } from './graph';
import { isCircular } from './network';
import type { RideLabel } from './search';
import { estimateWalkMin, STREET_DETOUR_FACTOR } from './travel-times';

export function roundToMetres(distanceKm: number): number {
  return Math.round(distanceKm * 1000) / 1000;
}

function toPath(stations: Station[]): Coordinates[] {
  return stations.map(({ lat, lon }) => ({ lat, lon }));
}

function listRemainingStations(firstCall: Call): Station[] {
  const stations: Station[] = [];
  for (let call: Call | null = firstCall; call; call = call.next) {
    stations.push(call.node.station);
  }
  return stations;
}

function createWalkStep(from: Station, to: Station): WalkStep {
  const straightKm = computeDistanceKm(from, to);
  return {
    mode: 'walk',
    line: null,
    from: from.name,
    to: to.name,
    stops: 0,
    durationMin: estimateWalkMin(straightKm),
    distanceKm: roundToMetres(straightKm * STREET_DETOUR_FACTOR),
    path: toPath([from, to]),
  };
}

function createRideStep({ boarding, node, stopCount, waitMin, rideMin }: RideLabel): RideStep {
  const { pattern, call } = boarding;
  const remainingStations = listRemainingStations(call);
  const path = toPath(remainingStations.slice(0, stopCount + 1));
  const alternativeLines = listParallelPatterns(boarding)
    .filter(parallel => parallel.stopCount >= stopCount && parallel.pattern.line !== pattern.line)
    .map(parallel => parallel.pattern.line);
  return {
    mode: pattern.mode,
    line: pattern.line,
    from: call.node.station.name,
    to: node.station.name,
    stops: stopCount,
    durationMin: rideMin,
    distanceKm: roundToMetres(sumBy(listAdjacentPairs(path), hop => computeDistanceKm(...hop))),
    path,
    colour: pattern.colour,
    direction: getElement(remainingStations, isCircular(pattern) ? 1 : -1).name,
    isCircular: isCircular(pattern),
    waitMin,
    hasSpecialFare: pattern.hasSpecialFare,
    alternativeLines: [...new Set(alternativeLines)],
  };
}

/** Lists the steps of the journey that ends with `lastRide`, or one walk when that is null. */
export function listSteps(
  from: Coordinates,
  to: Coordinates,
  lastRide: RideLabel | null,
): DirectionsStep[] {
  const steps: DirectionsStep[] = [];
  let walkEnd: Station = { ...to, name: 'Destination' };
  for (let ride = lastRide; ride; ride = ride.access.previousRide) {
    steps.unshift(createRideStep(ride), createWalkStep(ride.node.station, walkEnd));
    walkEnd = ride.access.node.station;
  }
  steps.unshift(createWalkStep({ ...from, name: 'Origin' }, walkEnd));
  return lastRide ? steps.filter(step => step.durationMin > 0) : steps;
}
