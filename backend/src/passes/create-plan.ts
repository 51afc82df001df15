import type { PassPlan, PassUse } from '@duru/core/api/passes';
import { getElement, sumBy } from '@duru/core/collections';

import { listTravelDays, type Activation } from './activations';
import { allocateDays } from './allocate-days';
import { getNetSavingKrw, type Ride } from './ride-costs';

function listUses(rides: readonly Ride[], activations: readonly Activation[]): PassUse[] {
  const days = listTravelDays(rides);
  return allocateDays(days, activations).flatMap((active, dayIndex) =>
    getElement(days, dayIndex).flatMap(rideIndex => {
      const { id: rideId, benefits } = getElement(rides, rideIndex);
      const usable = active.filter(
        ({ rideSavingsKrw }) => getElement(rideSavingsKrw, rideIndex) > 0,
      );
      return benefits
        .filter(({ family }) => usable.some(({ pass }) => pass.family === family))
        .sort((first, second) => getNetSavingKrw(second) - getNetSavingKrw(first))
        .slice(0, 1)
        .map(benefit => ({ rideId, ...benefit }));
    }),
  );
}

/** Uses `activations` on their best days, and adds up the result. */
export function createPlan(rides: readonly Ride[], activations: readonly Activation[]): PassPlan {
  const uses = listUses(rides, activations);
  const familiesByRideId = new Map(uses.map(use => [use.rideId, use.family]));
  const passes = activations.map(({ pass }) => {
    const coveredRides = rides.filter(ride => familiesByRideId.get(ride.id) === pass.family);
    return { ...pass, usedDates: [...new Set(coveredRides.map(ride => ride.date))] };
  });
  const coveredKrw = sumBy(uses, use => use.coveredKrw);
  const priceKrw = sumBy(passes, pass => pass.priceKrw);
  const reservationsKrw = sumBy(uses, use => use.reservationKrw);
  return {
    id: passes.map(pass => pass.id).join('+'),
    passes,
    uses,
    coveredKrw,
    priceKrw,
    savingKrw: coveredKrw - priceKrw,
    reservationsKrw,
    netSavingKrw: coveredKrw - priceKrw - reservationsKrw,
  };
}
