import { getElement } from '@duru/core/collections';

import { Candidate } from './candidate';
import type { ObjectiveWeights, Problem, TimedVisit, Tour } from './problem';
import { findEarliestStart, findLatestStart, UNREACHABLE_TIME } from './time-windows';

/** Makes two required meals take a slot each, rather than share one. */
const REQUIRED_OVERFLOW_COST = 1000;

/**
 * The visits of one tour. Gap `i` lies before visit `i`, and the last gap ends the tour. The times
 * kept for each gap make the feasibility of an insertion a constant-time check.
 */
export class Route {
  readonly candidates: Candidate[];
  /** Never mutated, so a reference to it is a snapshot. */
  visits: readonly Candidate[] = [];
  /** Score less costs, or -Infinity when the route is infeasible. */
  value = 0;
  travelTime = 0;

  private load = 0;
  private cost = 0;
  private readonly tour: Tour;
  private readonly weights: ObjectiveWeights;
  private readonly locationCount: number;
  private readonly remainingQuotas: Int32Array;
  /** Gap `i` leads from `locations[i]` to `locations[i + 1]`. */
  private readonly locations: Int32Array;
  private readonly earliestDepartures: Int32Array;
  private readonly latestArrivals: Int32Array;

  /** `travelTimes` is the problem's matrix in row-major order. */
  constructor(
    problem: Problem,
    tourIndex: number,
    private readonly travelTimes: Int32Array,
  ) {
    this.tour = getElement(problem.tours, tourIndex);
    this.weights = problem.weights;
    this.locationCount = problem.travelTimes.length;
    this.candidates = problem.visits.flatMap(({ windowsByTour }, visitIndex) => {
      const windows = getElement(windowsByTour, tourIndex);
      return windows.length > 0 ? [new Candidate(problem, visitIndex, windows, this)] : [];
    });
    this.remainingQuotas = new Int32Array(this.tour.quotas);
    this.locations = new Int32Array(this.candidates.length + 2);
    this.earliestDepartures = new Int32Array(this.candidates.length + 1);
    this.latestArrivals = new Int32Array(this.candidates.length + 1);
    this.setVisits([]);
  }

  setVisits(visits: readonly Candidate[]): void {
    this.adjustQuotas(1);
    this.visits = visits;
    this.adjustQuotas(-1);
    this.propagateForward();
    this.value -= this.getOverflowCost();
    this.propagateBackward();
  }

  /**
   * Sets the candidate's `position` to the gap where it takes the least time, and its `priority` to
   * gain² / time, and narrows its range of gaps to the feasible ones. Waiting counts as `waitShare`
   * of its length. Returns false if no gap gains.
   */
  evaluateInsertion(candidate: Candidate, waitShare: number): boolean {
    if (!candidate.isRequired && !this.hasCapacity(candidate)) {
      return false;
    }
    const { location, duration, windows, earliestEnd, latestStart, load, lastGap } = candidate;
    const { earliestDepartures, latestArrivals, locations } = this;
    let bestTime = Infinity;
    let bestDetour = 0;
    for (let gap = candidate.firstGap; gap <= lastGap; gap++) {
      const departure = earliestDepartures[gap] ?? 0;
      const deadline = latestArrivals[gap] ?? 0;
      if (departure > latestStart) {
        break;
      }
      if (deadline < earliestEnd || deadline - departure < duration) {
        continue;
      }
      const origin = locations[gap] ?? 0;
      const destination = locations[gap + 1] ?? 0;
      const inbound = this.getTravelTime(origin, location);
      const outbound = this.getTravelTime(location, destination);
      const arrival = departure + inbound;
      const startDeadline = deadline - outbound - duration;
      const start = arrival > startDeadline ? arrival : findEarliestStart(windows, arrival);
      if (start > startDeadline) {
        continue;
      }
      if (bestTime === Infinity) {
        candidate.firstGap = gap;
      }
      candidate.lastGap = gap;
      const detour = inbound + outbound - this.getTravelTime(origin, destination);
      const time = detour + duration + waitShare * (start - arrival);
      if (time < bestTime) {
        bestTime = time;
        bestDetour = detour;
        candidate.position = gap;
      }
    }
    if (bestTime === Infinity) {
      return false;
    }
    const addedCost = this.getCost(this.travelTime + bestDetour, this.load + load) - this.cost;
    const gain = candidate.score - addedCost;
    candidate.priority = (gain * gain) / Math.max(1, bestTime);
    return gain > 0;
  }

