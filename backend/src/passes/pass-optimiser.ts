import type { Pass, PassPlan } from '@duru/core/api/passes';
import { getElement, groupBy, sumBy } from '@duru/core/collections';

import { allocateDays, listBestUses, type Activation, type TravelDay } from './allocate-days';
import { getNetSavingKrw, type Ride } from './ride-costs';
import { getLastValidDate } from './validity';

interface Candidate extends Activation {
  /** What the activation saves, after its price, when no other pass is held. */
  netSavingKrw: number;
}

function compareNetSavings(first: { netSavingKrw: number }, second: { netSavingKrw: number }) {
  return second.netSavingKrw - first.netSavingKrw;
}

function listTravelDays(rides: readonly Ride[]): TravelDay[] {
  return [...groupBy(rides, ride => ride.date).values()];
}

/** Each day's saving if no pass had a limit on its travel days. */
function listDaySavings(days: readonly TravelDay[], activations: readonly Activation[]): number[] {
  return days.map(day => sumBy(listBestUses(day, activations), getNetSavingKrw));
}

function computeSavingBoundKrw(
  days: readonly TravelDay[],
  activations: readonly Activation[],
): number {
  return sumBy(listDaySavings(days, activations), savingKrw => savingKrw);
}

function sumBestDays(daySavings: number[], { travelDays }: Pass): number {
  const usedSavings = travelDays
    ? daySavings.toSorted((first, second) => second - first).slice(0, travelDays)
    : daySavings;
  return sumBy(usedSavings, savingKrw => savingKrw);
}

/** The best first. Starting on any day but one on which the pass applies gains nothing. */
function listCandidates(days: readonly TravelDay[], pass: Pass): Candidate[] {
  const usableDays = days.filter(day =>
    day.some(ride => ride.benefits.some(({ family }) => family === pass.family)),
  );
  return usableDays
    .map(day => {
      const firstDate = getElement(day, 0).date;
      const activation = { pass, firstDate, lastDate: getLastValidDate(firstDate, pass.validity) };
      const savingKrw = sumBestDays(listDaySavings(usableDays, [activation]), pass);
      return { ...activation, netSavingKrw: savingKrw - pass.priceKrw };
    })
    .sort(compareNetSavings);
}

function createPlan(days: readonly TravelDay[], activations: readonly Activation[]): PassPlan {
  const uses = allocateDays(days, activations);
  const familiesByRideId = new Map(uses.map(use => [use.rideId, use.family]));
  const passes = activations.map(({ pass }) => ({
    ...pass,
    usedDates: days
      .filter(day => day.some(ride => familiesByRideId.get(ride.id) === pass.family))
      .map(day => getElement(day, 0).date),
  }));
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

/** The best plan for each pass that can be used at all, the highest net saving first. */
export function listSinglePassPlans(rides: readonly Ride[], passes: readonly Pass[]): PassPlan[] {
  const days = listTravelDays(rides);
  return passes
    .flatMap(pass => listCandidates(days, pass).slice(0, 1))
    .map(candidate => createPlan(days, [candidate]))
    .filter(plan => plan.uses.length > 0)
    .sort(compareNetSavings);
}

/**
 * The plan with the highest net saving, holding at most one pass of each family.
 * Null when none beats tickets.
 *
 * It is a branch and bound. A pass never adds more to a plan than it saves alone, so only passes
 * that pay by themselves are combined, and only while they could still beat the best plan.
 */
export function findBestPlan(rides: readonly Ride[], passes: readonly Pass[]): PassPlan | null {
  const days = listTravelDays(rides);
  const candidates = passes
    .flatMap(pass => listCandidates(days, pass))
    .filter(candidate => candidate.netSavingKrw > 0)
    .sort(compareNetSavings);
  if (candidates.length === 0) {
    return null;
  }
  const maxSavingKrw = sumBy(rides, ride => Math.max(0, ...ride.benefits.map(getNetSavingKrw)));
  let bestPlan = createPlan(days, candidates.slice(0, 1));

  const searchCombinations = (held: Candidate[], remainingFamilies: Candidate[][]): void => {
    const priceKrw = sumBy(held, ({ pass }) => pass.priceKrw);
    const optimistic = [...held, ...remainingFamilies.map(family => getElement(family, 0))];
    const upperBoundKrw = Math.min(
      maxSavingKrw - priceKrw,
      sumBy(optimistic, candidate => candidate.netSavingKrw),
    );
    if (upperBoundKrw <= bestPlan.netSavingKrw) {
      return;
    }
    const [family, ...laterFamilies] = remainingFamilies;
    if (family) {
      searchCombinations(held, laterFamilies);
      family.forEach(candidate => searchCombinations([...held, candidate], laterFamilies));
    } else if (computeSavingBoundKrw(days, held) - priceKrw > bestPlan.netSavingKrw) {
      const plan = createPlan(days, held);
      bestPlan = plan.netSavingKrw > bestPlan.netSavingKrw ? plan : bestPlan;
    }
  };
  searchCombinations([], [...groupBy(candidates, ({ pass }) => pass.family).values()]);
  return bestPlan;
}
