import type { Pass, PassAdvice, PassPlan } from '@duru/core/api/passes';
import { getElement, sumBy } from '@duru/core/collections';

import { findBestPlan, listSinglePassPlans } from './pass-optimiser';
import type { Ride } from './ride-costs';

/** The longest pass covers any trip, so the most uses of any plan is every rail ride. */
function findAllDaysEurailPlan(plans: readonly PassPlan[]): PassPlan | null {
  const eurailPlans = plans.filter(plan => getElement(plan.passes, 0).family === 'eurail');
  const railRideCount = Math.max(...eurailPlans.map(plan => plan.uses.length));
  return eurailPlans.find(plan => plan.uses.length === railRideCount) ?? null;
}

export function comparePasses(
  unsortedRides: readonly Ride[],
  passes: readonly Pass[],
): Pick<PassAdvice, 'rides' | 'ticketsKrw' | 'recommended' | 'eurail' | 'plans'> {
  const rides = unsortedRides.toSorted(
    (first, second) => Date.parse(first.date) - Date.parse(second.date),
  );
  const singlePlans = listSinglePassPlans(rides, passes);
  const recommended = findBestPlan(rides, passes);
  const isCombination = recommended !== null && recommended.passes.length > 1;
  return {
    rides: rides.map(({ arrivalDate: _arrivalDate, benefits, ...ride }) => ({
      ...ride,
      families: benefits.map(({ family }) => family),
    })),
    ticketsKrw: sumBy(rides, ride => ride.ticketsKrw),
    recommended,
    eurail: findAllDaysEurailPlan(singlePlans),
    plans: isCombination ? [recommended, ...singlePlans] : singlePlans,
  };
}
