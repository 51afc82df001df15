import { MINUTES_PER_DAY } from '@duru/core/time/clock-time';
import FlatQueue from 'flatqueue';

import type { Boarding, Call, Footpath, StationNode, TransitGraph } from './graph';

// Penalties steer the choice of route. They are never part of a reported duration.
export const TRANSFER_PENALTY_MIN = 4;
const SPECIAL_FARE_PENALTY_MIN = 10;

const MAX_FIRST_SERVICE_WAIT_MIN = 30;
/** The most that rounding ride times can change the difference between two rides. */
const ROUNDING_MARGIN_MIN = 1.5;

/** The best known way to be at a station, ready to board. */
interface AccessLabel extends Footpath {
  /** `elapsedMin` plus penalties. */
  cost: number;
  elapsedMin: number;
  previousRide: RideLabel | null;
}

/** The best known way to alight at a station. */
export interface RideLabel {
  node: StationNode;
  cost: number;
  elapsedMin: number;
  access: AccessLabel;
  boarding: Boarding;
  stopCount: number;
  waitMin: number;
  rideMin: number;
}

/** Indexed by station. */
export type RideLabels = (RideLabel | undefined)[];

/** Zero while the pattern is in service at the boarding's station. */
function computeMinutesUntilService({ pattern, call }: Boarding, clockMin: number): number {
  const remainderMin = (clockMin - pattern.firstDepartureMin - call.offsetMin) % MINUTES_PER_DAY;
  const sinceFirstMin = remainderMin < 0 ? remainderMin + MINUTES_PER_DAY : remainderMin;
  const isInService = sinceFirstMin <= pattern.lastDepartureMin - pattern.firstDepartureMin;
  return isInService ? 0 : Math.ceil(MINUTES_PER_DAY - sinceFirstMin);
}

/**
 * Dijkstra's search for the cheapest ride to every station, from the stations in `origins`. With
 * `destinations`, it stops once the cheapest way through any of them is known.
 */
export function searchRides(
  graph: TransitGraph,
  origins: readonly Footpath[],
  departureMin: number,
  destinations: readonly Footpath[] = [],
): RideLabels {
  const accessLabels = new Array<AccessLabel | undefined>(graph.nodes.length);
  const rideLabels: RideLabels = new Array<undefined>(graph.nodes.length);
  const queue = new FlatQueue<AccessLabel | RideLabel>();
  /** By call: the lowest cost of being on board, less the call's offset. */
  const onBoardCosts = new Float64Array(graph.callCount).fill(Infinity);
  const egressWalksMin = new Map(destinations.map(({ node, walkMin }) => [node, walkMin]));
  let destinationCost = Infinity;

  function relaxFootpaths(footpaths: readonly Footpath[], previousRide: RideLabel | null): void {
    const startCost = previousRide ? previousRide.cost + TRANSFER_PENALTY_MIN : 0;
    for (const { node, walkMin } of footpaths) {
      const cost = startCost + walkMin;
      if (cost < (accessLabels[node.index]?.cost ?? Infinity)) {
        const elapsedMin = (previousRide?.elapsedMin ?? 0) + walkMin;
        const label = { node, walkMin, cost, elapsedMin, previousRide };
        accessLabels[node.index] = label;
        queue.push(label, cost);
      }
    }
  }

  function relaxRides(access: AccessLabel, boarding: Boarding): void {
    const closedMin = computeMinutesUntilService(boarding, departureMin + access.elapsedMin);
    if (closedMin > MAX_FIRST_SERVICE_WAIT_MIN) {
      return;
    }
    const startCost =
      access.cost + (boarding.pattern.hasSpecialFare ? SPECIAL_FARE_PENALTY_MIN : 0);
    const baseCost = startCost - boarding.call.offsetMin;
    const onBoardCost = baseCost + Math.max(closedMin, boarding.waitMin);
    let call: Call | null = boarding.call.next;
    for (let stopCount = 1; call; stopCount++, call = call.next) {
      const { node, offsetMin } = call;
      const waitMin = Math.max(
        closedMin,
        boarding.sharedWaitsMin[stopCount - 1] ?? boarding.waitMin,
      );
      const bestOnBoardCost = onBoardCosts[call.index] ?? Infinity;
      if (baseCost + waitMin > bestOnBoardCost + ROUNDING_MARGIN_MIN) {
        return;
      }
      onBoardCosts[call.index] = Math.min(bestOnBoardCost, onBoardCost);
      const rideMin = Math.max(1, Math.round(offsetMin - boarding.call.offsetMin));
      const cost = startCost + waitMin + rideMin;
      if (cost < (rideLabels[node.index]?.cost ?? Infinity)) {
        const elapsedMin = access.elapsedMin + waitMin + rideMin;
        const label = { node, cost, elapsedMin, access, boarding, stopCount, waitMin, rideMin };
        rideLabels[node.index] = label;
        queue.push(label, cost);
      }
    }
  }

  relaxFootpaths(origins, null);
  for (let label = queue.pop(); label && label.cost <= destinationCost; label = queue.pop()) {
    const { index, boardings, transfers } = label.node;
    const access = accessLabels[index];
    const ride = rideLabels[index];
    // A label that is neither of these was superseded while it was queued.
    if (label === access) {
      boardings.forEach(boarding => relaxRides(access, boarding));
    } else if (label === ride) {
      const egressWalkMin = egressWalksMin.get(ride.node) ?? Infinity;
      destinationCost = Math.min(destinationCost, ride.cost + egressWalkMin);
      relaxFootpaths(transfers, ride);
    }
  }
  return rideLabels;
}
