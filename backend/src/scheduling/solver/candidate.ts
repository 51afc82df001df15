import { getElement } from '@duru/core/collections';

import type { Problem, TimeWindow } from './problem';
import type { Route } from './route';

const REQUIRED_VISIT_BONUS = 1_000_000;

/** A visit as one tour could make it, with the result of its latest `evaluateInsertion`. */
export class Candidate {
  readonly location: number;
  readonly duration: number;
  readonly score: number;
  readonly isRequired: boolean;
  readonly group: number;
  readonly category: number;
  readonly load: number;
  readonly neighbourReward: number;
  readonly earliestEnd: number;
  readonly latestStart: number;
  position = 0;
  priority = 0;
  /** The range of gaps that may fit the visit. */
  firstGap = 0;
  lastGap = 0;

  constructor(
    { visits }: Problem,
    readonly visitIndex: number,
    readonly windows: TimeWindow[],
    readonly route: Route,
  ) {
    const visit = getElement(visits, visitIndex);
    this.location = visit.location;
    this.duration = visit.duration;
    this.score = visit.score + (visit.isRequired ? REQUIRED_VISIT_BONUS : 0);
    this.isRequired = visit.isRequired;
    this.group = visit.group;
    this.category = visit.category;
    this.load = visit.load;
    this.neighbourReward = visit.neighbourReward;
    this.earliestEnd = getElement(windows, 0).earliest + visit.duration;
    this.latestStart = getElement(windows, -1).latest;
  }
}
