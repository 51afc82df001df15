import type { Pass, PassUse } from '@duru/core/api/passes';
import { getElement, sumBy } from '@duru/core/collections';

import { getNetSavingKrw, type Ride } from './ride-costs';

/** A pass with a chosen period of validity. */
export interface Activation {
  pass: Pass;
  firstDate: string;
  lastDate: string;
}

/** The rides that depart on one date. */
export type TravelDay = readonly Ride[];

/** A night train uses only its departure day, but must also arrive within the validity. */
function isValidFor({ firstDate, lastDate }: Activation, ride: Ride): boolean {
  return ride.date >= firstDate && ride.arrivalDate <= lastDate;
}

/** Gives each ride to the activation that saves the most on it, if any saves. */
export function listBestUses(day: TravelDay, activations: readonly Activation[]): PassUse[] {
  const uses: PassUse[] = [];
  for (const ride of day) {
    let best;
    for (const benefit of ride.benefits) {
      const activation = activations.find(({ pass }) => pass.family === benefit.family);
      const isBetter = getNetSavingKrw(benefit) > (best ? getNetSavingKrw(best) : 0);
      if (isBetter && activation && isValidFor(activation, ride)) {
        best = benefit;
      }
    }
    if (best) {
      uses.push({ rideId: ride.id, ...best });
    }
  }
  return uses;
}

/** A way to spend flexi days up to some travel day, as a linked list of each day's uses. */
interface Allocation {
  /** Days spent so far, in the order of the flexi passes. */
  spentDays: number[];
  savingKrw: number;
  uses: PassUse[];
  previous: Allocation | null;
}

function listSubsets<T>(elements: readonly T[]): T[][] {
  return elements.reduce<T[][]>(
    (subsets, element) => [...subsets, ...subsets.map(subset => [...subset, element])],
    [[]],
  );
}

function collectUses({ previous, uses }: Allocation): PassUse[] {
  return previous ? [...collectUses(previous), ...uses] : uses;
}

/**
 * Chooses the days on which to spend each flexi pass so that the saving is highest.
 * It is a dynamic programme over the days, whose state is the number of days spent of each pass.
 */
export function allocateDays(
  days: readonly TravelDay[],
  activations: readonly Activation[],
): PassUse[] {
  const continuous = activations.filter(({ pass }) => pass.travelDays === null);
  const flexible = activations.filter(({ pass }) => pass.travelDays !== null);
  const dayLimits = flexible.map(({ pass }) => pass.travelDays ?? 0);
  const subsets = listSubsets(flexible);
  let allocations: Allocation[] = [
    { spentDays: flexible.map(() => 0), savingKrw: 0, uses: [], previous: null },
  ];
  for (const day of days) {
    const bestByState = new Map<number, Allocation>();
    for (const subset of subsets) {
      const uses = listBestUses(day, [...continuous, ...subset]);
      if (subset.some(({ pass }) => !uses.some(use => use.family === pass.family))) {
        continue;
      }
      const daySavingKrw = sumBy(uses, getNetSavingKrw);
      const increments = flexible.map(activation => (subset.includes(activation) ? 1 : 0));
      for (const previous of allocations) {
        const spentDays = previous.spentDays.map(
          (count, index) => count + getElement(increments, index),
        );
        const state = spentDays.reduce((key, count) => key * (days.length + 1) + count, 0);
        const savingKrw = previous.savingKrw + daySavingKrw;
        const isWithinLimits = spentDays.every(
          (count, index) => count <= getElement(dayLimits, index),
        );
        if (isWithinLimits && savingKrw > (bestByState.get(state)?.savingKrw ?? -1)) {
          bestByState.set(state, { spentDays, savingKrw, uses, previous });
        }
      }
    }
    allocations = [...bestByState.values()];
  }
  return collectUses(
    allocations.reduce((best, other) => (other.savingKrw > best.savingKrw ? other : best)),
  );
}