  listTimedVisits(): TimedVisit[] {
    return this.visits.map(({ visitIndex, duration }, index) => ({
      visitIndex,
      startTime: (this.earliestDepartures[index + 1] ?? 0) - duration,
    }));
  }

  private getTravelTime(origin: number, destination: number): number {
    return this.travelTimes[origin * this.locationCount + destination] ?? 0;
  }

  private getCost(travelTime: number, load: number): number {
    const travelCost = this.weights.travel * Math.max(0, travelTime - this.tour.travelAllowance);
    return travelCost + (this.weights.load * load * load) / Math.max(1, this.tour.maxLoad);
  }

  private hasCapacity({ category, load }: Candidate): boolean {
    const fitsLoad = load === 0 || this.load + load <= this.tour.maxLoad;
    return fitsLoad && (this.remainingQuotas[category] ?? 0) > 0;
  }

  /** Only required visits may be over a quota or over the maximum load. */
  private getOverflowCost(): number {
    const isOverloaded = this.load > this.tour.maxLoad;
    let cost = 0;
    for (const { category, load, isRequired } of this.visits) {
      const isOverQuota = (this.remainingQuotas[category] ?? 0) < 0;
      if (!isRequired && (isOverQuota || (isOverloaded && load > 0))) {
        return Infinity;
      }
      cost += isOverQuota ? REQUIRED_OVERFLOW_COST : 0;
    }
    return cost;
  }

  private adjustQuotas(changePerVisit: number): void {
    for (const { category } of this.visits) {
      this.remainingQuotas[category] = (this.remainingQuotas[category] ?? 0) + changePerVisit;
    }
  }

  private propagateForward(): void {
    let location = this.tour.startLocation;
    let time = this.tour.startTime;
    let gap = 0;
    let value = 0;
    let previousReward = 0;
    this.travelTime = 0;
    this.load = 0;
    for (const visit of this.visits) {
      this.locations[gap] = location;
      this.earliestDepartures[gap++] = time;
      const travelTime = this.getTravelTime(location, visit.location);
      const start = findEarliestStart(visit.windows, time + travelTime);
      const wait = start - time - travelTime;
      value += visit.score - this.weights.wait * wait * wait;
      if (travelTime <= this.weights.neighbourTime) {
        value += Math.min(previousReward, visit.neighbourReward);
      } else {
        previousReward = 0;
      }
      // A visit without a reward, such as a meal, does not separate the neighbours on either side.
      previousReward = visit.neighbourReward || previousReward;
      this.travelTime += travelTime;
      this.load += visit.load;
      location = visit.location;
      time = Math.min(start + visit.duration, UNREACHABLE_TIME);
    }
    this.locations[gap] = location;
    this.locations[gap + 1] = this.tour.endLocation;
    this.earliestDepartures[gap] = time;
    const returnTime = this.getTravelTime(location, this.tour.endLocation);
    this.travelTime += returnTime;
    // Real travel times can break the triangle inequality, so even a removal can cause lateness.
    const isLate = gap > 0 && time + returnTime > this.tour.endTime;
    this.cost = this.getCost(this.travelTime, this.load);
    this.value = isLate ? -Infinity : value - this.cost;
  }

  private propagateBackward(): void {
    let location = this.tour.endLocation;
    let deadline = this.tour.endTime;
    for (let gap = this.visits.length; gap > 0; gap--) {
      this.latestArrivals[gap] = deadline;
      const visit = getElement(this.visits, gap - 1);
      const departure = deadline - this.getTravelTime(visit.location, location);
      deadline = findLatestStart(visit.windows, departure - visit.duration);
      location = visit.location;
    }
    this.latestArrivals[0] = deadline;
  }
}
