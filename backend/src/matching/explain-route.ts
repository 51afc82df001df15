import type { Reason } from '@duru/core/api/matching';
import type { City } from '@duru/core/catalogue/city';

import { getMonthFit, getTripTypeFit, IDEAL_FIT, isOffSeason, matchesInterests } from './city-fit';
import type { Proposal } from './proposal';
import type { Search } from './search';

const MAX_REASON_COUNT = 3;
const MAX_CITIES_PER_REASON = 2;
const SHORT_LEG_MIN = 180;
const RUSHED_NIGHTS_PER_STOP = 1.5;

/** The strongest reasons why `proposal` fits, then any warnings. */
export function explainRoute(
  { conditions, months, nights }: Search,
  { route, stops }: Proposal,
  legMinutes: readonly number[],
): Reason[] {
  const cities = [...new Set(route.map(stop => stop.city))].sort(
    (first, second) => second.popularity - first.popularity,
  );
  const listCityReasons = (kind: Reason['kind'], isCited: (city: City) => boolean): Reason[] => {
    const citedCities = cities.filter(isCited).slice(0, MAX_CITIES_PER_REASON);
    return citedCities.length > 0 ? [{ kind, cityIds: citedCities.map(city => city.id) }] : [];
  };
  const listPaceReasons = (kind: Reason['kind'], isTrue: boolean): Reason[] =>
    isTrue && cities.length > 1 ? [{ kind, cityIds: [] }] : [];
  const isInBestSeason = (city: City) =>
    months.filter(month => getMonthFit(city, month) === IDEAL_FIT).length > months.length / 2;

  const requestedReasons = [
    ...listCityReasons('interests', city => matchesInterests(city, conditions)),
    ...listCityReasons('season', isInBestSeason),
    ...listCityReasons('trip_type', city => getTripTypeFit(city, conditions) === IDEAL_FIT),
  ];
  const reasons = [
    ...(requestedReasons.length > 0
      ? requestedReasons
      : listCityReasons('highlights', city => city.tier === cities[0]?.tier)),
    ...listPaceReasons(
      'relaxed',
      stops.every(stop => stop.nights > 1),
    ),
    ...listPaceReasons('short_legs', Math.max(...legMinutes) <= SHORT_LEG_MIN),
  ];
  return [
    ...reasons.slice(0, MAX_REASON_COUNT),
    ...listCityReasons('off_season', city => isOffSeason(city, months)),
    ...listPaceReasons('rushed', nights / stops.length < RUSHED_NIGHTS_PER_STOP),
  ];
}
