import { getElement, maxBy, sumBy } from '@duru/core/collections';

import { computeDaySavingKrw, type Activation, type TravelDay } from './activations';

/** A way to spend flexi days up to some travel day, linked to the day before. */
interface Allocation {
  /** The activations in use on this day. */
  active: Activation[];
  savingKrw: number;
  previous: Allocation | null;
}

function getDayLimit({ pass }: Activation): number {
  return pass.travelDays ?? Infinity;
}

function partitionActivations(activations: readonly Activation[]) {
  return {
    continuous: activations.filter(({ pass }) => pass.travelDays === null),
    flexible: activations.filter(({ pass }) => pass.travelDays !== null),
  };
}

function listSubsets<T>(elements: readonly T[]): T[][] {
  return elements.reduce<T[][]>(
    (subsets, element) => [...subsets, ...subsets.map(subset => [...subset, element])],
    [[]],
  );
}

function listDailyActivations({ previous, active }: Allocation): Activation[][] {
  return previous ? [...listDailyActivations(previous), active] : [];
}

/** An upper bound on what `allocateDays` can save. It is exact with at most one flexi pass. */
export function computeSavingBoundKrw(
  days: readonly TravelDay[],
  activations: readonly Activation[],
): number {
  const { continuous, flexible } = partitionActivations(activations);
  const baseSavingsKrw = days.map(day => computeDaySavingKrw(day, continuous));
  const sumBestGains = (added: Activation[]) => {
    const active = [...continuous, ...added];
    const gainsKrw = days
      .map((day, index) => computeDaySavingKrw(day, active) - getElement(baseSavingsKrw, index))
      .filter(gainKrw => gainKrw > 0)
      .sort((first, second) => second - first);
    return sumBy(gainsKrw.slice(0, sumBy(added, getDayLimit)), gainKrw => gainKrw);
  };
  const separateGainKrw = sumBy(flexible, activation => sumBestGains([activation]));
  const pooledGainKrw = flexible.length > 1 ? sumBestGains(flexible) : separateGainKrw;
  return sumBy(baseSavingsKrw, savingKrw => savingKrw) + Math.min(separateGainKrw, pooledGainKrw);
}

/**
 * Chooses the days on which to spend each flexi pass, and returns the activations used on each day.
 * It is a dynamic programme whose state has one digit for each flexi pass: the days spent so far.
 */
export function allocateDays(
  days: readonly TravelDay[],
  activations: readonly Activation[],
): Activation[][] {
  const { continuous, flexible } = partitionActivations(activations);
  const radix = days.length + 1;
  const subsets = listSubsets(
    flexible.map((activation, index) => ({ activation, placeValue: radix ** index })),
  );
  let allocations = new Map<number, Allocation>([
    [0, { active: [], savingKrw: 0, previous: null }],
  ]);
  for (const day of days) {
    const nextAllocations = new Map<number, Allocation>();
    for (const subset of subsets) {
      const active = [...continuous, ...subset.map(({ activation }) => activation)];
      const daySavingKrw = computeDaySavingKrw(day, active);
      const stateIncrement = sumBy(subset, ({ placeValue }) => placeValue);
      for (const [state, previous] of allocations) {
        const hasDaysLeft = subset.every(
          ({ activation, placeValue }) =>
            Math.floor(state / placeValue) % radix < getDayLimit(activation),
        );
        const savingKrw = previous.savingKrw + daySavingKrw;
        const nextState = state + stateIncrement;
        if (hasDaysLeft && savingKrw > (nextAllocations.get(nextState)?.savingKrw ?? -1)) {
          nextAllocations.set(nextState, { active, savingKrw, previous });
        }
      }
    }
    allocations = nextAllocations;
  }
  return listDailyActivations(maxBy([...allocations.values()], ({ savingKrw }) => savingKrw));
}
