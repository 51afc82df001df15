import { getElement, listAdjacentPairs, sumBy } from '@duru/core/collections';
import { computeDistanceKm } from '@duru/core/geo/distance';
import { improveStopOrder } from '@duru/core/trip/order-stops';

import type { Candidate } from './candidates';
import type { Search } from './search';

/** An order this much longer than the shortest on the map looks like a zigzag, even if faster. */
const MAX_DISTANCE_RATIO = 1.08;

/** A route should follow the order in which places were named, or else start at the better airport. */
function isBackwards({ groups, getLegCost }: Search, route: Candidate[]): boolean {
  const positions = groups.map(group => route.findIndex(stop => group.includes(stop)));
  return positions.length > 1
    ? getElement(positions, 0) > getElement(positions, -1)
    : getLegCost(undefined, route[0]) > getLegCost(undefined, route.at(-1));
}

export function orderRoute(search: Search, route: Candidate[]): Candidate[] {
  const { first, last, getLegCost } = search;
  // Incheon closes each free end, so that routes start and finish near an airport.
  const nodes: { stop?: Candidate }[] = [
    ...(first ? [] : [{}]),
    ...route.map(stop => ({ stop })),
    ...(last ? [] : [{}]),
  ];
  const fastestOrder = improveStopOrder(nodes, (from, to) => getLegCost(from.stop, to.stop), {
    keepsFirst: true,
    keepsLast: true,
  }).flatMap(node => node.stop ?? []);

  const getKm = (from: Candidate, to: Candidate) => computeDistanceKm(from.city, to.city);
  const sumKm = (order: Candidate[]) => sumBy(listAdjacentPairs(order), leg => getKm(...leg));
  const shortestOrder = improveStopOrder(fastestOrder, getKm, {
    keepsFirst: first !== undefined,
    keepsLast: last !== undefined,
  });
  const isZigzag = sumKm(fastestOrder) > MAX_DISTANCE_RATIO * sumKm(shortestOrder);
  const order = isZigzag ? shortestOrder : fastestOrder;
  return !first && !last && isBackwards(search, order) ? order.reverse() : order;
}
