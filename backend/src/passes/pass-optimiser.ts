import type { Pass, PassPlan } from '@duru/core/api/passes';
import { getElement, groupBy, sumBy } from '@duru/core/collections';

import {
  computeDaySavingKrw,
  listActivations,
  listTravelDays,
  type Activation,
} from './activations';
import { computeSavingBoundKrw } from './allocate-days';
import { createPlan } from './create-plan';
import type { Ride } from './ride-costs';

interface Candidate extends Activation {
  /** What the activation saves, after its price, when no other pass is held. */
  netSavingKrw: number;
}

function compareNetSavings(first: { netSavingKrw: number }, second: { netSavingKrw: number }) {
  return second.netSavingKrw - first.netSavingKrw;
}

/** The highest net saving comes first. */
function listCandidates(rides: readonly Ride[], passes: readonly Pass[]): Candidate[] {
  const days = listTravelDays(rides);
  return passes
    .flatMap(pass => listActivations(rides, pass))
    .map(activation => ({
      ...activation,
      netSavingKrw: computeSavingBoundKrw(days, [activation]) - activation.pass.priceKrw,
    }))
    .sort(compareNetSavings);
}

/** The best plan for each pass that can be used at all, the highest net saving first. */
export function listSinglePassPlans(rides: readonly Ride[], passes: readonly Pass[]): PassPlan[] {
  return [...groupBy(listCandidates(rides, passes), ({ pass }) => pass).values()]
    .map(candidates => createPlan(rides, candidates.slice(0, 1)))
    .filter(plan => plan.uses.length > 0);
}

/**
 * The plan with the highest net saving, holding at most one pass of each family.
 * Null when none beats tickets.
 *
 * It is a branch and bound. A pass never adds more to a plan than it saves alone, so only passes
 * that pay by themselves are combined, and only while they could still beat the best plan.
 */
export function findBestPlan(rides: readonly Ride[], passes: readonly Pass[]): PassPlan | null {
  const candidates = listCandidates(rides, passes).filter(({ netSavingKrw }) => netSavingKrw > 0);
  if (candidates.length === 0) {
    return null;
  }
  const days = listTravelDays(rides);
  let bestPlan = createPlan(rides, candidates.slice(0, 1));
  const maxSavingKrw = sumBy(days, day => computeDaySavingKrw(day, candidates));

  /** `heldBoundKrw` is an upper bound on the net saving of `held`. */
  const searchCombinations = (
    held: Candidate[],
    heldBoundKrw: number,
    [family, ...laterFamilies]: Candidate[][],
  ): void => {
    if (!family) {
      return;
    }
    searchCombinations(held, heldBoundKrw, laterFamilies);
    const heldPriceKrw = sumBy(held, ({ pass }) => pass.priceKrw);
    const laterBoundKrw = sumBy(laterFamilies, later => getElement(later, 0).netSavingKrw);
    for (const candidate of family) {
      const priceKrw = heldPriceKrw + candidate.pass.priceKrw;
      const branchBoundKrw = Math.min(
        maxSavingKrw - priceKrw,
        heldBoundKrw + candidate.netSavingKrw + laterBoundKrw,
      );
      if (branchBoundKrw > bestPlan.netSavingKrw) {
        const combination = [...held, candidate];
        const boundKrw = computeSavingBoundKrw(days, combination) - priceKrw;
        if (boundKrw > bestPlan.netSavingKrw) {
          const plan = createPlan(rides, combination);
          bestPlan = plan.netSavingKrw > bestPlan.netSavingKrw ? plan : bestPlan;
        }
        searchCombinations(combination, boundKrw, laterFamilies);
      }
    }
  };
  searchCombinations([], 0, [...groupBy(candidates, ({ pass }) => pass.family).values()]);
  return bestPlan;
}
