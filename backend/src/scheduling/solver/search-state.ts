import { getElement, sumBy } from '@duru/core/collections';

import type { Candidate } from './candidate';
import type { Problem } from './problem';
import { Route } from './route';

/** The visits of each route. */
type Snapshot = (readonly Candidate[])[];

/** The solution that the search is changing. */
export class SearchState {
  readonly routes: Route[];
  /** For each group, its visit in the solution. */
  readonly visitsByGroup: (Candidate | null)[];

  constructor(problem: Problem) {
    const travelTimes = Int32Array.from(problem.travelTimes.flatMap(row => [...row]));
    this.routes = problem.tours.map((_, tourIndex) => new Route(problem, tourIndex, travelTimes));
    this.visitsByGroup = problem.visits.map(() => null);
  }

  getValue(): number {
    return sumBy(this.routes, route => route.value);
  }

  getTravelTime(): number {
    return sumBy(this.routes, route => route.travelTime);
  }

  setVisits(route: Route, visits: readonly Candidate[]): void {
    for (const { group } of route.visits) {
      // While a snapshot is being restored, another route may already have taken the group.
      if (this.visitsByGroup[group]?.route === route) {
        this.visitsByGroup[group] = null;
      }
    }
    for (const visit of visits) {
      this.visitsByGroup[visit.group] = visit;
    }
    route.setVisits(visits);
  }

  takeSnapshot(): Snapshot {
    return this.routes.map(route => route.visits);
  }

  restoreSnapshot(snapshot: Snapshot): void {
    this.routes.forEach((route, index) => {
      const visits = getElement(snapshot, index);
      if (route.visits !== visits) {
        this.setVisits(route, visits);
      }
    });
  }
}
