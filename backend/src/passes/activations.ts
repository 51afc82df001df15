import type { Pass } from '@duru/core/api/passes';
import { groupBy } from '@duru/core/collections';

import { getNetSavingKrw, type Ride } from './ride-costs';
import { getLastValidDate } from './validity';

/** A pass with a chosen period of validity. */
export interface Activation {
  pass: Pass;
  /** By ride index, after reservations. Zero where the pass is not valid or saves nothing. */
  rideSavingsKrw: number[];
}

/** The indexes of the rides that depart on one date. */
export type TravelDay = readonly number[];

export function listTravelDays(rides: readonly Ride[]): TravelDay[] {
  return [...groupBy(rides.keys(), index => rides[index]?.date).values()];
}

/**
 * The periods worth considering: each starts on a day when the pass saves something, and reaches a
 * ride that the one before does not. A night train must also arrive within the period.
 */
export function listActivations(rides: readonly Ride[], pass: Pass): Activation[] {
  const savings = rides.map(({ date, arrivalDate, benefits }) => {
    const benefit = benefits.find(({ family }) => family === pass.family);
    return { date, arrivalDate, savingKrw: benefit ? Math.max(0, getNetSavingKrw(benefit)) : 0 };
  });
  const usableRides = savings.filter(({ savingKrw }) => savingKrw > 0);
  const activations: Activation[] = [];
  let unreachedRides = usableRides;
  for (const firstDate of new Set(usableRides.map(({ date }) => date).sort())) {
    const lastDate = getLastValidDate(firstDate, pass.validity);
    if (unreachedRides.some(({ arrivalDate }) => arrivalDate <= lastDate)) {
      const rideSavingsKrw = savings.map(({ date, arrivalDate, savingKrw }) =>
        date >= firstDate && arrivalDate <= lastDate ? savingKrw : 0,
      );
      activations.push({ pass, rideSavingsKrw });
    }
    unreachedRides = unreachedRides.filter(({ arrivalDate }) => arrivalDate > lastDate);
    if (unreachedRides.length === 0) {
      break;
    }
  }
  return activations;
}

/** The saving on one day when each ride uses the activation that saves the most on it. */
export function computeDaySavingKrw(day: TravelDay, activations: readonly Activation[]): number {
  let daySavingKrw = 0;
  for (const rideIndex of day) {
    let bestKrw = 0;
    for (const { rideSavingsKrw } of activations) {
      bestKrw = Math.max(bestKrw, rideSavingsKrw[rideIndex] ?? 0);
    }
    daySavingKrw += bestKrw;
  }
  return daySavingKrw;
}
