import type { MatchProblem } from '@duru/core/api/matching';
import { LIMITS } from '@duru/core/limits';
import type { Conditions } from '@duru/core/requests/conditions';

import { isExcluded, type Scope } from './scope';

function createLimitProblem(code: MatchProblem['code'], limit: number, unit: string): MatchProblem {
  return { code, limit, message: `A trip can have at most ${limit} ${unit}.` };
}

/** Explains why no route can meet `conditions`, or returns null. */
export function findProblem(conditions: Conditions, scope: Scope): MatchProblem | null {
  const { nights, travellers, firstCity, lastCity } = conditions;
  const placeCount = Math.max(1, scope.namedCities.length + scope.requiredGroups.length);
  const returnsToFirstCity = firstCity !== null && firstCity === lastCity && placeCount > 1;
  const minStopCount = placeCount + Number(returnsToFirstCity);

  if (conditions.outOfScope) {
    const message = 'Duru plans trips in Europe. Name a European country or city, or a length.';
    return { code: 'out_of_scope', message };
  }
  if (
    scope.namedCities.some(city => isExcluded(city, conditions)) ||
    [scope.allowedCities, ...scope.requiredGroups].some(cities => cities.length === 0)
  ) {
    return { code: 'conflict', message: 'The request excludes a place that it also asks for.' };
  }
  if (nights !== null && nights > LIMITS.nightsPerTrip) {
    return createLimitProblem('too_many_nights', LIMITS.nightsPerTrip, 'nights');
  }
  if (minStopCount > LIMITS.stopsPerTrip) {
    return createLimitProblem('too_many_stops', LIMITS.stopsPerTrip, 'stops');
  }
  if (travellers !== null && travellers > LIMITS.travellers) {
    return createLimitProblem('too_many_travellers', LIMITS.travellers, 'travellers');
  }
  if (nights !== null && nights < minStopCount) {
    const message = `Each place needs a night, so nights must be at least ${minStopCount}.`;
    return { code: 'too_few_nights', limit: minStopCount, message };
  }
  return null;
}
