import { describe, expect, it } from 'vitest';

import type { Problem, Tour, Visit } from './problem';
import { solveProblem } from './solve';

const OPTIONS = { iterationCount: 300, startTemperature: 5, endTemperature: 1 };
const LOCATION_COUNT = 10;

/** Locations lie on a line, 10 time units apart. */
function createProblem(visits: Partial<Visit>[], tours: Partial<Tour>[] = [{}]): Problem {
  const locations = Array.from({ length: LOCATION_COUNT }, (_, index) => index);
  return {
    travelTimes: locations.map(from => Int32Array.from(locations, to => 10 * Math.abs(from - to))),
    visits: visits.map((visit, group) => ({
      location: 0,
      duration: 30,
      score: 10,
      windowsByTour: tours.map(() => [{ earliest: 0, latest: 100 }]),
      isRequired: false,
      group,
      category: 0,
      load: 0,
      neighbourReward: 0,
      ...visit,
    })),
    tours: tours.map(tour => ({
      startLocation: 0,
      endLocation: 0,
      startTime: 0,
      endTime: 100,
      quotas: [9, 1],
      maxLoad: 100,
      travelAllowance: 0,
      ...tour,
    })),
    weights: { travel: 0, wait: 0, load: 0, neighbourTime: 0 },
  };
}

function listVisitIndexes(problem: Problem): number[][] {
  return solveProblem(problem, OPTIONS).map(tour => tour.map(visit => visit.visitIndex).sort());
}

describe('solveProblem', () => {
  it('prefers two visits to the single one that a greedy choice takes', () => {
    const problem = createProblem([
      { duration: 60, score: 18 },
      { duration: 50 },
      { duration: 50 },
    ]);
    expect(listVisitIndexes(problem)).toEqual([[1, 2]]);
  });

  it('waits for the second window when the first cannot be reached', () => {
    const windows = [
      { earliest: 0, latest: 5 },
      { earliest: 40, latest: 50 },
    ];
    const problem = createProblem([{ location: 1, windowsByTour: [windows] }]);
    expect(solveProblem(problem, OPTIONS)).toEqual([[{ visitIndex: 0, startTime: 40 }]]);
  });

  it('assigns a visit only to a tour in which it has a window', () => {
    const problem = createProblem(
      [{ windowsByTour: [[], [{ earliest: 0, latest: 9 }]] }],
      [{}, {}],
    );
    expect(listVisitIndexes(problem)).toEqual([[], [0]]);
  });

  it("uses each tour's own start and end", () => {
    const problem = createProblem(
      [{ location: 7 }, { location: 1 }],
      [{}, { startLocation: 9, endLocation: 5 }],
    );
    expect(listVisitIndexes(problem)).toEqual([[1], [0]]);
  });

  it('makes a required visit at the expense of a better optional one', () => {
    const problem = createProblem([
      { duration: 80, score: 500 },
      { duration: 80, isRequired: true },
    ]);
    expect(listVisitIndexes(problem)).toEqual([[1]]);
  });

  it('fills a slot with one visit of its category', () => {
    const problem = createProblem([{ category: 1 }, { category: 1, score: 11 }]);
    expect(listVisitIndexes(problem)).toEqual([[1]]);
  });

  it('makes one visit of a group across all tours', () => {
    const problem = createProblem([{ group: 0 }, { group: 0, score: 11 }], [{}, {}]);
    expect(listVisitIndexes(problem).flat()).toEqual([1]);
  });

  it('stays within the maximum load', () => {
    const problem = createProblem([{ load: 60, score: 11 }, { load: 60 }]);
    expect(listVisitIndexes(problem)).toEqual([[0]]);
  });

  it('puts neighbours in the same tour when that is rewarded', () => {
    const visits = [0, 2, 0, 2].map(location => ({ location, duration: 10, neighbourReward: 50 }));
    const problem = createProblem(visits, [{}, {}]);
    expect(listVisitIndexes(problem)).toContainEqual([1, 3]);
  });

  it('spreads the load over the tours when load has a cost', () => {
    const problem = createProblem([{ load: 10 }, { load: 10 }], [{}, {}]);
    problem.weights.load = 1;
    expect(listVisitIndexes(problem).map(tour => tour.length)).toEqual([1, 1]);
  });
});
