import { getElement, sumBy } from '@duru/core/collections';

import type { Problem, Solution } from './problem';
import { Random } from './random';
import { recreateRoutes } from './recreate';
import { listNeighbourGroups, ruinRoutes } from './ruin';
import { SearchState } from './search-state';

const RANDOM_SEED = 0x2545f491;

/**
 * Acceptance prefers less travel, which leaves room for later insertions. A tour spent wholly on
 * travel costs this many times the start temperature.
 */
const SLACK_PREFERENCE = 6;

export interface SearchOptions {
  iterationCount: number;
  /** In score units: a solution worse by the temperature is accepted with probability 1 / e. */
  startTemperature: number;
  endTemperature: number;
}

/** Ruin and recreate under simulated annealing. The same arguments give the same solution. */
export function solveProblem(problem: Problem, options: SearchOptions): Solution {
  const { iterationCount, startTemperature, endTemperature } = options;
  if (problem.visits.length === 0) {
    return problem.tours.map(() => []);
  }
  const random = new Random(RANDOM_SEED);
  const state = new SearchState(problem);
  const neighbourGroups = listNeighbourGroups(problem);
  const totalTime = sumBy(problem.tours, tour => Math.max(1, tour.endTime - tour.startTime));
  const slackWeight = (SLACK_PREFERENCE * startTemperature * problem.tours.length) / totalTime;
  const captureState = () => {
    const value = state.getValue();
    const fitness = value - slackWeight * state.getTravelTime();
    return { snapshot: state.takeSnapshot(), value, fitness };
  };

  recreateRoutes(state, state.routes, random);
  let current = captureState();
  let best = current;
  let temperature = startTemperature;
  const coolingRate = (endTemperature / startTemperature) ** (1 / iterationCount);
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    const neighbours = getElement(neighbourGroups, random.drawIndex(neighbourGroups.length));
    recreateRoutes(state, ruinRoutes(state, neighbours, random), random);
    const next = captureState();
    if (next.value > best.value) {
      best = next;
    }
    if (next.fitness > current.fitness + temperature * Math.log(random.drawFraction())) {
      current = next;
    } else {
      state.restoreSnapshot(current.snapshot);
    }
    temperature *= coolingRate;
  }
  state.restoreSnapshot(best.snapshot);
  return state.routes.map(route => route.listTimedVisits());
}
