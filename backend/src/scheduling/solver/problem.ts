// Team orienteering with time windows. Every time is an integer, in one unit of the caller's choice.

/** The earliest and latest start of a visit, both inclusive. */
export interface TimeWindow {
  earliest: number;
  latest: number;
}

export interface Visit {
  /** An index into `travelTimes`. */
  location: number;
  duration: number;
  score: number;
  /** For each tour, disjoint windows in ascending order. An empty list excludes that tour. */
  windowsByTour: TimeWindow[][];
  /** A required visit outranks all optional ones, and may exceed `quotas` and `maxLoad`. */
  isRequired: boolean;
  /** At most one visit of a group is made, in all tours together. Less than the visit count. */
  group: number;
  /** An index into each tour's `quotas`. A meal slot is a category with a quota of 1. */
  category: number;
  load: number;
  /** Two consecutive visits at most `neighbourTime` apart earn the smaller of their rewards. */
  neighbourReward: number;
}

export interface Tour {
  startLocation: number;
  endLocation: number;
  startTime: number;
  endTime: number;
  /** The maximum number of visits in each category. */
  quotas: number[];
  maxLoad: number;
  /** Travel up to this total has no cost. */
  travelAllowance: number;
}

/** What the objective counts in each tour, besides the scores of its visits. */
export interface ObjectiveWeights {
  /** The cost of a unit of travel time. */
  travel: number;
  /** Multiplies each wait squared, so one long gap costs more than several short ones. */
  wait: number;
  /** Multiplies load² / `maxLoad`, which spreads the load over the tours. */
  load: number;
  neighbourTime: number;
}

export interface Problem {
  /** Indexed by origin, then destination. */
  travelTimes: Int32Array[];
  visits: Visit[];
  tours: Tour[];
  weights: ObjectiveWeights;
}

export interface TimedVisit {
  visitIndex: number;
  startTime: number;
}

/** For each tour, its visits in order, each at its earliest start. */
export type Solution = TimedVisit[][];
