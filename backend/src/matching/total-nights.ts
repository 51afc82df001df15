import type { City } from '@duru/core/catalogue/city';
import { sumBy } from '@duru/core/collections';
import { LIMITS } from '@duru/core/limits';

import { DEFAULT_NIGHTS, type Scope } from './scope';

const NIGHTS_PER_EXTRA_GROUP = 3;
const HIGHLIGHT_COUNT = 4;

/** A length that suits the places, for a request that names none. */
export function chooseTotalNights(scope: Scope): number {
  const { namedCities, requiredGroups } = scope;
  const countUsualNights = (cities: City[]) => sumBy(cities, city => city.usualNights);
  const groupNights = Math.min(
    sumBy(requiredGroups, group => countUsualNights(group.slice(0, HIGHLIGHT_COUNT))),
    DEFAULT_NIGHTS + NIGHTS_PER_EXTRA_GROUP * (requiredGroups.length - 1),
  );
  const isOpenEnded = requiredGroups.length === 0 && !scope.isNarrow;
  // One night more than the places leaves room to return to the first city.
  const minNights = isOpenEnded ? DEFAULT_NIGHTS : namedCities.length + requiredGroups.length + 1;
  const nights = Math.max(minNights, countUsualNights(namedCities) + groupNights);
  return Math.min(nights, LIMITS.nightsPerTrip);
}
