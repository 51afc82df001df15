import { getElement } from '@duru/core/collections';

import type { Problem, Visit } from './problem';
import type { Random } from './random';
import type { Route } from './route';
import type { SearchState } from './search-state';

const MAX_RUINED_ROUTES = 3;
const MAX_STRING_LENGTH = 6;
const SECOND_STRING_RATE = 0.3;

/** For each visit, every group in order of distance from it. */
export function listNeighbourGroups({ visits, travelTimes }: Problem): number[][] {
  return visits.map(origin => {
    const row = getElement(travelTimes, origin.location);
    const getDistance = (visit: Visit) => row[visit.location] ?? 0;
    const neighbours = visits.toSorted((first, second) => getDistance(first) - getDistance(second));
    return [...new Set([origin, ...neighbours].map(visit => visit.group))];
  });
}

/**
 * Removes a string of consecutive visits from each of the first few routes that serve
 * `neighbourGroups`, so that neighbouring routes can exchange visits. Returns those routes.
 */
export function ruinRoutes(state: SearchState, neighbourGroups: number[], random: Random): Route[] {
  const routeCount = 1 + random.drawIndex(Math.min(MAX_RUINED_ROUTES, state.routes.length));
  const ruinedRoutes: Route[] = [];
  for (const group of neighbourGroups) {
    const visit = state.visitsByGroup[group];
    if (!visit || ruinedRoutes.includes(visit.route)) {
      continue;
    }
    removeString(state, visit.route, visit.route.visits.indexOf(visit), random);
    if (ruinedRoutes.push(visit.route) === routeCount) {
      break;
    }
  }
  // A second string frees time elsewhere in a route, which the first gap can then use.
  const [route] = ruinedRoutes;
  if (route && route.visits.length > 0 && random.drawFraction() < SECOND_STRING_RATE) {
    removeString(state, route, random.drawIndex(route.visits.length), random);
  }
  return ruinedRoutes;
}

function removeString(state: SearchState, route: Route, memberIndex: number, random: Random): void {
  const { visits } = route;
  const length = 1 + random.drawIndex(Math.min(MAX_STRING_LENGTH, visits.length));
  const startIndex = Math.max(0, memberIndex - random.drawIndex(length));
  state.setVisits(route, visits.toSpliced(startIndex, length));
}
