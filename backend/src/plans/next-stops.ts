import type { Suggestions } from '@duru/core/api/suggestions';

import { ROUTE_START } from './city-postings';
import type { NextStopModel } from './next-stop-model';
import type { PlanSet } from './plan-set';

export const NEXT_STOP_COUNT = 5;
/** The model counts as this many saved plans, so real choices take over as they accumulate. */
const MODEL_PLAN_COUNT = 20;

/** A blend of the model and the saved plans selects the cities. The percentages are counts alone. */
export function suggestNextStops(
  plans: PlanSet,
  model: NextStopModel,
  route: readonly number[],
): Pick<Suggestions, 'next' | 'nextBasis'> {
  const followers = plans.getFollowers(route.at(-1) ?? ROUTE_START);
  const bestIndexes = model
    .predictNextStops(route)
    .map(({ cityIndex, probability, returnFactor }) => ({
      cityIndex,
      // The evidence depends on the last city alone, so it lacks the penalty for going back.
      score: followers.getSavedEvidence(cityIndex) * returnFactor + probability * MODEL_PLAN_COUNT,
    }))
    .sort((first, second) => second.score - first.score)
    .slice(0, NEXT_STOP_COUNT)
    .map(candidate => candidate.cityIndex);
  const { tally } = followers;
  return { next: tally.createSuggestions(bestIndexes), nextBasis: tally.getBasis() };
}
